import { explainFigure } from '@/content/maths/frames';
import { plane, shape, span, stroke, toward } from '@/content/maths/geometry';
import { amount, calc, CHILDREN, choice, lit, range, sentences, story, t, trap } from '@/content/maths/kit';
import type { StepSketch, Writer } from '@/content/maths/kit';
import { diameterAsRadius } from '@/content/maths/misconceptions';
import { radiusAsDiameter, roundTheEdge, TAKE_PI, timesPi } from './circle-measures';
import { missesHiddenSides } from './rectangles';

const bend = (straight: number, radius: number) => [
  ...range(19).map((step) => toward(step * 10 - 90, radius, [straight, 0])),
  ...range(19).map((step) => toward(step * 10 + 90, radius)),
];

const TWO_BENDS: StepSketch = {
  ask: t`把两端的弯道拼在一起，是什么形状？ | What do the two bends make when put together?`,
  answer: choice(t`一个整圆 | A whole circle`, t`一个半圆 | A semicircle`, t`两个整圆 | Two whole circles`),
  nudge: t`每个弯道是圆的多少？ | How much of a circle is each bend?`,
  pointer: t`想象拿掉直道，把两头推到一起。 | Imagine taking out the straights, and pushing the ends together.`,
};

export const oneLap: Writer = ({ random, level }) => {
  const [straight, across] = [random.int(10, 17) * 5, random.pick(level([30, 40], [30, 40, 45], [32, 36, 42]))];
  const sum = `3.14 × ${across} + ${straight} × 2`;
  return {
    prompt: sentences(
      t`跑道由两条直道和两个半圆组成。跑一圈是多少米？ | This track is two straights and two semicircles. How long is a lap?`,
      TAKE_PI,
    ),
    figure: plane(
      shape(bend(straight, across / 2), { tint: 'green' }),
      stroke([straight, -across / 2], [straight, across / 2], { dashed: true }),
      span([straight + across * 0.62, -across / 2], [straight + across * 0.62, across / 2], `${across} m`, 'across'),
      span([0, -across * 0.62], [straight, -across * 0.62], `${straight} m`),
    ),
    answer: amount(calc(sum), 'm'),
    routes: [sum],
    traps: [
      trap(missesHiddenSides, calc(`3.14 × ${across} + ${straight}`)),
      trap(diameterAsRadius, calc(`3.14 × ${across * 2} + ${straight} × 2`)),
    ],
    steps: [
      TWO_BENDS,
      roundTheEdge(t`两个弯道一共多长？ | How long are the two bends together?`, across, 'm'),
      {
        ask: t`加上直道，一圈是多少米？ | With the straights, how long is a lap?`,
        sum: `${timesPi(across)} + ${straight} × 2`,
        nudge: t`一圈要跑几条直道？ | How many straights are in a lap?`,
        pointer: lit(
          t`上下各有一条这么长的；虚线不用跑。 | There is a straight this long on each side. Nobody runs the dashed line.`,
          'span',
        ),
      },
    ],
    explanation: t`一圈是一个圆的周长加两条直道：${sum} = ${calc(sum)}（米）。 | A lap is a whole circle and two straights: ${sum} = ${calc(sum)} m.`,
  };
};

const LANES = plane(
  shape(bend(9, 4.4), { tint: 'red', name: 'outer' }),
  shape(bend(9, 3.6), { tint: 'orange', name: 'inner' }),
  shape(bend(9, 2.8), { tint: 'green' }),
);

const WHERE_LANES_DIFFER: StepSketch = {
  ask: t`外道比内道长，长在哪里？ | Where is the outer lane longer than the inner?`,
  answer: choice(t`只在弯道 | Only on the bends`, t`只在直道 | Only on the straights`, t`处处都长 | Everywhere`),
  nudge: t`把跑道分成直的和弯的来比。 | Compare the straight parts and the curved parts separately.`,
  pointer: lit(t`并排的两条直道，两端是对齐的。 | Side by side, the straights start and end level.`, 'outer', 'inner'),
};

export const staggeredStart = story('staggered-start', ({ random }) => {
  const [child, lane] = [random.pick(CHILDREN), random.pick([1, 1.2, 1.25, 1.1])];
  return {
    prompt: sentences(
      t`${child}帮老师画起跑线。每条跑道宽${lane}米，比赛跑一整圈。外一道的起跑线要提前多少米？ | ${child} helps to mark the start of a one-lap race. Each lane is ${lane} m wide. How far ahead must the next lane out start?`,
      TAKE_PI,
    ),
    figure: LANES,
    answer: amount(timesPi(lane * 2), 'm'),
    routes: [`${lane} × 2 × 3.14`],
    traps: [
      trap(
        radiusAsDiameter,
        timesPi(lane),
        t`直径的两头，是不是都多出了一条道宽？ | Does the diameter gain a lane's width at both ends?`,
      ),
    ],
    steps: [
      WHERE_LANES_DIFFER,
      {
        ask: t`外一道的圆，直径大多少米？ | How much greater is the diameter of the next lane's circle?`,
        answer: amount(lane * 2, 'm'),
        sum: `${lane} × 2`,
        nudge: t`半径大了多少？ | How much greater is its radius?`,
        pointer: lit(
          t`上面和下面各多出一条道宽。 | It gains a lane's width at the top, and another at the bottom.`,
          'outer',
        ),
      },
      {
        ask: t`这一圈多出多少米？ | How much longer is its lap?`,
        sum: `3.14 × ${lane * 2}`,
        nudge: t`直径每增加1米，周长增加多少？ | How much does each extra metre of diameter add to a circle?`,
        pointer: t`用多出的直径乘圆周率。 | Multiply the extra diameter by pi.`,
      },
    ],
    explanation: t`直道一样长；弯道的直径多${lane * 2}米，周长就多${timesPi(lane * 2)}米，要提前这么多。 | The straights are equal. The bends' diameter is ${lane * 2} m more, which adds ${timesPi(lane * 2)} m.`,
  };
});

export const whyStagger = explainFigure('why-stagger', () => ({
  scene: t`绕跑道赛跑，终点相同，外道的起跑线却画在前面。 | In a race round the track, all lanes finish at the same line, yet the outer lanes start further ahead.`,
  figure: LANES,
  right: t`让每个人跑的路程相同 | So that everyone runs the same distance`,
  wrong: [
    t`外道的同学跑得慢 | Runners in the outer lanes are slower`,
    t`外道的直道更长 | The outer straights are longer`,
  ],
  steps: [WHERE_LANES_DIFFER],
  pointer: t`如果并排起跑，谁会吃亏？ | If all started level, who would lose out?`,
  explanation: t`外道弯道的半径大，弯道就长。把多出的部分提前让出来，比赛才公平。 | An outer bend has a bigger radius, so it is longer. Starting ahead by that much makes the race fair.`,
}));
