import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { TEXT_COLORS, type TextColor } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  color?: TextColor;
  size?: number;
}

/**
 * Decoration only: whatever holds it carries the words. A bare glyph, because the font is loaded
 * at launch and `<Ionicons>` would look for it again for every icon.
 */
export const Icon = ({ name, color = 'ink', size = 20 }: Props): ReactElement => (
  <Text
    aria-hidden
    allowFontScaling={false}
    className={`font-icon web:select-none ${TEXT_COLORS[color]}`}
    style={{ fontSize: size }}
  >
    {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
  </Text>
);
