/** Letters run together into a word, and words stand apart. */
export const tileJoint = (tiles: string[]) => (tiles.every((tile) => tile.length === 1) ? '' : ' ');

/** A missing letter comes with two distractors. Spelling a whole word takes at least four tiles. */
const MISSING_LETTER_TILE_COUNT = 3;

export const acceptsOneTile = (tiles: string[]) =>
  tiles.length === MISSING_LETTER_TILE_COUNT && tileJoint(tiles) === '';

export const textOfTiles = (tiles: string[], order: number[]) =>
  order.map((index) => tiles[index]).join(tileJoint(tiles));

/** The tiles that spell an answer, each used once. */
export function orderOfText(tiles: string[], text: string): number[] {
  const order: number[] = [];
  for (const piece of text.replace(/[.!?]$/, '').split(tileJoint(tiles))) {
    const index = tiles.findIndex((tile, at) => tile.toLowerCase() === piece.toLowerCase() && !order.includes(at));
    if (index >= 0) order.push(index);
  }
  return order;
}
