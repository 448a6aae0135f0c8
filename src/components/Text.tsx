import { createContext, type PropsWithChildren, type ReactElement, useContext } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const MAX_BAR_SCALE = 1.3;

const VARIANTS = {
  title: 'font-title text-lg',
  heading: 'font-title text-base',
  body: 'font-body text-base',
  label: 'font-title text-sm',
  detail: 'font-body text-sm',
  tag: 'font-title text-xs',
  caption: 'font-body text-xs',
};

/** A browser has no maxFontSizeMultiplier. */
const WEB_CAPS: Record<keyof typeof VARIANTS, string> = {
  title: 'web:text-[min(1.125rem,23px)] web:leading-snug',
  heading: 'web:text-[min(1rem,21px)] web:leading-snug',
  body: 'web:text-[min(1rem,21px)] web:leading-snug',
  label: 'web:text-[min(0.875rem,18px)] web:leading-snug',
  detail: 'web:text-[min(0.875rem,18px)] web:leading-snug',
  tag: 'web:text-[min(0.75rem,16px)] web:leading-snug',
  caption: 'web:text-[min(0.75rem,16px)] web:leading-snug',
};

export const TEXT_COLORS = {
  ink: 'text-ink',
  quiet: 'text-quiet',
  onFill: 'text-onFill',
  page: 'text-page',
  accent: 'text-accent',
  good: 'text-good',
  warn: 'text-warn',
  bad: 'text-bad',
};

export type TextColor = keyof typeof TEXT_COLORS;

const IsInBar = createContext(false);

/** Bars stay on screen, so their text stops growing before it crowds out the content. */
export const BarText = ({ children }: PropsWithChildren): ReactElement => (
  <IsInBar value>{children}</IsInBar>
);

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
}

export function Text({
  variant = 'detail',
  color = 'ink',
  className = '',
  ...props
}: Props): ReactElement {
  const isInBar = useContext(IsInBar);
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={isInBar ? MAX_BAR_SCALE : undefined}
      className={`max-w-full ${VARIANTS[variant]} ${TEXT_COLORS[color]} ${isInBar ? WEB_CAPS[variant] : ''} ${className}`}
    />
  );
}
