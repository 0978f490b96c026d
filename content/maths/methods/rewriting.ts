import { calc, choice, gcd, inForm, t, trap, type Bilingual, type StepSketch } from '@/content/maths/kit';
import { stopsReducingEarly } from '@/content/maths/misconceptions';
import { slipsOn } from '@/content/maths/misconceptions/predict';
import type { AskedForm } from '@/content/maths/written/question';
import { isFractional, parsedNumber, partsOf } from '@/content/maths/written/sums';
import type { NumberLiteral } from '@/shared/arithmetic';
import { decimalPlaces } from '@/shared/numbers';
import type { Exercise } from './present';

/** The question that opens the way, and the hints for finishing from there. */
interface Way extends Pick<StepSketch, 'nudge' | 'pointer'> {
  first: StepSketch & { writes: Bilingual | string };
}

const FORM_NAMES: Record<AskedForm, Bilingual> = {
  simplest: t`最简分数 | a fraction in lowest terms`,
  fraction: t`分数 | a fraction`,
  improper: t`假分数 | an improper fraction`,
  mixed: t`带分数或整数 | a mixed or whole number`,
  decimal: t`小数 | a decimal`,
  percent: t`百分数 | a percentage`,
};

function byCommonFactor(number: NumberLiteral): Way {
  const { top, bottom } = partsOf(number);
  const common = gcd(top, bottom);
  return {
    first: {
      ask: t`${top}和${bottom}的最大公因数是几？ | What is the highest common factor of ${top} and ${bottom}?`,
      answer: common,
      writes: t`最大公因数是${common} | The highest common factor is ${common}`,
      traps: [2, 3, 5].map((factor) => common % factor === 0 && trap(stopsReducingEarly, factor)),
      nudge: t`哪些数能同时整除它们？找最大的那个。 | Which numbers divide both? Find the largest.`,
      pointer: t`从大到小试一试${Math.min(top, bottom)}的因数。 | Try the factors of ${Math.min(top, bottom)}, largest first.`,
    },
    nudge: t`分子和分母怎样变，分数的大小才不变？ | How can top and bottom change while the value stays the same?`,
    pointer: t`分子和分母同时除以${common}。 | Divide both top and bottom by ${common}.`,
  };
}

function byCountingWholes(number: NumberLiteral): Way {
  const { top, bottom } = partsOf(number);
  const wholes = Math.floor(top / bottom);
  const nudge = t`每个整体里有${bottom}个1/${bottom}。 | Each whole holds ${bottom} lots of 1/${bottom}.`;
  if (number.form === 'mixed') {
    const ask = t`整数部分${wholes}里有几个1/${bottom}？ | How many lots of 1/${bottom} are in the whole part, ${wholes}?`;
    const pointer = t`想一想${wholes}个${bottom}是多少。 | Think of ${wholes} lot(s) of ${bottom}.`;
    return {
      first: { ask, answer: wholes * bottom, writes: `${wholes} = ${wholes * bottom}/${bottom}`, nudge, pointer },
      nudge: t`分数部分的几份也要算上。 | The parts in the fraction count too.`,
      pointer: t`分母不变，分子是${wholes * bottom} + ${top % bottom}。 | Keep the denominator. The numerator is ${wholes * bottom} + ${top % bottom}.`,
    };
  }
  const ask = t`${number.text}里能凑出几个整体？ | How many wholes can you make from ${number.text}?`;
  const pointer = t`${top}里面最多有几个${bottom}？ | How many whole ${bottom}s fit into ${top}?`;
  return {
    first: { ask, answer: wholes, writes: `${wholes * bottom}/${bottom} = ${wholes}`, nudge, pointer },
    nudge: t`凑成整体以后，还有剩下的吗？ | Once the wholes are made, is anything left?`,
    pointer: t`剩下的份数是${top} - ${wholes * bottom}，分母不变。 | The parts left are ${top} - ${wholes * bottom}, over the same denominator.`,
  };
}

function byDividing(number: NumberLiteral, form: AskedForm): Way {
  const { top, bottom } = partsOf(number);
  return {
    first: {
      ask: t`${number.text}相当于哪个除法算式？ | Which division is ${number.text}?`,
      answer: choice(`${top} ÷ ${bottom}`, `${bottom} ÷ ${top}`, `${top} ÷ 10`, `${top} ÷ 100`),
      writes: `${number.text} = ${top} ÷ ${bottom}`,
      nudge: t`分数线相当于除号。 | The fraction bar stands for dividing.`,
      pointer: t`分母说的是平均分成几份，它该作被除数还是除数？ | The denominator counts the shares. Is it what is divided, or what you divide by?`,
    },
    nudge: t`不够除时，点上小数点，添0接着除。 | When it will not go, write a point and carry on with zeros.`,
    pointer:
      form === 'percent'
        ? t`算出${top} ÷ ${bottom}，再把小数点向右移两位，添上百分号。 | Work out ${top} ÷ ${bottom}, move the point two places right, and add the percent sign.`
        : t`把${top}看成${top * 10}个十分之一，再除以${bottom}。 | Think of ${top} as ${top * 10} tenths, and divide by ${bottom}.`,
  };
}

/** A decimal or a percentage is so many tenths, hundredths or thousandths. */
function byCountingParts(number: NumberLiteral, form: AskedForm): Way {
  const bottom = form === 'percent' || number.form === 'percent' ? 100 : 10 ** decimalPlaces(number.text);
  const top = calc(`${number.text} × ${bottom}`);
  const pointers: Partial<Record<AskedForm, Bilingual>> = {
    percent: t`百分号就表示分母是100。 | The percent sign stands for a denominator of 100.`,
    decimal: t`算${top} ÷ 100，小数点向左移两位。 | Work out ${top} ÷ 100 by moving the point two places left.`,
  };
  return {
    first: {
      ask: t`${number.text}里面有多少个1/${bottom}？ | How many lots of 1/${bottom} are in ${number.text}?`,
      answer: top,
      writes: t`${number.text}是${top}个1/${bottom} | ${number.text} is ${top} lot(s) of 1/${bottom}`,
      nudge: t`想象把一个整体平均分成${bottom}份，它占几份？ | Picture a whole cut into ${bottom} equal parts. How many does it cover?`,
      pointer:
        number.form === 'percent'
          ? t`看看百分号前面的数。 | Look at the number before the percent sign.`
          : t`算一算${number.text} × ${bottom}。 | Work out ${number.text} × ${bottom}.`,
    },
    nudge: t`写法变了，大小不能变。 | It is written another way, but keeps its value.`,
    pointer:
      pointers[form] ?? t`用${bottom}作分母，再看能不能约分。 | Put it over ${bottom}, then see whether it simplifies.`,
  };
}

function wayTo(number: NumberLiteral, form: AskedForm): Way {
  if (!isFractional(number)) return byCountingParts(number, form);
  if (form === 'decimal' || form === 'percent') return byDividing(number, form);
  return form === 'mixed' || number.form === 'mixed' ? byCountingWholes(number) : byCommonFactor(number);
}

/** 约分, and changing between fractions, mixed numbers, decimals and percentages. A decimal must end. */
export function rewriteAs(text: string, form: AskedForm): Exercise {
  const number = parsedNumber(text);
  const result = form === 'simplest' || form === 'improper' ? number.value.toFraction() : calc(text, form);
  const { first, nudge, pointer } = wayTo(number, form);
  const prompt = t`把${text}化成${FORM_NAMES[form]}。 | Write ${text} as ${FORM_NAMES[form]}.`;
  const answer = inForm(form, result);
  return {
    prompt,
    answer,
    routes: [text],
    traps: slipsOn({ kind: 'rewrite', number, form }),
    steps: [first, { ask: prompt, answer, writes: `${text} = ${result}`, nudge, pointer }],
    explanation: t`${first.writes}，所以${text} = ${result}。 | ${first.writes}, so ${text} = ${result}.`,
  };
}
