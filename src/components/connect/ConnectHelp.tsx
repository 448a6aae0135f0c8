import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OLDEST_EDITABLE_VERSION } from '@/constants/limits';
import { Section } from '../Section';
import { Text } from '../Text';

const STEPS = [
  `In xLights, open Preferences > Output and set API Port to Port A. Before ${OLDEST_EDITABLE_VERSION} the setting is called xFade/xSchedule.`,
  'That turns on its HTTP interface. Port A is 49913, and Port B is 49914.',
  'Put this phone and the desktop on the same network. It needs no internet.',
  "If the desktop's firewall asks, allow xLights on private networks.",
];

export const ConnectHelp = (): ReactElement => (
  <Section title="Setting up xLights" icon="help-circle-outline">
    {STEPS.map((step, index) => (
      <View key={step} className="flex-row gap-2">
        <Text variant="label" color="accent" className="min-w-4">
          {index + 1}
        </Text>
        <Text className="flex-1">{step}</Text>
      </View>
    ))}
  </Section>
);
