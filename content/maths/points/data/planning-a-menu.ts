import {
  CHILDREN,
  faq,
  keyIdea,
  newType,
  noun,
  oneOf,
  sentences,
  skill,
  story,
  t,
  total,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, MathsPoint, Recipe } from '@/content/maths/kit';
import { checksOneCondition, inStages, stageStep, tableOf, type Stage } from './reckoning';

interface Dish {
  name: Bilingual;
  energy: number;
  fat: number;
}

/** Typical school portions: energy in kilojoules, and fat in grams. */
const DISHES: Dish[] = [
  { name: t`炸鸡排 | Chicken`, energy: 1250, fat: 22 },
  { name: t`红烧肉 | Pork`, energy: 1680, fat: 34 },
  { name: t`炖牛肉 | Beef`, energy: 1100, fat: 14 },
  { name: t`烧豆腐 | Tofu`, energy: 860, fat: 13 },
  { name: t`炒鸡蛋 | Eggs`, energy: 920, fat: 17 },
  { name: t`清蒸鱼 | Fish`, energy: 740, fat: 8 },
  { name: t`炒青菜 | Greens`, energy: 430, fat: 7 },
  { name: t`炒土豆 | Potato`, energy: 790, fat: 9 },
];

const KILOJOULE = noun('千焦', '', 'kilojoule');

function lunch({ random }: Recipe) {
  const dishes = random.sample(DISHES, 3);
  const [energies, fats] = [dishes.map(({ energy }) => energy), dishes.map(({ fat }) => fat)];
  const energyStage: Stage = {
    ask: t`三个菜的热量一共是多少？ | How much energy is in the dishes altogether?`,
    lights: ['column:1'],
    sum: energies.join(' + '),
    counted: KILOJOULE,
    nudge: t`该看表里的哪一列？ | Which column do you need?`,
  };
  const fatStage: Stage = {
    ask: t`三个菜的脂肪一共是多少？ | How much fat is in the dishes altogether?`,
    lights: ['column:2'],
    sum: fats.join(' + '),
    counted: 'g',
    nudge: t`每个菜的脂肪都要算上。 | The fat in every dish counts.`,
  };
  const figure = tableOf(
    ['', t`热量/千焦 | Energy/kJ`, t`脂肪/克 | Fat/g`],
    ...dishes.map(({ name, energy, fat }) => [name, energy, fat]),
  );
  return { figure, energyStage, fatStage, energy: total(energies), fat: total(fats) };
}

const fatToSpare = skill('fat-to-spare', (recipe) => {
  const { figure, fatStage, fat } = recipe.random.until(
    () => lunch(recipe),
    (meal) => meal.fat < 48,
  );
  const ask = t`再加一份汤，汤里的脂肪最多能有几克？ | If soup is added, how many grams of fat may it have at most?`;
  return {
    ...inStages(
      `50 - (${fatStage.sum})`,
      t`“不超过50克”是最多可以正好50克。 | “No more than 50 g” allows exactly 50 g.`,
      [
        fatStage,
        { ask, sum: `50 - ${fat}`, counted: 'g', nudge: t`离上限还差多少？ | How far is that from the limit?` },
      ],
    ),
    prompt: sentences(
      t`一份午餐的脂肪不应超过50克。已经选了这三个菜。 | A lunch should have no more than 50 g of fat. These dishes are chosen.`,
      ask,
    ),
    figure,
  };
});

const addRice = story('add-rice', (recipe) => {
  const [target, child] = [recipe.level(3000, 2900, 2930), recipe.random.pick(CHILDREN)];
  const { figure, energyStage, energy } = recipe.random.until(
    () => lunch(recipe),
    (meal) => meal.energy < target - 200,
  );
  const ask = t`米饭至少要提供多少千焦？ | How many kilojoules must the rice give at least?`;
  return {
    ...inStages(
      `${target} - (${energyStage.sum})`,
      t`“不低于”是至少要达到，缺的由米饭补上。 | “At least” means the target must be reached, so the rice makes up the rest.`,
      [
        energyStage,
        {
          ask,
          sum: `${target} - ${energy}`,
          counted: KILOJOULE,
          nudge: t`还差多少才达到标准？ | How much more is needed to reach the target?`,
        },
      ],
    ),
    prompt: sentences(
      t`午餐的热量应不低于${target}千焦。${child}打了这三个菜，还要盛米饭。
        | Lunch should give at least ${target} kJ. ${child} takes these dishes, and will add rice.`,
      ask,
    ),
    figure,
  };
});

const isItBalanced = newType('realLifeData', 'is-it-balanced', (recipe) => {
  const { figure, energyStage, fatStage, energy, fat } = recipe.random.until(
    () => lunch(recipe),
    (meal) => meal.energy >= 2700 || meal.fat <= 50,
  );
  const [fine, weak, oily] = [
    t`两条都符合 | It meets both`,
    t`热量不够 | Too little energy`,
    t`脂肪超标 | Too much fat`,
  ];
  const shortfall = energy < 2700 ? weak : fine;
  const [verdict, ask] = [fat > 50 ? oily : shortfall, t`这份套餐怎么样？ | How does this set meal do?`];
  return {
    prompt: sentences(
      t`食堂要求：三个菜的热量不低于2700千焦，脂肪不超过50克。
        | The canteen wants at least 2700 kJ and no more than 50 g of fat from three dishes.`,
      ask,
    ),
    figure,
    answer: oneOf([fine, weak, oily], verdict),
    traps: [trap(checksOneCondition, fine)],
    steps: [
      stageStep(energyStage),
      stageStep(fatStage),
      {
        ask,
        nudge: t`哪一条是“至少”，哪一条是“最多”？ | Which condition is a floor, and which is a ceiling?`,
        pointer: t`把${energy}和2700比，把${fat}和50比。 | Compare ${energy} with 2700, and ${fat} with 50.`,
      },
    ],
    explanation: t`热量共${energy}千焦，脂肪共${fat}克。对照两条要求：${verdict}。
      | It has ${energy} kJ and ${fat} g of fat. ${verdict}.`,
  };
});

export const planningAMenu: MathsPoint = {
  id: 'planning-a-menu',
  name: t`营养午餐 | Planning a healthy lunch`,
  grade: 4,
  theme: 'integratedPractice',
  competencies: ['dataAwareness', 'application'],
  prerequisites: ['two-way-tables', 'three-digit-addition'],
  keyTerms: ['热量', '脂肪', '千焦', '营养', 'kilojoules'],
  bigIdea: t`搭配午餐要用数据说话：热量要够，脂肪不能太多，两条都要满足。
    | Plan a lunch with data. It needs enough energy and not too much fat, and both must hold.`,
  commonQuestions: [
    faq(
      t`正好相等，算“不低于”或“不超过”吗？ | Does exactly equal count as “at least” or “no more than”?`,
      '正好, 相等, 不低于, 不超过, exactly, at least, no more',
      t`都算。“不低于”是等于或更多，“不超过”是等于或更少。
        | It counts for both. “At least” is that much or more, and “no more than” is that much or less.`,
    ),
    faq(
      t`脂肪是不是越少越好？ | Is less fat always better?`,
      '越少, less fat',
      t`不是。身体也需要脂肪，适量就好，还要荤素搭配。 | No. Your body needs some. Aim for a sensible amount and a mix of foods.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎样对照标准的？ | How did you check the meal against the rule?`,
    keyIdeas: [
      keyIdea(
        t`先把同一列的数加起来，再和标准比较。 | I add up the column, then compare it with the limit.`,
        '加起来, 相加, 一共, 比较, 标准, add, total, compare, limit',
        t`只看一个菜够不够？ | Is it enough to look at a single dish?`,
      ),
    ],
    weakReason: t`我爱吃的菜，一定有营养。 | Whatever I like to eat must be healthy.`,
  },
  misconceptions: [checksOneCondition],
  generators: [fatToSpare, addRice, isItBalanced],
};
