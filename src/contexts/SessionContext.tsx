import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AppState } from 'react-native';
import { Session } from '@/services/session/Session';
import { createHttpClient } from '@/services/xlights/httpClient';
import type { Address } from '@/types/connection';
import { formatAddress } from '@/utils/address';
import { useNetwork } from './NetworkContext';
import { useRequired } from './requiredContext';
import { useActiveProfile, useSettingsStore } from './SettingsContext';

const SessionContext = createContext<Session | null>(null);

/** One session an address, so that unsaved changes are still known after a switch and back. */
function sessionPool(timeoutMs: () => number): (address: Address) => Session {
  const sessions = new Map<string, Session>();
  return (address) => {
    const key = formatAddress(address);
    const session = sessions.get(key) ?? new Session(createHttpClient({ address, timeoutMs }));
    sessions.set(key, session);
    return session;
  };
}

export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const settings = useSettingsStore();
  const network = useNetwork();
  const { id, host, port } = useActiveProfile() ?? {};
  const [sessionFor] = useState(() =>
    sessionPool(() => settings.store.getState().timeoutSeconds * 1000),
  );
  const session = useMemo(
    () => (host && port ? sessionFor({ host, port }) : null),
    [sessionFor, host, port],
  );

  useEffect(() => {
    if (!session) return;
    const foreground = AppState.addEventListener('change', (state) =>
      session.setInFront(state === 'active'),
    );
    session.start();
    return () => {
      foreground.remove();
      session.stop();
    };
  }, [session]);

  useEffect(() => session?.reconnect(), [session, network]);

  useEffect(
    () =>
      session?.link.subscribe(({ version }, before) => {
        // Nothing is lost if this note cannot be stored.
        if (id && version && version !== before.version)
          settings.noteConnected(id, version).catch(() => undefined);
      }),
    [session, settings, id],
  );

  return <SessionContext value={session}>{children}</SessionContext>;
}

export const useSessionIfAny = (): Session | null => useContext(SessionContext);

export const useSession = (): Session => useRequired(SessionContext);
