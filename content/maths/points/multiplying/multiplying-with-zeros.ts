import { explainFigure, findError } from '@/content/maths/frames';
import {
  allFor,
  CHILDREN,
  choice,
  digitAt,
  faq,
  keyIdea,
  lit,
  newType,
  pairWhere,
  range,
  signBetween,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Misconception, Recipe, StepSketch } from '@/content/maths/kit';
import { columnProduct, onBoard, zerosAside } from '@/content/maths/methods';
import { timesZeroKeepsNumber, wrongOperation } from '@/content/maths/misconceptions';
import { costStory, inColumns, packsStory, type Factors } from './product-stories';

const zeroWipesOutSum: Misconception = {
  id: 'zero-wipes-out-sum',
  name: t`见0就得0 | Thinks any sum with 0 makes 0`,
  errorType: 'concept',
  ask: t`添上一个空盘子，原来的桃子会不见吗？ | If you add an empty plate, do the peaches you had vanish?`,
  habit: t`把“0乘任何数都得0”用到了加法里；加0，原来的数不变。
    | The rule for multiplying by 0 is used for adding too, though adding 0 leaves a number as it was.`,
};

function factors({ random, level }: Recipe): Factors {
  const [hundreds, other] = [random.int(1, level(3, 6, 9)), random.int(2, level(4, 9, 9))];
  return [hundreds * 100 + other * random.pick([1, 10]), random.int(2, level(3, 6, 9))];
}

const method = (top: number, by: number) => (top % 10 === 0 ? zerosAside : columnProduct)(top, by);

const written = inColumns(factors, method);

const emptyPlates = (plates: number): Figure => ({ kind: 'groups', groups: plates, each: 0, thing: 'peach' });

const timesZeroStep = (sum: string, groups: number): StepSketch => ({
  ask: t`${sum}得多少？ | What is ${sum}?`,
  answer: 0,
  sum,
  nudge: t`想象${groups}个盘子，个个都是空的。 | Picture ${groups} plates, all of them empty.`,
  pointer: t`把每盘的桃子倒在一起，能数出几个？ | Tip all the plates together. How many peaches can you count?`,
});

const timesOrPlus = skill('times-or-plus', ({ random, level }) => {
  const [big, small] = pairWhere(random, [4, level(9, 60, 900)], [2, level(8, 20, 90)], (a, b) => a >= b);
  const [product, added] = [random.pick([`${big} × 0`, `0 × ${big}`]), random.pick([`${small} + 0`, `0 + ${small}`])];
  const [left, right] = twoOf(random, [product, added]);
  return {
    prompt: t`比一比，圆圈里填什么？${left} ○ ${right} | Which sign goes in the ring? ${left} ○ ${right}`,
    figure: onBoard(`${left} ○ ${right}`),
    answer: signBetween(left, right),
    traps: [
      big > small &&
        trap(
          timesZeroKeepsNumber,
          signBetween(right, left),
          t`${product}就像${big}个空盘子。盘子里有桃子吗？ | ${product} is like ${big} empty plates. Are there any peaches on them?`,
        ),
      big > small && trap(zeroWipesOutSum, '='),
    ],
    steps: [
      { ...timesZeroStep(product, big), figure: big < 10 ? emptyPlates(big) : undefined },
      {
        ask: t`再看${added}，它得多少？ | Now look at ${added}. What does that make?`,
        figure: onBoard(`${left} ○ ${right}`),
        answer: small,
        sum: added,
        traps: [trap(zeroWipesOutSum, 0)],
        nudge: t`看清楚，这次是什么运算？ | Look closely. Which operation is it this time?`,
        pointer: t`有一些桃子，再添上一个空盘子，桃子变了吗？ | You have some peaches and add an empty plate. Has anything changed?`,
      },
      {
        ask: t`现在圆圈里填什么？ | Now which sign goes in the ring?`,
        writes: `${left} ${signBetween(left, right)} ${right}`,
        nudge: t`比的是得数，不是算式里的数。 | Compare the results, not the numbers you started with.`,
        pointer: t`把两个得数放回左右两边，开口朝着大的。 | Put each result back on its side. The sign opens towards the larger.`,
      },
    ],
    explanation: t`0乘任何数都得0，${product} = 0；加0不改变原来的数，${added} = ${small}。
      | Multiplying by 0 always gives 0, so ${product} = 0. Adding 0 changes nothing, so ${added} = ${small}.`,
  };
});

const ringToss = story('ring-toss', ({ random, level }) => {
  const child = random.pick(CHILDREN);
  const [misses, hits] = pairWhere(random, [3, 8], [2, level(3, 5, 7)], (a, b) => a !== b);
  const points = random.int(2, level(3, 5, 9));
  return {
    prompt: t`玩套圈，套中一次得${points}分，没套中得0分。${child}有${misses}次没套中，${hits}次套中，一共得多少分？
      | In ring toss a hit scores ${points} and a miss scores 0. ${child} misses ${misses} times and hits ${hits} times. What is ${child.his} score?`,
    figure: {
      kind: 'table',
      headings: 'both',
      rows: [
        ['', t`每次得分 | Points`, t`次数 | Throws`],
        [t`没套中 | Miss`, 0, misses],
        [t`套中 | Hit`, points, hits],
      ],
    },
    answer: points * hits,
    routes: [`0 × ${misses} + ${points} × ${hits}`],
    traps: [
      trap(
        timesZeroKeepsNumber,
        points * hits + misses,
        t`没套中的那几次，能得到分吗？ | Do the misses earn any points?`,
      ),
    ],
    steps: [
      {
        ask: t`没套中的${misses}次，一共得几分？ | How many points do the ${misses} misses earn in all?`,
        lights: ['row:1'],
        answer: 0,
        sum: `0 × ${misses}`,
        traps: [trap(timesZeroKeepsNumber, misses, t`你数的是次数，还是得分？ | Are you counting throws, or points?`)],
        nudge: t`多一次没套中，分数会变吗？ | Does another miss change the score?`,
        pointer: lit(t`把这个分数连加${misses}次看看。 | Add up ${misses} lots of this score.`, 'cell:1,1'),
      },
      {
        ask: t`再算上套中的，一共得多少分？ | Now count the hits as well. What is the whole score?`,
        sum: `0 + ${points} × ${hits}`,
        nudge: t`套中的得分是几个几？ | The hits score how many lots of what?`,
        pointer: lit(
          t`算出${hits}个${points}，再和刚才的得分合起来。 | Find ${hits} lots of ${points}, and add what the misses earned.`,
          'row:2',
        ),
      },
    ],
    explanation: t`${misses}个0相加还是0，0 × ${misses} = 0。套中的得${points} × ${hits} = ${points * hits}分，这就是总分。
      | ${misses} lots of 0 is still 0. The hits give ${points} × ${hits} = ${points * hits}, and that is the whole score.`,
  };
});

const whyZero = explainFigure('why-zero', ({ random }) => {
  const plates = random.int(3, 7);
  const adding = range(plates)
    .map(() => 0)
    .join(' + ');
  return {
    scene: t`小猴把${plates}盘桃子都吃光了。求剩下的桃子，可以写成0 × ${plates} = 0。
      | A monkey empties ${plates} plates of peaches. The peaches left are 0 × ${plates} = 0.`,
    figure: emptyPlates(plates),
    right: t`${plates}个0相加，结果还是0 | Adding ${plates} zeros still makes 0`,
    wrong: [
      trap(zeroWipesOutSum, t`算式里只要有0，就得0 | Any calculation with a 0 in it makes 0`),
      t`积总是等于较小的乘数 | A product always equals the smaller factor`,
      t`0写在前面，积就是0 | The product is whatever is written first`,
    ],
    steps: [
      {
        ask: t`把0 × ${plates}改写成加法，是哪一个？ | Which is 0 × ${plates} written as adding?`,
        answer: choice(
          adding,
          trap(
            wrongOperation,
            `0 + ${plates}`,
            t`乘法是几个相同的数相加。你选的加数相同吗？ | Multiplying adds the same number again and again. Are the numbers in your choice the same?`,
          ),
          `${plates} + ${plates}`,
        ),
        nudge: t`每盘有几个？有这样的几盘？ | How many are on each plate, and how many plates are there?`,
        pointer: lit(t`每个盘子写一个加数。 | Write a number for every plate.`, 'group:0'),
      },
    ],
    pointer: t`用5 + 0和2 × 3试一试，哪些说法就不对了？ | Try 5 + 0 and 2 × 3. Which reasons stop working?`,
    explanation: t`乘法是几个相同的数相加。${adding} = 0，再多的0相加也是0，所以0乘任何数都得0。
      | Multiplying adds equal amounts. ${adding} = 0, however many zeros there are, so 0 times any number is 0.`,
  };
});

const zeroInProduct = newType('guessAndTest', 'zero-in-product', ({ random, level }) => {
  const staysZero = random.chance();
  const [ones, by] = pairWhere(random, [1, 9], [2, level(4, 6, 9)], (a, b) => a * b < 10 === staysZero);
  const top = random.int(1, level(2, 5, 9)) * 100 + ones;
  const [tens, child] = [digitAt(top * by, 1), random.pick(CHILDREN)];
  const [kept, carried, copied] = [
    t`是0，因为个位没有进位 | It is 0, as nothing is carried`,
    t`不是0，因为个位有进位 | It is not 0, as something is carried`,
    t`不是0，因为0乘${by}得${by} | It is not 0, as 0 times ${by} is ${by}`,
  ];
  const { figure, solvedFigure, steps } = columnProduct(top, by);
  return {
    prompt: t`${child}猜：${top}的中间有0，${top} × ${by}的积，十位上也是0。验证一下，十位上是0吗？
      | ${child} guesses that ${top} × ${by} has 0 in its tens place, because ${top} does. Test it. Is that digit 0?`,
    figure,
    solvedFigure,
    answer: choice(
      staysZero ? kept : carried,
      staysZero ? carried : kept,
      trap(
        timesZeroKeepsNumber,
        copied,
        t`${by}个0加起来，会是${by}吗？ | If you add up ${by} zeros, do you get ${by}?`,
      ),
      t`是0，因为0总是照抄下来 | It is 0, as a 0 is always copied down`,
    ),
    steps: [
      ...steps.slice(0, staysZero ? 2 : 3),
      {
        ask: t`积的十位上是0吗？为什么？ | Is the product's tens digit 0, and why?`,
        nudge: t`十位上的数，可以从哪两个地方来？ | Where can the tens of a product come from?`,
        pointer: lit(
          t`回头看看${ones} × ${by}，满十了吗？ | Look back at ${ones} × ${by}. Did it reach ten?`,
          'place:0',
        ),
      },
    ],
    explanation: t`0 × ${by} = 0，十位上写几，全看个位进不进位。${ones} × ${by} = ${ones * by}，所以十位上是${tens}，积是${top * by}。
      | Since 0 × ${by} = 0, the tens digit is whatever the ones carry. Here ${ones} × ${by} = ${ones * by}, so it is ${tens}, and the product is ${top * by}.`,
  };
});

const withZeroAlone = [timesOrPlus, ringToss, whyZero];
const withZeroInside = [
  skill('in-columns', written),
  packsStory(factors, method),
  costStory(factors, method),
  zeroInProduct,
  findError('check-a-friend', written),
];

export const multiplyingWithZeros: MathsPoint = {
  id: 'multiplying-with-zeros',
  name: t`有关0的乘法 | Multiplying with zeros`,
  grade: 3,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'reasoning'],
  prerequisites: ['column-multiplication'],
  focuses: ['times-zero', 'middle-or-end'],
  keyTerms: ['中间有0', '末尾有0', '末尾有几个0', '任何数相乘', 'times zero'],
  bigIdea: t`0和任何数相乘都得0。可是数里的0占着数位，积里也要给它留好位置。
    | Zero times any number is zero. But a 0 inside a number holds a place, and the product needs that place too.`,
  commonQuestions: [
    faq(
      t`乘0和加0有什么不同？ | How is multiplying by 0 different from adding 0?`,
      '加0, 不同, 区别, adding 0, add zero, different',
      t`加0是什么也不添，原来的数不变。乘0是每份都没有，再多的份合起来也没有。
        | Adding it puts nothing on, so the number stays. Multiplying by it means every group is empty, so there is nothing at all.`,
    ),
    faq(
      t`中间的0可以跳过不乘吗？ | Can I skip the 0 in the middle?`,
      '跳过, 不乘, 中间, skip, middle',
      t`不可以。这一位要写上进来的数；没有进位，也要写0占位。
        | No. That place takes whatever was carried, and with no carry it still needs a 0 to hold it.`,
    ),
  ],
  explainBack: {
    ask: t`遇到0的时候，你是怎么算的？ | What did you do when you met the 0?`,
    keyIdeas: [
      keyIdea(
        t`0乘任何数都得0；数里的0要占位，不能丢。 | Zero times anything is zero, and a 0 in a number still holds its place.`,
        '得0, 是0, 得零, 占位, 添0, 添上, 没有, is zero, is 0, place, nothing, put back',
        t`这里的0对得数有什么影响？ | What does the 0 do to the result here?`,
      ),
    ],
    weakReason: t`看见0，当它不在就行了。 | When I see a 0, I act as if it were not there.`,
  },
  misconceptions: [zeroWipesOutSum],
  generators: [...allFor(['times-zero'], ...withZeroAlone), ...allFor(['middle-or-end'], ...withZeroInside)],
};
