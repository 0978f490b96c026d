import { useState } from 'react';
import type { View } from 'react-native';
import { acceptsOneTile, orderOfText, textOfTiles } from '@/lib/tiles';
import type { Point } from '@/shared/figures';

const boxOf = (view: View | null | undefined) =>
  new Promise<{ middle: number; top: number; bottom: number }>((resolve) =>
    view?.measureInWindow((x, y, width, height) => resolve({ middle: x + width / 2, top: y, bottom: y + height })),
  );

/** The tiles on the answer line, by their places in `tiles`. */
export function useTiles(tiles: string[], value: string, onChange: (value: string) => void) {
  // The text alone would not say which of two like tiles was taken.
  const [taken, setTaken] = useState<number[]>([]);
  const order = textOfTiles(tiles, taken) === value ? taken : orderOfText(tiles, value);
  const [views] = useState(() => new Map<number | 'line', View | null>());

  const without = (tile: number) => order.filter((other) => other !== tile);
  function arrange(next: number[]) {
    setTaken(next);
    onChange(textOfTiles(tiles, next));
  }

  /** Where the answer is one tile, `tile` replaces the previous one. */
  function insertTile(tile: number, index: number) {
    const others = acceptsOneTile(tiles) ? [] : without(tile);
    arrange([...others.slice(0, index), tile, ...others.slice(index)]);
  }

  async function drop(tile: number, [right, down]: Point) {
    const others = without(tile);
    const [line, from] = await Promise.all([boxOf(views.get('line')), boxOf(views.get(tile))]);
    const boxes = await Promise.all(others.map((other) => boxOf(views.get(other))));
    const [x, y] = [from.middle + right, (from.top + from.bottom) / 2 + down];
    const at = boxes.filter(({ middle, top, bottom }) => y > bottom || (y > top && x > middle)).length;
    if (y > line.bottom) arrange(others);
    else insertTile(tile, at);
  }

  return {
    order,
    drop,
    toggle: (tile: number) => (order.includes(tile) ? arrange(without(tile)) : insertTile(tile, order.length)),
    keepView: (key: number | 'line') => (view: View | null) => void (view && views.set(key, view)),
  };
}
