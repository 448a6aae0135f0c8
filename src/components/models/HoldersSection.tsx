import type { ReactElement } from 'react';
import { useRoutes } from '@/navigation/routes';
import type { Snapshot } from '@/services/session/snapshot';
import { groupsHolding } from '@/services/wiring/groups';
import { LinkRow } from '../LinkRow';
import { Section } from '../Section';
import { Text } from '../Text';

export function HoldersSection({
  snapshot,
  name,
}: {
  snapshot: Snapshot;
  name: string;
}): ReactElement {
  const navigation = useRoutes();
  const { show, hasGroupNames, failures } = snapshot;
  const holders = groupsHolding(show, name);
  const isComplete =
    hasGroupNames && show.groups.size + failures.group.size >= show.groupNames.length;
  return (
    <Section
      title="Groups"
      icon="albums-outline"
      note={isComplete ? String(holders.length) : undefined}
    >
      {holders.map(({ group, through }) => (
        <LinkRow
          key={group}
          icon="albums-outline"
          title={group}
          note={through && `Through ${through}`}
          onPress={() => navigation.push('Group', { name: group })}
        />
      ))}
      {!isComplete && <Text color="quiet">Not all groups are read yet, so more may hold it.</Text>}
      {isComplete && holders.length === 0 && <Text color="quiet">No group holds it.</Text>}
    </Section>
  );
}
