import type { Tone } from '@/hooks/toast';
import type { IconName } from './Icon';

export const TONES: Record<Tone, { icon: IconName; fill: string; border: string; solid: string }> =
  {
    good: {
      icon: 'checkmark-circle',
      fill: 'bg-goodSoft',
      border: 'border-good',
      solid: 'bg-good',
    },
    warn: { icon: 'warning', fill: 'bg-warnSoft', border: 'border-warn', solid: 'bg-warn' },
    bad: { icon: 'alert-circle', fill: 'bg-badSoft', border: 'border-bad', solid: 'bg-bad' },
    accent: {
      icon: 'information-circle',
      fill: 'bg-accentSoft',
      border: 'border-accent',
      solid: 'bg-accent',
    },
  };
