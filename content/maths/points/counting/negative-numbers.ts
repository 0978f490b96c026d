import { explainMethod, findError, meaningOfStep } from '@/content/maths/frames';
import {
  allFor,
  amount,
  calc,
  CHILDREN,
  choice,
  count,
  faq,
  intWhere,
  keyIdea,
  listOf,
  lit,
  nth,
  oneOf,
  onlyFor,
  pairWhere,
  sentences,
  skill,
  story,
  t,
  trap,
  twoOf,
  whether,
} from '@/content/maths/kit';
import type {
  Bilingual,
  Counted,
  Figure,
  MathsPoint,
  Misconception,
  Recipe,
  Sketch,
  StepSketch,
} from '@/content/maths/kit';
import { countsStartNumber } from '@/content/maths/misconceptions';
import type { Thing } from '@/shared/figures';
import { runOf } from './number-order';
import { numberCards } from './pictures';

const dropsMinus: Misconception = {
  id: 'loses-direction-of-signed-number',
  name: t`正负号弄错了 | Gets the sign wrong`,
  errorType: 'concept',
  ask: t`它在0的哪一边？ | On which side of 0 is it?`,
  habit: t`只看了离0有多远，没有看方向；相反的方向要用相反的符号。 | Only the distance from 0 is noticed. Opposite directions take opposite signs.`,
};

const ordersBySize: Misconception = {
  id: 'orders-negatives-by-size',
  name: t`比负数时只看数字 | Compares negatives by their digits`,
  errorType: 'concept',
  ask: t`把它们标在数线上，谁在最左边？ | Mark them on a number line. Which is furthest left?`,
  habit: t`以为负号后面的数越大，这个数就越大；其实它离0越远，就越小。 | A bigger number after the minus is taken to be larger. The further below 0 it is, the smaller it is.`,
};

const zeroAsPositive: Misconception = {
  id: 'zero-as-positive',
  name: t`把0当成正数 | Counts 0 as positive`,
  errorType: 'concept',
  ask: t`记着0的那一轮，真的加分了吗？ | Did the round marked 0 really gain anything?`,
  habit: t`以为不带负号的都是正数；0既不是正数，也不是负数。 | Anything without a minus is called positive. Zero is neither positive nor negative.`,
};

const sideStep = (
  ask: Bilingual,
  value: number,
  sides: [above: Bilingual, below: Bilingual],
  pointer: StepSketch['pointer'],
): StepSketch => ({
  ask,
  answer: whether(value > 0, ...sides),
  nudge: t`先找到作为分界的0。 | First find the 0 that divides the two sides.`,
  pointer,
});

const signedStep = (ask: Bilingual, value: number, pointer: StepSketch['pointer']): StepSketch => ({
  ask,
  writes: t`记作${value} | It is written ${value}`,
  nudge: t`符号表示方向，数字表示离0有多远。 | The sign gives the direction, and the digits the distance from 0.`,
  pointer,
});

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
    explanation: t`从0往${value < 0 ? '下' : '上'}${Math.abs(value) / 2}小格，每格2度，记作${count(value, 'celsius')}。 | It is ${Math.abs(value) / 2} step(s) of 2 degrees ${value < 0 ? 'below' : 'above'} 0, which is ${count(value, 'celsius')}.`,
  };
}

const CITIES = [t`北京 | Beijing`, t`沈阳 | Shenyang`, t`兰州 | Lanzhou`, t`太原 | Taiyuan`, t`银川 | Yinchuan`];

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
        traps: [trap(ordersBySize, 1 - mildest)],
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

const OPPOSITES: { up: Bilingual; down: Bilingual; unit: Counted; scale: number }[] = [
  { up: t`向东走 | walking east`, down: t`向西走 | walking west`, unit: 'm', scale: 10 },
  { up: t`存入 | paying in`, down: t`取出 | taking out`, unit: 'yuan', scale: 50 },
  { up: t`水位上升 | a rise of`, down: t`水位下降 | a fall of`, unit: 'cm', scale: 1 },
  { up: t`运进 | bringing in`, down: t`运出 | sending out`, unit: 't', scale: 1 },
];

const recordIt = skill('record-it', ({ random, level }) => {
  const { up, down, unit, scale } = random.pick(OPPOSITES);
  const [known, size] = twoOf(random, runOf(scale * 2, scale, 8));
  const value = random.chance(level(1, 0.8, 0.7)) ? -size : size;
  const event = t`${value < 0 ? down : up}${count(size, unit)} | ${value < 0 ? down : up} ${count(size, unit)}`;
  const ask = t`${event}记作多少？ | How do we record ${event}?`;
  return {
    prompt: sentences(
      t`${up}${count(known, unit)}记作+${known}。 | We record ${up} ${count(known, unit)} as +${known}.`,
      ask,
    ),
    figure: {
      kind: 'numberLine',
      from: -10 * scale,
      to: 10 * scale,
      step: scale,
      labels: [0],
      jumps: [{ from: 0, to: known, label: `+${known}` }],
    },
    answer: value,
    traps: [trap(dropsMinus, -value)],
    steps: [
      {
        ...sideStep(
          t`这两件事的意义怎样？ | How do the two events compare?`,
          value,
          [t`方向相同 | The same way`, t`正好相反 | Opposite ways`],
          t`先不看数，只比前面的词。 | Ignore the numbers, and compare the words.`,
        ),
        nudge: t`题里把什么规定为正？ | What has been chosen as positive?`,
      },
      signedStep(ask, value, lit(t`从0出发，它该画向哪一边？ | From 0, which way would its arrow go?`, 'jump:0')),
    ],
    explanation: t`规定了${up}为正，${down}就为负。${event}记作${value}。 | Opposite directions take opposite signs, so ${event} is ${value}.`,
  };
});

const quizScores = story('quiz-scores', ({ random, level }) => {
  const [child, losses] = [random.pick(CHILDREN), random.int(1, level(2, 3, 4))];
  const scores = random.shuffle([
    0,
    ...random.sample(runOf(1, 1, 9), 5).map((size, at) => (at < losses ? -size : size)),
  ]);
  const kinds = [t`正数 | Positive`, t`负数 | Negative`, t`都不是 | Neither`];
  const ask = t`${child}有几轮是加分的？ | In how many rounds did ${child} gain points?`;
  return {
    prompt: sentences(
      t`知识竞赛里，加分记为正，扣分记为负。这是六轮的记录。 | In a quiz, gains are positive and losses negative. Here are six rounds.`,
      ask,
    ),
    figure: numberCards(scores.map((score, at) => `${score > 0 && at % 2 ? '+' : ''}${score}`.replace('-', '−'))),
    answer: 5 - losses,
    traps: [trap(zeroAsPositive, 6 - losses), trap(dropsMinus, losses)],
    steps: [
      {
        ask: t`记录里的0是什么数？ | What kind of number is the 0?`,
        answer: oneOf(kinds, nth(kinds, 2)),
        traps: [trap(zeroAsPositive, nth(kinds, 0))],
        writes: t`0是正、负数的分界 | 0 divides positive from negative`,
        nudge: t`这一轮加分了吗？扣分了吗？ | Did that round gain anything? Did it lose anything?`,
        pointer: lit(t`想想它在数线上的位置。 | Think where it sits on a number line.`, `card:${scores.indexOf(0)}`),
      },
      {
        ask,
        writes: t`${5 - losses}个正数 | ${5 - losses} positive number(s)`,
        nudge: t`正号可以省略不写。 | A plus sign may be left out.`,
        pointer: t`去掉带负号的，再去掉0。 | Leave out those with a minus, and the 0.`,
      },
    ],
    explanation: t`正数有${listOf(scores.filter((score) => score > 0))}，共${5 - losses}个。0既不是正数，也不是负数。 | The gains are ${listOf(scores.filter((score) => score > 0))}: ${5 - losses} round(s). Zero is neither positive nor negative.`,
  };
});

const whatZeroMeans = meaningOfStep('what-it-means', ({ random }) => {
  const [standard, gap, child] = [random.int(9, 13) * 10, random.int(2, 9), random.pick(CHILDREN)];
  return {
    scene: t`跳绳以每分钟${standard}下为标准，多跳1下记作+1。${child}的成绩记作−${gap}。 | The skipping target is ${standard} a minute, and 1 over is recorded as +1. ${child} gets −${gap}.`,
    subject: `−${gap}`,
    right: t`跳了${standard - gap}下 | ${standard - gap} skips`,
    wrong: [
      trap(dropsMinus, t`跳了${standard + gap}下 | ${standard + gap} skips`),
      t`只跳了${gap}下 | Only ${gap} skips`,
    ],
    steps: [
      {
        ask: t`记作0的同学，跳了多少下？ | How many skips does a record of 0 mean?`,
        answer: standard,
        writes: t`0表示${standard}下 | 0 means ${standard} skips`,
        nudge: t`这里的0表示“没有跳”吗？ | Does 0 mean no skipping here?`,
        pointer: t`它表示比标准不多也不少。 | It means neither over the target nor under it.`,
      },
    ],
    pointer: t`正号表示比标准多，负号呢？ | A plus means over the target. What about a minus?`,
    explanation: t`−${gap}表示比标准少${gap}下：${standard} - ${gap} = ${standard - gap}。 | It means ${gap} under the target: ${standard} - ${gap} = ${standard - gap}.`,
  };
});

const againstStandard = skill('against-standard', ({ random, level }) => {
  const [standard, child] = [random.int(29, 31) * 5, random.pick(CHILDREN)];
  const gap = intWhere(random, -level(5, 9, 9), level(2, 4, 4), (n) => Math.abs(n) > 1);
  const height = standard + gap;
  const ask = t`${child}的身高记作多少？ | How is ${child}'s height recorded?`;
  return {
    prompt: sentences(
      t`把${standard}厘米记作0，高出的部分记为正。${child}高${height}厘米。 | A height of ${standard} cm is recorded as 0, and taller is positive. ${child} is ${height} cm tall.`,
      ask,
    ),
    figure: {
      kind: 'numberLine',
      from: standard - 10,
      to: standard + 10,
      step: 1,
      labels: [standard],
      points: [{ at: height, label: `${height}` }],
    },
    answer: gap,
    routes: [`${height} - ${standard}`],
    traps: [trap(dropsMinus, -gap)],
    steps: [
      sideStep(
        t`${child}和标准比，怎么样？ | How does ${child} compare with the standard?`,
        gap,
        [t`比标准高 | Taller`, t`比标准矮 | Shorter`],
        t`这里的0是${standard}厘米。 | Here, 0 stands for ${standard} cm.`,
      ),
      signedStep(ask, gap, t`${height}和${standard}相差多少？ | How far apart are ${height} and ${standard}?`),
    ],
    explanation: t`${child}比标准${gap > 0 ? '高' : '矮'}${Math.abs(gap)}厘米，记作${gap}。 | ${child} is ${Math.abs(gap)} cm ${gap > 0 ? 'above' : 'below'} the standard, which is recorded as ${gap}.`,
  };
});

const packetCheck = story('packet-check', ({ random }) => {
  const [mass, slack] = [random.int(2, 10) * 50, random.int(3, 8)];
  const [least, most, good] = [mass - slack, mass + slack, mass - random.int(1, slack - 1)];
  const limit = (word: Bilingual, sign: string): StepSketch => ({
    ask: t`合格的一袋，最${word}是多少克？ | What is the ${word} that a packet may weigh?`,
    answer: amount(calc(`${mass} ${sign} ${slack}`), 'g'),
    sum: `${mass} ${sign} ${slack}`,
    nudge: t`“±”是把哪两个符号写在了一起？ | Which signs are joined in “±”?`,
    pointer: t`和${mass}克相差不能超过${slack}克。 | It may differ from ${mass} g by up to ${slack} g.`,
  });
  return {
    prompt: t`饼干袋上印着“净含量${mass}±${slack}克”。质检员称了几袋，哪一袋合格？ | A biscuit packet says “${mass}±${slack} g”. An inspector weighs some. Which passes?`,
    answer: choice(count(good, 'g'), count(least - random.int(1, 4), 'g'), count(most + random.int(1, 4), 'g')),
    steps: [
      limit(t`少 | least`, '-'),
      limit(t`多 | most`, '+'),
      {
        ask: t`哪一袋合格？ | Which packet passes?`,
        nudge: t`比${mass}克轻，就一定不合格吗？ | Does a packet under ${mass} g always fail?`,
        pointer: t`找${least}和${most}之间的。 | Look between ${least} and ${most}.`,
      },
    ],
    solvedFigure: {
      kind: 'numberLine',
      from: least,
      to: most,
      step: 1,
      labels: [least, mass, most],
      points: [{ at: good }],
    },
    explanation: t`比标准多或少不超过${slack}克都合格，也就是${least}克到${most}克。${good}克在这个范围里。 | Up to ${slack} g either way is allowed: from ${least} g to ${most} g. Only ${good} g is in that range.`,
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
    explanation: t`点A在0的${value < 0 ? '左' : '右'}边，离0有${Math.abs(value)}个单位，表示${value}。 | The point is ${Math.abs(value)} to the ${value < 0 ? 'left' : 'right'} of 0, so it is ${value}.`,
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
    explanation: t`先开${start}格到0，再向左${-end}格，停在${end}。 | It takes ${start} step(s) to reach 0, and ${-end} more to stop at ${end}.`,
  };
});

const whySmaller = explainMethod('why-smaller', ({ random }) => {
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
