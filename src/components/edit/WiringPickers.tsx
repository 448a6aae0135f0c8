import { memo, type ReactElement } from 'react';
import { isChained } from '@/services/wiring/chains';
import { findController } from '@/services/wiring/channels';
import {
  chainChoices,
  pickController,
  pickPort,
  pickProtocol,
  pickRemote,
  portChoices,
  protocolChoices,
  remoteChoices,
  staysHandSet,
  whyNotDestination,
  wiringOf,
} from '@/services/wiring/draft';
import { portKey, portTitle } from '@/services/wiring/labels';
import { portsOf } from '@/services/wiring/ports';
import type { Refusal } from '@/services/wiring/validateDraft';
import type { ModelEdit, PortRef } from '@/types/edit';
import type { Model, Show } from '@/types/show';
import { unique } from '@/utils/collections';
import { sameProtocol } from '@/utils/protocols';
import { Card } from '../Card';
import { FieldRow } from '../Field';
import { type Choice, PickerField } from '../PickerField';
import { TextField } from '../TextField';

/** Each port with what is on it, so that a free one is easy to spot. */
function describePorts(show: Show, draft: ModelEdit, ports: PortRef[]): Choice[] {
  const controller = findController(show, draft.controllerName);
  const cables = new Map(
    (controller ? portsOf(show, controller) : []).map((port) => [portKey(port), port.models]),
  );
  const isRead = controller !== undefined && show.portMaps.has(controller.name);
  return ports.map((port) => {
    const [first, ...rest] = unique(
      cables.get(portKey(port))?.map(({ modelName }) => modelName) ?? [],
    );
    const use =
      first === undefined ? 'unused' : rest.length > 0 ? `${first} +${rest.length}` : first;
    return {
      value: portKey(port),
      label: isRead ? `${portTitle(port)} (${use})` : portTitle(port),
    };
  });
}

function whyNoPosition(draft: ModelEdit, isHandSet: boolean): string | undefined {
  if (isHandSet) return 'Its hand-set start channel decides its place, and stays as it is.';
  if (draft.port?.kind === 'serial') return 'On a serial port, the DMX channel decides the place.';
  return draft.port?.kind === 'panel' ? 'An LED panel port takes one model.' : undefined;
}

interface Props {
  show: Show;
  model: Model;
  draft: ModelEdit;
  refusal: Refusal | null;
  onChange: (draft: ModelEdit) => void;
}

function Pickers({ show, model, draft, refusal, onChange }: Props): ReactElement {
  // A field that is merely not picked yet is not an error.
  const errorOf = (field: keyof ModelEdit): string | undefined =>
    refusal?.field === field && (field === 'chainAfter' || draft[field] !== null)
      ? refusal.message
      : undefined;
  const controller = findController(show, draft.controllerName);
  const isOpen = controller !== undefined && whyNotDestination(show, model, controller) === null;
  const isUnknown = isOpen && controller.capabilities === null;
  const isHandSet = staysHandSet(show, model, draft);
  const ports = isOpen ? portChoices(show, model, draft) : [];
  const protocols = protocolChoices(show, model, draft);
  const remotes = remoteChoices(show, model, draft);

  return (
    <Card>
      <PickerField
        label="Controller"
        value={draft.controllerName}
        choices={show.controllers.map((each) => ({
          value: each.name,
          label: whyNotDestination(show, model, each)
            ? `${each.name} (${each.isPlayer ? 'player' : 'no auto layout'})`
            : each.name,
        }))}
        error={errorOf('controllerName')}
        onChange={(name) => onChange(pickController(draft, name))}
      />
      <PickerField
        label="Port"
        value={draft.port && portKey(draft.port)}
        placeholder={draft.port ? portTitle(draft.port) : undefined}
        choices={describePorts(show, draft, ports)}
        disabled={ports.length === 0}
        error={
          errorOf('port') ??
          (isOpen && ports.length === 0
            ? `${controller.name} has no port that ${model.name} fits on.`
            : undefined)
        }
        hint={
          isUnknown
            ? "xLights doesn't know this controller's ports. Pick one that it really has."
            : model.strings > 1 && draft.port?.kind === 'pixel'
              ? `The first of its ${model.strings} strings. Only ports where all of them fit are offered.`
              : undefined
        }
        onChange={(key) =>
          onChange(
            pickPort(show, model, draft, ports.find((port) => portKey(port) === key) ?? null),
          )
        }
      />
      {draft.port?.kind === 'serial' && !isHandSet && (
        <TextField
          label="DMX channel"
          inputMode="numeric"
          value={draft.dmxChannel}
          error={errorOf('dmxChannel')}
          onChangeText={(dmxChannel) => onChange({ ...draft, dmxChannel })}
        />
      )}
      <PickerField
        label="Chain position"
        value={draft.chainAfter}
        placeholder={`After ${draft.chainAfter}`}
        choices={[
          {
            value: null,
            label: isHandSet || draft.port?.kind === 'serial' ? 'By channel' : 'Beginning',
          },
          ...chainChoices(show, model, draft).map((name) => ({
            value: name,
            label: `After ${name}`,
          })),
        ]}
        disabled={!isChained(wiringOf(show, model, draft))}
        error={errorOf('chainAfter')}
        hint={whyNoPosition(draft, isHandSet)}
        onChange={(chainAfter) => onChange({ ...draft, chainAfter })}
      />
      <FieldRow>
        <PickerField
          label="Protocol"
          value={protocols.find((name) => sameProtocol(name, draft.protocol)) ?? draft.protocol}
          placeholder={draft.protocol ?? undefined}
          choices={protocols.map((name) => ({ value: name, label: name }))}
          disabled={protocols.length === 0}
          error={errorOf('protocol')}
          hint={
            isUnknown
              ? "xLights doesn't know this controller's protocols, so the model keeps its own."
              : undefined
          }
          onChange={(protocol) => onChange(pickProtocol(show, model, draft, protocol))}
        />
        <PickerField
          label="Smart remote"
          value={draft.smartRemote}
          placeholder={draft.smartRemote ?? undefined}
          choices={[
            { value: null, label: 'None' },
            ...remotes.map((letter) => ({ value: letter, label: letter })),
          ]}
          disabled={remotes.length === 0 && draft.smartRemote === null}
          error={errorOf('smartRemote')}
          hint={draft.port && remotes.length === 0 ? 'This port has no smart remotes.' : undefined}
          onChange={(remote) => onChange(pickRemote(show, model, draft, remote))}
        />
      </FieldRow>
    </Card>
  );
}

export const WiringPickers = memo(Pickers);
