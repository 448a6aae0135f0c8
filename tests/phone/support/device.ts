import { jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { SUBNET } from './lan';

export const isIos = Platform.OS === 'ios';

const NO_ADDRESS = isIos ? { ipAddress: '0.0.0.0', subnet: '0.0.0.0' } : {};

/** `type` is the network that the system routes over, and `wifi` is the address Wi-Fi has. */
export const NETWORKS = {
  wifi: { type: 'wifi', wifi: SUBNET, hasInternet: true },
  wifiWithoutInternet: { type: 'wifi', wifi: SUBNET, hasInternet: false },
  mobileDataBesideWifi: { type: 'cellular', wifi: SUBNET, hasInternet: true },
  /** The system reports the phone's own hotspot like this too. */
  mobileData: { type: 'cellular', wifi: NO_ADDRESS, hasInternet: true },
  none: { type: 'none', wifi: NO_ADDRESS, hasInternet: false },
};

let network = NETWORKS.wifi;
let wakeLocks = 0;
const appStateListeners = new Set();
const polls = new Map();
const { setInterval, clearInterval, setTimeout } = globalThis;

/** What NetInfo's native half reports. Only Android knows whether there is internet. */
function nativeState(type = network.type) {
  return {
    type,
    isConnected: network.type !== 'none' && (!isIos || type === network.type),
    details: type === 'wifi' ? network.wifi : {},
    ...(!isIos && { isInternetReachable: network.hasInternet && type === network.type }),
  };
}

/** NetInfo tells of a change only when it is one of the network that is routed over. */
export function joinNetwork(joined) {
  const isNoticed = joined.type !== network.type || joined.hasInternet !== network.hasInternet;
  network = joined;
  if (!isNoticed) return;
  act(() => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', nativeState()));
}

export function setAppState(state) {
  act(() => appStateListeners.forEach((listener) => listener(state)));
}

export function useKeepAwake() {
  useEffect(() => {
    wakeLocks++;
    return () => void wakeLocks--;
  }, []);
}

export const isKeptAwake = () => wakeLocks > 0;

/** Runs the app's intervals once. They never run unasked, so no poll can pass for an event. */
export function runPolls() {
  act(() => polls.forEach((poll) => poll()));
}

/** Gives a list that gains the length of each timeout set from now on. */
export function recordWaits() {
  const waits = [];
  globalThis.setTimeout = (callback, ms, ...rest) => {
    waits.push(ms);
    return setTimeout(callback, ms, ...rest);
  };
  return waits;
}

function holdPolls() {
  polls.clear();
  globalThis.setInterval = (callback, ms) => {
    if (ms < 1000) return setInterval(callback, ms);
    const handle = {};
    polls.set(handle, callback);
    return handle;
  };
  globalThis.clearInterval = (handle) => polls.delete(handle) || clearInterval(handle);
}

export async function resetDevice() {
  globalThis.setTimeout = setTimeout;
  holdPolls();
  NativeModules.RNCNetInfo.getCurrentState.mockImplementation(async (type) => nativeState(type));
  joinNetwork(NETWORKS.wifi);
  jest.mocked(AppState.addEventListener).mockImplementation((event, listener) => {
    if (event === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  await AsyncStorage.clear();
}
