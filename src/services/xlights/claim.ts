import type { Proofs, SentProof } from '@/types/edit';
import type { Model, Show } from '@/types/show';
import { groupBy, isPresent, unique } from '@/utils/collections';
import { concernsOneItem } from '@/utils/failure';
import type { DesktopEditor } from './DesktopClient';

const MAX_TRANSPARENCY = 100;

/** A group of each preview, led by those that are shown whenever the model is. */
function releaseGroups(show: Show, model: Model): string[] {
  const byPreview = groupBy(show.groups.values(), (group) => group.layoutGroup ?? 'Default');
  const previews = ['All Previews', model.layoutGroup ?? '', 'Default', ...byPreview.keys()];
  return unique(previews)
    .map((preview) => byPreview.get(preview)?.[0]?.name)
    .filter(isPresent);
}

/**
 * xLights applies a write to the model that was selected first, whichever one the write names.
 * A claim empties the selection, then proves with a change of transparency that writes arrive.
 * `proofs` is kept current at every step, so that a lost connection leaves a record to undo.
 */
export class Claims {
  /** Marked models whose own transparency has been sent, and not read back yet. */
  readonly unmarking = new Set<string>();

  private readonly editor: DesktopEditor;
  private readonly proofs: Proofs;
  private lastClaimed: string | null = null;

  constructor(editor: DesktopEditor, proofs: Proofs) {
    this.editor = editor;
    this.proofs = proofs;
  }

  /** `model` must come from `getSettledModel`. Gives it as the proof read it, or null if out of reach. */
  async claim(model: Model, show: Show): Promise<Model | null> {
    for (const [attempt, group] of releaseGroups(show, model).entries()) {
      const settled = attempt === 0 ? model : await this.editor.getSettledModel(model.name);
      await this.editor.releaseSelection(group);
      const proved = await this.prove(settled, show);
      if (proved) return proved;
    }
    return null;
  }

  /** Undoes whatever earlier proofs left behind. */
  async withdrawProofs(show: Show): Promise<void> {
    if (this.proofs.sent) await this.locate(this.proofs.sent);
    for (const name of this.proofs.marked.keys()) {
      await this.rereadMarked(name);
      if (!this.proofs.marked.has(name)) continue;
      await this.claim(await this.editor.getSettledModel(name), show);
      await this.rereadMarked(name);
    }
  }

  /** A mark stays on record until a read shows that it is gone. */
  noteRead({ name, transparency }: Model): void {
    this.unmarking.delete(name);
    if (this.proofs.marked.get(name) === transparency) this.proofs.marked.delete(name);
  }

  private async prove(model: Model, show: Show): Promise<Model | null> {
    const { name, transparency: original } = model;
    const value = original < MAX_TRANSPARENCY ? original + 1 : original - 1;
    const proof = { model: name, value, original, show };
    this.proofs.sent = proof;
    await this.editor.setTransparency(name, value);
    const proved = await this.editor.getModel(name);
    if (proved.transparency === value) {
      this.noteMark(name, original);
      this.lastClaimed = name;
      await this.unmark(name);
      return proved;
    }
    // A model that caught the proof is the selected one, so it takes the cure without a claim.
    const caught = await this.locate(proof);
    if (caught !== null) await this.unmark(caught);
    return null;
  }

  /** Finds the model that a proof landed on, asking the likely ones before the whole show. */
  private async locate({ model, value, original, show }: SentProof): Promise<string | null> {
    const before = (name: string): number =>
      name === model ? original : (show.models.get(name)?.transparency ?? value);
    for (const names of [[model, this.lastClaimed].filter(isPresent), [...show.models.keys()]]) {
      const suspects = unique(names).filter((name) => before(name) !== value);
      const models = await Promise.all(suspects.map((name) => this.readIfPresent(name)));
      const caught = models.find((suspect) => suspect?.transparency === value);
      if (caught) {
        this.noteMark(caught.name, before(caught.name));
        return caught.name;
      }
    }
    this.proofs.sent = null;
    return null;
  }

  private noteMark(name: string, original: number): void {
    this.proofs.sent = null;
    if (!this.proofs.marked.has(name)) this.proofs.marked.set(name, original);
  }

  private unmark(name: string): Promise<void> {
    this.unmarking.add(name);
    return this.editor.setTransparency(name, this.proofs.marked.get(name) ?? 0);
  }

  private async rereadMarked(name: string): Promise<void> {
    const model = await this.readIfPresent(name);
    if (model) this.noteRead(model);
    else this.proofs.marked.delete(name);
  }

  private readIfPresent(name: string): Promise<Model | null> {
    return this.editor.getModel(name).catch((error: unknown) => {
      if (concernsOneItem(error)) return null;
      throw error;
    });
  }
}
