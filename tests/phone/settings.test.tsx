import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { recordWaits } from './support/device';
import { OTHER_DESKTOP, startDesktop } from './support/lan';
import { manageConnection } from './support/menu';
import { choicesOf, pick, pickedIn } from './support/pickers';
import {
  answer,
  CANT_REACH,
  enterAddress,
  findButton,
  launchConnected,
  openTab,
  pullToRefresh,
  relaunch,
  see,
  stopSeeing,
  TAB_ROLE,
  tap,
  type,
} from './support/steps';
import { LAPTOP } from './support/storage';

async function openSettings(otherProfiles = []) {
  await startDesktop({ at: OTHER_DESKTOP, show: 'awkward' });
  const desktop = await launchConnected({ otherProfiles });
  await openTab('Settings');
  return desktop;
}

async function expectOnlyTheLaptopsShow() {
  await findButton(/Façade & Gate/);
  expect(screen.getByText('Laptop')).toBeVisible();
  expect(screen.queryByText('Front Yard')).toBeNull();
}

test('an added connection becomes the active one, and the old one stays', async () => {
  await openSettings();
  await tap('Add a connection');
  await enterAddress(OTHER_DESKTOP);
  await type('Label (optional)', 'Laptop');
  await tap('Save');
  await expectOnlyTheLaptopsShow();
  await openTab('Settings');
  expect(screen.getByRole('radio', { name: 'Laptop' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Shed' })).not.toBeChecked();
});

test('switching shows nothing of the old show, and outlasts a restart', async () => {
  await openSettings([LAPTOP]);
  await tap('Laptop', 'radio');
  await expectOnlyTheLaptopsShow();
  relaunch();
  await expectOnlyTheLaptopsShow();
});

test('a connection is edited in place, and leaving asks before losing what was typed', async () => {
  await openSettings();
  await manageConnection('Shed', 'Edit');
  expect(await screen.findByLabelText('Host')).toHaveDisplayValue('127.0.5.4');
  await type('Label (optional)', 'Workshop');
  await tap('Back');
  await see('Discard this connection?');
  await answer('Cancel');
  await tap('Save');
  await findButton('Front Yard');
  await openTab('Settings');
  expect(screen.getByRole('radio')).toHaveTextContent(/Workshop.*127\.0\.5\.4:49913/);
});

test('deleting the active connection leads to the next, and the last to Connect', async () => {
  await openSettings([LAPTOP]);
  await manageConnection('Shed', 'Delete');
  await answer('Delete');
  await expectOnlyTheLaptopsShow();

  await openTab('Settings');
  await stopSeeing('Shed');
  await manageConnection('Laptop', 'Delete');
  await answer('Delete');
  expect(await screen.findByLabelText('Host')).toHaveDisplayValue('');
  expect(screen.queryByRole(TAB_ROLE, { name: 'Controllers' })).toBeNull();
  relaunch();
  expect(await screen.findByLabelText('Host')).toHaveDisplayValue('');
});

test('the timeout runs from 2 to 30 seconds, and ends the wait for a silent desktop', async () => {
  const desktop = await openSettings();
  expect(pickedIn('Request timeout')).toBe('8 seconds');
  const choices = await choicesOf('Request timeout');
  expect([choices[0], choices.at(-1), choices.length]).toEqual(['2 seconds', '30 seconds', 29]);
  await pick('Request timeout', '2 seconds');
  await waitFor(() => expect(pickedIn('Request timeout')).toBe('2 seconds'));

  desktop.faults.hang = true;
  const waits = recordWaits();
  await openTab('Controllers');
  pullToRefresh();
  await see(CANT_REACH);
  expect(waits).toContain(2000);
  expect(waits).not.toContain(8000);
});

test('About states the independence from xLights', async () => {
  await openSettings();
  expect(screen.getByText(/independent of the xLights project/)).toBeVisible();
});
