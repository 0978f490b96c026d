import { columnCount, columnWorking, type ColumnFigure } from '@/shared/figures/column';
import type { Point } from '@/shared/figures/common';
import type { ShortDivisionFigure } from '@/shared/figures/diagrams';
import { divisionSteps, type DivisionFigure } from '@/shared/figures/division';
import {
  across,
  at,
  beside,
  boxRound,
  CARD,
  curve,
  dot,
  emptyBox,
  endToEnd,
  fitted,
  INK,
  label,
  LEFT,
  line,
  lines,
  occupying,
  ORIGIN,
  rect,
  region,
  spot,
  TEXT,
  textWidth,
  type Drawing,
  type Paint,
  type Style,
} from '@/shared/figures/scene';
import { range } from '@/shared/lists';
import { decimalPlaces } from '@/shared/numbers';
import type { Layout } from './sheet';

const PITCH = 31;
const ROW = 36;
const RULE: Style = { ...INK, width: 2.5 };

const decimalPoint = ([x, y]: Point) => dot([x + PITCH / 2, y + 9], 'foreground', 2.4);

const DIGIT_BOX = boxRound(ORIGIN, 25, 30);

/** One box across the unwritten digits at `xs`. A box for each digit would look like an input that takes one digit. */
function drawPlaceholder(xs: number[], y: number, hasQuestionMark: boolean): Drawing {
  if (xs.length === 0) return null;
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  return at(
    [(left + right) / 2, y],
    [rect(boxRound(ORIGIN, right - left + 25, 30), CARD, 5), hasQuestionMark && label('?', TEXT.large, 'muted')],
  );
}

/** A number, one digit to a column, whose last digit stands at this point. */
function digitsEndingAt([x, y]: Point, number: string | number, fill?: Paint): Drawing {
  const digits = String(number).match(/[^.]\.?/g) ?? [];
  return digits.map(([digit = '', point], index) => {
    const centre: Point = [x - (digits.length - 1 - index) * PITCH, y];
    return [
      at(centre, '?□'.includes(digit) ? emptyBox(25, 30) : label(digit, TEXT.huge, fill)),
      point && decimalPoint(centre),
    ];
  });
}

const WORKED: Paint = ['blue', 'ink'];
const CARRIED: Paint = ['red', 'ink'];

export const column: Layout<ColumnFigure> = (figure, sheet) => {
  const { operator, written, blanks = [] } = figure;
  const working = columnWorking(figure);
  const { operands, rows, decimals } = working;
  const filled = figure.filled === 'all' ? rows.flat().length : (figure.filled ?? 0);
  const rowCount = (written ?? rows).length;
  const columns = Math.max(columnCount(working), ...(written ?? []).map((row) => row.replace('.', '').length));
  const signPlace = Math.max(columns - 1, ...operands.map(({ text, shift }) => text.replace('.', '').length + shift));

  const x = (place: number) => -place * PITCH;
  const firstRule = (operands.length - 0.5) * ROW + 8;
  const isTotal = (row: number) => row > 0 && row === rowCount - 1;
  const rowY = (row: number) => firstRule + 22 + row * ROW + (isTotal(row) ? 12 : 0);
  const ruleAbove = (row: number) => (isTotal(row) ? rowY(row) - 22 : firstRule);
  const rowName = (row: number) => (row === rowCount - 1 ? 'result' : `partial:${row}`);

  const operandRows = operands.map(({ text, shift }, index) => {
    let place = shift + text.replace('.', '').length;
    const shown = text.replace(/\d/g, (digit) => {
      place--;
      return blanks.some(([operand, hidden]) => operand === index && hidden === place) ? '?' : digit;
    });
    return spot(`operand:${index}`, digitsEndingAt([x(shift), index * ROW], shown));
  });

  const spans = endToEnd(rows, (digits) => digits.length);
  const workedRows = spans.map(({ item: digits, start, end }, row) => [
    drawPlaceholder(
      digits.filter((_, index) => start + index >= filled).map(({ place }) => x(place)),
      rowY(row),
      row === rowCount - 1 && filled <= start,
    ),
    digits.map(({ place, digit }, index) =>
      at([x(place), rowY(row)], occupying(DIGIT_BOX, start + index < filled && label(digit, TEXT.huge, WORKED))),
    ),
    // A product's point is placed last. Any other point is written once the digits to its right are.
    row === rowCount - 1 &&
      decimals > 0 &&
      filled >= (operator === '×' ? end : decimals) &&
      decimalPoint([x(decimals), rowY(row)]),
  ]);

  // As on paper, only the carries of the latest row are kept.
  const latest = spans.filter(({ start }) => start < filled).length - 1;
  const carries = (written ? [] : (rows[latest] ?? []))
    .slice(0, filled - (spans[latest]?.start ?? 0))
    .filter(({ carry }) => carry > 0)
    .map(({ place, carry }) =>
      spot(
        'carries',
        operator === '-'
          ? dot([x(place + 1), -19], CARRIED, 3)
          : at([x(place + 1) + 13, ruleAbove(latest) - 9], label(carry, TEXT.normal, CARRIED)),
        2,
      ),
    );

  const frame = { left: x(signPlace) - 16, right: 18, top: -24, bottom: rowY(rowCount - 1) + 18 };
  return fitted(
    occupying(frame, [
      range(columns).map((place) =>
        region(`place:${place}`, { ...frame, left: x(place) - PITCH / 2, right: x(place) + PITCH / 2 }),
      ),
      operandRows,
      at([x(signPlace), (operands.length - 1) * ROW], label(operator.replace('-', '−'), TEXT.huge)),
      lines(
        [0, rowCount - 1].map((row) => across(ruleAbove(row), frame.left, frame.right)),
        RULE,
      ),
      (written?.map((text, row) => digitsEndingAt([0, rowY(row)], text, WORKED)) ?? workedRows).map((drawn, row) =>
        spot(rowName(row), drawn),
      ),
      carries.length > 0
        ? carries
        : region('carries', {
            ...frame,
            left: x(columns - 0.5),
            ...(operator === '-' ? { bottom: -13 } : { top: firstRule - 14, bottom: firstRule }),
          }),
    ]),
    sheet,
    1.15,
  );
};

const LINE = 29;

export const division: Layout<DivisionFigure> = (figure) => {
  const { dividend, divisor, written } = figure;
  const steps = divisionSteps(figure);
  const done = steps.slice(0, figure.filled === 'all' ? undefined : (figure.filled ?? 0));
  const lastColumn = String(dividend).replace('.', '').length - 1;
  const onesColumn = lastColumn - decimalPlaces(String(dividend));
  const right = (lastColumn + 0.5) * PITCH;
  const quotientY = -LINE - 7;

  // A zero in the quotient takes nothing away, so it gets no lines of its own.
  const subtractions = done.filter(({ digit }) => digit > 0);
  const pendingStep = figure.bringsDown ? steps[done.length] : undefined;
  const workings = subtractions.map((step, index) => {
    const y = (2 * index + 1) * LINE + index * 4;
    const next = subtractions[index + 1] ?? pendingStep;
    const last = done[done.length - 1] ?? step;
    const left = digitsEndingAt([(next ?? last).column * PITCH, y + LINE + 4], next ? next.partial : last.remainder);
    const start = (step.column - String(step.partial).length + 0.5) * PITCH;
    return [
      region(`step:${steps.indexOf(step)}`, {
        left: start,
        right: (step.column + 0.5) * PITCH,
        top: y - LINE * 1.5,
        bottom: y + LINE / 2,
      }),
      digitsEndingAt([step.column * PITCH, y], step.product),
      line(across(y + LINE / 2 + 2, start, right), INK),
      !next && done.length === steps.length ? spot('remainder', left) : left,
    ];
  });

  const quotientDigits = steps.map(({ column: place, digit }, index) => [
    spot(
      `step:${index}`,
      at(
        [place * PITCH, quotientY],
        index < done.length ? label(digit, TEXT.huge, WORKED) : occupying(DIGIT_BOX, null),
      ),
    ),
    place === onesColumn && place < lastColumn && index < done.length && decimalPoint([place * PITCH, quotientY]),
  ]);
  const unwrittenXs = steps.slice(done.length).map((step) => step.column * PITCH);
  const quotient = [drawPlaceholder(unwrittenXs, quotientY, done.length === 0), quotientDigits];
  return [
    spot('quotient', written ? digitsEndingAt([lastColumn * PITCH, quotientY], written, WORKED) : quotient),
    spot('divisor', beside([-PITCH, 0], LEFT, label(divisor, TEXT.huge))),
    spot('dividend', digitsEndingAt([lastColumn * PITCH, 0], dividend)),
    line(across(-17, -19, right), RULE),
    curve(
      [
        [-19, -17],
        [-18, 6],
        [-29, 16],
      ],
      RULE,
    ),
    workings,
  ];
};

export const shortDivision: Layout<ShortDivisionFigure> = ({ numbers, divisors }) => {
  const pitch = textWidth(String(Math.max(...numbers)), TEXT.huge) + 22;
  return range(divisors.length + 1).map((row) => {
    const dividedBy = divisors.slice(0, row).reduce((product, divisor) => product * divisor, 1);
    const [divisor, y, left] = [divisors[row], row * (ROW + 2), row * 4];
    return [
      spot(
        `row:${row}`,
        numbers.map((number, index) => beside([(index + 1) * pitch, y], LEFT, label(number / dividedBy, TEXT.huge), 0)),
      ),
      divisor && [
        line([[left, y - 15], ...across(y + 18, left, numbers.length * pitch + 8)], INK),
        spot(`divisor:${row}`, beside([left, y], LEFT, label(divisor, TEXT.huge, WORKED), 8)),
      ],
    ];
  });
};
