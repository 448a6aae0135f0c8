import PQueue from 'p-queue';
import { MAX_REQUESTS_IN_FLIGHT, UPLOAD_PATIENCE_MS, WRITE_PATIENCE_MS } from '@/constants/limits';
import type { Address } from '@/types/connection';
import { sleep } from '@/utils/time';
import type { DesktopClient, Priority, SlowListener } from './DesktopClient';
import { createEditor } from './editor';
import { commandPath, getText, readText } from './http';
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
    enqueue(() => readText(address, path, { timeoutMs: timeoutMs(), signal }), priority);

  /** Tells the listener while a request outlasts the timeout setting. */
  async function watch(reply: Promise<string>, onSlow: SlowListener): Promise<string> {
    let isSlow = false;
    const timer = setTimeout(() => onSlow((isSlow = true)), timeoutMs());
    try {
      return await reply;
    } finally {
      clearTimeout(timer);
      if (isSlow) onSlow(false);
    }
  }

  /** Sent once, and waited for past the timeout setting: dropping a command can crash xLights. */
  const sendOnce = (path: string, patienceMs: number, onSlow: SlowListener): Promise<string> =>
    watch(getText(address, path, patienceMs), onSlow);

  const command = (path: string, patienceMs: number, onSlow: SlowListener): Promise<string> =>
    enqueue(() => sendOnce(path, patienceMs, onSlow), 'tapped');

  const edit: DesktopClient['edit'] = async (work, onSlow) => {
    const own = newQueue();
    let patienceMs = 0;
    const ownRead: Send = (path) =>
      own.add(
        () => watch(readText(address, path, { timeoutMs: timeoutMs(), patienceMs }), onSlow),
        { throwOnTimeout: true },
      );
    const write: Send = (path) => {
      // A write keeps the desktop busy after its reply, so later reads get the same patience.
      patienceMs = writePatienceMs;
      return sendOnce(path, writePatienceMs, onSlow);
    };
    queue.pause();
    try {
      await Promise.allSettled(inFlight);
      return await work(createEditor({ address, read: ownRead, write, pause }));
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
