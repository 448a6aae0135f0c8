import type { PortRef } from '@/types/edit';
import type { Wiring } from '@/types/show';
import { oneTo } from '@/utils/collections';
import { portKindOf, remoteLetter, remoteNumber } from '@/utils/protocols';

const PORTS_PER_REMOTE = 4;

export interface StringPlace {
  /** Null for a model that takes one port. */
  string: number | null;
  port: PortRef;
  smartRemote: string | null;
}

/** Null without a port, and for PWM. */
export function portOf({ port, protocol }: Wiring): PortRef | null {
  const kind = portKindOf(protocol);
  return port === null || kind === null ? null : { kind, number: port };
}

/** How far string `index` (from 0) lies from the first one, in ports and in remotes. */
function offsets(wiring: Wiring, firstPort: number, index: number): [number, number] {
  const spread = wiring.smartRemote === null ? 1 : wiring.cascadeRemotes;
  if (wiring.cascadeOnPort) return [Math.floor(index / spread), index % spread];
  // Strings fill one remote's bank of ports, then the same bank of the next remote.
  const skipped = (firstPort - 1) % PORTS_PER_REMOTE;
  const slot = skipped + index;
  const bank = Math.floor(slot / PORTS_PER_REMOTE);
  const port = Math.floor(bank / spread) * PORTS_PER_REMOTE + (slot % PORTS_PER_REMOTE);
  return [port - skipped, bank % spread];
}

/** Where each string of a model plugs in. */
export function stringPlaces(wiring: Wiring, strings: number): StringPlace[] {
  const port = portOf(wiring);
  if (port === null) return [];
  const { smartRemote } = wiring;
  if (port.kind !== 'pixel') return [{ string: null, port, smartRemote: null }];
  if (strings === 1) return [{ string: null, port, smartRemote }];
  return oneTo(strings).map((string) => {
    const [ports, remotes] = offsets(wiring, port.number, string - 1);
    return {
      string,
      port: { kind: 'pixel', number: port.number + ports },
      smartRemote: smartRemote && remoteLetter(remoteNumber(smartRemote) + remotes),
    };
  });
}
