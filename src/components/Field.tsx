import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export const fieldBox = (error?: string): string =>
  `min-h-12 rounded-field border-2 bg-field ${error ? 'border-bad' : 'border-rule'}`;

function FieldError({ error }: { error: string }): ReactElement {
  useAnnouncement(error);
  return (
    <View role="alert" aria-live="polite" className="flex-row gap-1">
      <Icon name="alert-circle" color="bad" size={18} />
      <Text color="bad" className="flex-1">
        {error}
      </Text>
    </View>
  );
}

/** A control with its label above and its error or hint below. */
export const Field = ({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement => (
  <View className="gap-1">
    <Text variant="label">{label}</Text>
    {children}
    {error ? (
      <FieldError error={error} />
    ) : hint ? (
      <Text variant="caption" color="quiet">
        {hint}
      </Text>
    ) : null}
  </View>
);

/** Short fields side by side, where there is room. */
export const FieldRow = ({ children }: PropsWithChildren): ReactElement => (
  <View className="flex-row flex-wrap gap-2">
    {Children.map(children, (field) => (
      <View className="max-w-full grow basis-[9rem]">{field}</View>
    ))}
  </View>
);
