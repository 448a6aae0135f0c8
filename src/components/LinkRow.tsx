import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  note?: string | null;
  onPress: () => void;
}

/** A row inside a card that leads somewhere. */
export const LinkRow = ({ icon, title, note, onPress }: Props): ReactElement => (
  <Pressable
    role="button"
    onPress={onPress}
    className="min-h-12 flex-row items-center gap-3 rounded-field border-2 border-rule bg-field px-3 py-1.5 active:opacity-70"
  >
    <Icon name={icon} color="quiet" size={18} />
    <View className="flex-1">
      <Text variant="label" color="accent">
        {title}
      </Text>
      {note ? (
        <Text variant="caption" color="quiet">
          {note}
        </Text>
      ) : null}
    </View>
    <Icon name="chevron-forward" color="quiet" size={18} />
  </Pressable>
);
