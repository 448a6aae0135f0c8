import { expect, test } from '@jest/globals';
import { screen, waitFor, within } from '@testing-library/react-native';
import { loadRecording } from '../../tools/stand-in';
import { holdRequests } from './support/lan';
import { pick } from './support/pickers';
import {
  button,
  findButton,
  findHeading,
  launchConnected,
  openController,
  openTab,
  pixelPort,
  pullToRefresh,
  refreshControl,
  see,
  stopSeeing,
  tap,
  textsIn,
} from './support/steps';

/** Makes the desktop list only these of the recorded controllers. */
function listingOnly(names) {
  const recorded = JSON.parse(loadRecording('yard')['/getControllers']);
  const body = JSON.stringify(recorded.filter(({ name }) => names.includes(name)));
  return { intercept: (url) => (url === '/getControllers' ? { status: 200, body } : undefined) };
}

test('each controller has its fields, and only the inactive one says so (check 5)', async () => {
  const rows = {
    'Front Yard': ['127.0.1.10', 'Falcon F16V4', 'DDP', '1–1899', 'Active'],
    'Old Roof': ['127.0.1.11', 'Falcon F16V3', 'E131', '1900–3939', 'Active'],
    Porch: ['127.0.1.13', 'WLED', 'DDP', '4670–4819', 'Inactive'],
  };
  await launchConnected({ faults: listingOnly(Object.keys(rows)) });
  await findButton('Porch');
  expect(screen.getAllByText(/^(Active|Inactive)$/).length).toBe(3);
  expect(screen.getAllByText('Inactive').length).toBe(1);
  for (const [name, fields] of Object.entries(rows)) {
    for (const field of fields) expect(button(name)).toHaveTextContent(field, { exact: false });
  }
});

test('a port lists its chain in order, and an empty one is unused (check 6)', async () => {
  await launchConnected();
  await openController('Front Yard');
  await findButton('Arch 1');
  expect(textsIn(pixelPort(1), /^(Arch|Start) /)).toEqual([
    'Arch 1',
    'Start 7 · 75 channels',
    'Arch 2',
    'Start 82 · 75 channels',
    'Arch 3',
    'Start 157 · 75 channels',
  ]);
  expect(pixelPort(2).getByText('Unused')).toBeVisible();
});

test('each of a group’s four members leads to its model (check 10)', async () => {
  await launchConnected();
  await openTab('Models');
  await tap('Groups', 'radio');
  await tap('Driveway');
  await findHeading('Driveway');
  await see(/^4 members/);
  const members = ['Cane 1', 'Cane 2', 'Bush A1', 'Bush A2'];
  expect(textsIn(screen, /^(Cane|Bush) /)).toEqual(members);
  for (const member of members) {
    await tap(member);
    await findHeading(member);
    await see('String type');
    await tap('Back');
  }
});

test('a pull shows what changed on the desktop, and spins until it is read', async () => {
  const desktop = await launchConnected();
  await openController('Front Yard');
  await findButton('Arch 3');
  const release = holdRequests(/getControllerPortMap/);
  desktop.desktop.rename('Arch 3', 'Gate Arch');
  pullToRefresh();
  expect(refreshControl().props.refreshing).toBe(true);
  release();
  await see('Gate Arch');
  await stopSeeing('Arch 3');
  await waitFor(() => expect(refreshControl().props.refreshing).toBe(false));
});

test('the filter sheet narrows the models to one controller', async () => {
  await launchConnected();
  await openTab('Models');
  await findButton('Arch 1');
  await tap('Filter');
  await pick('Controller', 'Old Roof');
  await tap('Done');
  expect(within(await findButton('Roof Left')).getByText('Old Roof · port 1')).toBeVisible();
  expect(screen.queryByText('Arch 1')).toBeNull();
});
