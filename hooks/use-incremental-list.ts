import { useDeferredValue } from 'react';

/**
 * Returns the first `initialCount` items on mount, and all items in a low-priority render after it.
 * For short lists of variable row height, where FlatList's windowing would unmount nothing.
 */
export function useIncrementalList<Item>(items: Item[], initialCount: number): Item[] {
  return items.slice(0, useDeferredValue(Infinity, initialCount));
}
