import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { ButtonRow } from './ButtonRow';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  advice?: string;
}

export const EmptyState = ({
  icon,
  title,
  advice,
  children,
}: PropsWithChildren<Props>): ReactElement => (
  <View className="items-center gap-2 px-4 py-10">
    <Icon name={icon} color="quiet" size={40} />
    <Text variant="heading" className="text-center">
      {title}
    </Text>
    {advice !== undefined && (
      <Text color="quiet" className="text-center">
        {advice}
      </Text>
    )}
    {children ? <ButtonRow>{children}</ButtonRow> : null}
  </View>
);
