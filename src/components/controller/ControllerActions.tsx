import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useExport } from '@/hooks/useExport';
import { useOpenWebUi } from '@/hooks/useOpenWebUi';
import { useStartUploads, useUpload } from '@/hooks/useUploads';
import { isUnderWay } from '@/services/session/Uploads';
import type { Controller } from '@/types/show';
import { Button } from '../Button';
import { Text } from '../Text';

interface Props {
  controller: Controller;
  /** Why it cannot be uploaded to, or null. */
  obstacle: string | null;
  hasWiring: boolean;
}

export function ControllerActions({ controller, obstacle, hasWiring }: Props): ReactElement {
  const upload = useMutation({ mutationFn: useStartUploads() });
  const isUploading = isUnderWay(useUpload(controller.name));
  const openWebUi = useOpenWebUi(controller);
  const { share, print } = useExport(controller);
  return (
    <>
      {obstacle !== null && (
        <Text variant="caption" color="quiet">{`No upload from here. ${obstacle}`}</Text>
      )}
      <View className="flex-row gap-1.5">
        {obstacle === null && (
          <Button
            shape="tile"
            label="Upload outputs"
            icon="cloud-upload"
            kind="primary"
            isBusy={isUploading}
            disabled={upload.isPending}
            onPress={() => upload.mutate([controller])}
          />
        )}
        {openWebUi && (
          <Button shape="tile" label="Open web UI" icon="globe-outline" onPress={openWebUi} />
        )}
        <Button
          shape="tile"
          label="Export wiring"
          icon="share-outline"
          disabled={!hasWiring}
          onPress={share}
        />
        <Button
          shape="tile"
          label="Print wiring"
          icon="print-outline"
          disabled={!hasWiring}
          onPress={print}
        />
      </View>
    </>
  );
}
