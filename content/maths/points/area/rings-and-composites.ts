import { choosePlan, findError } from '@/content/maths/frames';
import { disc, note, oblong, plane, regular, shape, sized, stroke, toward, turned } from '@/content/maths/geometry';
import {
  amount,
  calc,
  count,
  faq,
  keyIdea,
  lit,
  onlyFor,
  sentences,
  skill,
  story,
  t,
  trap,
  unitWord,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Working, Writer } from '@/content/maths/kit';
import { diameterAsRadius, stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { PlaneItem } from '@/shared/figures';
import type { Wording } from '@/shared/language';
import { discArea, radiusFromDiameter, squareAsDouble, TAKE_PI, timesPi } from './circle-measures';

const squaresTheDifference: Misconception = {
  id: 'squares-the-difference',
  name: t`先减半径再平方 | Squares the difference of the radii`,
  errorType: 'method',
  ask: t`你算出的，是一个圆环，还是一个小圆？ | Have you found the area of a ring, or of a small circle?`,
  habit: t`用两个半径的差去平方；圆环是大圆面积减小圆面积。 | The radii are subtracted before squaring. A ring is the big circle's area minus the small circle's.`,
};

function ring(outer: number, inner: number, unit: 'cm' | 'm', mark: PlaneItem | PlaneItem[]): Working {
  const [sum, square] = [`3.14 × (${outer}² - ${inner}²)`, `${unit}2` as const];
  return {
    figure: plane(
      disc([0, 0], outer),
      disc([0, 0], inner, { tint: 'white', name: 'hole' }),
      stroke([0, 0], [-inner, 0], { ends: 'ray', label: `${inner}` }),
      mark,
    ),
    answer: amount(calc(sum), square),
    routes: [sum, `3.14 × ${outer}² - 3.14 × ${inner}²`],
    traps: [trap(squaresTheDifference, timesPi((outer - inner) ** 2)), trap(stopsAfterOneStep, timesPi(outer ** 2))],
    steps: [
      discArea(
        t`连中间一起算，大圆的面积是多少？ | With the middle included, what is the big circle's area?`,
        outer,
        square,
      ),
      {
        ask: t`圆环的面积是多少？ | What is the area of the ring?`,
        sum: `${timesPi(outer ** 2)} - 3.14 × ${inner}²`,
        nudge: t`刚才多算了哪一部分？ | Which part have you counted that is not in the ring?`,
        pointer: lit(t`算出这个小圆的面积，再去掉。 | Find this small circle's area, and take it away.`, 'hole'),
      },
    ],
    explanation: t`圆环是大圆减小圆：${sum} = ${calc(sum)}（${unitWord(square)}）。 | A ring is the big circle minus the small: ${sum} = ${count(calc(sum), square)}.`,
  };
}

const ringArea: Writer = ({ random, level }) => {
  const inner = random.int(3, level(4, 6, 8));
  const outer = inner + random.int(2, 4);
  return {
    ...ring(outer, inner, 'cm', [
      stroke([0, 0], toward(-35, outer), { ends: 'arrow' }),
      note(toward(-30, outer * 1.38), `R = ${outer}`),
    ]),
    prompt: sentences(
      t`圆环的内半径是${inner}厘米，外半径是${outer}厘米。它的面积是多少？ | A ring's inner radius is ${inner} cm, and its outer radius is ${outer} cm. What is its area?`,
      TAKE_PI,
    ),
  };
};

const pondPath = story('pond-path', ({ random, level }) => {
  const [inner, width] = [random.int(3, level(4, 6, 8)), random.int(1, 2)];
  const working = ring(
    inner + width,
    inner,
    'm',
    stroke([inner, 0], [inner + width, 0], { tint: 'red', name: 'width' }),
  );
  return {
    ...working,
    prompt: sentences(
      t`圆形荷花池的半径是${inner}米，周围修一条${width}米宽的小路。小路的面积是多少？ | A round lotus pond has a radius of ${inner} m. A path ${width} m wide goes round it. What is the path's area?`,
      TAKE_PI,
    ),
    steps: [
      {
        ask: t`从池中心到小路外沿有多远？ | How far is it from the pond's centre to the path's outer edge?`,
        answer: amount(inner + width, 'm'),
        sum: `${inner} + ${width}`,
        nudge: t`路宽是大圆的半径吗？ | Is the path's width the big circle's radius?`,
        pointer: lit(t`先走到池边，再走过这一段。 | Go to the pond's edge, then across this part.`, 'width'),
      },
      ...working.steps,
    ],
  };
});

const quarterCut = skill('quarter-cut', ({ random, level }) => {
  const side = random.int(2, level(4, 6, 10)) * 2;
  const [quarter, sum] = [timesPi(side ** 2 / 4), `${side} × ${side} - 3.14 × ${side}² ÷ 4`];
  return {
    prompt: sentences(
      t`从正方形里剪去一个以顶点为圆心的扇形。涂色部分的面积是多少？ | A quarter circle is cut from this square. What is the shaded area?`,
      TAKE_PI,
    ),
    figure: plane(sized(side, side, 'cm'), disc([0, 0], side, { sector: [0, 90], tint: 'white' })),
    answer: amount(calc(sum), 'cm2'),
    routes: [sum],
    traps: [trap(stopsAfterOneStep, quarter)],
    steps: [
      {
        ask: t`空白扇形的面积是多少？ | What is the area of the blank part?`,
        answer: amount(quarter, 'cm2'),
        sum: `3.14 × ${side}² ÷ 4`,
        nudge: t`它的半径是多少？是整个圆的几分之几？ | What is its radius? What fraction of a circle is it?`,
        pointer: lit(
          t`它的圆心角是直角，半径就是正方形的边长。 | Its angle is a right angle, and its radius is the square's side.`,
          'circle',
        ),
      },
      {
        ask: t`涂色部分是多少？ | What is the shaded area?`,
        sum: `${side * side} - ${quarter}`,
        nudge: t`涂色的和空白的合起来是什么图形？ | What do the shaded and blank parts make together?`,
        pointer: lit(t`从正方形的面积里去掉扇形。 | Take the blank part from the square's area.`, 'shape'),
      },
    ],
    explanation: t`用正方形减去四分之一圆：${sum} = ${calc(sum)}（平方厘米）。 | It is the square minus a quarter circle: ${sum} = ${calc(sum)} cm².`,
  };
});

const archedWindow: Writer = ({ random, level }) => {
  const radius = random.int(3, level(4, 5, 6));
  const height = radius * 2 - random.int(1, 2);
  const sum = `3.14 × ${radius}² ÷ 2 + ${radius * 2} × ${height}`;
  return {
    prompt: sentences(
      t`图书馆的窗户上面是半圆，下面是长方形。它的面积是多少平方分米？ | A library window is a semicircle on top of a rectangle. What is its area?`,
      TAKE_PI,
    ),
    figure: plane(sized(radius * 2, height, 'dm'), disc([radius, height], radius, { sector: [0, 180] })),
    answer: amount(calc(sum), 'dm2'),
    routes: [sum],
    traps: [trap(diameterAsRadius, calc(`3.14 × ${radius * 2}² ÷ 2 + ${radius * 2 * height}`))],
    steps: [
      { ...radiusFromDiameter(radius, 'dm'), ask: t`半圆的半径是多少？ | What is the semicircle's radius?` },
      {
        ask: t`半圆的面积是多少？ | What is the semicircle's area?`,
        answer: amount(timesPi(radius ** 2 / 2), 'dm2'),
        sum: `3.14 × ${radius}² ÷ 2`,
        traps: [trap(stopsAfterOneStep, timesPi(radius ** 2))],
        nudge: t`先想整个圆的面积。 | Think of the whole circle first.`,
        pointer: lit(t`这里只有整圆的一半。 | This is only half of it.`, 'circle'),
      },
      {
        ask: t`整扇窗的面积是多少？ | What is the whole window's area?`,
        sum: `${timesPi(radius ** 2 / 2)} + ${radius * 2} × ${height}`,
        nudge: t`还有哪一部分没有算？ | Which part is still to count?`,
        pointer: lit(t`加上这个长方形。 | Add this rectangle.`, 'shape'),
      },
    ],
    explanation: t`半圆加长方形：${sum} = ${calc(sum)}（平方分米）。 | It is a semicircle plus a rectangle: ${sum} = ${calc(sum)} dm².`,
  };
};

const circleInSquare = (radius: number, side: Wording) =>
  plane(
    shape(oblong(radius * 2, radius * 2, [-radius, -radius]), { sides: [side] }),
    disc([0, 0], radius, { tint: 'white' }),
  );

const squareOutside = skill('square-outside', ({ random, level }) => {
  const radius = random.int(3, level(5, 8, 10));
  const sum = `${radius * 2} × ${radius * 2} - 3.14 × ${radius}²`;
  return {
    prompt: sentences(
      t`正方形里有一个最大的圆。涂色部分的面积是多少？ | This circle just fits inside the square. What is the shaded area?`,
      TAKE_PI,
    ),
    figure: circleInSquare(radius, `${radius * 2} cm`),
    answer: amount(calc(sum), 'cm2'),
    routes: [sum],
    traps: [trap(stopsAfterOneStep, timesPi(radius ** 2))],
    steps: [
      radiusFromDiameter(radius, 'cm'),
      discArea(t`圆的面积是多少？ | What is the circle's area?`, radius, 'cm2'),
      {
        ask: t`四个角一共是多少？ | What do the four corners come to?`,
        sum: `${radius * 2} × ${radius * 2} - ${timesPi(radius ** 2)}`,
        nudge: t`四个角和圆合起来是什么？ | What do the corners and the circle make together?`,
        pointer: lit(t`从正方形里去掉圆。 | Take the circle from the square.`, 'shape'),
      },
    ],
    explanation: t`圆的直径等于正方形的边长：${sum} = ${calc(sum)}（平方厘米）。 | The diameter equals the square's side: ${sum} = ${calc(sum)} cm².`,
  };
});

const bronzeMirror = story('bronze-mirror', ({ random, level }) => {
  const radius = random.int(5, level(6, 9, 12));
  const [square, sum] = [2 * radius ** 2, `3.14 × ${radius}² - ${radius * 2} × ${radius}`];
  const outline = turned(regular(4, radius), 45);
  const figure = plane(
    disc([0, 0], radius),
    shape(outline, { tint: 'white' }),
    stroke([-radius, 0], [radius, 0], { dashed: true, label: `${radius * 2} cm`, name: 'across' }),
  );
  return {
    prompt: sentences(
      t`一面铜镜的直径是${radius * 2}厘米，背面刻着一个最大的正方形。正方形以外的面积是多少？ | A bronze mirror is ${radius * 2} cm across. The biggest possible square is engraved on its back. What area lies outside the square?`,
      TAKE_PI,
    ),
    figure,
    answer: amount(calc(sum), 'cm2'),
    routes: [sum],
    traps: [trap(stopsAfterOneStep, square)],
    steps: [
      {
        ask: t`把正方形看成上下两个三角形。它的面积是多少？ | See the square as two triangles, above and below. What is its area?`,
        answer: amount(square, 'cm2'),
        sum: `${radius * 2} × ${radius} ÷ 2 × 2`,
        nudge: t`不知道边长，三角形的底和高知道吗？ | You do not know its side. Do you know each triangle's base and height?`,
        pointer: lit(
          t`底是这条直径，高是一条半径。 | The base is this diameter, and the height is a radius.`,
          'across',
        ),
      },
      discArea(t`整面铜镜的面积是多少？ | What is the whole mirror's area?`, radius, 'cm2'),
      {
        ask: t`正方形以外是多少？ | What area is outside the square?`,
        sum: `${timesPi(radius ** 2)} - ${square}`,
        nudge: t`这次哪个图形在外面？ | Which shape is on the outside this time?`,
        pointer: lit(t`从圆里去掉正方形。 | Take the square from the circle.`, 'shape'),
      },
    ],
    explanation: t`正方形的对角线是直径，面积是${square}平方厘米；${timesPi(radius ** 2)} - ${square} = ${calc(sum)}（平方厘米）。 | The square's diagonal is the diameter, so it is ${square} cm². That leaves ${timesPi(radius ** 2)} - ${square} = ${calc(sum)} cm².`,
  };
});

const oneOrFour = choosePlan('one-or-four', ({ random }) => {
  const small = random.int(2, 5);
  const side = small * 4;
  return {
    prompt: sentences(
      t`两张边长${side}厘米的正方形纸，一张剪1个大圆，一张剪4个小圆。哪种剪法用上的纸多？ | From paper squares of side ${side} cm, you can cut 1 big circle or 4 small circles. Which uses more of the paper?`,
      TAKE_PI,
    ),
    figure: plane(
      circleInSquare(2, `${side} cm`).items,
      shape(oblong(4, 4, [3, -2])),
      oblong(2, 2, [4, -1]).map((centre) => disc(centre, 1, { tint: 'white' })),
    ),
    plans: [
      {
        name: t`剪大圆 | The big circle`,
        sum: `3.14 × ${small * 2}²`,
        ask: t`大圆的面积是多少？ | What is the big circle's area?`,
        nudge: t`它的直径就是纸的边长。 | Its diameter is the side of the paper.`,
      },
      {
        name: t`剪小圆 | The small circles`,
        sum: `3.14 × ${small}² × 4`,
        ask: t`4个小圆的面积一共是多少？ | What do the 4 small circles come to?`,
        nudge: t`纸的边长里有几条小圆的半径？ | How many small radii fit along the paper?`,
      },
    ],
    counted: 'cm2',
    best: 'most',
  };
});

export const ringsAndComposites: MathsPoint = {
  id: 'rings-and-composites',
  name: t`圆环和组合图形 | Rings and shapes with circles`,
  grade: 6,
  theme: 'shapesAndMeasuring',
  competencies: ['geometricIntuition', 'reasoning', 'calculation'],
  prerequisites: ['circle-area'],
  focuses: ['rings', 'composite', 'square-and-circle'],
  keyTerms: ['圆环', '环形', '阴影部分的面积', '外方内圆', '外圆内方', 'shaded area'],
  bigIdea: t`先看出图形是由哪些学过的图形拼成或挖成的，再把面积相加或相减。 | See which shapes you know have been joined or cut away, then add or subtract their areas.`,
  commonQuestions: [
    faq(
      t`圆环能用半径的差来算吗？ | Can I subtract the radii first?`,
      '半径的差, 先减, subtract, radii',
      t`不能。那算出的是一个小圆。要先分别平方，再相减。 | No, that gives a small circle. Square each radius first, and then subtract.`,
    ),
    faq(
      t`怎样算更简便？ | How can I make the sums easier?`,
      '简便, 简单, easier, quicker',
      t`把3.14留到最后再乘，只要乘一次。 | Leave the 3.14 until last, so that you multiply by it only once.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么看这个图形的？ | How did you see this shape?`,
    keyIdeas: [
      keyIdea(
        t`我把它看成几个学过的图形，用面积相加或相减。 | I saw it as shapes I know, and added or subtracted their areas.`,
        '减, 加, 去掉, 大圆, subtract, add, minus, take',
        t`它是由哪些图形拼成或挖成的？ | Which shapes were joined or cut away to make it?`,
      ),
    ],
    weakReason: t`把图上的数都乘3.14。 | I multiplied every number by 3.14.`,
  },
  misconceptions: [squaresTheDifference, squareAsDouble],
  generators: [
    onlyFor(['rings'], skill('ring-area', ringArea)),
    onlyFor(['rings'], pondPath),
    onlyFor(['rings'], findError('check-ring', ringArea)),
    onlyFor(['composite'], quarterCut),
    onlyFor(['composite'], story('arched-window', archedWindow)),
    onlyFor(['composite'], findError('check-window', archedWindow)),
    onlyFor(['square-and-circle'], squareOutside),
    onlyFor(['square-and-circle'], bronzeMirror),
    onlyFor(['square-and-circle'], oneOrFour),
  ],
};
