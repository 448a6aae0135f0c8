import { useStore } from 'zustand';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useSession } from '@/contexts/SessionContext';
import type { UploadOutcome } from '@/services/operations/uploadOutputs';
import type { Upload, UploadsState } from '@/services/session/Uploads';
import { leftOutOf } from '@/services/wiring/verifyPlan';
import type { Controller } from '@/types/show';
import { listOf, plural } from '@/utils/text';
import { toast, type Tone } from './toast';

export const UPLOAD_TONES: Record<UploadOutcome['kind'], Tone> = {
  uploaded: 'good',
  failed: 'bad',
  unknown: 'warn',
  notSent: 'warn',
};

export const useUploads = (): UploadsState => useStore(useSession().uploads.store);

export const useUpload = (controller: string): Upload | undefined =>
  useStore(useSession().uploads.store, (uploads) => uploads.get(controller));

/** Asks first, then uploads to each controller in turn. */
export function useStartUploads(): (controllers: Controller[]) => Promise<void> {
  const { uploads, cache, loader } = useSession();
  const confirm = useConfirm();

  return async (controllers) => {
    // The question names the models that would be left out, so they have to be known first.
    await loader.loadUnlisted(controllers.map(({ name }) => name)).catch(() => undefined);
    const { show } = cache.current;
    const lines = controllers.map(({ name, ip, active }) => {
      const leftOut = leftOutOf(show, name);
      return [
        `${name} at ${ip}.`,
        !active && 'It is inactive in xLights.',
        leftOut.length > 0 && `Overlapping channels will leave out ${listOf(leftOut)}.`,
      ]
        .filter(Boolean)
        .join(' ');
    });
    const isConfirmed = await confirm({
      title:
        controllers.length === 1
          ? 'Upload outputs?'
          : `Upload to ${plural(controllers.length, 'controller')}?`,
      lines: [...lines, 'This replaces the port settings on the controller with those in xLights.'],
      action: controllers.every(({ active }) => active) ? 'Upload' : 'Upload anyway',
    });
    if (!isConfirmed || cache.current.show.folder !== show.folder) return;
    await Promise.all(
      controllers.map(async (controller) => {
        const outcome = await uploads.start(controller);
        if (outcome) toast(UPLOAD_TONES[outcome.kind], outcome.text);
      }),
    );
  };
}
