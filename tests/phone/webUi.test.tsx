import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { findButton, launchConnected, openController, see, tap, type } from './support/steps';

const { shouldStartLoadWithLockIdentifier } = jest.requireMock(
  'react-native-webview/lib/NativeRNCWebViewModule',
);

async function openWebUi() {
  await launchConnected();
  await openController('Garage');
  await tap('Open web UI');
  return screen.findByTestId('web-ui');
}

test("the in-app browser opens the controller's address and follows http links only", async () => {
  const webView = await openWebUi();
  expect(webView.props.source).toEqual({ uri: 'http://127.0.1.12' });
  const follows = (url) => {
    fireEvent(webView, 'shouldStartLoadWithRequest', { nativeEvent: { url, lockIdentifier: 1 } });
    return shouldStartLoadWithLockIdentifier.mock.calls.pop()[0];
  };
  expect(follows('http://127.0.1.12/status.html')).toBe(true);
  for (const url of ['https://127.0.1.12/', 'file:///index.html', 'tel:0', 'intent://open']) {
    expect([url, follows(url)]).toEqual([url, false]);
  }
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('a page that fails to load says so, and can be tried again', async () => {
  fireEvent(await openWebUi(), 'loadingError', {
    nativeEvent: { code: -1004, description: 'Could not connect to the server.' },
    persist: () => undefined,
    isDefaultPrevented: () => false,
  });
  await see('Controller web interface unreachable.');
  expect(screen.queryByTestId('web-ui')).toBeNull();
  await tap('Try again');
  expect(screen.getByTestId('web-ui')).toBeOnTheScreen();
});

test('a controller that stays silent is given up on at the timeout', async () => {
  await openWebUi();
  await see('Controller web interface unreachable.');
});

test('a controller without an address has no web interface', async () => {
  await launchConnected();
  await type('Search controllers', 'DMX Dongle');
  await openController('DMX Dongle');
  await findButton('Export wiring');
  expect(screen.queryByRole('button', { name: 'Open web UI' })).toBeNull();
});
