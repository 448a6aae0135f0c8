import { parse } from 'papaparse';
import { portsOf } from '@/services/wiring/ports';
import { wiringSheet } from '@/services/wiring/sheet';
import { controllerNamed, openDesktop } from './support/desktop';

const LATE_EVENING = new Date(2027, 11, 24, 23, 30);

async function sheetOf(name, controllerName, rename) {
  const { standIn, truth } = await openDesktop(name);
  if (rename) standIn.desktop.rename(...rename);
  const show = await truth();
  const controller = controllerNamed(show, controllerName);
  const sheet = wiringSheet(controller, portsOf(show, controller), LATE_EVENING);
  return { ...sheet, rows: parse(sheet.csv, { skipEmptyLines: true }).data };
}

it('has a header, then one line for each chain entry, on an inactive controller too', async () => {
  expect((await sheetOf('yard', 'Porch')).rows).toEqual([
    ['Porch', '127.0.1.13', '2027-12-24'],
    ['Port kind', 'Port number', 'Position', 'Model name', 'Start channel', 'Channels', 'Notes'],
    ['Pixel', '1', '1', 'Porch Rail', '4670', '150', ''],
  ]);
  expect((await sheetOf('yard', 'Spare')).rows).toHaveLength(2);
});

it('keeps names as text, and says what the screen says', async () => {
  const { rows, csv, html, fileName } = await sheetOf('awkward', 'Façade & Gate #1');
  expect(rows.map((row) => row[3])).toEqual(
    expect.arrayContaining(["'=SUM(A1)", "'-Left", '<b>Bold', 'Étoile de Noël', '星']),
  );
  expect(rows).toContainEqual([
    'Pixel',
    '7',
    '2',
    'Both First 1',
    '421',
    '',
    'left out of the port map',
  ]);
  expect(csv.startsWith('\ufeff')).toBe(true);
  expect(html).toContain('&lt;b&gt;Bold');
  expect(html).not.toContain('<b>');
  expect(fileName).toBe('Facade-Gate-1-wiring-2027-12-24.csv');
});

it.each([
  ['Rail, "left"', 'Rail, "left"'],
  ['007', "'007"],
  ['1-2', "'1-2"],
  ['@Home', "'@Home"],
])('writes the name %s as %s', async (name, cell) => {
  expect((await sheetOf('yard', 'Porch', ['Porch Rail', name])).rows[2][3]).toBe(cell);
});
