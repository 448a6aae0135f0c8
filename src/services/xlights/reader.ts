import type { Address } from '@/types/connection';
import { memoizeLast } from '@/utils/collections';
import { DesktopError, failureOf } from '@/utils/failure';
import { parseVersion, supportFor } from '@/utils/version';
import type { DesktopReader, ReadOptions } from './DesktopClient';
import { commandPath } from './http';
import { parseControllers } from './parseControllers';
import { parseGroup, parseModel, parseNames } from './parseModel';
import { parsePortMap } from './parsePortMap';

export type Send = (path: string, options?: ReadOptions) => Promise<string>;

export const VERSION_PATH = commandPath('getVersion');
export const CONTROLLERS_PATH = commandPath('getControllers');

function httpFailure(error: unknown, status: number): string | null {
  const failure = failureOf(error);
  return failure?.kind === 'http' && failure.status === status ? failure.body : null;
}

export async function readVersion(
  send: Send,
  address: Address,
  options?: ReadOptions,
): Promise<string> {
  const body = await send(VERSION_PATH, options).catch((error: unknown) => {
    const text = httpFailure(error, 404);
    if (text === null) throw error;
    const answer = `404: ${text
      .replace(/<[^>]*>|\s+/g, ' ')
      .trim()
      .slice(0, 60)}`;
    throw new DesktopError({ kind: 'notXLights', address, answer });
  });
  const version = parseVersion(body);
  if (version === null) throw new DesktopError({ kind: 'notXLights', address, answer: '' });
  return version;
}

export const readFolder = (send: Send, options?: ReadOptions): Promise<string> =>
  send(commandPath('getShowFolder'), options);

// The lists are long, are read before every command, and seldom differ from the last time.
const toControllers = memoizeLast(parseControllers);
const toModelNames = memoizeLast((body: string) => parseNames(body, 'the models'));
const toGroupNames = memoizeLast((body: string) => parseNames(body, 'the groups'));

export function createReader(send: Send, address: Address): DesktopReader {
  const readAttributes = (name: string, options?: ReadOptions): Promise<string> =>
    send(commandPath('getModel', { model: name }), options).catch((error: unknown) => {
      const isGone = httpFailure(error, 503)?.startsWith('Unknown model');
      throw isGone ? new DesktopError({ kind: 'missing', name }) : error;
    });

  return {
    async getStatus(options) {
      const [version, folder] = await Promise.allSettled([
        readVersion(send, address, options),
        readFolder(send, options),
      ]);
      if (version.status === 'rejected') throw version.reason;
      // Releases too old to use may lack the command, which a browser sees as a broken connection.
      if (supportFor(version.value) === 'none') return { version: version.value, folder: null };
      if (folder.status === 'rejected') throw folder.reason;
      return { version: version.value, folder: folder.value };
    },
    getControllers: async (options) => toControllers(await send(CONTROLLERS_PATH, options)),
    getPortMap: async (name, options) =>
      parsePortMap(await send(commandPath('getControllerPortMap', { name }), options), name),
    getModelNames: async (options) =>
      toModelNames(await send(commandPath('getModels', { groups: 'false' }), options)),
    getGroupNames: async (options) =>
      toGroupNames(await send(commandPath('getModels', { models: 'false' }), options)),
    getModel: async (name, options) => parseModel(await readAttributes(name, options), name),
    getGroup: async (name, options) => parseGroup(await readAttributes(name, options), name),
  };
}
