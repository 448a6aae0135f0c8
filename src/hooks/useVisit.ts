import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSession } from '@/contexts/SessionContext';
import type { Session } from '@/services/session/Session';

export interface Refresh {
  isRefreshing: boolean;
  refresh: () => void;
}

/** Runs a screen's reads on each visit. A pull runs them too, and has the whole show read again. */
export function useVisit(
  read: (session: Session, name: string) => Promise<void>,
  name = '',
): Refresh {
  const session = useSession();
  const [isRefreshing, setIsRefreshing] = useState(false);
  // The desktop answers while the screen is first drawn. The effect then joins the same requests.
  useState(() => void read(session, name));
  useFocusEffect(useCallback(() => void read(session, name), [read, session, name]));
  const refresh = useCallback(() => {
    setIsRefreshing(true);
    void Promise.all([
      read(session, name),
      session.refresh(),
      session.loader.reloadInView(),
    ]).finally(() => setIsRefreshing(false));
  }, [read, session, name]);
  return { isRefreshing, refresh };
}

export function useWatched(kind: 'model' | 'group', name: string): void {
  const session = useSession();
  useFocusEffect(useCallback(() => session.watch([kind, name]), [session, kind, name]));
}
