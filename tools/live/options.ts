import type { parseArgs } from 'node:util';
import { parseWholeNumber, searchable } from '@/utils/text';

const text = { type: 'string' } as const;
const flag = { type: 'boolean' } as const;

export const OPTIONS = {
  host: text,
  port: text,
  model: text,
  controller: text,
  'to-port': text,
  after: text,
  remote: text,
  protocol: text,
  'dmx-channel': text,
  moves: text,
  seed: text,
  yes: flag,
  help: flag,
} as const;

export type Options = ReturnType<typeof parseArgs<{ options: typeof OPTIONS }>>['values'];

export const USAGE = `Usage: npm run -s live -- COMMAND [--host H] [--port N]

  show     Print the controllers, models and groups as JSON.
  move     --model=M --controller=C --to-port=N [--after=X] [--remote=A|none]
           [--protocol=P] [--dmx-channel=N] [--yes]
           An empty --after= is the beginning. --yes accepts a change that can't be undone.
  upload   --controller=C [--yes]
           --yes uploads to an inactive controller.
  soak     --yes [--moves=100] [--seed=1]
           Make random moves and check each one. Use it on a copy of a show.`;

export function required(value: string | undefined, option: string): string {
  if (!value) throw new Error(`--${option} is missing.\n\n${USAGE}`);
  return value;
}

export function wholeNumber(value: string | undefined, option: string): number {
  const number = parseWholeNumber(required(value, option));
  if (number === null) throw new Error(`--${option} must be a whole number, not ${value}.`);
  return number;
}

/** Case, accents and spaces may differ from xLights' spelling, where only one name fits. */
export function named<T extends { name: string }>(
  typed: string,
  items: Iterable<T>,
  what: string,
): T {
  const alike = [...items].filter(({ name }) => searchable(name) === searchable(typed));
  const exact = alike.find(({ name }) => name === typed);
  if (exact) return exact;
  if (alike.length > 1)
    throw new Error(`"${typed}" could be ${alike.map(({ name }) => name).join(' or ')}.`);
  if (!alike[0]) throw new Error(`The show has no readable ${what} called "${typed}".`);
  return alike[0];
}
