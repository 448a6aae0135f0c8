import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';

const CARD = 'rounded-card border-2 border-outline bg-card shadow-sm';

export const Card = ({
  children,
  testID,
}: PropsWithChildren<{ testID?: string }>): ReactElement => (
  <View testID={testID} className={`${CARD} gap-2 p-3`}>
    {children}
  </View>
);

interface LinkCardProps {
  onPress: () => void;
  testID?: string;
}

/** A list row that leads somewhere. */
export const LinkCard = ({
  children,
  onPress,
  testID,
}: PropsWithChildren<LinkCardProps>): ReactElement => (
  <Pressable
    role="button"
    testID={testID}
    onPress={onPress}
    className={`${CARD} min-h-12 flex-row items-center gap-2 px-3 py-2.5 active:opacity-70`}
  >
    <View className="flex-1 gap-0.5">{children}</View>
    <Icon name="chevron-forward" color="quiet" size={18} />
  </Pressable>
);
