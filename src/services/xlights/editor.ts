import type { Address } from '@/types/connection';
import type { Controller, Model, Wiring, WiringField } from '@/types/show';
import { remoteNumber } from '@/utils/protocols';
import type { DesktopEditor } from './DesktopClient';
import { commandPath } from './http';
import { parseAutoLayoutNames } from './parseControllers';
import { correction, MAX_DRIFT, protocolIndex } from './protocolIndex';
import { CONTROLLERS_PATH, createReader, type Send, VERSION_PATH } from './reader';

const HAND_SET_INDEX = 0;
const UNASSIGNED_INDEX = 1;
const FIRST_CONTROLLER_INDEX = 2;
const SETTLE_MS = 120;
const LAST_PAUSE_MS = 30;

interface EditorParts {
  address: Address;
  read: Send;
  write: Send;
  pause: (ms: number) => Promise<void>;
}

export function createEditor({ address, read, write, pause }: EditorParts): DesktopEditor {
  /** When the desktop first answered a read after the last write. */
  let quietSince: number | null = null;
  const reader = createReader(async (path) => {
    const body = await read(path);
    quietSince ??= Date.now();
    return body;
  }, address);

  function send(model: string, key: string, data: string | number | boolean): Promise<string> {
    quietSince = null;
    return write(commandPath('setModelProperty', { model, key, data: String(data) }));
  }

  async function set(model: string, key: string, data: string | number | boolean): Promise<Model> {
    await send(model, key, data);
    return reader.getModel(model);
  }

  /** A read, a pause, a read and a pause. Reads that were due anyway count. */
  async function settle<T>(secondRead: () => Promise<T>): Promise<T> {
    if (quietSince === null) await read(VERSION_PATH);
    quietSince ??= Date.now();
    await pause(Math.max(0, quietSince + SETTLE_MS - Date.now()));
    const result = await secondRead();
    await pause(LAST_PAUSE_MS);
    return result;
  }

  /** Read at the last moment, because xLights does not check the index. */
  async function controllerIndex({ controllerName, handSetChannel }: Wiring): Promise<number> {
    if (controllerName === null) return handSetChannel === null ? UNASSIGNED_INDEX : HAND_SET_INDEX;
    const position = parseAutoLayoutNames(await read(CONTROLLERS_PATH)).indexOf(controllerName);
    return position < 0 ? -1 : FIRST_CONTROLLER_INDEX + position;
  }

  /** The desktop's list varies by release, so a miss is corrected from what it set instead. */
  async function setProtocol(
    model: Model,
    wanted: string | null,
    host: Controller | undefined,
  ): Promise<Model> {
    const tried = new Set<number>();
    let current = model;
    for (
      let index = protocolIndex(host, wanted);
      index >= 0 && !tried.has(index) && tried.size <= MAX_DRIFT;
    ) {
      tried.add(index);
      current = await set(model.name, 'ModelControllerConnectionProtocol', index);
      index += correction(host, wanted, current.wiring.protocol);
    }
    return current;
  }

  async function setWiring(
    model: Model,
    field: WiringField,
    wanted: Wiring,
    host: Controller | undefined,
  ): Promise<Model> {
    const { name } = model;
    switch (field) {
      case 'controllerName': {
        const index = await controllerIndex(wanted);
        return index < 0 ? model : set(name, 'Controller', index);
      }
      case 'handSetChannel':
        return wanted.handSetChannel
          ? set(name, 'ModelStartChannel', wanted.handSetChannel)
          : model;
      case 'port':
        return set(name, 'ModelControllerConnectionPort', wanted.port ?? 0);
      case 'protocol':
        return setProtocol(model, wanted.protocol, host);
      case 'smartRemote':
        return set(
          name,
          'SmartRemote',
          wanted.smartRemote ? remoteNumber(wanted.smartRemote) - 1 : -1,
        );
      case 'cascadeRemotes':
        return set(name, 'MaxCascadeRemotes', wanted.cascadeRemotes);
      case 'cascadeOnPort':
        return set(name, 'CascadeOnPort', wanted.cascadeOnPort);
      case 'dmxChannel':
        return set(name, 'ModelControllerConnectionDMXChannel', wanted.dmxChannel ?? 1);
      case 'chainAfter':
        // This key resets a hand-set start channel to 1.
        if (model.wiring.handSetChannel !== null) return model;
        return set(name, 'ModelChain', wanted.chainAfter ? `>${wanted.chainAfter}` : 'Beginning');
    }
  }

  return {
    ...reader,
    getSettledModel: (name) => settle(() => reader.getModel(name)),
    setWiring,
    async setTransparency(model, value) {
      await send(model, 'ModelPixelTransparency', value);
    },
    async releaseSelection(group) {
      await send(group, 'SubModels', 1);
      await settle(() => read(VERSION_PATH));
    },
  };
}
