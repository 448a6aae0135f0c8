import { toInteger, UNASSIGNED, type Model, type Show } from '../show/types';
import { splitOnce } from '../urls';
import { isPlayer, universeStart } from './controllers';

interface Address {
  channel: number;
  /** False when the expression points at nothing; xLights then falls back on a low channel. */
  sound: boolean;
  /** Whether it is, or hangs on, a model that has no controller. */
  floating: boolean;
}

const NOWHERE: Address = { channel: 1, sound: false, floating: false };

const at = (channel: number, floating = false): Address =>
  channel >= 1 ? { channel, sound: true, floating } : NOWHERE;

/**
 * Works out every model's absolute start from its start channel expression.
 * Returns the first channel after all controllers and all models that have a firm place.
 */
export function resolveStarts(show: Show): number {
  const controllers = new Map(show.controllers.map((controller) => [controller.name, controller]));
  const resolved = new Map<Model, Address>();

  function addressOf(model: Model): Address {
    const known = resolved.get(model);
    if (known) return known;
    // Models that refer to each other in a loop meet this placeholder.
    resolved.set(model, NOWHERE);
    const address = evaluate(model.startChannel.trim());
    resolved.set(model, address);
    return address;
  }

  function evaluate(expression: string): Address {
    if (!expression.includes(':')) return at(toInteger(expression));
    const [head, tail] = splitOnce(expression, ':');
    const subject = head.slice(1).trim();
    switch (head[0]) {
      case '!': {
        const controller = controllers.get(subject);
        if (!controller || isPlayer(controller) || tail.includes(':')) return NOWHERE;
        return { channel: controller.start - 1 + toInteger(tail), sound: true, floating: false };
      }
      case '#':
        return inUniverse(show, expression.slice(1).split(':'));
      case '@':
      case '>':
      case '<':
        return relativeTo(show.models.get(subject), head[0], toInteger(tail));
      default:
        return at(toInteger(tail));
    }
  }

  function relativeTo(anchor: Model | undefined, sign: string, offset: number): Address {
    const address = anchor && addressOf(anchor);
    const unassigned = anchor?.controller === UNASSIGNED;
    if (!anchor || !address?.sound || (sign === '>' && unassigned)) {
      return { ...NOWHERE, channel: Math.max(1, offset) };
    }
    const base = address.channel - 1 + (sign === '@' ? 0 : anchor.size.channels);
    return at(base + offset, unassigned || address.floating);
  }

  let free = Math.max(1, ...show.controllers.map(({ start, channels }) => start + channels));
  for (const model of show.models.values()) {
    const { channel, sound, floating } = addressOf(model);
    model.start = channel;
    if (sound && !floating && model.controller !== UNASSIGNED) {
      free = Math.max(free, channel + model.size.channels);
    }
  }
  return free;
}

/** `universe:channel`, or `ip:universe:channel`. */
function inUniverse(show: Show, parts: string[]): Address {
  if (parts.length > 3) return NOWHERE;
  const [channel, universe, ip] = [...parts].reverse();
  for (const controller of show.controllers) {
    if (ip && controller.ip !== ip.trim()) continue;
    const start = universeStart(controller, toInteger(universe));
    if (start !== undefined) return at(start - 1 + toInteger(channel));
  }
  return NOWHERE;
}
