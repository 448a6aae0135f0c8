import { controllerNamed } from '../rules/controllers';
import { isSubmodel } from '../rules/names';
import { byBytes, type Show } from '../show/types';
import type { Call } from '../urls';
import { array, quote } from './json';
import { groupReply, modelReply } from './modelReply';
import { portMapReply } from './portMapReply';

/** The body of a read, drawn from the simulated show. Undefined when its subject is unknown. */
export function renderRead(show: Show, call: Call, recorded = ''): string | undefined {
  switch (call.command) {
    case 'getControllers':
      return withCurrentRanges(show, recorded);
    case 'getControllerPortMap': {
      const controller = controllerNamed(show, call.parameter('name').trim());
      return controller && portMapReply(show, controller);
    }
    case 'getModels':
      return namesReply(show, call);
    case 'getModel':
      return attributesReply(show, call.parameter('model').trim());
    default:
      return undefined;
  }
}

/** Ranges are all that a model's write can change about controllers. */
function withCurrentRanges(show: Show, recorded: string): string {
  let index = 0;
  return recorded.replace(/"startchannel":\s*-?\d+,\s*"channels":\s*\d+/g, (range) => {
    const controller = show.controllers[index++];
    if (!controller) return range;
    return `"startchannel":${controller.start},"channels":${controller.channels}`;
  });
}

function namesReply(show: Show, { parameter }: Call): string {
  const models = parameter('models') === 'false' ? [] : [...show.models.keys()];
  const groups = parameter('groups') === 'false' ? [] : [...show.groups.keys()];
  return array([...models, ...groups].sort(byBytes).map(quote));
}

function attributesReply(show: Show, name: string): string | undefined {
  const model = show.models.get(name);
  if (model) return modelReply(show, model);
  const group = show.groups.get(name);
  if (group) return groupReply(group);
  return isSubmodel(show, name) ? '{}' : undefined;
}
