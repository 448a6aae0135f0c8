import type { ComponentRef, ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Field, fieldBox, type FieldProps } from './Field';

type Props = FieldProps & TextInputProps & { ref?: Ref<ComponentRef<typeof TextInput>> };

export function TextField({ label, hint, error, ...input }: Props): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        placeholderTextColor={usePalette().quiet}
        className={`${fieldBox(error)} px-3 font-body text-base text-ink`}
        {...input}
      />
    </Field>
  );
}
