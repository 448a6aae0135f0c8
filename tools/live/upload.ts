import { uploadOutputs } from '@/services/operations/uploadOutputs';
import type { DesktopClient } from '@/services/xlights/DesktopClient';
import { type Options, named, required } from './options';

export async function upload(client: DesktopClient, options: Options): Promise<string> {
  const typedName = required(options.controller, 'controller');
  const [{ folder }, { controllers }] = await Promise.all([
    client.getStatus(),
    client.getControllers(),
  ]);
  const controller = named(typedName, controllers, 'controller');
  if (!controller.active && !options.yes)
    throw new Error(`${controller.name} is inactive. Add --yes to upload anyway.`);

  const outcome = await uploadOutputs(client, folder, controller, (isSlow) => {
    if (isSlow) console.error('Still running. A dialog may be open on the desktop.');
  });
  if (outcome.kind !== 'uploaded') throw new Error(outcome.text);
  return outcome.text;
}
