import type { DesktopReader } from '@/services/xlights/DesktopClient';
import type { Show } from '@/types/show';
import { concernsOneItem, failureOf } from '@/utils/failure';

type Read<T> = (name: string) => Promise<T>;

/** A copy of `known` with `names` read afresh. One odd item is noted, and costs no other. */
async function readEach<T>(
  known: ReadonlyMap<string, T>,
  names: readonly string[],
  read: Read<T>,
  unreadable: string[],
): Promise<Map<string, T>> {
  const items = new Map(known);
  await Promise.all(
    names.map(async (name) => {
      try {
        items.set(name, await read(name));
      } catch (error) {
        if (!concernsOneItem(error)) throw error;
        items.delete(name);
        const failure = failureOf(error);
        if (failure?.kind !== 'missing')
          unreadable.push(failure?.kind === 'unreadable' ? failure.what : name);
      }
    }),
  );
  return items;
}

export async function readShow(reader: DesktopReader): Promise<Show> {
  const [{ folder }, list, modelNames, groupNames] = await Promise.all([
    reader.getStatus(),
    reader.getControllers(),
    reader.getModelNames(),
    reader.getGroupNames(),
  ]);
  const { controllers } = list;
  const unreadable = list.unreadable.map(({ name }) => name);
  const [portMaps, models, groups] = await Promise.all([
    readEach(
      new Map(),
      controllers.map(({ name }) => name),
      reader.getPortMap,
      unreadable,
    ),
    readEach(new Map(), modelNames, reader.getModel, unreadable),
    readEach(new Map(), groupNames, reader.getGroup, unreadable),
  ]);
  return { folder, controllers, modelNames, groupNames, portMaps, models, groups, unreadable };
}

/** `show` with some port maps and models read afresh. The controllers must still exist. */
export async function rereadParts(
  reader: DesktopReader,
  show: Show,
  controllerNames: string[],
  modelNames: string[],
): Promise<Show> {
  const [portMaps, models] = await Promise.all([
    readEach(show.portMaps, controllerNames, reader.getPortMap, []),
    readEach(show.models, modelNames, reader.getModel, []),
  ]);
  return { ...show, portMaps, models };
}
