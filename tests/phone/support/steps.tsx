import { expect } from '@jest/globals';
import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import App from '../../../App';
import { isIos } from './device';
import { startDesktop } from './lan';
import { SHED, storeProfiles } from './storage';

export const CANT_REACH =
  "Can't reach the desktop at 127.0.5.4:49913. Check it's running, the HTTP interface is on, and you're on the same network.";
export const TAB_ROLE = isIos ? 'button' : 'tab';

export const launch = () => render(<App />);

export function relaunch() {
  screen.unmount();
  launch();
}

export const button = (name) => screen.getByRole('button', { name });
export const findButton = (name) => screen.findByRole('button', { name });
export const findHeading = (name) => screen.findByRole('heading', { name });

export const see = (text) => screen.findAllByText(text);
export const stopSeeing = (text) =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

/** Waits until the control is there and enabled. */
export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export const openTab = (name) => tap(name, TAB_ROLE);

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const findDialog = async () => within(await screen.findByTestId('dialog'));

export async function answer(name) {
  fireEvent.press(await (await findDialog()).findByRole('button', { name }));
}

/** The refresh control of the screen in view. */
export function refreshControl() {
  return screen
    .UNSAFE_getAllByType(RefreshControl)
    .find((each) => !isHiddenFromAccessibility(each));
}

export const pullToRefresh = () => act(() => refreshControl().props.onRefresh());

export async function enterAddress({ host, port }) {
  await type('Host', host);
  await type('Port', String(port));
}

/** Opens the app on the controllers of a running desktop that it already knows. */
export async function launchConnected(options = {}) {
  const desktop = await startDesktop(options);
  await storeProfiles(SHED, ...(options.otherProfiles ?? []));
  launch();
  await see(/read at/);
  // The header tells of the read a moment before the list is drawn.
  await waitFor(refreshControl);
  return desktop;
}

export async function openController(name) {
  await tap(name);
  await findHeading(name);
}

export async function openModel(name) {
  await openTab('Models');
  await type('Search models', name);
  await tap(name);
  await findHeading(name);
}

export const pixelPort = (number) => within(screen.getByTestId(`port pixel:${number}`));

/** The texts in a part of the screen that match, from top to bottom. */
export const textsIn = (part, pattern) =>
  part.queryAllByText(pattern).map(({ props }) => props.children);
