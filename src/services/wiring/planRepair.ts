import type { Plan } from '@/types/edit';
import type { Model, Show } from '@/types/show';
import { chainMembers, linksOf, walkChain } from './chains';
import { listingsOf } from './listings';
import { portName } from './labels';
import { bystandersOf } from './plan';
import { portOf } from './strings';

function chainOf(show: Show, member: string): Model[] {
  const model = show.models.get(member);
  return model ? chainMembers(show, model.wiring) : [];
}

/** The order that a broken chain would get: sound links stay, and what is lit now goes first. */
export function suggestedOrder(show: Show, member: string): string[] {
  const isLit = ({ name }: Model): number => Number(listingsOf(show, name).length > 0);
  const members = chainOf(show, member).sort((a, b) => isLit(b) - isLit(a));
  return walkChain(linksOf(members)).order;
}

/** Links a chain in the given order. Null if that is no longer the chain's set of models. */
export function planRepair(show: Show, member: string, order: string[]): Plan | null {
  const members = chainOf(show, member);
  const wiring = members[0]?.wiring;
  const controllerName = wiring?.controllerName ?? null;
  const port = wiring && portOf(wiring);
  const isSameSet =
    members.length === order.length && members.every(({ name }) => order.includes(name));
  if (!isSameSet || !port || controllerName === null) return null;

  // From the beginning on, so that each model links to one that is already in its place.
  const changes = [...members]
    .sort((a, b) => order.indexOf(a.name) - order.indexOf(b.name))
    .map(({ name, wiring }, index) => ({
      model: name,
      from: wiring,
      to: { ...wiring, chainAfter: order[index - 1] ?? null },
    }))
    .filter(({ from, to }) => from.chainAfter !== to.chainAfter);
  const ports = [{ ...port, controllerName }];
  return {
    summary: `Repaired the chain on ${controllerName} ${portName(port)}`,
    changes,
    ports,
    bystanders: bystandersOf(show, ports, changes),
    mustBeListed: order,
    loss: null,
  };
}
