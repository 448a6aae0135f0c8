import PQueue from 'p-queue';
import { DESKTOP_PORTS } from '@/constants/limits';
import type { Address, FoundDesktop } from '@/types/connection';
import { formatAddress } from '@/utils/address';
import { DesktopError, failureOf } from '@/utils/failure';
import { answersHttp, getText } from './http';
import { readFolder, readVersion, type Send } from './reader';

/** Android allows 64 requests in all, and the saved desktop may be using four. */
const PROBES_AT_ONCE = 60;
export const PROBE_TIMEOUT_MS = 1500;

/** The version of the xLights at an address, or a DesktopError that says what is there instead. */
export async function testAddress(address: Address, timeoutMs: number): Promise<string> {
  try {
    return await readVersion((path) => getText(address, path, timeoutMs), address);
  } catch (error) {
    // To a browser, a server that does not allow other origins looks the same as no server.
    const failure = failureOf(error);
    const isRefused = failure?.kind === 'unreachable' && !failure.timedOut;
    if (isRefused && (await answersHttp(formatAddress(address), PROBE_TIMEOUT_MS))) {
      throw new DesktopError({ kind: 'notXLights', address, answer: '' });
    }
    throw error;
  }
}

async function probe(address: Address, signal?: AbortSignal): Promise<FoundDesktop | null> {
  const send: Send = (path) => getText(address, path, PROBE_TIMEOUT_MS, signal);
  const version = await readVersion(send, address).catch(() => null);
  if (version === null) return null;
  const folder = await readFolder(send).catch(() => null);
  const showName = folder?.split(/[\\/]/).filter(Boolean).at(-1) ?? null;
  return { ...address, version, showName };
}

export interface ScanListener {
  onFound: (desktop: FoundDesktop) => void;
  onProgress: (hostsDone: number) => void;
}

/** Asks each host on both of xLights' ports, in the order given, until done or aborted. */
export async function scanHosts(
  hosts: string[],
  signal: AbortSignal,
  listener: ScanListener,
): Promise<void> {
  const queue = new PQueue({ concurrency: PROBES_AT_ONCE / DESKTOP_PORTS.length });
  let hostsDone = 0;
  const ask = async (host: string, port: number): Promise<void> => {
    const desktop = await probe({ host, port }, signal);
    if (desktop && !signal.aborted) listener.onFound(desktop);
  };
  await queue.addAll(
    hosts.map((host) => async () => {
      if (signal.aborted) return;
      await Promise.all(DESKTOP_PORTS.map((port) => ask(host, port)));
      if (!signal.aborted) listener.onProgress(++hostsDone);
    }),
  );
}
