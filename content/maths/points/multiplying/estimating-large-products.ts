import { estimateAndDecide } from '@/content/maths/frames';
import { about, count, faq, goodsAt, keyIdea, noun, skill, story, t, trap } from '@/content/maths/kit';
import type { MathsPoint, Recipe, Working } from '@/content/maths/kit';
import { onBoard, roundingStep, type NearRound } from '@/content/maths/methods';
import { addsExtraZero, losesEndZero } from '@/content/maths/misconceptions';
import type { UnitId } from '@/shared/units';

/** With a `side`, both factors lie that side of their round numbers, so the estimate surely errs one way. */
function factors({ random, focus, level }: Recipe, side?: number): [NearRound, NearRound] {
  const near = (step: number, most: number): NearRound => {
    const round = random.int(2, most) * step;
    return { exact: round + random.int(1, step === 10 ? 2 : 4) * (side ?? random.pick([1, -1])), round, step };
  };
  return [focus === 'three-digit' ? near(100, level(3, 5, 8)) : near(10, level(4, 5, 6)), near(10, level(3, 4, 5))];
}

function roundingBoth([a, b]: [NearRound, NearRound], unit?: UnitId): Working {
  const [sum, rounded, estimate] = [`${a.exact} × ${b.exact}`, `${a.round} × ${b.round}`, a.round * b.round];
  // Rounding just one factor is a fair estimate too.
  const fair = [a.exact, a.round].flatMap((first) => [first * b.exact, first * b.round]);
  const grain = a.step * 5;
  return {
    answer: about(
      estimate,
      Math.floor(Math.min(...fair) / grain) * grain,
      Math.ceil(Math.max(...fair) / grain) * grain,
      unit,
    ),
    traps: [trap(losesEndZero, estimate / 10), trap(addsExtraZero, estimate * 10)],
    steps: [
      roundingStep(a),
      ...(a.exact === b.exact ? [] : [roundingStep(b)]),
      {
        ask: t`那么${sum}大约是多少？ | So about how much is ${sum}?`,
        figure: onBoard(sum, `≈ ${rounded}`),
        sum,
        nudge: t`用凑整后的两个数口算。 | Multiply the round numbers in your head.`,
        pointer: t`先算${a.round / a.step} × ${b.round / b.step}，再数数末尾一共有几个0。
          | Start with ${a.round / a.step} × ${b.round / b.step}, then count all the end zeros.`,
      },
    ],
    explanation: t`把${a.exact}看成${a.round}，${b.exact}看成${b.round}，${rounded} = ${estimate}，所以大约是${estimate}。
      | Think of ${a.exact} as ${a.round} and ${b.exact} as ${b.round}. Since ${rounded} = ${estimate}, it is about ${estimate}.`,
  };
}

const roughly = skill('roughly', (recipe) => {
  const [a, b] = factors(recipe);
  return {
    ...roundingBoth([a, b]),
    prompt: t`估一估，${a.exact} × ${b.exact}大约是多少？ | Estimate. About how much is ${a.exact} × ${b.exact}?`,
  };
});

const orchard = story('orchard', (recipe) => {
  const [a, b] = factors(recipe);
  const prompt =
    a.step === 10
      ? t`果园收了${b.exact}筐苹果，每筐${a.exact}千克。大约收了多少千克？
        | An orchard fills ${b.exact} baskets with ${a.exact} kg of apples each. About how many kilograms is that?`
      : t`果园每天运出${a.exact}千克苹果，${b.exact}天大约运出多少千克？
        | An orchard sends out ${a.exact} kg of apples a day. About how many kilograms is that in ${b.exact} days?`;
  return { ...roundingBoth([a, b], 'kg'), prompt };
});

const enough = estimateAndDecide('is-it-enough', (recipe) => {
  const [a, b] = factors(recipe, recipe.random.pick([1, -1]));
  const limit = a.round * b.round;
  const sums = { sum: `${a.exact} × ${b.exact}`, rounded: `${a.round} × ${b.round}`, limit };
  const [yes, no, goods] = [t`够 | Enough`, t`不够 | Not enough`, goodsAt(recipe.random, a.exact)];
  return a.step === 10
    ? {
        ...sums,
        prompt: t`礼堂有${b.exact}排座位，每排${a.exact}个。${limit}人来看演出，座位够吗？
          | A hall has ${b.exact} rows of ${a.exact} seats. Are there enough seats for ${limit} people?`,
        counted: noun('个', '座位', 'seat'),
        under: no,
        over: yes,
      }
    : {
        ...sums,
        prompt: t`学校要买${count(b.exact, goods)}，每${goods.measure}${a.exact}元。准备${limit}元够吗？
          | A school needs ${count(b.exact, goods)} at ${a.exact} yuan each. Is ${limit} yuan enough?`,
        counted: 'yuan',
        under: yes,
        over: no,
      };
});

export const estimatingLargeProducts: MathsPoint = {
  id: 'estimating-large-products',
  name: t`用估算解决问题 | Solving problems by estimating`,
  grade: 4,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'reasoning', 'application'],
  prerequisites: ['estimating-products', 'multiplying-by-tens'],
  focuses: ['two-digit', 'three-digit'],
  keyTerms: ['大约需要', '大约要准备', '大约带', '能坐下', '座位够', 'enough seats'],
  bigIdea: t`两个乘数都凑整，就能口算出大约多少。判断够不够，还要想是估大了还是估小了。
    | Round both factors to get a rough product in your head. To decide if there is enough, also ask whether it is too high or too low.`,
  commonQuestions: [
    faq(
      t`我估的和别人不一样，算错吗？ | Is my estimate wrong if it is different from a friend's?`,
      '不一样, 不同, different',
      t`不一定。凑整的方法不同，结果会差一些，只要接近准确值就合理。
        | Not necessarily. Different rounding gives different estimates, and any that is close is fair.`,
    ),
    faq(
      t`准备钱的时候该怎么估？ | How should I estimate money to take?`,
      '钱, 往大, 往小, money, round up, round down',
      t`把两个数都往大估。这样算出的钱够了，实际就一定够。
        | Round both numbers up. If that much is enough, the real cost is surely covered.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么估的？为什么这样估？ | How did you estimate, and why that way?`,
    keyIdeas: [
      keyIdea(
        t`把乘数看成接近的整十、整百数，就能口算。 | I round the factors to the nearest ten or hundred, so I can multiply in my head.`,
        '看成, 看作, 接近, 整十, 整百, 凑整, round, nearest, close to',
        t`你把两个数换成了什么样的数？ | What kind of numbers did you swap them for?`,
      ),
    ],
    weakReason: t`估算就是随便说一个很大的数。 | Estimating means saying any big number.`,
  },
  generators: [roughly, orchard, enough],
};
