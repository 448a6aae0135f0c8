import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { activeProfile, SettingsStore } from '@/services/device/SettingsStore';
import { loadSettings, type Settings } from '@/services/device/storage';
import type { ConnectionProfile } from '@/types/connection';
import { formatAddress } from '@/utils/address';
import { useRequired } from './requiredContext';

const SettingsContext = createContext<SettingsStore | null>(null);

export function SettingsProvider({ children }: PropsWithChildren): ReactElement | null {
  const [settings, setSettings] = useState<SettingsStore | null>(null);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    loadSettings().then((loaded) => setSettings(new SettingsStore(loaded)), showBoundary);
  }, [showBoundary]);
  return settings && <SettingsContext value={settings}>{children}</SettingsContext>;
}

export const useSettingsStore = (): SettingsStore => useRequired(SettingsContext);

export const useSettings = (): Settings => useStore(useSettingsStore().store);

export const useActiveProfile = (): ConnectionProfile | undefined =>
  useStore(useSettingsStore().store, activeProfile);

/** Unlike the profile, it does not change each time a connection is noted. */
export const useActiveAddress = (): string | null =>
  useStore(useSettingsStore().store, (settings) => {
    const profile = activeProfile(settings);
    return profile ? formatAddress(profile) : null;
  });
