import PQueue from 'p-queue';
import { MAX_REQUESTS_IN_FLIGHT, UPLOAD_PATIENCE_MS, WRITE_PATIENCE_MS } from '@/constants/limits';
import type { Address } from '@/types/connection';
import { sleep } from '@/utils/time';
import type { DesktopClient, Priority, SlowListener } from './DesktopClient';
import { createEditor } from './editor';
import { commandPath, getText } from './http';
import { createReader, type Send } from './reader';

const RANK: Record<Priority, number> = { background: 0, visible: 1, tapped: 2 };

export interface ClientOptions {
  address: Address;
  /** Asked for each request, so that a changed setting applies at once. */
  timeoutMs: () => number;
  writePatienceMs?: number;
  uploadPatienceMs?: number;
  pause?: (ms: number) => Promise<void>;
}

const newQueue = (): PQueue => new PQueue({ concurrency: MAX_REQUESTS_IN_FLIGHT });

export function createHttpClient({
  address,
  timeoutMs,
  writePatienceMs = WRITE_PATIENCE_MS,
  uploadPatienceMs = UPLOAD_PATIENCE_MS,
  pause = sleep,
}: ClientOptions): DesktopClient {
  const queue = newQueue();
  const edits = new PQueue({ concurrency: 1 });
  const inFlight = new Set<Promise<string>>();

  function enqueue(request: () => Promise<string>, priority: Priority): Promise<string> {
    const track = (): Promise<string> => {
      const reply = request().finally(() => inFlight.delete(reply));
      inFlight.add(reply);
      return reply;
    };
    return queue.add(track, { priority: RANK[priority], throwOnTimeout: true });
  }

  const read: Send = (path, { priority = 'tapped', signal } = {}) =>
    enqueue(() => getText(address, path, timeoutMs(), signal), priority);

  /** Waits past the timeout setting: dropping a long command can crash xLights. */
  async function waitFor(path: string, patienceMs: number, onSlow: SlowListener): Promise<string> {
    let isSlow = false;
    const timer = setTimeout(() => onSlow((isSlow = true)), timeoutMs());
    try {
      return await getText(address, path, patienceMs);
    } finally {
      clearTimeout(timer);
      if (isSlow) onSlow(false);
    }
  }

  const command = (path: string, patienceMs: number, onSlow: SlowListener): Promise<string> =>
    enqueue(() => waitFor(path, patienceMs, onSlow), 'tapped');

  const edit: DesktopClient['edit'] = async (work, onSlow) => {
    const own = newQueue();
    let hasWritten = false;
    // A write keeps the desktop busy after its reply, so later reads get the same patience.
    const send: Send = (path) =>
      own.add(
        () =>
          hasWritten ? waitFor(path, writePatienceMs, onSlow) : getText(address, path, timeoutMs()),
        { throwOnTimeout: true },
      );
    const write: Send = (path) => {
      hasWritten = true;
      return send(path);
    };
    queue.pause();
    try {
      await Promise.allSettled(inFlight);
      return await work(createEditor({ address, read: send, write, pause }));
    } finally {
      own.clear();
      await own.onIdle();
      queue.start();
    }
  };

  return {
    ...createReader(read, address),
    upload: (ip, onSlow) =>
      command(commandPath('uploadController', { ip }), uploadPatienceMs, onSlow),
    saveLayout: (onSlow) => command(commandPath('saveLayout'), writePatienceMs, onSlow),
    edit: (work, onSlow) => edits.add(() => edit(work, onSlow), { throwOnTimeout: true }),
  };
}
