import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/hooks/toast';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export const Badge = ({ label, tone, icon = TONES[tone].icon }: Props): ReactElement => (
  <View
    className={`max-w-full flex-row items-center gap-1 self-start rounded-field px-2 py-0.5 ${TONES[tone].fill}`}
  >
    <Icon name={icon} color={tone} size={14} />
    <Text variant="tag" color={tone} className="shrink">
      {label}
    </Text>
  </View>
);
