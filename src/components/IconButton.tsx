import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
}

export function IconButton({ label, icon, onPress, disabled = false }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-card active:bg-rule ${disabled ? 'opacity-40' : 'opacity-100'}`}
    >
      <Icon name={icon} color="accent" size={24} />
    </Pressable>
  );
}
