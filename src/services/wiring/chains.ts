import type { Model, Show, Wiring } from '@/types/show';
import { groupBy, memoize } from '@/utils/collections';
import { controllerOf } from './channels';
import { portOf } from './strings';

const byController = memoize((show: Show) =>
  groupBy(show.models.values(), (model) => controllerOf(show, model)),
);

export const modelsOn = (show: Show, controllerName: string | null): Model[] =>
  (controllerName !== null && byController(show).get(controllerName)) || [];

/** Models with one key may link to each other. Null for those that xLights does not lay out. */
export function chainKey(wiring: Wiring): string | null {
  const { controllerName, port, protocol, smartRemote, cascadeRemotes } = wiring;
  if (controllerName === null || port === null || protocol === null) return null;
  const remote =
    portOf(wiring)?.kind === 'pixel' && smartRemote ? [smartRemote, cascadeRemotes > 1] : [];
  return [port, protocol.toLowerCase(), ...remote, controllerName].join('\n');
}

/** Whether links decide the order. Serial ports go by DMX channel, and a panel stands alone. */
export function isChained(wiring: Wiring): boolean {
  const kind = portOf(wiring)?.kind;
  return chainKey(wiring) !== null && (kind === 'pixel' || kind === 'virtualMatrix');
}

export function chainMembers(show: Show, wiring: Wiring): Model[] {
  const key = chainKey(wiring);
  return key === null
    ? []
    : modelsOn(show, wiring.controllerName).filter((model) => chainKey(model.wiring) === key);
}

/** Each model's predecessor, or null for a beginning. */
export type Links = ReadonlyMap<string, string | null>;

export const linksOf = (members: Model[]): Links =>
  new Map(members.map(({ name, wiring }) => [name, wiring.chainAfter]));

/** The links once `name` is taken out and its followers close the gap. */
export function linksWithout(links: Links, name: string): Links {
  const predecessor = links.get(name) ?? null;
  const bridge =
    predecessor !== null && predecessor !== name && links.has(predecessor) ? predecessor : null;
  const rest = new Map<string, string | null>();
  for (const [model, after] of links) {
    if (model !== name) rest.set(model, after !== name ? after : bridge === model ? null : bridge);
  }
  return rest;
}

export type ChainFault =
  | { kind: 'beginnings' | 'loop'; models: string[] }
  | { kind: 'fork' | 'missingLink'; models: string[]; after: string };

export interface Chain {
  /** Every member. In a broken chain, each run of sound links stays together. */
  order: string[];
  faults: ChainFault[];
}

export function walkChain(links: Links): Chain {
  const names = [...links.keys()];
  const followers = groupBy(names, (name) => links.get(name) ?? null);
  const beginnings = names.filter((name) => links.get(name) === null);
  const faults: ChainFault[] =
    beginnings.length > 1 ? [{ kind: 'beginnings', models: beginnings }] : [];
  const stranded: string[] = [];
  for (const [after, models] of followers) {
    if (!links.has(after)) {
      faults.push({ kind: 'missingLink', models, after });
      stranded.push(...models);
    } else if (models.length > 1) faults.push({ kind: 'fork', models, after });
  }

  const order = new Set<string>();
  const follow = (starts: string[]): void => {
    const stack = [...starts].reverse();
    for (let name = stack.pop(); name !== undefined; name = stack.pop()) {
      if (order.has(name)) continue;
      order.add(name);
      stack.push(...[...(followers.get(name) ?? [])].reverse());
    }
  };
  follow([...beginnings, ...stranded]);
  const looped = names.filter((name) => !order.has(name));
  if (looped.length > 0) faults.push({ kind: 'loop', models: looped });
  follow(looped);
  return { order: [...order], faults };
}
