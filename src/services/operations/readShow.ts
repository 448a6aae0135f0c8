import type { DesktopReader } from '@/services/xlights/DesktopClient';
import type { ItemKind, Show } from '@/types/show';
import { concernsOneItem, failureOf, itemName } from '@/utils/failure';

type Read<T> = (name: string) => Promise<T>;

/** A copy of `known` with `names` read afresh. Those that `skip` lets pass are left out. */
async function readEach<T>(
  known: ReadonlyMap<string, T>,
  names: readonly string[],
  read: Read<T>,
  skip: (name: string, error: unknown) => boolean,
): Promise<Map<string, T>> {
  const fresh = await Promise.all(
    names.map((name) =>
      read(name).catch((error: unknown) => {
        if (skip(name, error)) return null;
        throw error;
      }),
    ),
  );
  const items = new Map(known);
  names.forEach((name, index) => {
    const item = fresh[index];
    if (item) items.set(name, item);
    else items.delete(name);
  });
  return items;
}

/** One odd item is noted, and costs no other. */
export async function readShow(reader: DesktopReader): Promise<Show> {
  const [{ folder }, list, modelNames, groupNames] = await Promise.all([
    reader.getStatus(),
    reader.getControllers(),
    reader.getModelNames(),
    reader.getGroupNames(),
  ]);
  const { controllers } = list;
  const unreadable = list.unreadable.map(({ name }) => name);
  const noteOdd = (item: ItemKind) => (name: string, error: unknown) => {
    const kind = failureOf(error)?.kind;
    if (kind !== 'missing') unreadable.push(itemName(item, name));
    return kind === 'http' || concernsOneItem(error);
  };
  const [portMaps, models, groups] = await Promise.all([
    readEach(
      new Map(),
      controllers.map(({ name }) => name),
      reader.getPortMap,
      noteOdd('portMap'),
    ),
    readEach(new Map(), modelNames, reader.getModel, noteOdd('model')),
    readEach(new Map(), groupNames, reader.getGroup, noteOdd('group')),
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
  const skip = (_name: string, error: unknown): boolean => concernsOneItem(error);
  const [portMaps, models] = await Promise.all([
    readEach(show.portMaps, controllerNames, reader.getPortMap, skip),
    readEach(show.models, modelNames, reader.getModel, skip),
  ]);
  return { ...show, portMaps, models };
}
