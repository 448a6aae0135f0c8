import { type ReactElement, useState } from 'react';
import { DesktopPill } from '@/components/connect/DesktopPill';
import { ControllerRow } from '@/components/controller/ControllerRow';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { List } from '@/components/Scroller';
import { SearchField } from '@/components/SearchField';
import { LoadProgress } from '@/components/status/LoadProgress';
import { ShowNotices } from '@/components/status/ShowNotices';
import { Waiting } from '@/components/status/Waiting';
import { useIsTooOld } from '@/hooks/useLink';
import { useSnapshot } from '@/hooks/useSnapshot';
import { type Refresh, useVisit } from '@/hooks/useVisit';
import { problemsOf } from '@/services/session/problems';
import { visitControllers } from '@/services/session/visits';
import { searchControllers } from '@/services/wiring/search';

/** Apart from the screen, so that a new snapshot does not redraw the header. */
function Controllers({ query, refresh }: { query: string; refresh: Refresh }): ReactElement {
  const snapshot = useSnapshot();
  const isTooOld = useIsTooOld();
  const { show, hasControllers } = snapshot;

  const empty = !hasControllers ? (
    <Waiting what="the controllers" />
  ) : show.controllers.length === 0 ? (
    <EmptyState
      icon="hardware-chip-outline"
      title="No controllers in this show."
      advice="Add one in xLights' Controllers tab, then refresh."
    />
  ) : (
    <EmptyState
      icon="search"
      title="No controller matches."
      advice="Try part of a name or an IP address."
    />
  );

  return (
    <>
      <List
        refresh={refresh}
        isWaiting={!hasControllers}
        data={isTooOld ? [] : searchControllers(show.controllers, query)}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <ControllerRow controller={item} problemCount={problemsOf(snapshot, item).length} />
        )}
        ListHeaderComponent={<ShowNotices unreadable={show.unreadable} />}
        ListEmptyComponent={isTooOld ? null : empty}
      />
      {hasControllers && !snapshot.isComplete && (
        <LoadProgress caveat="More problems may turn up." />
      )}
    </>
  );
}

export function ControllerListScreen(): ReactElement {
  const refresh = useVisit(visitControllers);
  const [query, setQuery] = useState('');
  return (
    <Screen
      title={<DesktopPill />}
      refresh={refresh}
      toolbar={
        <SearchField
          label="Search controllers"
          placeholder="Name or IP address"
          value={query}
          onChange={setQuery}
        />
      }
    >
      <Controllers query={query} refresh={refresh} />
    </Screen>
  );
}
