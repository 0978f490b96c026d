import { explainFigure } from '@/content/maths/frames';
import { adding, ghost, moved, oblong, onGrid, pts, shape, trapezium } from '@/content/maths/geometry';
import { amount, faq, keyIdea, lit, skill, story, t, trap } from '@/content/maths/kit';
import type { MathsPoint } from '@/content/maths/kit';
import { perimeterForArea, slantAsHeight, stopsAfterOneStep } from '@/content/maths/misconceptions';
import { forEachUnit } from './rectangles';
import { pickHeight, slanted, withHeight } from './slanted-shapes';

const cutAndSlide = skill('cut-and-slide', (recipe) => {
  const { base, height, inset, slant } = slanted(recipe);
  const figure = withHeight(trapezium(base, base, height, inset), `${base} cm`, `${slant} cm`, `${height} cm`);
  return {
    prompt: t`这个平行四边形的面积是多少平方厘米？ | What is the area of this parallelogram?`,
    figure,
    answer: amount(base * height, 'cm2'),
    traps: [trap(slantAsHeight, base * slant), trap(perimeterForArea, (base + slant) * 2)],
    steps: [
      pickHeight(height, slant),
      {
        ask: t`沿高剪下左边的三角形，移到右边。拼成的长方形面积是多少？ | Cut off the left triangle along the height, and slide it to the right. What is the area of the rectangle?`,
        figure: adding(figure, ghost(moved(pts`0,0 ${inset},0 ${inset},${height}`, [base, 0]), { tint: 'green' })),
        sum: `${base} × ${height}`,
        nudge: t`长方形的长和宽，分别是原来的什么？ | Which of the old measures are its length and width?`,
        pointer: lit(
          t`长等于底，宽等于这条虚线。 | Its length is the base, and its width is this dashed line.`,
          'height',
        ),
      },
    ],
    explanation: t`剪拼成长方形，面积不变：底乘高，${base} × ${height} = ${base * height}（平方厘米）。斜边用不上。 | Cutting and sliding makes a rectangle of the same area: ${base} × ${height} = ${base * height} cm². The slanting side is not needed.`,
  };
});

const pathAcross = story('path-across', ({ random, level }) => {
  const [side, longer] = [random.int(2, level(2, 3, 5)) * 5, 5];
  const [base, height] = [side + longer, (side * 4) / 5];
  const [area, path] = [base * height, (base * 4) / 5];
  const outline = trapezium(base, base, height, (side * 3) / 5);
  return {
    prompt: t`公园有一块平行四边形草坪。要在左右两条斜边之间修一条和它们垂直的小路，小路长多少米？ | A park lawn is a parallelogram. A path is to run between its two slanting sides, at right angles to them. How long is the path?`,
    figure: withHeight(outline, `${base} m`, `${side} m`, `${height} m`),
    answer: amount(path, 'm'),
    routes: [`${base} × ${height} ÷ ${side}`],
    traps: [
      trap(
        slantAsHeight,
        base,
        t`下面那条边，和斜边垂直吗？ | Is the bottom edge at right angles to the slanting sides?`,
      ),
      trap(stopsAfterOneStep, area),
    ],
    steps: [
      {
        ask: t`草坪的面积是多少？ | What is the area of the lawn?`,
        answer: amount(area, 'm2'),
        sum: `${base} × ${height}`,
        traps: [trap(slantAsHeight, base * side)],
        nudge: t`哪条底和哪条高是一对？ | Which base and height go together?`,
        pointer: lit(t`这条高垂直于哪条边？ | Which side is this height perpendicular to?`, 'height'),
      },
      {
        ask: t`换成以斜边为底，小路就是高。它有多长？ | Now take a slanting side as the base, so that the path is the height. How long is it?`,
        sum: `${area} ÷ ${side}`,
        nudge: t`换一组底和高，面积会变吗？ | Does the area change with another base and height?`,
        pointer: lit(t`${side}乘多少等于${area}？ | What times ${side} makes ${area}?`, 'shape.side:3'),
      },
    ],
    explanation: t`面积是${area}平方米。小路是斜边上的高：${area} ÷ ${side} = ${path}（米）。 | The area is ${area} m². The path is the height on the slanting side: ${area} ÷ ${side} = ${path} m.`,
  };
});

const parkingBay = story('parking-bay', ({ random, level }) => {
  const [bays, price] = [random.int(3, level(3, 4, 5)), random.int(3, 9) * 10];
  const [base, area] = [bays * 3, bays * 15];
  return {
    prompt: t`小区的斜向停车区是平行四边形。给它铺地砖，每平方米${price}元，一共要多少元？ | A slanting parking area is a parallelogram. Paving costs ${price} yuan a square metre. What does it cost to pave?`,
    figure: withHeight(trapezium(base, base, 5, Math.sqrt(11)), `${base} m`, '6 m', '5 m'),
    answer: amount(area * price, 'yuan'),
    routes: [`${base} × 5 × ${price}`],
    traps: [trap(slantAsHeight, base * 6 * price), trap(stopsAfterOneStep, area)],
    steps: [
      {
        ask: t`停车区的面积是多少？ | What is the area to pave?`,
        answer: amount(area, 'm2'),
        sum: `${base} × 5`,
        traps: [trap(slantAsHeight, base * 6)],
        nudge: t`三个数据里，哪两条线互相垂直？ | Which two of the three lengths are at right angles?`,
        pointer: lit(t`用这条底和它的高。 | Use this base and its height.`, 'shape.side:0', 'height'),
      },
      forEachUnit(t`一共要多少元？ | What does that cost?`, area, price),
    ],
    explanation: t`面积是${base} × 5 = ${area}（平方米），要${area * price}元。 | The area is ${base} × 5 = ${area} m², which costs ${area * price} yuan.`,
  };
});

const squashedFrame = explainFigure('squashed-frame', ({ random }) => {
  const [base, height] = [random.int(6, 8), random.int(3, 4)];
  return {
    scene: t`把长方形木框推成平行四边形，四条边都没变，面积却小了。 | A rectangular frame is pushed into a parallelogram. No side changes, yet the area shrinks.`,
    figure: onGrid(
      [base + 6, 7],
      ghost(oblong(base, 5, [1, 1])),
      shape(moved(trapezium(base, base, height, 7 - height), [1, 1])),
    ),
    right: t`底没变，高变小了 | The base is the same, but the height is less`,
    wrong: [
      t`底变短了 | The base is shorter`,
      trap(
        perimeterForArea,
        t`周长变短了 | The perimeter is shorter`,
        t`木框的哪条边变短了吗？ | Has any side of the frame become shorter?`,
      ),
    ],
    steps: [
      {
        ask: t`推过以后，上下两条边相距几格？ | After the push, how many squares apart are the top and bottom?`,
        answer: height,
        writes: t`从5格变成${height}格 | From 5 squares to ${height}`,
        traps: [trap(slantAsHeight, 5)],
        nudge: t`距离要垂直着量。 | Distance is measured at right angles.`,
        pointer: lit(t`从上面的边竖直往下数。 | Count straight down from the top edge.`, 'shape.side:2'),
      },
    ],
    pointer: t`面积由哪两个量决定？哪个变了？ | Which two measures fix the area? Which has changed?`,
    explanation: t`底还是${base}格，高从5格变成${height}格，面积从${base * 5}格变成${base * height}格。 | The base is still ${base}, but the height falls from 5 to ${height}. The area goes from ${base * 5} to ${base * height} squares.`,
  };
});

export const parallelogramArea: MathsPoint = {
  id: 'parallelogram-area',
  name: t`平行四边形的面积 | Area of a parallelogram`,
  grade: 5,
  theme: 'shapesAndMeasuring',
  competencies: ['reasoning', 'geometricIntuition'],
  prerequisites: ['rectangle-area', 'base-and-height'],
  keyTerms: ['平行四边形的面积', '平行四边形', 'parallelogram'],
  bigIdea: t`沿着高剪开再平移，平行四边形就变成了长方形。所以它的面积等于底乘高。 | Cut along the height and slide the piece across, and a parallelogram becomes a rectangle. Its area is base times height.`,
  commonQuestions: [
    faq(
      t`为什么不能用两条邻边相乘？ | Why not multiply the two sides?`,
      '邻边, 斜边, two sides, slant',
      t`把它压扁，边长没变，面积却变小了。有几行方格，要看高。 | Squash it, and the sides stay the same while the area shrinks. The height gives the number of rows.`,
    ),
    faq(
      t`有两条高时用哪条？ | Which height do I use?`,
      '哪条, which height',
      t`用哪条底，就用和它垂直的那条高。 | Use the height that is perpendicular to the base you chose.`,
    ),
  ],
  explainBack: {
    ask: t`为什么用底乘高？ | Why is it base times height?`,
    keyIdeas: [
      keyIdea(
        t`它能剪拼成长方形，长是底，宽是高，面积不变。 | It can be cut into a rectangle of the same area, with the base as length and the height as width.`,
        '长方形, 剪, 拼, 平移, rectangle, cut, slide',
        t`它能变成你学过的什么图形？ | Which shape that you know can it become?`,
      ),
    ],
    weakReason: t`和长方形一样，两条边相乘。 | You multiply two sides, just as for a rectangle.`,
  },
  generators: [cutAndSlide, parkingBay, pathAcross, squashedFrame],
};
