import PQueue from 'p-queue';
import { MAX_REQUESTS_IN_FLIGHT } from '@/constants/limits';
import { modelsOn } from '@/services/wiring/chains';
import { listingsOf, listingsOn } from '@/services/wiring/listings';
import type { Priority } from '@/services/xlights/DesktopClient';
import type { Show } from '@/types/show';
import { unique } from '@/utils/collections';
import { failureOf } from '@/utils/failure';
import type { ShowCache } from './ShowCache';
import type { Item } from './snapshot';

/** A few more than can be in flight, so that no slot idles while a reply is being parsed. */
const BACKGROUND_READERS = MAX_REQUESTS_IN_FLIGHT + 2;
/** About a screenful, so that rows scrolled past cost little. */
const VISIBLE_READERS = 16;

const itemsOf = (kind: Item[0], names: readonly string[]): Item[] =>
  names.map((name) => [kind, name]);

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
  private pass: { since: number; done: Promise<void> } | null = null;
  private generation = 0;
  private loadedSince = -Infinity;

  constructor(cache: ShowCache) {
    this.cache = cache;
  }

  /** Reads what is on screen, dropping whatever an earlier screen still waited for. */
  async loadVisible(items: Item[], maxAgeMs: number): Promise<void> {
    this.visible.clear();
    for (const item of items) {
      // A failure reaches the screen through the cache.
      this.visible.add(() => this.readItem(item, 'visible', maxAgeMs)).catch(() => undefined);
    }
    await this.visible.onIdle();
    this.cache.publish();
  }

  /** Ends once everything has been read at `since` or later. Rejects if the link fails. */
  loadAll(since: number): Promise<void> {
    if (this.pass && this.pass.since >= since) return this.pass.done;
    const generation = ++this.generation;
    const done: Promise<void> = this.readAll(since, () => generation === this.generation)
      .then(() => (this.pass && this.pass.done !== done ? this.pass.done : undefined))
      .finally(() => {
        if (this.pass?.done === done) this.pass = null;
        this.cache.publish();
      });
    this.pass = { since, done };
    return done;
  }

  hasLoadedSince(time: number): boolean {
    return this.loadedSince >= time;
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
    await readKnown([
      ['modelNames', ''],
      ...itemsOf(
        'portMap',
        cache.current.show.controllers.map(({ name }) => name),
      ),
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
    this.generation++;
    this.pass = null;
    this.loadedSince = -Infinity;
    this.visible.clear();
  }

  private async readItem([kind, name]: Item, priority: Priority, maxAgeMs: number): Promise<void> {
    await this.cache.read(kind, name, priority, maxAgeMs).catch((error: unknown) => {
      if (failureOf(error)?.kind === 'unreachable') throw error;
    });
  }

  private async readAll(since: number, isWanted: () => boolean): Promise<void> {
    const { cache } = this;
    const age = (): number => Date.now() - since;
    const readInTurn = async (items: Item[]): Promise<void> => {
      const waiting = items.reverse();
      const reader = async (): Promise<void> => {
        for (let item = waiting.pop(); item && isWanted(); item = waiting.pop()) {
          await this.readItem(item, 'background', age());
        }
      };
      await Promise.all(Array.from({ length: BACKGROUND_READERS }, reader)).finally(() =>
        waiting.splice(0),
      );
    };

    const [{ controllers }, modelNames, groupNames] = await Promise.all([
      cache.read('controllers', '', 'background', age()),
      cache.read('modelNames', '', 'background', age()),
      cache.read('groupNames', '', 'background', age()),
    ]);
    await readInTurn(
      itemsOf(
        'portMap',
        controllers.map(({ name }) => name),
      ),
    );
    // Models that no port map lists come first: any that xLights left out are among them.
    const unlisted = unlistedNames(cache.current.show);
    await readInTurn([
      ...itemsOf('model', unique([...unlisted, ...modelNames])),
      ...itemsOf('group', groupNames),
    ]);
    if (isWanted()) this.loadedSince = Math.max(this.loadedSince, since);
  }
}
