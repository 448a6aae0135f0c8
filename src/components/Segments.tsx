import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './Text';

interface Props<T extends string> {
  label: string;
  options: readonly T[];
  value: T;
  onChange: (value: T) => void;
}

export function Segments<T extends string>({
  label,
  options,
  value,
  onChange,
}: Props<T>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-1 flex-row overflow-hidden rounded-card border-2 border-outline bg-card"
    >
      {options.map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className={`min-h-12 flex-1 items-center justify-center active:opacity-70 ${option === value ? 'bg-action' : 'bg-card'}`}
        >
          <Text variant="heading" color={option === value ? 'onFill' : 'ink'}>
            {option}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
