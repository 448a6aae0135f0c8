import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { messageOf } from '@/utils/failure';

/** The file has to outlive this call, since the receiving app reads it later. */
export async function shareCsv(fileName: string, csv: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  await file.write(csv);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export async function printPage(html: string): Promise<void> {
  await printAsync({ html }).catch((error: unknown) => {
    // iOS rejects when the user closes the print dialog.
    if (!/did not complete/i.test(messageOf(error))) throw error;
  });
}
