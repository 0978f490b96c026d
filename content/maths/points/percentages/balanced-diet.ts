import { missingInformation } from '@/content/maths/frames';
import {
  allFor,
  CHILDREN,
  count,
  faq,
  keyIdea,
  lit,
  newType,
  nth,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Recipe, StepSketch, Working } from '@/content/maths/kit';
import { giving, percent, portionBar, solvedBy } from '@/content/maths/methods';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import { tidy } from '@/shared/numbers';
import { FAT, FAT_ADVICE, judged, shareOfEnergy } from './energy-shares';
import { cutBack, pickSwap, steamIt } from './improving-meals';
import { percentStep, shareStep } from './rates';

const dayEnergy = ({ random, level }: Recipe) => random.pick(level([2000], [1800, 2000], [1800, 1900, 2100]));

function meals(recipe: Recipe) {
  const [day, breakfast, lunch] = [
    dayEnergy(recipe),
    recipe.random.pick([15, 20, 26, 28, 35]),
    recipe.random.pick([35, 38, 40]),
  ];
  const shares = [
    { name: t`早餐 | breakfast`, rate: breakfast },
    { name: t`午餐 | lunch`, rate: lunch },
    { name: t`晚餐 | dinner`, rate: 100 - breakfast - lunch },
  ];
  return { day, breakfast, lunch, shares };
}

const dinner = skill('dinner', (recipe) => {
  const { day, breakfast, lunch, shares } = meals(recipe);
  const rest = 100 - breakfast - lunch;
  return {
    prompt: t`一天需要${day}千卡能量，早餐占${breakfast}%，午餐占${lunch}%，其余来自晚餐。晚餐是多少千卡？
      | A day’s food gives ${day} kcal: ${breakfast}% at breakfast, ${lunch}% at lunch and the rest at dinner. How many kcal is dinner?`,
    figure: { kind: 'pie', slices: shares.map(({ name, rate }) => ({ size: rate, label: name })) },
    ...solvedBy([`${day} × (1 - ${breakfast}% - ${lunch}%)`]),
    traps: [trap(stopsAfterOneStep, (day * (100 - rest)) / 100)],
    steps: [
      {
        ask: t`晚餐占全天的百分之几？ | What percentage of the day is dinner?`,
        ...giving(`1 - ${breakfast}% - ${lunch}%`, undefined, 'percent'),
        nudge: t`三餐合起来是百分之几？ | What percentage do all the meals make together?`,
        pointer: lit(t`从整个圆里去掉另外两块。 | Take the other slices from the whole circle.`, 'slice:2'),
      },
      shareStep(t`晚餐是多少千卡？ | How many kcal is dinner?`, day, rest),
    ],
    explanation: t`晚餐占${rest}%，${day} × ${rest}% = ${(day * rest) / 100}。
      | Dinner is ${rest}%, and ${day} × ${rest}% = ${(day * rest) / 100}.`,
  };
});

const foodDiary = story('food-diary', (recipe) => {
  const [{ day, shares }, row, child] = [meals(recipe), recipe.random.int(0, 2), recipe.random.pick(CHILDREN)];
  return {
    ...shareOfEnergy(shares, day, row),
    prompt: t`${child}记下了一天三餐的能量。${nth(shares, row).name}占全天的百分之几？
      | ${child} records the energy of a day’s meals. What percentage comes from ${nth(shares, row).name}?`,
  };
});

const judgeBreakfast = newType('realLifeData', 'judge-breakfast', (recipe) => {
  const { day, breakfast, shares } = meals(recipe);
  return {
    ...judged(shareOfEnergy(shares, day, 0), breakfast, { least: 25, most: 30 }),
    prompt: t`建议早餐的能量占全天的25%到30%。表里这一天，早餐的占比怎么样？
      | Breakfast should give 25% to 30% of a day’s energy. How does the breakfast in this table compare?`,
  };
});

function need(recipe: Recipe) {
  const { random } = recipe;
  const [day, protein] = [random.pick([1600, 1800, 2000, 2200]), random.pick([12, 14, 16, 18])];
  const nutrients = [
    { name: t`蛋白质 | protein`, rate: protein, perGram: 4 },
    { name: t`脂肪 | fat`, rate: 27, perGram: FAT.perGram },
    { name: t`碳水 | carbs`, rate: 73 - protein, perGram: 4 },
  ];
  const row = random.int(0, recipe.level(0, 1, 2));
  const { name, rate, perGram } = nth(nutrients, row);
  const energy = (day * rate) / 100;
  const grams = tidy(energy / perGram);
  const figure: Figure = {
    kind: 'table',
    headings: 'both',
    rows: [
      ['', t`供能占比 | Share`, t`千卡/克 | kcal a gram`],
      ...nutrients.map((each) => [each.name, `${each.rate}%`, each.perGram]),
    ],
  };
  const steps: StepSketch[] = [
    shareStep(t`${name}应提供多少千卡？ | How many kcal should come from ${name}?`, day, rate),
    {
      ask: t`这些能量需要多少克${name}？ | How many grams of ${name} give that energy?`,
      ...giving(`${energy} ÷ ${perGram}`, 'g'),
      nudge: t`每克能提供多少能量？ | How much energy does each gram give?`,
      pointer: lit(
        t`看${energy}里有几个${perGram}。 | See how many lots of ${perGram} are in ${energy}.`,
        `cell:${row + 1},2`,
      ),
    },
  ];
  return {
    day,
    name,
    rate,
    energy,
    grams,
    figure,
    steps,
    sum: `${day} × ${rate}% ÷ ${perGram}`,
    explanation: t`${name}应提供${energy}千卡，每克${perGram}千卡，需要${energy} ÷ ${perGram} = ${grams}克。
      | ${energy} kcal should come from ${name}. At ${perGram} kcal a gram, that is ${energy} ÷ ${perGram} = ${grams} g.`,
  };
}

const gramsNeeded = skill('grams-needed', (recipe) => {
  const { day, name, energy, figure, steps, sum, explanation } = need(recipe);
  return {
    figure,
    steps,
    explanation,
    ...solvedBy([sum], 'g'),
    traps: [trap(stopsAfterOneStep, energy)],
    prompt: t`一天需要${day}千卡能量。按这份计划，需要${name}多少克？
      | A day’s food should give ${day} kcal. By this plan, how many grams of ${name} are needed?`,
  };
});

const stillToEat = story('still-to-eat', (recipe) => {
  const { day, name, grams, figure, steps, sum, explanation } = need(recipe);
  const [eaten, child] = [Math.round(grams * 0.6) + recipe.random.int(0, 5), recipe.random.pick(CHILDREN)];
  return {
    figure,
    ...solvedBy([`${sum} - ${eaten}`], 'g'),
    traps: [trap(stopsAfterOneStep, grams)],
    prompt: t`${child}每天需要${day}千卡能量，早餐和午餐已摄入${name}${eaten}克。按这份计划，晚餐还需要多少克？
      | ${child} needs ${day} kcal a day, and has had ${eaten} g of ${name} by the end of lunch. By this plan, how many more grams are needed?`,
    steps: [
      ...steps,
      {
        ask: t`晚餐还需要多少克？ | How many more grams are needed?`,
        sum: `${grams} - ${eaten}`,
        nudge: t`刚才求的是一餐的量，还是全天的量？ | Was that amount for a meal, or for the whole day?`,
        pointer: t`已经吃了${eaten}克。 | ${eaten} g has been eaten already.`,
      },
    ],
    explanation: sentences(explanation, t`还差${grams - eaten}克。 | That leaves ${grams - eaten} g to go.`),
  };
});

const whatElse = missingInformation('what-else', (recipe) => {
  const { day, name, rate, steps, explanation } = need(recipe);
  return {
    scene: t`一天需要${day}千卡能量，其中${rate}%应来自${name}。
      | A day’s food should give ${day} kcal, with ${rate}% from ${name}.`,
    subject: t`需要多少克${name} | the grams of ${name} needed`,
    figure: portionBar(percent(rate), `${day}`, `${rate}%`),
    steps: steps.slice(0, 1),
    explanation,
    right: t`每克${name}提供多少能量 | The energy in a gram of ${name}`,
    wrong: [t`一天吃几顿饭 | The number of meals in a day`, t`其他营养素共占百分之几 | The share from everything else`],
    pointer: t`现在有了千卡数，什么能把千卡和克联系起来？ | You have the kcal. What would link kcal to grams?`,
  };
});

function menu({ random, level }: Recipe) {
  const [all, fat, protein] = [
    random.pick(level([800], [600, 800], [600, 700, 900])),
    random.pick([15, 18, 24, 27, 33, 36]),
    random.int(12, 16),
  ];
  const shares = [
    { name: t`蛋白质 | protein`, rate: protein },
    { name: t`脂肪 | fat`, rate: fat },
    { name: t`碳水 | carbs`, rate: 100 - fat - protein },
  ];
  return { all, fat, shares };
}

const readMenu = skill('read-menu', (recipe) => {
  const [{ all, shares }, row] = [menu(recipe), recipe.random.int(0, 2)];
  return {
    ...shareOfEnergy(shares, all, row),
    prompt: t`表里是一份午餐的能量来源。${nth(shares, row).name}提供的能量占百分之几？
      | The table shows where a lunch’s energy comes from. What percentage is from ${nth(shares, row).name}?`,
  };
});

const canteen = story('canteen', (recipe) => {
  const { all, fat, shares } = menu(recipe);
  return {
    ...judged(shareOfEnergy(shares, all, 1), fat, FAT),
    prompt: sentences(
      FAT_ADVICE,
      t`学校食堂今天的午餐如表，脂肪的占比怎么样？ | How does the fat in today’s school lunch compare?`,
    ),
  };
});

const readWrapper = newType('readAndApply', 'read-wrapper', ({ random }) => {
  const [all, grams] = [600, random.pick([10, 12, 16, 18, 24, 28, 30])];
  const energy = grams * FAT.perGram;
  const rate = (energy * 100) / all;
  const working: Working = {
    figure: {
      kind: 'table',
      headings: 'left',
      rows: [
        [t`能量 | Energy`, t`${all}千卡 | ${all} kcal`],
        [t`脂肪 | Fat`, count(grams, 'g')],
      ],
    },
    answer: `${rate}%`,
    steps: [
      {
        ask: t`这些脂肪提供多少千卡？ | How many kcal does the fat give?`,
        ...giving(`${grams} × ${FAT.perGram}`),
        nudge: t`克和千卡不能直接比，先换成能量。 | Grams cannot be compared with kcal, so find the energy first.`,
        pointer: lit(t`每一克都提供${FAT.perGram}千卡。 | Every gram gives ${FAT.perGram} kcal.`, 'row:1'),
      },
      percentStep(t`它占总能量的百分之几？ | What percentage of the energy is that?`, energy, all),
    ],
    explanation: t`脂肪提供${energy}千卡，${energy} ÷ ${all} = ${rate}%。
      | The fat gives ${energy} kcal, and ${energy} ÷ ${all} = ${rate}%.`,
  };
  return {
    ...judged(working, rate, FAT),
    prompt: sentences(
      t`每克脂肪提供${FAT.perGram}千卡。 | A gram of fat gives ${FAT.perGram} kcal.`,
      FAT_ADVICE,
      t`这份盒饭的脂肪占比怎么样？ | How does the fat in this boxed meal compare?`,
    ),
  };
});

export const balancedDiet: MathsPoint = {
  id: 'balanced-diet',
  name: t`营养食谱中的百分数 | Percentages in a balanced diet`,
  grade: 6,
  theme: 'integratedPractice',
  competencies: ['application', 'dataAwareness'],
  prerequisites: ['percent-of-a-number'],
  focuses: ['meals', 'needs', 'analysing', 'improving'],
  keyTerms: ['营养', '千卡', '脂肪', '蛋白质', '食谱', 'kcal'],
  bigIdea: t`吃得是否均衡，要看各部分占总能量的百分之几，再和建议的范围比一比。
    | To judge a diet, find what percentage of the energy each part gives, and compare it with the advised range.`,
  commonQuestions: [
    faq(
      t`千卡是什么？ | What is a kcal?`,
      '千卡, 卡路里, kcal, calorie',
      t`它是能量的单位，表示食物能给身体提供多少能量。 | It is a unit of energy, which tells how much a food gives your body.`,
    ),
    faq(
      t`脂肪越少越好吗？ | Is less fat always better?`,
      '越少, 脂肪, less fat, no fat',
      t`不是。长身体需要各种营养，太多太少都不好，合适才好。
        | No. A growing body needs every nutrient, and too little is no better than too much.`,
    ),
    faq(
      t`“碳水”是什么？ | What are carbs?`,
      '碳水, carbs, carbohydrate',
      t`是碳水化合物的简称。米饭、面条里有很多，是能量的主要来源。
        | Carbohydrates. Rice and noodles are full of them, and they are our main source of energy.`,
    ),
  ],
  explainBack: {
    ask: t`这里的百分数，是谁占谁的？ | What does the percentage here compare?`,
    keyIdeas: [
      keyIdea(
        t`它是一部分能量占总能量的百分之几。 | It is a part of the energy as a share of the total.`,
        '总能量, 全天, 总数, 一共, total, whole, all',
        t`你把什么看作单位“1”？ | What did you take as the base?`,
      ),
    ],
    weakReason: t`哪个数最大，哪个就吃多了。 | Whichever number is biggest is too much.`,
  },
  generators: [
    ...allFor(['meals'], dinner, foodDiary, judgeBreakfast),
    ...allFor(['needs'], gramsNeeded, stillToEat, whatElse),
    ...allFor(['analysing'], readMenu, canteen, readWrapper),
    ...allFor(['improving'], cutBack, steamIt, pickSwap),
  ],
};
