import { controllerOf } from '../rules/controllers';
import { portKindOf } from '../rules/protocols';
import type { Attributes, Group, Model, Show } from '../show/types';
import { object, quote } from './json';

const DEFAULT_SERIAL_SPEED = '25000';
const ALWAYS_FIRST = ['name', 'DisplayAs'];

export function modelReply(show: Show, model: Model): string {
  const attributes = withValues(model.attributes, {
    name: model.name,
    Controller: model.controller,
    ModelChain: model.link,
    StartChannel: model.startChannel,
    Description: model.description,
  });
  return reply(attributes, model.port === 0 ? {} : connectionOf(show, model));
}

export function groupReply({ name, attributes, members }: Group): string {
  return reply(withValues(attributes, { name, models: members.join(',') }), {});
}

function connectionOf(show: Show, model: Model): Attributes {
  const { connection, remote } = model;
  const serial = (value: string): string => (portKindOf(model) === 'serial' ? value : '');
  const smart = (value: string): string => (remote.number === 0 ? '' : value);
  const types = controllerOf(show, model)?.capabilities?.remoteTypes ?? [];
  const wiring = {
    Port: String(model.port),
    Protocol: model.protocol,
    channel: serial(String(model.dmxChannel)),
    Speed: serial(connection.Speed ?? DEFAULT_SERIAL_SPEED),
    SmartRemote: smart(String(remote.number)),
    SRMaxCascade: smart(String(remote.spread)),
    SRCascadeOnPort: smart(remote.spreadsFirst ? 'TRUE' : 'FALSE'),
    SmartRemoteType: smart(types.includes(remote.type) ? remote.type : (types[0] ?? '')),
  };
  // Wiring comes first, then pixel settings such as brightness.
  return { ...wiring, ...connection, ...wiring };
}

/** Sets attributes in place, and slots new ones into the alphabetical order. */
function withValues(attributes: Attributes, values: Attributes): Attributes {
  const keys = Object.keys(attributes);
  for (const key of Object.keys(values).filter((added) => !(added in attributes))) {
    const later = keys.findIndex(
      (other) => !ALWAYS_FIRST.includes(other) && other.toLowerCase() > key.toLowerCase(),
    );
    keys.splice(later < 0 ? keys.length : later, 0, key);
  }
  return Object.fromEntries(keys.map((key) => [key, values[key] ?? attributes[key] ?? '']));
}

function reply(attributes: Attributes, connection: Attributes): string {
  return object({ ...quoted(attributes), ControllerConnection: object(quoted(connection)) });
}

function quoted(attributes: Attributes): Attributes {
  const present = Object.entries(attributes).filter(([, value]) => value !== '');
  return Object.fromEntries(present.map(([key, value]) => [key, quote(value)]));
}
