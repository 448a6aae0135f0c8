import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { ModelRow } from '@/components/models/ModelRow';
import { Screen } from '@/components/Screen';
import { List } from '@/components/Scroller';
import { Waiting } from '@/components/status/Waiting';
import { Text } from '@/components/Text';
import { useSnapshot } from '@/hooks/useSnapshot';
import { useVisibleItems } from '@/hooks/useVisibleItems';
import { useVisit, useWatched } from '@/hooks/useVisit';
import type { ScreenProps } from '@/navigation/routes';
import { memberRow } from '@/services/session/rows';
import { failureFor, type Item } from '@/services/session/snapshot';
import { visitGroup } from '@/services/session/visits';
import { resolveMember } from '@/services/wiring/groups';
import { dotted, plural } from '@/utils/text';

export function GroupScreen({ navigation, route }: ScreenProps<'Group'>): ReactElement {
  const { name } = route.params;
  const snapshot = useSnapshot();
  const refresh = useVisit(visitGroup, name);
  useWatched('group', name);
  const group = snapshot.show.groups.get(name);
  const members = group?.members ?? [];
  const onViewable = useVisibleItems(members, (label): Item[] => {
    const { kind, target } = resolveMember(snapshot.show, label);
    return kind === 'missing' ? [] : [[kind === 'group' ? 'group' : 'model', target]];
  });

  return (
    <Screen title={name} onBack={navigation.goBack} refresh={refresh}>
      <List
        refresh={refresh}
        data={members}
        renderItem={({ item }) => <ModelRow {...memberRow(snapshot, item)} />}
        onViewableItemsChanged={onViewable}
        ListHeaderComponent={
          group && (
            <Text color="quiet" className="px-1 pb-2">
              {dotted(
                plural(members.length, 'member'),
                group.layoutGroup && `Layout group ${group.layoutGroup}`,
              )}
            </Text>
          )
        }
        ListEmptyComponent={
          group ? (
            <EmptyState
              icon="albums-outline"
              title="This group is empty."
              advice="Add models to it in xLights' Layout tab."
            />
          ) : (
            <Waiting what="the group" failure={failureFor(snapshot, 'group', name)} />
          )
        }
      />
    </Screen>
  );
}
