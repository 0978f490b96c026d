import { calc, choice, gcd, lit, show, t, trap } from '@/content/maths/kit';
import type { Bilingual, Counted, Figure, StepSketch, Working } from '@/content/maths/kit';
import {
  choosesWrongOperation,
  multipliesToFindWhole,
  stopsAfterOneStep,
  wrongBaseForChange,
} from '@/content/maths/misconceptions';
import type { FractionParts } from '@/content/maths/written/sums';
import type { BarSegment } from '@/shared/figures/models';
import type { Wording } from '@/shared/language';
import { giving, solvedBy } from './giving';
import type { PlusOrMinus } from './signs';

/** So much of a whole, written as a fraction or a percentage. */
export interface Portion extends FractionParts {
  text: string;
}

export const over = (top: number, bottom: number): Portion => ({ top, bottom, text: `${top}/${bottom}` });

export const percent = (rate: number): Portion => ({
  top: rate / gcd(rate, 100),
  bottom: 100 / gcd(rate, 100),
  text: `${rate}%`,
});

/** An amount measured against a base, the 单位“1”. `size` is the base's. */
export interface Measured {
  base: Bilingual;
  other: Bilingual;
  portion: Portion;
  size: number;
  counted?: Counted;
}

export type Sought = 'base' | 'other';

const MOST_PIECES = 12;

export function portionBar({ top, bottom }: Portion, whole: Wording, part: Wording): Figure {
  const cut = (size: number) => ({ size, pieces: bottom <= MOST_PIECES ? size : undefined });
  return {
    kind: 'barModel',
    bars: [
      {
        segments: [
          { ...cut(top), label: part },
          { ...cut(bottom - top), tint: 'grey' },
        ],
        total: whole,
      },
    ],
  };
}

export const baseStep = (text: string, base: Bilingual, other: Bilingual): StepSketch => ({
  ask: t`这里的${text}，是把谁看作单位“1”？ | Which amount is the whole that ${text} refers to?`,
  answer: choice(base, trap(wrongBaseForChange, other)),
  writes: t`单位“1”：${base} | The whole: ${base}`,
  nudge: t`被平均分的、拿来作标准的，是哪个量？ | Which amount is cut into equal parts and used as the standard?`,
  pointer: t`把这句话说完整：是“谁”的${text}？ | Say it in full: ${text} of what?`,
});

function scalingStep({ base, other, size, counted }: Measured, rate: string, sought: Sought): StepSketch {
  const known = calc(`${size} × ${rate}`);
  return sought === 'other'
    ? {
        ask: t`${other}是多少？ | Now find ${other}.`,
        ...giving(`${size} × ${rate}`, counted),
        nudge: t`单位“1”知道了，怎样求它的${rate}？ | You know the whole. How do you find ${rate} of it?`,
        pointer: t`算一算${size} × ${rate}。 | Work out ${size} × ${rate}.`,
      }
    : {
        ask: t`${base}是多少？ | Now find ${base}.`,
        ...giving(`${known} ÷ ${rate}`, counted),
        nudge: t`什么数的${rate}是${known}？ | ${rate} of what number is ${known}?`,
        pointer: t`知道积，求因数：${known} ÷ ${rate}。 | You know the product and want a factor: ${known} ÷ ${rate}.`,
      };
}

/** The other amount is a portion of the base. */
export function portionOf(measured: Measured, sought: Sought): Working {
  const { base, other, portion, size, counted } = measured;
  const { text } = portion;
  const part = calc(`${size} × ${text}`);
  const isForward = sought === 'other';
  const sum = isForward ? `${size} × ${text}` : `${part} ÷ ${text}`;
  const relation = (from: Bilingual, sign: string, to: Bilingual) =>
    t`${from} ${sign} ${text} = ${to} | ${from} ${sign} ${text} = ${to}`;
  return {
    figure: portionBar(portion, isForward ? show(size) : '?', isForward ? '?' : part),
    ...solvedBy([sum], counted),
    traps: [
      isForward
        ? trap(choosesWrongOperation, calc(`${size} ÷ ${text}`))
        : trap(multipliesToFindWhole, calc(`${part} × ${text}`)),
    ],
    steps: [
      baseStep(text, base, other),
      {
        ask: t`哪个数量关系是对的？ | Which relationship is right?`,
        answer: choice(
          relation(base, '×', other),
          trap(wrongBaseForChange, relation(other, '×', base)),
          trap(choosesWrongOperation, relation(base, '÷', other)),
        ),
        nudge: t`求一个量的几倍用什么运算？求它的一部分也一样。
          | How do you find several times an amount? A part of it works the same way.`,
        pointer: lit(
          t`亮起来的一段，是整条线段的${text}。 | The lit piece is ${text} of the whole bar.`,
          'segment:0,0',
        ),
      },
      scalingStep(measured, text, sought),
    ],
    explanation: t`${base}是单位“1”，它的${text}是${other}，所以${sum} = ${calc(sum)}。
      | The whole is ${base}, and ${text} of it gives ${other}. So ${sum} = ${calc(sum)}.`,
  };
}

/** The other amount is a portion more or less than the base. */
export function changedBy(measured: Measured, sign: PlusOrMinus, sought: Sought): Working {
  const {
    base,
    other,
    portion: { top, bottom, text },
    size,
    counted,
  } = measured;
  const [factor, opposite] = [`(1 ${sign} ${text})`, `(1 ${sign === '+' ? '-' : '+'} ${text})`];
  const rate = calc(factor, text.endsWith('%') ? 'percent' : 'fraction');
  const changed = calc(`${size} × ${factor}`);
  const isForward = sought === 'other';
  const sum = isForward ? `${size} × ${factor}` : `${changed} ÷ ${factor}`;
  const label = isForward ? '?' : changed;
  const gap: BarSegment = { size: top, label: text, dashed: sign === '-', tint: 'green' };
  return {
    figure: {
      kind: 'barModel',
      bars: [
        { label: base, segments: [{ size: bottom, label: isForward ? show(size) : '?' }] },
        sign === '+'
          ? { label: other, segments: [{ size: bottom }, gap], total: label }
          : { label: other, segments: [{ size: bottom - top, label }, gap] },
      ],
    },
    ...solvedBy(isForward ? [sum, `${size} ${sign} ${size} × ${text}`] : [sum], counted),
    traps: isForward
      ? [trap(stopsAfterOneStep, calc(`${size} × ${text}`)), trap(choosesWrongOperation, calc(`${size} × ${opposite}`))]
      : [
          trap(wrongBaseForChange, calc(`${changed} × ${opposite}`)),
          trap(multipliesToFindWhole, calc(`${changed} × ${factor}`)),
        ],
    steps: [
      baseStep(text, base, other),
      {
        ask: text.endsWith('%')
          ? t`${other}是${base}的百分之几？ | Give ${other} as a percentage of ${base}.`
          : t`${other}是${base}的几分之几？ | Give ${other} as a fraction of ${base}.`,
        answer: rate,
        sum: `1 ${sign} ${text}`,
        traps: [trap(stopsAfterOneStep, text)],
        nudge: t`${text}只是相差的那一部分。 | ${text} is only the difference between them.`,
        pointer: lit(
          sign === '+'
            ? t`在单位“1”后面，再接上亮起来的一段。 | Take the whole, and join the lit piece on.`
            : t`从单位“1”里，去掉亮起来的一段。 | Take the lit piece off the whole.`,
          'segment:1,1',
        ),
      },
      scalingStep(measured, rate, sought),
    ],
    explanation: t`${base}是单位“1”，${other}是它的${rate}，所以${sum} = ${calc(sum)}。
      | The whole is ${base}, and ${rate} of it gives ${other}. So ${sum} = ${calc(sum)}.`,
  };
}
