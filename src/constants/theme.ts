/** Tailwind's palette. Fills and coloured text are a shade off 500, for a contrast of 4.5. */
export const LIGHT = {
  page: '#f9fafb',
  card: '#ffffff',
  outline: '#1e293b',
  field: '#f9fafb',
  rule: '#e5e7eb',
  ink: '#111827',
  quiet: '#5b6472',
  action: '#2563eb',
  danger: '#dc2626',
  onFill: '#ffffff',
  accent: '#1d4ed8',
  accentSoft: '#eff6ff',
  good: '#047857',
  goodSoft: '#ecfdf5',
  warn: '#92400e',
  warnSoft: '#fffbeb',
  bad: '#b91c1c',
  badSoft: '#fef2f2',
};

type ColorName = keyof typeof LIGHT;
export type Palette = Record<ColorName, string>;

export const DARK: Palette = {
  page: '#111827',
  card: '#1f2937',
  outline: '#4b5563',
  field: '#374151',
  rule: '#4b5563',
  ink: '#ffffff',
  quiet: '#b4bac4',
  action: '#2563eb',
  danger: '#dc2626',
  onFill: '#ffffff',
  accent: '#93c5fd',
  accentSoft: '#172554',
  good: '#6ee7b7',
  goodSoft: '#0b2f2a',
  warn: '#fcd34d',
  warnSoft: '#382a14',
  bad: '#fca5a5',
  badSoft: '#3b1c24',
};

/** The bulbs of the wordmark and the icon. Each reads on both pages at display size. */
export const BULBS = ['#ef4444', '#d97706', '#059669', '#3b82f6', '#8b5cf6', '#ec4899'] as const;

export const FONTS = {
  body: 'Montserrat_400Regular',
  title: 'Montserrat_600SemiBold',
  icon: 'ionicons',
};

export const ACCENT_GRADIENT = {
  colors: ['#2563eb', '#7c3aed'],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 1 },
} as const;
