import { createStore } from 'zustand/vanilla';
import { applyPlan } from '@/services/operations/applyPlan';
import { confirmShow } from '@/services/operations/confirmShow';
import { type Account, describeOutcome } from '@/services/operations/describeOutcome';
import { markChangedOutputs } from '@/services/wiring/outputs';
import type { DesktopClient } from '@/services/xlights/DesktopClient';
import type { EditOutcome, EditProgress, Plan, Unfinished } from '@/types/edit';
import type { Show } from '@/types/show';
import type { ShowCache } from './ShowCache';
import type { ShowLoader } from './ShowLoader';

/** A claim compares every model with how it stood before, so that picture must be recent. */
const MAX_PICTURE_AGE_MS = 5 * 60_000;

export interface EditsState {
  /** Set for as long as a change or a save is under way. */
  progress: EditProgress | null;
  isSlow: boolean;
  /** The last edit, while it can be undone. */
  undoable: Plan | null;
  isUnsaved: boolean;
  unfinished: { edit: Unfinished; account: Account } | null;
  /** Controllers that need an upload, each with the fingerprint of what it last got. */
  needsUpload: ReadonlyMap<string, string>;
}

const UNTOUCHED: EditsState = {
  progress: null,
  isSlow: false,
  undoable: null,
  isUnsaved: false,
  unfinished: null,
  needsUpload: new Map(),
};

/** Makes the plan from the whole show. Null if that is no longer what the user agreed to. */
export type Planner = (show: Show) => Plan | null;

interface Surroundings {
  client: DesktopClient;
  cache: ShowCache;
  loader: ShowLoader;
  isUploading: () => boolean;
  refresh: () => void;
  loadBehind: () => void;
}

/** Runs one edit at a time, and remembers what is left to do afterwards. */
export class Edits {
  readonly store = createStore<EditsState>(() => UNTOUCHED);

  private readonly around: Surroundings;

  constructor(surroundings: Surroundings) {
    this.around = surroundings;
  }

  /** Resolves to null for a second tap while the first is at work. */
  apply(planner: Planner, { isUndo = false } = {}): Promise<EditOutcome | null> {
    return this.alone('Reading the show', async () => {
      const outcome = await this.attempt(planner).catch((error: unknown): EditOutcome => ({
        kind: 'failed',
        error,
      }));
      if (outcome.kind === 'done' && isUndo) this.store.setState({ undoable: null });
      // A verified edit has just read all that is on screen.
      if (outcome.kind === 'done') this.around.loadBehind();
      else this.around.refresh();
      return outcome;
    });
  }

  /** Resolves to the desktop's own words. */
  saveLayout(): Promise<string | null> {
    const { client, cache } = this.around;
    return this.alone('Saving the layout', async () => {
      await confirmShow(client, cache.current.show.folder);
      const text = await client.saveLayout((isSlow) => this.store.setState({ isSlow }));
      this.store.setState({ isUnsaved: false });
      return text;
    });
  }

  /** Leaves an unfinished edit as it stands on the desktop. */
  abandon(): void {
    const { unfinished, needsUpload } = this.store.getState();
    if (!unfinished) return;
    const marks = markChangedOutputs(
      needsUpload,
      unfinished.edit.before,
      this.around.cache.current.show,
    );
    this.store.setState({ unfinished: null, needsUpload: marks });
  }

  clearUploadMark(controller: string): void {
    const needsUpload = new Map(this.store.getState().needsUpload);
    needsUpload.delete(controller);
    this.store.setState({ needsUpload });
  }

  clear(): void {
    this.store.setState(({ progress }) => ({ ...UNTOUCHED, progress }));
  }

  private async alone<T>(text: string, work: () => Promise<T>): Promise<T | null> {
    if (this.store.getState().progress) return null;
    this.store.setState({ progress: { text, done: 0 } });
    try {
      return await work();
    } finally {
      this.store.setState({ progress: null, isSlow: false });
    }
  }

  private async attempt(planner: Planner): Promise<EditOutcome> {
    const { client, cache, loader, isUploading } = this.around;
    if (isUploading()) throw new Error('An upload is running. Save again when it has finished.');
    await loader.loadAll(Date.now() - MAX_PICTURE_AGE_MS);
    const { show } = cache.current;
    const plan = planner(show);
    if (!plan) return { kind: 'outdated', after: show };

    const earlier = this.store.getState().unfinished?.edit ?? null;
    const involved =
      plan.changes.length > 0
        ? plan.changes.map(({ model }) => model)
        : [...plan.bystanders.keys()];
    if (earlier && !earlier.plan.changes.some(({ model }) => involved.includes(model))) {
      throw new Error('An earlier change is unfinished. Finish or dismiss that one first.');
    }
    const outcome = await applyPlan(client, show, plan, {
      unfinished: earlier,
      onProgress: (progress) => this.store.setState({ progress }),
      onSlow: (isSlow) => this.store.setState({ isSlow }),
    });
    if ('after' in outcome) cache.adopt(outcome.after, show);
    this.record(outcome, earlier === null || earlier.plan === plan);
    return outcome;
  }

  /** `coversAll` is false for a new plan that started from the middle of an unfinished one. */
  private record(outcome: EditOutcome, coversAll: boolean): void {
    if (outcome.kind === 'done') {
      const { plan, before, after } = outcome;
      this.store.setState(({ needsUpload }) => ({
        undoable: coversAll && plan.loss === null ? plan : null,
        isUnsaved: true,
        unfinished: null,
        needsUpload: markChangedOutputs(needsUpload, before, after),
      }));
    } else if (outcome.kind === 'unfinished') {
      const unfinished = { edit: outcome.unfinished, account: describeOutcome(outcome) };
      this.store.setState({ unfinished, undoable: null, isUnsaved: true });
    } else if (coversAll && (outcome.kind === 'notApplied' || outcome.kind === 'outOfReach')) {
      this.store.setState({ unfinished: null });
    }
  }
}
