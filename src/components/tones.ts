import type { Tone } from '@/hooks/toast';
import type { IconName } from './Icon';

export const TONES: Record<Tone, { icon: IconName; fill: string; border: string }> = {
  good: { icon: 'checkmark-circle', fill: 'bg-goodSoft', border: 'border-good' },
  warn: { icon: 'warning', fill: 'bg-warnSoft', border: 'border-warn' },
  bad: { icon: 'alert-circle', fill: 'bg-badSoft', border: 'border-bad' },
  accent: { icon: 'information-circle', fill: 'bg-accentSoft', border: 'border-accent' },
};
