import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { DESKTOP, OTHER_DESKTOP, startDesktop } from './support/lan';
import { pick, pickedIn } from './support/pickers';
import {
  enterAddress,
  findButton,
  launch,
  launchConnected,
  openController,
  openTab,
  relaunch,
  see,
  tap,
} from './support/steps';
import { everythingStored, LAPTOP } from './support/storage';

/** What installed apps hold. A new format has to go on opening this, so it is never edited. */
const FORMAT_1 = {
  'light-controller-companion/profile/1799200000000':
    '{"format":1,"value":{"id":"1799200000000","label":"Büro","host":"pc.local","port":49914,"lastConnectedAt":"2027-01-05T19:30:00.000Z","desktopVersion":"2026.14"}}',
  'light-controller-companion/profile/1799200060000':
    '{"format":1,"value":{"id":"1799200060000","label":"Shed","host":"127.0.5.4","port":49913,"lastConnectedAt":null,"desktopVersion":null}}',
  'light-controller-companion/active-profile': '{"format":1,"value":"1799200060000"}',
  'light-controller-companion/timeout-seconds': '{"format":1,"value":21}',
};
const [OFFICE_KEY, , ACTIVE_KEY, TIMEOUT_KEY] = Object.keys(FORMAT_1);

async function openSettingsWith(stored) {
  await AsyncStorage.multiSet(Object.entries(stored));
  await startDesktop();
  launch();
  await findButton('Front Yard');
  await openTab('Settings');
}

const connection = (name) => screen.getByRole('radio', { name });

test('only the connections and the timeout are stored, and nothing of the show', async () => {
  await startDesktop();
  launch();
  await enterAddress(DESKTOP);
  await tap('Save');
  await openController('Garage');
  await tap('Wreath');
  await see('String type');
  await openTab('Settings');
  await pick('Request timeout', '21 seconds');
  await waitFor(() => expect(pickedIn('Request timeout')).toBe('21 seconds'));

  const stored = Object.entries(await everythingStored()).map(([key, text]) => [
    key,
    JSON.parse(text),
  ]);
  const id = JSON.parse(await AsyncStorage.getItem(ACTIVE_KEY)).value;
  expect(Object.fromEntries(stored)).toEqual({
    [`light-controller-companion/profile/${id}`]: {
      format: 1,
      value: {
        id,
        label: DESKTOP.host,
        ...DESKTOP,
        lastConnectedAt: expect.stringMatching(/^\d{4}-.*Z$/),
        desktopVersion: '2026.15',
      },
    },
    [ACTIVE_KEY]: { format: 1, value: id },
    [TIMEOUT_KEY]: { format: 1, value: 21 },
  });
});

test('format 1 opens whole', async () => {
  await openSettingsWith(FORMAT_1);
  expect(connection('Büro')).toHaveTextContent(/pc\.local:49914.*2026\.14/);
  expect(connection('Shed')).toBeChecked();
  expect(pickedIn('Request timeout')).toBe('21 seconds');
  expect(screen.queryByText(/couldn't be read/)).toBeNull();
});

test.each([
  ['cut short', FORMAT_1[OFFICE_KEY].slice(0, 40)],
  ['in a later format', FORMAT_1[OFFICE_KEY].replace('"format":1', '"format":2')],
])('a connection that is %s costs no other, and is left as it is', async (_how, damaged) => {
  await openSettingsWith({ ...FORMAT_1, [OFFICE_KEY]: damaged });
  await see("1 saved connection couldn't be read.");
  expect(connection('Shed')).toBeChecked();
  await pick('Request timeout', '12 seconds');
  await waitFor(() => expect(pickedIn('Request timeout')).toBe('12 seconds'));
  expect(await AsyncStorage.getItem(OFFICE_KEY)).toBe(damaged);
});

test('a damaged timeout falls back to 8 seconds, and costs no connection', async () => {
  await openSettingsWith({ ...FORMAT_1, [TIMEOUT_KEY]: '{"format":1,"value":0}' });
  expect(pickedIn('Request timeout')).toBe('8 seconds');
  expect(screen.getAllByRole('radio').length).toBe(2);
});

test('a failed write is shown, keeps what was typed, and costs no other connection', async () => {
  await launchConnected({ otherProfiles: [LAPTOP] });
  await openTab('Settings');
  await see(/xLights 2026\.15/);
  const before = await everythingStored();
  await tap('Add a connection');
  await enterAddress({ ...OTHER_DESKTOP, host: '127.0.5.5' });
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full.'));
  await tap('Save');
  await see("Couldn't save the connection. The disk is full.");
  expect(screen.getByLabelText('Host')).toHaveDisplayValue('127.0.5.5');
  expect(await everythingStored()).toEqual(before);

  relaunch();
  await openTab('Settings');
  expect(connection('Shed')).toBeChecked();
  expect(connection('Laptop')).not.toBeChecked();
});
