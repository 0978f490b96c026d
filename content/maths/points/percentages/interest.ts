import { choosePlan, findError } from '@/content/maths/frames';
import { allFor, calc, CHILDREN, count, faq, keyIdea, lit, show, skill, story, t, trap } from '@/content/maths/kit';
import type { Figure, MathsPoint, Misconception, Recipe, Sketch, StepSketch } from '@/content/maths/kit';
import { giving, solvedBy } from '@/content/maths/methods';
import { stopsAfterOneStep, wrongBaseForChange } from '@/content/maths/misconceptions';
import { shareStep } from './rates';

const forgetsTheTerm: Misconception = {
  id: 'interest-without-term',
  name: t`漏乘存期 | Leaves out the number of years`,
  errorType: 'method',
  ask: t`年利率算出的，是几年的利息？ | For how long does the yearly rate pay?`,
  habit: t`只用本金乘年利率；那只是一年的利息，还要乘存期。 | The deposit is multiplied by the rate alone. That is a single year’s interest, and must be multiplied by the years.`,
};

const interestForTotal: Misconception = {
  id: 'interest-for-total',
  name: t`分不清利息和本息 | Mixes up the interest and the total`,
  errorType: 'misread',
  ask: t`问的是多得的钱，还是一共取回的钱？ | Are we asked for the extra money, or for all that comes back?`,
  habit: t`把利息和到期取回的钱弄混；取回的钱是本金加利息。 | The interest is confused with the sum paid back, which is the deposit plus the interest.`,
};

function deposit({ random, level }: Recipe) {
  const [money, years, rate] = [
    random.int(1, level(4, 8, 12)) * 1000,
    random.pick([2, 3, 5]),
    random.pick(level([1.5, 2], [1.2, 1.5, 1.8], [1.25, 1.75, 2.25])),
  ];
  const yearly = calc(`${money} × ${rate}%`);
  const steps: StepSketch[] = [
    shareStep(t`存一年的利息是多少元？ | How many yuan of interest does a single year earn?`, money, rate, 'yuan'),
    {
      ask: t`存${years}年，利息一共是多少元？ | How many yuan of interest do ${years} years earn?`,
      ...giving(`${yearly} × ${years}`, 'yuan'),
      nudge: t`每一年的利息都一样多吗？ | Does every year earn the same?`,
      pointer: lit(t`每年都得${yearly}元，再看存期。 | Each year earns ${yearly} yuan. Now look at the term.`, 'row:2'),
    },
  ];
  const figure: Figure = {
    kind: 'table',
    headings: 'left',
    rows: [
      [t`本金 | Deposit`, count(money, 'yuan')],
      [t`年利率 | Yearly rate`, `${rate}%`],
      [t`存期 | Term`, count(years, 'year')],
    ],
  };
  return { money, yearly, steps, figure, sum: `${money} × ${rate}% × ${years}`, earned: calc(`${yearly} × ${years}`) };
}

function earnings(recipe: Recipe): Sketch {
  const { money, yearly, steps, figure, sum, earned } = deposit(recipe);
  return {
    steps,
    figure,
    ...solvedBy([sum], 'yuan'),
    traps: [trap(forgetsTheTerm, yearly), trap(interestForTotal, money + +earned)],
    prompt: t`按这张存单，到期时的利息是多少元？ | How many yuan of simple interest does this deposit earn over its term?`,
    explanation: t`本金乘年利率，再乘存期：${sum} = ${earned}。
      | Multiply the deposit by the yearly rate and by the years: ${sum} = ${earned}.`,
  };
}

const newYearMoney = story('new-year-money', (recipe) => {
  const { money, yearly, steps, figure, sum, earned } = deposit(recipe);
  const child = recipe.random.pick(CHILDREN);
  return {
    prompt: t`妈妈帮${child}把攒下的压岁钱存进银行，存单如表。到期时一共能取回多少元？
      | Mum banks ${child}’s New Year savings at simple interest, as shown. How many yuan come back in all at the end?`,
    figure,
    ...solvedBy([`${money} + ${sum}`], 'yuan'),
    traps: [trap(interestForTotal, earned), trap(forgetsTheTerm, money + +yearly)],
    steps: [
      ...steps,
      {
        ask: t`一共能取回多少元？ | How many yuan come back in all?`,
        sum: `${money} + ${earned}`,
        nudge: t`银行只把利息给你吗？ | Does the bank hand over only the interest?`,
        pointer: lit(t`当初存进去的钱，也还是你的。 | The money that was put in is still yours too.`, 'row:0'),
      },
    ],
    explanation: t`利息是${sum} = ${earned}。连同本金，一共${money + +earned}元。
      | The interest is ${sum} = ${earned}. With the deposit, that makes ${money + +earned} yuan.`,
  };
});

function twoWays({ random, level }: Recipe) {
  const [money, short] = [random.int(1, level(2, 4, 6)) * 10000, random.pick([1, 1.2, 1.5])];
  const long = show(short + random.pick([0.1, 0.2, 0.3]));
  const first = calc(`${money} × ${short}%`);
  const figure: Figure = {
    kind: 'table',
    rows: [
      [t`存期 | Term`, t`年利率 | Yearly rate`],
      [count(1, 'year'), `${short}%`],
      [count(2, 'year'), `${long}%`],
    ],
  };
  return { money, short, first, figure, second: `(${money} + ${first}) × ${short}%`, fixed: `${money} × ${long}% × 2` };
}

const rollOver = skill('roll-over', (recipe) => {
  const { money, short, first, second, figure } = twoWays(recipe);
  return {
    prompt: t`把${money}元先存一年，到期后连本带息再存一年，利率不变。两年一共得利息多少元？
      | ${money} yuan is saved for a year. The deposit and its interest are then saved for another year at the same rate. How many yuan of interest is that in all?`,
    figure,
    ...solvedBy([`${first} + ${second}`], 'yuan'),
    traps: [
      trap(
        wrongBaseForChange,
        +first * 2,
        t`“连本带息”再存，第二年的本金还和第一年一样吗？ | The interest is saved too. Is the second deposit the same as the first?`,
      ),
      trap(stopsAfterOneStep, calc(second)),
    ],
    steps: [
      shareStep(t`第一年的利息是多少元？ | How many yuan does the first year earn?`, money, short, 'yuan'),
      {
        ask: t`第二年的利息是多少元？ | How many yuan does the second year earn?`,
        ...giving(second, 'yuan'),
        traps: [
          trap(
            wrongBaseForChange,
            first,
            t`第一年的利息，后来去哪儿了？ | What happened to the first year's interest?`,
          ),
        ],
        nudge: t`第二次存进去的钱，还是${money}元吗？ | Is the second deposit still ${money} yuan?`,
        pointer: lit(
          t`本金多了${first}元，利率还看这一行。 | The deposit has grown by ${first} yuan, and this row still gives the rate.`,
          'row:1',
        ),
      },
      {
        ask: t`两年一共得利息多少元？ | How many yuan of interest is that in all?`,
        sum: `${first} + ${calc(second)}`,
        nudge: t`问的是利息，要不要算上本金？ | We want the interest. Does the deposit count?`,
        pointer: t`把前两步的结果合起来。 | Put your last results together.`,
      },
    ],
    explanation: t`第一年得${first}元，第二年得${second} = ${calc(second)}元，共${calc(`${first} + ${second}`)}元。
      | The first year earns ${first} yuan and the second ${second} = ${calc(second)}, making ${calc(`${first} + ${second}`)}.`,
  };
});

const bondsOrBank = story('bonds-or-bank', ({ random, level }) => {
  const [money, years, bank, gap] = [
    random.int(1, level(2, 5, 8)) * 10000,
    random.pick([3, 5]),
    random.pick([1.3, 1.5, 1.75]),
    random.pick([0.2, 0.3, 0.4]),
  ];
  const bond = show(bank + gap);
  const extra = calc(`${money} × ${gap}%`);
  return {
    prompt: t`奶奶有${money}元，打算存${years}年。按表里的利率，买国债比存定期多得利息多少元？
      | Grandma will put ${money} yuan away for ${years} years at simple interest. How many yuan more do the bonds earn than the bank?`,
    figure: {
      kind: 'table',
      rows: [
        [t`方式 | Where`, t`年利率 | Yearly rate`],
        [t`定期 | Bank`, `${bank}%`],
        [t`国债 | Bonds`, `${bond}%`],
      ],
    },
    ...solvedBy(
      [
        `${money} × (${bond}% - ${bank}%) × ${years}`,
        `${money} × ${bond}% × ${years} - ${money} × ${bank}% × ${years}`,
      ],
      'yuan',
    ),
    traps: [trap(forgetsTheTerm, extra)],
    steps: [
      {
        ask: t`国债每年多得多少元？ | How many yuan more do the bonds earn each year?`,
        ...giving(`${money} × (${bond}% - ${bank}%)`, 'yuan'),
        nudge: t`本金一样，差别出在哪里？ | The deposit is the same. Where does the difference come from?`,
        pointer: lit(t`先看两个年利率相差多少。 | First find the gap between the rates.`, 'column:1'),
      },
      {
        ask: t`${years}年一共多得多少元？ | How many yuan more is that over ${years} years?`,
        sum: `${extra} × ${years}`,
        nudge: t`刚才算的是几年的差？ | For how long was the gap that you just found?`,
        pointer: t`每一年都多${extra}元。 | Every year brings ${extra} yuan more.`,
      },
    ],
    explanation: t`年利率高${gap}%，每年多${extra}元，${years}年多${+extra * years}元。
      | The rate is ${gap}% higher, which is ${extra} yuan a year and ${+extra * years} yuan in ${years} years.`,
  };
});

const bestWay = choosePlan('best-way', (recipe) => {
  const { money, first, second, fixed, figure } = twoWays(recipe);
  return {
    prompt: t`${money}元要存两年。可以直接存两年期；也可以先存一年，再连本带息存一年。利率不变，哪种利息多？
      | ${money} yuan can be saved for a fixed 2 years at simple interest, or for a year and then again with its interest. If rates stay the same, which earns more?`,
    figure,
    counted: 'yuan',
    best: 'most',
    plans: [
      {
        name: t`存两年期 | The fixed term`,
        sum: fixed,
        traps: [trap(forgetsTheTerm, +calc(fixed) / 2)],
        lights: ['row:2'],
        ask: t`直接存两年期，利息是多少元？ | How many yuan does the fixed term earn?`,
        nudge: t`年利率只管一年，别忘了存期。 | The rate is for a single year, so remember the term.`,
      },
      {
        name: t`分两次存 | Saving again`,
        sum: `${first} + ${second}`,
        lights: ['row:1'],
        ask: t`分两次存，两年的利息共多少元？ | How many yuan does saving again earn over both years?`,
        nudge: t`第二年的本金里，多了什么？ | What has been added to the deposit in the second year?`,
      },
    ],
  };
});

export const interest: MathsPoint = {
  id: 'interest',
  name: t`利率 | Interest`,
  grade: 6,
  theme: 'quantityRelationships',
  competencies: ['application', 'modelAwareness'],
  prerequisites: ['percent-of-a-number'],
  focuses: ['interest', 'plans'],
  keyTerms: ['利率', '利息', '本金', '存期', 'interest'],
  bigIdea: t`本金乘年利率是一年的利息，再乘存期是全部利息。到期取回的是本金加利息。
    | The deposit times the yearly rate is a year’s interest. Multiply by the years for all of it; the deposit comes back too.`,
  commonQuestions: [
    faq(
      t`银行为什么要给利息？ | Why does a bank pay interest?`,
      '银行, 为什么要, bank',
      t`银行把存款借给需要的人使用，所以要付给存钱的人一些报酬。
        | It lends the money to people who need it, and so pays savers for its use.`,
    ),
    faq(
      t`利息还会再生利息吗？ | Does interest earn interest too?`,
      '再生, 利滚利, earn interest, compound',
      t`一个存期里不会。到期后把利息也存进去，它才成为新本金的一部分。
        | Not within a term. Only if you save it again does it become part of a new deposit.`,
    ),
  ],
  explainBack: {
    ask: t`利息的多少和哪些量有关？你是怎么算的？ | What does the interest depend on, and how did you find it?`,
    keyIdeas: [
      keyIdea(
        t`先用本金乘年利率，再看存了几年。 | I multiply the deposit by the yearly rate, then count the years.`,
        '本金, 存期, 几年, 每年, deposit, years, each year',
        t`一年的利息怎么求？然后呢？ | How do you find a single year’s interest? What then?`,
      ),
    ],
    weakReason: t`本金乘利率就是全部的利息。 | The deposit times the rate is all the interest.`,
  },
  misconceptions: [forgetsTheTerm, interestForTotal],
  generators: [
    ...allFor(['interest'], skill('earnings', earnings), newYearMoney, findError('check-a-friend', earnings)),
    ...allFor(['plans'], rollOver, bondsOrBank, bestWay),
  ],
};
