import escapeHtml from 'escape-html';
import Papa from 'papaparse';
import type { Controller } from '@/types/show';
import { dotted } from '@/utils/text';
import { formatDate } from '@/utils/time';
import { PORT_KIND_NAMES, stringAndRemote } from './labels';
import type { ChainEntry, Port } from './ports';

export interface Sheet {
  fileName: string;
  csv: string;
  html: string;
}

type Row = (string | number | null)[];

const COLUMNS = [
  'Port kind',
  'Port number',
  'Position',
  'Model name',
  'Start channel',
  'Channels',
  'Notes',
];

/** What a spreadsheet would turn into a formula, a number or a date, such as `=A1`, `007`, `1-2`. */
const NOT_READ_AS_TEXT = /^\s*[=+\-@]|^[\t\r]|^\d+([-/.,:e]\d+)?%?$/i;

const notesOn = (entry: ChainEntry): string =>
  dotted(stringAndRemote(entry), !entry.listed && 'left out of the port map');

const rowsOf = ({ kind, number, models }: Port): Row[] =>
  models.map((entry) => [
    PORT_KIND_NAMES[kind],
    number,
    entry.position,
    entry.modelName,
    entry.startChannel,
    entry.listed?.channels ?? null,
    notesOn(entry),
  ]);

const PAGE_STYLE = `
  @page { margin: 15mm }
  body { font: 11pt sans-serif; color: #000; background: #fff }
  table { width: 100%; border-collapse: collapse }
  th, td { padding: 3pt 6pt; border-bottom: 1px solid #999; text-align: left }
  td:nth-child(4), .title { white-space: pre-wrap; overflow-wrap: anywhere }
  tr { break-inside: avoid }
  table + table { break-before: page }
  .title { font-size: 14pt; border-bottom: 2px solid #000 }`;

/** Few enough for a sheet of A4 or Letter, also where some names wrap. */
const ROWS_PER_PAGE = 28;

const htmlRow = (tag: 'td' | 'th', row: Row): string =>
  `<tr>${row.map((cell) => `<${tag}>${escapeHtml(String(cell ?? ''))}</${tag}>`).join('')}</tr>`;

/** One table a page, because iOS does not repeat a table's head when it prints. */
function toPage(header: string[], ports: Port[]): string {
  const title = escapeHtml(dotted(...header));
  const rows = ports.flatMap((port) =>
    port.models.length > 0
      ? rowsOf(port)
      : [[PORT_KIND_NAMES[port.kind], port.number, null, 'Unused', null, null, null]],
  );
  const head = `<thead><tr><th class="title" colspan="${COLUMNS.length}">${title}</th></tr>${htmlRow('th', COLUMNS)}</thead>`;
  const tables = Array.from(
    { length: Math.max(1, Math.ceil(rows.length / ROWS_PER_PAGE)) },
    (_, page) => {
      const body = rows
        .slice(page * ROWS_PER_PAGE, (page + 1) * ROWS_PER_PAGE)
        .map((row) => htmlRow('td', row));
      return `<table>${head}<tbody>${body.join('')}</tbody></table>`;
    },
  );
  return `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${title}</title><style>${PAGE_STYLE}</style></head><body>${tables.join('')}</body></html>`;
}

function safeFileName(name: string): string {
  const plain = name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, 60)
    .replace(/^-|-$/g, '');
  return plain || 'controller';
}

export function wiringSheet(controller: Controller, ports: Port[], now: Date): Sheet {
  const date = formatDate(now);
  const header = [controller.name, controller.ip, date];
  const table = Papa.unparse([header, COLUMNS, ...ports.flatMap(rowsOf)], {
    escapeFormulae: NOT_READ_AS_TEXT,
  });
  return {
    fileName: `${safeFileName(controller.name)}-wiring-${date}.csv`,
    // The byte order mark is what makes Excel read accents.
    csv: `\ufeff${table}\r\n`,
    html: toPage(header, ports),
  };
}
