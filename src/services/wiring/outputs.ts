import type { Controller, Show } from '@/types/show';
import { isSameList } from '@/utils/collections';
import { modelsOn } from './chains';
import { channelRange } from './labels';

const MULTICAST = 'MULTICAST';

const hasAddress = ({ ip }: Controller): boolean =>
  ip.trim() !== '' && ip.toUpperCase() !== MULTICAST;

/** Null unless the controller has a real address, which is then opened over http only. */
export const webAddressOf = (controller: Controller): string | null =>
  hasAddress(controller) && /^[\w.-]+(:\d+)?$/.test(controller.ip.trim())
    ? `http://${controller.ip.trim()}`
    : null;

export const sharersOf = (
  controllers: readonly Controller[],
  controller: Controller,
): Controller[] =>
  hasAddress(controller)
    ? controllers.filter(({ ip }) => ip.toLowerCase() === controller.ip.toLowerCase())
    : [];

/** Why an upload would reach the wrong controller, wait on a dialog or be sure to fail. */
export function whyNoUpload(
  controllers: readonly Controller[],
  controller: Controller,
): string | null {
  if (controller.isPlayer) return 'A player has no outputs to upload.';
  if (controller.ip.toUpperCase() === MULTICAST) {
    return 'Its address is MULTICAST, so xLights would stop and ask for one on the desktop. Upload from there.';
  }
  if (!hasAddress(controller)) return 'It has no network address to upload to.';
  if (!controller.capabilities) {
    return "xLights doesn't know its make and model, so it can't upload to it. Set them on the desktop.";
  }
  const [first] = sharersOf(controllers, controller);
  return first && first.name !== controller.name
    ? `It shares ${controller.ip} with ${first.name}, which would get the upload instead. Upload from the desktop.`
    : null;
}

/** Equal for two states of a show exactly when an upload would set the same outputs. */
function outputsFingerprint(show: Show, controller: Controller): string {
  const models = modelsOn(show, controller.name)
    .filter(({ wiring }) => wiring.port !== null)
    .map(({ name, wiring }) => JSON.stringify([name, wiring]).toLowerCase());
  return JSON.stringify([controller.startChannel, controller.endChannel, models.sort()]);
}

/**
 * For each controller whose outputs differ from what it last got, the fingerprint of what it got.
 * Undoing an edit brings that fingerprint back, and so clears the mark.
 */
export function markChangedOutputs(
  marks: ReadonlyMap<string, string>,
  before: Show,
  after: Show,
): Map<string, string> {
  // Spares the fingerprints of all the controllers whose models were not even read again.
  const isUntouched = (was: Controller, is: Controller): boolean =>
    channelRange(was) === channelRange(is) &&
    isSameList(modelsOn(before, was.name), modelsOn(after, is.name));
  const next = new Map<string, string>();
  for (const controller of after.controllers) {
    const old = before.controllers.find(({ name }) => name === controller.name);
    const hasOutputs = controller.ip !== '' && !controller.isPlayer;
    if (!hasOutputs || (!marks.has(controller.name) && old && isUntouched(old, controller)))
      continue;
    const uploaded = marks.get(controller.name) ?? (old && outputsFingerprint(before, old));
    if (uploaded && uploaded !== outputsFingerprint(after, controller)) {
      next.set(controller.name, uploaded);
    }
  }
  return next;
}
