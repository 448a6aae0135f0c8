import { plural } from './text';

export const sleep = (ms: number): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, ms));

const twoDigits = (value: number): string => String(value).padStart(2, '0');

const CLOCK = new Intl.DateTimeFormat([], { hour: 'numeric', minute: '2-digit' });

export const formatClock = (time: number): string => CLOCK.format(time);

/** The phone's own date: at night, UTC is often a day off. */
export const formatDate = (date: Date): string =>
  `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;

export function formatElapsed(ms: number): string {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  return `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;
}

export function formatAge(ms: number): string {
  const minutes = Math.floor(ms / 60_000);
  if (minutes < 1) return 'less than a minute ago';
  return `${minutes < 120 ? plural(minutes, 'minute') : plural(Math.floor(minutes / 60), 'hour')} ago`;
}
