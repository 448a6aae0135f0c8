import type { PortRef } from '@/types/edit';
import type { MappedEntry, PortMap, Show } from '@/types/show';
import { groupBy, memoize, memoizeByParts } from '@/utils/collections';

/** A port map's entry, tied to the model that it stands for. */
export interface Listing {
  controllerName: string;
  port: PortRef;
  modelName: string;
  /** Null for a model of one string. */
  string: number | null;
  entry: MappedEntry;
}

const STRING_LABEL = /^([^]+)-str-(\d+)$/;

export const nameSet = memoize((names: readonly string[]) => new Set(names));

const countStringLabels = memoize((portMap: PortMap) =>
  groupBy(
    portMap.flatMap((port) => port.entries),
    ({ label }) => STRING_LABEL.exec(label)?.[1] ?? null,
  ),
);

/** `Post-str-2` is either string 2 of Post, or a model that is really called that. */
function isStringOf(
  show: Show,
  portMap: PortMap,
  label: string,
  owner: string,
  port: PortRef,
): boolean {
  const names = nameSet(show.modelNames);
  if (names.size === 0) return (countStringLabels(portMap).get(owner)?.length ?? 0) > 1;
  if (!names.has(label)) return names.has(owner);
  const namesake = show.models.get(label);
  return names.has(owner) && namesake !== undefined && namesake.wiring.port !== port.number;
}

function list(show: Show, controllerName: string): Listing[] {
  const portMap = show.portMaps.get(controllerName) ?? [];
  return portMap.flatMap(({ kind, number, entries }) =>
    entries.map((entry) => {
      const port = { kind, number };
      const [, owner, string] = STRING_LABEL.exec(entry.label) ?? [];
      return owner !== undefined && isStringOf(show, portMap, entry.label, owner, port)
        ? { controllerName, port, entry, modelName: owner, string: Number(string) }
        : { controllerName, port, entry, modelName: entry.label, string: null };
    }),
  );
}

const namedLikeStrings = memoize((names: readonly string[]) =>
  names.filter((name) => STRING_LABEL.test(name)),
);

/** All that listings depend on, so that they outlast the snapshots of a show that is loading. */
const sources = ({ portMaps, controllers, modelNames, models }: Show): [object, ...unknown[]] => [
  portMaps,
  controllers,
  modelNames,
  ...namedLikeStrings(modelNames).map((name) => models.get(name)),
];

const listed = memoizeByParts(sources, () => new Map<string, Listing[]>());

export function listingsOn(show: Show, controllerName: string): Listing[] {
  const known = listed(show);
  const listings = known.get(controllerName) ?? list(show, controllerName);
  known.set(controllerName, listings);
  return listings;
}

const byModel = memoizeByParts(sources, (show) =>
  groupBy(
    show.controllers.flatMap(({ name }) => listingsOn(show, name)),
    ({ modelName }) => modelName,
  ),
);

export const listingsOf = (show: Show, modelName: string): Listing[] =>
  byModel(show).get(modelName) ?? [];
