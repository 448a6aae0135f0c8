import 'react-native-gesture-handler/jestSetup';
import { afterEach, beforeEach, expect } from '@jest/globals';
import { cleanup, configure } from '@testing-library/react-native';
import { resetDevice } from './device';
import { closeLan, installFetch, strayRequests } from './lan';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: jest.fn(),
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: require('./device').useKeepAwake }));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(900),
    measureItemLayout: sized(100),
  };
});

/** Logged when a picker is told to turn back, since Jest draws no real one. */
const NO_NATIVE_VIEW = /^dispatchCommand was called with a ref/;

configure({ asyncUtilTimeout: 20_000 });
installFetch();

beforeEach(async () => {
  // Replies arrive over real sockets, at moments that no act() can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await resetDevice();
});

afterEach(async () => {
  cleanup();
  await closeLan();
  expect(strayRequests.splice(0)).toEqual([]);
  expect(console.error.mock.calls.filter(([text]) => !NO_NATIVE_VIEW.test(text))).toEqual([]);
});
