import { unescape } from 'node:querystring';

export interface Call {
  command: string;
  /** A missing parameter reads as empty. */
  parameter(name: string): string;
}

/** Splits a URL as xLights does, which leaves `+` as it is. */
export function parseCall(url: string): Call {
  const [path, query] = splitOnce(url, '?');
  const parameters = new Map(query.split('&').map((pair) => splitOnce(pair, '=')));
  return {
    command: unescape(path.split('/')[1] ?? ''),
    parameter: (name) => unescape(parameters.get(name) ?? ''),
  };
}

export const modelUrl = (name: string): string => `/getModel?model=${encodeURIComponent(name)}`;

export const portMapUrl = (name: string): string =>
  `/getControllerPortMap?name=${encodeURIComponent(name)}`;

export function writeUrl(model: string, key: string, data: string): string {
  const query = Object.entries({ model, key, data }).map(
    ([name, value]) => `${name}=${encodeURIComponent(value)}`,
  );
  return `/setModelProperty?${query.join('&')}`;
}

/** One spelling for each read, however the client or the recording encoded it. */
export function canonicalUrl({ command, parameter }: Call): string {
  if (command === 'getModel') return modelUrl(parameter('model').trim());
  if (command === 'getControllerPortMap') return portMapUrl(parameter('name').trim());
  if (command !== 'getModels') return `/${command}`;
  const filters = ['groups', 'models'].filter((name) => parameter(name) === 'false');
  const query = filters.map((name) => `${name}=false`).join('&');
  return query ? `/getModels?${query}` : '/getModels';
}

export function splitOnce(text: string, separator: string): [string, string] {
  const at = text.indexOf(separator);
  return at < 0 ? [text, ''] : [text.slice(0, at), text.slice(at + 1)];
}
