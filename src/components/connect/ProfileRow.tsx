import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSettingsStore } from '@/contexts/SettingsContext';
import { toastFailure } from '@/hooks/toast';
import type { ConnectionProfile } from '@/types/connection';
import { formatAddress } from '@/utils/address';
import { dotted } from '@/utils/text';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface Props {
  profile: ConnectionProfile;
  onPicked?: () => void;
}

/** A saved connection. A tap switches to it. */
export function ProfileRow({ profile, onPicked }: Props): ReactElement {
  const settings = useSettingsStore();
  const { id, label, isActive, desktopVersion } = profile;
  const pick = (): void => void settings.activate(id).then(onPicked, toastFailure('switch'));
  return (
    <Pressable
      role="radio"
      aria-checked={isActive}
      onPress={pick}
      className="min-h-12 shrink grow flex-row items-center gap-3 py-1 active:opacity-70"
    >
      <Icon name={isActive ? 'radio-button-on' : 'radio-button-off'} color="accent" size={22} />
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        <Text variant="caption" color="quiet">
          {dotted(formatAddress(profile), desktopVersion && `xLights ${desktopVersion}`)}
        </Text>
      </View>
    </Pressable>
  );
}
