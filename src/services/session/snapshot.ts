import { nameSet } from '@/services/wiring/listings';
import {
  type Controller,
  type ControllerList,
  type DesktopStatus,
  ITEM_KINDS,
  type ItemKind,
  type Model,
  type ModelGroup,
  type PortMap,
  type Show,
} from '@/types/show';
import { memoize } from '@/utils/collections';
import { DesktopError, failureOf, itemName } from '@/utils/failure';

export interface Parts {
  status: DesktopStatus;
  controllers: ControllerList;
  modelNames: string[];
  groupNames: string[];
  portMap: PortMap;
  model: Model;
  group: ModelGroup;
}

export type PartKind = keyof Parts;
export type Item = [kind: ItemKind, name: string];

export const isItem = (kind: PartKind): kind is ItemKind => ITEM_KINDS.includes(kind as ItemKind);

export interface Snapshot {
  show: Show;
  hasControllers: boolean;
  hasModelNames: boolean;
  hasGroupNames: boolean;
  /** Why an item that the desktop did answer for could not be read. */
  failures: Record<ItemKind, ReadonlyMap<string, unknown>>;
  /** Port maps, models and groups that have been answered for, and how many there are. */
  loaded: number;
  total: number;
  isComplete: boolean;
}

/** Why a model or group is not in the snapshot, or undefined if it may still arrive. */
export function failureFor(snapshot: Snapshot, kind: 'model' | 'group', name: string): unknown {
  const { show, failures, hasModelNames, hasGroupNames } = snapshot;
  const [hasNames, names] =
    kind === 'model' ? [hasModelNames, show.modelNames] : [hasGroupNames, show.groupNames];
  const isGone = hasNames && !nameSet(names).has(name);
  return isGone ? new DesktopError({ kind: 'missing', name }) : failures[kind].get(name);
}

const NO_NAMES: string[] = [];
const NO_CONTROLLERS: ControllerList = { controllers: [], unreadable: [] };

const namesOf = memoize((controllers: Controller[]) => controllers.map(({ name }) => name));

/** Gathers parts as they arrive, and builds a new snapshot only when one has changed. */
export class SnapshotBuilder {
  private readonly parts: { [K in PartKind]: Map<string, Parts[K]> } = {
    status: new Map(),
    controllers: new Map(),
    modelNames: new Map(),
    groupNames: new Map(),
    portMap: new Map(),
    model: new Map(),
    group: new Map(),
  };
  private readonly failures: Record<ItemKind, Map<string, unknown>> = {
    portMap: new Map(),
    model: new Map(),
    group: new Map(),
  };
  private built: Snapshot | null = null;
  /** A kind that has not changed keeps its map, and with it all that was worked out from it. */
  private readonly kept: { [K in ItemKind]?: { names: unknown; items: Map<string, Parts[K]> } } =
    {};

  /** Gives the part's previous value. */
  put<K extends PartKind>(kind: K, name: string, data: Parts[K]): Parts[K] | undefined {
    const previous = this.parts[kind].get(name);
    this.parts[kind].set(name, data);
    const hadFailed = isItem(kind) && this.failures[kind].delete(name);
    if (previous !== data || hadFailed) this.noteChange(kind);
    return previous;
  }

  /** What was read outlives a lost link, but not the desktop's word that it is gone or odd. */
  fail(kind: PartKind, name: string, error: unknown): boolean {
    const failure = failureOf(error);
    if (failure && failure.kind !== 'unreachable' && isItem(kind)) {
      if (failure.kind !== 'http') this.parts[kind].delete(name);
      if (!this.parts[kind].has(name)) this.failures[kind].set(name, error);
      this.noteChange(kind);
    }
    return failure !== null;
  }

  hasNews(published: Snapshot): boolean {
    return this.built !== published;
  }

  build(): Snapshot {
    return (this.built ??= this.assemble());
  }

  private noteChange(kind: PartKind): void {
    this.built = null;
    if (isItem(kind)) delete this.kept[kind];
  }

  /** Items whose name has left the show's lists are left out. */
  private among<K extends ItemKind>(
    kind: K,
    names: readonly string[] | undefined,
  ): Map<string, Parts[K]> {
    const kept = this.kept[kind];
    if (kept && kept.names === names) return kept.items;
    const items = new Map<string, Parts[K]>(this.parts[kind]);
    if (names) {
      const listed = nameSet(names);
      for (const name of items.keys()) if (!listed.has(name)) items.delete(name);
    }
    Object.assign(this.kept, { [kind]: { names, items } });
    return items;
  }

  private assemble(): Snapshot {
    const list = this.parts.controllers.get('');
    const { controllers, unreadable: oddControllers } = list ?? NO_CONTROLLERS;
    const names = {
      portMap: list && namesOf(controllers),
      model: this.parts.modelNames.get(''),
      group: this.parts.groupNames.get(''),
    };
    const failed = ITEM_KINDS.flatMap((kind) =>
      [...this.failures[kind]]
        .filter(([name]) => nameSet(names[kind] ?? NO_NAMES).has(name))
        .map(([name, error]) => ({
          what: itemName(kind, name),
          isGone: failureOf(error)?.kind === 'missing',
        })),
    );
    const show: Show = {
      folder: this.parts.status.get('')?.folder ?? null,
      controllers,
      modelNames: names.model ?? NO_NAMES,
      groupNames: names.group ?? NO_NAMES,
      portMaps: this.among('portMap', names.portMap),
      models: this.among('model', names.model),
      groups: this.among('group', names.group),
      unreadable: [
        ...oddControllers.map(({ name }) => name),
        ...failed.filter(({ isGone }) => !isGone).map(({ what }) => what),
      ],
    };
    const loaded = show.portMaps.size + show.models.size + show.groups.size + failed.length;
    const total = controllers.length + show.modelNames.length + show.groupNames.length;
    return {
      show,
      hasControllers: list !== undefined,
      hasModelNames: names.model !== undefined,
      hasGroupNames: names.group !== undefined,
      failures: {
        portMap: new Map(this.failures.portMap),
        model: new Map(this.failures.model),
        group: new Map(this.failures.group),
      },
      loaded,
      total,
      isComplete: ITEM_KINDS.every((kind) => names[kind] !== undefined) && loaded >= total,
    };
  }
}
