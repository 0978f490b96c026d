import { allFor, CHILDREN, faq, intWhere, lit, noun, onlyFor, PAGE, skill, story, t } from '@/content/maths/kit';
import type { MathsPoint, Recipe } from '@/content/maths/kit';
import { pairUp, solvedBy, takeTogether, type Shortcut } from '@/content/maths/methods';
import { checkBySwapping, fillByLaw, groupLast, LAW_BACK, mixesUpLaws, testTheInverse } from './laws';
import { anotherWay, quickStory, quickWay } from './quick-ways';

/** The first and last make whole hundreds. */
function friendly({ random, level }: Recipe): [number, number, number] {
  const round = level(100, 200, random.int(3, 5) * 100);
  const first = intWhere(random, 21, round - 21, (n) => n % 10 > 0 && n % 5 > 0);
  const middle = intWhere(
    random,
    level(23, 105, 135),
    level(89, 199, 389),
    (n) => n % 10 > 0 && n % 10 !== first % 10 && (n + first) % 10 > 0,
  );
  return [first, middle, round - first];
}

function pair(recipe: Recipe): [number, number] {
  const [a, b] = friendly(recipe);
  return [a, b];
}

function shortcut(recipe: Recipe): Shortcut {
  const [a, b, c] = friendly(recipe);
  return recipe.random.chance(0.5) ? pairUp(a, b, c, '+') : takeTogether(a + b + c, a, c, '-');
}

const fillIn = skill('fill-in', (recipe) =>
  fillByLaw(recipe.random, '+', recipe.focus === 'commutative' ? pair(recipe) : friendly(recipe)),
);

const thereAndBack = story('there-and-back', (recipe) => {
  const [[a, b], child] = [pair(recipe), recipe.random.pick(CHILDREN)];
  return {
    prompt: t`${child}从家走${a}米到书店，再走${b}米到学校。放学沿原路回家，要走多少米？
      | ${child} walks ${a} m from home to the bookshop, then ${b} m to school. How many metres is the walk home along the same road?`,
    figure: {
      kind: 'barModel',
      bars: [
        {
          label: t`上学 | there`,
          segments: [
            { size: a, label: `${a}`, tint: 'blue' },
            { size: b, label: `${b}`, tint: 'green' },
          ],
        },
        {
          label: t`回家 | back`,
          segments: [
            { size: b, tint: 'green' },
            { size: a, tint: 'blue' },
          ],
        },
      ],
    },
    ...solvedBy([`${a} + ${b}`], 'm'),
    steps: [
      {
        ask: t`上学走${a} + ${b}，回家走${b} + ${a}。比一比：${a} + ${b} ○ ${b} + ${a}
          | The way there is ${a} + ${b}, and the way back ${b} + ${a}. Compare: ${a} + ${b} ○ ${b} + ${a}`,
        answer: '=',
        writes: `${a} + ${b} = ${b} + ${a}`,
        nudge: t`走的顺序变了，路的长短会变吗？ | The order changes. Does the length of the road?`,
        pointer: lit(t`看看两条线段的末端。 | Look at the ends of the bars.`, 'bar:0', 'bar:1'),
      },
      {
        ask: t`选一种顺序算，回家要走多少米？ | Add in either order. How many metres is the way home?`,
        sum: `${b} + ${a}`,
        nudge: t`算完以后，可以交换加数验算。 | Afterwards, you can swap the numbers to check.`,
        pointer: t`相同数位对齐，从个位加起。 | Line up the places, and start with the ones.`,
      },
    ],
    explanation: t`交换加数的位置，和不变：${a} + ${b} = ${b} + ${a} = ${a + b}。
      | Swapping the numbers keeps the sum: ${a} + ${b} = ${b} + ${a} = ${a + b}.`,
  };
});

const bottles = story('bottles', (recipe) => {
  const [b, a, c] = friendly(recipe);
  return {
    ...quickStory(groupLast(a, b, c, '+'), noun('个', '瓶子', 'bottle')),
    figure: {
      kind: 'table',
      rows: [
        [t`一班 | Class A`, t`二班 | Class B`, t`三班 | Class C`],
        [a, b, c],
      ],
    },
    prompt: t`表里是三个班回收塑料瓶的个数。一共回收了多少个？想想怎样算最快。
      | The table shows the bottles that some classes recycled. How many is that in all? Look for the quickest way.`,
  };
});

const pagesLeft = story('pages-left', (recipe) => {
  const [[a, left, c], child] = [friendly(recipe), recipe.random.pick(CHILDREN)];
  const all = a + left + c;
  return {
    ...quickStory(takeTogether(all, a, c, '-'), PAGE),
    figure: {
      kind: 'barModel',
      bars: [
        {
          segments: [
            { size: a, label: `${a}` },
            { size: c, label: `${c}` },
            { size: left, label: '?' },
          ],
          total: `${all}`,
        },
      ],
    },
    prompt: t`一套书共${all}页，${child}上个月读了${a}页，这个月读了${c}页。还剩多少页？试着巧算。
      | A set of books has ${all} pages. ${child} read ${a} last month and ${c} this month. How many pages are left? Look for a quick way.`,
  };
});

export const additionLaws: MathsPoint = {
  id: 'addition-laws',
  name: t`加法交换律、结合律 | The laws of addition`,
  grade: 4,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning', 'symbolAwareness'],
  prerequisites: ['three-digit-addition'],
  focuses: ['commutative', 'associative', 'shortcuts'],
  keyTerms: ['加法交换律', '加法结合律', '加法运算律', '减法的性质', 'laws of addition'],
  misconceptions: [mixesUpLaws],
  bigIdea: t`几个数相加，交换位置或改变先加哪两个，和都不变。先凑整，算得更快。
    | Numbers can be added in any order and any grouping. Making a round number first is quicker.`,
  commonQuestions: [
    faq(
      t`减法也能交换吗？ | Can I swap in subtraction too?`,
      '减法, subtraction',
      t`被减数和减数不能交换。不过连续减去两个数，可以改成减去它们的和。
        | Not the number you start from. But taking away numbers in turn is the same as taking away their sum.`,
    ),
    faq(
      t`交换律和结合律有什么不同？ | How do the two laws differ?`,
      '不同, 区别, differ',
      t`交换律改变加数的位置；结合律不动位置，只改变先算哪两个。
        | The commutative law moves the numbers. The associative law leaves them in place, and changes which pair comes first.`,
    ),
  ],
  explainBack: LAW_BACK,
  generators: [
    onlyFor(['commutative', 'associative'], fillIn),
    ...allFor(['commutative'], thereAndBack, checkBySwapping('+', pair)),
    ...allFor(['associative'], bottles, testTheInverse('+')),
    ...allFor(['shortcuts'], quickWay(shortcut), pagesLeft, anotherWay(shortcut)),
  ],
};
