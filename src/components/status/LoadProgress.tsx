import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Snapshot } from '@/services/session/snapshot';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

interface Props {
  snapshot: Snapshot;
  /** What is not final until the whole show is read. */
  caveat?: string;
}

export function LoadProgress({
  snapshot: { isComplete, hasModelNames, loaded, total },
  caveat = '',
}: Props): ReactElement | null {
  if (isComplete || !hasModelNames) return null;
  return (
    <View testID="load-progress" className="gap-1 px-3 py-1.5">
      <Text variant="caption" color="quiet">{`Read ${loaded} of ${total}. ${caveat}`}</Text>
      <ProgressBar label="Reading the show" done={loaded / (total || 1)} />
    </View>
  );
}
