import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useLinkProblem } from '@/hooks/useLink';
import { usePalette } from '@/hooks/usePalette';
import { failureOf, messageOf } from '@/utils/failure';
import { EmptyState } from '../EmptyState';
import { Text } from '../Text';

interface Props {
  what: string;
  failure?: unknown;
}

/** Stands in for what has not been read: a spinner only while an answer can still come. */
export function Waiting({ what, failure }: Props): ReactElement {
  const { accent } = usePalette();
  const problem = useLinkProblem();
  if (failure) {
    const advice =
      failureOf(failure)?.kind === 'missing'
        ? 'Go back to see what the show has now.'
        : 'Refresh to try again.';
    return <EmptyState icon="help-circle-outline" title={messageOf(failure)} advice={advice} />;
  }
  if (problem)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={`Waiting to read ${what}.`}
        advice="This screen fills in once the desktop answers."
      />
    );
  return (
    <View className="items-center gap-3 py-10">
      <ActivityIndicator aria-label="Reading" color={accent} />
      <Text color="quiet" className="text-center">
        Reading {what}…
      </Text>
    </View>
  );
}
