import { useRoute } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSession } from '@/contexts/SessionContext';
import { useActiveProfile } from '@/contexts/SettingsContext';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useFetchedAt, useLinkProblem } from '@/hooks/useLink';
import { useNow } from '@/hooks/useNow';
import { useRoutes } from '@/navigation/routes';
import type { Diagnosis } from '@/services/device/diagnose';
import { recheckNetwork } from '@/services/device/network';
import { formatAge } from '@/utils/time';
import { Button } from '../Button';
import { LinkNotice } from './LinkNotice';

function Banner({ problem }: { problem: Diagnosis }): ReactElement {
  const session = useSession();
  const navigation = useRoutes();
  const profileId = useActiveProfile()?.id;
  const fetchedAt = useFetchedAt();
  const shape = useIsCramped() ? 'slim' : 'regular';
  const now = useNow(10_000);
  const retry = useMutation({ mutationFn: () => session.refresh(), onMutate: recheckNetwork });
  const isOnSettings = useRoute().name === 'Settings';
  const age =
    fetchedAt === null || isOnSettings ? undefined : `Last read ${formatAge(now - fetchedAt)}.`;
  const mayHaveMoved = problem.kind === 'unreachable' || problem.kind === 'refused';
  return (
    <ScrollView className="max-h-[70%] grow-0" contentContainerClassName="px-3 pb-2">
      <LinkNotice problem={problem} footnote={age}>
        <Button
          shape={shape}
          label="Retry"
          icon="refresh"
          isBusy={retry.isPending}
          onPress={retry.mutate}
        />
        {problem.kind !== 'offline' && problem.kind !== 'denied' && !isOnSettings && (
          <Button
            shape={shape}
            label="Settings"
            spokenLabel="Open Settings"
            icon="settings-outline"
            onPress={() => navigation.navigate('Tabs', { screen: 'Settings' }, { pop: true })}
          />
        )}
        {mayHaveMoved && (
          <Button
            shape={shape}
            label="Find"
            spokenLabel="Find my desktop"
            icon="search"
            onPress={() => navigation.navigate('Connect', { profileId, scan: true })}
          />
        )}
      </LinkNotice>
    </ScrollView>
  );
}

export function LinkBanner(): ReactElement | null {
  const problem = useLinkProblem();
  return problem && <Banner problem={problem} />;
}
