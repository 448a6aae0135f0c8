import { UNASSIGNED, type Controller, type Model, type Show } from '../show/types';
import { resolveStarts } from './addresses';
import { chainsOf, cutDanglingLinks, follows, walk } from './chains';
import { isPlayer } from './controllers';
import { portKindOf } from './protocols';

interface Placement {
  /** Each model's first channel on its controller, from 1. */
  channels: Map<Model, number>;
  used: number;
}

/** What xLights does after every wiring change: gives all assigned models their channels anew. */
export function layOut(show: Show): void {
  const assigned = modelsByController(show);
  let next = 1;
  for (const controller of show.controllers) {
    const chains = tidyChains(controller, assigned.get(controller.name) ?? []);
    const { channels, used } = place(chains);
    channels.forEach((channel, model) => (model.startChannel = `!${controller.name}:${channel}`));
    if (controller.resizes) controller.channels = sizeFor(controller, used);
    if (isPlayer(controller)) continue;
    controller.start = next;
    next += controller.channels;
  }
  parkUnassigned(show);
}

/** xLights doesn't send its Auto Size setting. A controller that fits its models exactly has it. */
export function markResizingControllers(show: Show): void {
  const assigned = modelsByController(show);
  for (const controller of show.controllers) {
    const { used } = place(chainsOf(controller, assigned.get(controller.name) ?? []));
    controller.resizes =
      controller.autoLayout &&
      !isPlayer(controller) &&
      controller.channels === sizeFor(controller, used);
  }
}

export function unassign(model: Model): void {
  model.controller = UNASSIGNED;
  model.link = '';
  model.port = 0;
}

function modelsByController(show: Show): Map<string, Model[]> {
  const assigned = new Map<string, Model[]>();
  for (const model of show.models.values()) {
    const models = assigned.get(model.controller);
    if (models) models.push(model);
    else assigned.set(model.controller, [model]);
  }
  return assigned;
}

function tidyChains(controller: Controller, models: Model[]): Model[][] {
  const chains = chainsOf(controller, models);
  chains.forEach(cutDanglingLinks);
  // A panel port takes one model; another that is chained to it loses its controller.
  const evicted = chains.flat().filter((model) => model.link && portKindOf(model) === 'panel');
  evicted.forEach(unassign);
  return chains.map((chain) => chain.filter((model) => !evicted.includes(model)));
}

function place(chains: Model[][]): Placement {
  const channels = new Map<Model, number>();
  let free = 1;
  for (const chain of chains) {
    const beginning = free;
    let previous: Model | undefined;
    for (const model of walk(chain)) {
      const kind = portKindOf(model);
      const byDmxChannel = kind === undefined || kind === 'serial' || kind === 'pwm';
      const continues = follows(model, previous) && !(byDmxChannel && model.dmxChannel > 0);
      const channel = continues ? free : beginning + (byDmxChannel ? model.dmxChannel - 1 : 0);
      channels.set(model, channel);
      free = Math.max(free, channel + model.size.channels);
      previous = model;
    }
  }
  return { channels, used: free - 1 };
}

function sizeFor({ universes: { size = 1 } }: Controller, used: number): number {
  return Math.ceil(Math.max(1, used) / size) * size;
}

/** Models without a controller line up behind everything else. */
function parkUnassigned(show: Show): void {
  let free = resolveStarts(show);
  let moved = false;
  for (const model of show.models.values()) {
    if (model.controller !== UNASSIGNED) continue;
    moved ||= model.start !== free;
    model.startChannel = String(free);
    free += model.size.channels;
  }
  if (moved) resolveStarts(show);
}
