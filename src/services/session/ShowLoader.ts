import PQueue from 'p-queue';
import { MAX_REQUESTS_IN_FLIGHT } from '@/constants/limits';
import { modelsOn } from '@/services/wiring/chains';
import { listingsOf, listingsOn } from '@/services/wiring/listings';
import type { Priority } from '@/services/xlights/DesktopClient';
import type { Controller, Show } from '@/types/show';
import { unique } from '@/utils/collections';
import { failureOf } from '@/utils/failure';
import { inNaturalOrder } from '@/utils/text';
import { sleep } from '@/utils/time';
import type { ShowCache } from './ShowCache';
import type { Item } from './snapshot';

/** A few more than can be in flight, so that no slot idles while a reply is being parsed. */
const BACKGROUND_READERS = MAX_REQUESTS_IN_FLIGHT + 2;
/** About a screenful, so that rows scrolled past cost little. */
const VISIBLE_READERS = 16;

/** A model that was read this recently is not read again for the next screen. */
const JUST_READ_MS = 3000;

/** Handling replies costs the phone time too, so the background waits while a screen fills. */
const GIVE_WAY_MS = 200;

/** A phone's screenful, asked for before a list has measured itself. */
export const FIRST_ROWS = 8;

export const itemsOf = (kind: Item[0], names: readonly string[]): Item[] =>
  names.map((name) => [kind, name]);

export const portMapItems = (controllers: readonly Controller[]): Item[] =>
  controllers.map(({ name }) => ['portMap', name]);

export const firstRows = (modelNames: readonly string[]): Item[] =>
  itemsOf('model', inNaturalOrder(modelNames).slice(0, FIRST_ROWS));

export const namesOnController = (show: Show, controller: string): string[] =>
  unique([
    ...listingsOn(show, controller).map(({ modelName }) => modelName),
    ...modelsOn(show, controller).map(({ name }) => name),
  ]);

const unlistedNames = (show: Show): string[] =>
  show.modelNames.filter((name) => listingsOf(show, name).length === 0);

/** Decides what to read next: what is in view, then the rest of the show behind it. */
export class ShowLoader {
  private readonly cache: ShowCache;
  private readonly visible = new PQueue({ concurrency: VISIBLE_READERS });
  private inView: Item[] = [];
  private pass: { since: number } | null = null;

  constructor(cache: ShowCache) {
    this.cache = cache;
  }

  /** Reads what a screen shows, now and on each pull, until the returned function is called. */
  keepInView(items: Item[]): () => void {
    this.inView = items;
    void this.loadVisible(items);
    return () => {
      if (this.inView === items) this.inView = [];
    };
  }

  reloadInView(): Promise<void> {
    return this.loadVisible(this.inView, 0);
  }

  /** Reads what is on screen, dropping whatever an earlier screen still waited for. */
  async loadVisible(items: Item[], maxAgeMs = JUST_READ_MS): Promise<void> {
    this.visible.clear();
    for (const item of items) {
      // A failure reaches the screen through the cache.
      this.visible.add(() => this.readItem(item, 'visible', maxAgeMs)).catch(() => undefined);
    }
    await this.visible.onIdle();
    this.cache.publish();
  }

  /** Has everything read at `since` or later, unless a pass with a later time takes over. */
  loadBehind(since: number): void {
    if (this.pass && this.pass.since >= since) return;
    const pass = { since };
    this.pass = pass;
    void this.loadAll(since, () => this.pass === pass)
      // A failure reaches the screen through the cache.
      .catch(() => undefined)
      .finally(() => this.pass === pass && (this.pass = null));
  }

  /** Has the controllers and the names read at `since` or later. */
  async loadLists(since: number): Promise<void> {
    const kinds = ['controllers', 'modelNames', 'groupNames'] as const;
    await Promise.all(
      kinds.map((kind) => this.cache.read(kind, '', 'background', Date.now() - since)),
    );
  }

  /** Ends once everything has been read at `since` or later. Rejects if the link fails. */
  async loadAll(since: number, isWanted = (): boolean => true): Promise<void> {
    const { cache } = this;
    const age = (): number => Date.now() - since;
    try {
      await this.loadLists(since);
      const waiting = this.olderThan(since);
      const reader = async (): Promise<void> => {
        for (const item of waiting) {
          while (cache.quietForMs < GIVE_WAY_MS) await sleep(GIVE_WAY_MS - cache.quietForMs);
          if (!isWanted()) return;
          await this.readItem(item, 'background', age());
        }
      };
      const readers = Array.from({ length: BACKGROUND_READERS }, reader);
      // One failed reader stops the others.
      await Promise.all(readers).finally(() => waiting.return());
    } finally {
      cache.publish();
    }
  }

  /** Reads a controller's port map and models together, so that they tell one story. */
  async loadController(name: string): Promise<void> {
    const before = namesOnController(this.cache.store.getState().show, name);
    await this.readItem(['portMap', name], 'visible', 0);
    const names = unique([...before, ...namesOnController(this.cache.current.show, name)]);
    await Promise.all(itemsOf('model', names).map((item) => this.readItem(item, 'visible', 0)));
  }

  /** Reads all that it takes to know which models these controllers' port maps leave out. */
  async loadUnlisted(controllers: string[]): Promise<void> {
    const { cache } = this;
    const readKnown = (items: Item[]): Promise<unknown> =>
      Promise.all(items.map((item) => this.readItem(item, 'visible', Infinity)));
    await Promise.all([
      cache.read('modelNames', '', 'visible', Infinity),
      readKnown(portMapItems(cache.current.show.controllers)),
    ]);
    const { show } = cache.current;
    await readKnown(
      itemsOf('model', [
        ...unlistedNames(show),
        ...controllers.flatMap((name) => namesOnController(show, name)),
      ]),
    );
  }

  stop(): void {
    this.pass = null;
    this.visible.clear();
  }

  /** What is left to read, in order. Each batch is worked out only when its turn comes. */
  private *olderThan(since: number): Generator<Item, void> {
    const { cache } = this;
    // Oldest first, so that a link that keeps failing still gets through the whole show.
    const due = (items: Item[]): Item[] =>
      items
        .map((item) => ({ item, readAt: cache.readAt(...item) }))
        .filter(({ readAt }) => readAt === 0 || readAt < since)
        .sort((a, b) => a.readAt - b.readAt)
        .map(({ item }) => item);
    const { controllers, modelNames, groupNames } = cache.current.show;
    // The top of the Models list is one tap away.
    yield* due([...portMapItems(controllers), ...firstRows(modelNames)]);
    // Models that no port map lists come next: any that xLights left out are among them.
    const models = unique([...unlistedNames(cache.current.show), ...modelNames]);
    yield* due([...itemsOf('model', models), ...itemsOf('group', groupNames)]);
  }

  private async readItem([kind, name]: Item, priority: Priority, maxAgeMs: number): Promise<void> {
    await this.cache.read(kind, name, priority, maxAgeMs).catch((error: unknown) => {
      if (failureOf(error)?.kind === 'unreachable') throw error;
    });
  }
}
