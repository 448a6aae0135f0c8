import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ComponentRef, PropsWithChildren, ReactElement, Ref } from 'react';
import { Platform, type RefreshControlProps, ScrollView, View } from 'react-native';
import { useIsBriefWait } from '@/hooks/useIsBriefWait';
import { usePalette } from '@/hooks/usePalette';
import type { Refresh } from '@/hooks/useVisit';
import { ListCell } from './ListCell';
import { PullToRefresh } from './PullToRefresh';

function usePull(refresh: Refresh | undefined): ReactElement<RefreshControlProps> | undefined {
  const { accent } = usePalette();
  return (
    refresh && (
      <PullToRefresh
        refreshing={refresh.isRefreshing}
        onRefresh={refresh.refresh}
        tintColor={accent}
      />
    )
  );
}

/** A screen's content as a stack of cards. */
export function Page({
  refresh,
  ref,
  children,
}: PropsWithChildren<{
  refresh?: Refresh;
  ref?: Ref<ComponentRef<typeof ScrollView>>;
}>): ReactElement {
  return (
    <ScrollView
      ref={ref}
      refreshControl={usePull(refresh)}
      keyboardShouldPersistTaps="handled"
      className="web:overscroll-contain"
    >
      <View className="gap-3 px-3 pb-4 pt-1">{children}</View>
    </ScrollView>
  );
}

const Gap = (): ReactElement => <View className="h-2" />;
const LIST_PADDING = { paddingHorizontal: 12, paddingTop: 4, paddingBottom: 16 };
const VIEWABILITY = { minimumViewTime: 50 };
/** By default the list draws and measures its first screen two rows at a time. */
const ONE_SCREEN_AT_ONCE = { initialDrawBatchSize: 7 };
/** The phones' default. In a browser it is twice that, which is two screens drawn unseen. */
const DRAW_DISTANCE = 250;
const FROM_THE_TOP = { disabled: true };

interface ListProps<T> extends FlashListProps<T> {
  refresh: Refresh;
  /** The rows are not read yet. If they come quickly, no empty list is drawn before them. */
  isWaiting?: boolean;
  ref?: Ref<FlashListRef<T>>;
}

/** A screen's content as a long list of cards. */
export function List<T>({ refresh, isWaiting = false, ...list }: ListProps<T>): ReactElement {
  const pull = usePull(refresh);
  if (useIsBriefWait(isWaiting)) return <View className="flex-1" />;
  return (
    <FlashList
      refreshControl={pull}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={LIST_PADDING}
      drawDistance={DRAW_DISTANCE}
      overrideProps={ONE_SCREEN_AT_ONCE}
      viewabilityConfig={VIEWABILITY}
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      {...list}
    />
  );
}
