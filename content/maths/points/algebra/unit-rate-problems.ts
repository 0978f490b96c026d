import { meaningOfStep } from '@/content/maths/frames';
import {
  allFor,
  calc,
  capital,
  CHILDREN,
  faq,
  gcd,
  howMany,
  keyIdea,
  lit,
  noun,
  PAGE,
  pairWhere,
  PERSON,
  ROW,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, Counted, MathsPoint, Misconception, Recipe, StepSketch, Working } from '@/content/maths/kit';
import { giving, solvedBy } from '@/content/maths/methods';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';

const skipsTheUnit: Misconception = {
  id: 'skips-finding-one',
  name: t`把几份的量当成一份 | Takes the amount for several as the amount for each`,
  errorType: 'misread',
  ask: t`这个数是一份的，还是好几份合起来的？ | Is that number for each, or for several together?`,
  habit: t`直接用总数乘新的份数；要先求出一份是多少。 | The total is multiplied by the new count. The amount for each must be found first.`,
};

function steadyRate({ random, level }: Recipe, thing: Bilingual, measured: Bilingual, counted: Counted) {
  const [few, many] = pairWhere(random, [2, 5], [4, 9], (a, b) => b > a && b % a > 0);
  const each = random.int(level(4, 8, 12), level(9, 15, 24));
  const [given, wanted] = [few * each, many * each];
  const finding: StepSketch = {
    ask: t`先求一份：每${thing}是${howMany(counted)}？ | Start with a single ${thing}. ${capital(howMany(counted))} is that?`,
    ...giving(`${given} ÷ ${few}`, counted),
    traps: [trap(skipsTheUnit, given)],
    nudge: t`数量变了，什么没有变？ | The number changes. What stays the same?`,
    pointer: lit(t`${given}平均分成了${few}段。 | ${given} is shared into ${few} pieces.`, 'bar:0'),
  };
  const working: Working = {
    figure: {
      kind: 'barModel',
      bars: [
        { segments: [{ size: few, pieces: few, label: `${given}` }] },
        { segments: [{ size: many, pieces: many, label: '?' }] },
      ],
    },
    ...solvedBy([`${given} ÷ ${few} × ${many}`], counted),
    traps: [trap(skipsTheUnit, given * many), trap(stopsAfterOneStep, each)],
    steps: [
      finding,
      {
        ask: t`这样的${many}份，${measured}是多少？ | What is the ${measured} for ${many} of them?`,
        sum: `${each} × ${many}`,
        nudge: t`知道了一份，怎样求几份？ | You know a single part. How do you find several?`,
        pointer: lit(t`每一小段都是${each}。 | Every piece is ${each}.`, 'bar:1'),
      },
    ],
    explanation: t`每份不变。先求一份：${given} ÷ ${few} = ${each}；再求${many}份：${each} × ${many} = ${wanted}。
      | Each part stays the same. ${given} ÷ ${few} = ${each}, and then ${each} × ${many} = ${wanted}.`,
  };
  return { few, many, given, finding, working };
}

function notebooks(recipe: Recipe) {
  const drawn = steadyRate(recipe, t`本 | notebook`, t`总价 | cost`, 'yuan');
  return {
    ...drawn,
    prompt: t`${drawn.few}本笔记本${drawn.given}元。买${drawn.many}本同样的要多少元？
      | ${drawn.few} notebooks cost ${drawn.given} yuan. How many yuan do ${drawn.many} of them cost?`,
  };
}

const findMany = skill('find-many', (recipe) => {
  const { working, prompt } = notebooks(recipe);
  return { ...working, prompt };
});

const reading = story('reading', (recipe) => {
  const { few, many, given, finding } = steadyRate(recipe, t`天 | day`, t`页数 | number of pages`, PAGE);
  const [each, child] = [given / few, recipe.random.pick(CHILDREN)];
  return {
    prompt: t`${child}${few}天读了${given}页。照这样，读完一本${each * many}页的书一共要几天？
      | ${child} reads ${given} pages in ${few} days. At that rate, how many days does a whole book of ${each * many} pages take?`,
    figure: {
      kind: 'barModel',
      bars: [
        { segments: [{ size: few, pieces: few, label: `${given}` }] },
        { segments: [{ size: many, label: `${each * many}` }] },
      ],
    },
    ...solvedBy([`${each * many} ÷ (${given} ÷ ${few})`], 'day'),
    traps: [trap(stopsAfterOneStep, each)],
    steps: [
      finding,
      {
        ask: t`读${each * many}页要几天？ | How many days do ${each * many} pages take?`,
        sum: `${each * many} ÷ ${each}`,
        nudge: t`这次要求的是总数，还是份数？ | This time, do we want a total, or a number of parts?`,
        pointer: lit(t`这一条里，有几个${each}？ | How many lots of ${each} fit into this bar?`, 'bar:1'),
      },
    ],
    explanation: t`先求每天读的：${given} ÷ ${few} = ${each}；再求天数：${each * many} ÷ ${each} = ${many}。
      | Each day is ${given} ÷ ${few} = ${each} pages, so the book takes ${each * many} ÷ ${each} = ${many} days.`,
  };
});

function sameTotal({ random, level }: Recipe, headings: [Bilingual, Bilingual], totalIn: Counted, counted: Counted) {
  const [each, next] = pairWhere(random, [3, 9], [3, 9], (a, b) => a !== b && gcd(a, b) > 1);
  const lots = (next / gcd(each, next)) * random.int(2, level(3, 5, 8));
  const all = each * lots;
  const finding: StepSketch = {
    ask: t`先求总数：一共是${howMany(totalIn)}？ | Find the total first. ${capital(howMany(totalIn))} are there?`,
    ...giving(`${each} × ${lots}`, totalIn),
    nudge: t`分法变了，什么没有变？ | The sharing changes. What stays the same?`,
    pointer: lit(t`这一行的两个数都知道。 | Both numbers in this row are known.`, 'row:1'),
  };
  const working: Working = {
    figure: { kind: 'table', rows: [headings, [each, lots], [next, '?']] },
    ...solvedBy([`${each} × ${lots} ÷ ${next}`], counted),
    traps: [trap(stopsAfterOneStep, all)],
    steps: [
      finding,
      {
        ask: t`总数不变，每份变成${next}，能分成几份？ | The total is the same. How many lots of ${next} does it make?`,
        sum: `${all} ÷ ${next}`,
        nudge: t`每份${next > each ? '多' : '少'}了，份数会怎样变？
          | Each lot is ${next > each ? 'bigger' : 'smaller'}. What happens to the number of lots?`,
        pointer: lit(t`看${all}里有几个${next}。 | See how many ${next}s are in ${all}.`, 'row:2'),
      },
    ],
    explanation: t`总数不变。先求总数：${each} × ${lots} = ${all}；再重新分：${all} ÷ ${next} = ${all / next}。
      | The total stays the same. ${each} × ${lots} = ${all}, and then ${all} ÷ ${next} = ${all / next}.`,
  };
  return { each, next, lots, finding, working };
}

function rows(recipe: Recipe) {
  const drawn = sameTotal(recipe, [t`每行人数 | In a row`, t`行数 | Rows`], PERSON, ROW);
  return {
    ...drawn,
    prompt: t`同学们排队，每行${drawn.each}人，正好排${drawn.lots}行。改成每行${drawn.next}人，能排几行？
      | Some pupils stand in ${drawn.lots} rows of ${drawn.each}. How many rows of ${drawn.next} can they make?`,
  };
}

const regroup = skill('regroup', (recipe) => {
  const { working, prompt } = rows(recipe);
  return { ...working, prompt };
});

const bowls = story('bowls', (recipe) => {
  const { each, next, lots, working } = sameTotal(
    recipe,
    [t`单价/元 | Yuan each`, t`个数 | Bowls`],
    'yuan',
    noun('个', '碗', 'bowl'),
  );
  return {
    ...working,
    prompt: t`妈妈带的钱，正好能买${lots}个${each}元的碗。如果改买${next}元一个的，能买几个？
      | Mum has just enough for ${lots} bowls at ${each} yuan each. How many could she buy at ${next} yuan each?`,
  };
});

const firstStep = meaningOfStep('first-step', (recipe) => {
  const isUnit = recipe.focus === 'unit-first';
  const { prompt, finding, working } = isUnit ? notebooks(recipe) : rows(recipe);
  const [right, ...wrong] = isUnit
    ? ([
        t`每本的价钱 | The price of each notebook`,
        t`一共要付的钱 | The cost of them all`,
        t`能买的本数 | The number of notebooks`,
      ] as const)
    : ([
        t`总人数 | The number of pupils`,
        t`现在的行数 | The new number of rows`,
        t`现在每行的人数 | The pupils in each new row`,
      ] as const);
  const subject = finding.sum ?? '';
  return {
    scene: sentences(prompt, t`第一步算${subject}。 | The first step is ${subject}.`),
    subject,
    figure: working.figure,
    right,
    wrong,
    explanation: working.explanation,
    steps: [{ ...finding, answer: calc(subject), ask: t`先算一算，${subject}得多少？ | First, what is ${subject}?` }],
    pointer: t`给这个得数配上单位，放回题里说一说。 | Give that result a unit, and say it as part of the story.`,
  };
});

export const unitRateProblems: MathsPoint = {
  id: 'unit-rate-problems',
  name: t`归一、归总问题 | Finding one first, or the total first`,
  grade: 3,
  theme: 'quantityRelationships',
  competencies: ['modelAwareness', 'application'],
  prerequisites: ['two-step-problems'],
  focuses: ['unit-first', 'total-first'],
  keyTerms: ['照这样计算', '照这样', '归一', '归总', 'at that rate'],
  bigIdea: t`先找不变的量：每份不变，就先求一份；总数不变，就先求总数。
    | Look for what stays the same. If it is each part, find a single part first. If it is the total, find the total first.`,
  commonQuestions: [
    faq(
      t`“照这样”是什么意思？ | What does “at that rate” mean?`,
      '照这样, rate',
      t`意思是每一份的多少不变，和前面一样。 | It means that the amount for each stays just as it was.`,
    ),
    faq(
      t`怎么知道先乘还是先除？ | Do I multiply or divide first?`,
      '先乘, 先除, multiply, divide',
      t`要先求一份，就先除；要先求总数，就先乘。画图或列表能帮你看清。
        | To find a single part, divide first. To find the total, multiply first. A bar or a table helps you see which.`,
    ),
  ],
  explainBack: {
    ask: t`你先求了什么？为什么？ | What did you find first, and why?`,
    keyIdeas: [
      keyIdea(
        t`先求不变的量：一份是多少，或者总数是多少。 | I find what stays the same: each part, or the total.`,
        '不变, 一份, 每, 总数, 一共, same, each, total',
        t`前后两种情况里，什么是一样的？ | What is alike in both cases?`,
      ),
    ],
    weakReason: t`把题里的数按顺序算一遍。 | I work through the numbers in the order they come.`,
  },
  misconceptions: [skipsTheUnit],
  generators: [...allFor(['unit-first'], findMany, reading), ...allFor(['total-first'], regroup, bowls), firstStep],
};
