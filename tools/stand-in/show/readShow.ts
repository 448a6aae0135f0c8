import { resolveStarts } from '../rules/addresses';
import { markResizingControllers } from '../rules/layout';
import { modelUrl, portMapUrl } from '../urls';
import { inferSize, type Sightings } from './inferSize';
import { inferUniverses } from './inferUniverses';
import {
  parseControllers,
  parseEntries,
  parseModel,
  parseNames,
  type RecordedController,
  type RecordedEntry,
  type RecordedModel,
} from './recordedReplies';
import {
  indexByName,
  toInteger,
  toLink,
  type Controller,
  type Group,
  type Model,
  type Show,
  type Universes,
} from './types';

/** Rebuilds the desktop's state from what it answered, keyed by canonical URL. */
export function readShow(bodies: Map<string, string>): Show {
  const maps = parseControllers(bodies.get('/getControllers')).map((controller) => ({
    controller,
    entries: parseEntries(bodies.get(portMapUrl(controller.name))),
  }));
  const numberedById = maps.every(
    ({ controller, entries: [entry] }) =>
      controller.protocol !== 'DDP' || !entry || entry.universe === controller.id,
  );
  const models = readListed(bodies, '/getModels?groups=false');
  const groups = readListed(bodies, '/getModels?models=false');
  const sightings = collectSightings(
    maps.flatMap(({ entries }) => entries),
    models,
  );
  const show: Show = {
    controllers: maps.map(({ controller, entries }) =>
      toController(controller, inferUniverses(controller, entries, numberedById)),
    ),
    models: indexByName(
      [...models].map(([name, recorded]) => toModel(name, recorded, sightings.get(name))),
    ),
    groups: indexByName([...groups].map(([name, recorded]) => toGroup(name, recorded))),
  };
  resolveStarts(show);
  markResizingControllers(show);
  return show;
}

function readListed(bodies: Map<string, string>, listUrl: string): Map<string, RecordedModel> {
  const listed = new Map<string, RecordedModel>();
  for (const name of parseNames(bodies.get(listUrl))) {
    const recorded = parseModel(bodies.get(modelUrl(name)));
    listed.set(name, recorded ?? { attributes: { name }, connection: {} });
  }
  return listed;
}

function collectSightings(
  entries: RecordedEntry[],
  models: Map<string, RecordedModel>,
): Map<string, Sightings> {
  const all = new Map<string, Sightings>();
  const of = (name: string): Sightings => {
    const sightings = all.get(name) ?? { strings: new Map() };
    all.set(name, sightings);
    return sightings;
  };
  for (const { name, port, startchannel: start, channels } of entries) {
    const [, owner, number] = /^(.*)-str-(\d+)$/s.exec(name) ?? [];
    // A model may really be called `Post-str-2`.
    const isWhole = toInteger(models.get(name)?.connection.Port) === port;
    if (owner === undefined || isWhole) of(name).whole = channels;
    else of(owner).strings.set(Number(number) - 1, { start, channels });
  }
  return all;
}

function toController(recorded: RecordedController, universes: Universes): Controller {
  const { name, type, vendor, protocol, ip, channels, controllercap: cap } = recorded;
  return {
    name,
    type,
    vendor,
    protocol,
    ip,
    channels,
    universes,
    start: recorded.startchannel,
    autoLayout: recorded.autolayout,
    resizes: false,
    capabilities: cap && {
      pixelPorts: cap.pixelports,
      serialPorts: cap.serialports,
      panels: cap.supportspanels,
      virtualMatrix: cap.supportsvirtualmatrix,
      remoteTypes: cap.smartremotetypes,
      pixelProtocols: cap.pixelprotocols,
      serialProtocols: cap.serialprotocols,
    },
  };
}

function toModel(name: string, recorded: RecordedModel, sightings?: Sightings): Model {
  const { attributes, connection } = recorded;
  return {
    name,
    attributes,
    connection,
    size: inferSize(attributes, sightings),
    description: attributes.Description ?? '',
    controller: attributes.Controller ?? '',
    startChannel: attributes.StartChannel ?? '',
    link: toLink(attributes.ModelChain),
    port: toInteger(connection.Port),
    protocol: connection.Protocol ?? '',
    // A model that is not serial still holds a DMX channel, which no read shows.
    dmxChannel: toInteger(connection.channel ?? '1'),
    remote: {
      number: toInteger(connection.SmartRemote),
      spread: toInteger(connection.SRMaxCascade) || 1,
      spreadsFirst: connection.SRCascadeOnPort?.toUpperCase() === 'TRUE',
      type: connection.SmartRemoteType ?? '',
    },
    start: 1,
  };
}

function toGroup(name: string, { attributes }: RecordedModel): Group {
  return { name, attributes, members: attributes.models?.split(',') ?? [] };
}
