import { choosePlan } from '@/content/maths/frames';
import { columnCells, ghost, oblong, plane, pts, shape, sized } from '@/content/maths/geometry';
import { amount, CHILDREN, faq, keyIdea, lit, nth, onlyFor, range, skill, story, t, trap } from '@/content/maths/kit';
import type { MathsPoint, Misconception } from '@/content/maths/kit';
import { perimeterForArea } from '@/content/maths/misconceptions';
import { areaGrid, halfWayRound } from './rectangles';

const perimeterFixesArea: Misconception = {
  id: 'perimeter-fixes-area',
  name: t`以为周长和面积一起定 | Thinks perimeter and area fix each other`,
  errorType: 'concept',
  ask: t`用同一根绳子围一个细长的，再围一个方一些的。里面一样大吗？ | Make a thin loop and a fat loop with the same string. Do they hold the same?`,
  habit: t`以为周长相等面积就相等，或者反过来；形状不同，另一个量就会变。 | Equal perimeters are thought to mean equal areas, or the reverse. A new shape changes the other measure.`,
};

const reshapeWire = skill('reshape-wire', ({ random, level }) => {
  const [side, off] = [random.int(5, level(7, 9, 14)), random.int(2, 3)];
  const [length, width] = [side + off, side - off];
  return {
    prompt: t`把围成这个长方形的铁丝改围成正方形。正方形的面积是多少平方厘米？ | The wire round this rectangle is bent into a square. What is the area of the square?`,
    figure: plane(sized(length, width, 'cm'), ghost(oblong(side, side, [length * 1.6, 0]), { label: '?' })),
    answer: amount(side * side, 'cm2'),
    routes: [`((${length} + ${width}) ÷ 2) × ((${length} + ${width}) ÷ 2)`],
    traps: [trap(perimeterFixesArea, length * width), trap(perimeterForArea, side * 4)],
    steps: [
      {
        ask: t`正方形的边长是多少？ | How long is a side of the square?`,
        answer: amount(side, 'cm'),
        sum: `(${length} + ${width}) × 2 ÷ 4`,
        nudge: t`改围以后，什么没有变？ | What stays the same when the wire is bent?`,
        pointer: lit(
          t`先求铁丝的长，再平均分给四条边。 | Find the wire's length, then share it among four sides.`,
          'shape',
        ),
      },
      {
        ask: t`它的面积是多少？ | What is its area?`,
        sum: `${side} × ${side}`,
        nudge: t`形状变了，要重新数每行几格、有几行。 | The shape is new, so count its rows afresh.`,
        pointer: lit(t`它的长和宽都是${side}厘米。 | It is ${side} cm each way.`, 'ghost'),
      },
    ],
    explanation: t`周长不变，边长是${side}厘米，面积是${side * side}平方厘米，比原来的${length * width}平方厘米大。 | The perimeter is unchanged, so each side is ${side} cm. The area is ${side * side} cm², up from ${length * width} cm².`,
  };
});

const rabbitPen = story('rabbit-pen', ({ random, level }) => {
  const [child, half] = [random.pick(CHILDREN), level(random.pick([6, 8]), random.pick([8, 10]), random.pick([7, 9]))];
  const [length, width] = [Math.ceil(half / 2), Math.floor(half / 2)];
  return {
    prompt: t`${child}用${half * 2}米围栏给兔子围了这块地，觉得太挤。改围成长方形或正方形（边长是整米数），面积最大是多少平方米？ | ${child} made this rabbit pen with ${half * 2} m of fence, but it is cramped. With sides in whole metres, what is the biggest rectangle or square it can enclose?`,
    figure: plane(sized(half - 1, 1, 'm', { tint: 'green' })),
    answer: amount(length * width, 'm2'),
    routes: [`${length} × ${width}`],
    traps: [trap(perimeterFixesArea, half - 1)],
    steps: [
      halfWayRound(half * 2, 'm'),
      {
        ask: t`每格1平方米。涂出长加宽是${half}米的最大的一块，有几格？ | Each square is 1 m². Shade the biggest pen whose length and width add up to ${half} m. How many squares?`,
        figure: areaGrid(9, 5),
        handsOn: true,
        sum: `${length} × ${width}`,
        nudge: t`长减少一些，宽就能增加一些。面积怎样变？ | Make it shorter, and it can be wider. What happens to the area?`,
        pointer: t`一直试到长和宽最接近。 | Keep going until the length and width are as close as they can be.`,
      },
    ],
    explanation: t`周长一定，长和宽越接近，面积越大：${length} × ${width} = ${length * width}（平方米）。 | For a fixed perimeter, closer sides give more area: ${length} × ${width} = ${length * width} m².`,
  };
});

/** A long rectangle and the squarest one with the same area. */
const SAME_AREA = [
  [6, 2, 4, 3],
  [8, 2, 4, 4],
  [9, 2, 6, 3],
  [10, 2, 5, 4],
  [8, 3, 6, 4],
  [10, 3, 6, 5],
  [9, 4, 6, 6],
  [10, 4, 8, 5],
  [12, 4, 8, 6],
] as const;

const relayTiles = skill('relay-tiles', ({ random, level }) => {
  const [length, width, newLength, newWidth] = random.pick(SAME_AREA.slice(level(0, 2, 4), level(4, 7, 9)));
  const perimeter = (newLength + newWidth) * 2;
  return {
    prompt: t`每个小正方形边长1厘米。把它们全部重新拼成${newWidth}行，每行一样多。新图形的周长是多少厘米？ | Each small square has sides of 1 cm. They are all laid out again in ${newWidth} equal rows. What is the new perimeter?`,
    figure: plane({ cells: columnCells(range(length).map(() => width)), name: 'tiles' }),
    answer: amount(perimeter, 'cm'),
    routes: [`(${length} × ${width} ÷ ${newWidth} + ${newWidth}) × 2`],
    traps: [trap(perimeterFixesArea, (length + width) * 2), trap(perimeterForArea, length * width)],
    steps: [
      {
        ask: t`重新拼好后，每行有几个？ | How many are in each new row?`,
        answer: newLength,
        sum: `${length} × ${width} ÷ ${newWidth}`,
        nudge: t`重新拼，什么没有变？ | What stays the same when they are moved?`,
        pointer: lit(
          t`先数出总个数，再平均分成${newWidth}行。 | Count them all, then share them among ${newWidth} rows.`,
          'tiles',
        ),
      },
      {
        ask: t`新图形的周长是多少？ | What is the new perimeter?`,
        figure: plane(sized(newLength, newWidth, 'cm')),
        sum: `(${newLength} + ${newWidth}) × 2`,
        nudge: t`露在外面的边，还和原来一样多吗？ | Are as many edges on the outside as before?`,
        pointer: lit(t`绕新图形走一圈。 | Go all the way round the new shape.`, 'shape'),
      },
    ],
    explanation: t`面积没变，周长却从${(length + width) * 2}厘米变成了${perimeter}厘米。长和宽越接近，周长越短。 | The area is unchanged, but the perimeter falls from ${(length + width) * 2} cm to ${perimeter} cm. Closer sides give a shorter perimeter.`,
  };
});

const shortestEdging = story('shortest-edging', ({ random, level }) => {
  const [oldLength, oldWidth, length, width] = random.pick(SAME_AREA.slice(level(0, 2, 4), level(4, 7, 9)));
  const area = length * width;
  return {
    prompt: t`学校要建一个${area}平方米的长方形或正方形花坛，边长是整米数。图中是一种方案。围栏最少可以是多少米？ | A school wants a rectangular or square flower bed of ${area} m², with sides in whole metres. This is one plan. What is the least edging that any plan needs?`,
    figure: plane(sized(oldLength, oldWidth, 'm', { tint: 'green' })),
    answer: amount((length + width) * 2, 'm'),
    traps: [trap(perimeterFixesArea, (oldLength + oldWidth) * 2)],
    steps: [
      {
        ask: t`乘积是${area}的两个整数，最接近时较小的数是几？（可以相等） | Find the closest pair of whole numbers that multiply to ${area}. They may be equal. What is the smaller?`,
        answer: width,
        writes: `${area} = ${length} × ${width}`,
        nudge: t`细长的省围栏，还是方一些的省？ | Which saves edging, a thin bed or a squarer bed?`,
        pointer: t`从1 × ${area}起，按顺序列出来。 | List the pairs in order, starting from 1 × ${area}.`,
      },
      {
        ask: t`这样的花坛要多少米围栏？ | How much edging does that bed need?`,
        figure: plane(sized(length, width, 'm', { tint: 'green' })),
        sum: `(${length} + ${width}) × 2`,
        nudge: t`围栏的长，是周长还是面积？ | Is the edging the perimeter, or the area?`,
        pointer: lit(t`四条边都要围。 | All four sides need it.`, 'shape'),
      },
    ],
    explanation: t`面积一定，长和宽越接近越省围栏：(${length} + ${width}) × 2 = ${(length + width) * 2}（米）。 | For a fixed area, closer sides need less edging: (${length} + ${width}) × 2 = ${(length + width) * 2} m.`,
  };
});

const pickAPlot = choosePlan('pick-a-plot', ({ random, focus }) => {
  const wantsArea = focus === 'same-perimeter';
  const [a, b, c, d] = random.pick(SAME_AREA.slice(1));
  const plots = random.shuffle(wantsArea ? pts`${a},${b} ${a - 2},${b + 2}` : pts`${a},${b} ${c},${d}`);
  return {
    prompt: wantsArea
      ? t`两块菜地的篱笆一样长（单位：米）。想多种些菜，选哪块？ | These plots, measured in metres, have fences of the same length. Which has room for more vegetables?`
      : t`两块菜地的面积相等（单位：米）。想少用些篱笆，选哪块？ | These plots, measured in metres, have the same area. Which needs less fence?`,
    figure: plane(
      plots.map(([length, width], index) =>
        shape(oblong(length, width, [index * (nth(plots, 0)[0] + 3), 0]), {
          tint: index ? 'green' : 'blue',
          sides: [`${length}`, `${width}`],
        }),
      ),
    ),
    plans: plots.map(([length, width], index) => {
      const name = index ? t`绿色的 | Green` : t`蓝色的 | Blue`;
      return wantsArea
        ? {
            name,
            sum: `${length} × ${width}`,
            ask: t`${name}面积是多少？ | ${name}: what is its area?`,
            nudge: t`每行几平方米？有几行？ | How many square metres in a row, and how many rows?`,
          }
        : {
            name,
            sum: `(${length} + ${width}) × 2`,
            ask: t`${name}周长是多少？ | ${name}: what is its perimeter?`,
            nudge: t`篱笆要围住四条边。 | The fence goes along all four sides.`,
          };
    }),
    counted: wantsArea ? 'm2' : 'm',
    best: wantsArea ? 'most' : 'least',
  };
});

export const perimeterAgainstArea: MathsPoint = {
  id: 'perimeter-against-area',
  name: t`周长与面积的变化 | Perimeter against area`,
  grade: 4,
  theme: 'shapesAndMeasuring',
  competencies: ['reasoning', 'geometricIntuition'],
  prerequisites: ['rectangle-perimeter', 'rectangle-area'],
  focuses: ['same-perimeter', 'same-area'],
  keyTerms: ['周长相等', '面积最大', '周长最短', '改围成', 'same perimeter'],
  bigIdea: t`周长相同，面积可以不同；面积相同，周长也可以不同。长和宽越接近，越“划算”。 | Equal perimeters can hold different areas, and equal areas can have different perimeters. Squarer shapes do best.`,
  commonQuestions: [
    faq(
      t`怎样才能不漏掉一种围法？ | How do I avoid missing a case?`,
      '漏, 所有, missing, all the',
      t`让宽从1开始，每次加1，按顺序列成表。 | Start with the narrowest, widen it a unit at a time, and keep a table.`,
    ),
    faq(
      t`正方形也算长方形吗？ | Does a square count as a rectangle?`,
      '正方形, square',
      t`算。它是长和宽正好相等的长方形。 | Yes. It is a rectangle whose length and width happen to be equal.`,
    ),
  ],
  explainBack: {
    ask: t`长和宽变化时，你发现了什么？ | What did you notice as the length and width changed?`,
    keyIdeas: [
      keyIdea(
        t`长和宽越接近，同样的周长围得越大，同样的面积边线越短。 | The closer the sides, the more area for a perimeter, and the less perimeter for an area.`,
        '接近, 正方形, 差不多, close, square',
        t`细长的和方一些的比，怎么样？ | How does a thin shape compare with a squarer shape?`,
      ),
    ],
    weakReason: t`周长一样，面积就一样。 | The same perimeter always gives the same area.`,
  },
  misconceptions: [perimeterFixesArea],
  generators: [
    onlyFor(['same-perimeter'], reshapeWire),
    onlyFor(['same-perimeter'], rabbitPen),
    onlyFor(['same-area'], relayTiles),
    onlyFor(['same-area'], shortestEdging),
    pickAPlot,
  ],
};
