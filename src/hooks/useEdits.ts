import { useStore } from 'zustand';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useSession } from '@/contexts/SessionContext';
import { describeOutcome } from '@/services/operations/describeOutcome';
import type { EditsState } from '@/services/session/Edits';
import { reversed } from '@/services/wiring/plan';
import type { EditOutcome } from '@/types/edit';
import { toast, toastFailure } from './toast';

export const useEditsState = <T>(select: (state: EditsState) => T): T =>
  useStore(useSession().edits.store, select);

interface FollowUps {
  undo: () => Promise<void>;
  saveLayout: () => Promise<void>;
  finish: () => Promise<void>;
  abandon: () => Promise<void>;
}

/** What can be done after an edit, from any screen. */
export function useFollowUps(): FollowUps {
  const { edits } = useSession();
  const confirm = useConfirm();

  const report = (outcome: EditOutcome | null): void => {
    if (!outcome) return;
    const { title, lines } = describeOutcome(outcome);
    if (outcome.kind === 'done') return toast('good', title);
    const advice = [
      'Nothing was written. Check the ports, and move the model from where it is now.',
    ];
    void confirm({ title, lines: outcome.kind === 'outdated' ? advice : lines });
  };

  return {
    async undo() {
      const { undoable } = edits.store.getState();
      const question = {
        title: 'Undo the last change?',
        lines: [`${undoable?.summary}.`],
        action: 'Undo',
      };
      if (undoable && (await confirm(question)))
        report(await edits.apply(() => reversed(undoable), { isUndo: true }));
    },
    async saveLayout() {
      const lines = [
        'This also saves any other unsaved changes to the layout and controllers on the desktop.',
      ];
      if (!(await confirm({ title: 'Save the layout?', lines, action: 'Save layout' }))) return;
      await edits
        .saveLayout()
        .then(
          (text) => text !== null && toast('good', text),
          toastFailure('confirm that the layout was saved'),
        );
    },
    async finish() {
      const { unfinished } = edits.store.getState();
      if (unfinished && (await confirm({ ...unfinished.account, action: 'Finish' }))) {
        report(await edits.apply(() => unfinished.edit.plan));
      }
    },
    async abandon() {
      const lines = [
        'The show stays part-way through the change, so a chain may be broken until you repair it.',
      ];
      if (
        await confirm({ title: 'Leave it unfinished?', lines, action: 'Leave it', isRisky: true })
      )
        edits.abandon();
    },
  };
}
