import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { UploadBadges, UploadNotice } from '@/components/controller/UploadStatus';
import { Screen } from '@/components/Screen';
import { Page } from '@/components/Scroller';
import { Text } from '@/components/Text';
import { useSession } from '@/contexts/SessionContext';
import { useEditsState } from '@/hooks/useEdits';
import { useSnapshot } from '@/hooks/useSnapshot';
import { useStartUploads, useUploads } from '@/hooks/useUploads';
import type { ScreenProps } from '@/navigation/routes';
import { isUnderWay } from '@/services/session/Uploads';
import { whyNoUpload } from '@/services/wiring/outputs';

export function UploadsScreen({ navigation }: ScreenProps<'Uploads'>): ReactElement {
  const session = useSession();
  const { controllers } = useSnapshot().show;
  const uploads = useUploads();
  const needsUpload = useEditsState((state) => state.needsUpload);
  // A controller stays listed, with its result, after its mark has cleared.
  const [markedAtFirst] = useState(needsUpload);
  const start = useMutation({ mutationFn: useStartUploads() });

  const listed = controllers.filter(({ name }) => markedAtFirst.has(name) || needsUpload.has(name));
  const ready = listed.filter(
    (each) => needsUpload.has(each.name) && whyNoUpload(controllers, each) === null,
  );
  const isBusy = [...uploads.values()].some(isUnderWay);
  const canStop = [...uploads.values()].some(({ phase }) => phase === 'waiting');

  return (
    <Screen
      title="Uploads"
      onBack={navigation.goBack}
      footer={
        <ButtonRow>
          {canStop && (
            <Button
              label="Stop after this one"
              icon="stop"
              onPress={() => session.uploads.stop()}
            />
          )}
          {ready.length > 0 || isBusy ? (
            <Button
              label="Upload all"
              icon="cloud-upload"
              kind="primary"
              isBusy={isBusy}
              disabled={start.isPending}
              onPress={() => start.mutate(ready)}
            />
          ) : (
            <Button label="Done" icon="checkmark" kind="primary" onPress={navigation.goBack} />
          )}
        </ButtonRow>
      }
    >
      <Page>
        <Text>
          A move changes the ports it touches, and shifts the channels of the controllers after
          them. Each of those needs its outputs uploaded.
        </Text>
        {listed.map((controller) => {
          const { name, ip } = controller;
          const obstacle = whyNoUpload(controllers, controller);
          return (
            <Card key={name} testID={`upload ${name}`}>
              <View className="flex-row flex-wrap items-center justify-between gap-x-2">
                <Text variant="heading">{name}</Text>
                <Text color="quiet">{ip}</Text>
              </View>
              <View className="flex-row flex-wrap gap-1">
                <UploadBadges controller={name} />
              </View>
              <UploadNotice controller={name} />
              {obstacle !== null && <Text color="quiet">{`No upload from here. ${obstacle}`}</Text>}
              {needsUpload.has(name) && !isBusy && (obstacle !== null || uploads.has(name)) && (
                <Button
                  label="I did it another way"
                  spokenLabel={`I did it another way: ${name}`}
                  icon="checkmark-done"
                  onPress={() => session.edits.clearUploadMark(name)}
                />
              )}
            </Card>
          );
        })}
      </Page>
    </Screen>
  );
}
