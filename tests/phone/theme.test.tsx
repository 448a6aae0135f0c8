import Ionicons from '@expo/vector-icons/Ionicons';
import { beforeAll, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { DARK, FONTS, LIGHT } from '@/constants/theme';
import { DESKTOP, startDesktop } from './support/lan';
import { pick } from './support/pickers';
import {
  button,
  enterAddress,
  findHeading,
  launch,
  launchConnected,
  openController,
  see,
  tap,
} from './support/steps';
import { loadStyles } from './support/styles';

beforeAll(loadStyles);

test('classes take their colours from the light and the dark palette', async () => {
  await launchConnected();
  await openController('Garage');
  const heading = await findHeading('Garage');
  expect(heading).toHaveStyle({ fontFamily: FONTS.title, fontSize: 18, lineHeight: 28 });
  for (const [scheme, palette] of Object.entries({ dark: DARK, light: LIGHT })) {
    act(() => colorScheme.set(scheme));
    expect(heading).toHaveStyle({ color: palette.ink });
    expect(button('Print wiring')).toHaveStyle({
      backgroundColor: palette.card,
      borderColor: palette.outline,
      minHeight: 48,
    });
  }
});

test('an icon is a glyph of the font that the app loads', async () => {
  launch();
  await screen.findByLabelText('Host');
  const glyph = String.fromCodePoint(Ionicons.glyphMap.checkmark);
  expect(screen.getByText(glyph, { includeHiddenElements: true })).toHaveStyle({
    fontFamily: Ionicons.getFontFamily(),
    color: LIGHT.onFill,
  });
});

test('a button dims while it is held', async () => {
  launch();
  await screen.findByLabelText('Host');
  expect(button('Save')).toHaveStyle({ opacity: 1 });
  fireEvent(button('Save'), 'pressIn');
  expect(button('Save').props.style.opacity).toBeCloseTo(0.7);
});

// NativeWind remounts a view that gains a shadow or a pressed style later, and logs that it did.
test('no class that changes on the way through a move remounts a view', async () => {
  const log = jest.spyOn(console, 'log');
  await startDesktop();
  launch();
  await enterAddress({ ...DESKTOP, port: 0 });
  await tap('Save');
  await see(/The port must be/);
  expect(screen.getByLabelText('Port')).toHaveStyle({ borderColor: LIGHT.bad });
  await enterAddress(DESKTOP);
  await tap('Save');
  await openController('Front Yard');
  await tap('Move Arch 2');
  await pick('Port', 'Pixel port 2 (unused)');
  await tap('Save');
  await findHeading('Front Yard');
  await tap('Undo');
  await see('Undo the last change?');
  expect(log).not.toHaveBeenCalled();
});
