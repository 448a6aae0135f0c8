import { useCallback, useSyncExternalStore } from 'react';
import { useSessionIfAny } from '@/contexts/SessionContext';
import { useActiveProfile } from '@/contexts/SettingsContext';
import { formatAddress } from '@/utils/address';
import { toast } from './toast';

/** Changes with the desktop and with the show that it has open. Null without a connection. */
export function useOpenShowKey(): string | null {
  const session = useSessionIfAny();
  const profile = useActiveProfile();
  const subscribe = useCallback(
    (onChange: () => void) =>
      session?.link.subscribe(({ showNumber }, before) => {
        if (showNumber === before.showNumber) return;
        toast('accent', 'The desktop has opened another show.');
        onChange();
      }) ?? (() => undefined),
    [session],
  );
  const showNumber = useSyncExternalStore(subscribe, () => session?.link.getState().showNumber);
  return profile ? `${formatAddress(profile)} ${showNumber}` : null;
}
