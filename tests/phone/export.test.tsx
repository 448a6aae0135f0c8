import { beforeEach, expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { launchConnected, openController, see, tap } from './support/steps';

beforeEach(async () => {
  await launchConnected();
  await openController('Old Roof');
});

async function exportWiring() {
  jest.mocked(shareAsync).mockClear();
  await tap('Export wiring');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  return { file: new File(uri), options };
}

test('the share sheet gets a file with a line for each chained model (check 7)', async () => {
  const { file, options } = await exportWiring();
  const [, date] = /^Old-Roof-wiring-(\d{4}-\d\d-\d\d)\.csv$/.exec(file.name);
  expect(file.uri).toBe(Paths.cache.uri + file.name);
  expect(options).toEqual({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  expect([...(await file.bytes()).slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const text = await file.text();
  expect(text.trim().split('\r\n')).toEqual([
    `Old Roof,127.0.1.11,${date}`,
    'Port kind,Port number,Position,Model name,Start channel,Channels,Notes',
    'Pixel,1,1,Roof Left,1900,300,',
    'Pixel,1,2,Roof Right,2200,180,',
    'Pixel,2,1,Chimney,2410,90,',
  ]);

  const again = await exportWiring();
  expect((await again.file.text()).length).toBe(text.length);
});

test('a share sheet that fails says why', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No app takes this file.'));
  await tap('Export wiring');
  await see("Couldn't export the wiring. No app takes this file.");
});

test('the printer gets the same wiring as a page', async () => {
  await tap('Print wiring');
  await waitFor(() => expect(printAsync).toHaveBeenCalledTimes(1));
  const [{ html }] = jest.mocked(printAsync).mock.calls[0];
  expect(html).toMatch(/Old Roof · 127\.0\.1\.11.*Roof Left.*Roof Right.*Chimney.*Unused/s);
});

test('a failed print says why, and closing the print dialog is no failure', async () => {
  jest
    .mocked(printAsync)
    .mockRejectedValueOnce(new Error('No printer.'))
    .mockRejectedValueOnce(new Error('Printing did not complete'));
  await tap('Print wiring');
  await see("Couldn't print the wiring. No printer.");
  await tap('Print wiring');
  await exportWiring();
  expect(screen.queryByText(/did not complete/)).toBeNull();
});
