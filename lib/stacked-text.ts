import { FRACTION } from '@/shared/written-fraction';

export type Piece = string | { top: string; bottom: string };

/** A line break, or what must stay on one line: a fraction, a Latin word or one other character, with its punctuation. */
const WORD = new RegExp(
  String.raw`\n|[(（“‘[]*(?:(?:\d+ )?${FRACTION.source}|[A-Za-z\d'’%-]+(?:[.,:]\d+|, \w+(?=\)))*|.)[,.!?;:)\]，。！？；：、）”]* *`,
  'gu',
);

function toPieces(word: string): Piece[] {
  if (word === '\n') return [];
  return word.split(FRACTION).flatMap((part, index, parts): Piece[] => {
    if (index % 2 === 0) return part ? [index < parts.length - 1 ? part.trimEnd() : part] : [];
    const [top = '', bottom = ''] = part.split('/');
    return [{ top, bottom }];
  });
}

/** The text as unbreakable words, a line break being an empty one; null when it holds no fraction. */
export function splitForStacking(text: string): Piece[][] | null {
  return FRACTION.test(text) ? (text.match(WORD) ?? []).map(toPieces) : null;
}

export const keepSumsTogether = (text: string) =>
  text.replace(/ ([+−×÷-]) /g, '\u00a0$1\u00a0').replace(/(\(\w+,) (?=\w+\))/g, '$1\u00a0');
