import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { version } from '../../package.json';
import { Button } from '@/components/Button';
import { ProfileRow } from '@/components/connect/ProfileRow';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { PickerField } from '@/components/PickerField';
import { Screen } from '@/components/Screen';
import { Page } from '@/components/Scroller';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { TIMEOUT_SECONDS } from '@/constants/limits';
import { APP_NAME, INDEPENDENCE } from '@/constants/messages';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useSettings, useSettingsStore } from '@/contexts/SettingsContext';
import { toastFailure } from '@/hooks/toast';
import { useMenu } from '@/hooks/useMenu';
import { useRoutes } from '@/navigation/routes';
import type { ConnectionProfile } from '@/types/connection';
import { oneTo } from '@/utils/collections';
import { plural } from '@/utils/text';

const TIMEOUTS = oneTo(TIMEOUT_SECONDS.max)
  .filter((seconds) => seconds >= TIMEOUT_SECONDS.min)
  .map((seconds) => ({ value: String(seconds), label: `${seconds} seconds` }));

export function SettingsScreen(): ReactElement {
  const navigation = useRoutes();
  const settings = useSettingsStore();
  const { profiles, timeoutSeconds, unreadableProfiles } = useSettings();
  const confirm = useConfirm();
  const openMenu = useMenu();
  const timeout = useMutation({
    mutationFn: (seconds: number) => settings.setTimeoutSeconds(seconds),
    onError: toastFailure('save the timeout'),
  });

  const remove = async ({ id, label }: ConnectionProfile): Promise<void> => {
    const question = {
      title: `Delete ${label}?`,
      lines: ['This removes the connection from this phone. The show is not touched.'],
      action: 'Delete',
      isRisky: true,
    };
    if (await confirm(question))
      await settings.deleteProfile(id).catch(toastFailure('delete the connection'));
  };
  const manage = (profile: ConnectionProfile): void =>
    openMenu(profile.label, [
      { label: 'Edit', onPick: () => navigation.navigate('Connect', { profileId: profile.id }) },
      { label: 'Delete', onPick: () => void remove(profile), isDestructive: true },
    ]);

  return (
    <Screen title="Settings">
      <Page>
        <Section title="Connections" icon="desktop-outline">
          {profiles.map((profile) => (
            <View key={profile.id} className="flex-row items-center">
              <ProfileRow profile={profile} />
              <IconButton
                label={`Edit or delete ${profile.label}`}
                icon="ellipsis-horizontal"
                onPress={() => manage(profile)}
              />
            </View>
          ))}
          {unreadableProfiles > 0 && (
            <Notice
              tone="warn"
              lines={[`${plural(unreadableProfiles, 'saved connection')} couldn't be read.`]}
            />
          )}
          <Button
            label="Add a connection"
            icon="add"
            onPress={() => navigation.navigate('Connect')}
          />
        </Section>
        <Section title="Network" icon="timer-outline">
          <PickerField
            label="Request timeout"
            hint="How long to wait for the desktop to answer. Changes and uploads wait longer."
            value={String(timeout.isPending ? timeout.variables : timeoutSeconds)}
            choices={TIMEOUTS}
            onChange={(seconds) => timeout.mutate(Number(seconds))}
          />
        </Section>
        <Section title="About" icon="information-circle-outline">
          <Text variant="label">{`${APP_NAME} ${version}`}</Text>
          <Text>{INDEPENDENCE}</Text>
          <Text>
            It collects and shares no data. It talks only to your desktop and your controllers, and
            stores only these settings.
          </Text>
        </Section>
      </Page>
    </Screen>
  );
}
