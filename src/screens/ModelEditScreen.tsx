import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { EditScreen } from '@/components/edit/EditScreen';
import { PlanPreview } from '@/components/edit/PlanPreview';
import { WiringPickers } from '@/components/edit/WiringPickers';
import { Notice } from '@/components/Notice';
import { Waiting } from '@/components/status/Waiting';
import { usePlanSaving } from '@/hooks/usePlanSaving';
import { useSnapshot } from '@/hooks/useSnapshot';
import { useVisit } from '@/hooks/useVisit';
import type { ScreenProps } from '@/navigation/routes';
import { failureFor, type Snapshot } from '@/services/session/snapshot';
import { visitEdit } from '@/services/session/visits';
import { draftOf } from '@/services/wiring/draft';
import { planMove } from '@/services/wiring/planMove';
import type { ModelEdit } from '@/types/edit';
import type { Model, Show } from '@/types/show';

function Form({ snapshot, model }: { snapshot: Snapshot; model: Model }): ReactElement {
  const { show } = snapshot;
  const { name } = model;
  // Until the first pick the draft follows the desktop, so that it never holds a stale wish.
  const [picked, setPicked] = useState<ModelEdit | null>(null);
  const draft = useMemo(() => picked ?? draftOf(show, model), [picked, show, model]);
  const planFor = useCallback(
    (whole: Show) => {
      const current = whole.models.get(name);
      return current ? planMove(whole, current, draft).plan : null;
    },
    [name, draft],
  );
  const { preview, account, canSave, save } = usePlanSaving({
    snapshot,
    picks: draft,
    planFor,
    subject: name,
  });
  const { plan, refusal } = useMemo(() => planMove(show, model, draft), [show, model, draft]);
  const isDirty = picked !== null && plan?.changes.length !== 0;

  return (
    <EditScreen
      title={`Edit ${name}`}
      account={account}
      canSave={picked !== null && canSave}
      onSave={save}
    >
      <WiringPickers
        show={show}
        model={model}
        draft={draft}
        refusal={refusal}
        onChange={setPicked}
      />
      {isDirty && plan?.loss && <Notice tone="warn" lines={[plan.loss]} />}
      {preview && (
        <PlanPreview
          title={isDirty ? 'After saving' : 'As it is now'}
          ports={preview}
          moved={name}
        />
      )}
      {plan && !preview && <Waiting what="these ports" />}
    </EditScreen>
  );
}

export function ModelEditScreen({ route }: ScreenProps<'ModelEdit'>): ReactElement {
  const { name } = route.params;
  const snapshot = useSnapshot();
  useVisit(visitEdit, name);
  const model = snapshot.show.models.get(name);
  if (model) return <Form snapshot={snapshot} model={model} />;
  return (
    <EditScreen title={`Edit ${name}`}>
      <Waiting what="the model" failure={failureFor(snapshot, 'model', name)} />
    </EditScreen>
  );
}
