import type { Snapshot } from './snapshot';
import { checkController, type Problem } from '@/services/wiring/checks';
import type { Controller } from '@/types/show';
import { memoize } from '@/utils/collections';

const checkedIn = memoize((_snapshot: Snapshot) => new Map<string, Problem[]>());

/** Worked out once a snapshot, and only for the controllers that something on screen asks about. */
export function problemsOf(snapshot: Snapshot, controller: Controller | undefined): Problem[] {
  if (!controller) return [];
  const checked = checkedIn(snapshot);
  const problems =
    checked.get(controller.name) ?? checkController(snapshot.show, controller, snapshot.isComplete);
  checked.set(controller.name, problems);
  return problems;
}

export const troubledModels = memoize(
  (snapshot: Snapshot) =>
    new Set(
      snapshot.show.controllers.flatMap((controller) =>
        problemsOf(snapshot, controller).flatMap(({ models }) => models),
      ),
    ),
);
