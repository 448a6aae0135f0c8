import { NOT_REPORTED } from '@/constants/messages';
import { absoluteStart, controllerOf, findController } from '@/services/wiring/channels';
import { resolveMember } from '@/services/wiring/groups';
import { placeName } from '@/services/wiring/labels';
import { portOf } from '@/services/wiring/strings';
import { failureOf } from '@/utils/failure';
import { dotted, plural } from '@/utils/text';
import { problemsOf } from './problems';
import type { Snapshot } from './snapshot';

/** Plain values only, so that a row is redrawn only when its words change. */
export interface RowContent {
  title: string;
  /** Null for a row that leads nowhere. */
  screen: 'Model' | 'Group' | null;
  target: string;
  first: string;
  second: string | null;
  isRead: boolean;
  hasProblem: boolean;
}

const whyUnread = (failure: unknown): string =>
  !failure
    ? 'Not read yet'
    : failureOf(failure)?.kind === 'missing'
      ? 'No longer in the show'
      : "Couldn't be read";

export function modelRow(snapshot: Snapshot, name: string): RowContent {
  const { show, failures } = snapshot;
  const model = show.models.get(name);
  const row = { title: name, screen: 'Model', target: name } as const;
  if (!model)
    return {
      ...row,
      first: whyUnread(failures.model.get(name)),
      second: '',
      isRead: false,
      hasProblem: false,
    };

  const controller = controllerOf(show, model);
  const { handSetChannel } = model.wiring;
  return {
    ...row,
    first: placeName(
      controller ?? (handSetChannel === null ? null : 'Hand-set channel'),
      portOf(model.wiring),
    ),
    second: dotted(
      model.type,
      `Start ${absoluteStart(show, name) ?? model.startChannel ?? NOT_REPORTED}`,
    ),
    isRead: true,
    hasProblem: problemsOf(snapshot, findController(show, controller)).some(({ models }) =>
      models.includes(name),
    ),
  };
}

export function groupRow({ show, failures }: Snapshot, name: string): RowContent {
  const group = show.groups.get(name);
  return {
    title: name,
    screen: 'Group',
    target: name,
    first: group ? plural(group.members.length, 'member') : whyUnread(failures.group.get(name)),
    second: null,
    isRead: group !== undefined,
    hasProblem: false,
  };
}

export function memberRow(snapshot: Snapshot, label: string): RowContent {
  const { kind, target } = resolveMember(snapshot.show, label);
  switch (kind) {
    case 'model':
      return modelRow(snapshot, target);
    case 'submodel':
      return { ...modelRow(snapshot, target), title: label, second: `Part of ${target}` };
    case 'group':
      return { ...groupRow(snapshot, target), second: 'Group' };
    case 'missing':
      return {
        title: label,
        screen: null,
        target,
        first: 'Not in the show',
        second: null,
        isRead: false,
        hasProblem: false,
      };
  }
}
