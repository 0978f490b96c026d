import {
  centred,
  inRow,
  lettering,
  moved,
  overlaid,
  penLine,
  printedShape,
  rule,
  space,
  type Drawing,
  type Style,
} from './canvas';
import { between, wobble } from './chance';

const withHandSize = (style: Style, size: number): Style => ({ ...style, hand: { ...style.hand, size } });

function framed(style: Style, frame: string, text: string): Drawing {
  const { random, size, hand } = style;
  const reach = size * (0.85 + style.stretch * 0.15);
  const writing = lettering(
    withHandSize(
      style,
      /[<=>]/.test(text) ? between(random, 1, 2.1) : Math.min(hand.size, text.length > 1 ? 1.15 : 1.5),
    ),
    text,
    true,
  );
  const width = frame === '○' ? 2 * reach : Math.max(2 * reach, writing.width);
  const ring = `M0 0a${reach} ${reach} 0 0 0 ${width} 0a${reach} ${reach} 0 0 0 ${-width} 0`;
  const shape = printedShape(style, frame === '○' ? ring : `M0 ${-reach}H${width}V${reach}H0Z`, width);
  const empty = { character: frame, box: { left: 0, right: width, top: -reach, bottom: reach }, isHandwritten: false };
  const slip = () => wobble(random, size * 0.3 * hand.untidiness);
  const filled = overlaid([{ ...shape, glyphs: text ? [] : [empty] }, moved(centred(writing, width), slip(), slip())]);
  return inRow([space(size * 0.2), { ...filled, width }, space(size * 0.2)]);
}

function answered(style: Style, holder: string, text: string): Drawing {
  const { random, size, hand } = style;
  if (holder === '○' || holder === '□') return framed(style, holder, text);
  const writing = moved(lettering(style, text, true), 0, size * hand.untidiness * (0.1 + wobble(random, 0.5)));
  if (!holder) return moved(writing, size * (0.25 - hand.untidiness * between(random, -0.2, 0.65 * hand.size)), 0);
  const width = Math.max(size * 2, writing.width + size * between(random, -0.2, 0.8));
  const inside = { ...centred(writing, width), width };
  if (holder === '_') return overlaid([inside, moved(rule(style, width, false), 0, size * 0.7)]);
  return inRow([lettering(style, '(', false), inside, lettering(style, ')', false)]);
}

/**
 * One line of a paper. Braces hold handwriting: after print as in "36+27={63}", or inside brackets, a ring, a box or
 * on a line, as in "({5})", "○{>}", "□{5}" and "_{5}". "[3/4]" is a stacked fraction.
 */
export function typeset(style: Style, markup: string): Drawing {
  const pieces = markup.split(/(\(\{[^}]*\}\)|[○□_]?\{[^}]*\})/).map((piece) => {
    const [, holder = '', text] = /^(.?)\{(.*)\}/.exec(piece) ?? [];
    return text === undefined ? lettering(style, piece, false) : answered(style, holder, text);
  });
  return inRow(pieces);
}

export interface ColumnSum {
  operands: [string, string];
  operator: string;
  /** Any partial products, then the result. */
  results: string[];
  isPrinted?: boolean;
  hasAnswerBox?: boolean;
  /** A small carried digit, written on the rule. */
  carry?: string;
}

/** Column working, from the middle line of its first row. */
export function typesetColumn(style: Style, sum: ColumnSum): Drawing {
  const { operands, operator, results, isPrinted = false, hasAnswerBox, carry = '' } = sum;
  const handHeight = style.size * style.hand.size;
  const pitch = 1.5 * (isPrinted ? style.size * 1.1 : handHeight);
  const rows = operands.map((operand) => lettering(style, operand, !isPrinted));
  const answers = results.map((result) => lettering(style, result, true));
  const width = Math.max(...rows.map((row) => row.width + pitch), ...answers.map((answer) => answer.width));
  const ruleAt = (y: number) => moved(rule(style, width + pitch * 0.5, !isPrinted), -pitch * 0.2, y);
  const answerY = (index: number) => pitch * 1.6 + handHeight * (0.95 + 1.5 * index + (index === 2 ? 0.3 : 0));
  const boxHeight = handHeight * between(style.random, 1.45, 1.9);
  const box = `M${-pitch * 0.2} ${pitch * 1.6}v${boxHeight}H${width + pitch * 0.3}v${-boxHeight}Z`;
  return overlaid([
    ...rows.map((row, index) => moved(row, width - row.width, index * pitch)),
    moved(lettering({ ...style, signSpace: 0 }, operator, !isPrinted), 0, pitch),
    moved(lettering(withHandSize(style, 0.5), carry, true), width - handHeight * 1.15, pitch * 1.38),
    ruleAt(pitch * 1.6),
    ...answers.map((row, index) =>
      moved(row, width - row.width - (index === 1 ? handHeight * 0.75 : 0), answerY(index)),
    ),
    ...(answers.length > 2 ? [ruleAt(answerY(1) + handHeight * 0.9)] : []),
    ...(hasAnswerBox ? [printedShape({ ...style, size: style.size * between(style.random, 1, 3.5) }, box, width)] : []),
  ]);
}

export interface LongDivision {
  dividend: string;
  divisor: string;
  quotient: string;
  /** The rows below the dividend, with a space for each place that is left empty on the right. */
  working?: string[];
  isPrinted?: boolean;
}

/** Long division, from the middle line of its quotient. */
export function typesetDivision(
  style: Style,
  { dividend, divisor, quotient, working = [], isPrinted }: LongDivision,
): Drawing {
  const height = style.size * (isPrinted ? 1 : style.hand.size);
  const [outside, inside] = [lettering(style, `${divisor})`, !isPrinted), lettering(style, dividend, !isPrinted)];
  const [row, answer] = [inRow([outside, inside]), lettering(style, quotient, true)];
  const ruleY = style.size * style.hand.size * 0.75;
  const ruleAt = (y: number) =>
    moved(rule(style, inside.width + height * 0.5, !isPrinted), outside.width - height * 0.35, y);
  const below = working.flatMap((text, index) => {
    const [line, y] = [lettering(style, text, true), ruleY + height * (2.2 + 1.55 * index)];
    return [moved(line, row.width - line.width, y), ...(index % 2 === 0 ? [ruleAt(y + 0.78 * height)] : [])];
  });
  return overlaid([
    moved(answer, row.width - answer.width, 0),
    ruleAt(ruleY),
    moved(row, 0, ruleY + height * 0.7),
    ...below,
  ]);
}

/** A teacher's tick in red, from its lowest point. */
export function redTick(style: Style, opacity = 0.85): Drawing {
  const reach = style.size * between(style.random, 2.2, 3.4);
  const points = [
    { x: -0.3, y: -0.3 },
    { x: -0.06, y: -0.02 },
    { x: 0.12, y: -0.06 },
    { x: 1, y: -0.9 },
  ];
  const pen = { ...style, hand: { ...style.hand, colour: '#d8232f', opacity } };
  return penLine(
    pen,
    points.map(({ x, y }) => ({ x: x * reach, y: (y + wobble(style.random, 0.06)) * reach })),
  );
}
