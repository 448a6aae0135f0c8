import type { ModelEdit, PortRef } from '@/types/edit';
import type { Controller, Model, Show, Wiring } from '@/types/show';
import { portKindOf, sameProtocol } from '@/utils/protocols';
import { listOf } from '@/utils/text';
import { chainMembers, isChained, linksOf, linksWithout, modelsOn, walkChain } from './chains';
import { absoluteStart, channelCount, controllerOf, findController } from './channels';
import {
  chainChoices,
  lastPort,
  portChoices,
  protocolChoices,
  remoteChoices,
  whyNotDestination,
  wiringOf,
} from './draft';
import { portName, samePort } from './labels';
import { listingsOn } from './listings';
import { parseStartChannel } from './startChannel';
import { portOf } from './strings';

export interface Refusal {
  field: keyof ModelEdit;
  message: string;
}

interface Subject {
  show: Show;
  model: Model;
  draft: ModelEdit;
  controller: Controller;
  port: PortRef;
  wanted: Wiring;
}

const overlaps = (startA: number, countA: number, startB: number, countB: number): boolean =>
  startA < startB + countB && startB < startA + countA;

const othersOnPort = ({ show, model, controller, port }: Subject): Model[] =>
  modelsOn(show, controller.name).filter(
    (other) => other.name !== model.name && samePort(portOf(other.wiring), port),
  );

/** A start channel of `>Model:1` or `@Model:1` goes wherever that model goes. */
function checkDependants({ show, model, controller }: Subject): string | null {
  if (controller.name === controllerOf(show, model)) return null;
  const dragged = [...show.models.values()].filter(({ wiring }) => {
    const typed = wiring.port === null ? null : parseStartChannel(wiring.handSetChannel ?? '');
    return (
      (typed?.kind === 'afterModel' || typed?.kind === 'withModel') && typed.name === model.name
    );
  });
  const names = listOf(dragged.map(({ name }) => name));
  return dragged.length === 0
    ? null
    : `The start channel of ${names} is set from ${model.name}, and would be dragged to ${controller.name} with it. Move ${names} first, or change that on the desktop.`;
}

function checkPort(subject: Subject): string | null {
  const { show, model, draft, controller, port } = subject;
  if (!portChoices(show, model, draft).some((choice) => samePort(choice, port))) {
    return port.number >= 1 &&
      port.number <= lastPort(show, controller, port.kind) &&
      model.strings > 1
      ? `The ${model.strings} strings of ${model.name} don't fit from ${portName(port)} on.`
      : `${controller.name} has no ${portName(port)}.`;
  }
  const [occupant] = port.kind === 'panel' ? othersOnPort(subject) : [];
  return occupant
    ? `An LED panel port takes one model, and ${occupant.name} is on this one.`
    : null;
}

/** A hand-set model keeps its channels, so it must not land on a model that has the same ones. */
function checkHandSetOverlap({ show, model, controller, port, wanted }: Subject): string | null {
  const start = wanted.handSetChannel === null ? null : absoluteStart(show, model.name);
  if (start === null) return null;
  const count = Math.ceil((channelCount(show, model.name) ?? 1) / model.strings);
  const rival = listingsOn(show, controller.name).find(
    (other) =>
      other.modelName !== model.name &&
      samePort(other.port, port) &&
      other.entry.smartRemote === wanted.smartRemote &&
      overlaps(start, count, other.entry.startChannel, other.entry.channels),
  );
  return rival
    ? `${rival.modelName} is on that port with the same channels, so one of the two would go dark.`
    : null;
}

function checkProtocol({ show, model, draft, controller }: Subject): string | null {
  if (draft.protocol === null) return 'Pick a protocol.';
  return protocolChoices(show, model, draft).some((name) => sameProtocol(name, draft.protocol))
    ? null
    : `${controller.name} can't be set to ${draft.protocol} on this port.`;
}

function checkRemote({ show, model, draft, controller }: Subject): string | null {
  const { smartRemote } = draft;
  if (smartRemote === null || remoteChoices(show, model, draft).includes(smartRemote)) return null;
  return portKindOf(draft.protocol) === 'pixel'
    ? `${controller.name} has no smart remote ${smartRemote}.`
    : 'Only a pixel protocol can use a smart remote.';
}

function checkDmxChannel(subject: Subject): string | null {
  const { show, model, port, wanted } = subject;
  if (port.kind !== 'serial' || wanted.handSetChannel !== null) return null;
  const last = /^(dmx|opendmx)/i.test(wanted.protocol ?? '') ? 512 : 4096;
  const first = wanted.dmxChannel;
  if (first === null || first < 1 || first > last) return `Enter a whole number from 1 to ${last}.`;
  const count = channelCount(show, model.name) ?? 1;
  if (first + count - 1 > last)
    return `${model.name} needs ${count} channels, and the port ends at ${last}.`;
  const rivals = othersOnPort(subject).filter(
    ({ name, wiring }) =>
      wiring.handSetChannel === null &&
      wiring.dmxChannel !== null &&
      overlaps(first, count, wiring.dmxChannel, channelCount(show, name) ?? 1),
  );
  return rivals.length === 0
    ? null
    : `Channels ${first}–${first + count - 1} overlap ${listOf(rivals.map(({ name }) => name))}.`;
}

function checkPosition({ show, model, draft, port, wanted }: Subject): string | null {
  const { chainAfter } = draft;
  if (chainAfter === model.name) return "A model can't follow itself.";
  if (!isChained(wanted)) {
    return chainAfter === null
      ? null
      : `${model.name} has no chain position there: its channel decides its place.`;
  }
  if (chainAfter !== null && !chainChoices(show, model, draft).includes(chainAfter)) {
    return `${chainAfter} is not on ${portName(port)} with this protocol and remote.`;
  }
  const others = linksWithout(linksOf(chainMembers(show, wanted)), model.name);
  return walkChain(others).faults.length > 0
    ? `The chain on ${portName(port)} is broken. Repair it first.`
    : null;
}

const CHECKS: [keyof ModelEdit, (subject: Subject) => string | null][] = [
  ['controllerName', checkDependants],
  ['port', checkPort],
  ['protocol', checkProtocol],
  ['smartRemote', checkRemote],
  ['port', checkHandSetOverlap],
  ['dmxChannel', checkDmxChannel],
  ['chainAfter', checkPosition],
];

/** The first reason why a draft cannot be saved, or null. */
export function validateDraft(show: Show, model: Model, draft: ModelEdit): Refusal | null {
  const controller = findController(show, draft.controllerName);
  if (!controller) {
    const message =
      draft.controllerName === null
        ? 'Pick a controller.'
        : `There is no controller called ${draft.controllerName}.`;
    return { field: 'controllerName', message };
  }
  const obstacle = whyNotDestination(show, model, controller);
  if (obstacle) return { field: 'controllerName', message: obstacle };
  if (!draft.port) return { field: 'port', message: 'Pick a port.' };
  const subject = {
    show,
    model,
    draft,
    controller,
    port: draft.port,
    wanted: wiringOf(show, model, draft),
  };
  for (const [field, check] of CHECKS) {
    const message = check(subject);
    if (message) return { field, message };
  }
  return null;
}
