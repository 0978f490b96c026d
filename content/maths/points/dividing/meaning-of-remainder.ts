import { findError } from '@/content/maths/frames';
import { oblong, plane, regular, shape } from '@/content/maths/geometry';
import {
  allOf,
  amount,
  CHILDREN,
  choice,
  count,
  drawn,
  faq,
  FOODS,
  keyIdea,
  listOf,
  nth,
  onlyFor,
  quotientOf,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Recipe, Sketch, StepSketch } from '@/content/maths/kit';
import { remainderTooBig } from '@/content/maths/misconceptions';
import { pile } from '@/content/maths/points/counting/pictures';
import { swapsQuotientAndRemainder } from './misconceptions';
import { toShare, unevenFact } from './sharing-tales';

const MOST = 40;

const ringAndWrite = (recipe: Recipe): Sketch => {
  const [[all, by], food] = [unevenFact(recipe, MOST), recipe.random.pick(FOODS)];
  const [sets, left] = [Math.floor(all / by), all % by];
  return {
    prompt: t`${count(all, food)}，每${by}${food.measure}一份。写出${all} ÷ ${by}的商和余数。
      | Put ${count(all, food)} into sets of ${by}. Give ${all} ÷ ${by} with its remainder.`,
    figure: pile(food.thing, all),
    answer: quotientOf(all, by),
    traps: [trap(swapsQuotientAndRemainder, `${left}……${sets}`)],
    steps: [
      {
        ask: t`最多能分出几份？ | How many full sets can you make?`,
        answer: sets,
        writes: t`分出${sets}份 | ${sets} full sets`,
        traps: [trap(remainderTooBig, sets - 1)],
        nudge: t`不够${by}${food.measure}，能算一份吗？ | Do fewer than ${by} make a set?`,
        pointer: t`${by}个${by}个地数，不够了就停。 | Count in ${by}s, and stop when there are too few.`,
      },
      {
        ask: t`还剩几${food.measure}？ | How many are left over?`,
        figure: pile(food.thing, all, by),
        answer: left,
        writes: t`还剩${left}${food.measure} | ${left} left over`,
        nudge: t`哪些没有被分走？ | Which did not get into a set?`,
        pointer: t`数数圈外面的。 | Count those outside the rings.`,
      },
      {
        ask: t`${all} ÷ ${by}的结果怎样写？ | How do we write the result of ${all} ÷ ${by}?`,
        sum: `${all} ÷ ${by}`,
        nudge: t`剩下的数叫余数，它写在哪里？ | What is left is the remainder. Where does it go?`,
        pointer: t`先写份数，再写剩下的。 | Write the number of sets, then what is left.`,
      },
    ],
    explanation: t`分出${sets}份，剩下的${left}${food.measure}不够一份。商是${sets}，余数是${left}。 | There are ${sets} sets, and the last ${left} cannot make another. That is ${sets} remainder ${left}.`,
  };
};

const leftForGrandpa = story('left-for-grandpa', (recipe) => {
  const [[all, by], food] = [unevenFact(recipe, 30), recipe.random.pick(FOODS)];
  const [each, left] = [Math.floor(all / by), all % by];
  return {
    prompt: t`把${count(all, food)}平均分给${by}个小朋友，不够再分的留给爷爷。爷爷得到几${food.measure}？
      | ${by} children share ${count(all, food)} equally, as far as they go. Grandpa gets what is left. How many does he get?`,
    figure: toShare(food.thing, all, by),
    answer: amount(left, food),
    routes: [`${all} - ${by} × ${each}`],
    traps: [trap(swapsQuotientAndRemainder, each), trap(remainderTooBig, left + by)],
    steps: [
      {
        ask: t`每个小朋友最多分到几${food.measure}？ | What is the most that each child can get?`,
        answer: amount(each, food),
        writes: t`每人${each}${food.measure}，分掉${all - left}${food.measure} | ${each} each uses ${all - left}`,
        nudge: t`每人分一${food.measure}算一轮，能分几轮？ | How many times can you go round everybody?`,
        pointer: t`${by}乘几接近${all}，又不超过它？ | ${by} times what comes close to ${all} without passing it?`,
      },
      {
        ask: t`留给爷爷几${food.measure}？ | How many are left for Grandpa?`,
        sum: `${all} - ${all - left}`,
        nudge: t`爷爷得到的，是商还是余数？ | Does Grandpa get the quotient, or the remainder?`,
        pointer: t`从${all}里去掉已经分掉的。 | Take what was shared away from ${all}.`,
      },
    ],
    solvedFigure: { kind: 'groups', groups: by, each, thing: food.thing, leftOver: left },
    explanation: t`每人${each}${food.measure}，剩下的${left}${food.measure}不够再分一轮，它就是余数。 | Each child gets ${each}. The last ${left} cannot go round again, so that is the remainder.`,
  };
});

const fullSetStep = (by: number): StepSketch => ({
  ask: t`要是剩下${by}根，会怎么样？ | What if ${by} sticks were left?`,
  figure: pile('stick', by),
  answer: choice(
    t`正好又是一份 | They would make another set`,
    trap(
      remainderTooBig,
      t`不够分，只能剩着 | They would be too few to use`,
      t`一份要几根？ | How many does a set take?`,
    ),
  ),
  writes: t`余数要比${by}小 | The remainder is less than ${by}`,
  nudge: t`什么时候才不能再分？ | When does the sharing have to stop?`,
  pointer: t`把剩下的根数和每份的根数比一比。 | Compare what is left with the size of a set.`,
});

/** Each set lies in a single row, since sticks laid end to end would look like one. */
const setsOfSticks = (sets: number, each: number) =>
  plane(
    range(sets).flatMap((set) => {
      const [left, foot] = [(set % 2) * (each + 2), -Math.floor(set / 2) * 5];
      return [
        shape(oblong(each + 1, 4, [left - 1, foot]), { tint: 'grey', dashed: true }),
        ...range(each).map((at) => shape(oblong(0.3, 3, [left + at - 0.15, foot + 0.5]), { tint: 'orange' })),
      ];
    }),
  );

const largestRemainder = skill('largest-remainder', ({ random, level }) => {
  const [by, sets] = [random.int(3, level(6, 8, 8)), random.int(2, 4)];
  const seeksTotal = random.chance(level(0, 0.3, 1));
  const most = by * sets + by - 1;
  return {
    prompt: sentences(
      t`一些小棒，每${by}根一份，分了${sets}份，剩下的不够一份。 | Some sticks make ${sets} sets of ${by}, and the rest are too few for a set.`,
      seeksTotal
        ? t`这些小棒最多有几根？ | At most how many sticks are there in all?`
        : t`最多剩几根？ | What is the most that can be left?`,
    ),
    figure: setsOfSticks(sets, by),
    answer: amount(seeksTotal ? most : by - 1, drawn('stick')),
    routes: [seeksTotal ? `${by} × (${sets} + 1) - 1` : `${by} - 1`],
    traps: [trap(remainderTooBig, seeksTotal ? most + 1 : by)],
    steps: [
      fullSetStep(by),
      {
        ask: t`那么最多剩几根？ | So what is the most that can be left?`,
        answer: by - 1,
        writes: t`余数最大是${by - 1} | The largest remainder is ${by - 1}`,
        nudge: t`差一点点就够一份，是几根？ | How many would be just short of a set?`,
        pointer: t`比${by}小的数里，哪个最大？ | Which is the largest number below ${by}?`,
      },
      seeksTotal && {
        ask: t`连同分好的，一共最多几根？ | With the full sets, what is the most in all?`,
        sum: `${by} × ${sets} + ${by - 1}`,
        nudge: t`总数由哪两部分合成？ | Which parts make up the total?`,
        pointer: t`先算${sets}个${by}，再添上剩下的。 | Find ${sets} lots of ${by}, then add what is left.`,
      },
    ],
    explanation: sentences(
      t`剩下${by}根就又能分一份，所以最多剩${by - 1}根。 | With ${by} left there would be another set, so at most ${by - 1} can be left.`,
      seeksTotal &&
        t`一共是${by} × ${sets} + ${by - 1} = ${most}根。 | In all, that is ${by} × ${sets} + ${by - 1} = ${most}.`,
    ),
  };
});

const SHAPES = [t`三角形 | triangles`, t`正方形 | squares`, t`五边形 | pentagons`, t`六边形 | hexagons`];

const stickShapes = story('stick-shapes', ({ random, level }) => {
  const [sides, child] = [random.int(3, level(4, 5, 6)), random.pick(CHILDREN)];
  const possible = range(sides).slice(1);
  return {
    prompt: t`${child}用小棒摆${nth(SHAPES, sides - 3)}，每个用${sides}根。摆到不能再摆，还有剩余。可能剩几根？全写出来。
      | ${child} makes ${nth(SHAPES, sides - 3)} from ${sides} sticks each, until no more can be made. Some sticks are left. List how many there could be.`,
    figure: plane(shape(regular(sides), { tint: 'orange' })),
    answer: allOf(possible),
    traps: [trap(remainderTooBig, [...possible, sides].join(','))],
    steps: [
      fullSetStep(sides),
      {
        ask: t`可能剩几根？全写出来。 | List every number of sticks that could be left.`,
        writes: t`可能剩${listOf(possible)}根 | Possible: ${listOf(possible)}`,
        nudge: t`有剩余，最少剩几根？最多呢？ | With some left, what is the least? And the most?`,
        pointer: t`从小到大写，不到${sides}就停。 | Count up, and stop before ${sides}.`,
      },
    ],
    explanation: t`余数要比除数${sides}小，所以可能剩${listOf(possible)}根。 | A remainder is less than the divisor, ${sides}. The possible remainders are ${listOf(possible)}.`,
  };
});

export const meaningOfRemainder: MathsPoint = {
  id: 'meaning-of-remainder',
  name: t`余数的含义 | What a remainder means`,
  grade: 2,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'reasoning'],
  prerequisites: ['dividing-with-tables-to-9'],
  focuses: ['meaning', 'smaller-than-divisor'],
  keyTerms: ['余数最大', '余数可能', '除数最小', 'largest remainder'],
  bigIdea: t`平均分以后，不够再分的那部分叫余数。余数总比除数小。 | What is too little to share any further is the remainder. It is always less than the divisor.`,
  commonQuestions: [
    faq(
      t`余数为什么要比除数小？ | Why is a remainder less than the divisor?`,
      '比除数小, 比除数大, less than, smaller, bigger',
      t`要是和除数一样多或者更多，就还能再分，说明没分完。 | If it were as big as the divisor, you could share again, so you would not have finished.`,
    ),
    faq(
      t`余数怎么写？ | How do I write a remainder?`,
      '怎么写, 小圆点, 省略号, write, dots',
      t`先写商，再写“……”，最后写余数，读作“几余几”。 | Write the quotient, then the remainder sign, then what is left.`,
    ),
  ],
  explainBack: {
    ask: t`分到什么时候，剩下的才是余数？ | When do the things that are left become the remainder?`,
    keyIdeas: [
      keyIdea(
        t`剩下的比除数小，不够再分了。 | When there are not enough left to share again.`,
        '不够, 比除数小, 不能再分, not enough, too few, less than',
        t`剩下的为什么不接着分？ | Why did you not go on sharing them?`,
      ),
    ],
    weakReason: t`分了几次以后，想停就停。 | Whenever I feel like stopping.`,
  },
  misconceptions: [swapsQuotientAndRemainder],
  generators: [
    onlyFor(['meaning'], skill('ring-and-write', ringAndWrite)),
    onlyFor(['meaning'], leftForGrandpa),
    onlyFor(['smaller-than-divisor'], largestRemainder),
    onlyFor(['smaller-than-divisor'], stickShapes),
    findError('check-a-friend', ringAndWrite),
  ],
};
