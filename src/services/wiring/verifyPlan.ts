import type { Plan } from '@/types/edit';
import type { Show } from '@/types/show';
import { unique } from '@/utils/collections';
import { chainKey } from './chains';
import { controllerOf, findController } from './channels';
import { controllersOf, unmet } from './plan';
import { portsOf } from './ports';

/** Models that are assigned to a port of the controller and that an upload would leave out. */
export function leftOutOf(show: Show, controllerName: string): string[] {
  const controller = findController(show, controllerName);
  const entries = controller ? portsOf(show, controller).flatMap(({ models }) => models) : [];
  return unique(entries.filter(({ listed }) => !listed).map(({ modelName }) => modelName));
}

/** xLights can leave a model that it has relinked on start channel 1, off its controller. */
const notLaidOut = ({ changes }: Plan, after: Show): string[] =>
  changes.flatMap(({ model, to }) => {
    const typed = after.models.get(model)?.startChannel ?? '';
    const isOff = chainKey(to) !== null && !typed.startsWith(`!${to.controllerName}:`);
    return isOff
      ? [`${model} has the start channel ${typed}, not one on ${to.controllerName}`]
      : [];
  });

/** What is wrong with the show after a plan was written; empty for a verified edit. */
export function verifyPlan(plan: Plan, before: Show, after: Show): string[] {
  const wanted = [...plan.bystanders, ...plan.changes.map(({ model, to }) => [model, to] as const)];
  const wrong = [...unmet(after, wanted), ...notLaidOut(plan, after)];
  const { mustBeListed } = plan;
  if (wrong.length > 0 || mustBeListed === null) return wrong;

  const controllers = controllersOf(plan);
  const alreadyOut = new Set(controllers.flatMap((name) => leftOutOf(before, name)));
  const drifted = plan.changes.flatMap(({ model: name, to }) => {
    const [was, is] = [before.models.get(name), after.models.get(name)];
    const hasDrifted =
      to.handSetChannel !== null &&
      was &&
      is &&
      controllerOf(before, was) !== controllerOf(after, is);
    return hasDrifted ? [`${name} would fall on another controller's channels`] : [];
  });
  return controllers
    .flatMap((name) => leftOutOf(after, name))
    .filter((name) => mustBeListed.includes(name) || !alreadyOut.has(name))
    .map(
      (name) =>
        `${name} would be left out of the port map: its channels overlap another model's, or its controller has no room for them`,
    )
    .concat(drifted);
}
