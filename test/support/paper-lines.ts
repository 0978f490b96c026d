import { lineOf } from '@/server/papers/reading/lines';

const [WIDTH, HEIGHT, PITCH] = [11, 16, 28];

/** The lines of a page that is typed out: braces hold handwriting, and three spaces part two lines on a row. */
export const linesOn = (page: string) =>
  page.split('\n').flatMap((row, rowIndex) => {
    let [left, isHandwritten] = [0, false];
    const glyphs = [...row].flatMap((character) => {
      if ('{}'.includes(character)) {
        isHandwritten = character === '{';
        return [];
      }
      const width = /\p{sc=Han}/u.test(character) ? 2 * WIDTH : WIDTH;
      const box = { left, right: (left += width), top: rowIndex * PITCH, bottom: rowIndex * PITCH + HEIGHT };
      return [{ ...box, character, isHandwritten, darkness: 200, chances: new Map([[character, 1]]) }];
    });
    const pieces = [...row.replace(/[{}]/g, '').matchAll(/\S(?: {0,2}\S)*/g)];
    return pieces.map(({ index, 0: text }) =>
      lineOf(
        glyphs.slice(index, index + text.length).filter(({ character }) => character !== ' ' || /[a-z]{2}/.test(text)),
      ),
    );
  });
