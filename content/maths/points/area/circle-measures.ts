import { amount, calc, count, show, t, trap, withAnswer } from '@/content/maths/kit';
import type { Bilingual, Misconception, StepSketch } from '@/content/maths/kit';
import { diameterAsRadius } from '@/content/maths/misconceptions';
import type { UnitId } from '@/shared/units';

export const radiusAsDiameter: Misconception = {
  id: 'radius-as-diameter',
  name: t`半径当直径 | Takes the radius for the diameter`,
  errorType: 'misread',
  ask: t`你拿来乘圆周率的，是半径还是直径？ | Did you multiply pi by the radius or by the diameter?`,
  habit: t`求周长时直接用半径乘圆周率；圆周率是周长与直径的比值。 | The radius is multiplied by pi for the circumference. Pi goes with the diameter.`,
};

export const squareAsDouble: Misconception = {
  id: 'square-as-double',
  name: t`把平方算成乘2 | Doubles instead of squaring`,
  errorType: 'calculation',
  ask: t`半径的平方，是哪两个数相乘？ | Which two numbers are multiplied in the radius squared?`,
  habit: t`把半径的平方算成了半径乘2；它是半径乘半径。 | The radius is doubled. Squaring means multiplying it by itself.`,
};

export const TAKE_PI = t`（π取3.14） | Take π as 3.14.`;

export const timesPi = (value: number) => calc(`3.14 × ${show(value)}`);

export const radiusFromDiameter = (radius: number, unit: UnitId): StepSketch => ({
  ask: t`半径是多少？ | What is the radius?`,
  answer: amount(radius, unit),
  sum: `${radius * 2} ÷ 2`,
  traps: [trap(diameterAsRadius, radius * 2)],
  nudge: t`已知的长度，是从圆心量起的吗？ | Is the length you know measured from the centre?`,
  pointer: t`${count(radius * 2, unit)}横穿整个圆，圆心在它的正中间。 | ${count(radius * 2, unit)} goes right across, and the centre is halfway.`,
});

export const discArea = (ask: Bilingual, radius: number, unit: UnitId): StepSketch => ({
  ask,
  answer: amount(timesPi(radius ** 2), unit),
  sum: `3.14 × ${radius}²`,
  traps: [trap(squareAsDouble, timesPi(radius * 2)), trap(diameterAsRadius, timesPi(4 * radius ** 2))],
  nudge: withAnswer(
    t`圆的面积是“半径乘半径”的多少倍？ | A circle's area is how many times the square on its radius?`,
    3.14,
  ),
  pointer: t`先算${radius} × ${radius}，再乘圆周率。 | Work out ${radius} × ${radius}, then multiply by pi.`,
  simpler: { ask: t`${radius}的平方是多少？ | What is ${radius} squared?`, answer: radius ** 2 },
});

export const roundTheEdge = (ask: Bilingual, diameter: number, unit: UnitId): StepSketch => ({
  ask,
  answer: amount(timesPi(diameter), unit),
  sum: `3.14 × ${diameter}`,
  traps: [
    trap(radiusAsDiameter, timesPi(diameter / 2)),
    trap(
      diameterAsRadius,
      timesPi(diameter * 2),
      t`横穿整个圆的那一段有多长？还需要再加倍吗？ | How far is it right across the circle? Does that need doubling again?`,
    ),
  ],
  nudge: t`圆的周长大约是直径的几倍？ | About how many diameters go round a circle?`,
  pointer: t`直径是${count(diameter, unit)}，用它乘圆周率。 | The diameter is ${count(diameter, unit)}. Multiply it by pi.`,
});
