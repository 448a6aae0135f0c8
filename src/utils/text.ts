import { memoize } from './collections';

export const plural = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const listOf = (names: readonly string[]): string =>
  names.length < 2 ? names.join('') : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;

export const dotted = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(' · ');

export const capitalized = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Letters that Unicode does not split into a base and an accent, and phone keyboards' quotes. */
const LOOKALIKES: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};

function fold(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u200b-\u200d]/g, '')
    .replace(/[^\0-~]/g, (letter) => LOOKALIKES[letter] ?? letter);
}

/** A text in the form that `matcher` tests. Spaces go, so that `megatree` finds `Mega Tree`. */
export const searchable = (text: string): string => fold(text).replace(/\s+/g, '');

/** Tests for every word of the query, in any order, ignoring case and accents. */
export function matcher(query: string): (searchableText: string) => boolean {
  const words = fold(query).split(/\s+/).filter(Boolean);
  return (text) => words.every((word) => text.includes(word));
}

/** `Arch 2` before `Arch 10`. Sort keys, because Intl.Collator is slow on Hermes. */
export const inNaturalOrder = memoize((names: readonly string[]): string[] =>
  names
    .map((name) => ({ name, key: fold(name).replace(/\d+/g, (run) => run.padStart(12, '0')) }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({ name }) => name),
);

/** A whole number as people type it, with spaces or thousands separators; otherwise null. */
export function parseWholeNumber(text: string): number | null {
  const typed = text.normalize('NFKC').trim();
  return /^(\d{1,9}|\d{1,3}([, ]\d{3}){1,2})$/.test(typed)
    ? Number(typed.replace(/\D/g, ''))
    : null;
}
