import type { ReactElement } from 'react';
import { type ModelFilter, NO_FILTER } from '@/services/wiring/search';
import type { Show } from '@/types/show';
import { isPresent, unique } from '@/utils/collections';
import { inNaturalOrder } from '@/utils/text';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { type Choice, PickerField } from '../PickerField';
import { Sheet } from '../Sheet';
import { Toggle } from '../Toggle';

const anyOf = (names: string[]): Choice[] => [
  { value: null, label: 'Any' },
  ...names.map((name) => ({ value: name, label: name })),
];

interface Props {
  show: Show;
  filter: ModelFilter;
  onChange: (filter: ModelFilter) => void;
  onClose: () => void;
}

export function FilterSheet({ show, filter, onChange, onClose }: Props): ReactElement {
  const layoutGroups = unique(
    [...show.models.values()].map(({ layoutGroup }) => layoutGroup).filter(isPresent),
  );
  return (
    <Sheet title="Filter models" icon="funnel-outline" onClose={onClose}>
      <PickerField
        label="Controller"
        value={filter.controllerName}
        choices={anyOf(show.controllers.map(({ name }) => name))}
        onChange={(controllerName) => onChange({ ...filter, controllerName })}
      />
      <PickerField
        label="Layout group"
        value={filter.layoutGroup}
        choices={anyOf(inNaturalOrder(layoutGroups))}
        onChange={(layoutGroup) => onChange({ ...filter, layoutGroup })}
      />
      <Toggle
        label="Unassigned"
        isOn={filter.unassigned}
        onChange={(unassigned) => onChange({ ...filter, unassigned })}
      />
      <Toggle
        label="Has a problem"
        isOn={filter.hasProblem}
        onChange={(hasProblem) => onChange({ ...filter, hasProblem })}
      />
      <ButtonRow>
        <Button label="Clear" icon="close" onPress={() => onChange(NO_FILTER)} />
        <Button label="Done" icon="checkmark" kind="primary" onPress={onClose} />
      </ButtonRow>
    </Sheet>
  );
}
