import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

export const ButtonRow = ({ children }: PropsWithChildren): ReactElement => (
  <View className="flex-row flex-wrap gap-2">{children}</View>
);
