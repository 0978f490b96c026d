import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's height, 0 until it is laid out, and the `onLayout` that measures it. */
export function useHeight() {
  const [height, setHeight] = useState(0);
  return [height, ({ nativeEvent }: LayoutChangeEvent) => setHeight(nativeEvent.layout.height)] as const;
}
