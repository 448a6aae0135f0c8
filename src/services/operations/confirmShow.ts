import type { DesktopReader } from '@/services/xlights/DesktopClient';
import type { DesktopStatus } from '@/types/show';
import { DesktopError } from '@/utils/failure';

/** Throws unless the desktop still has this show open. Comes before every command. */
export async function confirmShow(
  reader: DesktopReader,
  folder: string | null,
): Promise<DesktopStatus> {
  const status = await reader.getStatus();
  if (status.folder !== folder) throw new DesktopError({ kind: 'showChanged' });
  return status;
}
