import Fraction from 'fraction.js';
import { choice, clauses, lit, nth, t, trap, type Bilingual, type StepSketch } from '@/content/maths/kit';
import { sameOperationNotInverse } from '@/content/maths/misconceptions';
import { slipsOn } from '@/content/maths/misconceptions/predict';
import { INVERSE, missingNumber, undoing, type MissingNumber } from '@/content/maths/written/missing-number';
import { knownValue, parsed, writtenLike } from '@/content/maths/written/sums';
import { UNDO_STEP_ASK } from '@/content/maths/misconceptions/asks';
import { evaluate, formatExpression, literalsOf, parseEquation, solveEquation, unknownsOf } from '@/shared/arithmetic';
import type { Equation, Expression, Operator } from '@/shared/arithmetic';
import { spacedSum } from '@/shared/spaced-sum';
import type { Exercise } from './present';
import { onBoard } from './signs';

type Line = StepSketch & { writes: string };
type Writer = (value: Fraction) => string;

const RELATIONS: Record<Operator, [first: Bilingual, second: Bilingual]> = {
  '+': [
    t`知道总数和其中一部分，怎样求另一部分？ | You know the whole and a part. How do you find the other part?`,
    t`还差多少才到总数？ | How much more is needed to reach the total?`,
  ],
  '-': [
    t`把去掉的放回来，才是原来的数。 | Put back what was taken, and you have what you began with.`,
    t`知道原来的和剩下的，怎样求去掉的？ | You know the start and what is left. How do you find what was taken?`,
  ],
  '×': [
    t`知道积和一个乘数，怎样求另一个乘数？ | You know the product and a factor. How do you find the other factor?`,
    t`几份合起来是这么多，怎样求其中的一份？ | Several equal lots make this much. How do you find a single lot?`,
  ],
  '÷': [
    t`把分出去的每一份合起来，才是原来的数。 | Put all the shares back together, and you have what you began with.`,
    t`知道被除数和商，怎样求除数？ | You know the dividend and the quotient. How do you find the divisor?`,
  ],
};

/** A ratio, or a fraction that holds the unknown. `written` would show either with "÷". */
const PARSED_AS_DIVISION = /:|[□a-z]\/|\/[□a-z]/;

const written = (expression: Expression) =>
  formatExpression({ ...expression, bracketed: false }).replace(/(?<![\d/])([\d.]+) × ([a-z])/g, '$1$2');

const simplifying = (known: Expression, write: Writer): Line => ({
  ask: t`能算的先算出来。${written(known)}得多少？ | Work out what you can first. What is ${written(known)}?`,
  answer: write(knownValue(known)),
  sum: written(known),
  writes: `${written(known)} = ${write(knownValue(known))}`,
  nudge: t`等号两边一样多，先把知道的弄清楚。 | Both sides are worth the same, so start with what is known.`,
  pointer: t`这一部分没有未知数，可以直接算。 | Nothing is missing from this part, so it can be worked out now.`,
});

function undoingSteps(missing: MissingNumber, write: Writer): Line[] {
  const { sought, operator, known, isFirst, result } = missing;
  const [first, undo, second] = undoing(missing);
  const sumWith = (sign: Operator) => `${write(knownValue(first))} ${sign} ${write(knownValue(second))}`;
  const [name, sum] = [written(sought), sumWith(undo)];
  const value = write(knownValue(parsed(sum)));
  const inner = missingNumber({ left: sought, right: parsed(value) });
  const choosing = {
    ask: t`${inner ? `把${name}看成一个整体。` : ''}怎样求${name}？ | ${inner ? `Treat ${name} as a single amount. ` : ''}How do you find ${name}?`,
    answer: choice(
      sum,
      trap(sameOperationNotInverse, sumWith(INVERSE[undo]), UNDO_STEP_ASK),
      sumWith(undo === '+' || undo === '-' ? '×' : '-'),
    ),
    writes: `${name} = ${sum}`,
    nudge: RELATIONS[operator][isFirst ? 0 : 1],
    pointer: lit(
      t`估一估每个选项，放回等式里，哪个能让两边相等？ | Estimate each option and put it back in. Which keeps both sides equal?`,
      'line:0',
    ),
  };
  const working = {
    ask: t`${name}是多少？ | What is ${name}?`,
    answer: value,
    sum,
    writes: `${name} = ${value}`,
    nudge: t`算完以后，放回原来的等式验一验。 | When you have it, put it back in to check.`,
    pointer: t`算一算${sum}。 | Work out ${sum}.`,
  };
  return [
    ...[result, known].filter(({ kind }) => kind === 'operation').map((side) => simplifying(side, write)),
    choosing,
    working,
    ...(inner ? undoingSteps(inner, write) : []),
  ];
}

/** The letter occurs more than once, so its terms are gathered first. */
function gatheringSteps({ left, right }: Equation, letter: string, write: Writer): Line[] {
  const gapAt = (value: number) =>
    evaluate({ kind: 'operation', operator: '-', left, right, bracketed: false }, new Fraction(value));
  const [atZero, atOne] = [gapAt(0), gapAt(1)];
  const slope = atZero && atOne?.sub(atZero);
  if (!atZero || !slope) return [];
  const [times, rest] = [write(slope.abs()), write(slope.gt(0) ? atZero.neg() : atZero)];
  const missing = missingNumber({ left: parsed(`${times} × ${letter}`), right: parsed(rest) });
  const gathering = {
    ask: t`把含有${letter}的部分合在一起，是几个${letter}？ | Gather the terms with ${letter}. How many lots of ${letter} is that?`,
    answer: times,
    writes: `${times}${letter} = ${rest}`,
    nudge: t`单独的${letter}，也算一份。 | ${letter} on its own counts as a single lot.`,
    pointer: t`只看每个${letter}前面的数和运算符号。 | Look only at the number and sign before each ${letter}.`,
  };
  return [gathering, ...(missing ? undoingSteps(missing, write) : [])];
}

/** A missing number or an equation with one solution: "8 + 4 = □ + 5", "3x - 7 = 20". */
export function solveFor(text: string): Exercise {
  const [equation, root] = [parseEquation(text), solveEquation(text)];
  if (!equation || !root) throw new Error(`${text} has no single solution`);
  const sides = [equation.left, equation.right];
  const write = (value: Fraction) => writtenLike(value, sides.flatMap(literalsOf));
  const unknown = nth(sides.flatMap(unknownsOf), 0).text;
  const missing = missingNumber(equation);
  const steps = missing ? undoingSteps(missing, write) : gatheringSteps(equation, unknown, write);
  const shown = PARSED_AS_DIVISION.test(text)
    ? spacedSum(text).replace(/ ?: ?/g, ' : ')
    : sides.map(written).join(' = ');
  const lines = clauses(steps.map(({ writes }) => writes));
  return {
    prompt:
      unknown === '□'
        ? t`${shown}，□里填几？ | Which number goes in the box? ${shown}`
        : t`解方程：${shown} | Solve ${shown}.`,
    answer: write(root),
    traps: slipsOn({ kind: 'equation', text, ...equation }),
    steps: steps.map((step, index) => (index === 0 ? { ...step, figure: onBoard(shown) } : step)),
    explanation: t`等号两边要相等：${lines}。 | Both sides must be equal: ${lines}.`,
  };
}
