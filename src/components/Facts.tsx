import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NOT_REPORTED } from '@/constants/messages';
import { Text } from './Text';

export type Fact = [label: string, value: string | number | null];

/** Labelled values in as many columns as fit. */
export const Facts = ({ facts }: { facts: Fact[] }): ReactElement => (
  <View className="flex-row flex-wrap gap-y-2">
    {facts.map(([label, value]) => (
      <View
        key={label}
        accessible
        testID={`fact ${label}`}
        className="min-w-[33.3%] max-w-full pr-3"
      >
        <Text variant="caption" color="quiet">
          {label}
        </Text>
        {value === null || value === '' ? (
          <Text color="quiet">{NOT_REPORTED}</Text>
        ) : (
          <Text variant="label">{value}</Text>
        )}
      </View>
    ))}
  </View>
);
