import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export const Toggle = ({ label, isOn, onChange }: Props): ReactElement => (
  <Pressable
    role="checkbox"
    aria-checked={isOn}
    onPress={() => onChange(!isOn)}
    className="min-h-12 flex-row items-center gap-3 active:opacity-70"
  >
    <Icon name={isOn ? 'checkbox' : 'square-outline'} color="accent" size={26} />
    <Text variant="body" className="flex-1">
      {label}
    </Text>
  </Pressable>
);
