import { applyPlan } from '@/services/operations/applyPlan';
import { readShow } from '@/services/operations/readShow';
import {
  draftOf,
  pickController,
  pickPort,
  pickProtocol,
  pickRemote,
} from '@/services/wiring/draft';
import { planMove } from '@/services/wiring/planMove';
import { portsOf } from '@/services/wiring/ports';
import { createHttpClient } from '@/services/xlights/httpClient';
import { createReader } from '@/services/xlights/reader';
import { loadRecording, startStandIn } from '../../../tools/stand-in';

const running = [];
afterEach(() => Promise.all(running.splice(0).map((standIn) => standIn.stop())));

/** A stand-in for one test, and the app's client for it. */
export async function openDesktop(show = 'yard', clientOptions = {}) {
  const standIn = await startStandIn({
    show: typeof show === 'string' ? loadRecording(show) : show,
  });
  running.push(standIn);
  const client = createHttpClient({
    address: { host: standIn.host, port: standIn.port },
    timeoutMs: () => 20_000,
    pause: async () => {},
    ...clientOptions,
  });
  /** The show as it really is, whatever faults are set. */
  const truth = () => readShow(createReader(async (path) => standIn.read(path), standIn));
  const writes = () =>
    standIn.requests.filter((url) => url.startsWith('/setModelProperty')).map(decodeURIComponent);
  async function move(name, picks, options) {
    const show = await truth();
    const { plan, refusal } = planFor(show, name, picks);
    if (refusal) throw new Error(refusal.message);
    return applyPlan(client, show, plan, options);
  }
  return { standIn, client, truth, writes, move };
}

/** Picks in the order of the edit screen. */
export function draftFor(
  show,
  name,
  { controller, port, kind = 'pixel', protocol, remote, ...rest },
) {
  const model = show.models.get(name);
  let draft = draftOf(show, model);
  if (controller) draft = pickController(draft, controller);
  if (port) draft = pickPort(show, model, draft, { kind, number: port });
  if (protocol) draft = pickProtocol(show, model, draft, protocol);
  if (remote !== undefined) draft = pickRemote(show, model, draft, remote);
  return { ...draft, ...rest };
}

export const planFor = (show, name, picks) =>
  planMove(show, show.models.get(name), draftFor(show, name, picks));

export const controllerNamed = (show, name) => show.controllers.find((each) => each.name === name);

export const portOn = (show, controller, number, kind = 'pixel') =>
  portsOf(show, controllerNamed(show, controller)).find(
    (port) => port.kind === kind && port.number === number,
  );

/** The models that the port map lists on a port, in order. */
export const cable = (...where) =>
  portOn(...where)
    .models.filter(({ listed }) => listed)
    .map(({ modelName }) => modelName);

/** A recording with some models' attributes, or some replies, replaced. */
export function altered(name, models = {}, replies = {}) {
  const recording = { ...loadRecording(name), ...replies };
  for (const [model, { ControllerConnection, ...own }] of Object.entries(models)) {
    const url = `/getModel?model=${encodeURIComponent(model)}`;
    const old = JSON.parse(recording[url]);
    const connection = { ...old.ControllerConnection, ...ControllerConnection };
    recording[url] = JSON.stringify({ ...old, ...own, ControllerConnection: connection });
  }
  return recording;
}

export async function until(condition) {
  for (let turn = 0; turn < 3000 && !condition(); turn++)
    await new Promise((resolve) => setTimeout(resolve, 10));
  if (!condition()) throw new Error(`Never came true: ${condition}`);
}
