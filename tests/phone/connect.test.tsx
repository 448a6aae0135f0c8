import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { joinNetwork, NETWORKS } from './support/device';
import { DESKTOP, holdRequests, OTHER_DESKTOP, requests, startDesktop } from './support/lan';
import {
  CANT_REACH,
  enterAddress,
  findButton,
  launch,
  openController,
  openModel,
  see,
  stopSeeing,
  TAB_ROLE,
  tap,
  type,
} from './support/steps';
import { everythingStored } from './support/storage';

test('a fresh install shows only Connect, with the port filled in (check 1)', async () => {
  launch();
  expect(await screen.findByLabelText('Port')).toHaveDisplayValue('49913');
  expect(screen.getByLabelText('Host')).toHaveDisplayValue('');
  expect(screen.queryByRole(TAB_ROLE, { name: /^(Controllers|Models|Settings)$/ })).toBeNull();
  expect(requests).toEqual([]);
});

test('Test gives the version and Save leads to the controllers (check 2)', async () => {
  await startDesktop();
  launch();
  await enterAddress(DESKTOP);
  await tap('Test');
  await see('Connected, desktop version 2026.15');
  await tap('Save');
  expect(await findButton('Front Yard')).toBeVisible();
  expect(screen.getByRole(TAB_ROLE, { name: 'Controllers' })).toBeSelected();
});

test('port 70000 gets an inline error and nothing is stored (check 3)', async () => {
  launch();
  await enterAddress({ ...DESKTOP, port: 70000 });
  await tap('Save');
  await see('The port must be a whole number from 1 to 65535.');
  expect(await everythingStored()).toEqual({});
});

test('Test says so when nothing answers, until the address is changed', async () => {
  launch();
  await enterAddress(DESKTOP);
  await tap('Test');
  await see(CANT_REACH);
  await type('Host', OTHER_DESKTOP.host);
  await stopSeeing(CANT_REACH);
});

test('an old desktop gets a notice and no way to edit (check 12)', async () => {
  await startDesktop({ faults: { version: '2025.10' } });
  launch();
  await enterAddress(DESKTOP);
  await tap('Save');
  await see(/this xLights is too old/);
  await openController('Front Yard');
  await findButton('Arch 1');
  expect(screen.queryByRole('button', { name: /^Move / })).toBeNull();
  await openModel('Arch 1');
  await see('String type');
  await see(/this xLights is too old/);
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

describe('Find my desktop', () => {
  test("asks only the phone's own subnet, and fills in the desktop that is picked", async () => {
    await startDesktop();
    await startDesktop({ at: OTHER_DESKTOP, faults: { version: '2026.14' } });
    launch();
    await tap('Find my desktop');
    await see('Asked 6 of 6 addresses');
    const asked = new Set(requests.map((url) => new URL(url).host));
    const subnet = [1, 2, 3, 4, 5, 6].map((last) => `127.0.5.${last}`);
    expect(asked).toEqual(new Set(subnet.flatMap((host) => [`${host}:49913`, `${host}:49914`])));
    await see(/127\.0\.5\.4:49913.*2026\.15/);

    await tap(/127\.0\.5\.6:49914/);
    await see('Connected, desktop version 2026.14');
    expect(screen.getByLabelText('Host')).toHaveDisplayValue('127.0.5.6');
    expect(screen.getByLabelText('Port')).toHaveDisplayValue('49914');
  });

  test('can be stopped and started again', async () => {
    const release = holdRequests(/127\.0\.5\.4/);
    launch();
    await tap('Find my desktop');
    await see('Asked 5 of 6 addresses');
    await tap('Stop');
    await see('Stopped after 5 of 6 addresses');
    release();
    await tap('Scan again');
    await see('No xLights answered');
  });

  test('asks nobody when the phone has no Wi-Fi address', async () => {
    joinNetwork(NETWORKS.mobileData);
    launch();
    await tap('Find my desktop');
    await see(/doesn't say which local network it is on/);
    expect(requests).toEqual([]);
  });
});
