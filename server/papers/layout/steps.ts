import { spell } from '@/server/papers/reading/decode';
import { joint } from '@/server/papers/reading/fractions';
import { isWrittenByHand, type Line } from '@/server/papers/reading/lines';
import { solveEquation } from '@/shared/arithmetic';
import { blankAfter, matching, RESULT, type Blank, type Draft } from './draft';
import { linesBelow } from './neighbours';
import { SUM } from './one-line';

const ROW_REACH = 4;
export const BARE_SOLUTION = /^[x×]=[\d./ ]+$/;

/** What follows a line's last equals sign, without its unit. */
export function resultOf({ text, glyphs }: Line): Blank {
  const start = text.lastIndexOf('=') + 1;
  const tail = glyphs.slice(start);
  return blankAfter(
    glyphs.slice(0, Math.max(1, start)),
    /\d\)?[-+×÷]\(?\d/.test(text.slice(start)) ? tail : matching(tail, RESULT),
  );
}

/** A small, quick equals sign is easily missed, or taken for a minus. */
const withEquals = (line: Line) =>
  line.text.startsWith('=') ? line.glyphs : [joint('=', line), ...matching(line.glyphs, /[^-].*/)];

/** A sum, and below it lines that each begin with an equals sign. */
export function steps(head: Line, lines: Line[]): Draft | null {
  if (!SUM.test(head.text)) return null;
  const isStep = ({ text }: Line) => /^=.*\d/.test(text);
  const mayBeStep = ({ text, glyphs }: Line) =>
    !/=./.test(head.text) && /^[\d(-][^=]*$/.test(text) && isWrittenByHand(glyphs);
  const following = linesBelow(head, lines, ROW_REACH, (line) => isStep(line) || mayBeStep(line));
  // Working ends at its result, unless that is a fraction which is then reduced.
  const end = following.findIndex(
    ({ text }, at) =>
      /^=?[\d./ ]+$/.test(following[at - 1]?.text ?? '') &&
      !(following[at - 1]?.text.includes('/') && /^=[\d./ ]+$/.test(text)),
  );
  const below = following.slice(0, end < 0 ? undefined : end);
  const last = below.at(-1);
  if (!last || !below.some(isStep)) return null;
  const working = [matching(head.glyphs, /=.+/), ...below.map(withEquals)].filter(({ length }) => length > 0);
  return {
    form: 'steps',
    parts: [matching(head.glyphs, /^[^=]+/), '='],
    blanks: [resultOf(last)],
    working,
    lines: [head, ...below],
  };
}

/** In handwriting the unknown and the times sign look alike, but a times sign has a number on each side. */
const withUnknown = ({ text, glyphs }: Line) =>
  glyphs.map((glyph, at) =>
    glyph.character === '×' && !/[\d)x]×[\d(x]/.test(text.slice(Math.max(0, at - 1), at + 2))
      ? { ...glyph, character: 'x' }
      : glyph,
  );

function haveSameRoot(first: Line, second: Line): boolean {
  const [firstRoot, secondRoot] = [first, second].map((line) => solveEquation(spell(withUnknown(line))));
  return Boolean(secondRoot && firstRoot?.equals(secondRoot));
}

type EquationLine = Line & Pick<Draft, 'number'>;

/** An equation, and below it the lines that solve it. */
export function equation(head: EquationLine, lines: Line[]): Draft | null {
  const hasUnknown = (line: Line) =>
    line.text.includes('=') && withUnknown(line).some(({ character }) => character === 'x');
  if (!hasUnknown(head) || !/^[\d(x×][^=]+=[^=]+$/.test(head.text)) return null;
  // Neat working passes for print, so its content and its lack of a question number count too.
  const isWorking = (line: EquationLine) =>
    BARE_SOLUTION.test(line.text) ||
    (hasUnknown(line) &&
      (isWrittenByHand(line.glyphs) ||
        line.text.startsWith('解') ||
        haveSameRoot(head, line) ||
        (!!head.number && !line.number)));
  const below = linesBelow(head, lines, ROW_REACH, isWorking);
  const solving = below.slice(0, below.findIndex(({ text }) => /^[^\d+÷-]*[x×]=[\d./ ]+$/.test(text)) + 1 || undefined);
  const last = solving.at(-1);
  if (!last && (isWrittenByHand(head.glyphs) || !head.text.includes('x'))) return null;
  return {
    form: 'steps',
    parts: [withUnknown(head)],
    blanks: [last ? resultOf(last) : blankAfter(head.glyphs, [])],
    working: solving.map((line) => matching(withUnknown(line), /[\d(x].*/)),
    lines: [head, ...solving],
  };
}
