import { lineOf, type Line } from '@/server/papers/reading/lines';
import { sizeOf } from './draft';

/** "(3)", "3)", "③" and "3、"; and "3." where it can't be the start of a decimal. */
const PLAIN_NUMBER =
  /^(?:\(?\d{1,2}\)(?=[\d(□○x]|\p{sc=Han}{3}|[一把在])|[①-⑳]|\d{1,2}[、,](?=.)|\d{1,2}\.(?=[^\d.]|\d+\.\d))/u;
const DOTTED_NUMBER = /^([1-9]\d?)\.(?=\d.*[^\d.])/;
/** In digit heights. Some books leave a narrower space after a decimal point. */
const SPACE_AFTER_NUMBER = 0.7;

export interface NumberedLine extends Line {
  /** It began with a question number, which has been taken off. */
  isNumbered: boolean;
}

function isSpacedAt({ glyphs }: Line, length: number): boolean {
  const [dot, next] = glyphs.slice(length - 1);
  return Boolean(dot && next && next.left - dot.right > SPACE_AFTER_NUMBER * sizeOf(glyphs));
}

/** "3.125×8" is question 3 if the page's lines run 2., 3., 4. with few repeats, or if a wide space follows the dot. */
export function withoutNumbers(lines: Line[]): NumberedLine[] {
  const leading = lines.flatMap(({ text }) => /^\d{1,2}(?=[.、,].*[^\d.])/.exec(text)?.map(Number) ?? []);
  const dotted = lines.flatMap(({ text }) => /^\d{1,2}(?=\.\d.*[^\d.])/.exec(text)?.map(Number) ?? []);
  const hasDecimals = lines.filter(({ text }) => /[-+×÷=]\d+\.\d/.test(text)).length > dotted.length / 3;
  const isInRun = (number: number) => leading.includes(number - 1) || leading.includes(number + 1);

  return lines
    .map((line) => {
      const [prefix = '', number] = DOTTED_NUMBER.exec(line.text) ?? [];
      const isSentence =
        /\p{sc=Han}{3}/u.test(line.text) && leading.filter((each) => each === Number(number)).length === 1;
      const isNumber =
        prefix && (isSpacedAt(line, prefix.length) || (isInRun(Number(number)) && (!hasDecimals || isSentence)));
      const isDivision = /^\d+\)[\d.]+$/.test(line.text);
      const length = isDivision ? 0 : (PLAIN_NUMBER.exec(line.text)?.[0].length ?? (isNumber ? prefix.length : 0));
      return { ...lineOf(line.glyphs.slice(length)), isNumbered: length > 0 };
    })
    .filter(({ text }) => text);
}
