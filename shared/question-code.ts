import type { Item } from './item';

const [LOWEST, COUNT] = [100_000, 899_981];

/** Six digits, printed beside a question's answer space, by which a photo of a worksheet is matched to its questions. */
export const questionCode = ({ id }: Pick<Item, 'id'>): string =>
  String(LOWEST + [...id].reduce((hash, character) => (hash * 131 + character.charCodeAt(0)) % COUNT, 0));
