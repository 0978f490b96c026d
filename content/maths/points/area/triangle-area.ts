import { findError } from '@/content/maths/frames';
import { onGrid, pts, shape } from '@/content/maths/geometry';
import { amount, CHILDREN, faq, keyIdea, lit, newType, nth, oneOf, skill, story, t, trap } from '@/content/maths/kit';
import type { Bilingual, MathsPoint, StepSketch, Writer } from '@/content/maths/kit';
import { forgetsToHalve, slantAsHeight } from '@/content/maths/misconceptions';
import { doubled, halving, pickHeight, slanted, withHeight } from './slanted-shapes';

const TRIANGLE = t`三角形 | triangle`;

const doubleAndHalve: Writer = (recipe) => {
  const { base: shortest, height, inset, slant } = slanted(recipe);
  const base = shortest + inset;
  const outline = pts`0,0 ${base},0 ${inset},${height}`;
  const figure = withHeight(outline, `${base} cm`, `${slant} cm`, `${height} cm`);
  return {
    prompt: t`这个三角形的面积是多少平方厘米？ | What is the area of this triangle?`,
    figure,
    answer: amount((base * height) / 2, 'cm2'),
    routes: [`${base} × ${height} ÷ 2`],
    traps: [trap(forgetsToHalve, base * height), trap(slantAsHeight, (base * slant) / 2)],
    steps: [
      pickHeight(height, slant),
      {
        ask: t`再拼上一个同样的三角形。这个平行四边形的面积是多少？ | Add an identical triangle. What is the area of the parallelogram?`,
        figure: doubled(figure, outline),
        answer: amount(base * height, 'cm2'),
        sum: `${base} × ${height}`,
        nudge: t`它的底和高，与三角形的相同吗？ | Are its base and height the same as the triangle's?`,
        pointer: lit(t`用这条底和这条高。 | Use this base and this height.`, 'shape.side:0', 'height'),
      },
      halving(TRIANGLE, base * height, 'cm2'),
    ],
    explanation: t`三角形是等底等高的平行四边形的一半：${base} × ${height} ÷ 2 = ${(base * height) / 2}（平方厘米）。 | A triangle is half the parallelogram with its base and height: ${base} × ${height} ÷ 2 = ${(base * height) / 2} cm².`,
  };
};

const bunting = story('bunting', ({ random, level }) => {
  const [child, base, height] = [
    random.pick(CHILDREN),
    random.int(level(10, 11, 13), level(10, 15, 18)) * 2,
    random.int(12, 19),
  ];
  const [area, outline] = [(base * height) / 2, pts`0,0 ${base},0 ${base / 3},${height}`];
  const figure = withHeight(outline, `${base} cm`, '', '?');
  return {
    prompt: t`${child}为运动会做了一面三角形彩旗，面积是${area}平方厘米。它的高是多少厘米？ | ${child} makes a triangular flag of ${area} cm² for sports day. What is its height?`,
    figure,
    answer: amount(height, 'cm'),
    routes: [`${area} × 2 ÷ ${base}`],
    traps: [
      trap(
        forgetsToHalve,
        height / 2,
        t`底乘高，得到的是哪个图形的面积？ | Base times height gives the area of which shape?`,
      ),
    ],
    steps: [
      {
        ask: t`两面这样的旗拼成平行四边形，面积是多少？ | Two such flags make a parallelogram. What is its area?`,
        figure: doubled(figure, outline),
        answer: amount(area * 2, 'cm2'),
        sum: `${area} × 2`,
        nudge: t`两面旗一样大。 | The flags are the same size.`,
        pointer: lit(t`这一块也是${area}平方厘米。 | This copy is ${area} cm² too.`, 'ghost'),
      },
      {
        ask: t`它的高就是彩旗的高。是多少？ | Its height is the flag's height. What is that?`,
        sum: `${area * 2} ÷ ${base}`,
        nudge: t`平行四边形的面积是怎样算的？ | How is a parallelogram's area found?`,
        pointer: lit(t`${base}乘多少等于${area * 2}？ | What times ${base} makes ${area * 2}?`, 'height'),
      },
    ],
    explanation: t`先还原成平行四边形，再除以底：${area} × 2 ÷ ${base} = ${height}（厘米）。 | Double it to a parallelogram, then divide by the base: ${area} × 2 ÷ ${base} = ${height} cm.`,
  };
});

const betweenParallels = newType('guessAndTest', 'between-parallels', ({ random }) => {
  const [base, height, extra] = [random.int(3, 4), 4, random.pick([0, 0, 1, -1])];
  const verdicts = [t`蓝色的大 | The blue is bigger`, t`一样大 | They are equal`, t`绿色的大 | The green is bigger`];
  const areaOf = (colour: Bilingual, width: number, name: string): StepSketch => ({
    ask: t`${colour}三角形的面积是几格？ | How many squares is the ${colour} triangle's area?`,
    answer: (width * height) / 2,
    sum: `${width} × ${height} ÷ 2`,
    traps: [trap(forgetsToHalve, width * height)],
    nudge: t`高是顶点到底所在直线的距离。 | The height is how far the top corner is from the line of the base.`,
    pointer: lit(
      t`数出这条底，再竖着数出高。 | Count this base, then count straight up for the height.`,
      `${name}.side:0`,
    ),
  });
  return {
    prompt: t`猜一猜：这两个三角形的面积，哪个大？ | Make a guess. Which of these triangles has the greater area?`,
    figure: onGrid(
      [15, 6],
      shape(pts`1,1 ${1 + base},1 2,5`),
      shape(pts`7,1 ${7 + base + extra},1 14,5`, { tint: 'green', name: 'green' }),
    ),
    answer: oneOf(verdicts, nth(verdicts, extra + 1)),
    traps: [
      trap(
        slantAsHeight,
        nth(verdicts, 2),
        t`斜边长，高就一定大吗？ | Do longer slanting sides mean a greater height?`,
      ),
    ],
    steps: [
      areaOf(t`蓝色 | blue`, base, 'shape'),
      areaOf(t`绿色 | green`, base + extra, 'green'),
      {
        ask: t`你的结论是什么？ | What do you find?`,
        nudge: t`样子细长，面积就大吗？ | Does a long, thin look mean more area?`,
        pointer: t`比较刚才算出的两个数。 | Compare the two areas that you found.`,
      },
    ],
    explanation: t`高都是${height}格，底分别是${base}格和${base + extra}格。面积只由底和高决定，所以${nth(verdicts, extra + 1)}。 | Both are ${height} high, with bases of ${base} and ${base + extra}. Only base and height matter. ${nth(verdicts, extra + 1)}.`,
  };
});

export const triangleArea: MathsPoint = {
  id: 'triangle-area',
  name: t`三角形的面积 | Area of a triangle`,
  grade: 5,
  theme: 'shapesAndMeasuring',
  competencies: ['reasoning', 'geometricIntuition'],
  prerequisites: ['parallelogram-area'],
  keyTerms: ['一块三角形', '等底等高', '三角形…面积', '三角形…底…高', 'area of a triangle'],
  bigIdea: t`两个完全一样的三角形能拼成平行四边形。所以三角形的面积是底乘高的一半。 | Two identical triangles make a parallelogram, so a triangle's area is half of base times height.`,
  commonQuestions: [
    faq(
      t`为什么要除以2？ | Why do I divide by 2?`,
      '除以, 一半, divide, half, halve',
      t`底乘高算的是拼成的平行四边形，三角形只占它的一半。 | Base times height gives the whole parallelogram, and the triangle is only half of it.`,
    ),
    faq(
      t`高可以在三角形外面吗？ | Can the height lie outside?`,
      '外面, outside',
      t`可以。把底延长，再从顶点向它画垂直线段。 | Yes. Extend the base, and drop the perpendicular onto that line.`,
    ),
  ],
  explainBack: {
    ask: t`三角形的面积公式是怎么来的？ | Where does the formula for a triangle come from?`,
    keyIdeas: [
      keyIdea(
        t`两个一样的三角形拼成平行四边形，一个就是它的一半。 | Two identical triangles make a parallelogram, so each is half of it.`,
        '一半, 两个, 平行四边形, half, two, parallelogram',
        t`再拿一个同样的来，能拼成什么？ | What could you make with another just like it?`,
      ),
    ],
    weakReason: t`底乘高就是它的面积。 | Its area is just base times height.`,
  },
  generators: [
    skill('double-and-halve', doubleAndHalve),
    bunting,
    betweenParallels,
    findError('check-area', doubleAndHalve),
  ],
};
