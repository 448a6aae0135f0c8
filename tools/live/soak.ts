import { applyPlan } from '@/services/operations/applyPlan';
import { describeOutcome } from '@/services/operations/describeOutcome';
import { readShow } from '@/services/operations/readShow';
import { reversed } from '@/services/wiring/plan';
import { portOf } from '@/services/wiring/strings';
import type { DesktopClient } from '@/services/xlights/DesktopClient';
import type { EditOutcome } from '@/types/edit';
import { auditMove, auditUnchanged } from './audit';
import { type Options, wholeNumber } from './options';
import { type Move, randomMove, seededChooser } from './randomMove';

/** The kinds of move that one move counts as. */
export function kindsOf({ model: { wiring, strings }, draft, plan }: Move): string[] {
  const kinds = {
    [`to ${draft.port?.kind}`]: true,
    'to another controller':
      wiring.controllerName !== null && wiring.controllerName !== draft.controllerName,
    'relinking others': plan.changes.length > 1,
    'multi-string': strings > 1 && draft.port?.kind === 'pixel',
    'remote changed': wiring.smartRemote !== draft.smartRemote,
    'protocol changed': portOf(wiring) !== null && wiring.protocol !== draft.protocol,
    unassigned: wiring.controllerName === null && wiring.handSetChannel === null,
    'hand-set': wiring.handSetChannel !== null,
  };
  return Object.keys(kinds).filter((kind) => kinds[kind]);
}

/** Makes random moves through the app's code, undoes some, and audits the show after each. */
export async function soak(client: DesktopClient, options: Options): Promise<string> {
  if (!options.yes)
    throw new Error('soak rewires the open show at random. Open a copy, then add --yes.');
  const wanted = wholeNumber(options.moves ?? '100', 'moves');
  const choose = seededChooser(wholeNumber(options.seed ?? '1', 'seed'));
  const tally = new Map<string, number>();
  const count = (what: string): unknown => tally.set(what, (tally.get(what) ?? 0) + 1);
  const check = (move: Move, outcome: EditOutcome, faults: string[]): void => {
    const { title, lines } = describeOutcome(outcome);
    console.error(
      [title, ...lines, outcome.kind === 'done' ? '' : JSON.stringify(move.draft)].join(' ').trim(),
    );
    if (faults.length > 0) throw new Error([JSON.stringify(move.draft), ...faults].join('\n'));
  };

  let show = await readShow(client);
  for (let attempt = 0; (tally.get('moved') ?? 0) < wanted; attempt++) {
    if (attempt > 10 * wanted) throw new Error('Too few moves succeed.');
    const before = show;
    const move = randomMove(before, choose);
    const outcome = await applyPlan(client, before, move.plan);
    show = await readShow(client);
    if (outcome.kind !== 'done') {
      check(move, outcome, auditUnchanged(before, show));
      count(outcome.kind);
      continue;
    }
    check(move, outcome, auditMove(before, show, move.draft));
    ['moved', ...kindsOf(move)].forEach(count);

    // Models of the rarer kinds go home again, so that they stay in play.
    const isRare = kindsOf(move).some((kind) => kind === 'unassigned' || kind === 'hand-set');
    if (move.plan.loss === null && (isRare || choose([true, false, false]))) {
      const undoing = await applyPlan(client, show, reversed(move.plan));
      show = await readShow(client);
      check(move, undoing, auditUnchanged(before, show));
      count('undone');
    }
  }
  return [...tally].map(([what, times]) => `${what}: ${times}`).join('\n');
}
