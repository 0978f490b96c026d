import { drawToShow, findError } from '@/content/maths/frames';
import { ANIMALS, count, faq, FOODS, keyIdea, lit, skill, story, t, trap, twoOf } from '@/content/maths/kit';
import type { Drawn, Figure, MathsPoint, Misconception, Recipe, Sketch, Working } from '@/content/maths/kit';

export const differenceForTimes: Misconception = {
  id: 'difference-for-times',
  name: t`把“几倍”当成“多几” | Takes “times as many” for “more than”`,
  errorType: 'concept',
  ask: t`题目说的是多几个，还是有这样的几份？ | Is this about so many more, or so many sets of that size?`,
  habit: t`把“几倍”当成了相差多少；几倍要看大数里有几个小数。
    | “Times as many” is taken for a difference. It tells how often the smaller amount fits into the larger.`,
};

const amounts = ({ random, focus, level }: Recipe): [share: number, times: number] =>
  focus === 'all-tables'
    ? [random.int(3, level(6, 8, 9)), random.int(level(2, 4, 6), 9)]
    : [random.int(2, level(3, 4, 5)), random.int(2, level(3, 4, 5))];

const picture = (few: Drawn, share: number, many: Drawn, all: number, ringEvery?: number): Figure => ({
  kind: 'things',
  groups: [
    { thing: few.thing, count: share, ringEvery },
    { thing: many.thing, count: all, ringEvery },
  ],
});

function howManyTimes(few: Drawn, many: Drawn, [share, times]: [number, number], divides: boolean): Working {
  const all = share * times;
  const isDrawn = all <= 25;
  const bars = [share, all].map((size, at) => ({ label: at ? many : few, segments: [{ size, label: `${size}` }] }));
  const part = isDrawn ? 'group' : 'bar';
  return {
    figure: isDrawn ? picture(few, share, many, all) : { kind: 'barModel', bars },
    answer: times,
    traps: [trap(differenceForTimes, all - share)],
    steps: [
      {
        ask: t`把${few}看作一份，一份是几${few.measure}？ | The ${few} make a set. How many are in a set?`,
        answer: share,
        writes: t`一份：${count(share, few)} | A set: ${count(share, few)}`,
        nudge: t`和谁比，谁就是标准。 | What we compare with is our measure.`,
        pointer: lit(t`只看${few}，有几${few.measure}？ | Look only at the ${few}. How many are there?`, `${part}:0`),
      },
      {
        ask: t`${many}有这样的几份，就是${few}的几倍。是几倍？ | How many sets of that size do the ${many} make?`,
        figure: isDrawn ? picture(few, share, many, all, share) : undefined,
        ...(divides
          ? { sum: `${all} ÷ ${share}` }
          : { writes: t`${times}个${share}，是${times}倍 | ${times} sets of ${share}` }),
        nudge: t`想一想，${all}里面有几个${share}？ | How many ${share}s are there in ${all}?`,
        pointer: lit(
          t`${share}个${share}个地数，数到${all}要数几次？ | Count in ${share}s. How many counts reach ${all}?`,
          `${part}:1`,
        ),
        simpler: times > 2 && { ask: t`两份是几${many.measure}？ | How many are in two sets?`, answer: share * 2 },
      },
    ],
    explanation: t`把${count(share, few)}看作一份，${all}里面有${times}个${share}，所以${many}的数量是${few}的${times}倍。
      | The ${count(share, few)} make a set. ${all} holds ${times} sets of ${share}, so there are ${times} times as many ${many}.`,
  };
}

function fromPicture(recipe: Recipe): Sketch {
  const [few, many] = twoOf(recipe.random, FOODS);
  return {
    ...howManyTimes(few, many, amounts(recipe), recipe.focus !== 'meaning'),
    prompt: t`看图，${many}的数量是${few}的几倍？ | Look. How many times as many ${many} as ${few} are there?`,
  };
}

const sportsDay = story('sports-day', (recipe) => {
  const [few, many] = twoOf(recipe.random, ANIMALS);
  const [share, times] = amounts(recipe);
  return {
    ...howManyTimes(few, many, [share, times], recipe.focus !== 'meaning'),
    prompt: t`森林运动会上，来了${count(share * times, many)}和${count(share, few)}。${many}的只数是${few}的几倍？
      | ${count(share * times, many)} and ${count(share, few)} come to sports day. How many times as many ${many} as ${few} come?`,
  };
});

const pickPicture = drawToShow('pick-picture', ({ random, level }) => {
  const [few, many] = twoOf(random, FOODS);
  const [share, times] = [random.int(2, 3), random.int(level(2, 2, 3), 3)];
  const option = (all: number) => ({
    label: t`${count(share, few)}，${count(all, many)} | ${count(share, few)}, ${count(all, many)}`,
    figure: picture(few, share, many, all),
  });
  return {
    subject: t`“${many}的数量是${few}的${times}倍” | ${times} times as many ${many} as ${few}`,
    right: option(share * times),
    wrong: [trap(differenceForTimes, option(share + times)), option(times), option(share * (times + 1))],
    steps: [
      {
        ask: t`每幅图里都有${count(share, few)}。${many}要画几${many.measure}？ | Each picture has ${count(share, few)}. How many ${many} should there be?`,
        answer: share * times,
        writes: t`${times}个${share}是${share * times} | ${times} sets of ${share} make ${share * times}`,
        traps: [trap(differenceForTimes, share + times)],
        nudge: t`是几倍，就画这样的几份。 | Draw a whole set for each of the times.`,
        pointer: t`每份画${share}${many.measure}，画${times}份。 | Draw ${times} sets, with ${share} in each.`,
      },
    ],
    pointer: t`把每幅图里的${many}一份一份地数。 | Count the ${many} in each picture, a set at a time.`,
    explanation: t`${count(share, few)}是一份，${times}倍就是${times}个${share}，要画${count(share * times, many)}。
      | A set is ${count(share, few)}, so ${times} times as many is ${times} sets of ${share}: ${count(share * times, many)}.`,
  };
});

export const timesAsMany: MathsPoint = {
  id: 'times-as-many',
  name: t`倍的认识 | Times as many`,
  grade: 2,
  theme: 'quantityRelationships',
  competencies: ['numberSense', 'geometricIntuition'],
  prerequisites: ['meaning-of-multiplication'],
  focuses: ['meaning', 'how-many-times', 'all-tables'],
  keyTerms: ['几倍', '多少倍', '( )倍', 'how many times as'],
  bigIdea: t`把一个数量看作一份，另一个数量有这样的几份，就是它的几倍。
    | Take an amount as a set. The number of such sets in another amount is how many times as many it is.`,
  commonQuestions: [
    faq(
      t`“倍”是单位吗？ | Is “times” a unit?`,
      '单位, 写倍, 括号, unit, write times',
      t`不是。“倍”说的是两个数量的关系，得数后面不用写。 | No. It tells how two amounts compare, so nothing is written after the result.`,
    ),
    faq(
      t`“几倍”和“多几”有什么不同？ | How is “times as many” different from “more”?`,
      '多几, 不同, 区别, 减法, different, subtract, more than',
      t`“多几”看多出来的那一部分，“几倍”看一共有这样的几份。 | “More” looks at the extra part. “Times as many” counts whole sets.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么看出是几倍的？ | How did you tell how many times as many there are?`,
    keyIdeas: [
      keyIdea(
        t`把少的看作一份，多的有几份就是几倍。 | The smaller amount is a set, and I count the sets in the larger.`,
        '一份, 几份, 圈, 里面有几个, 除, set, group, ring, fit, divide',
        t`你把谁看作了一份？ | Which amount did you use as your measure?`,
      ),
    ],
    weakReason: t`多几个，就是几倍。 | I count how many more there are.`,
  },
  misconceptions: [differenceForTimes],
  generators: [skill('from-picture', fromPicture), sportsDay, pickPicture, findError('check-a-friend', fromPicture)],
};
