import { quote } from '../replies/json';
import { controllerAt, isPlayer } from '../rules/controllers';
import { isSubmodel } from '../rules/names';
import { parseCall, portMapUrl, type Call } from '../urls';
import type { Desktop } from './Desktop';
import type { Write } from './LayoutTab';

export interface Reply {
  status: number;
  body: string;
  isJson?: boolean;
  /** From the web server itself, which adds no CORS header: a browser sees a network error. */
  isBare?: boolean;
}

/** A reply, no answer at all, or a cut connection. */
export type Outcome = Reply | 'hang' | 'drop';
export type UploadResult = 'succeed' | 'fail' | 'hang' | 'drop';

/** What bends a single command. Without any, it runs as it was recorded. */
export interface Circumstances {
  version?: string;
  ignoreWrite?: boolean;
  upload?: (ip: string) => UploadResult | undefined;
}

const SIMULATED_VERSION = '2026.15';
const FIRST_TO_RELEASE = { year: 2026, release: 14 };

const text = (body: string, status = 200): Reply => ({ status, body });
const json = (body: string): Reply => ({ status: 200, body, isJson: true });
const UNKNOWN_MODEL = text('Unknown model.', 503);

export function runCommand(desktop: Desktop, call: Call, given: Circumstances = {}): Outcome {
  const version = given.version ?? desktop.show.recordedBody('/getVersion') ?? SIMULATED_VERSION;
  const read = (missing: Outcome, of = call): Outcome => {
    const body = desktop.show.read(of);
    return body === undefined ? missing : json(body);
  };
  switch (call.command) {
    case 'getVersion':
      return text(version);
    case 'getShowFolder':
      return text(quote(desktop.folder).slice(1, -1));
    case 'getControllers':
    case 'getModels':
    case 'getModel':
      return read(UNKNOWN_MODEL);
    case 'getControllerPortMap': {
      const ip = call.parameter('ip');
      if (!ip) return read('hang');
      const controller = controllerAt(desktop.show.current, ip);
      return controller ? read('hang', parseCall(portMapUrl(controller.name))) : 'hang';
    }
    case 'setModelProperty':
      return write(desktop, writeOf(call), version, given.ignoreWrite);
    case 'uploadController':
      return upload(desktop, call.parameter('ip'), given.upload);
    case 'saveLayout':
      desktop.saves++;
      return text('Layout and controller tab saved.');
    default:
      return { ...text('Could not process xLights Automation', 404), isBare: true };
  }
}

export const writeOf = ({ parameter }: Call): Write => ({
  model: parameter('model').trim(),
  key: parameter('key'),
  data: parameter('data'),
});

function write(desktop: Desktop, sent: Write, version: string, ignored = false): Reply {
  const { current } = desktop.show;
  const { model, key, data } = sent;
  const exists = current.models.has(model) || current.groups.has(model);
  if (!exists && !isSubmodel(current, model)) return UNKNOWN_MODEL;
  if (!key || !data) return text('Key or Data was empty.', 503);
  if (!ignored) {
    desktop.show.change((show) => desktop.layoutTab.write(show, sent, groupsRelease(version)));
  }
  return json('{"msg":"Set Model Property.","worked":"true"}');
}

function groupsRelease(version: string): boolean {
  const [year = 0, release = 0] = version.split('.').map((part) => parseInt(part, 10));
  return (year - FIRST_TO_RELEASE.year || release - FIRST_TO_RELEASE.release) >= 0;
}

function upload(desktop: Desktop, ip: string, decide: Circumstances['upload']): Outcome {
  const controller = controllerAt(desktop.show.current, ip);
  if (!controller) return text(`Controller not found '${ip}'`, 503);
  const failure = text(`Upload to controller '${ip}' failed.`, 503);
  if (!controller.capabilities || isPlayer(controller)) return failure;
  // xLights asks for an address in a dialog, and answers only when someone closes it.
  if (ip === 'MULTICAST') return 'hang';
  const result = decide?.(ip) ?? 'fail';
  if (result === 'succeed') return text(`Uploaded to controller '${ip}'`);
  return result === 'fail' ? failure : result;
}
