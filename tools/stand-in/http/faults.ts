import type { UploadResult } from '../desktop/commands';
import type { Write } from '../desktop/LayoutTab';

export interface Faults {
  /** Report this version. One older than 2026.14 cannot release the selection. */
  version?: string;
  /** Added to every reply, concurrently. */
  delayMs?: number;
  /** xLights' pace: one request at a time, this long each. */
  serviceMs?: number;
  /** Answer everything with this status and a text body. */
  status?: number;
  /** Never answer. */
  hang?: boolean;
  /** Apply the Nth write from now, cut it with no reply, and stop. Counts down, then clears. */
  dieAfterWrite?: number;
  /** Answer "worked" and change nothing: the Nth write from now, or those that match. */
  ignoreWrite?: number | ((write: Write) => boolean);
  /** A write takes this long to apply, and is applied even if the client has left. */
  writeDelayMs?: number;
  /** How an upload that xLights could attempt ends. It fails by default: no hardware answers. */
  upload?: (ip: string) => UploadResult | undefined;
  uploadDelayMs?: number;
  /** Answers in place of the desktop, which never sees the request. */
  intercept?: (url: string) => { status: number; body: string } | 'hang' | 'drop' | undefined;
}

/** Counts one write against a fault, and says whether this is the write that it waited for. */
export function countDown(faults: Faults, fault: 'dieAfterWrite' | 'ignoreWrite'): boolean {
  const remaining = faults[fault];
  if (typeof remaining !== 'number') return false;
  faults[fault] = remaining > 1 ? remaining - 1 : undefined;
  return remaining === 1;
}

export function isIgnored(faults: Faults, write: Write): boolean {
  const { ignoreWrite } = faults;
  return typeof ignoreWrite === 'function' ? ignoreWrite(write) : countDown(faults, 'ignoreWrite');
}
