import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const FILLS = { primary: 'bg-action', danger: 'bg-danger', plain: 'bg-card' };

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  kind?: keyof typeof FILLS;
  disabled?: boolean;
  isBusy?: boolean;
  /** Puts the icon above a label of two lines, so that four fit in a row. */
  isTile?: boolean;
  /** Read out in place of a label that leans on its surroundings. */
  spokenLabel?: string;
}

export function Button({
  label,
  icon,
  onPress,
  kind = 'plain',
  disabled = false,
  isBusy = false,
  isTile = false,
  spokenLabel = label,
}: Props): ReactElement {
  const palette = usePalette();
  const color = kind === 'plain' ? 'ink' : 'onFill';
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      className={`min-h-12 max-w-full items-center justify-center rounded-card border-2 border-outline shadow-sm active:opacity-70 ${isTile ? 'flex-1 py-1' : 'grow flex-row gap-1.5 px-2.5 py-2'} ${FILLS[kind]} ${disabled || isBusy ? 'opacity-50' : 'opacity-100'}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size={18} color={palette[color]} />
      ) : (
        <Icon name={icon} color={color} size={18} />
      )}
      <Text variant={isTile ? 'tag' : 'label'} color={color} className="shrink text-center">
        {isTile ? label.replace(' ', '\n') : label}
      </Text>
    </Pressable>
  );
}
