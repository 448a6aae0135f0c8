import { hostOf } from '@/services/wiring/channels';
import {
  describeSetting,
  differences,
  differs,
  sameWiring,
  WIRING_FIELDS,
} from '@/services/wiring/differences';
import { Claims } from '@/services/xlights/claim';
import type { DesktopEditor } from '@/services/xlights/DesktopClient';
import type { Change, Difference, EditReport, Proofs } from '@/types/edit';
import type { Model, Show, Wiring } from '@/types/show';

export type Setback =
  { kind: 'outOfReach'; model: Model } | { kind: 'ignored'; difference: Difference };

/** Brings one model at a time to a wanted wiring, and remembers all that it read back. */
export class Rewirer {
  readonly claims: Claims;
  /** Whether any wiring write has left the phone. */
  hasWritten = false;

  private readonly editor: DesktopEditor;
  private readonly proofs: Proofs;
  private readonly readBack = new Map<string, Wiring>();
  private unconfirmed: Difference | null = null;

  constructor(editor: DesktopEditor, proofs: Proofs) {
    this.editor = editor;
    this.proofs = proofs;
    this.claims = new Claims(editor, proofs);
  }

  async rewire(show: Show, name: string, wanted: Wiring): Promise<Setback | null> {
    const found = this.note(await this.editor.getSettledModel(name));
    if (sameWiring(found.wiring, wanted)) return null;
    let model = await this.claims.claim(found, show);
    if (!model) return { kind: 'outOfReach', model: found };

    const host = hostOf(show, { ...model, wiring: wanted });
    for (const field of WIRING_FIELDS) {
      if (!differs(field, model.wiring, wanted)) continue;
      this.hasWritten = true;
      this.unconfirmed = { model: name, field, actual: model.wiring, wanted };
      model = this.note(await this.editor.setWiring(model, field, wanted, host));
      this.unconfirmed = null;
      if (differs(field, model.wiring, wanted)) {
        return {
          kind: 'ignored',
          difference: { model: name, field, actual: model.wiring, wanted },
        };
      }
    }
    return null;
  }

  noteAll(show: Show, changes: Change[]): void {
    for (const { model: name } of changes) {
      const model = show.models.get(name);
      if (model) this.note(model);
    }
  }

  /** Says of each change what was read back, what was only sent, and what is still to do. */
  report(changes: Change[]): EditReport {
    const { unconfirmed } = this;
    const isSure = ({ model, field }: Difference): boolean =>
      unconfirmed?.model !== model || unconfirmed.field !== field;
    const compare = (side: 'from' | 'to'): Difference[] =>
      changes
        .flatMap((change) =>
          differences(change.model, this.readBack.get(change.model) ?? change.from, change[side]),
        )
        .filter(isSure);
    const asWanted = ({ model, field, wanted }: Difference): string =>
      describeSetting(model, field, wanted);
    const { sent, marked } = this.proofs;
    const marks = (isSent: boolean): string[] =>
      [...marked]
        .filter(([name]) => this.claims.unmarking.has(name) === isSent)
        .map(([name, value]) => `${name} back at transparency ${value}`);
    return {
      applied: compare('from').map(({ model, field, actual }) =>
        describeSetting(model, field, actual),
      ),
      unconfirmed: [
        ...marks(true),
        ...(unconfirmed ? [asWanted(unconfirmed)] : []),
        ...(sent
          ? [
              `A test of whether ${sent.model} can be reached, which sets a transparency to ${sent.value}`,
            ]
          : []),
      ],
      remaining: [...compare('to').map(asWanted), ...marks(false)],
    };
  }

  private note(model: Model): Model {
    this.readBack.set(model.name, model.wiring);
    this.claims.noteRead(model);
    return model;
  }
}
