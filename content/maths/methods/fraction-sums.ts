import { fraction, gcd, inForm, lcm, lit, sentences, t, trap } from '@/content/maths/kit';
import type { Figure, StepSketch, Working } from '@/content/maths/kit';
import {
  addsTopsAndBottoms,
  changesOnlyDenominator,
  dividesWithoutInverting,
  invertsWrongFraction,
} from '@/content/maths/misconceptions';
import { writtenFraction, type FractionParts } from '@/content/maths/written/sums';
import { ledUpTo } from './present';
import { plusOrMinus, SAID, type PlusOrMinus } from './signs';
import { wholeProduct } from './whole-numbers';

const MOST_PARTS_DRAWN = 24;

/** The last step of any fraction sum: write down what was counted, in lowest terms. */
function writingStep(sum: string, top: number, bottom: number, reduces = true) {
  const result = reduces ? fraction(top, bottom) : `${top}/${bottom}`;
  const line = [...new Set([sum, `${top}/${bottom}`, result])].join(' = ');
  const answer = reduces ? inForm('simplest', result) : result;
  const step: StepSketch = {
    ask: sentences(
      t`那么${sum}是多少？ | So what is ${sum}?`,
      reduces && t`能约分的要约分。 | Simplify it if you can.`,
    ),
    answer,
    writes: line,
    nudge: t`分母说每份有多大，分子说有这样的几份。 | The denominator gives the size of the parts, and the numerator counts them.`,
    pointer:
      reduces && gcd(top, bottom) > 1
        ? t`${top}和${bottom}能同时除以几？ | Which number divides both ${top} and ${bottom}?`
        : t`把刚才数出的份数写在分数线上面。 | Write the number of parts you found above the line.`,
  };
  return { answer, line, step };
}

export function fractionBars(...fractions: FractionParts[]): Figure | undefined {
  const fits = fractions.every(({ top, bottom }) => top <= bottom && bottom <= MOST_PARTS_DRAWN);
  const shapes = fractions.map((each) => ({ shape: 'bar' as const, parts: each.bottom, shaded: each.top }));
  return fits ? { kind: 'fraction', shapes } : undefined;
}

/** 通分: the questions that bring two fractions to one denominator. */
export function commonDenominatorSteps(a: FractionParts, b: FractionParts): StepSketch[] {
  const bottom = lcm(a.bottom, b.bottom);
  const [small, large] = [Math.min(a.bottom, b.bottom), Math.max(a.bottom, b.bottom)];
  const choosing = {
    ask: t`分母不同，每份的大小就不同。最小用几作公分母？ | The parts are different sizes. What is the lowest common denominator?`,
    figure: fractionBars(a, b),
    answer: bottom,
    writes: t`公分母是${bottom} | Common denominator: ${bottom}`,
    traps: [
      trap(
        addsTopsAndBottoms,
        small + large,
        t`它是${small}和${large}的公倍数吗？ | Is that a multiple of both ${small} and ${large}?`,
      ),
    ],
    nudge: t`它要同时是${small}和${large}的倍数。 | It must be a multiple of both ${small} and ${large}.`,
    pointer: t`从小到大想${large}的倍数，哪个最先能被${small}整除？ | Go through the multiples of ${large}. Which is the first that ${small} divides?`,
  };
  const rewriting = [a, b]
    .filter((each) => each.bottom !== bottom)
    .map((each) => ({
      ask: t`${writtenFraction(each)}里面有几个1/${bottom}？ | How many lots of 1/${bottom} are in ${writtenFraction(each)}?`,
      answer: (each.top * bottom) / each.bottom,
      writes: `${writtenFraction(each)} = ${(each.top * bottom) / each.bottom}/${bottom}`,
      traps: [trap(changesOnlyDenominator, each.top)],
      nudge: t`每份切得更小了，份数会怎样变？ | The parts get smaller. What happens to how many there are?`,
      pointer:
        each.bottom === 1
          ? t`每个整体都平均分成${bottom}份。 | Every whole is cut into ${bottom} equal parts.`
          : t`分母${each.bottom}乘几得${bottom}？分子也要乘这个数。 | ${each.bottom} times what makes ${bottom}? Do the same to the numerator.`,
    }));
  return small === 1 || small === large ? rewriting : [choosing, ...rewriting];
}

/** Before grade 5, pass `reduces` as false and 4/8 stays as it is. */
export function fractionSum(a: FractionParts, operator: PlusOrMinus, b: FractionParts, reduces = true): Working {
  const bottom = lcm(a.bottom, b.bottom);
  const [first, second] = [(a.top * bottom) / a.bottom, (b.top * bottom) / b.bottom];
  const top = plusOrMinus(first, operator, second);
  const sum = `${writtenFraction(a)} ${operator} ${writtenFraction(b)}`;
  const { answer, line, step } = writingStep(sum, top, bottom, reduces);
  const change = operator === '+' ? { added: second } : { crossed: second };
  const isDrawn = Math.max(first, top) <= bottom && bottom <= MOST_PARTS_DRAWN;
  const inParts = t`${first}个1/${bottom}${SAID[operator]}${second}个1/${bottom} | ${first} lot(s) of 1/${bottom} ${SAID[operator]} ${second} lot(s)`;
  return {
    answer,
    routes: [sum],
    steps: [
      ...commonDenominatorSteps(a, b),
      {
        ask: t`${inParts}，是几个1/${bottom}？ | ${inParts}: how many lots of 1/${bottom} is that?`,
        figure: isDrawn
          ? { kind: 'fraction', shapes: [{ shape: 'bar', parts: bottom, shaded: first, ...change }] }
          : undefined,
        answer: top,
        writes: t`${operator === '+' ? '一共' : '还剩'}${top}个1/${bottom} | ${top} lot(s) of 1/${bottom}`,
        nudge: t`每份一样大了，只要数份数。 | The parts are the same size, so just count them.`,
        pointer: t`想一想${first} ${operator} ${second}。 | Think of ${first} ${operator} ${second}.`,
      },
      step,
    ],
    explanation: t`分数单位相同才能相加减。${inParts}是${top}个1/${bottom}，所以${line}。
      | Only parts of the same size can be combined. ${inParts} makes ${top} lot(s), so ${line}.`,
  };
}

function productGrid(a: FractionParts, b: FractionParts): Figure | undefined {
  if ([a, b].some(({ top, bottom }) => top >= bottom || bottom > 10)) return undefined;
  const parts = a.bottom * b.bottom;
  return {
    kind: 'fraction',
    shapes: [{ shape: 'grid', parts, rows: a.bottom, shaded: a.top * b.bottom, striped: [a.top, b.top] }],
  };
}

export function fractionProduct(a: FractionParts, b: FractionParts): Working {
  const [top, bottom] = [a.top * b.top, a.bottom * b.bottom];
  const sum = `${writtenFraction(a)} × ${writtenFraction(b)}`;
  const { answer, line, step } = writingStep(sum, top, bottom);
  const figure = productGrid(a, b);
  const hasWhole = a.bottom === 1 || b.bottom === 1;
  const cutting = {
    ask: t`画图想${sum}：先平均分成${a.bottom}份，每份再平均分成${b.bottom}份，整体一共分成了几份？
      | To picture ${sum}, cut a whole into ${a.bottom} equal parts, and each of those into ${b.bottom}. How many parts are there now?`,
    figure,
    answer: bottom,
    writes: t`分母：${a.bottom} × ${b.bottom} = ${bottom} | Denominator: ${a.bottom} × ${b.bottom} = ${bottom}`,
    nudge: t`每一大份都分出了同样多的小份。 | Every big part is cut into the same number of small parts.`,
    pointer: t`一共是${a.bottom}个${b.bottom}。 | That is ${a.bottom} lots of ${b.bottom}.`,
  };
  const counting = {
    ask: t`${sum}一共是几个1/${bottom}？ | How many lots of 1/${bottom} does ${sum} make?`,
    answer: top,
    writes: t`分子：${a.top} × ${b.top} = ${top} | Numerator: ${a.top} × ${b.top} = ${top}`,
    nudge: hasWhole
      ? t`每份的大小没有变，变的是份数。 | The parts keep their size. Only their number changes.`
      : t`先取了几大份？每一大份里又取了几小份？ | How many big parts are taken, and how many small parts of each?`,
    pointer: lit(t`想一想${a.top} × ${b.top}。 | Think of ${a.top} × ${b.top}.`, ...(figure ? ['striped'] : [])),
  };
  return {
    answer,
    routes: [sum],
    steps: hasWhole ? [counting, step] : [cutting, counting, step],
    explanation: hasWhole
      ? t`分母不变，用分子和整数相乘：${line}。 | Keep the denominator, and multiply the numerator by the whole number: ${line}.`
      : t`分子乘分子，分母乘分母：${line}。 | Multiply the numerators, and multiply the denominators: ${line}.`,
  };
}

const inverted = ({ top, bottom }: FractionParts) => ({ top: bottom, bottom: top });

export function fractionQuotient(a: FractionParts, b: FractionParts): Working {
  const [dividend, divisor, reciprocal] = [writtenFraction(a), writtenFraction(b), writtenFraction(inverted(b))];
  const sum = `${dividend} ÷ ${divisor}`;
  const inverting = {
    ask: t`除以${divisor}，相当于乘几？ | Dividing by ${divisor} is the same as multiplying by what?`,
    answer: reciprocal,
    writes: `${sum} = ${dividend} × ${reciprocal}`,
    traps: [
      trap(dividesWithoutInverting, divisor),
      a.top > 0 && trap(invertsWrongFraction, writtenFraction(inverted(a))),
    ],
    nudge:
      b.bottom === 1
        ? t`平均分成${divisor}份，每份是原来的几分之几？ | Share something into ${divisor} equal parts. What fraction of it is each?`
        : t`一个整体里有多少个${divisor}？ | How many times does ${divisor} fit into a whole?`,
    pointer: t`想想${divisor}的倒数：分子和分母交换位置。 | Think of the reciprocal of ${divisor}: top and bottom swap places.`,
  };
  const isWhole = a.bottom === 1 && b.top === 1;
  return ledUpTo(isWhole ? wholeProduct(a.top, b.bottom) : fractionProduct(a, inverted(b)), sum, [inverting]);
}
