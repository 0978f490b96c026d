import { BRIGHT_TINTS, numberedOption } from '@/content/maths/geometry';
import {
  CHILDREN,
  choice,
  count,
  drawn,
  faq,
  keyIdea,
  lit,
  newType,
  nth,
  oneOf,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { Bilingual, MathsPoint, Recipe, StepSketch } from '@/content/maths/kit';
import { BLOCK_KINDS, blockName, blockRow, mixesSolids, namingBlock } from './toy-blocks';
import type { BlockKind } from './toy-blocks';

const FEELS = {
  cuboid: t`每个面都平平的，有大有小 | Flat faces, some big and some small`,
  cube: t`每个面都平平的，全都一样 | Flat faces, all exactly alike`,
  cylinder: t`两头平平的，身子圆圆的 | Two flat ends and a round body`,
  sphere: t`到处圆圆的，没有平的面 | Round all over, with no flat face`,
};

const EVERYDAY = {
  cuboid: [t`牙膏盒 | a toothpaste box`, t`字典 | a dictionary`, t`鞋盒 | a shoe box`],
  cube: [t`魔方 | a Rubik's puzzle`, t`骰子 | a dice`],
  cylinder: [t`易拉罐 | a drink can`, t`固体胶 | a glue stick`, t`薯片筒 | a tube of crisps`],
  sphere: [t`玻璃弹珠 | a marble`, t`圆圆的橙子 | a round orange`],
};

const starred = ({ focus }: Recipe) => BLOCK_KINDS.find((kind) => kind === focus) ?? 'cuboid';

const mostlyStarred = (recipe: Recipe) =>
  recipe.random.chance(0.7) ? starred(recipe) : recipe.random.pick(BLOCK_KINDS);

const feelStep = (ask: Bilingual, kind: BlockKind): StepSketch => ({
  ask,
  answer: choice(FEELS[kind], ...BLOCK_KINDS.map((other) => trap(mixesSolids, FEELS[other]))),
  nudge: t`想象用手摸一摸。 | Imagine feeling it with your hands.`,
  pointer: t`推一推，它会滚吗？翻一翻，每面都一样吗？ | Would it roll? Does it look the same whichever way up it is?`,
});

const nameTheBlock = skill('name-the-block', (recipe) => {
  const { random, level } = recipe;
  const kind = mostlyStarred(recipe);
  const size = {
    cuboid: level([6, 3, 2], [2, 2, 6], [7, 5, 1]),
    cylinder: level([2, 5], [1, 6], [3, 1.5]),
    cube: [3],
    sphere: [1],
  }[kind];
  return {
    prompt: t`这块积木是什么形状？选最合适的名字。 | What is the best name for this block?`,
    figure: { kind: 'solid', solid: kind, size: [...size], tint: random.pick(BRIGHT_TINTS) },
    ...namingBlock(kind),
    steps: [
      feelStep(t`它摸起来是什么样的？ | What would it feel like?`, kind),
      {
        ask: t`这样的形状叫什么？ | What is that shape called?`,
        nudge: t`想想你见过的，和它很像的东西。 | Think of something you know that looks like it.`,
        pointer: t`${nth(EVERYDAY[kind], 0)}也是这种形状。 | It is the same kind of shape as ${nth(EVERYDAY[kind], 0)}.`,
      },
    ],
    explanation: t`它${FEELS[kind]}，是${blockName(kind)}。 | ${FEELS[kind]}: that is a ${blockName(kind)}.`,
  };
});

const countBlocks = skill('count-blocks', (recipe) => {
  const { random, level } = recipe;
  const [kind, found] = [starred(recipe), random.int(3, level(3, 4, 5))];
  // A cube is a cuboid too, so none stands among cuboids that are being counted.
  const others = BLOCK_KINDS.filter((other) => other !== kind && !(kind === 'cuboid' && other === 'cube'));
  const row = random.shuffle(range(level(6, 8, 8)).map((index) => (index < found ? kind : random.pick(others))));
  return {
    prompt: t`这里有几个${blockName(kind)}？ | How many ${drawn(kind)} are there?`,
    figure: {
      kind: 'queue',
      items: row.map((thing) => ({ thing, tint: random.pick(BRIGHT_TINTS) })),
      perRow: row.length / 2,
    },
    answer: found,
    steps: [
      feelStep(t`${blockName(kind)}是什么样的？ | What is a ${blockName(kind)} like?`, kind),
      {
        ask: t`这样的积木有几个？ | How many blocks are like that?`,
        writes: count(found, drawn(kind)),
        nudge: t`颜色不同也要数。 | Count them whatever their colour.`,
        pointer: lit(
          t`点着亮起来的数一数。 | Touch and count the lit blocks.`,
          ...row.flatMap((thing, index) => (thing === kind ? `item:${index}` : [])),
        ),
      },
    ],
    explanation: t`只看形状，不看颜色，有${count(found, drawn(kind))}。 | Going by shape and not colour, there are ${count(found, drawn(kind))}.`,
  };
});

const tidyUp = story('tidy-up', (recipe) => {
  const [kind, child, order] = [
    mostlyStarred(recipe),
    recipe.random.pick(CHILDREN),
    recipe.random.shuffle(BLOCK_KINDS),
  ];
  const thing = recipe.random.pick(EVERYDAY[kind]);
  const numbers = [1, 2, 3, 4].map(numberedOption);
  return {
    prompt: t`${child}把形状相同的东西放在一起。${thing}该和几号放在一起？ | ${child} is sorting things by shape. Which block does ${thing} go with?`,
    figure: {
      kind: 'queue',
      look: 'shelf',
      items: order.map((block, index) => ({ thing: block, label: `${index + 1}` })),
    },
    answer: oneOf(numbers, nth(numbers, order.indexOf(kind))),
    traps: numbers.map((number) => trap(mixesSolids, number)),
    steps: [
      feelStep(t`${thing}摸起来是什么样的？ | What does ${thing} feel like?`, kind),
      {
        ask: t`几号积木也是这样的？ | Which block is like that too?`,
        nudge: t`大小不同没关系，只看形状。 | Size does not matter, only shape.`,
        pointer: t`从左往右，一块一块地比。 | Try each block, from left to right.`,
      },
    ],
    explanation: t`${thing}${FEELS[kind]}，是${blockName(kind)}。 | ${FEELS[kind]}: ${thing} is a ${blockName(kind)}.`,
  };
});

const RIDDLES = {
  cuboid: t`它不会滚。躺着矮，立起来高。 | It cannot roll. It is low lying down, and tall standing up.`,
  cube: t`它不会滚。怎么放都一样高。 | It cannot roll. It is just as tall whichever way you put it.`,
  cylinder: t`它立着站得稳，躺下就会滚。 | It stands still on its end, but rolls on its side.`,
  sphere: t`它朝哪边推，就朝哪边滚。 | It rolls whichever way you push it.`,
};

const feelyBag = newType('readAndApply', 'feely-bag', (recipe) => {
  const kind = mostlyStarred(recipe);
  return {
    prompt: sentences(t`猜猜是哪种积木： | Guess the block.`, RIDDLES[kind]),
    figure: blockRow(recipe.random.shuffle(BLOCK_KINDS)),
    ...namingBlock(kind),
    steps: [
      {
        ask: t`它身上有圆圆的地方吗？ | Has it a round part?`,
        answer: whether(kind === 'cylinder' || kind === 'sphere', t`一定有 | Yes`, t`不会有 | No`),
        writes: t`圆圆的才会滚 | Only round things roll`,
        nudge: t`什么样的东西会滚？ | What kind of thing rolls?`,
        pointer: lit(t`推一推这两块，会怎样？ | What happens if you push these?`, 'cylinder', 'sphere'),
      },
      {
        ask: t`再听听整个谜语。它是什么？ | Listen to the whole riddle again. What is it?`,
        nudge: t`还剩两种，它们哪里不同？ | Two kinds are left. How are they different?`,
        pointer: t`想象把每一块换个方向放。 | Imagine putting each block another way up.`,
      },
    ],
    explanation: t`${blockName(kind)}${FEELS[kind]}，正好和谜语对得上。 | ${FEELS[kind]}: the ${blockName(kind)} fits the riddle.`,
  };
});

export const solidShapes: MathsPoint = {
  id: 'solid-shapes',
  name: t`认识立体图形 | Solid shapes`,
  grade: 1,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense'],
  prerequisites: ['counting-objects'],
  focuses: ['cuboid', 'cube', 'cylinder', 'sphere'],
  keyTerms: ['立体图形', '容易滚动', '几个圆柱', '几个长方体', ')个圆柱', ')个长方体', 'solid shape'],
  bigIdea: t`摸一摸，滚一滚。面是平的还是圆的，能帮我们认出形状。 | Feel it, and try to roll it. Flat and round surfaces tell you which shape it is.`,
  commonQuestions: [
    faq(
      t`为什么有的会滚？ | Why do some shapes roll?`,
      '滚, roll',
      t`圆圆的地方着地就会滚，平平的面着地就站得稳。 | A shape rolls on a round part, and stands still on a flat face.`,
    ),
    faq(
      t`扁扁的、细细的也算吗？ | What if it is very flat or thin?`,
      '扁, 细, thin',
      t`也算。高矮胖瘦不同，可以是同一种形状。 | It still counts. The same kind of shape can be tall, short, wide or narrow.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么认出这种形状的？ | How did you recognise the shape?`,
    keyIdeas: [
      keyIdea(
        t`我看它的面是平的还是圆的，会不会滚。 | I looked at whether it is flat or round, and whether it rolls.`,
        '平, 圆, 滚, 面, flat, round, roll, face',
        t`它摸起来是什么样的？ | What would it feel like?`,
      ),
    ],
    weakReason: t`我看它的颜色和大小。 | I looked at its colour and size.`,
  },
  misconceptions: [mixesSolids],
  generators: [nameTheBlock, countBlocks, tidyUp, feelyBag],
};
