import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/hooks/toast';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { ButtonRow } from './ButtonRow';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';

interface Props {
  tone: Tone;
  title?: string;
  lines?: string[];
  /** Whether a screen reader says it as soon as it appears. */
  isAlert?: boolean;
}

/** A message in a coloured box. Its children are the ways forward. */
export function Notice({
  tone,
  title,
  lines = [],
  isAlert = false,
  children,
}: PropsWithChildren<Props>): ReactElement {
  useAnnouncement(isAlert ? (title ?? lines[0]) : undefined);
  const { icon, fill, border } = TONES[tone];
  return (
    <View className={`gap-2 rounded-card border-2 p-3 ${fill} ${border}`}>
      <View
        role={isAlert ? 'alert' : undefined}
        aria-live={isAlert ? 'polite' : undefined}
        className="flex-row gap-2"
      >
        <Icon name={icon} color={tone} />
        <View className="flex-1 gap-1">
          {title !== undefined && <Text variant="label">{title}</Text>}
          {lines.map((line, index) => (
            <Text key={index}>{line}</Text>
          ))}
        </View>
      </View>
      {children ? <ButtonRow>{children}</ButtonRow> : null}
    </View>
  );
}
