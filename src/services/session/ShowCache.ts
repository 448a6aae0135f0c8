import { type Query, QueryClient, type QueryKey } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { DesktopReader, Priority, ReadOptions } from '@/services/xlights/DesktopClient';
import type { Show } from '@/types/show';
import { type Parts, type PartKind, type Snapshot, SnapshotBuilder } from './snapshot';

/** How long a reply may wait for others, so that a burst of them is drawn once. */
const DRAW_DELAY_MS: Record<Priority, number> = { tapped: 0, visible: 150, background: 4000 };

/** Keys are two strings, and the default hash is too slow for thousands of them. */
const hashOf = (key: QueryKey): string => key.join(' ');

export interface CacheListener {
  /** A part was read. `previous` is the same object if it has not changed. */
  onRead<K extends PartKind>(
    kind: K,
    name: string,
    data: Parts[K],
    previous: Parts[K] | undefined,
  ): void;
  onError(kind: PartKind, error: unknown): void;
}

/** Holds what has been read, in memory only, and publishes it as immutable snapshots. */
export class ShowCache {
  readonly store = createStore<Snapshot>(() => new SnapshotBuilder().build());

  private readonly queries = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity, queryKeyHashFn: hashOf },
    },
  });
  private readonly fetchers: {
    [K in PartKind]: (name: string, options: ReadOptions) => Promise<Parts[K]>;
  };
  private builder = new SnapshotBuilder();
  private draw: { timer: ReturnType<typeof setTimeout>; at: number } | null = null;
  private holds = 0;
  private lastOnScreenAt = 0;

  constructor(reader: DesktopReader, listener: CacheListener) {
    this.fetchers = {
      status: (_, options) => reader.getStatus(options),
      controllers: (_, options) => reader.getControllers(options),
      modelNames: (_, options) => reader.getModelNames(options),
      groupNames: (_, options) => reader.getGroupNames(options),
      portMap: reader.getPortMap,
      model: reader.getModel,
      group: reader.getGroup,
    };
    this.queries.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated') return;
      const { queryKey, state } = event.query as Query;
      const [kind, name] = queryKey as [PartKind, string];
      if (event.action.type === 'success') {
        const data = state.data as Parts[PartKind];
        const previous = this.builder.put(kind, name, data);
        if (!event.action.manual) listener.onRead(kind, name, data, previous);
      } else if (event.action.type === 'error' && this.builder.fail(kind, name, state.error)) {
        listener.onError(kind, state.error);
      }
    });
  }

  /** Everything read so far, including what is not drawn yet. */
  get current(): Snapshot {
    return this.builder.build();
  }

  /** The newest snapshot that is fit to draw, whether it has been published or not. */
  get drawable(): Snapshot {
    return this.holds === 0 ? this.current : this.store.getState();
  }

  /** Reads a part unless it is younger than `maxAgeMs`. Two reads of one part share a request. */
  async read<K extends PartKind>(
    kind: K,
    name = '',
    priority: Priority = 'tapped',
    maxAgeMs = 0,
  ): Promise<Parts[K]> {
    const noteOnScreen = (): void => {
      if (priority !== 'background' && kind !== 'status') this.lastOnScreenAt = Date.now();
    };
    noteOnScreen();
    try {
      return await this.queries.fetchQuery({
        queryKey: [kind, name],
        queryFn: ({ signal }) => this.fetchers[kind](name, { priority, signal }),
        staleTime: maxAgeMs,
      });
    } finally {
      noteOnScreen();
      this.publishWithin(DRAW_DELAY_MS[priority]);
    }
  }

  /** How long ago a read for the screen last began or ended. */
  get quietForMs(): number {
    return Date.now() - this.lastOnScreenAt;
  }

  /** When a part was last read, or 0. */
  readAt(kind: PartKind, name: string): number {
    return this.queries.getQueryCache().get(hashOf([kind, name]))?.state.dataUpdatedAt ?? 0;
  }

  /** Takes over what an edit read back. `known` is the show that the edit started from. */
  adopt(show: Show, known: Show): void {
    const { controllers, modelNames, groupNames } = show;
    this.queries.setQueryData<Parts['controllers']>(['controllers', ''], (list) => ({
      unreadable: list?.unreadable ?? [],
      controllers: [...controllers],
    }));
    this.queries.setQueryData(['modelNames', ''], modelNames);
    this.queries.setQueryData(['groupNames', ''], groupNames);
    const adoptEach = <T>(
      kind: PartKind,
      items: ReadonlyMap<string, T>,
      old: ReadonlyMap<string, T>,
    ): void =>
      items.forEach(
        (item, name) => item !== old.get(name) && this.queries.setQueryData([kind, name], item),
      );
    adoptEach('portMap', show.portMaps, known.portMaps);
    adoptEach('model', show.models, known.models);
    adoptEach('group', show.groups, known.groups);
    // The edit's outcome is drawn first.
    this.publishWithin(DRAW_DELAY_MS.visible);
  }

  forget(kind: PartKind, name: string): void {
    this.queries.removeQueries({ queryKey: [kind, name], exact: true });
  }

  /** Keeps the last snapshot on screen until `work` has made the parts agree again. */
  async holdWhile(work: Promise<unknown>): Promise<void> {
    this.holds++;
    await work.finally(() => {
      this.holds--;
      this.publishWithin(0);
    });
  }

  publish(): void {
    if (this.draw) clearTimeout(this.draw.timer);
    this.draw = null;
    this.store.setState(this.drawable, true);
  }

  /** Abandons every read, and forgets the show. */
  clear(): void {
    this.queries.clear();
    this.builder = new SnapshotBuilder();
    this.store.setState(this.builder.build(), true);
  }

  private publishWithin(delayMs: number): void {
    const at = Date.now() + delayMs;
    if (!this.builder.hasNews(this.store.getState()) || (this.draw && this.draw.at <= at)) return;
    if (this.draw) clearTimeout(this.draw.timer);
    this.draw = { at, timer: setTimeout(() => this.publish(), delayMs) };
  }
}
