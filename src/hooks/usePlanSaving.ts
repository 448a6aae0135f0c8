import { useEffect, useMemo, useState } from 'react';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useSession } from '@/contexts/SessionContext';
import { useRoutes } from '@/navigation/routes';
import { type Account, describeOutcome } from '@/services/operations/describeOutcome';
import { itemsOf, portMapItems } from '@/services/session/ShowLoader';
import type { Item, Snapshot } from '@/services/session/snapshot';
import { controllersOf, namesOnPorts, whyUnsafe } from '@/services/wiring/plan';
import { type PortPreview, previewPlan } from '@/services/wiring/preview';
import type { Plan } from '@/types/edit';
import type { Show } from '@/types/show';
import { toast } from './toast';
import { useEditsState } from './useEdits';
import { useItems } from './useVisibleItems';

interface PlanSaving {
  /** Null until every model on the plan's ports has been read. */
  preview: PortPreview[] | null;
  /** Why the last save did not go through. */
  account: Account | null;
  canSave: boolean;
  save: () => Promise<void>;
}

interface Request {
  snapshot: Snapshot;
  /** The user's picks. A new object means that they have looked at the result again. */
  picks: object;
  planFor: (show: Show) => Plan | null;
  /** The model whose protocol may change. */
  subject: string | null;
}

/** All that the user agrees to by saving. */
const resultOf = (show: Show, plan: Plan): string =>
  JSON.stringify([previewPlan(show, plan), plan.loss]);

/** An animation frame runs just before a paint, so a timer set there runs just after it. */
function afterPaint(action: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(action)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** Shows what a plan will do, and saves it only while that is still what it will do. */
export function usePlanSaving({ snapshot, picks, planFor, subject }: Request): PlanSaving {
  const { edits } = useSession();
  const navigation = useRoutes();
  const confirm = useConfirm();
  const isSaving = useEditsState(({ progress }) => progress !== null);
  const unfinished = useEditsState((state) => state.unfinished);
  const [seen, setSeen] = useState<{ picks: object; result: string } | null>(null);
  const [last, setLast] = useState<{
    picks: object;
    account: Account;
    isUnfinished: boolean;
  } | null>(null);
  const [isDone, setIsDone] = useState(false);

  const { show, failures } = snapshot;
  const plan = useMemo(() => planFor(show), [planFor, show]);
  const isUnread = ([kind, name]: Item): boolean =>
    !(kind === 'model' ? show.models : show.portMaps).has(name) && !failures[kind].has(name);
  const needed = [
    ...itemsOf('portMap', plan ? controllersOf(plan) : []),
    ...itemsOf('model', plan ? namesOnPorts(show, plan.ports) : []),
    // Only port maps say which controller a hand-set model is on, so the result waits for them all.
    ...portMapItems(show.controllers).filter(isUnread),
  ];
  useItems(needed);
  const isRead = snapshot.hasModelNames && !needed.some(isUnread);
  const preview = useMemo(
    () => (plan && isRead ? previewPlan(show, plan) : null),
    [show, plan, isRead],
  );
  if (plan && preview && seen?.picks !== picks) setSeen({ picks, result: resultOf(show, plan) });

  // Not usePreventRemove, which redraws the navigator. The dialog already covers iOS's back swipe.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (edits.store.getState().progress) event.preventDefault();
      }),
    [navigation, edits],
  );
  useEffect(() => {
    if (!isDone || isSaving) return;
    // The good news is painted before the screen behind this one is drawn again.
    return afterPaint(navigation.goBack);
  }, [isDone, isSaving, navigation]);

  const resumable = last?.isUnfinished && last.picks === picks ? unfinished?.edit.plan : undefined;

  function planOnWholeShow(whole: Show): Plan | null {
    const fresh = planFor(whole);
    const danger = fresh && whyUnsafe(whole, fresh, subject);
    if (danger) throw new Error(danger);
    return fresh && resultOf(whole, fresh) === seen?.result ? fresh : null;
  }

  async function save(): Promise<void> {
    if (!resumable && plan?.loss) {
      const question = {
        title: "This can't be undone",
        lines: [plan.loss],
        action: 'Move anyway',
        isRisky: true,
      };
      if (!(await confirm(question))) return;
    }
    const outcome = await edits.apply(resumable ? () => resumable : planOnWholeShow);
    if (!outcome) return;
    const account = describeOutcome(outcome);
    if (outcome.kind === 'done') {
      toast('good', account.title);
      return setIsDone(true);
    }
    if (outcome.kind === 'outdated') {
      const now = planFor(outcome.after);
      setSeen(now && { picks, result: resultOf(outcome.after, now) });
    }
    const isUnfinished =
      outcome.kind === 'unfinished' || (outcome.kind === 'failed' && resumable !== undefined);
    setLast({ picks, account, isUnfinished });
  }

  const hasWork =
    preview !== null && plan !== null && (plan.changes.length > 0 || unfinished !== null);
  return {
    preview,
    account: last?.account ?? null,
    canSave: !isSaving && !isDone && (resumable !== undefined || hasWork),
    save,
  };
}
