const DOWNLOAD_GRACE_MS = 60_000;
const PRINT_FRAME_ID = 'print-frame';

export async function shareCsv(fileName: string, csv: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([csv], { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

/** Prints from a frame of its own, which stays until the next print: dialogs outlive the call. */
export async function printPage(html: string): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: PRINT_FRAME_ID,
    title: 'Wiring sheet',
    srcdoc: html,
    onload: () => frame.contentWindow?.print(),
  });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  document.body.append(frame);
}
