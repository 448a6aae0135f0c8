import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';
import { useSession } from '@/contexts/SessionContext';
import type { Snapshot } from '@/services/session/snapshot';

/** The show as read so far. A screen that is out of view stops following it, and costs nothing. */
export function useSnapshot(): Snapshot {
  const { cache } = useSession();
  const [snapshot, setSnapshot] = useState(() => cache.drawable);
  useFocusEffect(
    useCallback(() => {
      setSnapshot(cache.drawable);
      // Drawn in slices, so that taps and replies are handled meanwhile.
      return cache.store.subscribe((next) => startTransition(() => setSnapshot(next)));
    }, [cache]),
  );
  return snapshot;
}
