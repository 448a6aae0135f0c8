import { toInteger, toLink, UNASSIGNED, type Model, type Show } from '../show/types';
import { resolveStarts } from './addresses';
import { linkToEndOfPort } from './chains';
import { controllerOf } from './controllers';
import { layOut, unassign } from './layout';
import { defaultProtocol, offeredProtocols, portKindOf, protocolKeptOn } from './protocols';

type Edit = (model: Model, data: string, show: Show) => void;

const DRAWN_AS_LINES = new Set(['Single Line', 'Poly Line', 'MultiPoint', 'Channel Block']);

/** Applies one property write. A key that isn't simulated changes nothing. */
export function applyEdit(show: Show, model: Model, key: string, data: string): void {
  const before = wiringOf(model);
  const { startChannel } = model;
  EDITS.get(key)?.(model, data, show);
  if (wiringOf(model) !== before) layOut(show);
  else if (model.startChannel !== startChannel) followStartChannel(show, model);
}

/**
 * A new start channel alone leads to a new layout only if xLights notices a model move. It
 * overlooks the edited model unless that is drawn as a line, so the channel can stay as written.
 */
function followStartChannel(show: Show, edited: Model): void {
  const noticesEdited = DRAWN_AS_LINES.has(edited.attributes.DisplayAs ?? '');
  const watched = [...show.models.values()].filter((model) => model !== edited || noticesEdited);
  const starts = watched.map(({ start }) => start);
  resolveStarts(show);
  if (watched.some(({ start }, index) => start !== starts[index])) layOut(show);
}

/** Showing a model's properties replaces a protocol that its controller doesn't offer. */
export function showProperties(show: Show, model: Model): boolean {
  const kept = protocolKeptOn(controllerOf(show, model), model.protocol);
  if (kept === model.protocol) return false;
  model.protocol = kept;
  layOut(show);
  return true;
}

export function wiringOf(model: Model): string {
  const { controller, link, port, protocol, dmxChannel, remote } = model;
  return JSON.stringify([controller, link, port, protocol, dmxChannel, remote]);
}

const controllerChoices = (show: Show): string[] => [
  '',
  UNASSIGNED,
  ...show.controllers.filter(({ autoLayout }) => autoLayout).map(({ name }) => name),
];

const linkOnArrival = (show: Show, model: Model): string =>
  portKindOf(model) === 'pixel' ? linkToEndOfPort(show, model) : '';

const isYes = (data: string): boolean => /^(1|true|yes)$/i.test(data);

const setController: Edit = (model, data, show) => {
  const name = controllerChoices(show)[toInteger(data)];
  if (name === undefined) return;
  if (name !== model.controller) {
    model.controller = name;
    if (name === UNASSIGNED) unassign(model);
    model.link = linkOnArrival(show, model);
  }
  if (name === '') model.link = '';
};

const setPort: Edit = (model, data, show) => {
  const port = toInteger(data);
  if (port === model.port) return;
  model.port = port;
  if (port > 0 && !model.protocol) model.protocol = defaultProtocol(controllerOf(show, model));
  if (controllerChoices(show).indexOf(model.controller) > 0) {
    model.link = linkOnArrival(show, model);
  }
};

const setProtocol: Edit = (model, data, show) => {
  model.protocol = offeredProtocols(controllerOf(show, model))[toInteger(data)] ?? model.protocol;
};

const setLink: Edit = (model, data) => {
  if (data === 'Beginning') model.startChannel = '1';
  model.link = toLink(data);
};

const setStartChannel: Edit = (model, data) => {
  model.startChannel = /^[@#>!][^:]*$/.test(data) ? `${data}:1` : data;
  model.controller = '';
};

function setRemote(model: Model, number: number): void {
  if (number === model.remote.number) return;
  model.link = '';
  model.remote.number = number;
  if (number === 0) model.remote = { ...model.remote, spread: 1, spreadsFirst: false };
}

const EDITS = new Map<string, Edit>(
  Object.entries({
    Controller: setController,
    ModelControllerConnectionPort: setPort,
    ModelControllerConnectionProtocol: setProtocol,
    ModelChain: setLink,
    ModelStartChannel: setStartChannel,
    SmartRemote: (model, data) => setRemote(model, toInteger(data) + 1),
    UseSmartRemote: (model, data) => setRemote(model, isYes(data) ? 1 : 0),
    MaxCascadeRemotes: (model, data) => (model.remote.spread = Math.max(1, toInteger(data))),
    CascadeOnPort: (model, data) => (model.remote.spreadsFirst = isYes(data)),
    ModelControllerConnectionDMXChannel: (model, data, show) => {
      if (toInteger(data) > 0) model.dmxChannel = toInteger(data);
      // A channel below 1 is refused, and still sets off a new layout.
      else layOut(show);
    },
    ModelPixelTransparency: (model, data) => {
      model.attributes.Transparency = String(toInteger(data));
    },
    Description: (model, data) => (model.description = data),
  } satisfies Record<string, Edit>),
);
