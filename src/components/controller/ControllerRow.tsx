import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useRoutes } from '@/navigation/routes';
import { channelRange, hardwareName } from '@/services/wiring/labels';
import type { Controller } from '@/types/show';
import { dotted } from '@/utils/text';
import { LinkCard } from '../Card';
import { Text } from '../Text';
import { ActiveBadge, AttentionBadges } from './ControllerBadges';

interface Props {
  controller: Controller;
  problemCount: number;
}

export const ControllerRow = memo(function ControllerRow({
  controller,
  problemCount,
}: Props): ReactElement {
  const navigation = useRoutes();
  const { name, ip, protocol } = controller;
  const range = channelRange(controller);
  return (
    <LinkCard testID="controller-row" onPress={() => navigation.navigate('Controller', { name })}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="heading">{name}</Text>
        <ActiveBadge controller={controller} />
      </View>
      <Text>{dotted(ip || 'No address', hardwareName(controller))}</Text>
      <Text color="quiet">{dotted(protocol, range ? `Channels ${range}` : 'No channels')}</Text>
      <AttentionBadges controller={name} problemCount={problemCount} />
    </LinkCard>
  );
});
