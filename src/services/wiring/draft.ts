import type { ModelEdit, PortRef } from '@/types/edit';
import {
  type Controller,
  type Model,
  PORT_KINDS,
  type PortKind,
  type Show,
  type Wiring,
} from '@/types/show';
import { oneTo, unique } from '@/utils/collections';
import {
  DEFAULT_PIXEL_PROTOCOL,
  portKindOf,
  remoteLetter,
  remoteNumber,
  sameProtocol,
} from '@/utils/protocols';
import { parseWholeNumber } from '@/utils/text';
import {
  chainKey,
  chainMembers,
  isChained,
  linksOf,
  linksWithout,
  modelsOn,
  walkChain,
} from './chains';
import { controllerOf, findController } from './channels';
import { samePort } from './labels';
import { portCount } from './ports';
import { portOf, stringPlaces } from './strings';

/** xLights reports no count for these; the figures are its own limits. */
const MATRIX_PORTS = { panel: 5, virtualMatrix: 2 };
/** Offered on a controller that xLights knows nothing about. */
const UNKNOWN_PORTS = { pixel: 48, serial: 4, ...MATRIX_PORTS };

export function draftOf(show: Show, model: Model): ModelEdit {
  const { wiring } = model;
  const port = portOf(wiring);
  return {
    modelName: model.name,
    controllerName: controllerOf(show, model),
    port,
    chainAfter: isChained(wiring) ? wiring.chainAfter : null,
    protocol: port && wiring.protocol,
    smartRemote: port?.kind === 'pixel' ? wiring.smartRemote : null,
    dmxChannel: String(wiring.dmxChannel ?? 1),
  };
}

/** A hand-set channel is kept for as long as the model stays on the controller it falls on. */
export const staysHandSet = (show: Show, model: Model, draft: ModelEdit): boolean =>
  model.wiring.handSetChannel !== null && draft.controllerName === controllerOf(show, model);

/** The wiring that a draft asks for. */
export function wiringOf(show: Show, model: Model, draft: ModelEdit): Wiring {
  const isHandSet = staysHandSet(show, model, draft);
  const hasRemote = draft.smartRemote !== null;
  const wiring: Wiring = {
    controllerName: isHandSet ? null : draft.controllerName,
    handSetChannel: isHandSet ? model.wiring.handSetChannel : null,
    port: draft.port?.number ?? null,
    protocol: draft.protocol,
    smartRemote: draft.smartRemote,
    cascadeRemotes: hasRemote ? model.wiring.cascadeRemotes : 1,
    cascadeOnPort: hasRemote && model.wiring.cascadeOnPort,
    dmxChannel: isHandSet ? model.wiring.dmxChannel : parseWholeNumber(draft.dmxChannel),
    chainAfter: draft.chainAfter,
  };
  if (isChained(wiring)) return wiring;
  const staysPut = chainKey(wiring) === chainKey(model.wiring);
  return { ...wiring, chainAfter: staysPut ? model.wiring.chainAfter : null };
}

/** Why a model cannot go to a controller, or null if it can. */
export function whyNotDestination(show: Show, model: Model, controller: Controller): string | null {
  if (controller.name === controllerOf(show, model)) return null;
  if (controller.isPlayer) return `${controller.name} is a player and has no ports.`;
  if (!controller.autoLayout) {
    return `${controller.name} has Auto Layout Models turned off, so xLights can't assign a model to it. Turn it on in the desktop's Controllers tab.`;
  }
  return null;
}

/** Without capabilities, a controller keeps the model's protocol. */
function protocolsFor(model: Model, controller: Controller, kind: PortKind): string[] {
  const own = model.wiring.protocol;
  const offered = controller.capabilities?.protocols ?? [own ?? DEFAULT_PIXEL_PROTOCOL];
  // Panel protocols come in variants that controllers do not list.
  const keepsVariant =
    own !== null && portKindOf(own) === 'panel' && controller.capabilities?.panels;
  return unique(keepsVariant ? [...offered, own] : offered).filter(
    (name) => portKindOf(name) === kind,
  );
}

export function protocolChoices(show: Show, model: Model, draft: ModelEdit): string[] {
  const controller = findController(show, draft.controllerName);
  return controller && draft.port ? protocolsFor(model, controller, draft.port.kind) : [];
}

export function lastPort(show: Show, controller: Controller, kind: PortKind): number {
  const reported = portCount(controller, kind);
  if (controller.capabilities && (kind === 'pixel' || kind === 'serial' || reported === 0))
    return reported;
  const used = show.portMaps.get(controller.name)?.filter((port) => port.kind === kind) ?? [];
  return Math.max(UNKNOWN_PORTS[kind], ...used.map(({ number }) => number));
}

/** The ports on which every string of the model fits. */
export function portChoices(show: Show, model: Model, draft: ModelEdit): PortRef[] {
  const controller = findController(show, draft.controllerName);
  if (!controller) return [];
  const wiring = wiringOf(show, model, draft);
  return PORT_KINDS.flatMap((kind) => {
    const [protocol] = protocolsFor(model, controller, kind);
    if (protocol === undefined) return [];
    const last = lastPort(show, controller, kind);
    return oneTo(last)
      .filter((number) =>
        stringPlaces({ ...wiring, protocol, port: number }, model.strings).every(
          ({ port }) => port.number <= last,
        ),
      )
      .map((number) => ({ kind, number }));
  });
}

export function remoteChoices(show: Show, model: Model, draft: ModelEdit): string[] {
  const controller = findController(show, draft.controllerName);
  if (!controller || draft.port?.kind !== 'pixel') return [];
  const { smartRemote: own, cascadeRemotes } = model.wiring;
  if (!controller.capabilities)
    return own && controller.name === controllerOf(show, model) ? [own] : [];
  const count = controller.capabilities.smartRemotes;
  const spread = Math.min(cascadeRemotes, model.strings);
  return oneTo(count)
    .map(remoteLetter)
    .filter((letter) => remoteNumber(letter) + spread - 1 <= count);
}

/** The models that the draft may follow, in cable order. Never the model itself. */
export function chainChoices(show: Show, model: Model, draft: ModelEdit): string[] {
  const wiring = wiringOf(show, model, draft);
  if (!isChained(wiring)) return [];
  return walkChain(linksWithout(linksOf(chainMembers(show, wiring)), model.name)).order;
}

/** Back on its own chain a model keeps its place; on another it joins the end. */
function withDefaultPosition(show: Show, model: Model, draft: ModelEdit): ModelEdit {
  const isHome = chainKey(wiringOf(show, model, draft)) === chainKey(model.wiring);
  const chainAfter = isHome
    ? draftOf(show, model).chainAfter
    : chainChoices(show, model, draft).at(-1);
  return { ...draft, chainAfter: chainAfter ?? null };
}

export function pickController(draft: ModelEdit, controllerName: string | null): ModelEdit {
  if (controllerName === draft.controllerName) return draft;
  return {
    ...draft,
    controllerName,
    port: null,
    chainAfter: null,
    protocol: null,
    smartRemote: null,
  };
}

export function pickPort(
  show: Show,
  model: Model,
  draft: ModelEdit,
  port: PortRef | null,
): ModelEdit {
  const next = { ...draft, port };
  const neighbours = modelsOn(show, draft.controllerName).filter(({ wiring }) =>
    samePort(portOf(wiring), port),
  );
  const protocols = protocolChoices(show, model, next);
  const preferred = [draft.protocol, model.wiring.protocol, neighbours[0]?.wiring.protocol ?? null];
  const [protocol = null] = [
    ...preferred.flatMap((wish) => protocols.filter((name) => sameProtocol(name, wish))),
    ...protocols,
  ];
  const remote = draft.port ? draft.smartRemote : model.wiring.smartRemote;
  const smartRemote = remoteChoices(show, model, next).find((letter) => letter === remote) ?? null;
  return withDefaultPosition(show, model, { ...next, protocol, smartRemote });
}

export const pickProtocol = (
  show: Show,
  model: Model,
  draft: ModelEdit,
  protocol: string | null,
): ModelEdit => withDefaultPosition(show, model, { ...draft, protocol });

export const pickRemote = (
  show: Show,
  model: Model,
  draft: ModelEdit,
  smartRemote: string | null,
): ModelEdit => withDefaultPosition(show, model, { ...draft, smartRemote });
