import { choosePlan, findError, missingInformation } from '@/content/maths/frames';
import {
  allFor,
  calc,
  CHILDREN,
  faq,
  gcd,
  intWhere,
  lit,
  noun,
  skill,
  story,
  t,
  trap,
  twoOf,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, Recipe, Sketch } from '@/content/maths/kit';
import { giving, solvedBy, stepsOf } from '@/content/maths/methods';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { PlaneItem } from '@/shared/figures/plane';
import { tidy } from '@/shared/numbers';
import { directly, inversely, wrongVariation, type Pairing } from './by-proportion';
import { multipliesWrongTerms } from './cross-products';
import { keepsDifference, reversesRatio, twoRows } from './ratios';
import { VARIATION_BACK } from './variation';

function steadyDrive({ random, level }: Recipe): Sketch {
  const [speed, [first, second]] = [random.int(12, 18) * 5, twoOf(random, level([2, 3, 4], [2, 3, 5], [3, 4, 7]))];
  return {
    ...directly({ names: [t`时间/时 | Hours`, t`路程/千米 | km`], fixed: t`速度 | the speed`, counted: 'km' }, [
      first,
      first * speed,
      second,
      second * speed,
    ]),
    prompt: t`汽车${first}小时行${first * speed}千米。照这样的速度，${second}小时行多少千米？用比例解。
      | A car goes ${first * speed} km in ${first} hours. Use proportion to find how many kilometres it goes in ${second} hours at that speed.`,
  };
}

const soyMilk = story('soy-milk', ({ random }) => {
  const [[first, second], each] = [twoOf(random, [3, 4, 5, 6, 8]), random.pick([15, 20, 25])];
  return {
    ...directly(
      {
        names: [t`杯数 | Cups`, t`黄豆/克 | Beans, g`],
        fixed: t`每杯用的黄豆 | the amount for each cup`,
        counted: 'g',
      },
      [first, first * each, second, second * each],
    ),
    prompt: t`奶奶做${first}杯豆浆用${first * each}克黄豆。做${second}杯同样浓的，要用多少克？
      | Grandma uses ${first * each} g of beans for ${first} cups of soya milk. How many grams make ${second} cups of the same strength?`,
  };
});

const factorPairs = ({ random, level }: Recipe) => {
  const [a, c] = twoOf(random, level([4, 6, 8], [4, 5, 6, 8], [6, 8, 9, 10]));
  return { a, c, b: (c / gcd(a, c)) * (c / gcd(a, c) < 3 ? 3 : 1) };
};

function returnTrip(recipe: Recipe): Sketch {
  const { a, b, c } = factorPairs(recipe);
  return {
    ...inversely(
      { names: [t`千米/时 | km/h`, t`时间/时 | Hours`], fixed: t`路程 | the distance`, counted: 'hour' },
      a * 10,
      b,
      c * 10,
    ),
    prompt: t`货车每小时行${a * 10}千米，${b}小时到达。原路返回时每小时行${c * 10}千米，要几小时？用比例解。
      | A lorry’s trip takes ${b} hours at ${a * 10} km/h. Use proportion to find how many hours the way back takes at ${c * 10} km/h.`,
  };
}

const savingPower = story('saving-power', (recipe) => {
  const { a, b, c } = recipe.random.until(
    () => factorPairs(recipe),
    (drawn) => drawn.a > drawn.c,
  );
  const days = b * intWhere(recipe.random, 2, 5, (times) => b * times !== c);
  return {
    ...inversely(
      { names: [t`每天/度 | Units a day`, t`天数 | Days`], fixed: t`总电量 | the total electricity`, counted: 'day' },
      a,
      days,
      c,
    ),
    prompt: t`家里原来每天用电${a}度，注意节约后每天用${c}度。原来${days}天的用电量，现在能用多少天？
      | A family cuts its electricity from ${a} units a day to ${c}. How many days does it now take to use what once lasted ${days} days?`,
  };
});

const SHADOWS: Pairing = {
  names: [t`影长/米 | Shadow, m`, t`高/米 | Height, m`],
  fixed: t`每米影子对应的高度 | the height for each metre of shadow`,
  counted: 'm',
};

function shadows({ random, level }: Recipe) {
  const [pole, height, stretch] = [
    level(2, 2, 1.5),
    random.int(6, 14),
    random.pick(level([0.5, 1.5], [0.6, 0.8, 1.2], [0.4, 0.8, 1.2])),
  ];
  const [short, long] = [tidy(pole * stretch), tidy(height * stretch)];
  return { pole, height, short, long, working: directly(SHADOWS, [short, pole, long, height]) };
}

const treeHeight = skill('tree-height', (recipe) => {
  const { pole, height, short, long, working } = shadows(recipe);
  const standing = (left: number, tall: number, sides: string[]): PlaneItem => ({
    polygon: [
      [left, 0],
      [left + (tall * long) / height, 0],
      [left, tall],
    ],
    sides,
    tint: 'green',
  });
  return {
    ...working,
    steps: stepsOf(working),
    figure: {
      kind: 'plane',
      caption: t`示意图 | Not to scale`,
      items: [standing(0, 2, [`${short} m`, '', `${pole} m`]), standing(6, 4, [`${long} m`, '', '?'])],
    },
    prompt: t`同一时刻、同一地点，${pole}米高的竹竿影长${short}米，一棵树影长${long}米。树高多少米？
      | At the same time and place, a pole ${pole} m tall has a shadow of ${short} m, and a tree’s shadow is ${long} m. How many metres tall is the tree?`,
  };
});

const flagpole = story('flagpole', (recipe) => {
  const [{ pole, short, long, working }, child] = [shadows(recipe), recipe.random.pick(CHILDREN)];
  return {
    ...working,
    prompt: t`${child}的小组想知道旗杆有多高。他们在旁边竖起${pole}米的竹竿，同时量得竿影长${short}米、旗杆影长${long}米。旗杆高多少米？
      | To measure the flagpole, ${child}’s group stands a cane of ${pole} m beside it. Their shadows are ${short} m and ${long} m. How many metres tall is the flagpole?`,
  };
});

const planMeasuring = missingInformation('plan-measuring', (recipe) => {
  const { pole, long } = shadows(recipe);
  return {
    scene: t`上午，同学们量得大树影长${long}米，旁边立着一根${pole}米高的竹竿。
      | In the morning, a tree’s shadow measures ${long} m. A pole ${pole} m tall stands beside it.`,
    subject: t`大树的高度 | the tree’s height`,
    figure: twoRows([SHADOWS.names[0], '?', long], [SHADOWS.names[1], pole, 'x']),
    right: t`同一时刻竹竿的影长 | The pole’s shadow at the same moment`,
    wrong: [
      t`傍晚时竹竿的影长 | The pole’s shadow that evening`,
      t`竹竿离大树有多远 | How far the pole is from the tree`,
    ],
    steps: [
      {
        ask: t`从早到晚，同一根竹竿的影子会怎样？ | What does the pole’s shadow do from morning to evening?`,
        answer: whether(true, t`长短会变 | Its length changes`, t`一直一样长 | It stays the same length`),
        nudge: t`想想你自己中午和傍晚的影子。 | Think of your own shadow at noon and at dusk.`,
        pointer: t`太阳在天上的高低一样吗？ | Is the sun always equally high?`,
      },
    ],
    pointer: t`太阳高低相同时，高度与影长的比值才相同。 | Height over shadow only matches while the sun is equally high.`,
    explanation: t`同一时刻，高度和影长成正比例。量出那时竹竿的影长，就能和${pole}米、${long}米列出比例。
      | At any moment, heights and shadows are in proportion. The pole’s shadow then, with ${pole} m and ${long} m, gives the proportion.`,
  };
});

const TURN = noun('圈', '', 'turn');
const GEARS: Pairing = {
  names: [t`齿数 | Teeth`, t`圈数 | Turns`],
  fixed: t`链条带过的总齿数 | the number of teeth that the chain passes`,
  counted: TURN,
};

const gearing = ({ random, level }: Recipe) => {
  const rear = random.pick([12, 14, 16]);
  return { rear, front: rear * random.pick(level([2, 3], [2, 2.5, 3], [2.5, 3])) };
};

const rearTurns = skill('rear-turns', (recipe) => {
  const [{ front, rear }, turns] = [gearing(recipe), 2 * recipe.random.int(2, 5)];
  return {
    ...inversely(GEARS, front, turns, rear),
    prompt: t`自行车的前齿轮有${front}个齿，后齿轮有${rear}个齿。前齿轮转${turns}圈，后齿轮转几圈？
      | A bicycle’s front gear has ${front} teeth, and its rear gear ${rear}. When the front turns ${turns} times, how many turns does the rear make?`,
  };
});

const onePedal = story('one-pedal', (recipe) => {
  const [{ front, rear }, round, child] = [
    gearing(recipe),
    recipe.random.pick([1.6, 1.8, 1.9]),
    recipe.random.pick(CHILDREN),
  ];
  return {
    prompt: t`${child}的自行车，前齿轮${front}齿，后齿轮${rear}齿，车轮周长${round}米。脚蹬一圈，车前进多少米？
      | On ${child}’s bicycle, the front gear has ${front} teeth and the rear gear ${rear}. Each wheel is ${round} m round. How many metres does it go for one turn of the pedals?`,
    figure: twoRows([GEARS.names[0], front, rear], [GEARS.names[1], 1, '']),
    ...solvedBy([`${round} × ${front} ÷ ${rear}`], 'm'),
    traps: [trap(stopsAfterOneStep, round), trap(wrongVariation, calc(`${round} × ${rear} ÷ ${front}`))],
    steps: [
      {
        ask: t`前齿轮转1圈，后齿轮转几圈？ | For 1 turn of the front gear, how many turns does the rear make?`,
        ...giving(`${front} ÷ ${rear}`, TURN),
        nudge: t`链条连着两个齿轮，它们转过的齿数有什么关系？ | The chain links the gears. How do the teeth that pass on each compare?`,
        pointer: lit(t`后齿轮也要转过${front}个齿。 | The rear gear must pass ${front} teeth too.`, 'row:0'),
      },
      {
        ask: t`车前进多少米？ | How many metres does the bicycle go?`,
        sum: `${round} × ${front / rear}`,
        nudge: t`后轮和后齿轮是一起转的。 | The back wheel turns with the rear gear.`,
        pointer: t`车轮每转一圈，前进${round}米。 | Each turn of the wheel covers ${round} m.`,
      },
    ],
    explanation: t`蹬一圈，后轮转${front} ÷ ${rear} = ${front / rear}圈，前进${round} × ${front / rear} = ${(round * front) / rear}米。
      | The wheel turns ${front} ÷ ${rear} = ${front / rear} times, covering ${round} × ${front / rear} = ${(round * front) / rear} m.`,
  };
});

const bestGear = choosePlan('best-gear', ({ random }) => {
  const settings = twoOf(random, [
    [48, 24],
    [48, 16],
    [40, 16],
    [36, 24],
    [42, 12],
  ] as const).map(([front, rear], index) => ({ front, rear, name: index ? t`乙挡 | Setting B` : t`甲挡 | Setting A` }));
  return {
    prompt: t`同一辆变速自行车有这两个挡位。蹬一圈，哪个挡走得更远？
      | The table gives the teeth on a bicycle’s gears in two settings. Which goes farther for a turn of the pedals?`,
    figure: {
      kind: 'table',
      headings: 'both',
      rows: [
        ['', t`前齿数 | Front gear`, t`后齿数 | Rear gear`],
        ...settings.map(({ name, front, rear }) => [name, front, rear]),
      ],
    },
    counted: TURN,
    best: 'most',
    plans: settings.map(({ name, front, rear }) => ({
      name,
      sum: `${front} ÷ ${rear}`,
      ask: t`用${name}蹬一圈，后轮转几圈？ | In ${name}, how many turns does the wheel make for a turn of the pedals?`,
      nudge: t`前后齿轮转过的总齿数是一样的。 | The same number of teeth pass on both gears.`,
    })),
  };
});

export const proportionProblems: MathsPoint = {
  id: 'proportion-problems',
  name: t`用比例解决问题 | Solving problems with proportion`,
  grade: 6,
  theme: 'quantityRelationships',
  competencies: ['modelAwareness', 'application'],
  prerequisites: ['solving-proportions', 'direct-proportion'],
  focuses: ['direct', 'inverse', 'shadows', 'gears'],
  keyTerms: ['用比例解', '用比例知识', '影长', '齿轮', 'use proportion'],
  misconceptions: [wrongVariation, keepsDifference, reversesRatio, multipliesWrongTerms],
  bigIdea: t`先找不变的量。比值不变，就列两个相等的比；乘积不变，就列两个相等的积。
    | First find what is fixed. If it is a quotient, write equal ratios. If it is a product, write equal products.`,
  commonQuestions: [
    faq(
      t`怎么知道用正比例还是反比例？ | How do I choose between direct and inverse?`,
      '正比例, 反比例, direct, inverse',
      t`看不变的量是怎样得到的：相除得到的用正比例，相乘得到的用反比例。
        | See how the fixed amount is made. Dividing means direct proportion, and multiplying means inverse.`,
    ),
    faq(
      t`不用比例也能做吗？ | Can I do it without proportion?`,
      '不用, 别的方法, without, another way',
      t`能。先算出那个不变的量，再求问题，还可以用来检验。
        | Yes. Work out the fixed amount first, then the answer. That makes a good check too.`,
    ),
  ],
  explainBack: VARIATION_BACK,
  generators: [
    ...allFor(['direct'], skill('steady-drive', steadyDrive), soyMilk, findError('check-the-drive', steadyDrive)),
    ...allFor(['inverse'], skill('return-trip', returnTrip), savingPower, findError('check-the-trip', returnTrip)),
    ...allFor(['shadows'], treeHeight, flagpole, planMeasuring),
    ...allFor(['gears'], rearTurns, onePedal, bestGear),
  ],
};
