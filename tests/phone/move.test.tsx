import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { modelOf } from '../../tools/stand-in/testSupport';
import { isIos, isKeptAwake } from './support/device';
import { holdRequests } from './support/lan';
import { choicesOf, nativePicker, pick, pickedIn } from './support/pickers';
import {
  button,
  findHeading,
  launchConnected,
  openController,
  pixelPort,
  see,
  tap,
  textsIn,
} from './support/steps';

async function editArch2(faults = {}) {
  const desktop = await launchConnected({ faults });
  await openController('Front Yard');
  await tap('Move Arch 2');
  await see('As it is now');
  return desktop;
}

const writesTo = ({ requests }) => requests.filter((url) => url.startsWith('/setModelProperty'));

test('a model moves to the start of another port, with the screen awake (check 8)', async () => {
  const desktop = await editArch2();
  expect(button('Save')).toBeDisabled();
  await pick('Port', 'Pixel port 2 (unused)');
  await pick('Chain position', 'Beginning');
  expect(isKeptAwake()).toBe(false);

  const release = holdRequests(/setModelProperty/);
  await tap('Save');
  await see('Working on the desktop');
  await waitFor(() => expect(isKeptAwake()).toBe(true));
  release();

  await findHeading('Front Yard');
  await waitFor(() => expect(textsIn(pixelPort(2), /^Arch/)).toEqual(['Arch 2']));
  expect(textsIn(pixelPort(1), /^Arch/)).toEqual(['Arch 1', 'Arch 3']);
  expect(modelOf(desktop, 'Arch 2').connection.Port).toBe('2');
  expect(modelOf(desktop, 'Arch 3').attributes.ModelChain).toBe('>Arch 1');
  expect(isKeptAwake()).toBe(false);
  await see(/Layout not saved/);
});

test('a model is not offered as its own predecessor (check 9)', async () => {
  await editArch2();
  expect(await choicesOf('Chain position')).toEqual(['Beginning', 'After Arch 1', 'After Arch 3']);
});

test('a write that the desktop ignores gets the warning, and the draft stays', async () => {
  await editArch2({ ignoreWrite: ({ key }) => key === 'ModelControllerConnectionPort' });
  await pick('Port', 'Pixel port 2 (unused)');
  await tap('Save');
  await see('Desktop did not apply all changes.');
  expect(pickedIn('Port')).toBe('Pixel port 2 (unused)');
  await waitFor(() => expect(isKeptAwake()).toBe(false));
});

test('another controller resets the port, and Cancel writes nothing', async () => {
  const desktop = await editArch2();
  await pick('Controller', 'Garage');
  expect(['Controller', 'Port', 'Protocol'].map(pickedIn)).toEqual([
    'Garage',
    'Choose…',
    'Choose…',
  ]);
  expect(button('Save')).toBeDisabled();
  await tap('Cancel');
  await findHeading('Front Yard');
  expect(writesTo(desktop)).toEqual([]);
});

if (isIos) {
  test('a picker is a row that names its value and unfolds into a wheel', async () => {
    await editArch2();
    expect(button('Chain position')).toBeCollapsed();
    expect(button('Chain position')).toHaveTextContent(/After Arch 1/);
    expect(nativePicker('Chain position')).toBeFalsy();

    await pick('Chain position', 'After Arch 3');
    expect(button('Chain position')).toBeExpanded();
    await tap('Chain position');
    expect(nativePicker('Chain position')).toBeFalsy();
    expect(button('Chain position')).toHaveAccessibilityValue({ text: 'After Arch 3' });
  });

  test('a picker with nothing to offer folds its wheel away', async () => {
    await editArch2();
    await choicesOf('Chain position');
    await pick('Controller', 'Garage');
    expect(button('Chain position')).toBeDisabled();
    expect(nativePicker('Chain position')).toBeFalsy();
  });
} else {
  test('a picker is the system dropdown, disabled while it has nothing to offer', async () => {
    await editArch2();
    expect(screen.queryByRole('button', { name: 'Chain position' })).toBeNull();
    expect(pickedIn('Chain position')).toBe('After Arch 1');
    await pick('Chain position', 'After Arch 3');
    expect(pickedIn('Chain position')).toBe('After Arch 3');
    await pick('Controller', 'Garage');
    expect(nativePicker('Chain position').props.enabled).toBe(false);
  });
}
