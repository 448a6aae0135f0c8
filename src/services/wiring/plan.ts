import type { Change, Plan } from '@/types/edit';
import type { Controller, Show, Wiring } from '@/types/show';
import { unique, uniqueBy } from '@/utils/collections';
import { portKindOf, sameProtocol } from '@/utils/protocols';
import { modelsOn } from './chains';
import { findController } from './channels';
import { describeDifference, differences, sameWiring } from './differences';
import { portKey, samePort } from './labels';
import { listingsOn } from './listings';
import { stringPlaces } from './strings';

export const controllersOf = (plan: Plan): string[] =>
  unique(plan.ports.map(({ controllerName }) => controllerName));

export const uniquePorts = (ports: Plan['ports']): Plan['ports'] =>
  uniqueBy(ports, (port) => `${portKey(port)} ${port.controllerName}`);

/** Every model that is on these ports, by its own word or by the port map's. */
export function namesOnPorts(show: Show, ports: Plan['ports']): string[] {
  return unique(
    ports.flatMap((port) => [
      ...listingsOn(show, port.controllerName)
        .filter((listing) => samePort(listing.port, port))
        .map(({ modelName }) => modelName),
      ...modelsOn(show, port.controllerName)
        .filter(({ wiring, strings }) =>
          stringPlaces(wiring, strings).some((place) => samePort(place.port, port)),
        )
        .map(({ name }) => name),
    ]),
  );
}

export function bystandersOf(
  show: Show,
  ports: Plan['ports'],
  changes: Change[],
): Map<string, Wiring> {
  const changed = new Set(changes.map(({ model }) => model));
  return new Map(
    namesOnPorts(show, ports).flatMap((name) => {
      const model = show.models.get(name);
      return model && !changed.has(name) ? [[name, model.wiring] as const] : [];
    }),
  );
}

export function supportsProtocol(
  controller: Controller | undefined,
  protocol: string | null,
): boolean {
  const capabilities = controller?.capabilities;
  if (!capabilities || protocol === null || portKindOf(protocol) === null) return true;
  if (portKindOf(protocol) === 'panel') return capabilities.panels;
  return capabilities.protocols.some((name) => sameProtocol(name, protocol));
}

/** Why a plan would be unsafe whatever it asks for, or null. `subject` may change its protocol. */
export function whyUnsafe(show: Show, plan: Plan, subject: string | null): string | null {
  const unread = namesOnPorts(show, plan.ports).find((name) => !show.models.has(name));
  if (unread !== undefined)
    return `${unread} is on this port but couldn't be read, so its chain can't be kept whole.`;
  const blind = controllersOf(plan).find((name) => !show.portMaps.has(name));
  if (blind !== undefined)
    return `The ports of ${blind} couldn't be read, so a change there can't be checked.`;
  const fragile = plan.changes.find(
    ({ model, from }) =>
      model !== subject &&
      !supportsProtocol(findController(show, from.controllerName), from.protocol),
  );
  return fragile
    ? `${fragile.model} would have to be relinked, and xLights would then replace its protocol ${fragile.from.protocol}, which its controller lacks. Give it another protocol first.`
    : null;
}

/** The plan that takes a finished one back, through the same states in reverse. */
export const reversed = (plan: Plan): Plan => ({
  ...plan,
  summary: 'Put the wiring back as it was',
  changes: plan.changes.map(({ model, from, to }) => ({ model, from: to, to: from })).reverse(),
  mustBeListed: null,
});

/** Whether the ports still hold what the plan was made for. Begun changes may be in any state. */
export function stillFits(show: Show, plan: Plan, isBegun: boolean): boolean {
  const expected = new Map<string, Wiring | null>([
    ...plan.bystanders,
    ...plan.changes.map(({ model, from }) => [model, isBegun ? null : from] as const),
  ]);
  const isAsExpected = ([name, wiring]: [string, Wiring | null]): boolean => {
    const model = show.models.get(name);
    return model !== undefined && (wiring === null || sameWiring(model.wiring, wiring));
  };
  return (
    controllersOf(plan).every((name) => show.portMaps.has(name)) &&
    [...expected].every(isAsExpected) &&
    namesOnPorts(show, plan.ports).every((name) => expected.has(name))
  );
}

/** Each way in which models are not as wanted, as a sentence. */
export function unmet(show: Show, wanted: Iterable<readonly [string, Wiring]>): string[] {
  return [...wanted].flatMap(([name, wiring]) => {
    const model = show.models.get(name);
    return model
      ? differences(name, model.wiring, wiring).map(describeDifference)
      : [`${name} is no longer in the show`];
  });
}
