import { NOT_APPLIED } from '@/constants/messages';
import type { EditOutcome } from '@/types/edit';
import { messageOf } from '@/utils/failure';

export interface Account {
  title: string;
  lines: string[];
}

const listed = (heading: string, items: string[]): string[] =>
  items.length > 0 ? [`${heading}: ${items.join('; ')}.`] : [];

/** An edit's outcome in the user's words. */
export function describeOutcome(outcome: EditOutcome): Account {
  switch (outcome.kind) {
    case 'done':
      return { title: `${outcome.plan.summary}.`, lines: [] };
    case 'outdated':
      return {
        title: 'The wiring changed on the desktop.',
        lines: ['Nothing was written. Check the result as it would be now, then save again.'],
      };
    case 'outOfReach':
      return {
        title: `${outcome.model.name} is out of reach, so nothing was changed.`,
        lines: [
          "On the desktop, close any open dialog, set the Layout tab's Preview to All Models, and make sure that the show has at least one model group. Then save again.",
        ],
      };
    case 'notApplied':
      return {
        title: NOT_APPLIED,
        lines: [
          ...listed('When read back', outcome.differences),
          'Everything was put back as it was.',
        ],
      };
    case 'failed':
      return { title: 'Nothing was written.', lines: [messageOf(outcome.error)] };
    case 'unfinished': {
      const { error, differences, report } = outcome;
      return {
        title: error === null ? NOT_APPLIED : 'The change stopped part-way.',
        lines: [
          error === null ? 'It could not all be put back.' : messageOf(error),
          ...listed('When read back', differences),
          ...listed('Applied', report.applied.length > 0 ? report.applied : ['no wiring so far']),
          ...listed('Sent, but not confirmed', report.unconfirmed),
          ...listed('Still to do', report.remaining),
          'Save again to finish from where the desktop now stands.',
        ],
      };
    }
  }
}
