import { findError, quantitySense } from '@/content/maths/frames';
import { note, plane, stroke } from '@/content/maths/geometry';
import {
  allFor,
  calc,
  CHILDREN,
  count,
  faq,
  howMany,
  keyIdea,
  lit,
  range,
  ratio,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Recipe, Sketch, StepSketch, Working } from '@/content/maths/kit';
import { giving, solvedBy } from '@/content/maths/methods';
import { ignoresUnits, wrongUnitRate } from '@/content/maths/misconceptions';
import { reversesRatio } from './ratios';

/** On a plan each centimetre stands for metres, and on a map for kilometres. */
function drawMap({ random, level }: Recipe, isMap: boolean) {
  const [unit, rate] = isMap ? (['km', 100000] as const) : (['m', 100] as const);
  const each = random.pick(isMap ? [2, 4, 5, 20, 30] : [5, 10, 20]);
  const drawnLength = level(random.int(3, 6), random.int(4, 8), random.int(3, 7) + 0.5);
  return { unit, rate, each, drawnLength, real: drawnLength * each, scale: each * rate };
}

type Mapped = ReturnType<typeof drawMap>;

const measured = (length?: number): Figure => ({
  kind: 'ruler',
  to: 8,
  millimetres: true,
  object: length ? { from: 0, to: length, look: 'segment' } : undefined,
});

const eachCentimetre = ({ unit, rate, scale }: Mapped): StepSketch => ({
  ask: t`按1 : ${scale}，图上1厘米表示实际${howMany(unit)}？ | At 1 : ${scale}, ${howMany(unit)} does 1 cm stand for?`,
  ...giving(`${scale} ÷ ${rate}`, unit),
  traps: [
    trap(
      ignoresUnits,
      scale,
      t`这个${scale}的单位是什么？题目问的又是什么单位？ | What unit is that ${scale} in? Which unit are you asked for?`,
    ),
  ],
  nudge: t`比例尺的前项和后项，单位是相同的。 | Both terms of a scale are in the same unit.`,
  pointer: t`实际是${scale}厘米，而${count(1, unit)}是${rate}厘米。
    | It is really ${scale} cm, and ${count(1, unit)} is ${rate} cm.`,
});

function scaleOf({ unit, rate, each, drawnLength, real, scale }: Mapped): Working {
  return {
    figure: measured(drawnLength),
    answer: ratio(1, scale),
    traps: [
      trap(ignoresUnits, `1 : ${each}`),
      trap(
        reversesRatio,
        `${scale}:1`,
        t`比例尺的前项，表示的是哪一种距离？ | Which distance does the first term of a scale stand for?`,
      ),
    ],
    steps: [
      {
        ask: t`图上1厘米表示实际${howMany(unit)}？ | ${howMany(unit)} does 1 cm stand for?`,
        ...giving(`${real} ÷ ${drawnLength}`, unit),
        nudge: t`图上每一厘米表示的距离都一样。 | Every centimetre drawn stands for the same distance.`,
        pointer: t`把${count(real, unit)}平均分给${drawnLength}厘米。 | Share ${count(real, unit)} among the ${drawnLength} cm.`,
      },
      {
        ask: t`统一成厘米，比例尺是几比几？ | With both in centimetres, what is the scale?`,
        writes: t`比例尺是1 : ${scale} | The scale is 1 : ${scale}`,
        nudge: t`图上距离写在前，实际距离写在后。 | The drawn distance goes first, and the real distance second.`,
        pointer: t`${count(1, unit)}是${rate}厘米，那么${count(each, unit)}呢？
          | ${count(1, unit)} is ${rate} cm. What about ${count(each, unit)}?`,
      },
    ],
    explanation: t`图上1厘米表示${count(each, unit)}，也就是${scale}厘米，所以比例尺是1 : ${scale}。
      | 1 cm stands for ${count(each, unit)}, which is ${scale} cm, so the scale is 1 : ${scale}.`,
  };
}

function barScale(recipe: Recipe): Sketch {
  const drawn = drawMap(recipe, recipe.level(false, true, true));
  const map = { ...drawn, drawnLength: 3, real: drawn.each * 3 };
  return {
    ...scaleOf(map),
    figure: plane(
      range(3).map((index) => stroke([index, 0], [index + 1, 0], { ends: 'measure' })),
      range(3).map((index) => note([index, 0.25], `${map.each * index}`)),
      note([3, 0.25], count(map.real, map.unit)),
    ),
    prompt: t`这条线段比例尺长3厘米，表示实际${count(map.real, map.unit)}。改写成数值比例尺是多少？
      | This scale bar is 3 cm long and stands for ${count(map.real, map.unit)}. What is the scale as a ratio?`,
  };
}

const schoolPlan = story('school-plan', (recipe) => {
  const [map, child] = [drawMap(recipe, false), recipe.random.pick(CHILDREN)];
  return {
    ...scaleOf(map),
    prompt: t`${child}画校园平面图，把${map.real}米长的小路画成${map.drawnLength}厘米。这幅图的比例尺是多少？
      | On a plan of the school, ${child} draws a path of ${map.real} m as ${map.drawnLength} cm. What is the scale?`,
  };
});

function realDistance(map: Mapped): Working {
  const { unit, rate, each, drawnLength, real, scale } = map;
  return {
    figure: measured(drawnLength),
    ...solvedBy([`${drawnLength} × ${scale} ÷ ${rate}`], unit),
    traps: [
      trap(
        ignoresUnits,
        drawnLength * scale,
        t`你算出的数是什么单位？题目问的又是什么单位？ | What unit is your result in? Which unit are you asked for?`,
      ),
      trap(wrongUnitRate, real * 10),
    ],
    steps: [
      eachCentimetre(map),
      {
        ask: t`实际距离是${howMany(unit)}？ | ${howMany(unit)} is the real distance?`,
        sum: `${each} × ${drawnLength}`,
        nudge: t`图上有几厘米，实际就有几个这么长。 | Each centimetre drawn is another lot of that distance.`,
        pointer: lit(t`看看这一段在尺子上有多长。 | See how long this line is on the ruler.`, 'object'),
      },
    ],
    explanation: t`图上1厘米表示${count(each, unit)}，${drawnLength}厘米就是${each} × ${drawnLength} = ${real}。
      | 1 cm stands for ${count(each, unit)}, so ${drawnLength} cm gives ${each} × ${drawnLength} = ${real}.`,
  };
}

function measureIt(recipe: Recipe): Sketch {
  const map = drawMap(recipe, recipe.random.chance(0.5));
  return {
    ...realDistance(map),
    prompt: t`在比例尺是1 : ${map.scale}的图上，量得两地的距离如图。实际相距${howMany(map.unit)}？
      | The ruler measures between two places on a map at 1 : ${map.scale}. ${howMany(map.unit)} apart are they really?`,
  };
}

const familyTrip = story('family-trip', (recipe) => {
  const [map, child] = [drawMap(recipe, true), recipe.random.pick(CHILDREN)];
  return {
    ...realDistance(map),
    prompt: t`${child}在1 : ${map.scale}的地图上，量得家到古镇的直线距离是${map.drawnLength}厘米。实际是多少千米？
      | On a map at 1 : ${map.scale}, ${child} measures ${map.drawnLength} cm straight from home to an old town. How many kilometres is that really?`,
  };
});

function lengthToDraw(map: Mapped): Working {
  const { rate, each, drawnLength, real, scale } = map;
  return {
    figure: measured(),
    ...solvedBy([`${real} × ${rate} ÷ ${scale}`], 'cm'),
    traps: [trap(ignoresUnits, calc(`${real} ÷ ${scale}`))],
    solvedFigure: measured(drawnLength),
    steps: [
      eachCentimetre(map),
      {
        ask: t`图上应画多少厘米？把指针拖到线段的终点。 | How many centimetres should be drawn? Drag the pin to where the line ends.`,
        figure: { kind: 'numberLine', from: 0, to: 9, step: 0.5, labels: range(10) },
        handsOn: true,
        sum: `${real} ÷ ${each}`,
        nudge: t`实际每有这么长，图上就画一厘米。 | For each such distance, you draw a centimetre.`,
        pointer: t`${real}里面有几个${each}？ | How many lots of ${each} are in ${real}?`,
      },
    ],
    explanation: t`图上1厘米表示${count(each, map.unit)}，所以要画${real} ÷ ${each} = ${drawnLength}厘米。
      | 1 cm stands for ${count(each, map.unit)}, so we draw ${real} ÷ ${each} = ${drawnLength} cm.`,
  };
}

const drawIt = skill('draw-it', (recipe) => {
  const map = drawMap(recipe, recipe.level(false, true, true));
  return {
    ...lengthToDraw(map),
    prompt: t`按1 : ${map.scale}画图，实际的${count(map.real, map.unit)}应画多少厘米？
      | At a scale of 1 : ${map.scale}, how many centimetres show ${count(map.real, map.unit)}?`,
  };
});

const playground = story('playground', (recipe) => {
  const [map, child] = [drawMap(recipe, false), recipe.random.pick(CHILDREN)];
  return {
    ...lengthToDraw(map),
    prompt: t`活动场地长${map.real}米。${child}按1 : ${map.scale}给它画平面图，长应画多少厘米？
      | A playground is ${map.real} m long. ${child} draws it at 1 : ${map.scale}. How many centimetres long is the drawing?`,
  };
});

const fitThePage = quantitySense('fit-the-page', ({ random }) => {
  const { place, metres, scale } = random.pick([
    { place: t`教室 | classroom`, metres: random.int(8, 10), scale: 50 },
    { place: t`操场 | sports field`, metres: random.int(8, 12) * 10, scale: 500 },
    { place: t`公园 | park`, metres: random.int(4, 5) * 100, scale: 2000 },
  ]);
  const length = (metres * 100) / scale;
  return {
    scene: t`要在长30厘米的纸上画长${metres}米的${place}，既要画得下，又要看得清。得选一个比例尺。
      | A ${place} ${metres} m long must fit clearly on paper 30 cm long. It needs a scale.`,
    right: `1 : ${scale}`,
    wrong: [`1 : ${scale / 10}`, `1 : ${scale * 100}`],
    steps: [
      {
        ask: t`先统一单位。${metres}米是多少厘米？ | Match the units first. How many centimetres is ${metres} m?`,
        ...giving(`${metres} × 100`, 'cm'),
        nudge: t`比例尺比的是同一种单位的长度。 | A scale compares lengths in the same unit.`,
        pointer: t`每一米都是100厘米。 | Every metre is 100 cm.`,
      },
    ],
    pointer: t`按每个比例尺算算要画多长，再和纸比一比。 | Find the drawn length at each scale, and compare it with the paper.`,
    explanation: t`按1 : ${scale}画是${length}厘米，正合适。另两种是${length * 10}厘米和${length / 100}厘米，太大或太小。
      | At 1 : ${scale} it is ${length} cm, which fits well. The others give ${length * 10} cm and ${length / 100} cm.`,
  };
});

export const mapScale: MathsPoint = {
  id: 'map-scale',
  name: t`比例尺 | Map scales`,
  grade: 6,
  theme: 'quantityRelationships',
  competencies: ['modelAwareness', 'quantitySense', 'application'],
  prerequisites: ['meaning-of-ratio', 'kilometres'],
  focuses: ['meaning', 'distances', 'drawing'],
  keyTerms: ['比例尺', '图上距离', '实际距离', 'map scale'],
  bigIdea: t`比例尺是图上距离与实际距离的比。先想“图上1厘米表示实际多远”，就好算了。
    | A scale is the ratio of drawn distance to real distance. Start by asking how far 1 cm on the map really is.`,
  commonQuestions: [
    faq(
      t`比例尺有单位吗？ | Does a scale have units?`,
      '单位, units',
      t`没有。它是一个比，写之前要把两个距离化成相同的单位。
        | No. It is a ratio, so both distances must be in the same unit before you write it.`,
    ),
    faq(
      t`后项越大，画出的图越大吗？ | Does a bigger second term give a bigger drawing?`,
      '越大, 后项, bigger',
      t`正相反。后项越大，每厘米表示的距离越远，同一个地方就画得越小。
        | Just the opposite. Each centimetre then stands for more, so the same place is drawn smaller.`,
    ),
  ],
  explainBack: {
    ask: t`这个比例尺表示什么意思？ | What does this scale mean?`,
    keyIdeas: [
      keyIdea(
        t`它说明图上1厘米表示实际多少厘米，单位要统一。 | It tells how many real centimetres 1 cm stands for, in the same unit.`,
        '1厘米, 一厘米, 图上, 单位, 1 cm, stands for, unit',
        t`图上的一小段，相当于实际的多长？ | How far is a short length on the map really?`,
      ),
    ],
    weakReason: t`把两个数直接写成比，不用管单位。 | I put the numbers in a ratio, whatever their units.`,
  },
  misconceptions: [reversesRatio],
  generators: [
    ...allFor(['meaning'], skill('bar-scale', barScale), schoolPlan, findError('check-the-scale', barScale)),
    ...allFor(['distances'], skill('measure-it', measureIt), familyTrip, findError('check-the-distance', measureIt)),
    ...allFor(['drawing'], drawIt, playground, fitThePage),
  ],
};
