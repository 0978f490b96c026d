import {
  adding,
  disc,
  lettered,
  note,
  plane,
  pointOption,
  shape,
  stroke,
  toward,
  triangleWith,
  turned,
} from '@/content/maths/geometry';
import { amount, CHILDREN, choice, lit, nth, range, story, t, trap, whether } from '@/content/maths/kit';
import type { Bilingual, StepSketch, Writer } from '@/content/maths/kit';
import { choosesWrongOperation, otherProtractorScale } from '@/content/maths/misconceptions';

export const markThePoint: Writer = ({ random, level }) => {
  const [degrees, fromLeft] = [
    random.pick([30, 40, 50, 60, 70, 110, 120, 130, 140, 150]),
    level(false, random.chance(), true),
  ];
  const rim = (opening: number, radius = 5) => toward(fromLeft ? 180 - opening : opening, radius);
  const letters = random.shuffle(['P', 'Q', 'R']);
  const option = (index: number) => pointOption(nth(letters, index));
  const figure = plane(
    disc([0, 0], 5, { sector: [0, 180] }),
    range(17).map((tick) =>
      stroke(rim(tick * 10 + 10, tick % 3 === 2 ? 4.1 : 4.6), rim(tick * 10 + 10), { tint: 'blue' }),
    ),
    [-4.1, 4.1].map((x) => note([x, 0.45], '0')),
    stroke([0, 0], rim(0, 6.5), { name: 'arm' }),
    lettered([0, 0], 'O'),
    lettered(rim(0, 6.5), 'M'),
    [degrees, 180 - degrees, 90].map((opening, index) => lettered(rim(opening), nth(letters, index))),
  );
  return {
    prompt: t`量角器上每小格是10°。以射线OM为一条边画${degrees}°的角，另一条边要经过哪个点？ | Each space on this protractor is 10°. You draw an angle of ${degrees}° with OM as one arm. Which point does the other arm pass through?`,
    figure,
    answer: choice(option(0), trap(otherProtractorScale, option(1)), option(2)),
    steps: [
      {
        ask: t`要画的是锐角还是钝角？ | Will the angle be acute or obtuse?`,
        answer: acuteOrObtuse(degrees),
        nudge: t`先和直角比一比。 | Compare it with a right angle first.`,
        pointer: t`${degrees}°比90°大，还是小？ | Is ${degrees}° more or less than 90°?`,
      },
      {
        ask: t`该在哪个点做记号？ | Which point should you mark?`,
        nudge: t`0°刻度线要和哪条线重合？ | Which line must the 0° mark lie on?`,
        pointer: lit(t`从这条边起，10°、10°地数。 | Count in tens from this arm.`, 'arm'),
      },
    ],
    solvedFigure: adding(figure, stroke([0, 0], rim(degrees)), {
      angle: [rim(0), [0, 0], rim(degrees)],
      label: `${degrees}°`,
    }),
    explanation: t`从OM所在的0°起数${degrees / 10}小格，到${option(0)}。从O出发经过它画射线。 | Count ${degrees / 10} spaces from OM to reach ${nth(letters, 0)}, then draw a ray from O through it.`,
  };
};

export const acuteOrObtuse = (degrees: number) => whether(degrees < 90, t`锐角 | Acute`, t`钝角 | Obtuse`);

export const setSquares = story('set-squares', ({ random }) => {
  const [first, second, child] = [random.pick([30, 60, 90]), random.pick([45, 90]), random.pick(CHILDREN)];
  const [firstOther, secondOther] = [first === 90 ? 30 : 90, second === 90 ? 45 : 90];
  const marks = (at: number, other: number) =>
    [' ', `${other}°`, `${180 - at - other}°`].map((mark) => (mark === '90°' ? 'right' : mark));
  const corner = (colour: Bilingual, degrees: number, name: string): StepSketch => ({
    ask: t`${colour}三角尺放在点O的角是多少度？ | What angle does the ${colour} set square have at O?`,
    answer: amount(degrees, 'degree'),
    writes: t`${colour}：${degrees}° | The ${colour} angle: ${degrees}°`,
    nudge: t`回想这种三角尺的三个角。 | Recall the three angles of this set square.`,
    pointer: lit(
      t`另外两个角已经标出来了，还缺哪个？ | Its other two angles are marked. Which is missing?`,
      `${name}.angle:0`,
    ),
  });
  return {
    prompt: t`${child}没带量角器，用一副三角尺在点O拼出一个角。拼成的角是多少度？ | ${child} has no protractor, and joins two set squares at O to draw an angle. How many degrees is it?`,
    figure: plane(
      shape(triangleWith(first, firstOther, first === 60 ? 3.5 : 6), { angles: marks(first, firstOther) }),
      shape(turned(triangleWith(second, secondOther, 4.5), first), {
        name: 'green',
        tint: 'green',
        angles: marks(second, secondOther),
      }),
      lettered([0, 0], 'O'),
    ),
    answer: amount(first + second, 'degree'),
    traps: [trap(choosesWrongOperation, Math.abs(first - second))],
    steps: [
      corner(t`蓝色 | blue`, first, 'shape'),
      corner(t`绿色 | green`, second, 'green'),
      {
        ask: t`拼成的角是多少度？ | What angle do they make together?`,
        sum: `${first} + ${second}`,
        nudge: t`两个角是挨着的，还是叠着的？ | Are the angles side by side, or overlapping?`,
        pointer: lit(t`大角由这两个角组成。 | The big angle is made of these two.`, 'shape.angle:0', 'green.angle:0'),
      },
    ],
    explanation: t`两个角挨着拼，度数相加：${first} + ${second} = ${first + second}，是${first + second}°。 | Angles side by side add up: ${first} + ${second} = ${first + second}, so it is ${first + second}°.`,
  };
});
