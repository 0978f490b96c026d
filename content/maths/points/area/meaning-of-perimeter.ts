import { columnCells, distance, ghost, oblong, onGrid, plane, pts, scaled, shape } from '@/content/maths/geometry';
import {
  amount,
  CHILDREN,
  faq,
  keyIdea,
  lit,
  newType,
  nth,
  oneOf,
  range,
  skill,
  story,
  t,
  total,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception } from '@/content/maths/kit';
import { perimeterForArea } from '@/content/maths/misconceptions';
import { missesHiddenSides } from './rectangles';

const smallerShapeShorterEdge: Misconception = {
  id: 'smaller-shape-shorter-edge',
  name: t`以为图形小了周长就短 | Thinks a smaller shape must have a shorter perimeter`,
  errorType: 'concept',
  ask: t`剪掉一块以后，有没有多出新的边？ | After the cut, are there any new edges?`,
  habit: t`看到图形变小就认为周长变短；周长要看一周边线的长度。 | A smaller shape is assumed to have a shorter perimeter. Only the length of its edge decides that.`,
};

const SHAPES = [
  pts`0,0 4,0 0,3`,
  pts`0,0 6,0 3,4`,
  pts`0,0 6,0 3,4 0,4`,
  pts`0,0 10,0 7,4 3,4`,
  pts`0,0 8,0 8,3 4,6 0,3`,
];

const addTheSides = skill('add-the-sides', ({ random, level }) => {
  const outline = scaled(
    random.pick(SHAPES.slice(level(0, 1, 2), level(3, 4, 5))),
    random.int(level(1, 2, 2), level(2, 3, 4)),
  );
  const sides = outline.map((corner, index) =>
    Math.round(distance(corner, nth(outline, (index + 1) % outline.length))),
  );
  return {
    prompt: t`这个图形的周长是多少厘米？（单位：厘米） | The lengths are in centimetres. What is the perimeter of this shape?`,
    figure: plane(shape(outline, { sides: sides.map(String) })),
    answer: amount(total(sides), 'cm'),
    traps: [trap(missesHiddenSides, total(sides.slice(0, -1)))],
    steps: [
      {
        ask: t`绕一周回到起点，要走过几条边？ | How many sides do you walk along to get back to the start?`,
        answer: sides.length,
        writes: t`一周有${sides.length}条边 | ${sides.length} sides go round it`,
        nudge: t`不能漏掉，也不能重复。 | Miss none, and count none twice.`,
        pointer: lit(t`从这条边出发，描一圈。 | Start on this side, and trace round.`, 'shape.side:0'),
      },
      {
        ask: t`这一周一共有多长？ | How long is the whole way round?`,
        sum: sides.join(' + '),
        nudge: t`每条边都要算上。 | Every side has to be counted.`,
        pointer: lit(t`按顺序，走一条加一条。 | Add each side as you come to it.`, 'shape'),
      },
    ],
    explanation: t`周长是所有边长的和：${sides.join(' + ')} = ${total(sides)}（厘米）。 | The perimeter is all the sides together: ${sides.join(' + ')} = ${total(sides)} cm.`,
  };
});

const fenceThePlot = story('fence-the-plot', ({ random, level }) => {
  const child = random.pick(CHILDREN);
  const heights = random.until(
    () => range(level(3, 4, 5)).map(() => random.int(1, 3)),
    (drawn) => new Set(drawn).size > 1,
  );
  const across = heights.length * 2;
  const upright = total([...heights, 0].map((height, index) => Math.abs(height - (heights[index - 1] ?? 0))));
  return {
    prompt: t`${child}给班级菜地围一圈篱笆。每个小方格的边长是1米，篱笆长多少米？ | ${child} is fencing the class garden. Each square has sides of 1 m. How long is the fence?`,
    figure: onGrid([heights.length + 2, 5], { cells: columnCells(heights, [1, 1]), tint: 'green', name: 'plot' }),
    answer: amount(across + upright, 'm'),
    traps: [
      trap(
        perimeterForArea,
        total(heights),
        t`篱笆是围在边上，还是铺在里面？ | Does a fence go round the edge, or cover the inside?`,
      ),
    ],
    steps: [
      {
        ask: t`外面一圈里，横着的边一共多少米？ | Round the outside, how many metres of edge run across?`,
        answer: amount(across, 'm'),
        writes: t`横着：${across}米 | Across: ${across} m`,
        nudge: t`里面的格线不用围。 | The lines inside need no fence.`,
        pointer: t`先数最下面的，再数每一列顶上的。 | Count along the bottom, then the top of each column.`,
      },
      {
        ask: t`竖着的边一共多少米？ | How many metres run up and down?`,
        answer: amount(upright, 'm'),
        writes: t`竖着：${upright}米 | Up and down: ${upright} m`,
        nudge: t`台阶处的小边也要围。 | The little edges at each step need fence too.`,
        pointer: t`从最左边起，沿着上面的轮廓数到最右边。 | Start at the far left, and follow the outline over to the far right.`,
      },
      {
        ask: t`篱笆一共多长？ | How long is the whole fence?`,
        sum: `${across} + ${upright}`,
        nudge: t`一周由哪两种边组成？ | Which two kinds of edge make up the way round?`,
        pointer: t`把横着的和竖着的合起来。 | Put your two counts together.`,
      },
    ],
    explanation: t`只数外面一周的边：横着${across}米，竖着${upright}米，共${across + upright}米。 | Count only the outside edge: ${across} m across and ${upright} m up and down make ${across + upright} m.`,
  };
});

const cutAPiece = newType('guessAndTest', 'cut-a-piece', ({ random }) => {
  const [isCorner, depth] = [random.chance(), random.int(1, 2)];
  const left = isCorner ? 5 : 3;
  const outline = isCorner
    ? pts`1,1 7,1 7,${5 - depth} 5,${5 - depth} 5,5 1,5`
    : pts`1,1 7,1 7,5 5,5 5,${5 - depth} 3,${5 - depth} 3,5 1,5`;
  const [lost, gained] = isCorner ? [2 + depth, 2 + depth] : [2, 2 + depth * 2];
  const changes = [t`变短了 | It gets shorter`, t`没有变 | It stays the same`, t`变长了 | It gets longer`];
  return {
    prompt: t`从长方形纸上剪掉虚线处的一块。猜一猜，周长怎样变？ | The dashed piece is cut out of a rectangle. Make a guess: what happens to the perimeter?`,
    figure: onGrid([8, 6], ghost(oblong(2, depth, [left, 5 - depth])), shape(outline)),
    answer: oneOf(changes, nth(changes, isCorner ? 1 : 2)),
    traps: [trap(smallerShapeShorterEdge, nth(changes, 0))],
    steps: [
      {
        ask: t`原来的边线被剪掉了几格长？ | How many units of the old edge are cut away?`,
        answer: lost,
        writes: t`少了${lost}格 | ${lost} units lost`,
        nudge: t`只看原来长方形的外边。 | Look only at the rectangle's old outline.`,
        pointer: t`数数现在只剩虚线的那部分。 | Count the part that is now only dashed.`,
      },
      {
        ask: t`剪出来的新边有几格长？ | How many units of new edge does the cut make?`,
        answer: gained,
        writes: t`多了${gained}格 | ${gained} units gained`,
        nudge: t`剪刀走过的地方，都成了边线。 | Wherever the scissors went is now an edge.`,
        pointer: lit(t`沿着缺口的里侧数。 | Count along the inside of the gap.`, 'ghost'),
      },
      {
        ask: t`周长怎样变了？ | So what happens to the perimeter?`,
        nudge: t`少了一些，也多了一些。 | Some edge is lost, and some is gained.`,
        pointer: t`比较少掉的和多出的。 | Compare what is lost with what is gained.`,
      },
    ],
    explanation: t`边线少了${lost}格，又多了${gained}格，周长${nth(changes, isCorner ? 1 : 2)}。 | The edge loses ${lost} units and gains ${gained}. ${nth(changes, isCorner ? 1 : 2)}.`,
  };
});

export const meaningOfPerimeter: MathsPoint = {
  id: 'meaning-of-perimeter',
  name: t`认识周长 | What perimeter means`,
  grade: 3,
  theme: 'shapesAndMeasuring',
  competencies: ['quantitySense', 'geometricIntuition'],
  prerequisites: ['centimetres', 'polygons'],
  keyTerms: ['图形的周长', '一周的长度', '周长', 'perimeter'],
  bigIdea: t`封闭图形一周的长度，就是它的周长。从哪里出发，就要回到哪里。 | The perimeter is the length all the way round a shape, back to where you started.`,
  commonQuestions: [
    faq(
      t`弯弯的边怎么量？ | How do I measure a curved edge?`,
      '弯, 树叶, curved, leaf',
      t`用一根线绕它一周，再把线拉直，量线的长。 | Lay a string round it, then straighten the string and measure that.`,
    ),
    faq(
      t`图形里面的线要算吗？ | Do the lines inside count?`,
      '里面, inside',
      t`不算，周长只算最外面的一圈。 | No. Only the outside edge counts.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么求出周长的？ | How did you find the perimeter?`,
    keyIdeas: [
      keyIdea(
        t`我沿着外边绕一周，把每条边的长都加起来。 | I went all the way round the outside, and added every side.`,
        '一周, 一圈, 加, 每条边, round, add, every side',
        t`哪些边要算进去？ | Which edges did you count?`,
      ),
    ],
    weakReason: t`我数了里面有几个格子。 | I counted the squares inside.`,
  },
  misconceptions: [smallerShapeShorterEdge, missesHiddenSides],
  generators: [addTheSides, fenceThePlot, cutAPiece],
};
