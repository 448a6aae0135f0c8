import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSession } from '@/contexts/SessionContext';
import { FIRST_ROWS } from '@/services/session/ShowLoader';
import type { Item } from '@/services/session/snapshot';

/** Reads items ahead of everything else, on each visit and pull, and whenever they are other ones. */
export function useItems(items: Item[]): void {
  const { loader } = useSession();
  const wanted = JSON.stringify(items);
  useFocusEffect(useCallback(() => loader.keepInView(JSON.parse(wanted)), [loader, wanted]));
}

type OnViewable = (info: { viewableItems: { index: number | null }[] }) => void;

/** Reads what a list has in view. Give the result to the list as `onViewableItemsChanged`. */
export function useVisibleItems<Row>(
  rows: readonly Row[],
  itemsOf: (row: Row) => Item[],
): OnViewable {
  const [first, setFirst] = useState(0);
  const [count, setCount] = useState(FIRST_ROWS);
  const start = Math.max(0, Math.min(first, rows.length - count));
  useItems(rows.slice(start, start + count).flatMap(itemsOf));
  return useCallback(({ viewableItems }) => {
    const indexes = viewableItems.flatMap(({ index }) => index ?? []);
    if (indexes.length === 0) return;
    setFirst(Math.min(...indexes));
    setCount((most) => Math.max(most, indexes.length + 1));
  }, []);
}
