import type { Change, ModelEdit, Plan } from '@/types/edit';
import type { Model, Show, Wiring } from '@/types/show';
import { sameProtocol } from '@/utils/protocols';
import { chainKey, chainMembers, isChained, linksOf, linksWithout } from './chains';
import { controllerOf, findController, hostOf } from './channels';
import { sameWiring } from './differences';
import { wiringOf } from './draft';
import { portName } from './labels';
import { bystandersOf, supportsProtocol, uniquePorts } from './plan';
import { portOf, stringPlaces } from './strings';
import { type Refusal, validateDraft } from './validateDraft';

const relink = ({ name, wiring }: Model, chainAfter: string | null): Change => ({
  model: name,
  from: wiring,
  to: { ...wiring, chainAfter },
});

/**
 * The old follower closes the gap, the model moves, and the new follower links to it. Chains are
 * read with the model taken out, so a half-made move plans to the same end as a fresh one.
 */
function changesFor(show: Show, model: Model, wanted: Wiring): Change[] {
  const staysInChain = chainKey(wanted) === chainKey(model.wiring);
  const source = staysInChain && !isChained(wanted) ? [] : chainMembers(show, model.wiring);
  const closed = linksWithout(linksOf(source), model.name);
  const destination = isChained(wanted) ? chainMembers(show, wanted) : [];
  const opened = linksWithout(linksOf(destination), model.name);

  const newFollower = destination.find(({ name }) => opened.get(name) === wanted.chainAfter);
  const oldFollowers = source.filter(
    (member) =>
      member !== model && member !== newFollower && member.wiring.chainAfter === model.name,
  );
  return [
    ...oldFollowers.map((follower) => relink(follower, closed.get(follower.name) ?? null)),
    { model: model.name, from: model.wiring, to: wanted },
    ...(newFollower ? [relink(newFollower, model.name)] : []),
  ].filter(({ from, to }) => !sameWiring(from, to));
}

/** What xLights offers no way back from. */
function lossOf(show: Show, model: Model, wanted: Wiring): string | null {
  const { name, wiring } = model;
  const home = hostOf(show, model);
  if (wiring.handSetChannel !== null && wanted.handSetChannel === null) {
    return `${name} has the hand-set start channel ${wiring.handSetChannel}. ${wanted.controllerName} lays out its own channels, which replaces it for good.`;
  }
  if (
    wiring.controllerName !== null &&
    wiring.controllerName !== wanted.controllerName &&
    !home?.autoLayout
  ) {
    return `${wiring.controllerName} has no auto layout, so this app can't move ${name} back to it.`;
  }
  if (!sameProtocol(wiring.protocol, wanted.protocol) && !supportsProtocol(home, wiring.protocol)) {
    return `This replaces the protocol ${wiring.protocol} of ${name}, which this app can't set again.`;
  }
  return null;
}

export type PlannedMove = { plan: Plan; refusal: null } | { plan: null; refusal: Refusal };

export function planMove(show: Show, model: Model, draft: ModelEdit): PlannedMove {
  const refusal = validateDraft(show, model, draft);
  if (refusal) return { plan: null, refusal };

  const wanted = wiringOf(show, model, draft);
  const changes = changesFor(show, model, wanted);
  const placesOn = (controllerName: string | null, wiring: Wiring): Plan['ports'] =>
    controllerName === null || !findController(show, controllerName)
      ? []
      : stringPlaces(wiring, model.strings).map(({ port }) => ({ ...port, controllerName }));
  const ports = uniquePorts([
    ...placesOn(draft.controllerName, wanted),
    ...placesOn(controllerOf(show, model), model.wiring),
  ]);
  const port = portOf(wanted);
  return {
    refusal: null,
    plan: {
      summary: `Moved ${model.name} to ${draft.controllerName} ${port ? portName(port) : ''}`,
      changes,
      ports,
      bystanders: bystandersOf(show, ports, changes),
      mustBeListed: [model.name],
      loss: lossOf(show, model, wanted),
    },
  };
}
