import { findError, meaningOfStep } from '@/content/maths/frames';
import { amount, calc, CHILDREN, choice, faq, keyIdea, lit, onlyFor, skill, story, t, trap } from '@/content/maths/kit';
import type { Bilingual, MathsPoint, Misconception, StepSketch, Writer } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { UnitId } from '@/shared/units';
import { anyEdges, cuboidOf, surfaceForVolume, surfaceSum } from './measured-solids';
import type { Edges } from './measured-solids';
import { countsCoveredFaces, inTheCorner, packFour, paintTheSteps, paperSaved, wrapTwo } from './stacked-surfaces';

const countsOnlyVisibleFaces: Misconception = {
  id: 'counts-only-visible-faces',
  name: t`只算看得见的三个面 | Counts only the three visible faces`,
  errorType: 'concept',
  ask: t`盒子的后面、左面和下面，算进去了吗？ | Have you counted the back, the left and the bottom?`,
  habit: t`只算了图上看得见的面；每个面都有一个和它相同的对面。 | Only the faces in the picture are counted. Each has an identical face opposite.`,
};

const pairOfFaces = (names: Bilingual, a: number, b: number, unit: UnitId, face: string): StepSketch => ({
  ask: t`${names}两个面一共多大？ | What is the area of the ${names} together?`,
  answer: amount(a * b * 2, unit),
  sum: `${a} × ${b} × 2`,
  nudge: t`这个面的两条边，是长、宽、高里的哪两个？ | Which two of the three measures are this face's sides?`,
  pointer: lit(
    t`先算亮起来的面，它的对面和它一样大。 | Find the lit face. The face opposite is the same size.`,
    `face:${face}`,
  ),
});

const walls = ([length, width, height]: Edges, unit: UnitId) => [
  pairOfFaces(t`前、后 | front and back`, length, height, unit, 'front'),
  pairOfFaces(t`左、右 | left and right faces`, width, height, unit, 'right'),
];

const sixFaces = skill('six-faces', (recipe) => {
  const size = anyEdges(recipe);
  const [length, width, height] = size;
  const area = Number(calc(surfaceSum(size)));
  return {
    prompt: t`这个长方体的表面积是多少平方厘米？ | What is the surface area of this cuboid?`,
    figure: cuboidOf(size, 'cm'),
    answer: amount(area, 'cm2'),
    routes: [surfaceSum(size)],
    traps: [trap(countsOnlyVisibleFaces, area / 2), trap(surfaceForVolume, length * width * height)],
    steps: [
      ...walls(size, 'cm2'),
      {
        ask: t`再算上剩下的面，表面积是多少？ | With the remaining faces, what is the surface area?`,
        sum: `${length * height * 2} + ${width * height * 2} + ${length} × ${width} × 2`,
        nudge: t`六个面里，还有哪两个没算？ | Which two of the six faces are still to count?`,
        pointer: lit(t`加上这个面和它的对面。 | Add this face, and the one opposite.`, 'face:top'),
      },
    ],
    solvedFigure: { kind: 'boxNet', size },
    explanation: t`六个面分成三对：${surfaceSum(size)} = ${area}（平方厘米）。 | The six faces are three pairs: ${surfaceSum(size)} = ${area} cm².`,
  };
});

const beanbags = story('beanbags', ({ random, level }) => {
  const [child, edge, bags] = [random.pick(CHILDREN), random.pick([4, 5, 7, 8]), random.int(2, level(2, 4, 5))];
  const each = edge * edge * 6;
  return {
    prompt: t`${child}要缝${bags}个这样的正方体沙包。不计缝边，至少用多少平方厘米布？ | ${child} is sewing ${bags} cube-shaped beanbags like this. Ignoring seams, how much cloth is needed?`,
    figure: { kind: 'solid', solid: 'cube', labels: { length: `${edge} cm` }, tint: 'red' },
    answer: amount(each * bags, 'cm2'),
    routes: [`${edge} × ${edge} × 6 × ${bags}`],
    traps: [trap(surfaceForVolume, edge ** 3 * bags), trap(stopsAfterOneStep, each)],
    steps: [
      {
        ask: t`一个沙包要多少布？ | How much cloth does a single beanbag take?`,
        answer: amount(each, 'cm2'),
        sum: `${edge} × ${edge} × 6`,
        traps: [trap(countsOnlyVisibleFaces, each / 2), trap(surfaceForVolume, edge ** 3)],
        nudge: t`要剪几片布？每片是什么形状？ | How many pieces are cut, and what shape is each?`,
        pointer: lit(t`每个面都和这个面一样大。 | Every face is the same size as this.`, 'face:front'),
      },
      {
        ask: t`${bags}个一共要多少？ | How much do ${bags} take?`,
        sum: `${each} × ${bags}`,
        nudge: t`每个沙包都是单独缝的。 | Each beanbag is sewn separately.`,
        pointer: t`求${bags}个${each}是多少。 | Find ${bags} lots of ${each}.`,
      },
    ],
    explanation: t`一个沙包6个面，用${each}平方厘米；${bags}个用${each * bags}平方厘米。 | The 6 faces of a beanbag take ${each} cm², so ${bags} take ${each * bags} cm².`,
  };
});

const whichFaces = meaningOfStep('which-faces', (recipe) => {
  // With an edge of 2, doubling a face would also give the volume.
  const size = recipe.random.until(
    () => anyEdges(recipe),
    (edges) => !edges.includes(2),
  );
  const [length, width, height] = size;
  const pairs = [
    [t`上、下两个面 | The top and bottom`, length, width],
    [t`前、后两个面 | The front and back`, length, height],
    [t`左、右两个面 | The left and right faces`, width, height],
  ] as const;
  const [name, a, b] = recipe.random.pick(pairs);
  return {
    scene: t`求这个盒子的表面积时，有一步是${a} × ${b} × 2。 | A step in finding this box's surface area is ${a} × ${b} × 2.`,
    subject: t`算式 | that step`,
    figure: cuboidOf(size, 'cm'),
    right: name,
    wrong: [
      ...pairs.map(([other]) => other),
      trap(
        surfaceForVolume,
        t`盒子占的空间 | The space that the box takes up`,
        t`两条棱的长度相乘，得到的是什么？ | What do you get when you multiply the lengths of two edges?`,
      ),
    ],
    steps: [
      {
        ask: t`最后为什么乘2？ | Why does it end by multiplying by 2?`,
        answer: choice(
          t`相对的面一样大 | Opposite faces are equal`,
          t`每个面有两条长边 | Each face has two long sides`,
        ),
        nudge: t`${a} × ${b}已经算出了什么？ | What has ${a} × ${b} already found?`,
        pointer: t`盒子上这样大的面有几个？ | How many faces of that size has the box?`,
      },
    ],
    pointer: t`哪个面的两条边正好是${a}厘米和${b}厘米？ | Which face has sides of ${a} cm and ${b} cm?`,
    explanation: t`${name}的边是${a}厘米和${b}厘米，面积一共${a * b * 2}平方厘米。 | ${name} have sides of ${a} cm and ${b} cm, and make ${a * b * 2} cm² together.`,
  };
});

const wrapAround = skill('wrap-around', (recipe) => {
  const size = anyEdges(recipe);
  const [length, width, height] = size;
  const area = (length + width) * height * 2;
  return {
    prompt: t`围着这个盒子贴一圈商标纸，上、下面不贴。商标纸至少多大？ | A label goes right round this box, but not on its top or bottom. What is the label's area?`,
    figure: cuboidOf(size, 'cm'),
    answer: amount(area, 'cm2'),
    routes: [`(${length} × ${height} + ${width} × ${height}) × 2`, `(${length} + ${width}) × 2 × ${height}`],
    traps: [
      trap(countsCoveredFaces, calc(surfaceSum(size)), t`商标纸贴在了哪几个面上？ | Which faces does the label cover?`),
      trap(
        countsOnlyVisibleFaces,
        area / 2,
        t`商标纸绕到盒子背后了吗？ | Does your label go round the back of the box?`,
      ),
    ],
    steps: [
      ...walls(size, 'cm2'),
      {
        ask: t`商标纸一共多大？ | What is the label's whole area?`,
        sum: `${length * height * 2} + ${width * height * 2}`,
        nudge: t`还有别的面要贴吗？ | Are there any other faces to cover?`,
        pointer: lit(t`这个面和它的对面都不贴。 | This face and its opposite stay bare.`, 'face:top'),
      },
    ],
    explanation: t`只算四周的四个面：${length * height * 2} + ${width * height * 2} = ${area}（平方厘米）。 | Only the four side faces count: ${length * height * 2} + ${width * height * 2} = ${area} cm².`,
  };
});

const fishTank: Writer = (recipe) => {
  const [size, child] = [anyEdges(recipe), recipe.random.pick(CHILDREN)];
  const [length, width, height] = size;
  const sum = `${length * height * 2} + ${width * height * 2} + ${length} × ${width}`;
  return {
    prompt: t`${child}家要做一个这样的无盖玻璃鱼缸。至少需要多少平方分米玻璃？ | ${child}'s family are making this glass fish tank, with no lid. How much glass does it need?`,
    figure: { ...cuboidOf(size, 'dm'), open: true },
    answer: amount(calc(sum), 'dm2'),
    routes: [`${surfaceSum(size)} - ${length} × ${width}`],
    traps: [trap(countsCoveredFaces, calc(surfaceSum(size))), trap(surfaceForVolume, length * width * height)],
    steps: [
      ...walls(size, 'dm2'),
      {
        ask: t`还缺哪块玻璃？一共要多少？ | Which pane is still missing? How much glass is there in all?`,
        sum,
        nudge: t`上面和下面都有玻璃吗？ | Is there glass at both the top and the bottom?`,
        pointer: lit(
          t`这里是空的，但要有底才能装水。 | This is open, but it needs a bottom to hold water.`,
          'face:top',
        ),
      },
    ],
    explanation: t`没有盖，只算五个面：${sum} = ${calc(sum)}（平方分米）。 | With no lid there are five faces: ${sum} = ${calc(sum)} dm².`,
  };
};

export const surfaceArea: MathsPoint = {
  id: 'surface-area',
  name: t`长方体和正方体的表面积 | Surface area of cuboids`,
  grade: 5,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'application'],
  prerequisites: ['cuboids-and-cubes', 'rectangle-area'],
  focuses: ['whole', 'open', 'exposed', 'wrapping'],
  keyTerms: ['表面积', '无盖', '露在外面', '包装纸', '长方体…表面积', '正方体…表面积', 'surface area'],
  bigIdea: t`表面积是外面所有面的面积之和。先想清楚实际有哪几个面，再一对一对地算。 | Surface area is the total area of the outside faces. Decide which faces are really there, then take them in pairs.`,
  commonQuestions: [
    faq(
      t`什么时候不算六个面？ | When are there fewer than six faces?`,
      '六个, 几个面, six, how many faces',
      t`没有盖、靠着墙或者互相贴住的面，都不用算。 | Leave out a missing lid, and any face that is against a wall or another box.`,
    ),
    faq(
      t`怎样找每个面的边长？ | How do I find each face's sides?`,
      '边长, 哪两, sides',
      t`上下面看长和宽，前后面看长和高，左右面看宽和高。 | The top uses length and width, the front length and height, and the side width and height.`,
    ),
  ],
  explainBack: {
    ask: t`你算了哪些面？为什么？ | Which faces did you count, and why?`,
    keyIdeas: [
      keyIdea(
        t`我先想清楚外面有哪些面，再把它们的面积加起来。 | I decided which faces are on the outside, then added their areas.`,
        '个面, 外面, 相对, 加起来, face, outside, opposite, add',
        t`有没有哪个面不用算？ | Is there any face that does not count?`,
      ),
    ],
    weakReason: t`把长、宽、高乘起来。 | I multiplied the length, width and height.`,
  },
  misconceptions: [countsOnlyVisibleFaces, surfaceForVolume, countsCoveredFaces],
  generators: [
    onlyFor(['whole'], sixFaces),
    onlyFor(['whole'], beanbags),
    onlyFor(['whole'], whichFaces),
    onlyFor(['open'], wrapAround),
    onlyFor(['open'], story('fish-tank', fishTank)),
    onlyFor(['open'], findError('check-tank', fishTank)),
    onlyFor(['exposed'], skill('in-the-corner', inTheCorner)),
    onlyFor(['exposed'], paintTheSteps),
    onlyFor(['exposed'], findError('check-corner', inTheCorner)),
    onlyFor(['wrapping'], paperSaved),
    onlyFor(['wrapping'], wrapTwo),
    onlyFor(['wrapping'], packFour),
  ],
};
