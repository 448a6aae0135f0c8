import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { usePalette } from '@/hooks/usePalette';
import type { TextColor } from './Text';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  color?: TextColor;
  size?: number;
}

/** Decoration only: whatever holds it carries the words. */
export function Icon({ name, color = 'ink', size = 20 }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
