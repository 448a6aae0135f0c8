import type { Model, Show } from '@/types/show';
import { absoluteStart, channelCount, controllerOf, findController, pixelCount } from './channels';
import { listingsOf } from './listings';
import { type ChainEntry, type Port, portsOf } from './ports';
import { parseStartChannel } from './startChannel';

interface Placement {
  port: Port;
  entry: ChainEntry;
}

/** What port maps add to a model's own attributes. Null wherever xLights does not say. */
export interface ModelFacts {
  controllerName: string | null;
  absoluteStart: number | null;
  universe: { number: number; channel: number } | null;
  channelCount: number | null;
  pixelCount: number | null;
  /** The model or controller that the start channel is counted from. */
  origin: { kind: 'Model' | 'Controller'; name: string } | null;
  /** One for each string. */
  placements: Placement[];
  before: string | null;
  after: string | null;
}

function neighbour(placement: Placement | undefined, step: 1 | -1): string | null {
  if (!placement) return null;
  const { port, entry } = placement;
  const cable = port.models.filter(({ smartRemote }) => smartRemote === entry.smartRemote);
  return cable[cable.indexOf(entry) + step]?.modelName ?? null;
}

function originOf({ startChannel }: Model, controllerName: string | null): ModelFacts['origin'] {
  const typed = parseStartChannel(startChannel ?? '');
  if (typed?.kind === 'afterModel' || typed?.kind === 'withModel')
    return { kind: 'Model', name: typed.name };
  const name = typed?.kind === 'controller' ? typed.name : controllerName;
  return name === null ? null : { kind: 'Controller', name };
}

export function factsOf(show: Show, model: Model): ModelFacts {
  const { name } = model;
  const controllerName = controllerOf(show, model);
  const controller = findController(show, controllerName);
  const placements = (controller ? portsOf(show, controller) : [])
    .flatMap((port) =>
      port.models.filter(({ modelName }) => modelName === name).map((entry) => ({ port, entry })),
    )
    .sort((a, b) => (a.entry.string ?? 0) - (b.entry.string ?? 0));
  const first = listingsOf(show, name).find(({ string }) => (string ?? 1) === 1)?.entry;
  const [number, channel] = [first?.universe ?? null, first?.universeChannel ?? null];
  return {
    controllerName,
    absoluteStart: absoluteStart(show, name),
    universe: number === null || channel === null ? null : { number, channel },
    channelCount: channelCount(show, name),
    pixelCount: pixelCount(show, name),
    origin: originOf(model, controllerName),
    placements,
    before: neighbour(placements[0], -1),
    after: neighbour(placements.at(-1), 1),
  };
}
