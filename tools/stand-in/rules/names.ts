import { indexByName, type Show } from '../show/types';
import { layOut } from './layout';

/** Renames a model or group, and everything that refers to it. */
export function rename(show: Show, from: string, to: string): void {
  const renamed = show.models.get(from) ?? show.groups.get(from);
  if (!renamed) throw new Error(`The show has no model or group "${from}".`);
  if (show.models.has(to) || show.groups.has(to)) throw new Error(`"${to}" is taken.`);
  renamed.name = to;
  for (const model of show.models.values()) {
    if (model.link === `>${from}`) model.link = `>${to}`;
    const { startChannel } = model;
    if (/^[@<>]/.test(startChannel) && startChannel.startsWith(`${from}:`, 1)) {
      model.startChannel = startChannel[0] + to + startChannel.slice(1 + from.length);
    }
  }
  for (const group of show.groups.values()) {
    group.members = group.members.map((member) =>
      isPartOf(member, from) ? to + member.slice(from.length) : member,
    );
  }
  show.models = indexByName([...show.models.values()]);
  show.groups = indexByName([...show.groups.values()]);
  layOut(show);
}

/** Deletes a model or group. Its chain is left broken, like any other. */
export function remove(show: Show, name: string): void {
  const removed = show.models.get(name);
  if (!show.models.delete(name) && !show.groups.delete(name)) {
    throw new Error(`The show has no model or group "${name}".`);
  }
  for (const model of show.models.values()) {
    if (removed && model.startChannel === `>${name}:1`) model.startChannel = removed.startChannel;
  }
  for (const group of show.groups.values()) {
    group.members = group.members.filter((member) => !isPartOf(member, name));
  }
  layOut(show);
}

/** Submodels appear in no list, so only those that a group names are known. */
export function isSubmodel(show: Show, name: string): boolean {
  const [parent = '', part] = name.split('/');
  if (part === undefined || !show.models.has(parent)) return false;
  return [...show.groups.values()].some(({ members }) => members.includes(name));
}

const isPartOf = (member: string, name: string): boolean =>
  member === name || member.startsWith(`${name}/`);
