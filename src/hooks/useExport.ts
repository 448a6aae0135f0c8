import { useSession } from '@/contexts/SessionContext';
import { printPage, shareCsv } from '@/services/device/share';
import { portsOf } from '@/services/wiring/ports';
import { wiringSheet } from '@/services/wiring/sheet';
import type { Controller } from '@/types/show';
import { toastFailure } from './toast';

interface Export {
  share: () => void;
  print: () => void;
}

export function useExport(controller: Controller): Export {
  const { cache } = useSession();
  const sheet = (): ReturnType<typeof wiringSheet> =>
    wiringSheet(controller, portsOf(cache.drawable.show, controller), new Date());
  return {
    share() {
      const { fileName, csv } = sheet();
      shareCsv(fileName, csv).catch(toastFailure('export the wiring'));
    },
    print: () => void printPage(sheet().html).catch(toastFailure('print the wiring')),
  };
}
