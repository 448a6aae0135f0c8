import PQueue from 'p-queue';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ConnectionProfile } from '@/types/connection';
import { type ConnectionDetails, formatAddress } from '@/utils/address';
import {
  eraseProfile,
  type Settings,
  storeActiveId,
  storeProfile,
  storeTimeout,
  withActive,
} from './storage';

export const activeProfile = ({ profiles }: Settings): ConnectionProfile | undefined =>
  profiles.find(({ isActive }) => isActive);

/** Changes show only once they are stored, and are stored one at a time. */
export class SettingsStore {
  readonly store: StoreApi<Settings>;

  private readonly writes = new PQueue({ concurrency: 1 });

  constructor(settings: Settings) {
    this.store = createStore(() => settings);
  }

  /** Saves and activates a profile. A new one for a known address replaces the old one. */
  saveProfile(details: ConnectionDetails, editedId: string | undefined): Promise<void> {
    return this.writes.add(async () => {
      const { profiles } = this.store.getState();
      const isHere = (profile: ConnectionProfile): boolean =>
        formatAddress(profile) === formatAddress(details);
      const old = profiles.find((profile) =>
        editedId ? profile.id === editedId : isHere(profile),
      );
      const history = old && isHere(old) ? old : { lastConnectedAt: null, desktopVersion: null };
      const profile = {
        ...history,
        ...details,
        id: old?.id ?? String(Date.now()),
        isActive: old?.isActive ?? false,
      };
      await storeProfile(profile);
      const saved = old
        ? profiles.map((each) => (each === old ? profile : each))
        : [...profiles, profile];
      try {
        await storeActiveId(profile.id);
      } catch (error) {
        this.setProfiles(saved);
        throw error;
      }
      this.setProfiles(saved, profile.id);
    });
  }

  activate(id: string): Promise<void> {
    return this.writes.add(async () => {
      await storeActiveId(id);
      this.setProfiles(this.store.getState().profiles, id);
    });
  }

  deleteProfile(id: string): Promise<void> {
    return this.writes.add(async () => {
      await eraseProfile(id);
      this.setProfiles(this.store.getState().profiles.filter((profile) => profile.id !== id));
    });
  }

  noteConnected(id: string, desktopVersion: string): Promise<void> {
    return this.writes.add(async () => {
      const { profiles } = this.store.getState();
      const old = profiles.find((profile) => profile.id === id);
      if (!old) return;
      const profile = { ...old, desktopVersion, lastConnectedAt: new Date().toISOString() };
      await storeProfile(profile);
      this.setProfiles(profiles.map((each) => (each === old ? profile : each)));
    });
  }

  setTimeoutSeconds(timeoutSeconds: number): Promise<void> {
    return this.writes.add(async () => {
      await storeTimeout(timeoutSeconds);
      this.store.setState({ timeoutSeconds });
    });
  }

  private setProfiles(
    profiles: ConnectionProfile[],
    activeId = activeProfile(this.store.getState())?.id,
  ): void {
    this.store.setState({ profiles: withActive(profiles, activeId ?? null) });
  }
}
