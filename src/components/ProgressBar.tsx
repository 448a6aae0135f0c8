import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ACCENT_GRADIENT } from '@/constants/theme';

/** It slides in, since a gradient that changes size is measured and drawn again. */
const FILL = <LinearGradient {...ACCENT_GRADIENT} style={{ flex: 1 }} />;

export function ProgressBar({ label, done }: { label: string; done: number }): ReactElement {
  const percent = Math.round(done * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-rule"
    >
      <View style={{ flex: 1, transform: [{ translateX: `${percent - 100}%` }] }}>{FILL}</View>
    </View>
  );
}
