import { isPresent, uniqueBy } from '@/utils/collections';

// A port speaks one protocol, and feeds either smart remotes or lights, never both.

/** Each protocol once, as first spelled. More than one is a fault. */
export const distinctProtocols = (protocols: (string | null | undefined)[]): string[] =>
  uniqueBy(protocols.filter(isPresent), (name) => name.toLowerCase());

/** The models on no remote, if others on their port are on one. */
export function directAmongRemotes<T extends { smartRemote: string | null }>(entries: T[]): T[] {
  const direct = entries.filter(({ smartRemote }) => smartRemote === null);
  return direct.length < entries.length ? direct : [];
}
