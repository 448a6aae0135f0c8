import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { activeProfile, SettingsStore } from '@/services/device/SettingsStore';
import { loadSettings, type Settings } from '@/services/device/storage';
import type { ConnectionProfile } from '@/types/connection';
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

type Identity = Pick<ConnectionProfile, 'id' | 'label' | 'host' | 'port'>;

function activeIdentity(settings: Settings): Identity | undefined {
  const profile = activeProfile(settings);
  return (
    profile && { id: profile.id, label: profile.label, host: profile.host, port: profile.port }
  );
}

/** Without the fields that change each time a connection is noted, which would redraw the app. */
export const useActiveProfile = (): Identity | undefined =>
  useStore(useSettingsStore().store, useShallow(activeIdentity));
