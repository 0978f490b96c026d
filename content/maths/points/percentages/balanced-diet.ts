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
  oneOf,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, Figure, MathsPoint, Recipe, StepSketch, Working } from '@/content/maths/kit';
import { giving, over, percent, portionBar, solvedBy } from '@/content/maths/methods';
import { partOverPart, stopsAfterOneStep, wrongBaseForChange } from '@/content/maths/misconceptions';
import { tidy } from '@/shared/figures/common';
import { percentStep, shareStep } from './rates';

const VERDICTS = [t`偏低 | Too low`, t`合适 | In range`, t`偏高 | Too high`];
const FAT = { least: 20, most: 30, perGram: 9 };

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

type Share = { name: Bilingual; rate: number };

const energyTable = (shares: Share[], all: number): Figure => ({
  kind: 'table',
  headings: 'both',
  rows: [['', t`能量/千卡 | Energy, kcal`], ...shares.map(({ name, rate }) => [name, (all * rate) / 100])],
});

/** From a table of energies to the share that one row makes. */
function shareOfEnergy(shares: Share[], all: number, row: number): Working {
  const { name, rate } = nth(shares, row);
  const [sum, part] = [shares.map((share) => (all * share.rate) / 100).join(' + '), (all * rate) / 100];
  return {
    figure: energyTable(shares, all),
    ...solvedBy([`${part} ÷ (${sum})`], undefined, 'percent'),
    traps: [trap(partOverPart, `${+((rate * 100) / (100 - rate)).toFixed(1)}%`)],
    steps: [
      {
        ask: t`总能量是多少千卡？ | How many kcal is the total energy?`,
        ...giving(sum),
        nudge: t`要求占比，先要知道单位“1”。 | To find a share, you first need the whole.`,
        pointer: lit(t`每一行都要算进去。 | Every row counts.`, 'column:1'),
      },
      percentStep(t`${name}的能量占百分之几？ | What percentage of the energy is from ${name}?`, part, all),
    ],
    explanation: t`总能量是${all}千卡，${name}占${part} ÷ ${all} = ${rate}%。
      | The total is ${all} kcal, and ${name} gives ${part} ÷ ${all} = ${rate}%.`,
  };
}

function judged(working: Working, rate: number, { least, most }: { least: number; most: number }): Working {
  const verdict = nth(VERDICTS, Number(rate >= least) + Number(rate > most));
  return {
    figure: working.figure,
    answer: oneOf(VERDICTS, verdict),
    steps: [
      ...working.steps,
      {
        ask: t`和建议的范围比，怎么样？ | How does that compare with the advice?`,
        nudge: t`范围有两头，两头都要比。 | A range has a bottom and a top. Check both.`,
        pointer: t`把${rate}%和${least}%、${most}%排一排。 | Put ${rate}% in order with ${least}% and ${most}%.`,
      },
    ],
    explanation: sentences(
      working.explanation,
      t`建议是${least}%到${most}%，所以${verdict}。 | The advice is ${least}% to ${most}%. ${verdict}.`,
    ),
  };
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
      | Breakfast should give 25% to 30% of a day’s energy. How is the breakfast in this table?`,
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

const FAT_ADVICE = t`建议脂肪提供的能量占${FAT.least}%到${FAT.most}%。 | Fat should give ${FAT.least}% to ${FAT.most}% of the energy.`;

const canteen = story('canteen', (recipe) => {
  const { all, fat, shares } = menu(recipe);
  return {
    ...judged(shareOfEnergy(shares, all, 1), fat, FAT),
    prompt: sentences(
      FAT_ADVICE,
      t`学校食堂今天的午餐如表，脂肪的占比怎么样？ | How is the fat in today’s school lunch?`,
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
      t`这份盒饭的脂肪占比怎么样？ | How is the fat in this boxed meal?`,
    ),
  };
});

function fattyMeal({ random, level }: Recipe) {
  const [all, rate] = [random.pick(level([800], [600, 800], [700, 900])), random.int(35, 42)];
  const fat = (all * rate) / 100;
  return {
    all,
    fat,
    figure: portionBar(percent(rate), `${all}`, t`脂肪${fat} | fat ${fat}`),
    scene: t`一份午餐共${all}千卡，其中${fat}千卡来自脂肪。 | A lunch has ${all} kcal, of which ${fat} come from fat.`,
  };
}

const cutBack = skill('cut-back', (recipe) => {
  const { all, fat, figure, scene } = fattyMeal(recipe);
  const most = (all * FAT.most) / 100;
  return {
    prompt: sentences(
      scene,
      t`总能量不变，要让脂肪不超过${FAT.most}%，至少要把多少千卡脂肪换成别的？ | With the same total, at least how many kcal of fat must be replaced to bring it down to ${FAT.most}%?`,
    ),
    figure,
    ...solvedBy([`${fat} - ${all} × ${FAT.most}%`]),
    traps: [trap(stopsAfterOneStep, most), trap(wrongBaseForChange, (fat * FAT.most) / 100)],
    steps: [
      shareStep(t`脂肪最多能提供多少千卡？ | At most how many kcal may come from fat?`, all, FAT.most),
      {
        ask: t`至少要换掉多少千卡？ | At least how many kcal must be replaced?`,
        sum: `${fat} - ${most}`,
        nudge: t`要换掉的是全部脂肪，还是超出的部分？ | Must all the fat go, or only the excess?`,
        pointer: lit(t`这一段比${most}多了多少？ | How far over ${most} is this piece?`, 'segment:0,0'),
      },
    ],
    explanation: t`上限是${all} × ${FAT.most}% = ${most}，超出了${fat - most}千卡。
      | The limit is ${all} × ${FAT.most}% = ${most}, so there are ${fat - most} kcal too many.`,
  };
});

const steamIt = story('steam-it', ({ random }) => {
  const [after, rate, saved] = [random.pick([600, 700, 800]), random.int(24, 29), random.int(8, 14) * 10];
  const [all, left] = [after + saved, (after * rate) / 100];
  const fat = left + saved;
  const reduced = (ask: Bilingual, from: number, nudge: Bilingual): StepSketch => ({
    ask,
    nudge,
    ...giving(`${from} - ${saved}`),
    pointer: t`原来是${from}千卡，少了${saved}千卡。 | It was ${from} kcal, and ${saved} have gone.`,
  });
  return {
    prompt: t`晚餐共${all}千卡，其中${fat}千卡来自脂肪。爸爸把炸鱼改成蒸鱼，少了${saved}千卡脂肪，别的不变。现在脂肪供能占百分之几？
      | Dinner has ${all} kcal, with ${fat} from fat. Dad steams the fish instead of frying it, which cuts just ${saved} kcal of fat. What percentage is from fat now?`,
    figure: portionBar(over(fat, all), `${all}`, t`脂肪${fat} | fat ${fat}`),
    ...solvedBy([`(${fat} - ${saved}) ÷ (${all} - ${saved})`], undefined, 'percent'),
    traps: [trap(wrongBaseForChange, `${+((left * 100) / all).toFixed(1)}%`)],
    steps: [
      reduced(
        t`现在脂肪提供多少千卡？ | How many kcal come from fat now?`,
        fat,
        t`少用的油，属于哪一部分？ | To which part did the oil belong?`,
      ),
      reduced(
        t`现在的总能量是多少千卡？ | How many kcal is the total now?`,
        all,
        t`一部分变少了，总数会不会变？ | When a part shrinks, does the total change?`,
      ),
      percentStep(t`现在脂肪供能占百分之几？ | What percentage is from fat now?`, left, after),
    ],
    explanation: t`脂肪和总能量都少了${saved}千卡，${left} ÷ ${after} = ${rate}%。
      | Both the fat and the total fall by ${saved} kcal: ${left} ÷ ${after} = ${rate}%.`,
  };
});

const pickSwap = newType('choosePlan', 'pick-swap', (recipe) => {
  const { all, fat, scene } = fattyMeal(recipe);
  const [least, most] = [(all * FAT.least) / 100, (all * FAT.most) / 100];
  const good = fat - most + 20;
  const cuts = recipe.random.shuffle([fat - most - 15, good, fat - least + 25]);
  const names = [t`方案甲 | Swap A`, t`方案乙 | Swap B`, t`方案丙 | Swap C`];
  const best = nth(names, cuts.indexOf(good));
  return {
    prompt: sentences(
      scene,
      FAT_ADVICE,
      t`三种换菜方案都不改变总能量，哪种合适？ | No swap changes the total. Which brings it into range?`,
    ),
    figure: {
      kind: 'table',
      headings: 'both',
      rows: [['', t`脂肪减少/千卡 | Fat cut, kcal`], ...names.map((name, index) => [name, nth(cuts, index)])],
    },
    answer: oneOf(names, best),
    steps: [
      shareStep(t`脂肪最多能提供多少千卡？ | At most how many kcal may come from fat?`, all, FAT.most),
      shareStep(t`脂肪最少要提供多少千卡？ | At least how many kcal should come from fat?`, all, FAT.least),
      {
        ask: t`哪种方案合适？ | Which swap works?`,
        nudge: t`减得越多就越好吗？ | Is a bigger cut always better?`,
        pointer: lit(
          t`从${fat}里分别去掉这些数，看哪个落在范围里。 | Take each of these from ${fat}, and see which lands in the range.`,
          'column:1',
        ),
      },
    ],
    explanation: t`脂肪应提供${least}到${most}千卡。${best}是${fat} - ${good} = ${fat - good}，正好在范围里。
      | Fat should give ${least} to ${most} kcal. ${best} leaves ${fat} - ${good} = ${fat - good}, which is in range.`,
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
