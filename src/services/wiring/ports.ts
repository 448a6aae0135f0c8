import type { PortRef } from '@/types/edit';
import {
  type Controller,
  type MappedEntry,
  PORT_KINDS,
  type PortKind,
  type Show,
} from '@/types/show';
import { groupBy, isPresent, oneTo, unique } from '@/utils/collections';
import { modelsOn } from './chains';
import { absoluteStart } from './channels';
import { portKey } from './labels';
import { type Listing, listingsOn } from './listings';
import { distinctProtocols } from './mixes';
import { stringPlaces } from './strings';

export interface ChainEntry {
  modelName: string;
  position: number;
  string: number | null;
  stringCount: number;
  smartRemote: string | null;
  startChannel: number | null;
  /** Null for a model that is assigned to the port but left out of the port map. */
  listed: MappedEntry | null;
}

export interface Port extends PortRef {
  controllerName: string;
  protocols: string[];
  pixels: number | null;
  models: ChainEntry[];
}

type Unplaced = Omit<ChainEntry, 'position'> & { port: PortRef };

/** How many ports of a kind xLights says there are. For matrices it says only whether. */
export function portCount({ capabilities }: Controller, kind: PortKind): number {
  if (!capabilities) return 0;
  const { pixelPorts, serialPorts, panels, virtualMatrix } = capabilities;
  return { pixel: pixelPorts, serial: serialPorts, panel: +panels, virtualMatrix: +virtualMatrix }[
    kind
  ];
}

function listedEntries(show: Show, listings: Listing[]): Unplaced[] {
  const byModel = groupBy(listings, ({ modelName }) => modelName);
  return listings.map(({ modelName, string, port, entry }) => ({
    modelName,
    string,
    port,
    stringCount: Math.max(
      show.models.get(modelName)?.strings ?? 1,
      ...(byModel.get(modelName) ?? []).map((sibling) => sibling.string ?? 1),
    ),
    smartRemote: entry.smartRemote,
    startChannel: entry.startChannel,
    listed: entry,
  }));
}

function leftOutEntries(show: Show, controllerName: string, listings: Listing[]): Unplaced[] {
  const byModel = groupBy(listings, ({ modelName }) => modelName);
  return modelsOn(show, controllerName).flatMap(({ name, wiring, strings }) => {
    const listed = new Set(byModel.get(name)?.map(({ string }) => string));
    if (listed.has(null)) return [];
    return stringPlaces(wiring, strings)
      .filter(({ string }) => (string === null ? listed.size === 0 : !listed.has(string)))
      .map((place) => ({
        ...place,
        modelName: name,
        stringCount: strings,
        startChannel: (place.string ?? 1) === 1 ? absoluteStart(show, name) : null,
        listed: null,
      }));
  });
}

function toPort(show: Show, controllerName: string, port: PortRef, entries: Unplaced[]): Port {
  const channelOf = (entry: Unplaced): number => entry.startChannel ?? Number.MAX_SAFE_INTEGER;
  const models = [...entries]
    .sort((a, b) => channelOf(a) - channelOf(b))
    .map(({ port: _port, ...entry }, index) => ({ ...entry, position: index + 1 }));
  const pixels = models.map(({ listed }) => listed?.pixels).filter(isPresent);
  const protocols = models.map(({ modelName }) => show.models.get(modelName)?.wiring.protocol);
  return {
    ...port,
    controllerName,
    models,
    pixels: pixels.length > 0 ? pixels.reduce((sum, count) => sum + count) : null,
    protocols: distinctProtocols(protocols),
  };
}

/** Every port that a controller has or that a model claims, in order. Needs its port map. */
export function portsOf(show: Show, controller: Controller): Port[] {
  if (!show.portMaps.has(controller.name)) return [];
  const listings = listingsOn(show, controller.name);
  const entries = [
    ...listedEntries(show, listings),
    ...leftOutEntries(show, controller.name, listings),
  ];
  const byPort = groupBy(entries, ({ port }) => portKey(port));
  return PORT_KINDS.flatMap((kind) => {
    const used = entries.filter(({ port }) => port.kind === kind).map(({ port }) => port.number);
    // Without capabilities, a port in use is the only sign that the ones before it exist.
    const count = controller.capabilities ? portCount(controller, kind) : Math.max(0, ...used);
    return unique([...oneTo(count), ...used])
      .sort((a, b) => a - b)
      .map((number) => {
        const port = { kind, number };
        return toPort(show, controller.name, port, byPort.get(portKey(port)) ?? []);
      });
  });
}
