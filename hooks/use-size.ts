import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's height, 0 until it is laid out, and the `onLayout` that measures it. */
export function useHeight() {
  const [height, setHeight] = useState(0);
  return [height, ({ nativeEvent }: LayoutChangeEvent) => setHeight(nativeEvent.layout.height)] as const;
}

/** Likewise its width. A screen that is covered by another measures zero on the web, and keeps the width that it had. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent) => layout.width > 0 && setWidth(layout.width);
  return [width, measure] as const;
}
