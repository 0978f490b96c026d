import { findError } from '@/content/maths/frames';
import {
  CHILDREN,
  count,
  faq,
  howMany,
  keyIdea,
  lit,
  newType,
  nth,
  oneOf,
  sentences,
  skill,
  story,
  t,
  trap,
  unitWord,
} from '@/content/maths/kit';
import type { Bilingual, MathsPoint, Recipe } from '@/content/maths/kit';
import { convertUnits, giving, measure, rateStep } from '@/content/maths/methods';
import { wrongUnitRate } from '@/content/maths/misconceptions';
import { writtenMeasures } from '@/content/maths/written/measures';
import { tidy } from '@/shared/numbers';
import type { UnitId } from '@/shared/units';
import { decimalBetween } from './decimal-numbers';

interface Kind {
  large: UnitId;
  small: UnitId;
  rate: number;
  most: number;
  tells: (size: Bilingual) => Bilingual;
}

const KINDS: Kind[] = [
  {
    large: 'm',
    small: 'cm',
    rate: 100,
    most: 1.8,
    tells: (size) => t`校园里新栽的小树高${size}。 | A young tree at school is ${size} tall.`,
  },
  {
    large: 'kg',
    small: 'g',
    rate: 1000,
    most: 3.5,
    tells: (size) => t`爷爷钓到一条鱼，重${size}。 | Grandpa catches a fish that weighs ${size}.`,
  },
  {
    large: 'km',
    small: 'm',
    rate: 1000,
    most: 2.8,
    tells: (size) => t`从家到学校要走${size}。 | The walk to school is ${size}.`,
  },
  {
    large: 'yuan',
    small: 'fen',
    rate: 100,
    most: 3,
    tells: (size) => t`回收旧报纸换了${size}。 | Old newspapers are recycled for ${size}.`,
  },
  {
    large: 't',
    small: 'kg',
    rate: 1000,
    most: 4,
    tells: (size) => t`货车运来的蔬菜重${size}。 | A lorry brings vegetables weighing ${size}.`,
  },
];

function drawAmount({ random, level }: Recipe) {
  const kind = random.pick(KINDS.slice(0, level(2, 4, 5)));
  const value = decimalBetween(
    random,
    0.3,
    level(0.99, kind.most, kind.most),
    level(random.int(1, 2), 2, Math.log10(kind.rate)),
  );
  return { ...kind, value, inSmall: tidy(+value * kind.rate) };
}

function conversion(recipe: Recipe) {
  const { large, small, rate, value, inSmall, tells } = drawAmount(recipe);
  const isCompound = inSmall > rate && recipe.random.chance(0.7);
  const asGiven = isCompound
    ? [measure(Math.floor(+value), large), measure(inSmall % rate, small)]
    : [measure(inSmall, small)];
  const [from, to] = recipe.focus === 'to-smaller' ? [[measure(value, large)], small] : [asGiven, large];
  return { working: convertUnits(from, to), told: tells(writtenMeasures(from)), to };
}

const convert = (recipe: Recipe) => conversion(recipe).working;

const record = story('record', (recipe) => {
  const { working, told, to } = conversion(recipe);
  return {
    ...working,
    prompt: sentences(
      told,
      t`要用${unitWord(to)}作单位记下来，应该写多少？ | It must be recorded in ${unitWord(to)}. What should be written?`,
    ),
  };
});

const sameAmount = newType('realLifeData', 'same-amount', (recipe) => {
  const { large, small, rate, value, inSmall, tells } = drawAmount(recipe);
  const children = recipe.random.sample(CHILDREN, 3);
  const wrong = count(inSmall / 10, small);
  const [first, ...others] = [count(value, large), ...recipe.random.shuffle([count(inSmall, small), wrong])];
  const slipped = nth(children, 1 + others.indexOf(wrong));
  return {
    prompt: sentences(
      tells(count(value, large)),
      t`三名同学各记了一次，谁记错了？ | Some pupils each write it down. Who gets it wrong?`,
    ),
    figure: {
      kind: 'table',
      headings: 'left',
      rows: children.map((child, index) => [child, nth([first, ...others], index)]),
    },
    answer: oneOf(children, slipped),
    traps: [trap(wrongUnitRate, nth(children, 2 - others.indexOf(wrong)))],
    steps: [
      rateStep(large, small),
      {
        ask: t`${count(value, large)}是${howMany(small)}？ | What is ${count(value, large)} in ${unitWord(small)}?`,
        ...giving(`${value} × ${rate}`, small),
        nudge: t`单位变小了，数应该怎样变？ | The unit gets smaller. What must the number do?`,
        pointer: t`乘${rate}，小数点向右移几位？ | To multiply by ${rate}, how far does the point move?`,
      },
      {
        ask: t`对照表格，谁记错了？ | Check the table. Who gets it wrong?`,
        nudge: t`单位不同，也可能表示同样多。 | Different units can still show the same amount.`,
        pointer: lit(t`拿刚才的结果和这两行比。 | Compare your result with these rows.`, 'row:1', 'row:2'),
      },
    ],
    explanation: t`${count(value, large)}是${count(inSmall, small)}，${slipped}却记成了${wrong}。
      | ${count(value, large)} is ${count(inSmall, small)}, but ${slipped} wrote ${wrong}.`,
  };
});

export const decimalsInMeasures: MathsPoint = {
  id: 'decimals-in-measures',
  name: t`小数与单位换算 | Decimals and units of measure`,
  grade: 4,
  theme: 'numbersAndOperations',
  competencies: ['quantitySense', 'numberSense'],
  prerequisites: ['meaning-of-decimals'],
  focuses: ['to-larger', 'to-smaller'],
  keyTerms: ['小数与单位', '改写成用米作单位', '改写成用千克作单位', '名数', 'as a decimal in metres'],
  bigIdea: t`先想进率。小单位化成大单位，除以进率；大单位化成小单位，乘进率。移动小数点就能算。
    | Recall the rate. Divide by it for a larger unit, and multiply by it for a smaller. Moving the point does the work.`,
  commonQuestions: [
    faq(
      t`什么时候乘，什么时候除？ | When do I multiply, and when do I divide?`,
      '乘, 除, multiply, divide',
      t`单位变小，个数就变多，用乘法；单位变大，个数就变少，用除法。
        | A smaller unit needs more of them, so multiply. A larger unit needs fewer, so divide.`,
    ),
    faq(
      t`有两个单位怎么办？ | What if there are two units?`,
      '两个单位, two units',
      t`单位已经对了的那部分不动，只换另一部分，再合起来。
        | Leave the part that is already in the right unit. Change the other part, then put them together.`,
    ),
  ],
  explainBack: {
    ask: t`换单位时，你是怎样决定小数点怎么移的？ | When changing units, how did you decide how to move the point?`,
    keyIdeas: [
      keyIdea(
        t`先想两个单位之间的进率。 | First I recall the rate between the units.`,
        '进率, 100, 1000, rate, hundred, thousand',
        t`一个大单位里有多少个小单位？ | How many small units make the large?`,
      ),
      keyIdea(
        t`化成大单位就除，化成小单位就乘。 | I divide for a larger unit, and multiply for a smaller.`,
        '除, 乘, 左, 右, divide, multiply, left, right',
        t`换了单位，数该变大还是变小？ | In the new unit, should the number be bigger or smaller?`,
      ),
    ],
    weakReason: t`在两个数中间点上小数点就行。 | I just put a point between the numbers.`,
  },
  generators: [skill('convert', convert), record, sameAmount, findError('check-a-friend', convert)],
};
