import { explainFigure, findError } from '@/content/maths/frames';
import {
  allFor,
  amount,
  CHILDREN,
  count,
  faq,
  intWhere,
  keyIdea,
  lit,
  nth,
  oneOf,
  onlyFor,
  pairWhere,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Recipe, Sketch } from '@/content/maths/kit';
import { countsStartNumber } from '@/content/maths/misconceptions';
import type { Thing } from '@/shared/figures';
import { runOf } from './number-order';
import { againstStandard, packetCheck, quizScores, recordIt, whatZeroMeans } from './opposite-amounts';
import { dropsMinus, ordersBySize, sideStep, signed, signedStep, zeroAsPositive } from './signed-numbers';

const thermometer = (value: number): Figure => ({
  kind: 'thermometer',
  min: -20,
  max: 20,
  step: 10,
  divisions: 5,
  value,
  unit: '°C',
});

function readThermometer({ random, level }: Recipe): Sketch {
  const value = 2 * intWhere(random, level(-4, -9, -9), level(-1, 2, -3), (n) => n % 5 !== 0);
  const prompt = t`温度计显示多少摄氏度？ | What temperature does the thermometer show?`;
  return {
    prompt,
    figure: thermometer(value),
    answer: amount(value, 'celsius'),
    traps: [trap(dropsMinus, -value)],
    steps: [
      sideStep(
        t`液柱的顶端在哪里？ | Where is the top of the liquid?`,
        value,
        [t`零上 | Above zero`, t`零下 | Below zero`],
        lit(t`把它和0刻度比一比。 | Compare it with the 0 mark.`, 'zero', 'level'),
      ),
      signedStep(
        prompt,
        value,
        lit(t`每小格是2度，从0起数到液面。 | Each small step is 2 degrees. Count from 0 to the liquid.`, 'scale'),
      ),
    ],
    explanation: t`从0往${value < 0 ? '下' : '上'}${Math.abs(value) / 2}小格，每格2度，记作${count(signed(value), 'celsius')}。 | It is ${Math.abs(value) / 2} step(s) of 2 degrees ${value < 0 ? 'below' : 'above'} 0, which is ${count(signed(value), 'celsius')}.`,
  };
}

const CITIES = [t`北京 | Beijing`, t`大连 | Dalian`, t`兰州 | Lanzhou`, t`太原 | Taiyuan`, t`银川 | Yinchuan`];

const coldestCity = story('coldest-city', ({ random, level }) => {
  const [cities, depths] = [random.sample(CITIES, 3), random.sample(runOf(1, 1, level(9, 14, 16)), 3)];
  const [coldest, mildest] = [Math.max(...depths), Math.min(...depths)];
  const cityAt = (depth: number) => nth(cities, depths.indexOf(depth));
  return {
    prompt: t`这是冬天某一天的最低气温。哪个城市最冷？ | Here are the lowest temperatures on a winter's day. Which city is coldest?`,
    figure: { kind: 'table', headings: 'left', rows: depths.map((depth) => [cityAt(depth), `−${depth}°C`]) },
    answer: oneOf(cities, cityAt(coldest)),
    traps: [trap(ordersBySize, cityAt(mildest))],
    steps: [
      {
        ask: t`−${mildest}°C再降低1度，是多少？ | What is 1 degree colder than −${mildest}°C?`,
        answer: amount(-mildest - 1, 'celsius'),
        traps: [
          trap(
            ordersBySize,
            1 - mildest,
            t`变得更冷，是离零度更近，还是更远？ | Is colder than this nearer to zero, or further away?`,
          ),
        ],
        writes: t`越冷，离0越远 | Colder is further below 0`,
        nudge: t`变冷时，液柱往哪边走？ | Which way does the liquid move as it gets colder?`,
        pointer: t`已经在0的下面${mildest}格，再往下一格。 | It is ${mildest} below 0 already. Go another step down.`,
      },
      {
        ask: t`哪个城市最冷？ | Which city is coldest?`,
        nudge: t`在温度计上，谁的液柱最低？ | Whose thermometer stands lowest?`,
        pointer: lit(t`找零下最多的。 | Find the furthest below zero.`, 'column:1'),
      },
    ],
    solvedFigure: thermometer(-coldest),
    explanation: t`−${coldest}°C比0°C低${coldest}度，低得最多，所以${cityAt(coldest)}最冷。 | −${coldest}°C is ${coldest} degrees below zero, the furthest of all, so ${cityAt(coldest)} is coldest.`,
  };
});

const axis = (step: number, points: { at: number; label?: string; thing?: Thing }[]): Figure => ({
  kind: 'numberLine',
  from: -5,
  to: 5,
  step,
  labels: [0, 1],
  points,
});

const readPoint = skill('read-point', ({ random, level }) => {
  const step = level(1, 0.5, 0.5);
  const value = intWhere(random, -5 / step, level(-1, 4, -1), (n) => n !== 0 && n * step !== 1) * step;
  const prompt = t`点A表示什么数？ | Which number is at A?`;
  return {
    prompt,
    figure: axis(step, [{ at: value, label: 'A' }]),
    answer: value,
    traps: [
      trap(dropsMinus, -value),
      value < 0 &&
        value % 1 !== 0 &&
        trap(ordersBySize, value - 1, t`负数要从0往哪边数？ | Which way from 0 are negative numbers counted?`),
    ],
    steps: [
      sideStep(
        t`点A在0的哪一边？ | On which side of 0 is the point?`,
        value,
        [t`右边 | To the right`, t`左边 | To the left`],
        lit(t`它和1在同一边吗？ | Is it on the same side as 1?`, 'point:0'),
      ),
      signedStep(
        prompt,
        value,
        t`先看0到1有几格，再从0数到点A。 | See how many steps make 1, then count from 0 to the point.`,
      ),
    ],
    explanation: t`点A在0的${value < 0 ? '左' : '右'}边，离0有${Math.abs(value)}个单位，表示${signed(value)}。 | The point is ${Math.abs(value)} to the ${value < 0 ? 'left' : 'right'} of 0, so it is ${signed(value)}.`,
  };
});

const robotWalk = story('robot-walk', ({ random, level }) => {
  const [start, end, child] = [random.int(1, level(2, 4, 5)), -random.int(1, level(3, 5, 5)), random.pick(CHILDREN)];
  const line = axis(1, [{ at: start, thing: 'car' }]);
  return {
    prompt: t`${child}的遥控车停在数线上${start}的位置。向左开${start - end}格，会停在哪个数上？ | ${child}'s toy car is at ${start} on the number line. It drives ${start - end} steps to the left. Where does it stop?`,
    figure: line,
    answer: end,
    routes: [`${start} - ${start - end}`],
    traps: [trap(dropsMinus, -end), trap(countsStartNumber, end + 1)],
    steps: [
      {
        ask: t`开到0以后，还要再开几格？ | Once it reaches 0, how many steps are still to go?`,
        answer: -end,
        sum: `${start - end} - ${start}`,
        nudge: t`开到0，用掉了几格？ | How many steps does it take to reach 0?`,
        pointer: lit(
          t`从一共的${start - end}格里去掉这一段。 | Take that stretch from the ${start - end} steps.`,
          'point:0',
        ),
      },
      {
        ...signedStep(
          t`把它停的位置拖出来。 | Drag the pin to where it stops.`,
          end,
          t`从0接着往左数。 | Carry on to the left from 0.`,
        ),
        figure: line,
        handsOn: true,
      },
    ],
    solvedFigure: {
      kind: 'numberLine',
      from: -5,
      to: 5,
      step: 1,
      jumps: [
        { from: start, to: 0 },
        { from: 0, to: end },
      ],
    },
    explanation: t`先开${start}格到0，再向左${-end}格，停在${signed(end)}。 | It takes ${start} step(s) to reach 0, and ${-end} more to stop at ${signed(end)}.`,
  };
});

const whySmaller = explainFigure('why-smaller', ({ random }) => {
  const [near, far] = pairWhere(random, [1, 4], [2, 5], (a, b) => a < b);
  return {
    scene: t`${far}比${near}大，−${far}却比−${near}小。 | ${far} is more than ${near}, yet −${far} is less than −${near}.`,
    figure: axis(1, [{ at: -near, label: `−${near}` }]),
    right: t`数线上，越靠左的数越小 | Further left on the line is always smaller`,
    wrong: [
      trap(
        ordersBySize,
        t`数线上，离0越远的数越小 | Further from 0 on the line is always smaller`,
        t`这句话对正数也成立吗？ | Is that true of positive numbers too?`,
      ),
      t`带负号的数都比别的数小 | A negative is less than every other number`,
    ],
    steps: [
      {
        ask: t`−${far}在−${near}的哪一边？ | On which side of −${near} is −${far}?`,
        answer: whether(false, t`右边 | To the right`, t`左边 | To the left`),
        nudge: t`它们谁离0更远？ | Which of them is further from 0?`,
        pointer: t`从0出发，朝负数的方向数${far}格。 | From 0, count ${far} steps in the negative direction.`,
      },
    ],
    pointer: t`再用${near}和${far}检验每句话。 | Test each reason on ${near} and ${far} as well.`,
    explanation: t`数线上左边的数总比右边的小。−${far}在−${near}的左边，所以更小。 | On a number line, left is always less than right, and −${far} lies to the left of −${near}.`,
  };
});

export const negativeNumbers: MathsPoint = {
  id: 'negative-numbers',
  name: t`负数 | Negative numbers`,
  grade: 6,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'symbolAwareness'],
  prerequisites: ['meaning-of-decimals'],
  focuses: ['temperatures', 'opposites', 'using', 'number-line'],
  keyTerms: ['负数', '正数', '记作', '零下', '海平面', 'negative', 'below zero'],
  bigIdea: t`正数和负数表示意义相反的量。0是它们的分界，既不是正数，也不是负数。 | Positive and negative numbers measure in opposite directions. Zero divides them, and is neither.`,
  commonQuestions: [
    faq(
      t`0表示没有吗？ | Does 0 mean nothing?`,
      '没有, 0度, nothing, zero mean',
      t`这里的0是选定的标准或分界。比如0°C也是一个温度。 | Here it is a chosen standard or dividing line. For example, 0°C is a real temperature.`,
    ),
    faq(
      t`正号可以不写吗？ | Can I leave the sign out?`,
      '正号, 负号, 不写, sign',
      t`正号可以省略，负号一定要写，不然意思就反了。 | You can leave out a plus, but never a minus, or the meaning is reversed.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎样判断正负的？ | How did you tell positive from negative?`,
    keyIdeas: [
      keyIdea(
        t`先找到0，再看在0的哪一边。 | I find 0 first, then see which side of it the number is on.`,
        '哪一边, 零下, 相反, 左边, 标准, 比0, 负号, side, below, opposite, left, minus',
        t`你拿什么作分界？ | What was your dividing line?`,
      ),
    ],
    weakReason: t`数字大的是正数，数字小的是负数。 | Big digits are positive, and small digits negative.`,
  },
  misconceptions: [dropsMinus, ordersBySize, zeroAsPositive],
  generators: [
    ...allFor(
      ['temperatures'],
      skill('read-thermometer', readThermometer),
      coldestCity,
      findError('check-a-friend', readThermometer),
    ),
    ...allFor(['opposites'], recordIt, quizScores),
    ...allFor(['using'], againstStandard, packetCheck),
    ...allFor(['number-line'], readPoint, robotWalk, whySmaller),
    onlyFor(['opposites', 'using'], whatZeroMeans),
  ],
};
