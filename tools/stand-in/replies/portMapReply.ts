import { controllerHolding, toUniverse } from '../rules/controllers';
import { portsOf, type Occupant, type Port } from '../rules/ports';
import { channelsPerPixel } from '../rules/protocolNames';
import type { PortKind } from '../rules/protocols';
import type { Controller, Show } from '../show/types';
import { array, object, quote } from './json';

const CODE_BEFORE_A = 64;

export function portMapReply(show: Show, controller: Controller): string {
  const ports = portsOf(show, controller);
  const used = (kind: PortKind): Port[] => ports.filter((port) => port.kind === kind);
  // A comma goes before every port but number 1, so a list that starts later is invalid JSON.
  const list = (listed: Port[]): string =>
    `[${listed.map((port) => (port.number === 1 ? '' : ',') + portReply(show, controller, port)).join('')}]`;
  const sections = [
    `"pixelports": ${list(withGapsFilled(used('pixel')))}`,
    `"serialports": ${list(withGapsFilled(used('serial')))}`,
    `"virtualmatrixports": ${list(used('virtualMatrix'))}`,
    `"ledpanelmatrixports": ${list(used('panel'))}`,
  ];
  return `{${sections.join(', ')}}`;
}

function withGapsFilled(ports: Port[]): Port[] {
  const last = ports[ports.length - 1];
  if (!last) return [];
  return Array.from(
    { length: last.number },
    (_, index) =>
      ports.find(({ number }) => number === index + 1) ?? {
        ...last,
        number: index + 1,
        occupants: [],
      },
  );
}

function portReply(show: Show, controller: Controller, port: Port): string {
  const isSerial = port.kind === 'serial';
  const start = startOf(port);
  const channels = channelsOf(port, start);
  const address = toUniverse(isSerial ? controllerHolding(show, start) : controller, start);
  return object({
    port: port.number,
    startchannel: start,
    universe: address.universe,
    universestartchannel: address.channel,
    channels,
    pixels:
      isSerial || !channels ? undefined : Math.ceil(channels / channelsPerPixel(port.protocol)),
    models: array(port.occupants.map((occupant) => occupantReply(controller, occupant, isSerial))),
  });
}

/** A serial port starts on DMX channel 1, even where no model uses it. */
function startOf({ kind, occupants: [first] }: Port): number {
  if (!first) return -1;
  return first.start - (kind === 'serial' ? Math.max(0, first.model.dmxChannel - 1) : 0);
}

/** Gaps between models count, unless the port has smart remotes. */
function channelsOf({ occupants }: Port, start: number): number {
  if (occupants.length === 0 || occupants.some(({ remote }) => remote > 0)) {
    return occupants.reduce((sum, { channels }) => sum + channels, 0);
  }
  return Math.max(...occupants.map((occupant) => occupant.start + occupant.channels)) - start;
}

function occupantReply(controller: Controller, occupant: Occupant, isSerial: boolean): string {
  const { model, name, remote, start, channels } = occupant;
  const address = toUniverse(controller, start);
  return object({
    name: quote(name),
    smartremote: remote > 0 ? quote(String(CODE_BEFORE_A + remote)) : undefined,
    description: quote(model.description),
    startchannel: start,
    universe: address.universe,
    universestartchannel: address.channel,
    channels,
    pixels: isSerial ? undefined : Math.floor(channels / model.size.channelsPerNode),
  });
}
