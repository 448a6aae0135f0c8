import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs when the app comes back to the front, as it does once iOS's local network prompt closes. */
export function useOnReturn(action: () => void): void {
  const run = useEffectEvent(action);
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && run(),
    );
    return () => subscription.remove();
  }, []);
}
