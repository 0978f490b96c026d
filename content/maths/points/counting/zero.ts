import { guessAndTest } from '@/content/maths/frames';
import {
  allFor,
  ANIMALS,
  capital,
  choice,
  count,
  drawn,
  faq,
  FOODS,
  keyIdea,
  lit,
  newType,
  nth,
  oneOf,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Recipe, Working } from '@/content/maths/kit';
import type { Thing } from '@/shared/figures';
import { say } from '@/shared/language';
import { tapNumber } from './first-numbers';
import { runOf } from './number-order';

const startsFromOne: Misconception = {
  id: 'no-number-below-one',
  name: t`以为最小的数是1 | Thinks that numbers start at 1`,
  errorType: 'concept',
  ask: t`你说的那1个在哪里？能指出来吗？ | Where is that 1? Can you point to it?`,
  habit: t`不习惯用0表示“没有”和“起点”。 | The child is not yet used to 0 for “none” and for a starting point.`,
};

const zeroWipesOut: Misconception = {
  id: 'adding-zero-gives-zero',
  name: t`见到0就得0 | Answers 0 whenever a 0 appears`,
  errorType: 'concept',
  ask: t`原来的那些还在吗？ | Are the things we had still there?`,
  habit: t`以为加0、减0都得0；其实没有添也没有拿，数不变。 | Adding or taking 0 is thought to give 0. Nothing is added or taken, so the number stays.`,
};

const emptyingPlates = skill('emptying-plates', ({ random, level }) => {
  const [food, start] = [random.pick(FOODS), random.int(2, level(2, 3, 4))];
  const plates = random.shuffle([start, start - 1, 0]);
  const prompt = t`从左往右，每盘有几${food.measure}？ | From left to right, how many are on each plate?`;
  const said = (numbers: number[]) => say(numbers.join('、'), numbers.join(', '));
  return {
    prompt,
    figure: { kind: 'row', figures: plates.map((each) => ({ kind: 'groups', groups: 1, each, thing: food.thing })) },
    answer: choice(said(plates), trap(startsFromOne, said(plates.map((n) => n || 1))), said([...plates].reverse())),
    steps: [
      {
        ask: t`空盘子里的${food}，用几表示？ | Which number goes with the empty plate?`,
        lights: [`figure:${plates.indexOf(0)}`],
        answer: oneOf([0, 1, 2], 0),
        traps: [trap(startsFromOne, 1)],
        writes: t`没有，用0表示 | None is 0`,
        nudge: t`要数的是${food}，不是盘子。 | Count the ${food}, not the plate.`,
        pointer: t`哪个数比1还少？ | Which number is even less than 1?`,
      },
      {
        ask: prompt,
        writes: t`每盘：${said(plates)} | The plates: ${said(plates)}`,
        nudge: t`一盘一盘地数。 | Count plate by plate.`,
        pointer: lit(t`从这一盘开始。 | Start with this plate.`, 'figure:0'),
      },
    ],
    explanation: t`一${food.measure}也没有，用0表示。三盘是${said(plates)}。 | We write 0 for none at all. The plates have ${said(plates)}.`,
  };
});

const flyAway = story('fly-away', ({ random, level }) => {
  const [flier, all] = [drawn(random.pick<Thing>(['bird', 'butterfly', 'balloon'])), random.int(2, level(3, 5, 5))];
  const left = random.chance(0.75) ? 0 : 1;
  return {
    prompt: t`划掉的${flier}飞走了。还剩几${flier.measure}？ | The crossed-out ${flier} flew away. How many are left?`,
    figure: { kind: 'things', groups: [{ thing: flier.thing, count: all, crossed: all - left }] },
    answer: tapNumber(random, left, 5, 0),
    traps: [trap(startsFromOne, 1)],
    steps: [
      {
        ask: t`全都飞走了吗？ | Did they all fly away?`,
        answer: whether(left === 0),
        writes: left ? t`还有没飞走的 | Not all have gone` : t`全飞走了 | All gone`,
        nudge: t`飞走的都划掉了。 | Those that flew are crossed out.`,
        pointer: lit(t`找找有没有没划掉的。 | Look for any without a line.`, 'crossed'),
      },
      {
        ask: t`剩下的用几表示？ | Which number tells how many are left?`,
        writes: t`还剩${left}${flier.measure} | ${left} left`,
        nudge: t`飞走的不能再数。 | Do not count those that flew away.`,
        pointer: t`从${all}倒着数，飞走一${flier.measure}退一步。 | Count back from ${all}, a step for each that flew.`,
      },
    ],
    explanation: left
      ? t`还剩1${flier.measure}。它也飞走，才是0。 | There is 1 left. If it flies too, there will be 0.`
      : t`全飞走了，一${flier.measure}也没有，用0表示。 | They have all gone. We write 0 for none.`,
  };
});

const startingLine = newType('connectIdeas', 'starting-line', ({ random }) => {
  const [animal, to] = [random.pick(ANIMALS), random.int(4, 5)];
  const prompt = t`${animal}站在起点。起点用几表示？ | The ${animal.one} is at the start. Which number goes there?`;
  return {
    prompt,
    figure: {
      kind: 'numberLine',
      from: 0,
      to,
      step: 1,
      labels: runOf(1, 1, to),
      points: [{ at: 0, thing: animal.thing }],
    },
    answer: oneOf([0, 1, to], 0),
    traps: [trap(startsFromOne, 1, t`图上的1在哪里？它走到那里了吗？ | Where is 1 on the line? Has it got there yet?`)],
    steps: [
      {
        ask: t`它往前走了吗？ | Has it moved yet?`,
        answer: whether(false, t`走了 | It has`, t`还没走 | Not yet`),
        nudge: t`走一格，会到哪里？ | Where would a step take it?`,
        pointer: lit(t`看看它站在哪里。 | See where it is standing.`, 'point:0'),
      },
      {
        ask: prompt,
        writes: t`起点是0 | The start is 0`,
        nudge: t`没有走，就像盘子里没有东西。 | Taking no steps is like having an empty plate.`,
        pointer: t`1的前面是几？ | What comes before 1?`,
      },
    ],
    solvedFigure: { kind: 'ruler', to },
    explanation: t`一格也没走，就是0。尺子也是从0开始的。 | No steps at all is 0. A ruler starts at 0 too.`,
  };
});

function zeroSum({ random, level }: Recipe) {
  const [n, food] = [random.int(level(1, 2, 3), level(3, 5, 5)), random.pick(FOODS)];
  const { sum, crossed, told } = random.pick([
    { sum: `${n} + 0`, crossed: 0, told: t`没有再添 | no more are added` },
    { sum: `${n} - 0`, crossed: 0, told: t`一${food.measure}也没吃 | nothing is eaten` },
    { sum: `${n} - ${n}`, crossed: n, told: t`全吃光了 | everything is eaten` },
  ]);
  const working: Working = {
    figure: { kind: 'things', groups: [{ thing: food.thing, count: n, crossed }] },
    answer: n - crossed,
    traps: [crossed ? trap(startsFromOne, 1) : trap(zeroWipesOut, 0)],
    steps: [
      {
        ask: t`${sum}等于几？ | What is ${sum}?`,
        sum,
        nudge: t`${food}变多了、变少了，还是没变？ | Are there more ${food} now, fewer, or the same?`,
        pointer: lit(t`数数现在还有的。 | Count what is still there.`, 'group:0'),
      },
    ],
    explanation: t`有${count(n, food)}，${told}，${sum} = ${n - crossed}。 | We have ${count(n, food)} and ${told}: ${sum} = ${n - crossed}.`,
  };
  return { n, food, sum, told, working };
}

const withZero = skill('with-zero', (recipe) => {
  const { sum, told, working } = zeroSum(recipe);
  return {
    ...working,
    prompt: t`算一算：${sum} | Work it out: ${sum}`,
    steps: [
      {
        ask: t`${sum}说的是哪件事？ | Which story does ${sum} tell?`,
        answer: choice(
          capital(told),
          t`又添了一些 | Some more are added`,
          t`吃了一些，没吃完 | Some are eaten, but not all`,
        ),
        nudge: t`是加号，还是减号？ | Is it a plus or a minus?`,
        pointer: t`符号后面的数是几？ | Which number comes after the sign?`,
      },
      ...working.steps,
    ],
  };
});

const snackTime = story('snack-time', (recipe) => {
  const { n, food, sum, told, working } = zeroSum(recipe);
  return {
    ...working,
    prompt: t`盘里有${count(n, food)}，${told}。现在有几${food.measure}？ | A plate has ${count(n, food)}, and ${told}. How many are there now?`,
    steps: [
      {
        ask: t`用哪个算式？ | Which calculation fits?`,
        answer: choice(sum, `${n} - ${n}`, sum.includes('+') ? `${n} + 1` : `${n} - 0`),
        nudge: t`说的是添上，还是吃掉？ | Is it about adding, or eating?`,
        pointer: t`“${told}”，是几${food.measure}？ | If ${told}, how many is that?`,
      },
      ...working.steps,
    ],
  };
});

const allTakenAway = guessAndTest('zero-pattern', ({ random }) => {
  const [takesAll, numbers] = [random.chance(), random.sample([1, 2, 3, 4, 5], 3)];
  const sums = numbers.map((n) => `${n} - ${takesAll ? n : 0}`);
  return {
    known: sums.slice(0, 2),
    next: nth(sums, 2),
    steps: [
      {
        ask: t`每一次，拿走了多少？ | How much is taken away each time?`,
        answer: whether(takesAll, t`全拿走 | All of it`, t`没有拿 | Nothing`),
        nudge: t`减号后面的数，是拿走的。 | The number after the minus is what is taken.`,
        pointer: lit(t`读一读这一行。 | Read this line.`, 'line:0'),
      },
    ],
    rule: takesAll
      ? t`全拿走，就没有了。 | Take it all, and none is left.`
      : t`没有拿走，数不变。 | Take nothing, and the number stays.`,
  };
});

export const zero: MathsPoint = {
  id: 'zero',
  name: t`0的认识和加减法 | Zero`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'calculation'],
  prerequisites: ['numbers-to-5'],
  focuses: ['meaning', 'sums'],
  keyTerms: ['一个也没有', '表示起点', 'none left'],
  bigIdea: t`0表示一个也没有，也表示起点。加0、减0，数都不变。 | Zero means none at all, and marks the start. Adding or taking 0 changes nothing.`,
  commonQuestions: [
    faq(
      t`没有了，为什么还要写数？ | Why write a number for nothing?`,
      '没有, 还要写, nothing, none',
      t`写下来，别人才知道是“没有”，不是忘了写。 | So that people know there are none, and that you did not just forget.`,
    ),
    faq(
      t`加法一定会变多吗？ | Does adding always make more?`,
      '变多, 不变, make more, the same',
      t`不一定。什么也没添，就还是原来那么多。 | Not always. If nothing is added, you have what you had.`,
    ),
  ],
  explainBack: {
    ask: t`0是什么意思？ | What does 0 mean?`,
    keyIdeas: [
      keyIdea(
        t`0表示一个也没有。 | It means none at all.`,
        '没有, 空, 光了, 没了, none, nothing, empty',
        t`0个苹果，盘子里是什么样？ | What does a plate with 0 apples look like?`,
      ),
    ],
    weakReason: t`0表示只有一点点。 | It means just a little.`,
  },
  misconceptions: [startsFromOne, zeroWipesOut],
  generators: [
    ...allFor(['meaning'], emptyingPlates, flyAway, startingLine),
    ...allFor(['sums'], withZero, snackTime, allTakenAway),
  ],
};
