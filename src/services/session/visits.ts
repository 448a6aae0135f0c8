import { findController, hostOf } from '@/services/wiring/channels';
import { sleep } from '@/utils/time';
import type { Session } from './Session';
import { firstRows } from './ShowLoader';

// What each screen reads when it comes into view, the part that it draws first leading.

/** How long names wait for their rows. Drawing both at once is faster, and does not flicker. */
const FIRST_ROWS_PATIENCE_MS = 300;

const FRESH_FOR_EDIT_MS = 60_000;

export const visitControllers = (session: Session): Promise<void> =>
  session.visit([session.cache.read('controllers')]);

export async function visitController(session: Session, name: string): Promise<void> {
  const { cache } = session;
  if (!findController(cache.current.show, name)) return visitControllers(session);
  await session.visit([cache.read('portMap', name), cache.read('controllers')]);
}

export async function visitModels(session: Session): Promise<void> {
  const { cache, loader } = session;
  const isFirstVisit = !cache.current.hasModelNames;
  const withFirstRows = cache.read('modelNames').then((names) => {
    if (!isFirstVisit) return;
    const rows = loader.loadVisible(firstRows(names));
    void cache.holdWhile(Promise.race([rows, sleep(FIRST_ROWS_PATIENCE_MS)]));
  });
  await session.visit([withFirstRows, cache.read('groupNames', '', 'visible')]);
}

export async function visitModel(session: Session, name: string): Promise<void> {
  const { cache } = session;
  const withPortMap = cache.read('model', name).then((model) => {
    const host = hostOf(cache.current.show, model);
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
