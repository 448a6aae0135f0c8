import { jest } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ActionSheetIOS } from 'react-native';
import { isIos } from './device';
import { tap } from './steps';

/** The sheet ignores taps while it slides in, so this taps until it has closed. */
async function chooseInDrawnSheet(choice) {
  await screen.findByText(choice);
  await waitFor(() => {
    if (!screen.queryByText('Edit')) return;
    fireEvent.press(screen.getByText(choice));
    throw new Error('The menu is still open.');
  });
}

/** Opens a connection's menu and chooses. iOS draws that menu itself, outside the app's views. */
export async function manageConnection(label, choice) {
  const systemSheet = jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation(() => undefined);
  await tap(`Edit or delete ${label}`);
  if (!isIos) return chooseInDrawnSheet(choice);
  const [{ options }, onChoose] = systemSheet.mock.lastCall;
  act(() => onChoose(options.indexOf(choice)));
}
