import type { Change, Difference, Plan } from '@/types/edit';
import type { Show, Wiring } from '@/types/show';

/** Whether a model changed just as this write would change it, and not by someone's own edit. */
function caught({ field, wanted }: Difference, was: Wiring, is: Wiring): boolean {
  const place = (['controllerName', 'port'] as const).filter((other) => other !== field);
  if (place.some((other) => is[other] !== was[other])) return false;
  const hasChanged = is[field] !== was[field];
  // The same index is another protocol on another controller.
  if (field === 'protocol') return hasChanged;
  if (field !== 'chainAfter') return hasChanged && is[field] === wanted[field];
  // xLights drops a link that leads off the chain, and Beginning resets a hand-set channel.
  const wasReset = is.handSetChannel === '1' && was.handSetChannel !== '1';
  return wasReset || (hasChanged && [wanted.chainAfter, null].includes(is.chainAfter));
}

/** Puts back models that caught a write after a click on the desktop, and relinks their followers. */
export function strayChanges(plan: Plan, before: Show, now: Show, write: Difference): Change[] {
  const planned = new Set(plan.changes.map(({ model }) => model));
  const others = [...before.models.values()].flatMap(({ name, wiring: was }) => {
    const is = now.models.get(name)?.wiring;
    return is && !planned.has(name) ? [{ name, was, is }] : [];
  });
  const hit = others.filter(({ was, is }) => caught(write, was, is));
  const followers = others.filter(
    (other) =>
      !hit.includes(other) &&
      other.is.chainAfter === null &&
      hit.some(({ name }) => name === other.was.chainAfter),
  );
  return [...hit, ...followers].map(({ name, was }) => ({ model: name, from: was, to: was }));
}
