import { estimateAndDecide, explainMethod, severalMethods } from '@/content/maths/frames';
import {
  about,
  BOX,
  choice,
  count,
  digitAt,
  faq,
  inPlace,
  keyIdea,
  lit,
  onlyFor,
  pairWhere,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Recipe, Sketch, Working } from '@/content/maths/kit';
import { calculate, mentalQuotient } from '@/content/maths/methods';
import { distributesToOneTerm, faceValue, noZeroEndingQuotient } from '@/content/maths/misconceptions';
import { endZeros } from '@/content/maths/written/digits';
import { takesAwayOnce } from './misconceptions';
import { divisionStory } from './sharing-tales';

function numbers({ random, focus, level }: Recipe): [all: number, by: number] {
  const most = level(4, 6, 9);
  if (focus === 'hundreds' || focus === 'estimating') {
    const [by, digit] = pairWhere(random, [2, most], [2, 9], (a, b) => focus === 'hundreds' || a * b > 10);
    return [by * digit * (by * digit < 10 ? 100 : 10), by];
  }
  return pairWhere(random, [20, 99], [2, most], (all, by) => {
    if (all % by > 0 || all < by * 10) return false;
    const tensShare = digitAt(all, 1) % by === 0;
    if (focus === 'regrouping') return !tensShare;
    return tensShare && (all % 10 === 0) === (focus === 'tens');
  });
}

function inYourHead(recipe: Recipe): Sketch {
  const [all, by] = numbers(recipe);
  return {
    ...calculate(mentalQuotient(all, by), t`口算 | Work it out in your head`),
    figure: { kind: 'blocks', rows: [all], sticks: all < 100 },
  };
}

function nearRound(recipe: Recipe) {
  const [round, by] = numbers(recipe);
  return { round, by, all: round + recipe.random.pick([-3, -2, -1, 1, 2, 3]), estimate: round / by };
}

function estimating({ all, by, round, estimate }: ReturnType<typeof nearRound>): Working {
  return {
    answer: about(estimate, estimate - 2, estimate + 2),
    routes: [`${round} ÷ ${by}`],
    traps: [trap(noZeroEndingQuotient, estimate / 10)],
    steps: [
      {
        ask: t`把${all}看成多少，既接近，除以${by}又好算？ | Which number is close to ${all} and easy to divide by ${by}?`,
        answer: choice(round, round + by * 10, round - by * 10),
        writes: `${all} ≈ ${round}`,
        nudge: t`估算时，数不能改得太多。 | An estimate should not move the number far.`,
        pointer: t`哪个数和${all}相差最少？ | Which differs least from ${all}?`,
      },
      {
        ask: t`${all} ÷ ${by}大约是多少？ | About how much is ${all} ÷ ${by}?`,
        writes: `${all} ÷ ${by} ≈ ${estimate}`,
        nudge: t`${round}是几个十？ | How many tens are in ${round}?`,
        pointer: t`把${inPlace(round / 10, 1)}平均分成${by}份。 | Share ${inPlace(round / 10, 1)} into ${by} equal parts.`,
      },
    ],
    explanation: t`${all}接近${round}，${round} ÷ ${by} = ${estimate}，所以大约是${estimate}。 | ${all} is close to ${round}, and ${round} ÷ ${by} = ${estimate}. So it is about ${estimate}.`,
  };
}

const estimateIt = skill('estimate', (recipe) => {
  const near = nearRound(recipe);
  return {
    ...estimating(near),
    prompt: t`估一估，${near.all} ÷ ${near.by}大约是多少？得数取整十数。 | Estimate ${near.all} ÷ ${near.by} to the nearest ten.`,
  };
});

const cycleTour = story('cycle-tour', (recipe) => {
  const near = nearRound(recipe);
  return {
    ...estimating(near),
    prompt: t`叔叔骑车旅行，${near.by}天骑了${near.all}千米。平均每天大约骑多少千米？得数取整十数。
      | Uncle cycles ${near.all} km in ${near.by} days. To the nearest ten, about how many kilometres is that a day?`,
    figure: {
      kind: 'barModel',
      bars: [{ segments: [{ size: near.all, pieces: near.by }], total: count(near.all, 'km') }],
    },
  };
});

const enoughBoxes = estimateAndDecide('enough-boxes', (recipe) => {
  const { all, by, round, estimate } = nearRound(recipe);
  return {
    prompt: t`有${all}个桃子，每盒装${by}个。${estimate}个盒子够装吗？ | ${all} peaches go in boxes of ${by}. Will ${estimate} boxes be enough?`,
    sum: `${all} ÷ ${by}`,
    rounded: `${round} ÷ ${by}`,
    limit: estimate,
    counted: BOX,
    under: t`够 | Enough`,
    over: t`不够 | Not enough`,
  };
});

const whyItWorks = explainMethod('why-it-works', (recipe) => {
  const [all, by] = numbers(recipe);
  const place = endZeros(all / by);
  const units = all / 10 ** place;
  const sharing = (unit: number) =>
    t`分的是${inPlace(units, unit)}，每份${inPlace(units / by, unit)} | We share ${inPlace(units, unit)}, and each part gets ${inPlace(units / by, unit)}`;
  return {
    scene: t`算${all} ÷ ${by}，可以先想${units} ÷ ${by}。 | To find ${all} ÷ ${by}, we can start from ${units} ÷ ${by}.`,
    figure: { kind: 'blocks', rows: [all] },
    right: sharing(place),
    wrong: [trap(noZeroEndingQuotient, sharing(0)), t`0表示没有，可以不管它 | A 0 means nothing, so it can be ignored`],
    steps: mentalQuotient(all, by).steps.slice(0, 1),
    pointer: t`这里的${units}，数的是什么？ | What does the ${units} count here?`,
    explanation: t`${sharing(place)}，也就是${all / by}。 | ${sharing(place)}, which is ${all / by}.`,
  };
});

const splitIt = severalMethods('split-it', (recipe) => {
  const [all, by] = numbers(recipe);
  const small = all % (by * 10);
  const [first, second] = [`${all - small} ÷ ${by}`, `${small} ÷ ${by}`];
  return {
    subject: `${all} ÷ ${by}`,
    scene: t`把${all}根小棒平均分成${by}份，一根一根分太慢了。 | Dealing ${all} sticks into ${by} equal heaps, stick by stick, is slow.`,
    figure: { kind: 'blocks', rows: [all], sticks: true },
    right: `${first} + ${second}`,
    wrong: [
      trap(
        distributesToOneTerm,
        `${first} + ${small}`,
        t`拆出的两部分，都平均分了吗？ | Has each of the parts been shared out?`,
      ),
      trap(faceValue, `${(all - small) / 10} ÷ ${by} + ${second}`),
      `${first} - ${second}`,
    ],
    steps: [
      {
        ask: t`先不拆捆，每份分到同样多的整捆，最多分掉多少根？ | Share whole bundles equally first, without untying any. How many sticks can that use?`,
        answer: all - small,
        writes: `${all} = ${all - small} + ${small}`,
        nudge: t`每份能分到几捆？ | How many bundles can each heap get?`,
        pointer: lit(
          t`${by}捆${by}捆地拿，再算是多少根。 | Take bundles ${by} at a time, then count their sticks.`,
          'tens',
        ),
      },
    ],
    pointer: t`剩下的${small}根也要平均分。 | The other ${small} must be shared too.`,
    explanation: mentalQuotient(all, by).explanation,
  };
});

const EXACT = ['tens', 'two-digit', 'hundreds', 'regrouping'];

export const mentalDivision: MathsPoint = {
  id: 'mental-division',
  name: t`口算除法 | Dividing in your head`,
  grade: 3,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'numberSense'],
  prerequisites: ['dividing-with-tables-to-9'],
  focuses: [...EXACT, 'estimating'],
  keyTerms: ['口算除法', '个十除以', '平均每天大约', 'divide mentally'],
  bigIdea: t`把大数看成几个十、几个百，或者拆成好分的两部分，就能用口诀来除。 | See a big number as tens or hundreds, or split it into easy parts. Then the tables will divide it.`,
  commonQuestions: [
    faq(
      t`商的末尾为什么有0？ | Why does the quotient end in a zero?`,
      '末尾, 添0, zero',
      t`分的是几个十，每份得到的也是几个十，所以个位写0。 | When you share tens, each part gets tens, so a 0 holds the last place.`,
    ),
    faq(
      t`被除数怎么拆才好算？ | How should I split the number?`,
      '怎么拆, 分成, split',
      t`先拿出正好能分完的整十数，再分剩下的。 | Take out as many tens as will share exactly, then share the rest.`,
    ),
  ],
  explainBack: {
    ask: t`这么大的数，你是怎样用口诀算的？ | How did the tables help with such a big number?`,
    keyIdeas: [
      keyIdea(
        t`把它看成几个十或几个百，先分整的。 | I see it as tens or hundreds, and share those first.`,
        '个十, 个百, 整十, 拆, 看成, tens, hundreds, split',
        t`你最先分的是什么？ | What did you share first?`,
      ),
    ],
    weakReason: t`只除第一个数字，后面的照抄。 | I divide the first digit and copy the rest.`,
  },
  misconceptions: [takesAwayOnce],
  generators: [
    onlyFor(EXACT, skill('in-your-head', inYourHead)),
    onlyFor(
      EXACT,
      story('share-out', (recipe) => divisionStory(recipe.random, numbers(recipe), mentalQuotient)),
    ),
    onlyFor(['tens', 'hundreds'], whyItWorks),
    onlyFor(['two-digit', 'regrouping'], splitIt),
    onlyFor(['estimating'], estimateIt),
    onlyFor(['estimating'], cycleTour),
    onlyFor(['estimating'], enoughBoxes),
  ],
};
