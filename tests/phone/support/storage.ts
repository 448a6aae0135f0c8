import AsyncStorage from '@react-native-async-storage/async-storage';
import { DESKTOP, OTHER_DESKTOP } from './lan';

const PREFIX = 'light-controller-companion/';
const NEVER_CONNECTED = { lastConnectedAt: null, desktopVersion: null };

export const SHED = { id: '1', label: 'Shed', ...DESKTOP, ...NEVER_CONNECTED };
export const LAPTOP = { id: '2', label: 'Laptop', ...OTHER_DESKTOP, ...NEVER_CONNECTED };

/** Stores profiles as an earlier launch would have, the first one active. */
export async function storeProfiles(...profiles) {
  const entries = [
    ...profiles.map((profile) => [`profile/${profile.id}`, profile]),
    ['active-profile', profiles[0].id],
  ];
  await AsyncStorage.multiSet(
    entries.map(([key, value]) => [PREFIX + key, JSON.stringify({ format: 1, value })]),
  );
}

/** Everything on the device, as raw text by key. */
export async function everythingStored() {
  return Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
