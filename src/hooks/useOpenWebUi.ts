import { WEB_UI_UNREACHABLE } from '@/constants/messages';
import { useRoutes } from '@/navigation/routes';
import { openInNewTab } from '@/services/device/webUi';
import { reachesController } from '@/services/operations/uploadOutputs';
import { webAddressOf } from '@/services/wiring/outputs';
import type { Controller } from '@/types/show';
import { toast } from './toast';

/** Null for a controller without a real address. */
export function useOpenWebUi(controller: Controller): (() => void) | null {
  const navigation = useRoutes();
  const url = webAddressOf(controller);
  if (url === null) return null;
  return () => {
    if (!openInNewTab) return navigation.navigate('ControllerWeb', { name: controller.name, url });
    // A tab has to open within the tap, and cannot say whether its page loaded.
    openInNewTab(url);
    void reachesController(controller).then(
      (isThere) => isThere || toast('bad', WEB_UI_UNREACHABLE),
    );
  };
}
