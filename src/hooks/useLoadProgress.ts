import { useEffect, useState } from 'react';
import { useSession } from '@/contexts/SessionContext';
import type { Snapshot } from '@/services/session/snapshot';

const TICK_MS = 1000;

interface Progress {
  loaded: number;
  /** Null until the desktop has listed its models. */
  total: number | null;
}

const progressOf = ({ loaded, total, hasModelNames }: Snapshot): Progress => ({
  loaded,
  total: hasModelNames ? total : null,
});

/** How much of the show is read. It moves between snapshots, which cost far more to draw. */
export function useLoadProgress(isWatching: boolean): Progress & { done: number } {
  const { cache } = useSession();
  const [progress, setProgress] = useState(() => progressOf(cache.current));
  useEffect(() => {
    if (!isWatching) return;
    const timer = setInterval(() => setProgress(progressOf(cache.current)), TICK_MS);
    return () => clearInterval(timer);
  }, [cache, isWatching]);
  return { ...progress, done: progress.total ? progress.loaded / progress.total : 0 };
}
