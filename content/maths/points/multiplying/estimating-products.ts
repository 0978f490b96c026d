import { estimateAndDecide } from '@/content/maths/frames';
import { about, CHILDREN, count, faq, goodsAt, keyIdea, skill, story, t, trap } from '@/content/maths/kit';
import type { MathsPoint, Recipe, Working } from '@/content/maths/kit';
import { roundingStep } from '@/content/maths/methods';
import { addsExtraZero, losesEndZero } from '@/content/maths/misconceptions';
import type { UnitId } from '@/shared/units';

interface Factors {
  factor: number;
  round: number;
  times: number;
}

function nearRound({ random, level }: Recipe): Factors {
  const unit = level(10, random.pick([10, 100]), 100);
  const round = random.int(3, level(6, 8, 9)) * unit;
  const gap = random.int(1, unit === 10 ? 2 : level(5, 9, 14)) * random.pick([1, -1]);
  return { factor: round + gap, round, times: random.int(3, level(5, 7, 9)) };
}

function byRounding({ factor, round, times }: Factors, unit?: UnitId): Working {
  const step = round < 100 ? 10 : 100;
  const [estimate, slack] = [round * times, (Math.abs(factor - round) + step / 20) * times];
  return {
    answer: about(estimate, Math.floor(estimate - slack), Math.ceil(estimate + slack), unit),
    traps: [trap(losesEndZero, estimate / 10), trap(addsExtraZero, estimate * 10)],
    steps: [
      roundingStep({ exact: factor, round, step }),
      {
        ask: t`把${factor}看成${round}，${factor} × ${times}大约是多少？
          | Think of ${factor} as ${round}. About how much is ${factor} × ${times}?`,
        sum: `${factor} × ${times}`,
        nudge: t`估算不用列竖式，口算${round} × ${times}就行。 | No columns are needed. Do ${round} × ${times} in your head.`,
        pointer: t`先算${round / step} × ${times}，再想想末尾要添几个0。
          | Start with ${round / step} × ${times}, then think about the zeros.`,
        simpler: {
          ask: t`${round / step} × ${times}是多少？ | What is ${round / step} × ${times}?`,
          answer: estimate / step,
        },
      },
    ],
    explanation: t`${factor}接近${round}，${round} × ${times} = ${estimate}，所以${factor} × ${times} ≈ ${estimate}。
      | ${factor} is close to ${round}, and ${round} × ${times} = ${estimate}, so ${factor} × ${times} ≈ ${estimate}.`,
  };
}

const roughly = skill('roughly', (recipe) => {
  const factors = nearRound(recipe);
  const sum = `${factors.factor} × ${factors.times}`;
  return { ...byRounding(factors), prompt: t`估一估，${sum}大约是多少？ | Estimate. About how much is ${sum}?` };
});

const morningRun = story('morning-run', (recipe) => {
  const factors = nearRound(recipe);
  const { factor, times } = factors;
  const child = recipe.random.pick(CHILDREN);
  const place = factor < 100 ? t`花坛 | flower bed` : t`公园的小湖 | park pond`;
  return {
    ...byRounding(factors, 'm'),
    prompt: t`绕${place}一圈是${factor}米。${child}早上跑了${times}圈，大约跑了多少米？
      | The path round the ${place} is ${factor} m long. ${child} runs ${times} laps. About how many metres is that?`,
  };
});

const enoughMoney = estimateAndDecide('enough-money', (recipe) => {
  const { factor, round, times } = nearRound(recipe);
  const goods = goodsAt(recipe.random, factor);
  return {
    prompt: t`每${goods.measure}${goods}${factor}元，学校要买${times}${goods.measure}，准备${round * times}元够吗？
      | The school needs ${count(times, goods)} at ${factor} yuan each. Is ${round * times} yuan enough?`,
    sum: `${factor} × ${times}`,
    rounded: `${round} × ${times}`,
    limit: round * times,
    counted: 'yuan',
    under: t`够 | Enough`,
    over: t`不够 | Not enough`,
  };
});

export const estimatingProducts: MathsPoint = {
  id: 'estimating-products',
  name: t`乘法估算 | Estimating products`,
  grade: 3,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'reasoning', 'application'],
  prerequisites: ['mental-multiplication'],
  keyTerms: ['估算', '估一估', '大约', '够吗', '够不够', 'estimate'],
  bigIdea: t`把一个数看成接近的整十、整百数，就能很快算出积大约是多少。
    | Swap a number for the nearest ten or hundred, and you can quickly tell roughly what the product is.`,
  commonQuestions: [
    faq(
      t`为什么要估算，不直接算准？ | Why estimate instead of working it out exactly?`,
      '为什么要估, 算准, 准确, 精确, why estimate, exact',
      t`只想知道大约多少、够不够的时候，估算更快，还能帮你检查得数。
        | When you only need to know roughly, or whether there is enough, it is quicker. It checks your answers too.`,
    ),
    faq(
      t`该往大估还是往小估？ | Should I round up or down?`,
      '往大, 往小, 估大, 估小, round up, round down',
      t`往大估都够，就一定够；往小估都不够，就一定不够。
        | If there is enough after rounding up, there surely is. If there is too little after rounding down, there surely is not.`,
    ),
  ],
  explainBack: {
    ask: t`说说你是怎么估的，估得比实际大还是小？ | How did you estimate, and is it above or below the real product?`,
    keyIdeas: [
      keyIdea(
        t`我把它看成最接近的整十或整百数，再口算。 | I round to the nearest ten or hundred, then multiply.`,
        '看成, 看作, 接近, 整十, 整百, round, nearest, close to',
        t`你把原来的数换成了什么样的数？ | What kind of number did you swap it for?`,
      ),
      keyIdea(
        t`看大了，估出的积就比实际大；看小了，就比实际小。
          | Rounding up makes the estimate bigger, and rounding down makes it smaller.`,
        '比实际, 估大, 估小, 看大, 看小, bigger, smaller, above, below, too high, too low',
        t`准确的积会比你估的多，还是少？ | Will the exact product be more or less than yours?`,
      ),
    ],
    weakReason: t`估算就是随便猜一个数。 | Estimating means guessing any number.`,
  },
  generators: [roughly, morningRun, enoughMoney],
};
