import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A screen that is covered by another measures zero on the web, which is ignored. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent: { layout } }: LayoutChangeEvent) => layout.width > 0 && setWidth(layout.width)] as const;
}
