import { afterEach, describe, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { findHeading, launch, launchConnected, openController, see, tap } from './support/steps';

jest.mock('react-native-webview', () => ({ WebView: jest.fn() }));

describe('an error', () => {
  // React logs each error that it hands to a boundary.
  afterEach(() => jest.mocked(console.error).mockClear());

  test('while a screen is drawn offers a way back, and another try', async () => {
    jest.mocked(WebView).mockImplementation(() => {
      throw new Error('No web view is installed.');
    });
    await launchConnected();
    await openController('Garage');
    await tap('Open web UI');
    await see("This screen couldn't be shown.");
    await see('No web view is installed.');
    await tap('Go back');
    await findHeading('Garage');

    await tap('Open web UI');
    await see("This screen couldn't be shown.");
    jest.mocked(WebView).mockReturnValue(null);
    await tap('Try again');
    expect(await findHeading('Garage')).toBeVisible();
    expect(screen.queryByText("This screen couldn't be shown.")).toBeNull();
  });

  test('from storage that cannot be opened is not taken for a fresh install', async () => {
    jest
      .mocked(AsyncStorage.getAllKeys)
      .mockRejectedValueOnce(new Error('The database is locked.'));
    launch();
    await see('The database is locked.');
    expect(screen.queryByLabelText('Host')).toBeNull();
    await tap('Try again');
    expect(await screen.findByLabelText('Host')).toBeVisible();
  });
});
