import type { Show } from '@/types/show';
import { groupBy, memoizeByParts, unique } from '@/utils/collections';
import { inNaturalOrder } from '@/utils/text';
import { nameSet } from './listings';

export interface Member {
  /** As the group lists it. */
  label: string;
  kind: 'model' | 'submodel' | 'group' | 'missing';
  /** The model or group that it leads to. */
  target: string;
}

export function resolveMember(show: Show, label: string): Member {
  const models = nameSet(show.modelNames);
  if (models.has(label)) return { label, kind: 'model', target: label };
  if (nameSet(show.groupNames).has(label)) return { label, kind: 'group', target: label };
  // Either half of `Model/Part` may hold a slash of its own.
  for (let slash = label.lastIndexOf('/'); slash > 0; slash = label.lastIndexOf('/', slash - 1)) {
    const target = label.slice(0, slash);
    if (models.has(target)) return { label, kind: 'submodel', target };
  }
  return { label, kind: 'missing', target: label };
}

export interface Holder {
  group: string;
  /** The submodel or inner group that brings it in; null for a direct member. */
  through: string | null;
}

const membershipsByTarget = memoizeByParts(
  (show: Show) => [show.groups, show.groupNames, show.modelNames],
  (show) =>
    groupBy(
      inNaturalOrder(show.groupNames).flatMap((group) =>
        (show.groups.get(group)?.members ?? []).map((label) => ({
          group,
          ...resolveMember(show, label),
        })),
      ),
      ({ target }) => target,
    ),
);

/** Every group that holds a model or group, nearest first. Groups may contain each other. */
export function groupsHolding(show: Show, name: string): Holder[] {
  const memberships = membershipsByTarget(show);
  const own = memberships.get(name) ?? [];
  const holders = new Map<string, string | null>();
  const add = (group: string, through: string | null): void => {
    if (group !== name && !holders.has(group)) holders.set(group, through);
  };
  own.filter(({ kind }) => kind !== 'submodel').forEach(({ group }) => add(group, null));
  own.forEach(({ group, label }) => add(group, label));
  // A Map's iterator also visits what is added meanwhile, which makes this breadth-first.
  for (const inner of holders.keys())
    memberships.get(inner)?.forEach(({ group }) => add(group, inner));
  return [...holders].map(([group, through]) => ({ group, through }));
}

/** A model shows in its own preview, and in that of each group that holds it. */
export function previewsOf(show: Show, name: string): (string | null | undefined)[] {
  const holders = groupsHolding(show, name).map(({ group }) => show.groups.get(group));
  return unique([show.models.get(name), ...holders].map((each) => each?.layoutGroup)).sort();
}
