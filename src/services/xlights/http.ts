import { MAX_REPLY_MEGABYTES } from '@/constants/limits';
import type { Address } from '@/types/connection';
import { formatAddress } from '@/utils/address';
import { DesktopError, failureOf, messageOf } from '@/utils/failure';
import { NO_STORE } from './noStore';

const MAX_REPLY_BYTES = MAX_REPLY_MEGABYTES * 1024 * 1024;
const MAX_ERROR_TEXT = 500;
const MAX_BROKEN_READS = 3;

/** Not URLSearchParams: xLights does not read `+` as a space. */
export function commandPath(command: string, values: Record<string, string> = {}): string {
  const query = Object.entries(values)
    .map(([key, value]) => `${key}=${encodeURIComponent(value)}`)
    .join('&');
  return `/${command}${query && `?${query}`}`;
}

/** Runs `work` with a signal that aborts on timeout, on `outer`, and once the work has ended. */
async function withDeadline<T>(
  timeoutMs: number,
  outer: AbortSignal | undefined,
  work: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, timeoutMs);
  outer?.addEventListener('abort', abort);
  if (outer?.aborted) abort();
  try {
    return await work(controller.signal);
  } catch (error) {
    abort();
    throw error;
  } finally {
    clearTimeout(timer);
    outer?.removeEventListener('abort', abort);
  }
}

/** A bare GET: an added header would make a browser send OPTIONS, which xLights also runs. */
export function getText(
  address: Address,
  path: string,
  timeoutMs: number,
  outer?: AbortSignal,
): Promise<string> {
  return withDeadline(timeoutMs, outer, async (signal) => {
    try {
      const url = `http://${formatAddress(address)}${path}`;
      const response = await fetch(url, { ...NO_STORE, signal, redirect: 'error' });
      if (Number(response.headers.get('content-length')) > MAX_REPLY_BYTES) {
        throw new DesktopError({ kind: 'replyTooLarge' });
      }
      const body = await response.text();
      if (body.length > MAX_REPLY_BYTES) throw new DesktopError({ kind: 'replyTooLarge' });
      if (response.ok) return body;
      const text = body.trim().slice(0, MAX_ERROR_TEXT);
      throw new DesktopError({ kind: 'http', status: response.status, body: text });
    } catch (error) {
      if (error instanceof DesktopError || outer?.aborted) throw error;
      const saysOffline = /appears to be offline|-1009/.test(messageOf(error));
      throw new DesktopError({
        kind: 'unreachable',
        address,
        timedOut: signal.aborted,
        saysOffline,
      });
    }
  });
}

interface ReadLimits {
  timeoutMs: number;
  /** For how long a read that timed out is asked again. */
  patienceMs?: number;
  signal?: AbortSignal;
}

/** Reads are harmless to repeat, and weak Wi-Fi breaks the odd connection. Never for a command. */
export async function readText(
  address: Address,
  path: string,
  { timeoutMs, patienceMs = 0, signal }: ReadLimits,
): Promise<string> {
  const startedAt = Date.now();
  for (let broken = 0; ;) {
    try {
      return await getText(address, path, timeoutMs, signal);
    } catch (error) {
      const failure = failureOf(error);
      if (failure?.kind !== 'unreachable') throw error;
      const waitedMs = Date.now() - startedAt;
      const isOver = failure.timedOut
        ? waitedMs >= patienceMs
        : ++broken >= MAX_BROKEN_READS || waitedMs > Math.max(patienceMs, timeoutMs / 4);
      if (isOver) throw error;
    }
  }
}

/** Whether any web server answers there, even one whose replies a browser may not read. */
export function answersHttp(authority: string, timeoutMs: number): Promise<boolean> {
  return withDeadline(timeoutMs, undefined, (signal) =>
    fetch(`http://${authority}/`, { method: 'HEAD', mode: 'no-cors', signal }),
  ).then(
    () => true,
    () => false,
  );
}
