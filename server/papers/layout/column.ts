import { spell } from '@/server/papers/reading/decode';
import { joint } from '@/server/papers/reading/fractions';
import { heightOf } from '@/server/papers/reading/geometry';
import type { Glyph } from '@/server/papers/reading/glyphs';
import { isWrittenByHand, type Line } from '@/server/papers/reading/lines';
import { matching, sizeOf, textOf, type Blank, type Draft } from './draft';
import { linesBelow, nextLine } from './neighbours';
import { oneLineSum, SUM } from './one-line';

const ROW_REACH = 2.8;
const HEADING_REACH = 4.5;

const isNumber = ({ text }: Line) => /^\D?\d[\d.,]*\D?$/.test(text) && !/^[+×=]|[=)]$/.test(text);

/** A row's number, without the small digits that were carried. */
function numberIn({ glyphs }: Line): Glyph[] {
  const number = matching(glyphs, /\d(?:[\d.]*\d)?/);
  const tallest = Math.max(...number.map(heightOf));
  const isCarried = (glyph: Glyph) =>
    heightOf(glyph) < 0.5 * tallest ||
    (glyph.isHandwritten && !isWrittenByHand(glyphs) && heightOf(glyph) < 0.85 * tallest);
  return number.filter((glyph) => glyph.character === '.' || !isCarried(glyph));
}

/** The answer's row, or else the empty space below the row `beside`. */
function answerRow(row: Line | undefined, beside: Line): Blank {
  const size = sizeOf(beside.glyphs);
  if (row) return { glyphs: numberIn(row), room: { ...row, left: row.left - size, right: row.right + size } };
  return {
    glyphs: [],
    room: {
      left: beside.left,
      right: beside.right,
      top: beside.bottom + 0.5 * size,
      bottom: beside.bottom + 3.2 * size,
    },
  };
}

/** Column working under a printed sum is that sum's working. The answer beside the sum counts, if there is one. */
function underHeading(column: Draft, top: Line, lines: Line[]): Draft {
  const heading = nextLine(
    top,
    lines.filter(({ text }) => SUM.test(text) && /\d[-+×÷]/.test(text)),
    -HEADING_REACH,
  );
  if (!heading) return column;
  const sum = matching(heading.glyphs, /^[^=≈]+/);
  const operands: string[] = textOf(column).match(/[\d.]+/g) ?? [];
  if (
    !spell(sum)
      .match(/[\d.]+/g)
      ?.some((operand) => operands.includes(operand))
  )
    return column;
  const beside = oneLineSum(heading);
  const answered = beside?.blanks[0]?.glyphs.length ? beside : column;
  return { ...answered, form: 'column', parts: beside?.parts ?? [sum, '='], lines: [heading, ...column.lines] };
}

/** Numbers set one below another, found by the row that begins with the sign. */
export function columnSum(signRow: Line, lines: Line[]): Draft | null {
  if (!/^[-+×x]\)?\d[\d.]*$/.test(signRow.text)) return null;
  const sign = signRow.glyphs.slice(0, 1).map((glyph) => ({ ...glyph, character: glyph.character.replace('x', '×') }));
  const isOperand = (line: Line) =>
    isNumber(line) && isWrittenByHand(numberIn(line)) === isWrittenByHand(numberIn(signRow));
  const [nearest, ...higher] = linesBelow(signRow, lines, -ROW_REACH, isNumber);
  // The end of a rule in long division passes for a minus.
  if (!nearest || (spell(sign) === '-' && Number(nearest.text) < -Number(signRow.text) && higher.length > 0))
    return null;
  const above =
    spell(sign) === '+' && higher[0] && isOperand(higher[0]) && nextLine(nearest, higher, -2)
      ? [higher[0], nearest]
      : [nearest];

  const partials = spell(sign) === '×' ? spell(numberIn(signRow)).replace(/^[0.]+|\.|0+$/g, '').length : 1;
  const below = linesBelow(signRow, lines, ROW_REACH, (line) => isNumber(line) || /^\+\d+$/.test(line.text)).slice(
    0,
    partials > 1 ? partials + 1 : 1,
  );
  const parts = [...above.flatMap((row) => [numberIn(row), sign]), numberIn(signRow), '='];
  const column: Draft = {
    form: 'column',
    parts,
    blanks: [answerRow(below.at(-1), signRow)],
    working: [],
    mayBePartial: partials > 1 && below.length <= partials,
    lines: [...above, signRow, ...below],
  };
  return underHeading(column, above[0] ?? nearest, lines);
}

/** Long division, found by the row that has the divisor, the bracket and the dividend. */
export function longDivision(row: Line, lines: Line[]): Draft | null {
  if (!/^[\d.]+[)/][\d.]+$/.test(row.text) || row.glyphs.some(({ level }) => level)) return null;
  const [quotient] = linesBelow(row, lines, -ROW_REACH, (line) => isNumber(line) && isWrittenByHand(line.glyphs));
  if (!quotient) return null;
  const below = linesBelow(row, lines, ROW_REACH, isNumber);
  const answer = answerRow(quotient, row);
  const last = below.length % 2 === 0 ? below.at(-1) : undefined;
  const remainder = last && Number(last.text) > 0 ? [joint('…', last), ...numberIn(last)] : [];
  const parts = [matching(row.glyphs, /[\d.]+$/), '÷', numberIn(row), '='];
  const blanks = [{ ...answer, glyphs: [...answer.glyphs, ...remainder] }];
  return underHeading(
    { form: 'column', parts, blanks, working: [], mayBePartial: true, lines: [quotient, row, ...below] },
    quotient,
    lines,
  );
}
