import type { Plan, PortRef } from '@/types/edit';
import type { Model, Show } from '@/types/show';
import { groupBy, unique } from '@/utils/collections';
import { listOf } from '@/utils/text';
import { chainKey, isChained, linksOf, walkChain } from './chains';
import { absoluteStart, controllerOf } from './channels';
import { samePort } from './labels';
import { directAmongRemotes, distinctProtocols } from './mixes';
import { namesOnPorts } from './plan';
import { portOf, stringPlaces } from './strings';

interface PreviewEntry {
  modelName: string;
  string: number | null;
  stringCount: number;
  smartRemote: string | null;
  dmxChannel: number | null;
}

export interface PortPreview extends PortRef {
  controllerName: string;
  models: PreviewEntry[];
  warnings: string[];
}

const pad = (value: number | null | undefined): string => String(value ?? 0).padStart(9, '0');

/** Sorts as xLights hands out channels: by protocol, port and remote, then along the chain. */
function layoutKeys(show: Show, models: Model[]): Map<string, string> {
  const chains = groupBy(models, ({ wiring }) => (isChained(wiring) ? chainKey(wiring) : null));
  const places = new Map(
    [...chains.values()].flatMap((members) =>
      walkChain(linksOf(members)).order.map((name, index) => [name, index] as const),
    ),
  );
  return new Map(
    models.map(({ name, wiring }) => [
      name,
      wiring.handSetChannel !== null
        ? `~${pad(absoluteStart(show, name))}`
        : [
            wiring.protocol?.toLowerCase(),
            pad(wiring.port),
            wiring.smartRemote,
            pad(places.get(name) ?? wiring.dmxChannel),
          ].join(' '),
    ]),
  );
}

function warningsFor(models: Model[], entries: PreviewEntry[]): string[] {
  const protocols = distinctProtocols(models.map(({ wiring }) => wiring.protocol));
  return [
    ...(protocols.length > 1
      ? [`This port will mix ${listOf(protocols)}, and a port speaks only one.`]
      : []),
    ...(directAmongRemotes(entries).length > 0
      ? ['This port will mix models with and without a smart remote.']
      : []),
  ];
}

/** The plan's ports as they will be. */
export function previewPlan(show: Show, plan: Plan): PortPreview[] {
  const wanted = new Map(plan.changes.map(({ model, to }) => [model, to]));
  const models = unique([...namesOnPorts(show, plan.ports), ...wanted.keys()]).flatMap((name) => {
    const model = show.models.get(name);
    return model ? [{ ...model, wiring: wanted.get(name) ?? model.wiring }] : [];
  });
  const keys = layoutKeys(show, models);
  models.sort((a, b) => ((keys.get(a.name) ?? '') < (keys.get(b.name) ?? '') ? -1 : 1));

  return plan.ports.map((port) => {
    const here = models.filter((model) => controllerOf(show, model) === port.controllerName);
    const entries = here.flatMap(({ name, wiring, strings }) =>
      stringPlaces(wiring, strings)
        .filter((place) => samePort(place.port, port))
        .map(({ string, smartRemote }) => ({
          modelName: name,
          string,
          stringCount: strings,
          smartRemote,
          dmxChannel: portOf(wiring)?.kind === 'serial' ? wiring.dmxChannel : null,
        })),
    );
    const present = here.filter(({ name }) => entries.some(({ modelName }) => modelName === name));
    return { ...port, models: entries, warnings: warningsFor(present, entries) };
  });
}
