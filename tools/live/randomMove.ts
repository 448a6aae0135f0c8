import * as fc from 'fast-check';
import {
  chainChoices,
  draftOf,
  pickController,
  pickPort,
  pickProtocol,
  pickRemote,
  portChoices,
  protocolChoices,
  remoteChoices,
  whyNotDestination,
} from '@/services/wiring/draft';
import { samePort } from '@/services/wiring/labels';
import { whyUnsafe } from '@/services/wiring/plan';
import { planMove } from '@/services/wiring/planMove';
import type { ModelEdit, Plan } from '@/types/edit';
import type { Model, Show } from '@/types/show';
import { groupBy, oneTo } from '@/utils/collections';

export interface Move {
  model: Model;
  draft: ModelEdit;
  plan: Plan;
}

export type Chooser = <T>(choices: readonly T[]) => T | undefined;

export function seededChooser(seed: number): Chooser {
  let draws = 0;
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 50_000 });
  return (choices) => choices[(numbers[draws++ % numbers.length] ?? 0) % choices.length];
}

/** Goes through the edit screen's pickers, leaning towards ports in use and the rarer kinds. */
function randomDraft(show: Show, model: Model, choose: Chooser): ModelEdit {
  const often = (): boolean => choose([true, true, false]) === true;
  let draft = draftOf(show, model);
  if (draft.controllerName === null || choose([true, false])) {
    const open = show.controllers.filter((each) => !whyNotDestination(show, model, each));
    draft = pickController(draft, choose(open)?.name ?? null);
  }
  const byKind = groupBy(portChoices(show, model, draft), ({ kind }) => kind);
  const ports = (often() && byKind.get('pixel')) || choose([...byKind.values()]) || [];
  const inUse = show.portMaps.get(draft.controllerName ?? '') ?? [];
  const busy = ports.filter((port) => inUse.some((used) => samePort(used, port)));
  draft = pickPort(show, model, draft, (often() && choose(busy)) || choose(ports) || null);
  if (!often() && !often())
    draft = pickProtocol(show, model, draft, choose(protocolChoices(show, model, draft)) ?? null);
  if (!often()) {
    const remotes = remoteChoices(show, model, draft).slice(0, 2);
    draft = pickRemote(show, model, draft, choose([null, ...remotes]) ?? null);
  }
  return {
    ...draft,
    chainAfter: choose([null, ...chainChoices(show, model, draft)]) ?? null,
    dmxChannel: often() ? draft.dmxChannel : String(choose(oneTo(300))),
  };
}

/** A move that the edit screen would let a user save. */
export function randomMove(show: Show, choose: Chooser): Move {
  for (let attempt = 0; attempt < 1000; attempt++) {
    const model = choose([...show.models.values()]);
    if (!model) break;
    const draft = randomDraft(show, model, choose);
    const { plan } = planMove(show, model, draft);
    if (plan?.changes.length && !whyUnsafe(show, plan, model.name)) return { model, draft, plan };
  }
  throw new Error('This show has no model that can be moved.');
}
