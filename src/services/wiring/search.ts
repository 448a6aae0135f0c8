import type { Controller, Show } from '@/types/show';
import { memoize } from '@/utils/collections';
import { inNaturalOrder, matcher, searchable } from '@/utils/text';
import { absoluteStart, controllerAt, controllerOf } from './channels';
import { modelsOn } from './chains';
import { listingsOn } from './listings';

export interface ModelFilter {
  controllerName: string | null;
  layoutGroup: string | null;
  unassigned: boolean;
  hasProblem: boolean;
}

export const NO_FILTER: ModelFilter = {
  controllerName: null,
  layoutGroup: null,
  unassigned: false,
  hasProblem: false,
};

export const countFilters = (filter: ModelFilter): number =>
  Object.values(filter).filter((value) => value !== null && value !== false).length;

const indexOf = memoize((names: readonly string[]) =>
  inNaturalOrder(names).map((name) => ({ name, text: searchable(name) })),
);

export function searchNames(names: readonly string[], query: string): string[] {
  if (query.trim() === '') return inNaturalOrder(names);
  const matches = matcher(query);
  return indexOf(names)
    .filter(({ text }) => matches(text))
    .map(({ name }) => name);
}

export function searchControllers(controllers: readonly Controller[], query: string): Controller[] {
  const matches = matcher(query);
  return controllers.filter(({ name, ip }) => matches(`${searchable(name)} ${searchable(ip)}`));
}

/** The models that an absolute channel falls on. */
export function ownersOfChannel(show: Show, channel: number): string[] {
  const controller = controllerAt(show, channel);
  if (!controller) return [];
  const listed = listingsOn(show, controller.name)
    .filter(
      ({ entry }) => entry.startChannel <= channel && channel < entry.startChannel + entry.channels,
    )
    .map(({ modelName }) => modelName);
  // An unlisted model's length is unknown, so only its first channel is surely its own.
  const starting = modelsOn(show, controller.name)
    .map(({ name }) => name)
    .filter((name) => absoluteStart(show, name) === channel);
  return [...new Set([...listed, ...starting])];
}

export function filterModels(
  show: Show,
  names: string[],
  filter: ModelFilter,
  troubled: ReadonlySet<string>,
): string[] {
  return names.filter((name) => {
    const model = show.models.get(name);
    if (!model) return false;
    const { controllerName, handSetChannel } = model.wiring;
    return (
      (filter.controllerName === null || controllerOf(show, model) === filter.controllerName) &&
      (filter.layoutGroup === null || model.layoutGroup === filter.layoutGroup) &&
      (!filter.unassigned || (controllerName === null && handSetChannel === null)) &&
      (!filter.hasProblem || troubled.has(name))
    );
  });
}
