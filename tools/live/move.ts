import { applyPlan } from '@/services/operations/applyPlan';
import { describeOutcome } from '@/services/operations/describeOutcome';
import { readShow } from '@/services/operations/readShow';
import { isChained } from '@/services/wiring/chains';
import {
  draftOf,
  pickController,
  pickPort,
  pickProtocol,
  pickRemote,
  wiringOf,
} from '@/services/wiring/draft';
import { whyUnsafe } from '@/services/wiring/plan';
import { planMove } from '@/services/wiring/planMove';
import { previewPlan } from '@/services/wiring/preview';
import type { DesktopClient } from '@/services/xlights/DesktopClient';
import type { ModelEdit } from '@/types/edit';
import type { Model, Show } from '@/types/show';
import { portKindOf } from '@/utils/protocols';
import { type Options, named, required, wholeNumber } from './options';

function parseRemote(typed: string): string | null {
  const remote = typed.trim().toUpperCase();
  if (remote === 'NONE' || remote === '') return null;
  if (/^[A-Z]$/.test(remote)) return remote;
  throw new Error(`--remote must be a letter or none, not ${typed}.`);
}

/** Picks as the edit screen does, except that a protocol only changes when asked to. */
function draftFrom(show: Show, model: Model, options: Options): ModelEdit {
  const controller = named(
    required(options.controller, 'controller'),
    show.controllers,
    'controller',
  );
  const protocol = options.protocol?.trim() || model.wiring.protocol;
  const number = wholeNumber(options['to-port'], 'to-port');

  let draft = pickController(draftOf(show, model), controller.name);
  draft = pickPort(show, model, draft, { kind: portKindOf(protocol) ?? 'pixel', number });
  if (protocol !== null) draft = pickProtocol(show, model, draft, protocol);
  if (options.remote !== undefined)
    draft = pickRemote(show, model, draft, parseRemote(options.remote));
  if (options.after !== undefined) {
    const chainAfter = options.after.trim()
      ? named(options.after, show.models.values(), 'model').name
      : null;
    draft = { ...draft, chainAfter };
  }
  return { ...draft, dmxChannel: options['dmx-channel'] ?? draft.dmxChannel };
}

/** Some places take no link: after another model's later string, or wherever channels decide. */
function withoutNeedlessLink(show: Show, model: Model, draft: ModelEdit): ModelEdit {
  const unlinked = { ...draft, chainAfter: null };
  const { plan } = planMove(show, model, unlinked);
  const cable = plan ? (previewPlan(show, plan)[0]?.models ?? []) : [];
  const before = cable[cable.findIndex(({ modelName }) => modelName === model.name) - 1];
  const takesNoLink = (before?.string ?? 1) > 1 || !isChained(wiringOf(show, model, draft));
  return before?.modelName === draft.chainAfter && takesNoLink ? unlinked : draft;
}

export async function move(client: DesktopClient, options: Options): Promise<string> {
  const typedName = required(options.model, 'model');
  const show = await readShow(client);
  const model = named(typedName, show.models.values(), 'model');
  const { name } = model;

  const draft = withoutNeedlessLink(show, model, draftFrom(show, model, options));
  const { plan, refusal } = planMove(show, model, draft);
  if (!plan) throw new Error(refusal.message);
  const danger = whyUnsafe(show, plan, name);
  if (danger) throw new Error(danger);
  if (plan.loss && !options.yes) throw new Error(`${plan.loss} Add --yes to go ahead.`);

  const onSlow = (isSlow: boolean): void => {
    if (isSlow) console.error('xLights is still working.');
  };
  const outcome = await applyPlan(client, show, plan, { onSlow });
  const { title, lines } = describeOutcome(outcome);
  if (outcome.kind !== 'done') throw new Error([title, ...lines].join('\n'));
  return plan.changes.length > 0
    ? `${title} The layout is not saved yet.`
    : `${name} is already there.`;
}
