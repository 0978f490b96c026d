import { estimateAndDecide } from '@/content/maths/frames';
import { about, allFor, CHILDREN, faq, keyIdea, pairWhere, skill, story, t } from '@/content/maths/kit';
import type { MathsPoint, Recipe, Working } from '@/content/maths/kit';
import { onBoard, roundingStep, type PlusOrMinus } from '@/content/maths/methods';
import type { UnitId } from '@/shared/units';
import { mentalPractice } from './number-stories';
import { equation, resultOf, SIGNS, written, type Sum } from './sums';

function sum({ random, focus, level }: Recipe): Sum {
  const operator = random.pick(SIGNS);
  const crosses = focus === 'regrouping';
  const unit = random.pick(crosses ? level([10], [10, 100], [100]) : level([100], [100, 1000], [1000]));
  const [part, rest] = pairWhere(random, [2, 9], [2, 9], (a, b) => (crosses ? a + b > 10 : a + b < 10));
  return [(operator === '+' ? rest : part + rest) * unit, operator, part * unit];
}

const toHundred = (number: number) => Math.round(number / 100) * 100;

function nearHundreds({ random, level }: Recipe, operator: PlusOrMinus, side?: number): Sum {
  const [a, b] = pairWhere(random, [3, level(5, 6, 7)], [2, 4], (first, second) => first > second + 1);
  const near = (hundreds: number) => hundreds * 100 + random.int(2, level(6, 12, 18)) * (side ?? random.pick([1, -1]));
  return [near(a), operator, near(b)];
}

const rounded = ([a, operator, b]: Sum): Sum => [toHundred(a), operator, toHundred(b)];

const SLACK = 40;

function byHundreds(exact: Sum, unit?: UnitId): Working {
  const estimate = resultOf(rounded(exact));
  return {
    answer: about(estimate, estimate - SLACK, estimate + SLACK, unit),
    steps: [
      ...[exact[0], exact[2]].map((number) => roundingStep({ exact: number, round: toHundred(number), step: 100 })),
      {
        ask: t`${written(exact)}大约是多少？ | About how much is ${written(exact)}?`,
        figure: onBoard(written(exact), `≈ ${written(rounded(exact))}`),
        sum: written(exact),
        nudge: t`用刚才的两个整百数来算。 | Use the hundreds you have just found.`,
        pointer: t`口算${written(rounded(exact))}。 | Work out ${written(rounded(exact))} in your head.`,
      },
    ],
    explanation: t`把两个数看成接近的整百数，${equation(rounded(exact))}，所以大约是${estimate}。
      | Using the nearest hundreds, ${equation(rounded(exact))}, so it is about ${estimate}.`,
  };
}

const roughly = skill('roughly', (recipe) => {
  const exact = nearHundreds(recipe, recipe.random.pick(SIGNS));
  return {
    ...byHundreds(exact),
    prompt: t`估一估，${written(exact)}大约是多少？ | Estimate. About how much is ${written(exact)}?`,
  };
});

const walk = story('walk-to-school', (recipe) => {
  const [exact, child] = [nearHundreds(recipe, '+'), recipe.random.pick(CHILDREN)];
  return {
    ...byHundreds(exact, 'm'),
    prompt: t`${child}从家走${exact[0]}米到书店，再走${exact[2]}米到学校。大约一共走了多少米？
      | ${child} walks ${exact[0]} m to the bookshop, then ${exact[2]} m to school. About how many metres is that?`,
  };
});

const enough = estimateAndDecide('enough-money', (recipe) => {
  const exact = nearHundreds(recipe, '+', recipe.random.pick([1, -1]));
  const limit = resultOf(rounded(exact));
  return {
    prompt: t`书桌${exact[0]}元，椅子${exact[2]}元。妈妈带${limit}元，买这两样够吗？
      | A desk costs ${exact[0]} yuan and a chair ${exact[2]} yuan. Is ${limit} yuan enough for both?`,
    sum: written(exact),
    rounded: written(rounded(exact)),
    limit,
    counted: 'yuan',
    under: t`够 | Enough`,
    over: t`不够 | Not enough`,
  };
});

export const addingHundreds: MathsPoint = {
  id: 'adding-hundreds',
  name: t`整百、整千数加减和估算 | Hundreds, thousands and estimating`,
  grade: 2,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'numberSense'],
  prerequisites: ['numbers-to-1000', 'adding-tens'],
  focuses: ['whole', 'regrouping', 'estimating'],
  keyTerms: ['整百数', '整千数', '个百加', '个千加', 'whole hundreds'],
  bigIdea: t`把数看成几个十、几个百、几个千，就和20以内的加减法一样好算。
    | Count in tens, hundreds or thousands, and big sums are as easy as sums within 20.`,
  commonQuestions: [
    faq(
      t`十几个百怎么写？ | How do I write more than ten hundreds?`,
      '十几个, 怎么写, more than ten, write',
      t`10个百是一千，十几个百就是一千几百。 | Ten hundreds make a thousand, so it is a thousand and some hundreds.`,
    ),
    faq(
      t`什么时候可以估算？ | When may I estimate?`,
      '估, estimate',
      t`只问大约多少、够不够的时候。真要付钱，就得算准。
        | When you need only a rough size, or whether there is enough. To pay, you must be exact.`,
    ),
  ],
  explainBack: {
    ask: t`这么大的数，你是怎么很快算出来的？ | How did you handle such big numbers so quickly?`,
    keyIdeas: [
      keyIdea(
        t`把它们看成几个十、几个百或几个千来算。 | I think of them as so many tens, hundreds or thousands.`,
        '个十, 个百, 个千, 整百, 看成, tens, hundred, thousand, round',
        t`你把每个数看成了什么？ | How did you think of each number?`,
      ),
    ],
    weakReason: t`把所有的0都写在得数后面。 | I put all the zeros on the end of the answer.`,
  },
  generators: [
    ...allFor(['whole', 'regrouping'], ...mentalPractice(sum)),
    ...allFor(['estimating'], roughly, walk, enough),
  ],
};
