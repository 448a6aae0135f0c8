import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSession } from '@/contexts/SessionContext';
import type { Snapshot } from '@/services/session/snapshot';

/** The show as read so far. A screen that is out of view stops following it, and costs nothing. */
export function useSnapshot(): Snapshot {
  const { cache } = useSession();
  const [snapshot, setSnapshot] = useState(() => cache.drawable);
  useFocusEffect(
    useCallback(() => {
      setSnapshot(cache.drawable);
      return cache.store.subscribe((next) => setSnapshot(next));
    }, [cache]),
  );
  return snapshot;
}
