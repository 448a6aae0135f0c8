import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FilterSheet } from '@/components/models/FilterSheet';
import { ModelRow } from '@/components/models/ModelRow';
import { Screen } from '@/components/Screen';
import { List } from '@/components/Scroller';
import { SearchField } from '@/components/SearchField';
import { Segments } from '@/components/Segments';
import { LoadProgress } from '@/components/status/LoadProgress';
import { ShowNotices } from '@/components/status/ShowNotices';
import { Waiting } from '@/components/status/Waiting';
import { useIsTooOld } from '@/hooks/useLink';
import { useSnapshot } from '@/hooks/useSnapshot';
import { useVisibleItems } from '@/hooks/useVisibleItems';
import { useVisit } from '@/hooks/useVisit';
import { troubledModels } from '@/services/session/problems';
import { groupRow, modelRow, type RowContent } from '@/services/session/rows';
import type { Item } from '@/services/session/snapshot';
import { visitModels } from '@/services/session/visits';
import {
  countFilters,
  filterModels,
  NO_FILTER,
  ownersOfChannel,
  searchNames,
} from '@/services/wiring/search';
import { unique } from '@/utils/collections';
import { dotted, parseWholeNumber } from '@/utils/text';

const SEGMENTS = ['Models', 'Groups'] as const;
const NOBODY = new Set<string>();

export function ModelListScreen(): ReactElement {
  const snapshot = useSnapshot();
  const refresh = useVisit(visitModels);
  const isTooOld = useIsTooOld();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('Models');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const [isFiltering, setIsFiltering] = useState(false);
  const list = useRef<FlashListRef<string>>(null);

  const { show } = snapshot;
  const isModels = segment === 'Models';
  const all = isModels ? show.modelNames : show.groupNames;
  const channel = isModels ? parseWholeNumber(query) : null;
  const filterCount = isModels ? countFilters(filter) : 0;
  const byName = useMemo(() => searchNames(all, query), [all, query]);
  const owners = channel === null ? [] : ownersOfChannel(show, channel);
  const found = owners.length > 0 ? unique([...owners, ...byName]) : byName;
  const names =
    filterCount > 0
      ? filterModels(show, found, filter, filter.hasProblem ? troubledModels(snapshot) : NOBODY)
      : found;

  const onViewable = useVisibleItems(names, (name): Item[] => [
    [isModels ? 'model' : 'group', name],
  ]);
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [segment, query, filter],
  );

  const rowOf = (name: string): RowContent => {
    const row = isModels ? modelRow(snapshot, name) : groupRow(snapshot, name);
    return owners.includes(name)
      ? { ...row, second: dotted(`Has channel ${channel}`, row.second) }
      : row;
  };
  const isPartial = !snapshot.isComplete && (filterCount > 0 || channel !== null);
  const hasNames = isModels ? snapshot.hasModelNames : snapshot.hasGroupNames;
  const empty = !hasNames ? (
    <Waiting what={`the ${segment.toLowerCase()}`} />
  ) : all.length === 0 ? (
    <EmptyState
      icon="bulb-outline"
      title={isModels ? 'No models in layout.' : 'No groups in layout.'}
      advice="Add one in xLights' Layout tab, then refresh."
    />
  ) : (
    <EmptyState
      icon="search"
      title={isPartial ? 'No match so far.' : 'Nothing matches.'}
      advice={filterCount > 0 ? 'Try fewer filters.' : 'Try part of a name.'}
    />
  );

  return (
    <Screen
      title={<Segments label="Show" options={SEGMENTS} value={segment} onChange={setSegment} />}
      refresh={refresh}
      toolbar={
        <View className="flex-row gap-2">
          <SearchField
            label={`Search ${segment.toLowerCase()}`}
            placeholder={isModels ? 'Name or channel' : 'Name'}
            value={query}
            onChange={setQuery}
          />
          {isModels && (
            <View>
              <Button
                label={filterCount > 0 ? `Filter (${filterCount})` : 'Filter'}
                icon="funnel-outline"
                kind={filterCount > 0 ? 'primary' : 'plain'}
                onPress={() => setIsFiltering(true)}
              />
            </View>
          )}
        </View>
      }
    >
      <List
        ref={list}
        refresh={refresh}
        isWaiting={!hasNames}
        data={isTooOld ? [] : names}
        renderItem={({ item }) => <ModelRow {...rowOf(item)} />}
        onViewableItemsChanged={onViewable}
        ListHeaderComponent={<ShowNotices unreadable={show.unreadable} />}
        ListEmptyComponent={isTooOld ? null : empty}
      />
      {!snapshot.isComplete && (
        <LoadProgress caveat={isPartial ? 'This result is still incomplete.' : undefined} />
      )}
      {isFiltering && (
        <FilterSheet
          show={show}
          filter={filter}
          onChange={setFilter}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Screen>
  );
}
