import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useActiveProfile, useSettings } from '@/contexts/SettingsContext';
import { useFetchedAt, useLinkProblem } from '@/hooks/useLink';
import { useRoutes } from '@/navigation/routes';
import { dotted } from '@/utils/text';
import { formatClock } from '@/utils/time';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { ProfileRow } from './ProfileRow';

function SwitchSheet({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useRoutes();
  const add = (): void => {
    onClose();
    navigation.navigate('Connect');
  };
  return (
    <Sheet title="Desktops" icon="desktop-outline" onClose={onClose}>
      {useSettings().profiles.map((profile) => (
        <ProfileRow key={profile.id} profile={profile} onPicked={onClose} />
      ))}
      <Button label="Add a connection" icon="add" onPress={add} />
    </Sheet>
  );
}

/** Shows the active desktop, its state and the last fetch, and switches to another. */
export function DesktopPill(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = useActiveProfile()?.label;
  const fetchedAt = useFetchedAt();
  const problem = useLinkProblem();
  const [dot, state] = problem
    ? ['bg-red-500', 'Not connected']
    : fetchedAt
      ? ['bg-emerald-500', 'Connected']
      : ['bg-amber-500', 'Connecting'];
  return (
    <>
      <Pressable
        role="button"
        testID="desktop-pill"
        accessibilityHint="Switches the desktop"
        onPress={() => setIsOpen(true)}
        className="my-1 min-h-12 flex-1 flex-row items-center gap-3 rounded-[28px] border-2 border-outline bg-card px-4 py-1 shadow-sm active:opacity-70"
      >
        <View className={`h-3 w-3 rounded-full ${dot}`} />
        <View className="flex-1">
          <Text variant="label">{label}</Text>
          <Text variant="caption" color="quiet">
            {dotted(state, fetchedAt !== null && `read at ${formatClock(fetchedAt)}`)}
          </Text>
        </View>
        <Icon name="chevron-down" color="quiet" size={18} />
      </Pressable>
      {isOpen && <SwitchSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
