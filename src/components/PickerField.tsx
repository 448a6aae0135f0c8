import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { FONTS } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { Field, fieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

export interface Choice {
  /** Null stands for none. */
  value: string | null;
  label: string;
}

interface Props extends FieldProps {
  value: string | null;
  choices: Choice[];
  onChange: (value: string | null) => void;
  disabled?: boolean;
  /** Shown while the value is not among the choices. */
  placeholder?: string;
}

const WEB_SELECT = {
  minHeight: 48,
  width: '100%',
  paddingHorizontal: 8,
  borderWidth: 0,
  borderRadius: 6,
  fontSize: '1rem',
  textOverflow: 'ellipsis',
} as object;

export function PickerField({
  value,
  choices,
  onChange,
  disabled = false,
  placeholder = 'Choose…',
  ...field
}: Props): ReactElement {
  const palette = usePalette();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const chosen = choices.find((choice) => choice.value === value);
  const font = { color: palette.ink, fontFamily: FONTS.body };
  const picker = (
    <Picker
      testID={`picker ${field.label}`}
      accessibilityLabel={field.label}
      enabled={!disabled}
      selectedValue={value ?? ''}
      onValueChange={(picked) => onChange(picked || null)}
      dropdownIconColor={palette.quiet}
      itemStyle={font}
      style={[font, { backgroundColor: palette.field }, Platform.OS === 'web' && WEB_SELECT]}
    >
      {(chosen ? choices : [{ value, label: placeholder }, ...choices]).map((choice) => (
        <Picker.Item key={choice.value ?? ''} value={choice.value ?? ''} label={choice.label} />
      ))}
    </Picker>
  );

  return (
    <Field {...field}>
      <View
        className={`${fieldBox(field.error)} overflow-hidden ${disabled ? 'opacity-50' : 'opacity-100'}`}
      >
        {/* On iOS the picker is a tall wheel, so it unfolds from a row. */}
        {Platform.OS === 'ios' && (
          <Pressable
            role="button"
            aria-label={field.label}
            aria-valuetext={chosen?.label ?? placeholder}
            aria-expanded={isUnfolded}
            disabled={disabled}
            onPress={() => setIsUnfolded(!isUnfolded)}
            className="min-h-12 flex-row items-center gap-2 px-3 active:opacity-70"
          >
            <Text variant="body" className="flex-1">
              {chosen?.label ?? placeholder}
            </Text>
            <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} color="quiet" size={18} />
          </Pressable>
        )}
        {(Platform.OS !== 'ios' || (isUnfolded && !disabled)) && picker}
      </View>
    </Field>
  );
}
