import { meaningOfStep } from '@/content/maths/frames';
import {
  amount,
  capital,
  choice,
  count,
  faq,
  howMany,
  intWhere,
  keyIdea,
  listOf,
  lit,
  newType,
  noun,
  onlyFor,
  PERSON,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type {
  Bilingual,
  Counted,
  Figure,
  MathsPoint,
  Misconception,
  Noun,
  Recipe,
  Sketch,
  StepSketch,
} from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';

const findsTheOtherKind: Misconception = {
  id: 'supposing-finds-other-kind',
  name: t`把求出的两种弄反了 | Gives the number of the other kind`,
  errorType: 'method',
  ask: t`用你的答案算一算总数，对得上吗？ | Work out the total from your answer. Does it match?`,
  habit: t`假设全是一种，先求出的是另一种，孩子把两者弄反了。 | Supposing that all are of a kind leads first to the number of the other kind. The two get swapped.`,
};

const swapsByWholeAmount: Misconception = {
  id: 'swap-changes-by-whole-amount',
  name: t`没有用每次替换的差去除 | Does not divide by what a swap changes`,
  errorType: 'method',
  ask: t`换进一个的同时还换走了一个，总数到底变了多少？ | A swap takes something out as well. By how much does the total really change?`,
  habit: t`用一只兔的脚数去除；每换一只，多出的只是两种脚数的差。 | The shortfall is divided by the larger amount. Each swap adds only the difference between the kinds.`,
};

interface Mix {
  light: Noun;
  heavy: Noun;
  /** What each kind has so many of. */
  part: Counted;
  /** Over the table's column of totals. */
  heading: Bilingual;
  each: [light: number, heavy: number];
  tell: (all: number, parts: number) => Bilingual;
}

const CAGE: Mix = {
  light: noun('只', '鸡', 'chicken'),
  heavy: noun('只', '兔', 'rabbit'),
  part: noun('条', '腿', 'leg'),
  heading: t`腿数 | Legs`,
  each: [2, 4],
  tell: (all, parts) =>
    t`笼子里有鸡和兔，共${all}个头、${parts}条腿。 | A pen of chickens and rabbits has ${all} heads and ${parts} legs.`,
};

const MIXES: Mix[] = [
  {
    light: noun('辆', '自行车', 'bicycle'),
    heavy: noun('辆', '三轮车', 'tricycle'),
    part: noun('个', '轮子', 'wheel'),
    heading: t`轮子数 | Wheels`,
    each: [2, 3],
    tell: (all, parts) =>
      t`车棚里有自行车和三轮车共${all}辆，一共${parts}个轮子。 | A shed holds ${all} bicycles and tricycles, with ${parts} wheels in all.`,
  },
  {
    light: noun('条', '小船', 'small boat'),
    heavy: noun('条', '大船', 'big boat'),
    part: PERSON,
    heading: t`人数 | People`,
    each: [4, 6],
    tell: (all, parts) =>
      t`${parts}人正好坐满${all}条船。大船坐6人，小船坐4人。 | ${parts} people just fill ${all} boats. A big boat takes 6, and a small boat 4.`,
  },
  {
    light: noun('张', '五元纸币', 'five'),
    heavy: noun('张', '十元纸币', 'ten'),
    part: 'yuan',
    heading: t`钱数 | Yuan`,
    each: [5, 10],
    tell: (all, parts) =>
      t`储蓄罐里有5元和10元的纸币共${all}张，合计${parts}元。 | A money box has ${all} notes, all of 5 or 10 yuan, worth ${parts} yuan together.`,
  },
];

function puzzle({ random, level, focus }: Recipe, mix: Mix) {
  const all = random.int(level(7, 10, 16), level(10, 16, focus === 'listing' ? 20 : 35));
  const heavies = intWhere(random, 3, Math.min(all - 2, focus === 'listing' ? 8 : all), (n) => n * 2 !== all);
  const [few, many] = mix.each;
  const partsWith = (heavy: number) => heavy * many + (all - heavy) * few;
  const table = (...tries: number[]): Figure => ({
    kind: 'table',
    headings: 'top',
    rows: [
      [capital(mix.light), capital(mix.heavy), mix.heading],
      ...tries.map((heavy) => [all - heavy, heavy, partsWith(heavy)]),
    ],
  });
  return {
    ...mix,
    all,
    heavies,
    few,
    gain: many - few,
    parts: partsWith(heavies),
    least: partsWith(0),
    table,
    told: mix.tell(all, partsWith(heavies)),
  };
}

type Puzzle = ReturnType<typeof puzzle>;

const supposeStep = ({ light, part, all, few, least }: Puzzle): StepSketch => ({
  ask: t`假设全是${light}，一共是${howMany(part)}？ | Suppose they were all ${light}. ${howMany(part)} would that be?`,
  answer: amount(least, part),
  sum: `${few} × ${all}`,
  nudge: t`每${light.measure}${light}是${howMany(part)}？ | ${howMany(part)} does each ${light.one} count for?`,
  pointer: t`求${all}个${few}。 | Find ${all} lots of ${few}.`,
});

const swapStep = ({ light, heavy, part, few, gain }: Puzzle): StepSketch => ({
  ask: t`把${light}换成${heavy}，每${light.measure}会多${howMany(part)}？ | Swap a ${light.one} for a ${heavy.one}. ${howMany(part)} does that add?`,
  answer: amount(gain, part),
  sum: `${few + gain} - ${few}`,
  traps: [trap(swapsByWholeAmount, few + gain)],
  nudge: t`换进来多少，又换走了多少？ | How much comes in, and how much goes out?`,
  pointer: t`换进来的是${few + gain}，再去掉换走的。 | In comes ${few + gain}. Take off what goes out.`,
});

function solve(recipe: Recipe, mix: Mix): Sketch {
  const given = puzzle(recipe, mix);
  const { light, heavy, part, all, heavies, few, gain, parts, least, table, told } = given;
  const [lists, ask] = [recipe.focus === 'listing', t`有${howMany(heavy)}？ | ${howMany(heavy)} are there?`];
  const gapStep: StepSketch = {
    ask: t`比实际少了${howMany(part)}？ | ${howMany(part)} short is that?`,
    answer: amount(parts - least, part),
    sum: `${parts} - ${least}`,
    nudge: t`题里说实际是多少？ | What is the real total?`,
    pointer: t`比一比${least}和${parts}。 | Compare ${least} with ${parts}.`,
  };
  return {
    prompt: sentences(told, lists && t`接着表格试一试。 | Carry on the table.`, ask),
    figure: lists ? table(0, 1) : undefined,
    answer: amount(heavies, heavy),
    routes: [`(${parts} - ${few} × ${all}) ÷ (${few + gain} - ${few})`],
    traps: [
      trap(findsTheOtherKind, all - heavies),
      (parts - least) % (few + gain) === 0 && trap(swapsByWholeAmount, (parts - least) / (few + gain)),
    ],
    steps: lists
      ? [
          swapStep(given),
          {
            ask: t`表格的下一行，${mix.heading}是多少？ | What is the total in the next row of the table?`,
            answer: least + gain * 2,
            sum: `${least + gain} + ${gain}`,
            nudge: t`下一行又换了几${light.measure}？ | How many more are swapped in the next row?`,
            pointer: lit(t`看这一列每次怎样变。 | See how this column changes.`, 'column:2'),
          },
          {
            ask: sentences(t`接着试，直到${mix.heading}是${parts}。 | Go on until the total is ${parts}.`, ask),
            writes: listOf([count(all - heavies, light), count(heavies, heavy)]),
            nudge: t`离${parts}还差多少？要再换几次？ | How far off is ${parts}? How many more swaps will that take?`,
            pointer: t`从${least}起每次加${gain}，数数加了几次。 | From ${least}, keep adding ${gain} and count the swaps.`,
          },
        ]
      : [
          supposeStep(given),
          { ...gapStep, figure: table(0) },
          swapStep(given),
          {
            ask,
            sum: `${parts - least} ÷ ${gain}`,
            nudge: t`要换几次，才能把少的补齐？ | How many swaps make up the shortfall?`,
            pointer: t`${parts - least}里面有几个${gain}？ | How many lots of ${gain} are in ${parts - least}?`,
          },
        ],
    solvedFigure: table(0, heavies),
    explanation: t`全是${light}时是${count(least, part)}，少了${parts - least}。每换一${light.measure}多${gain}，要换${heavies}次，所以有${count(heavies, heavy)}、${count(all - heavies, light)}。
      | All ${light} would give ${count(least, part)}, which is ${parts - least} short. Each swap adds ${gain}, so there are ${count(heavies, heavy)} and ${count(all - heavies, light)}.`,
  };
}

const whatIsTheGap = meaningOfStep('what-is-the-gap', (recipe) => {
  const given = puzzle(recipe, CAGE);
  const { all, heavies, parts, least, told } = given;
  return {
    scene: sentences(told, t`先假设全是鸡。 | Start by supposing that they are all chickens.`),
    subject: `${parts} - 2 × ${all}`,
    right: t`把兔当成鸡，少算的腿数 | The legs missed by counting rabbits as chickens`,
    wrong: [
      trap(
        swapsByWholeAmount,
        t`笼子里所有兔的腿数 | All the legs of the rabbits in the pen`,
        t`假设全是鸡时，兔的腿是不是已经算了一部分？ | When all were taken for chickens, were some of the rabbits' legs already counted?`,
      ),
      t`笼子里所有鸡的腿数 | All the legs of the chickens in the pen`,
      trap(
        stopsAfterOneStep,
        t`笼子里兔的只数 | The number of rabbits in the pen`,
        t`相减的两个数，数的是腿，还是头？ | Do the amounts being subtracted count legs, or heads?`,
      ),
    ],
    steps: [supposeStep(given), swapStep(given)],
    pointer: t`假设时，每只兔只算了几条腿？ | In supposing, how many legs did each rabbit get?`,
    explanation: t`每只兔少算了2条腿，一共少${parts - least}条，所以有${heavies}只兔。 | Each rabbit lost 2 legs, and ${parts - least} are missing in all. So there are ${heavies} rabbits.`,
  };
});

const whichWayNext = newType('guessAndTest', 'which-way-next', (recipe) => {
  const given = puzzle(recipe, CAGE);
  const { all, heavies, parts, least, table, told } = given;
  const guess = heavies + recipe.random.pick([-2, -1, 1, 2].filter((off) => heavies + off < all));
  const [total, miss] = [least + guess * 2, Math.abs(heavies - guess)];
  const change = (isUp: boolean, by: number) =>
    isUp
      ? t`把${by}只鸡换成兔 | Swap ${by} chicken(s) for {a rabbit/rabbits}`
      : t`把${by}只兔换成鸡 | Swap ${by} rabbit(s) for {a chicken/chickens}`;
  const ask = t`怎样调整就对了？ | Which change makes it right?`;
  return {
    prompt: sentences(told, t`表里是第一次猜的。 | The table shows a first guess.`, ask),
    figure: table(guess),
    answer: choice(
      change(guess < heavies, miss),
      trap(findsTheOtherKind, change(guess > heavies, miss)),
      change(guess < heavies, miss * 2),
    ),
    steps: [
      swapStep(given),
      {
        ask,
        nudge: t`猜的腿数是多了还是少了？ | Does the guess have too many legs, or too few?`,
        pointer: t`从${total}变到${parts}，要换几次？ | How many swaps take ${total} to ${parts}?`,
      },
    ],
    solvedFigure: table(guess, heavies),
    explanation: t`腿数${guess < heavies ? '少' : '多'}了${miss * 2}条，每换一只变2条，所以${change(guess < heavies, miss)}。 | There are ${miss * 2} legs too ${guess < heavies ? 'few' : 'many'}, and a swap changes 2. ${change(guess < heavies, miss)}.`,
  };
});

export const chickensAndRabbits: MathsPoint = {
  id: 'chickens-and-rabbits',
  name: t`鸡兔同笼 | Chickens and rabbits`,
  grade: 4,
  theme: 'quantityRelationships',
  competencies: ['reasoning', 'modelAwareness'],
  prerequisites: ['two-step-problems'],
  focuses: ['listing', 'supposing'],
  keyTerms: ['鸡兔同笼', '鸡和兔', '自行车和三轮车', 'chickens and rabbits'],
  bigIdea: t`先假设全是一种，看总数差多少；每换一个补上一点，就知道要换几个。 | Suppose they are all of a kind, and see how far out the total is. Each swap closes part of the gap.`,
  commonQuestions: [
    faq(
      t`假设全是另一种行吗？ | Can I suppose the other kind instead?`,
      '另一种, 全是兔, other kind, all rabbits',
      t`行。那样总数会多出来，再一个一个换回去，结果相同。 | Yes. The total will be too high, and swapping back gives the same answer.`,
    ),
    faq(
      t`假设明明不对，为什么还要假设？ | Why suppose something that is not true?`,
      '假设, suppose',
      t`它很好算，而且和实际的差距，正好告诉我们要换几个。 | It is easy to work out, and the gap tells you just how many to swap.`,
    ),
  ],
  explainBack: {
    ask: t`你怎么知道要换几个？ | How did you know how many to swap?`,
    keyIdeas: [
      keyIdea(
        t`看总数差多少，再看每换一个变多少。 | I compared the gap in the total with what each swap changes.`,
        '差, 每换, 少了, 多了, gap, each swap, short, difference',
        t`换一个，总数会怎样？ | What does a swap do to the total?`,
      ),
    ],
    weakReason: t`两种各占一半。 | There are half of each kind.`,
  },
  misconceptions: [findsTheOtherKind, swapsByWholeAmount],
  generators: [
    skill('in-the-pen', (recipe) => solve(recipe, CAGE)),
    story('two-kinds', (recipe) => solve(recipe, recipe.random.pick(MIXES))),
    onlyFor(['listing'], whichWayNext),
    onlyFor(['supposing'], whatIsTheGap),
  ],
};
