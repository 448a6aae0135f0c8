import { endOf, type Controller, type Model, type Show } from '../show/types';
import { isPixelName, portKindOf } from './protocols';

const DMX_SLOTS = 512;

export const follows = (model: Model, previous?: Model): boolean =>
  previous !== undefined && model.link === `>${previous.name}`;

/** A controller's models, one list for each chain, in the order that chains get channels. */
export function chainsOf(controller: Controller, models: Model[]): Model[][] {
  const chains = new Map<string, Model[]>();
  const takesAnyModel = hasNoPorts(controller);
  for (const model of models) {
    if (!takesAnyModel && (model.port === 0 || model.protocol === '')) continue;
    const key = sortKey(controller, model);
    chains.set(key, [...(chains.get(key) ?? []), model]);
  }
  return [...chains].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, chain]) => chain);
}

/** Sends a model whose predecessor has left to the beginning, and opens a closed loop. */
export function cutDanglingLinks(chain: Model[]): void {
  for (const model of chain) {
    if (model.link && !chain.some(({ name }) => name === model.link.slice(1))) model.link = '';
  }
  const [first] = chain;
  if (first && chain.every((model) => model.link !== '')) first.link = '';
}

/** Follows the links as far as they lead. Models that they never reach come last, by name. */
export function walk(chain: Model[]): Model[] {
  const [first] = chain;
  const kind = first && portKindOf(first);
  if (chain.length === 1 || kind === 'panel') return chain;
  const reached: Model[] = [];
  const rest = [...chain];
  const take = (wanted: (model: Model) => boolean): boolean => {
    const index = rest.findIndex(wanted);
    if (index >= 0) reached.push(...rest.splice(index, 1));
    return index >= 0;
  };
  const isNext = (model: Model): boolean => follows(model, reached[reached.length - 1]);

  if (kind === 'pixel' || kind === 'virtualMatrix') {
    let going = take((model) => model.link === '');
    while (going) going = take(isNext);
  } else {
    for (let slot = 1; slot <= DMX_SLOTS && rest.length > 0; slot++) {
      take((model) => (model.link === '' && model.dmxChannel === slot) || isNext(model));
    }
  }
  return [...reached, ...rest];
}

/** The link that puts a model after whatever ends last on its port, on any smart remote. */
export function linkToEndOfPort(show: Show, model: Model): string {
  let last: Model | undefined;
  for (const other of show.models.values()) {
    const isNeighbour =
      other !== model &&
      other.controller === model.controller &&
      other.port === model.port &&
      other.protocol === model.protocol;
    if (isNeighbour && endOf(other) > (last ? endOf(last) : 1)) last = other;
  }
  return last ? `>${last.name}` : '';
}

function sortKey(controller: Controller, { protocol, port, remote }: Model): string {
  const padded = (number: number): string => String(number).padStart(2, '0');
  const portKey = `${protocol.toLowerCase()}:${padded(port)}`;
  if (!isPixelName(protocol)) return controller.vendor === 'HinksPix' ? `~${portKey}` : portKey;
  // Models that spread over several remotes come before those that keep to one.
  return `${portKey}:${remote.spread === 1 ? 'single' : 'many'}:${padded(remote.number)}`;
}

function hasNoPorts({ capabilities: c }: Controller): boolean {
  return c !== undefined && !c.pixelPorts && !c.serialPorts && !c.panels && !c.virtualMatrix;
}
