import { connectIdeas } from '@/content/maths/frames';
import {
  allFor,
  amount,
  calc,
  CHILDREN,
  faq,
  gcd,
  intWhere,
  keyIdea,
  lcm,
  listOf,
  lit,
  noun,
  pairWhere,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, MathsPoint, Misconception, Random, Recipe, StepSketch, Working } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import { placeChart } from './pictures';

const mixesUnits: Misconception = {
  id: 'counts-unlike-units-together',
  name: t`没有看清计数单位 | Loses sight of the counting unit`,
  errorType: 'concept',
  ask: t`这里的个数，数的是哪一种单位？ | Which unit is being counted here?`,
  habit: t`只算了数字，没有想这些数字数的是什么单位。 | The digits are worked with no thought for the unit that they count.`,
};

const worth = (many: number, unit: string) =>
  unit.includes('/') ? unit.replace('1', `${many}`) : calc(`${many} × ${unit}`);

const lots = (many: number, unit: string) => t`${many}个${unit} | ${many} lot(s) of ${unit}`;

const countUnitsStep = (value: string, unit: string): StepSketch => ({
  ask: t`${value}里有几个${unit}？ | How many lots of ${unit} are in ${value}?`,
  answer: calc(`(${value}) ÷ (${unit})`),
  writes: t`${value}是${calc(`(${value}) ÷ (${unit})`)}个${unit} | ${value} is ${calc(`(${value}) ÷ (${unit})`)} lot(s) of ${unit}`,
  nudge: t`把${unit}当作“一个”来数。 | Count with ${unit} as your unit.`,
  pointer: unit.includes('/')
    ? t`把它写成和${unit}同分母的分数。 | Write it over the same denominator as ${unit}.`
    : t`找到${unit}所在的数位，从最高位读到这一位。 | Find the place of ${unit}, and read the digits as far as that.`,
});

const howManyUnits = skill('how-many-units', ({ random, level }) => {
  const [parts, wholes] = [random.pick(level([10, 5], [10, 100, 7], [100, 7, 9])), random.int(2, 6)];
  const extra = intWhere(random, 1, parts - 1, (n) => gcd(n, parts) === 1);
  const [unit, all] = [parts % 10 ? `1/${parts}` : calc(`1 ÷ ${parts}`), wholes * parts + extra];
  const value = parts % 10 ? `${wholes} ${extra}/${parts}` : worth(all, unit);
  const last = countUnitsStep(value, unit);
  return {
    prompt: last.ask,
    figure: parts % 10 ? { kind: 'fraction', shapes: [{ shape: 'bar', parts, shaded: 1 }] } : placeChart(value),
    answer: all,
    routes: [`${wholes} × ${parts} + ${extra}`],
    traps: [trap(mixesUnits, extra), trap(mixesUnits, wholes + extra)],
    steps: [
      { ...countUnitsStep(`${wholes}`, unit), pointer: t`先想1里面有几个${unit}。 | First think how many make 1.` },
      { ...last, pointer: t`整数部分数过了，再添上剩下的。 | You have counted the wholes. Add the rest.` },
    ],
    explanation: t`${wholes}是${lots(wholes * parts, unit)}，再添${extra}个，一共${all}个。 | ${wholes} is ${lots(wholes * parts, unit)}, and ${extra} more makes ${all}.`,
  };
});

const scoops = story('scoops', ({ random, level }) => {
  const [parts, child] = [random.pick(level([4, 10], [4, 5, 10], [5, 8, 10])), random.pick(CHILDREN)];
  const [unit, many] = [
    parts === 10 ? '0.1' : `1/${parts}`,
    intWhere(random, parts + 1, parts * 2 - 1, (n) => gcd(n, parts) === 1),
  ];
  const value = worth(many, unit);
  return {
    prompt: t`${child}用量杯往壶里倒水，每杯${unit}升。壶里已有${value}升，再倒几杯正好是2升？ | ${child} fills a kettle with a cup that holds ${unit} L. There is ${value} L in it. How many more cups make 2 L?`,
    figure: {
      kind: 'numberLine',
      from: 0,
      to: 2,
      denominator: parts,
      labels: [0, 1, 2],
      points: [{ at: many / parts, label: value }],
    },
    answer: amount(parts * 2 - many, noun('杯', '', 'cup')),
    routes: [`(2 - ${value}) ÷ (${unit})`],
    traps: [trap(stopsAfterOneStep, many)],
    steps: [
      countUnitsStep(value, unit),
      countUnitsStep('2', unit),
      {
        ask: t`还要倒几杯？ | How many more cups are needed?`,
        sum: `${parts * 2} - ${many}`,
        nudge: t`现在两个量都按“杯”来数了。 | Both amounts are now counted in cups.`,
        pointer: lit(t`从这个点到2，还有几格？ | How many steps is it from this point to 2?`, 'point:0'),
      },
    ],
    explanation: t`${value}是${lots(many, unit)}，2是${lots(parts * 2, unit)}，还差${parts * 2 - many}杯。 | ${value} is ${lots(many, unit)} and 2 is ${lots(parts * 2, unit)}, so it takes ${parts * 2 - many} more.`,
  };
});

/** Two numbers whose units differ, and the unit that counts them both. */
function unlikePair({ random, level }: Recipe): [a: string, b: string, unit: string, slip: string] {
  const [a, b] = [random.int(2, 7), random.int(2, 9)];
  if (random.chance(level(0.7, 0.5, 0.2))) return [worth(a, '0.1'), worth(b, '0.01'), '0.01', worth(a + b, '0.1')];
  const [first, second] = pairWhere(random, [2, 5], [3, 9], (x, y) => x < y && lcm(x, y) <= 20);
  return [`1/${first}`, `1/${second}`, `1/${lcm(first, second)}`, `2/${first + second}`];
}

function likeUnits([a, b, unit, slip]: ReturnType<typeof unlikePair>, sign: '+' | '-'): Working {
  const result = calc(`${a} ${sign} ${b}`, unit.includes('/') ? 'fraction' : 'decimal');
  const [first, second] = [calc(`(${a}) ÷ (${unit})`), calc(`(${b}) ÷ (${unit})`)];
  return {
    answer: result,
    routes: [`${a} ${sign} ${b}`],
    traps: [sign === '+' && trap(mixesUnits, slip)],
    steps: [
      countUnitsStep(a, unit),
      {
        ask: t`${a} ${sign} ${b}，得到几个${unit}？ | How many lots of ${unit} is ${a} ${sign} ${b}?`,
        answer: calc(`${first} ${sign} ${second}`),
        sum: `${first} ${sign} ${second}`,
        nudge: t`单位相同了，个数才能相加减。 | Once the units match, their counts can be combined.`,
        pointer: t`${b}是几个${unit}？ | How many lots of ${unit} is ${b}?`,
      },
      {
        ask: t`写成数，结果是多少？ | What number is that?`,
        sum: `${a} ${sign} ${b}`,
        nudge: t`加减以后，单位变了吗？ | Has the unit changed?`,
        pointer: t`刚才的个数，数的是${unit}。 | What you just found counts lots of ${unit}.`,
      },
    ],
    explanation: t`都用${unit}作单位，分别是${first}个和${second}个，所以${a} ${sign} ${b} = ${result}。 | Counted in lots of ${unit} they are ${first} and ${second}, so ${a} ${sign} ${b} = ${result}.`,
  };
}

const addUnits = skill('add-units', (recipe) => {
  const pair = unlikePair(recipe);
  return {
    ...likeUnits(pair, '+'),
    prompt: t`想着计数单位来算：${pair[0]} + ${pair[1]} | Think in counting units: ${pair[0]} + ${pair[1]}`,
  };
});

const ribbonLeft = story('ribbon-left', (recipe) => {
  const [pair, child] = [unlikePair(recipe), recipe.random.pick(CHILDREN)];
  return {
    ...likeUnits(pair, '-'),
    prompt: t`${child}有${pair[0]}米彩带，做书签用去${pair[1]}米。还剩多少米？ | ${child} has ${pair[0]} m of ribbon, and uses ${pair[1]} m for a bookmark. How many metres are left?`,
  };
});

function unitsTimesUnits(random: Random, [first, second]: readonly [string, string]) {
  const digit = (unit: string) => intWhere(random, 2, unit.includes('/') ? 4 : 9, (n) => n !== 5);
  const [m, n, form] = [
    digit(first),
    digit(second),
    first.includes('/') ? ('fraction' as const) : ('decimal' as const),
  ];
  const [a, b, unit] = [worth(m, first), worth(n, second), calc(`${first} × ${second}`, form)];
  const result = calc(`${a} × ${b}`, form);
  const working: Working = {
    answer: result,
    routes: [`${a} × ${b}`],
    traps: [trap(mixesUnits, worth(m * n, first))],
    steps: [
      {
        ask: t`${a}是${lots(m, first)}，${b}是${lots(n, second)}。单位乘单位，新单位是多少？ | ${a} is ${lots(m, first)}, and ${b} is ${lots(n, second)}. What is unit times unit?`,
        figure: { kind: 'array', rows: m, columns: n, thing: 'square' },
        answer: unit,
        sum: `${first} × ${second}`,
        nudge: t`图里的一小块有多大？ | How big is a small piece of the picture?`,
        pointer: t`它的两条边是${first}和${second}。 | Its sides stand for ${first} and ${second}.`,
      },
      {
        ask: t`有几个这样的新单位？ | How many of the new unit are there?`,
        answer: m * n,
        sum: `${m} × ${n}`,
        nudge: t`个数和个数相乘。 | Multiply count by count.`,
        pointer: t`有${m}行，每行${n}块。 | There are ${m} rows of ${n}.`,
      },
      {
        ask: t`${a} × ${b}是多少？ | What is ${a} × ${b}?`,
        sum: `${a} × ${b}`,
        nudge: t`把个数和新单位合起来。 | Put the count and the new unit together.`,
        pointer: t`看看黑板：有几小块？每块是多少？ | Look at the board. How many pieces are there, and how big is each?`,
      },
    ],
    explanation: t`单位乘单位得${unit}，个数乘个数得${m * n}，所以${a} × ${b} = ${result}。 | Unit times unit is ${unit}, and count times count is ${m * n}. So ${a} × ${b} = ${result}.`,
  };
  return { a, b, result, working };
}

const multiplyUnits = skill('multiply-units', ({ random, level }) => {
  const { a, b, working } = unitsTimesUnits(
    random,
    level(
      ['10', '10'],
      ['0.1', '0.1'],
      random.pick<[string, string]>([
        ['1/5', '1/7'],
        ['0.1', '0.01'],
      ]),
    ),
  );
  return { ...working, prompt: t`想着计数单位来算：${a} × ${b} | Think in counting units: ${a} × ${b}` };
});

const rectangleArea = story('rectangle-area', ({ random, level }) => {
  const [unit, name] = random.chance(level(0.8, 0.4, 0))
    ? ['10', t`学校的长方形操场 | A rectangular playground`]
    : ['0.1', t`一块长方形画板 | A rectangular drawing board`];
  const { a, b, result, working } = random.until(
    () => unitsTimesUnits(random, [unit, unit]),
    (sides) => Number(sides.a) > Number(sides.b),
  );
  return {
    ...working,
    prompt: t`${name}长${a}米，宽${b}米。面积是多少平方米？ | ${name} is ${a} m long and ${b} m wide. What is its area in square metres?`,
    answer: amount(result, 'm2'),
  };
});

const oneIdea = connectIdeas('one-idea', ({ random, focus }) => {
  const [m, n] = pairWhere(random, [2, 5], [2, 4], (a, b) => a !== b);
  const units = ['10', '0.1', '1/11'];
  const sign = focus === 'adding' ? '+' : '×';
  const examples = units.map((unit) =>
    focus === 'numbers' ? worth(m, unit) : `${worth(m, unit)} ${sign} ${worth(n, unit)}`,
  );
  const [right, slip] =
    focus === 'numbers'
      ? [
          t`都是${m}个计数单位 | Each is ${m} of some unit`,
          t`都有${m}，所以一样大 | Each has a ${m}, so they are equal`,
        ]
      : twoWays(focus === 'adding');
  return {
    scene: t`看看${listOf(examples)}。 | Look at ${listOf(examples)}.`,
    right,
    wrong: [trap(mixesUnits, slip), t`三个例子用的是同一种单位 | All three examples use the same unit`],
    steps: units.slice(1).map((unit, at) => countUnitsStep(worth(at && focus !== 'numbers' ? n : m, unit), unit)),
    pointer: t`把每个数都说成“几个什么”。 | Say each number as so many lots of something.`,
    explanation: t`它们的单位分别是${listOf(units)}，道理却一样：${right}。 | Their units are ${listOf(units)}, but the idea is the same. ${right}.`,
  };
});

function twoWays(adds: boolean): [right: Bilingual, slip: Bilingual] {
  return adds
    ? [
        t`个数相加，单位不变 | Add the counts, and keep the unit`,
        t`个数相加，单位也相加 | Add the counts, and add the units`,
      ]
    : [
        t`个数相乘，单位也相乘 | Multiply the counts, and multiply the units`,
        t`个数相乘，单位不变 | Multiply the counts, and keep the unit`,
      ];
}

export const countingUnits: MathsPoint = {
  id: 'counting-units',
  name: t`数与运算的一致性 | One idea behind all numbers`,
  grade: 6,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'calculation', 'reasoning'],
  prerequisites: ['meaning-of-decimals', 'meaning-of-fractions'],
  focuses: ['numbers', 'adding', 'multiplying'],
  keyTerms: ['相同计数单位', '计数单位的个数', '可以直接相加', 'counting unit'],
  bigIdea: t`整数、小数、分数都是在数计数单位；计算就是在算单位是什么、有几个。 | Whole numbers, decimals and fractions all count units. To calculate is to find which unit, and how many.`,
  commonQuestions: [
    faq(
      t`通分和对齐小数点有关系吗？ | Is a common denominator like lining up the points?`,
      '通分, 对齐, denominator, lining up, line up',
      t`有。它们都是为了让相同的计数单位相加减。 | Yes. Both make sure that only like units are added or subtracted.`,
    ),
    faq(
      t`乘法为什么不用统一单位？ | Why need the units not match when multiplying?`,
      '乘法, 统一, multiplying',
      t`两个单位相乘会得到一个新单位，再数新单位有几个就行。 | The units multiply to make a new unit, and then you count those.`,
    ),
  ],
  explainBack: {
    ask: t`这道题里，你数的到底是什么？ | What were you really counting in this problem?`,
    keyIdeas: [
      keyIdea(
        t`先确定计数单位，再算有几个这样的单位。 | I settle on the unit first, then find how many of it there are.`,
        '单位, 几个, 个数, unit, lots of',
        t`你把哪个量当作了“一个”？ | Which amount did you treat as a single thing?`,
      ),
    ],
    weakReason: t`只算数字，小数点和分母最后随便添。 | I work the digits, and put any point or denominator in afterwards.`,
  },
  misconceptions: [mixesUnits],
  generators: [
    ...allFor(['numbers'], howManyUnits, scoops),
    ...allFor(['adding'], addUnits, ribbonLeft),
    ...allFor(['multiplying'], multiplyUnits, rectangleArea),
    oneIdea,
  ],
};
