import { describeDifference } from '@/services/wiring/differences';
import { previewsOf } from '@/services/wiring/groups';
import { controllersOf, stillFits, unmet } from '@/services/wiring/plan';
import { strayChanges } from '@/services/wiring/strays';
import { verifyPlan } from '@/services/wiring/verifyPlan';
import type { DesktopClient, DesktopEditor } from '@/services/xlights/DesktopClient';
import type { EditOutcome, EditProgress, Plan, Proofs, Unfinished } from '@/types/edit';
import type { Show } from '@/types/show';
import { isSame, uniqueBy } from '@/utils/collections';
import { DesktopError } from '@/utils/failure';
import { supportFor } from '@/utils/version';
import { confirmShow } from './confirmShow';
import { readShow, rereadParts } from './readShow';
import { Rewirer, type Setback } from './Rewirer';

export interface ApplyOptions {
  /** An earlier edit that stopped part-way. It is finished if its plan is the one given. */
  unfinished?: Unfinished | null;
  onProgress?: (progress: EditProgress) => void;
  onSlow?: (isSlow: boolean) => void;
}

/** One attempt at a plan: all of it, none of it, or an exact account. */
class Edit {
  private readonly editor: DesktopEditor;
  private readonly rewirer: Rewirer;
  private readonly proofs: Proofs;
  private readonly earlier: Unfinished | null;
  private readonly isResumed: boolean;
  private readonly onProgress: (progress: EditProgress) => void;
  private plan: Plan;
  private show: Show;
  private faults: string[] = [];

  constructor(editor: DesktopEditor, show: Show, plan: Plan, options: ApplyOptions) {
    this.editor = editor;
    this.show = show;
    this.plan = plan;
    this.earlier = options.unfinished ?? null;
    this.isResumed = this.earlier?.plan === plan;
    this.proofs = this.earlier?.proofs ?? { sent: null, marked: new Map() };
    this.rewirer = new Rewirer(editor, this.proofs);
    this.onProgress = options.onProgress ?? (() => undefined);
  }

  async run(): Promise<EditOutcome> {
    try {
      this.onProgress({ text: 'Checking the desktop', done: 0 });
      await this.catchUp();
      if (!stillFits(this.show, this.plan, this.isResumed))
        return { kind: 'outdated', after: this.show };
      this.rewirer.noteAll(this.show, this.plan.changes);

      const setback = (await this.checkReach()) ?? (await this.write());
      if (setback) return await this.putBack(setback);

      this.onProgress({ text: 'Reading it back', done: 0.9 });
      const after = await this.readBack();
      this.faults = verifyPlan(this.plan, this.before, after);
      if (this.faults.length > 0) return await this.putBack(null);
      if (this.proofs.marked.size > 0) return this.unfinished(null);
      return { kind: 'done', plan: this.plan, before: this.before, after };
    } catch (error) {
      if (
        !this.rewirer.hasWritten &&
        (this.earlier || (!this.proofs.sent && this.proofs.marked.size === 0))
      ) {
        return { kind: 'failed', error };
      }
      return this.unfinished(error);
    }
  }

  /** The show before the first attempt. */
  private get before(): Show {
    return this.earlier?.before ?? this.show;
  }

  private get involved(): string[] {
    return [...this.plan.changes.map(({ model }) => model), ...this.plan.bystanders.keys()];
  }

  /** Rereads what the plan rests on, and the whole show if any of that has changed. */
  private async catchUp(): Promise<void> {
    const { editor, show } = this;
    const ports = controllersOf(this.plan);
    // A port map is asked for only once its controller is known to be there still.
    const reread = editor
      .getControllers()
      .then(({ controllers }) =>
        isSame(controllers, show.controllers) && !this.earlier
          ? rereadParts(editor, show, ports, this.involved)
          : null,
      );
    const [fresh, modelNames, groupNames] = await Promise.all([
      reread,
      editor.getModelNames(),
      editor.getGroupNames(),
      confirmShow(editor, show.folder).then(({ version }) => {
        if (supportFor(version) !== 'full') throw new DesktopError({ kind: 'tooOld', version });
      }),
    ]);
    const partsOf = ({ portMaps, models }: Show): unknown => [
      ports.map((name) => portMaps.get(name)),
      this.involved.map((name) => models.get(name)?.wiring),
    ];
    if (
      fresh &&
      isSame(modelNames, show.modelNames) &&
      isSame(groupNames, show.groupNames) &&
      isSame(partsOf(fresh), partsOf(show))
    ) {
      this.show = fresh;
      return;
    }
    this.onProgress({ text: 'Reading the show again', done: 0.05 });
    if (this.earlier) await this.rewirer.claims.withdrawProofs(this.earlier.before);
    this.show = await readShow(editor);
  }

  /** Models of the same previews are in reach together, and the first claim precedes any write. */
  private async checkReach(): Promise<Setback | null> {
    const samples = uniqueBy(this.plan.changes, ({ model }) =>
      previewsOf(this.show, model).join('\n'),
    );
    for (const change of samples.slice(1)) {
      this.onProgress({ text: `Reaching ${change.model}`, done: 0.1 });
      const model = await this.editor.getSettledModel(change.model);
      if (!(await this.rewirer.claims.claim(model, this.show)))
        return { kind: 'outOfReach', model };
    }
    return null;
  }

  private async write(): Promise<Setback | null> {
    const { changes } = this.plan;
    for (const [index, { model, to }] of changes.entries()) {
      this.onProgress({ text: `Changing ${model}`, done: 0.15 + (0.75 * index) / changes.length });
      const setback = await this.rewirer.rewire(this.show, model, to);
      if (setback) return setback;
    }
    return null;
  }

  private async readBack(): Promise<Show> {
    await this.rewirer.claims.withdrawProofs(this.show);
    const [{ controllers }, after] = await Promise.all([
      this.editor.getControllers(),
      rereadParts(this.editor, this.show, controllersOf(this.plan), this.involved),
    ]);
    this.rewirer.noteAll(after, this.plan.changes);
    return { ...after, controllers };
  }

  private async putBack(setback: Setback | null): Promise<EditOutcome> {
    this.onProgress({ text: 'Putting back what was done', done: 0.9 });
    const undoing = [...this.plan.changes].reverse();
    if (setback?.kind === 'ignored') {
      this.faults = [describeDifference(setback.difference)];
      const strays = strayChanges(
        this.plan,
        this.show,
        await readShow(this.editor),
        setback.difference,
      );
      this.plan = { ...this.plan, changes: [...strays, ...this.plan.changes] };
      undoing.unshift(...strays);
    }
    for (const { model, from } of undoing) await this.rewirer.rewire(this.show, model, from);

    const after = await this.readBack();
    const leftOver = unmet(
      after,
      undoing.map(({ model, from }) => [model, from]),
    );
    if (leftOver.length > 0 || this.proofs.marked.size > 0) {
      if (setback?.kind === 'outOfReach') this.faults = [`${setback.model.name} is out of reach`];
      return this.unfinished(null);
    }
    return setback?.kind === 'outOfReach'
      ? { ...setback, after }
      : { kind: 'notApplied', differences: this.faults, after };
  }

  private unfinished(error: unknown): EditOutcome {
    const { plan, before, proofs } = this;
    return {
      kind: 'unfinished',
      error,
      differences: this.faults,
      report: this.rewirer.report(plan.changes),
      unfinished: { plan, before, proofs },
    };
  }
}

/** Writes a plan that was made from `show`, which must hold every model and group. */
export function applyPlan(
  client: DesktopClient,
  show: Show,
  plan: Plan,
  options: ApplyOptions = {},
): Promise<EditOutcome> {
  return client.edit(
    (editor) => new Edit(editor, show, plan, options).run(),
    options.onSlow ?? (() => undefined),
  );
}
