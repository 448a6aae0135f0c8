import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useNetwork } from '@/contexts/NetworkContext';
import { useSession } from '@/contexts/SessionContext';
import { diagnose, type Diagnosis } from '@/services/device/diagnose';
import type { LinkState } from '@/services/session/Session';
import { isUnderWay } from '@/services/session/Uploads';
import { failureOf } from '@/utils/failure';
import { type Support, supportFor } from '@/utils/version';

export function useLinkProblem(): Diagnosis | null {
  const { link, uploads } = useSession();
  const isUploading = useStore(uploads.store, (state) => [...state.values()].some(isUnderWay));
  const network = useNetwork();
  const problemOf = useShallow(({ error, isUp }: LinkState) => {
    // xLights may answer nothing else while it uploads.
    const failure = failureOf(error);
    if (isUploading && failure?.kind === 'unreachable' && failure.timedOut) return null;
    return diagnose({ error, isUp, network, platform: Platform.OS });
  });
  return useStore(link, problemOf);
}

export const useFetchedAt = (): number | null =>
  useStore(useSession().link, (state) => state.fetchedAt);

export const useDesktopVersion = (): string | null =>
  useStore(useSession().link, (state) => state.version);

/** Null until the desktop has said which version it is. */
export function useSupport(): Support | null {
  const version = useDesktopVersion();
  return version === null ? null : supportFor(version);
}

/** Unlike `useSupport`, it does not redraw a list when the version first arrives. */
export const useIsTooOld = (): boolean =>
  useStore(useSession().link, ({ version }) => version !== null && supportFor(version) === 'none');
