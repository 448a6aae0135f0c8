import type { Controller, Model, Show } from '../show/types';

export interface UniverseAddress {
  universe: number;
  channel: number;
}

export const isPlayer = (controller: Controller): boolean => controller.protocol === 'Player Only';

export const holds = ({ start, channels }: Controller, channel: number): boolean =>
  channel >= start && channel < start + channels;

export const controllerNamed = (show: Show, name: string): Controller | undefined =>
  show.controllers.find((controller) => controller.name === name);

export const controllerHolding = (show: Show, channel: number): Controller | undefined =>
  show.controllers.find((controller) => holds(controller, channel));

/** The first only: a second controller with the same address cannot be reached. */
export const controllerAt = (show: Show, ip: string): Controller | undefined =>
  show.controllers.find((controller) => controller.type === 'Ethernet' && controller.ip === ip);

/** The controller whose capabilities apply to a model, also with a hand-set start channel. */
export function controllerOf(show: Show, model: Model): Controller | undefined {
  const name = model.controller || /^!([^:]+):/.exec(model.startChannel)?.[1]?.trim();
  return name ? controllerNamed(show, name) : controllerHolding(show, model.start);
}

export function toUniverse(controller: Controller | undefined, channel: number): UniverseAddress {
  if (!controller || !holds(controller, channel)) return { universe: -1, channel: -1 };
  const { first, size = controller.channels } = controller.universes;
  const offset = channel - controller.start;
  return { universe: first + Math.floor(offset / size), channel: (offset % size) + 1 };
}

/** The absolute channel on which a universe begins, if the controller has that universe. */
export function universeStart(controller: Controller, universe: number): number | undefined {
  const { first, size = controller.channels } = controller.universes;
  const start = controller.start + (universe - first) * size;
  return holds(controller, start) ? start : undefined;
}
