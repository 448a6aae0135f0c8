import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsTooOld, useLinkProblem } from '@/hooks/useLink';
import { useLoadProgress } from '@/hooks/useLoadProgress';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

/** `caveat` says what is not final until the whole show is read. */
export function LoadProgress({ caveat = '' }: { caveat?: string }): ReactElement | null {
  const { loaded, total, done } = useLoadProgress(useIsFocused());
  const hasStalled = useLinkProblem() !== null && total === null;
  if (useIsTooOld() || hasStalled) return null;
  const count = total === null ? 'Reading the show.' : `Read ${loaded} of ${total}.`;
  return (
    <View testID="load-progress" className="gap-1 px-3 py-1.5">
      <Text variant="caption" color="quiet">{`${count} ${caveat}`}</Text>
      <ProgressBar label="Reading the show" done={done} />
    </View>
  );
}
