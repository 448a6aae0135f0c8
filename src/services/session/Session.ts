import { createStore } from 'zustand/vanilla';
import { controllerOf, findController } from '@/services/wiring/channels';
import type { DesktopClient } from '@/services/xlights/DesktopClient';
import type { ControllerList, DesktopStatus, Model, PortMap } from '@/types/show';
import { isPresent } from '@/utils/collections';
import { failureOf } from '@/utils/failure';
import { supportFor } from '@/utils/version';
import { Edits } from './Edits';
import { type CacheListener, ShowCache } from './ShowCache';
import { ShowLoader } from './ShowLoader';
import { isItem, type Item, type PartKind } from './snapshot';
import { Uploads } from './Uploads';

const HEARTBEAT_MS = 4000;
/** Gathers several reasons for a new pass into one, and lets the screen that gave them draw first. */
const BACKGROUND_DELAY_MS = 100;

export interface LinkState {
  /** Why the desktop cannot be read at the moment. */
  error: unknown;
  /** False until the desktop has answered over the current network. */
  isUp: boolean;
  version: string | null;
  /** When the controllers were last read. */
  fetchedAt: number | null;
  /** Goes up each time the desktop opens another show. */
  showNumber: number;
}

const ignore = (): undefined => undefined;

const shapeOf = (portMap: PortMap): string =>
  JSON.stringify(
    portMap.map(({ kind, number, entries }) => [kind, number, entries.map(({ label }) => label)]),
  );

/** Everything that the app holds for one desktop: the link, the show, its edits and uploads. */
export class Session {
  readonly link = createStore<LinkState>(() => ({
    error: null,
    isUp: false,
    version: null,
    fetchedAt: null,
    showNumber: 0,
  }));
  readonly cache: ShowCache;
  readonly loader: ShowLoader;
  readonly edits: Edits;
  readonly uploads: Uploads;

  private readonly errors = new Map<PartKind, unknown>();
  private readonly reconciling = new Set<string>();
  private behindSince = 0;
  private watched: Item | null = null;
  private isInFront = true;
  private folder: string | null | undefined;
  private heartbeat: ReturnType<typeof setInterval> | null = null;
  private backgroundStart: ReturnType<typeof setTimeout> | undefined;

  constructor(client: DesktopClient) {
    const onRead: CacheListener['onRead'] = (kind, name, data, previous) => {
      this.noteAnswer(kind);
      if (kind === 'status') this.noteStatus(data as DesktopStatus);
      if (previous === undefined || previous === data) return;
      if (kind === 'controllers')
        this.noteControllers(data as ControllerList, previous as ControllerList);
      if (kind === 'portMap' && shapeOf(data as PortMap) !== shapeOf(previous as PortMap))
        this.reconcile([name]);
      if (kind === 'model') this.noteModel(data as Model, previous as Model);
      if (kind === 'modelNames' || kind === 'groupNames') this.loadBehind(0);
    };
    this.cache = new ShowCache(client, {
      onRead,
      onError: (kind, error) => this.noteError(kind, error),
    });
    this.loader = new ShowLoader(this.cache);
    this.uploads = new Uploads({
      client,
      folder: () => this.folder ?? null,
      obstacle: () =>
        this.edits.store.getState().unfinished
          ? 'A change is unfinished. Finish or dismiss it first.'
          : null,
      onUploaded: (name) => this.edits.clearUploadMark(name),
    });
    this.edits = new Edits({
      client,
      cache: this.cache,
      loader: this.loader,
      isUploading: () => this.uploads.isBusy,
      refresh: () => void this.refresh(),
      loadBehind: () => this.loadBehind(Date.now()),
    });
  }

  start(): void {
    this.heartbeat = setInterval(() => this.beat(), HEARTBEAT_MS);
    void this.refresh();
    // They arrive while the first screen is drawn, so that the rest can follow at once.
    this.loader.loadLists(Date.now()).catch(ignore);
  }

  /** Forgets the show. What is left to save and upload stays, for when the user comes back. */
  stop(): void {
    if (this.heartbeat) clearInterval(this.heartbeat);
    this.heartbeat = null;
    this.uploads.stop();
    this.forgetShow();
    this.link.setState({ isUp: false, version: null });
  }

  /** Reads the controllers now, and the rest of the show behind them. Never rejects. */
  async refresh(): Promise<void> {
    if (!this.heartbeat) return;
    const since = Date.now();
    await this.visit([this.cache.read('controllers')]);
    if (!this.errors.has('controllers')) this.loadBehind(since);
  }

  /** Waits for a screen's own reads, and checks meanwhile that the show is still the same. */
  async visit(reads: Promise<unknown>[]): Promise<void> {
    await Promise.allSettled([...reads, this.cache.read('status')]);
  }

  /** Has each heartbeat read an open item again, until the returned function is called. */
  watch(item: Item): () => void {
    this.watched = item;
    return () => {
      if (this.watched === item) this.watched = null;
    };
  }

  setInFront(isInFront: boolean): void {
    this.isInFront = isInFront;
    if (isInFront) this.reconnect();
  }

  /** For when the phone has changed network or come back to the front. */
  reconnect(): void {
    this.link.setState({ isUp: false });
    void this.refresh();
  }

  /** Makes sure, behind the screen, that everything has been read at `since` or later. */
  loadBehind(since: number): void {
    this.behindSince = Math.max(this.behindSince, since);
    this.backgroundStart ??= setTimeout(() => {
      const { version } = this.link.getState();
      this.backgroundStart = undefined;
      if (this.heartbeat && (version === null || supportFor(version) !== 'none')) {
        this.loader.loadBehind(this.behindSince);
      }
    }, BACKGROUND_DELAY_MS);
  }

  private beat(): void {
    if (!this.isInFront || this.uploads.isBusy || this.edits.store.getState().progress) return;
    const kind = failureOf(this.link.getState().error)?.kind;
    void (kind === 'unreachable' || kind === 'http' || kind === 'notXLights'
      ? this.refresh()
      : this.visit(this.watched ? [this.cache.read(...this.watched)] : []));
  }

  private noteAnswer(kind: PartKind): void {
    const wasDown = [...this.errors.values()].some(
      (error) => failureOf(error)?.kind === 'unreachable',
    );
    for (const [failed, error] of this.errors) {
      if (failed === kind || failureOf(error)?.kind === 'unreachable') this.errors.delete(failed);
    }
    if (kind === 'controllers') this.link.setState({ fetchedAt: Date.now() });
    this.publishLink(true);
    if (wasDown) this.loadBehind(Date.now());
  }

  private noteError(kind: PartKind, error: unknown): void {
    const isDown = failureOf(error)?.kind === 'unreachable';
    if (isItem(kind) && !isDown) return;
    this.errors.set(kind, error);
    this.publishLink(!isDown);
  }

  private publishLink(isUp: boolean): void {
    // The status says most: it can tell a stranger from an xLights.
    const [first = null] = this.errors.values();
    const error = this.errors.get('status') ?? first;
    const link = this.link.getState();
    if (link.error !== error || link.isUp !== isUp) this.link.setState({ error, isUp });
  }

  private noteStatus({ version, folder }: DesktopStatus): void {
    const isAnotherShow = this.folder !== undefined && this.folder !== folder;
    this.folder = folder;
    if (this.link.getState().version !== version) this.link.setState({ version });
    if (!isAnotherShow) return;
    this.forgetShow();
    this.edits.clear();
    this.uploads.clear();
    this.link.setState(({ showNumber }) => ({ showNumber: showNumber + 1 }));
    void this.refresh();
  }

  private forgetShow(): void {
    clearTimeout(this.backgroundStart);
    this.backgroundStart = undefined;
    this.loader.stop();
    this.cache.clear();
    this.errors.clear();
    this.link.setState({ error: null, fetchedAt: null });
  }

  /** xLights never answers for the port map of a controller that is gone. */
  private noteControllers(now: ControllerList, before: ControllerList): void {
    for (const { name } of before.controllers) {
      if (!now.controllers.some((controller) => controller.name === name))
        this.cache.forget('portMap', name);
    }
    this.loadBehind(Date.now());
  }

  private noteModel(now: Model, before: Model): void {
    if (now.wiring === before.wiring) return;
    const { show } = this.cache.store.getState();
    this.reconcile([controllerOf(show, now), controllerOf(show, before)].filter(isPresent));
  }

  /** A new port map beside old models, or the reverse, would show faults that are not there. */
  private reconcile(controllers: string[]): void {
    for (const name of controllers) {
      if (this.reconciling.has(name) || !findController(this.cache.current.show, name)) continue;
      this.reconciling.add(name);
      const work = this.loader.loadController(name).catch(ignore);
      void this.cache.holdWhile(work.finally(() => this.reconciling.delete(name)));
    }
  }
}
