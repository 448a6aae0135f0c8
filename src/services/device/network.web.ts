import type { Subnet } from '@/types/connection';
import type { Network } from './diagnose';

/** The page is served from the show computer, which is where xLights runs too. */
export const servingHost = (): string | null => window.location.hostname || null;

/** A browser does not tell its own address, so this is the serving computer's neighbourhood. */
export async function localSubnet(): Promise<Subnet | null> {
  const address = servingHost()?.replace(/^localhost$/, '127.0.0.1');
  return address ? { address, mask: '255.255.255.0' } : null;
}

export function watchNetwork(onChange: (network: Network) => void): () => void {
  const report = (): void => onChange(navigator.onLine ? 'local' : 'none');
  const events = ['online', 'offline'];
  events.forEach((event) => window.addEventListener(event, report));
  report();
  return () => events.forEach((event) => window.removeEventListener(event, report));
}

/** A browser reports each change by itself. */
export const recheckNetwork = (): void => undefined;
