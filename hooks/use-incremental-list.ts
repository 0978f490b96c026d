import { useEffect, useState } from 'react';

/**
 * Returns the first `initialCount` items for the first frame, and all items after it.
 * For short lists of variable row height, where FlatList's windowing would unmount nothing.
 */
export function useIncrementalList<Item>(items: Item[], initialCount: number): Item[] {
  const [isFirstFrame, setIsFirstFrame] = useState(true);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsFirstFrame(false));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isFirstFrame ? items.slice(0, initialCount) : items;
}
