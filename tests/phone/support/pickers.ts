import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { isIos } from './device';

/** The native control: a dropdown on Android, and on iOS a wheel that is there only if unfolded. */
export const nativePicker = (label) =>
  screen.queryAllByLabelText(label).find(({ props }) => props.items);

async function open(label) {
  if (isIos && !nativePicker(label)) {
    fireEvent.press(await screen.findByRole('button', { name: label, disabled: false }));
  }
  await waitFor(() => nativePicker(label).props);
}

const labelsOf = (label) => nativePicker(label).props.items.map((item) => item.label);

export async function choicesOf(label) {
  await open(label);
  return labelsOf(label);
}

export function pickedIn(label) {
  return isIos
    ? screen.getByRole('button', { name: label }).props.accessibilityValue.text
    : labelsOf(label)[nativePicker(label).props.selected];
}

/** Sends the event that the platform's own control sends. */
export async function pick(label, choice) {
  await open(label);
  const index = await waitFor(() => {
    const found = labelsOf(label).indexOf(choice);
    if (found < 0) throw new Error(`${label} offers ${labelsOf(label).join(', ')}, not ${choice}.`);
    return found;
  });
  const picker = nativePicker(label);
  const newValue = picker.props.items[index].value;
  if (isIos) fireEvent(picker, 'change', { nativeEvent: { newIndex: index, newValue } });
  else fireEvent(picker, 'select', { nativeEvent: { position: index } });
}
