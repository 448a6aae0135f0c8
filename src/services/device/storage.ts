import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { TIMEOUT_SECONDS } from '@/constants/limits';
import type { ConnectionProfile } from '@/types/connection';
import { timeoutSeconds } from '@/utils/address';

// Each value has a key of its own, so that a damaged one or a failed write costs no other.
const PREFIX = 'light-controller-companion/';
const PROFILE_PREFIX = `${PREFIX}profile/`;
const ACTIVE_KEY = `${PREFIX}active-profile`;
const TIMEOUT_KEY = `${PREFIX}timeout-seconds`;
const FORMAT = 1;

const storedProfile = z.object({
  id: z.string(),
  label: z.string(),
  host: z.string().min(1),
  port: z.int().min(1).max(65535),
  lastConnectedAt: z.string().nullable(),
  desktopVersion: z.string().nullable(),
});

export interface Settings {
  profiles: ConnectionProfile[];
  timeoutSeconds: number;
  /** Stored profiles that could not be read. They are left as they are. */
  unreadableProfiles: number;
}

async function read<T>(key: string, schema: z.ZodType<T>): Promise<T | null> {
  try {
    const stored: unknown = JSON.parse((await AsyncStorage.getItem(key)) ?? '');
    return schema.parse(
      z.object({ format: z.literal(FORMAT), value: z.unknown() }).parse(stored).value,
    );
  } catch {
    return null;
  }
}

const write = (key: string, value: unknown): Promise<void> =>
  AsyncStorage.setItem(key, JSON.stringify({ format: FORMAT, value }));

/** Exactly one profile is active: the one asked for or, if that is gone, the first. */
export function withActive(
  profiles: Omit<ConnectionProfile, 'isActive'>[],
  id: string | null,
): ConnectionProfile[] {
  const active = profiles.find((profile) => profile.id === id) ?? profiles[0];
  return profiles.map((profile) => ({ ...profile, isActive: profile === active }));
}

export async function loadSettings(): Promise<Settings> {
  const keys = (await AsyncStorage.getAllKeys())
    .filter((key) => key.startsWith(PROFILE_PREFIX))
    .sort();
  const [stored, activeId, seconds] = await Promise.all([
    Promise.all(keys.map((key) => read(key, storedProfile))),
    read(ACTIVE_KEY, z.string()),
    read(TIMEOUT_KEY, timeoutSeconds),
  ]);
  const profiles = stored.filter((profile) => profile !== null);
  return {
    profiles: withActive(profiles, activeId),
    timeoutSeconds: seconds ?? TIMEOUT_SECONDS.default,
    unreadableProfiles: stored.length - profiles.length,
  };
}

export const storeProfile = (profile: ConnectionProfile): Promise<void> =>
  write(PROFILE_PREFIX + profile.id, storedProfile.parse(profile));

export const eraseProfile = (id: string): Promise<void> =>
  AsyncStorage.removeItem(PROFILE_PREFIX + id);

export const storeActiveId = (id: string): Promise<void> => write(ACTIVE_KEY, id);

export const storeTimeout = (seconds: number): Promise<void> =>
  write(TIMEOUT_KEY, timeoutSeconds.parse(seconds));
