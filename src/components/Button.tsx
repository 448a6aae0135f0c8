import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const FILLS = { primary: 'bg-action', danger: 'bg-danger', plain: 'bg-card' };

/** Four tiles fit in a row, with the icon above two lines. Three slim ones fit the smallest phone. */
const SHAPES = {
  regular: 'grow flex-row gap-1.5 px-2.5 py-2',
  slim: 'grow px-1.5 py-2',
  tile: 'flex-1 py-1',
};

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  kind?: keyof typeof FILLS;
  disabled?: boolean;
  isBusy?: boolean;
  shape?: keyof typeof SHAPES;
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
  shape = 'regular',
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
      className={`min-h-12 max-w-full items-center justify-center rounded-card border-2 border-outline shadow-sm active:opacity-70 ${SHAPES[shape]} ${FILLS[kind]} ${disabled || isBusy ? 'opacity-50' : 'opacity-100'}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size={18} color={palette[color]} />
      ) : (
        shape !== 'slim' && <Icon name={icon} color={color} size={18} />
      )}
      <Text
        variant={shape === 'regular' ? 'label' : 'tag'}
        color={color}
        className="shrink text-center"
      >
        {shape === 'tile' ? label.replace(' ', '\n') : label}
      </Text>
    </Pressable>
  );
}
