import { endOf, type Controller, type Model, type Show } from '../show/types';
import { controllerHolding, holds } from './controllers';
import { portKindOf, type PortKind } from './protocols';

const PORTS_PER_REMOTE = 4;

/** A model, or one string of it, on a port. */
export interface Occupant {
  model: Model;
  name: string;
  remote: number;
  start: number;
  channels: number;
}

export interface Port {
  kind: PortKind;
  number: number;
  /** That of the first model by name. */
  protocol: string;
  occupants: Occupant[];
}

type Plug = Occupant & { port: number };

/** A controller's used ports. Models count by where their channels fall, not by assignment. */
export function portsOf(show: Show, controller: Controller): Port[] {
  const ports = new Map<string, Port>();
  for (const model of show.models.values()) {
    if (!holds(controller, model.start) && !holds(controller, endOf(model))) continue;
    const kind = portKindOf(model);
    if (!kind || model.port < 0) continue;
    for (const plug of plugsOf(show, controller, model)) {
      const key = `${kind} ${plug.port}`;
      const port = ports.get(key) ?? { kind, number: plug.port, protocol: '', occupants: [] };
      port.protocol ||= model.protocol;
      port.occupants = withoutOverlaps([...port.occupants, plug]);
      ports.set(key, port);
    }
  }
  return [...ports.values()].sort((a, b) => a.number - b.number);
}

function plugsOf(show: Show, controller: Controller, model: Model): Plug[] {
  const { name, start, port, size } = model;
  if (portKindOf(model) !== 'pixel' || size.strings.length === 1) {
    return [{ model, name, start, port, remote: model.remote.number, channels: size.channels }];
  }
  return size.strings
    .map(({ offset, channels }, index) => ({
      model,
      name: `${name}-str-${index + 1}`,
      start: start + offset,
      channels,
      ...socketOfString(model, index),
    }))
    .filter((plug) => sharesAddress(controller, controllerHolding(show, plug.start)));
}

const sharesAddress = (one: Controller, other?: Controller): boolean =>
  one === other || (one.ip !== '' && one.ip === other?.ip);

function socketOfString({ port, remote }: Model, index: number): { port: number; remote: number } {
  if (remote.number === 0) return { port: port + index, remote: 0 };
  // Strings fill a run of ports on one remote, then the same run on the next remote.
  const run = remote.spreadsFirst ? 1 : PORTS_PER_REMOTE;
  const skipped = (port - 1) % run;
  const position = skipped + index;
  const runsFilled = Math.floor(position / run);
  return {
    port: port - skipped + Math.floor(runsFilled / remote.spread) * run + (position % run),
    remote: remote.number + (runsFilled % remote.spread),
  };
}

/** Of two that overlap on one remote, the earlier stays; of two that start together, the longer. */
function withoutOverlaps(occupants: Occupant[]): Occupant[] {
  const kept: Occupant[] = [];
  for (const next of occupants.sort((a, b) => a.remote - b.remote || a.start - b.start)) {
    const last = kept[kept.length - 1];
    if (!last || last.remote !== next.remote || next.start >= last.start + last.channels) {
      kept.push(next);
    } else if (next.start === last.start && next.channels > last.channels) {
      kept[kept.length - 1] = next;
    }
  }
  return kept;
}
