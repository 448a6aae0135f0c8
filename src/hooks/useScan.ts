import { useEffect, useState } from 'react';
import { localSubnet } from '@/services/device/network';
import { scanHosts } from '@/services/xlights/scan';
import type { FoundDesktop } from '@/types/connection';
import { hostsToScan } from '@/utils/subnet';
import { useOnReturn } from './useOnReturn';

interface ScanState {
  phase: 'scanning' | 'finished' | 'stopped' | 'noSubnet';
  found: FoundDesktop[];
  done: number;
  total: number;
}

const STARTING: ScanState = { phase: 'scanning', found: [], done: 0, total: 0 };

/** Scans the local subnet for as long as the caller is mounted. */
export function useScan(): ScanState & { stop: () => void; restart: () => void } {
  const [state, setState] = useState(STARTING);
  const isWanted = state.phase === 'scanning';

  useEffect(() => {
    if (!isWanted) return;
    const controller = new AbortController();
    const update = (change: (state: ScanState) => Partial<ScanState>): void => {
      if (!controller.signal.aborted) setState((old) => ({ ...old, ...change(old) }));
    };
    void (async () => {
      const subnet = await localSubnet().catch(() => null);
      const hosts = subnet ? hostsToScan(subnet) : [];
      update(() => ({ total: hosts.length }));
      await scanHosts(hosts, controller.signal, {
        onFound: (desktop) => update(({ found }) => ({ found: [...found, desktop] })),
        onProgress: (done) => update(() => ({ done })),
      });
      update(() => ({ phase: hosts.length > 0 ? 'finished' : 'noSubnet' }));
    })();
    return () => controller.abort();
  }, [isWanted]);

  useOnReturn(() => state.phase === 'finished' && state.found.length === 0 && setState(STARTING));

  return {
    ...state,
    stop: () => setState((old) => ({ ...old, phase: 'stopped' })),
    restart: () => setState(STARTING),
  };
}
