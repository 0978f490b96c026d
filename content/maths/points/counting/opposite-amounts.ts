import { meaningOfStep } from '@/content/maths/frames';
import {
  amount,
  calc,
  CHILDREN,
  choice,
  count,
  intWhere,
  listOf,
  lit,
  nth,
  oneOf,
  sentences,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { Bilingual, Counted, StepSketch } from '@/content/maths/kit';
import { runOf } from './number-order';
import { numberCards } from './pictures';
import { dropsMinus, sideStep, signed, signedStep, zeroAsPositive } from './signed-numbers';

const OPPOSITES: { up: Bilingual; down: Bilingual; unit: Counted; scale: number }[] = [
  { up: t`向东走 | walking east`, down: t`向西走 | walking west`, unit: 'm', scale: 10 },
  { up: t`存入 | paying in`, down: t`取出 | taking out`, unit: 'yuan', scale: 50 },
  { up: t`水位上升 | a rise of`, down: t`水位下降 | a fall of`, unit: 'cm', scale: 1 },
  { up: t`运进 | bringing in`, down: t`运出 | sending out`, unit: 't', scale: 1 },
];

export const recordIt = skill('record-it', ({ random, level }) => {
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
    explanation: t`规定了${up}为正，${down}就为负。${event}记作${signed(value)}。 | Opposite directions take opposite signs, so ${event} is ${signed(value)}.`,
  };
});

export const quizScores = story('quiz-scores', ({ random, level }) => {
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
    figure: numberCards(scores.map((score, at) => `${score > 0 && at % 2 ? '+' : ''}${signed(score)}`)),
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

export const whatZeroMeans = meaningOfStep('what-it-means', ({ random }) => {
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

export const againstStandard = skill('against-standard', ({ random, level }) => {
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
    explanation: t`${child}比标准${gap > 0 ? '高' : '矮'}${Math.abs(gap)}厘米，记作${signed(gap)}。 | ${child} is ${Math.abs(gap)} cm ${gap > 0 ? 'above' : 'below'} the standard, which is recorded as ${signed(gap)}.`,
  };
});

export const packetCheck = story('packet-check', ({ random }) => {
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
