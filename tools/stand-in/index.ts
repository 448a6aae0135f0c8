import { Desktop, type DesktopControls } from './desktop/Desktop';
import type { Faults } from './http/faults';
import { StandInServer } from './http/StandInServer';
import type { Recording } from './recordings';

export type { Faults } from './http/faults';
export { loadRecording, publicShowPaths, type Recording } from './recordings';

export interface StandInOptions {
  show: Recording;
  /** Loopback unless given. */
  host?: string;
  /** A free one unless given. */
  port?: number;
  faults?: Partial<Faults>;
}

export interface StandIn {
  host: string;
  port: number;
  /** Every URL received, in order. */
  requests: string[];
  readonly peakInFlight: number;
  /** May be changed or replaced at any time. */
  faults: Faults;
  /** The body that a GET would give now: no network, no faults, not logged. */
  read(url: string): string;
  desktop: DesktopControls;
  /** Refuses connections and cuts open ones. The show keeps its state. */
  stop(): Promise<void>;
  /** Listens again on the same port. */
  restart(): Promise<void>;
}

export async function startStandIn(options: StandInOptions): Promise<StandIn> {
  const { show, host = '127.0.0.1', port = 0, faults } = options;
  const standIn = new StandInServer(new Desktop(show), host, port, { ...faults });
  await standIn.restart();
  return standIn;
}
