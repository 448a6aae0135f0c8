import { whyNoUpload } from '@/services/wiring/outputs';
import type { DesktopClient, SlowListener } from '@/services/xlights/DesktopClient';
import { answersHttp } from '@/services/xlights/http';
import type { Controller } from '@/types/show';
import { failureOf, messageOf } from '@/utils/failure';
import { confirmShow } from './confirmShow';

export interface UploadOutcome {
  /** `notSent` never left the phone; `unknown` left it and got no reply. */
  kind: 'uploaded' | 'failed' | 'unknown' | 'notSent';
  /** The desktop's own words, where it answered. */
  text: string;
}

const CONTROLLER_TIMEOUT_MS = 3000;

/** Judged on a fresh read, since addresses and their order decide where an upload goes. */
async function checkTarget(
  client: DesktopClient,
  folder: string | null,
  confirmed: Controller,
): Promise<string | null> {
  const [, { controllers, unreadable }] = await Promise.all([
    confirmShow(client, folder),
    client.getControllers(),
  ]);
  const current = controllers.find(({ name }) => name === confirmed.name);
  if (!current) return `${confirmed.name} is no longer in the show.`;
  if (current.ip !== confirmed.ip)
    return `The address of ${confirmed.name} has changed to ${current.ip || 'none'}.`;
  const rival = unreadable.find(
    ({ ip }) => ip === null || ip.toLowerCase() === current.ip.toLowerCase(),
  );
  if (rival)
    return `The ${rival.name} couldn't be read and may have the same address. Upload from the desktop.`;
  return whyNoUpload(controllers, current);
}

export async function uploadOutputs(
  client: DesktopClient,
  folder: string | null,
  controller: Controller,
  onSlow: SlowListener,
): Promise<UploadOutcome> {
  const obstacle = await checkTarget(client, folder, controller).catch(messageOf);
  if (obstacle !== null) return { kind: 'notSent', text: obstacle };
  try {
    return { kind: 'uploaded', text: await client.upload(controller.ip, onSlow) };
  } catch (error) {
    const failure = failureOf(error);
    if (failure?.kind === 'http') {
      return { kind: 'failed', text: failure.status === 503 ? failure.body : messageOf(error) };
    }
    return {
      kind: 'unknown',
      text: `Outcome unknown: the desktop's reply was lost. The upload may or may not have reached ${controller.name}, so check its web interface before you upload again.`,
    };
  }
}

export const reachesController = ({ ip }: Controller): Promise<boolean> =>
  answersHttp(ip.trim(), CONTROLLER_TIMEOUT_MS);

/** xLights gives no reason for a failure; whether the phone reaches the controller is a clue. */
export async function suggestCause(controller: Controller): Promise<string> {
  const { ip } = controller;
  return (await reachesController(controller))
    ? `This phone does reach ${ip}, so it has power and a cable. Check its make, model and FPP proxy in xLights, and that the desktop reaches it too.`
    : `This phone can't reach ${ip} either. Check the controller's power and cable. If it sits behind an FPP proxy, check that one instead.`;
}
