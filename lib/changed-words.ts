const piecesOf = (text: string) => text.split(/([^\w']+)/);

function sharedLength(one: string[], other: string[]): number {
  const firstDifference = one.findIndex((piece, index) => piece !== other[index]);
  return firstDifference < 0 ? one.length : firstDifference;
}

/** Splits a mended sentence around the words in which it differs from what was said. */
export function changedWords(said: string, mended: string) {
  const [old, pieces] = [piecesOf(said), piecesOf(mended)];
  const start = sharedLength(pieces, old);
  const end = pieces.length - sharedLength(pieces.slice(start).reverse(), old.slice(start).reverse());
  const [, lead = '', changed = '', trail = ''] = /^(\s*)(.*?)(\s*)$/.exec(pieces.slice(start, end).join('')) ?? [];
  return { before: pieces.slice(0, start).join('') + lead, changed, after: trail + pieces.slice(end).join('') };
}
