import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ConnectHelp } from '@/components/connect/ConnectHelp';
import { ScanSheet } from '@/components/connect/ScanSheet';
import { Wordmark } from '@/components/connect/Wordmark';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Page } from '@/components/Scroller';
import { Section } from '@/components/Section';
import { LinkNotice } from '@/components/status/LinkNotice';
import { VersionNotice } from '@/components/status/VersionNotice';
import { TextField } from '@/components/TextField';
import { DEFAULT_PORT, MAX_LABEL_LENGTH } from '@/constants/limits';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useSettings, useSettingsStore } from '@/contexts/SettingsContext';
import { toastFailure } from '@/hooks/toast';
import { useConnectionTest } from '@/hooks/useConnectionTest';
import { useIsTyping } from '@/hooks/useIsTyping';
import type { ScreenProps } from '@/navigation/routes';
import { servingHost } from '@/services/device/network';
import type { Address, FoundDesktop } from '@/types/connection';
import { type ConnectionDetails, type ConnectionFields, connectionForm } from '@/utils/address';

export function ConnectScreen({ navigation, route }: ScreenProps<'Connect'>): ReactElement {
  const settings = useSettingsStore();
  const { profiles, unreadableProfiles } = useSettings();
  const confirm = useConfirm();
  const edited = profiles.find(({ id }) => id === route.params?.profileId);
  const isTyping = useIsTyping();
  const isFirst = profiles.length === 0;
  const [isScanning, setIsScanning] = useState(route.params?.scan === true);
  const { isTesting, version, problem, test, reset } = useConnectionTest();
  const { control, handleSubmit, setValue, getValues, formState } = useForm<
    ConnectionFields,
    unknown,
    ConnectionDetails
  >({
    resolver: zodResolver(connectionForm),
    defaultValues: {
      host: edited?.host ?? (isFirst ? servingHost() : null) ?? '',
      port: String(edited?.port ?? DEFAULT_PORT),
      // A label that only repeats the host follows it.
      label: edited && edited.label !== edited.host ? edited.label : '',
    },
  });

  usePreventRemove(formState.isDirty && !formState.isSubmitting, ({ data }) => {
    const question = {
      title: 'Discard this connection?',
      lines: ['What you entered is not saved.'],
      action: 'Discard',
      isRisky: true,
    };
    void confirm(question).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  const fill = (name: keyof ConnectionFields, value: string): void =>
    setValue(name, value, { shouldDirty: true, shouldValidate: true });
  const tryAddress = (address: Address): void => {
    fill('host', address.host);
    fill('port', String(address.port));
    test(address);
  };
  const pick = (desktop: FoundDesktop): void => {
    setIsScanning(false);
    if (getValues('label') === '')
      fill('label', desktop.showName?.slice(0, MAX_LABEL_LENGTH) ?? '');
    tryAddress(desktop);
  };
  const save = async (details: ConnectionDetails): Promise<void> => {
    await settings.saveProfile(details, edited?.id).then(() => {
      // Saving another desktop has already replaced every screen.
      if (navigation.isFocused() && navigation.canGoBack())
        navigation.popTo('Tabs', { screen: 'Controllers' });
    }, toastFailure('save the connection'));
  };

  const field = (
    name: keyof ConnectionFields,
    label: string,
    input: TextInputProps,
  ): ReactElement => (
    <Controller
      name={name}
      control={control}
      render={({ field: { value, onChange, onBlur, ref }, fieldState }) => (
        <TextField
          {...input}
          ref={ref}
          label={label}
          value={value}
          error={fieldState.error?.message}
          onBlur={onBlur}
          onChangeText={(text) => {
            onChange(text);
            if (name !== 'label') reset();
          }}
        />
      )}
    />
  );

  return (
    <Screen
      title={isFirst ? undefined : edited ? 'Edit connection' : 'Add a connection'}
      onBack={navigation.goBack}
      showsLink={false}
      footer={
        <>
          {version !== null && (
            <Notice tone="good" isAlert title={`Connected, desktop version ${version}`} />
          )}
          {problem && <LinkNotice problem={problem} />}
          <ButtonRow>
            <Button
              label="Test"
              icon="pulse"
              isBusy={isTesting}
              onPress={handleSubmit(tryAddress)}
            />
            <Button
              label="Save"
              icon="checkmark"
              kind="primary"
              isBusy={formState.isSubmitting}
              onPress={handleSubmit(save)}
            />
          </ButtonRow>
        </>
      }
    >
      <Page>
        {isFirst && !isTyping && <Wordmark />}
        {isFirst && unreadableProfiles > 0 && (
          <Notice
            tone="warn"
            lines={["A saved connection couldn't be read. Please enter it again."]}
          />
        )}
        <VersionNotice version={version} />
        <Button
          label="Find my desktop"
          icon="search"
          kind="primary"
          onPress={() => setIsScanning(true)}
        />
        <Section title="Or enter it by hand" icon="create-outline">
          {field('host', 'Host', {
            placeholder: '192.168.1.5 or pc.local',
            inputMode: 'url',
            autoCapitalize: 'none',
          })}
          {field('port', 'Port', { inputMode: 'numeric' })}
          {field('label', 'Label (optional)', { placeholder: 'Show computer' })}
        </Section>
        <ConnectHelp />
      </Page>
      {isScanning && <ScanSheet onPick={pick} onClose={() => setIsScanning(false)} />}
    </Screen>
  );
}
