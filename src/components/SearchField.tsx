import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, placeholder, value, onChange }: Props): ReactElement {
  return (
    <View className="shrink grow flex-row items-center gap-2 rounded-field border-2 border-rule bg-field pl-3">
      <Icon name="search" color="quiet" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={usePalette().quiet}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.3}
        className="min-h-12 w-0 flex-1 font-body text-base text-ink web:text-ellipsis web:text-[min(1rem,21px)]"
      />
      {value !== '' && (
        <IconButton label="Clear the search" icon="close-circle" onPress={() => onChange('')} />
      )}
    </View>
  );
}
