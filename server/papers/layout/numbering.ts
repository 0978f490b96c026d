import { lineOf, type Line } from '@/server/papers/reading/lines';
import { matching, sizeOf } from './draft';
import { assessDottedNumber, hasMisreadCircledNumber } from './number-evidence';
import { splitIntoSections } from './sections';

/** "(3)", "3)", "③" and "3、"; and "3." where it can't be the start of a decimal. */
const PLAIN_NUMBER =
  /^(?:[(.]*\d{1,2}\)+(?=[\d(□○x]|\p{sc=Han}{3}|[一把在])|[①-⑳]|\d{1,2}(?=\(\p{sc=Han}{2}|一个|\([\d./]*\)[-+×÷])|\d{1,2}[、,](?=.)|\d{1,2}\.(?=[^\d.]|\d+[./ ]\d))/u;
/** The section numbers "二、" and "三、" read stroke by stroke, such as "-=、". */
const MISREAD_SECTION_NUMBER = /^[-=一二三]{2,3}、/;
/** Workbooks label some questions: "(易错题)". */
const TAG = /^\(\p{sc=Han}{2,8}\)(?![是的叫和])/u;
export const DOTTED_NUMBER = /^([1-9]\d?)\.(?=\d.*[^\d.])/;
/** From a question's number to its first digit, in digit heights. Some books leave a space after a decimal point. */
const SPACE_AFTER_NUMBER = { usual: 0.7, amongDecimals: 1.4 };

export interface NumberedLine extends Line {
  /** The question number that has been taken off its start, as it was read: "3.", "(1)" or "". */
  number: string;
  /** Its leading "2." may be a question number or the start of a decimal, whichever it was taken for. */
  isNumberAmbiguous: boolean;
}

/** The length of a number that a space sets off from its sum, whether or not its dot was seen. */
function spacedNumber({ text, glyphs }: Line, space: number): number {
  const digits = matching(glyphs, /^[1-9][\d.]*(?=[^\d.])/).filter(
    ({ character, level }) => character !== '.' && !level,
  );
  const gaps = digits.slice(1).map((digit, at) => (digit.left - (digits[at]?.right ?? 0)) / sizeOf(glyphs));
  const count = gaps.findIndex((gap) => gap > space && gaps.every((other) => other === gap || other < 0.6 * gap)) + 1;
  return count === 0 || count > 2 ? 0 : count + Number(text[count] === '.');
}

/** "3.125×8" is question 3 if the page's lines run 2., 3., 4. with few repeats, or if a wide space follows the dot. */
export function withoutNumbers(lines: Line[]): NumberedLine[] {
  const dotted = lines.flatMap(({ text }) => /^\d{1,2}(?=\.\d.*[^\d.])/.exec(text)?.map(Number) ?? []);
  const hasDecimals = lines.filter(({ text }) => /^[^=]+[-+×÷=]\d+\.\d|^0\./.test(text)).length > dotted.length / 3;
  const space = hasDecimals ? SPACE_AFTER_NUMBER.amongDecimals : SPACE_AFTER_NUMBER.usual;
  const leading = lines.map((line) =>
    parseInt(/^\d{1,2}(?=[.、,].*[^\d.])/.exec(line.text)?.[0] ?? line.text.slice(0, spacedNumber(line, space))),
  );
  const isInRun = (number: number) => leading.some((other) => Math.abs(other - number) === 1);
  const sections = splitIntoSections(lines);

  return lines
    .map((line) => {
      const [prefix = '', number] = DOTTED_NUMBER.exec(line.text) ?? [];
      const isSentence =
        /\p{sc=Han}{3}/u.test(line.text) && leading.filter((each) => each === Number(number)).length === 1;
      const section = sections.find((each) => each.includes(line)) ?? [];
      const { isCertain, mayBeNumber, mayBeDecimal } = assessDottedNumber(line, prefix, section);
      const isNumber = prefix && (isCertain || (isInRun(Number(number)) && (!hasDecimals || isSentence)));
      const spaced =
        prefix || isInRun(parseInt(line.text.slice(0, spacedNumber(line, space)))) ? spacedNumber(line, space) : 0;
      const isDivision = /^\d+\)[\d.]+$/.test(line.text);
      const plainNumber = PLAIN_NUMBER.exec(line.text) ?? MISREAD_SECTION_NUMBER.exec(line.text);
      const plainLength = hasMisreadCircledNumber(line, section) ? 1 : plainNumber?.[0].length;
      const length = isDivision ? 0 : (plainLength ?? (isNumber ? prefix.length : spaced));
      const tag = length > 0 ? (TAG.exec(line.text.slice(length))?.[0] ?? '') : '';
      return {
        ...lineOf(line.glyphs.slice(length + tag.length)),
        number: line.text.slice(0, length),
        isNumberAmbiguous: prefix !== '' && !plainLength && (length > 0 ? mayBeDecimal : mayBeNumber),
      };
    })
    .filter(({ text }) => text);
}
