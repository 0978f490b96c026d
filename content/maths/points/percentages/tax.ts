import { poseProblem } from '@/content/maths/frames';
import { choice, faq, keyIdea, lit, nth, sentences, skill, story, t, trap } from '@/content/maths/kit';
import type { Figure, MathsPoint, Misconception, Recipe, StepSketch } from '@/content/maths/kit';
import { giving, percent, portionBar, solvedBy } from '@/content/maths/methods';
import { multipliesToFindWhole, wrongBaseForChange } from '@/content/maths/misconceptions';
import { percentStep, shareStep, wholeStep } from './rates';

const taxesEverything: Misconception = {
  id: 'taxes-the-free-part',
  name: t`免税部分也算了税 | Taxes the tax-free part too`,
  errorType: 'misread',
  ask: t`全部收入都要缴税吗？ | Is all of the income taxed?`,
  habit: t`直接用全部收入乘税率；要先扣除不用缴税的部分。 | The rate is applied to all the income. The tax-free part must come off first.`,
};

const ALLOWANCE = 5000;

const shopTax = skill('shop-tax', ({ random, level }) => {
  const [income, rate] = [random.int(12, 60) * 10000, random.pick([3, 5, 6])];
  const paid = (income * rate) / 100;
  const cases = [
    {
      sum: `${income} × ${rate}%`,
      step: shareStep(t`应缴税多少元？ | How many yuan is the tax?`, income, rate, 'yuan'),
      given: t`一家商店应纳税的收入是${income}元，税率是${rate}%。 | A shop has ${income} yuan of taxable income, taxed at ${rate}%.`,
      labels: [`${income}`, '?'],
    },
    {
      sum: `${paid} ÷ ${income}`,
      step: percentStep(t`税率是多少？ | What is the tax rate?`, paid, income),
      given: t`一家商店应纳税的收入是${income}元，缴税${paid}元。 | A shop pays ${paid} yuan of tax on ${income} yuan of taxable income.`,
      labels: [`${income}`, `${paid}`],
    },
    {
      sum: `${paid} ÷ ${rate}%`,
      step: wholeStep(t`应纳税的收入是多少元？ | How many yuan is its taxable income?`, paid, rate, 'yuan'),
      given: t`一家商店按${rate}%的税率缴税${paid}元。 | A shop pays ${paid} yuan of tax at a rate of ${rate}%.`,
      labels: ['?', `${paid}`],
    },
  ];
  const { sum, step, given, labels } = random.pick(cases.slice(0, level(1, 2, 3)));
  const isRate = !sum.includes('%');
  const solved = isRate ? solvedBy([sum], undefined, 'percent') : solvedBy([sum], 'yuan');
  return {
    prompt: sentences(given, step.ask),
    figure: portionBar(percent(rate), nth(labels, 0), nth(labels, 1)),
    ...solved,
    traps: [labels[0] === '?' && trap(multipliesToFindWhole, (paid * rate) / 100)],
    steps: [
      {
        ask: t`收入、税率和税额，有什么关系？ | How are income, rate and tax related?`,
        answer: choice(
          t`收入 × 税率 = 税额 | income × rate = tax`,
          trap(
            wrongBaseForChange,
            t`税额 × 税率 = 收入 | tax × rate = income`,
            t`税额和收入，哪个是另一个的一部分？ | Of the tax and the income, which is a part of the other?`,
          ),
          t`收入 - 税率 = 税额 | income - rate = tax`,
        ),
        nudge: t`税率是把谁看作单位“1”的？ | Which amount is the whole for the rate?`,
        pointer: lit(
          t`缴的税只是整条线段里的一小段。 | The tax is only a small piece of the whole bar.`,
          'segment:0,0',
        ),
      },
      step,
    ],
    explanation: t`收入乘税率等于税额，所以${sum} = ${solved.answer.value}。
      | Income times the rate gives the tax, so ${sum} = ${solved.answer.value}.`,
  };
});

function wages({ random }: Recipe) {
  const taxed = random.int(8, 29) * 100;
  const pay = ALLOWANCE + taxed;
  const figure: Figure = {
    kind: 'barModel',
    bars: [{ segments: [{ size: ALLOWANCE, label: `${ALLOWANCE}`, tint: 'grey' }, { size: taxed }], total: `${pay}` }],
  };
  const finding: StepSketch = {
    ask: t`工资里有多少元需要缴税？ | How many yuan of the pay are taxed?`,
    ...giving(`${pay} - ${ALLOWANCE}`, 'yuan'),
    traps: [trap(taxesEverything, pay)],
    nudge: t`哪一部分不用缴税？ | Which part is free of tax?`,
    pointer: lit(t`只看超过${ALLOWANCE}元的这一段。 | Look only at the piece above ${ALLOWANCE} yuan.`, 'segment:0,1'),
  };
  return {
    pay,
    taxed,
    figure,
    finding,
    due: (taxed * 3) / 100,
    sum: `(${pay} - ${ALLOWANCE}) × 3%`,
    scene: t`妈妈的月工资是${pay}元，其中${ALLOWANCE}元免税，其余按3%缴个人所得税。
      | Mum earns ${pay} yuan a month. The first ${ALLOWANCE} yuan is tax-free, and the rest is taxed at 3%.`,
  };
}

const payslip = story('payslip', (recipe) => {
  const { pay, taxed, figure, finding, due, sum, scene } = wages(recipe);
  const ask = t`她应缴税多少元？ | How many yuan of tax does she pay?`;
  return {
    prompt: sentences(scene, ask),
    figure,
    ...solvedBy([sum], 'yuan'),
    traps: [trap(taxesEverything, (pay * 3) / 100)],
    steps: [finding, shareStep(ask, taxed, 3, 'yuan')],
    explanation: t`只有超出的${taxed}元要缴税：${sum} = ${due}。 | Only the ${taxed} yuan above the allowance is taxed: ${sum} = ${due}.`,
  };
});

const whichQuestion = poseProblem('which-question', (recipe) => {
  const { pay, taxed, figure, finding, due, sum, scene } = wages(recipe);
  const questions = [
    { subject: sum, right: t`每月缴税多少元？ | What is her tax each month?` },
    { subject: `${pay} - ${sum}`, right: t`每月税后得到多少元？ | What does she keep each month?` },
    { subject: `${sum} × 12`, right: t`一年缴税多少元？ | What is her tax for a year?` },
  ];
  const asked = recipe.random.pick(questions);
  return {
    ...asked,
    scene,
    figure,
    wrong: questions.map(({ right }) => right),
    steps: [finding],
    pointer: t`括号里的数乘3%，得到的是什么？后面还有别的运算吗？
      | What does the bracket times 3% give? Is anything more done with it?`,
    explanation: t`${taxed} × 3% = ${due}，是一个月的税。所以${asked.subject}回答的是：${asked.right}
      | ${taxed} × 3% = ${due} is a month’s tax. So ${asked.subject} answers this: ${asked.right}`,
  };
});

export const tax: MathsPoint = {
  id: 'tax',
  name: t`税率 | Tax`,
  grade: 6,
  theme: 'quantityRelationships',
  competencies: ['application', 'modelAwareness'],
  prerequisites: ['percent-of-a-number'],
  keyTerms: ['税率', '纳税', '缴税', '所得税', '增值税', 'tax'],
  bigIdea: t`税率是税额占应纳税收入的百分之几。有免税部分时，要先把它扣除。
    | A tax rate is the percentage of taxable income that is paid. Any tax-free part comes off first.`,
  commonQuestions: [
    faq(
      t`为什么要纳税？ | Why do people pay tax?`,
      '为什么要, 用处, why do, what for',
      t`税款用来办学校、建医院、修道路，为大家服务。 | Tax pays for schools, hospitals and roads, which serve everyone.`,
    ),
    faq(
      t`税率都一样吗？ | Is the rate always the same?`,
      '都一样, 不同, always, same',
      t`不一样。税的种类不同、收入多少不同，税率也可能不同。做题时按题里给的算。
        | No. It depends on the kind of tax and on the income. Use the rate that the question gives.`,
    ),
  ],
  explainBack: {
    ask: t`税率是哪一部分钱的百分之几？ | The rate is a percentage of which money?`,
    keyIdeas: [
      keyIdea(
        t`应纳税的收入乘税率，才是税额。 | The tax is the taxable income times the rate.`,
        '应纳税, 收入, 超过, 扣除, 其余, taxable, income, above',
        t`哪些钱要缴税，哪些不用？ | Which money is taxed, and which is not?`,
      ),
    ],
    weakReason: t`用看到的最大的数乘税率。 | I multiply the biggest number by the rate.`,
  },
  misconceptions: [taxesEverything],
  generators: [shopTax, payslip, whichQuestion],
};
