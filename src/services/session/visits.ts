import { controllerOf, findController } from '@/services/wiring/channels';
import { inNaturalOrder } from '@/utils/text';
import type { Session } from './Session';
import { namesOnController } from './ShowLoader';
import type { Item } from './snapshot';

// What each screen reads when it comes into view, the part that it draws first leading.

/** A model that was read this recently is not read again for the next screen. */
export const JUST_READ_MS = 3000;

/** A phone's screenful, asked for before a list has measured itself. */
export const FIRST_ROWS = 8;

const FRESH_FOR_EDIT_MS = 60_000;

const modelItem = (name: string): Item => ['model', name];

export const visitControllers = (session: Session): Promise<void> =>
  session.visit([session.cache.read('controllers')]);

export async function visitController(session: Session, name: string): Promise<void> {
  const { cache, loader } = session;
  if (!findController(cache.current.show, name)) return visitControllers(session);
  await session.visit([cache.read('portMap', name), cache.read('controllers')]);
  void loader.loadVisible(namesOnController(cache.current.show, name).map(modelItem), JUST_READ_MS);
}

export async function visitModels(session: Session): Promise<void> {
  const { cache, loader } = session;
  const isFirstVisit = cache.current.show.models.size === 0;
  const names = cache.read('modelNames').then((all) => {
    // The first rows are on their way while their names are being drawn.
    if (isFirstVisit)
      void loader.loadVisible(
        inNaturalOrder(all).slice(0, FIRST_ROWS).map(modelItem),
        JUST_READ_MS,
      );
  });
  await session.visit([names, cache.read('groupNames', '', 'visible')]);
}

export async function visitModel(session: Session, name: string): Promise<void> {
  const { cache } = session;
  const withPortMap = cache.read('model', name).then((model) => {
    const { show } = cache.current;
    const host = findController(show, controllerOf(show, model));
    return host && cache.read('portMap', host.name);
  });
  await session.visit([withPortMap]);
}

export async function visitGroup(session: Session, name: string): Promise<void> {
  await session.visit([session.cache.read('group', name)]);
}

/** An edit compares every model with how it stood before, so the whole show is brought up to date. */
export function visitEdit(session: Session, name: string): Promise<void> {
  session.loadBehind(Date.now() - FRESH_FOR_EDIT_MS);
  return visitModel(session, name);
}
