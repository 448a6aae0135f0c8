import type { Controller, MappedEntry, Model, Show } from '@/types/show';
import { memoize, unique } from '@/utils/collections';
import { listingsOf } from './listings';
import { parseStartChannel, type StartChannel } from './startChannel';

/** These protocols number their outputs by universe; the others send an ID in its place. */
const BY_UNIVERSE = /^(e131|artnet|kinet)/i;

const byName = memoize(
  (controllers: readonly Controller[]) => new Map(controllers.map((each) => [each.name, each])),
);

export const findController = (show: Show, name: string | null): Controller | undefined =>
  name === null ? undefined : byName(show.controllers).get(name);

export const controllerAt = (show: Show, channel: number): Controller | undefined =>
  show.controllers.find((each) => each.startChannel <= channel && channel <= each.endChannel);

const entriesOf = (show: Show, controller: string): MappedEntry[] =>
  show.portMaps.get(controller)?.flatMap((port) => port.entries) ?? [];

/** Only port maps know it, and only when they list every string. */
function sumOverStrings(
  show: Show,
  name: string,
  valueOf: (entry: MappedEntry) => number | null,
): number | null {
  const listings = listingsOf(show, name);
  const strings = new Map(listings.map(({ string, entry }) => [string, valueOf(entry)]));
  const expected = strings.has(null) ? 1 : show.models.get(name)?.strings;
  if (strings.size !== expected) return null;
  return [...strings.values()].reduce<number | null>(
    (sum, value) => (sum === null || value === null ? null : sum + value),
    0,
  );
}

export const channelCount = (show: Show, name: string): number | null =>
  sumOverStrings(show, name, (entry) => entry.channels);

export const pixelCount = (show: Show, name: string): number | null =>
  sumOverStrings(show, name, (entry) => entry.pixels);

function universeStart(show: Show, ip: string | null, universe: number): number | null {
  const starts = show.controllers
    .filter((each) => (ip === null ? BY_UNIVERSE.test(each.protocol) : each.ip === ip))
    .flatMap((each) => entriesOf(show, each.name))
    .flatMap((entry) =>
      entry.universe === universe && entry.universeChannel !== null
        ? [entry.startChannel - entry.universeChannel + 1]
        : [],
    );
  const [start = null, rival] = unique(starts);
  return rival === undefined ? start : null;
}

/** The absolute channel that an expression calls 1. */
function origin(show: Show, typed: StartChannel, visited: Set<string>): number | null {
  switch (typed.kind) {
    case 'absolute':
      return 1;
    case 'controller':
      return findController(show, typed.name)?.startChannel || null;
    case 'universe':
      return universeStart(show, typed.ip, typed.universe);
    case 'withModel':
      return absoluteStart(show, typed.name, visited);
    case 'afterModel': {
      const start = absoluteStart(show, typed.name, visited);
      const count = channelCount(show, typed.name);
      return start === null || count === null ? null : start + count;
    }
  }
}

/** Null where what xLights sent does not settle it. */
export function absoluteStart(
  show: Show,
  name: string,
  visited = new Set<string>(),
): number | null {
  if (visited.has(name)) return null;
  visited.add(name);
  const typed = parseStartChannel(show.models.get(name)?.startChannel ?? '');
  const standsAlone = typed?.kind === 'absolute' || typed?.kind === 'controller';
  const listed = standsAlone
    ? undefined
    : listingsOf(show, name).find(({ string }) => (string ?? 1) === 1);
  if (listed) return listed.entry.startChannel;
  const first = typed && origin(show, typed, visited);
  return typed && first !== null ? first + typed.channel - 1 : null;
}

/** The controller that a model is assigned to or, if hand-set, the one its channels fall on. */
export function controllerOf(show: Show, { name, wiring }: Model): string | null {
  if (wiring.handSetChannel === null) return wiring.controllerName;
  // A port map's word comes first: its channels may be older than the controllers' ranges.
  const [listing] = listingsOf(show, name);
  if (listing) return listing.controllerName;
  const typed = parseStartChannel(wiring.handSetChannel);
  const start = absoluteStart(show, name);
  const host = start === null ? undefined : controllerAt(show, start);
  const named = typed?.kind === 'controller' ? findController(show, typed.name) : undefined;
  return (host ?? named)?.name ?? null;
}

export const hostOf = (show: Show, model: Model): Controller | undefined =>
  findController(show, controllerOf(show, model));

/** The universes, or IDs, in which a controller's models start. */
export function universesOf(show: Show, controller: string): number[] {
  const universes = entriesOf(show, controller).flatMap(({ universe }) => universe ?? []);
  return unique(universes).sort((a, b) => a - b);
}
