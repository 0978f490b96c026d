import { drawToShow } from '@/content/maths/frames';
import {
  allFor,
  CHILDREN,
  choice,
  count,
  drawn,
  faq,
  FOODS,
  keyIdea,
  listOf,
  lit,
  newType,
  oneOf,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { Bilingual, Figure, MathsPoint, Misconception } from '@/content/maths/kit';
import { onBoard } from '@/content/maths/methods';
import { equationOf } from './balancing';
import { anyTale, equationStep, relationStep, reversesRelation } from './equation-tales';

const anyLetterIsEquation: Misconception = {
  id: 'half-an-equation',
  name: t`判断方程只看一个条件 | Checks only half of what makes an equation`,
  errorType: 'concept',
  ask: t`它既有未知数，又有等号吗？ | Has it both an unknown and an equals sign?`,
  habit: t`见到字母或等号就当成方程；方程必须是含有未知数的等式。 | A letter or an equals sign alone is taken to be enough. An equation needs both.`,
};

const readPans = skill('read-pans', ({ random, level }) => {
  const [heavy, light] = [random.pick(FOODS.slice(0, 4)), drawn('strawberry')];
  const [many, weight] = [random.int(2, level(3, 4, 5)), random.pick([50, 80, 100, 120])];
  const [one, several] = [count(1, heavy), count(many, light)];
  const says = (left: Bilingual, right: Bilingual) =>
    t`${left} = ${right} + ${weight}克 | ${left} = ${right} + ${weight} g`;
  const ask = t`哪个等式说对了它们质量的关系？ | Which gives the true relationship between the masses?`;
  return {
    prompt: sentences(t`天平平衡了。 | The pans balance.`, ask),
    figure: {
      kind: 'balance',
      left: [{ thing: heavy.thing, count: 1 }],
      right: [{ thing: light.thing, count: many }, `${weight} g`],
    },
    answer: choice(
      says(one, several),
      trap(reversesRelation, says(several, one)),
      t`${one} = ${several} | ${one} = ${several}`,
    ),
    steps: [
      {
        ask: t`如果拿走砝码，哪边更重？ | If the weight is taken off, which side is heavier?`,
        answer: oneOf([one, several], one),
        writes: t`${one}更重 | ${one} is heavier`,
        nudge: t`哪一边要靠砝码帮忙，才能平衡？ | Which side needs the weight’s help to balance?`,
        pointer: lit(t`这一边少了${weight}克，会怎样？ | What happens when this pan loses ${weight} g?`, 'right'),
      },
      {
        ask,
        nudge: t`平衡，就是左边全部的质量等于右边全部的。 | Balance means that everything on the left equals everything on the right.`,
        pointer: lit(t`把这个盘里的东西都加起来。 | Add up everything in this pan.`, 'right'),
      },
    ],
    explanation: t`天平平衡，两边的质量相等：${says(one, several)}。
      | The pans balance, so their masses are equal: ${says(one, several)}.`,
  };
});

const findRelation = story('find-relation', (recipe) => {
  const tale = anyTale(recipe);
  const relating = relationStep(tale);
  const { right, term } = equationOf(tale.chain);
  const isLarger = tale.chain.after?.[0] === '-';
  return {
    prompt: sentences(tale.scene, relating.ask),
    answer: relating.answer,
    steps: [
      {
        ask: sentences(
          tale.letting,
          t`不计算，比一比：${term} ○ ${right} | Compare, without calculating: ${term} ○ ${right}`,
        ),
        figure: tale.figure,
        answer: isLarger ? '>' : '<',
        writes: `${term} ${isLarger ? '>' : '<'} ${right}`,
        nudge: t`要添上一些才到${right}，还是去掉一些？ | Must something be added to reach ${right}, or taken off?`,
        pointer: t`在图里找到这两个量，比比长短。 | Find both amounts in the picture, and compare their lengths.`,
      },
      relating,
    ],
    explanation: t`${isLarger ? '大的量去掉相差的部分' : '把各部分合起来'}，两边才一样多：${tale.relations[0]}。
      | The sides match when ${isLarger ? 'the difference comes off the larger amount' : 'the parts are put together'}: ${tale.relations[0]}.`,
  };
});

const sayItAgain = newType('severalMethods', 'say-it-again', ({ random }) => {
  const [[tall, short], gap] = [twoOf(random, CHILDREN), random.int(6, 15)];
  const ask = t`同一个关系，还可以怎样写？ | How else can the same relationship be written?`;
  return {
    prompt: sentences(
      t`比身高，${tall}比${short}高${gap}厘米，可以写成“${short} + ${gap} = ${tall}”。 | ${tall} is ${gap} cm taller than ${short}. For their heights we can write “${short} + ${gap} = ${tall}”.`,
      ask,
    ),
    figure: {
      kind: 'barModel',
      bars: [
        { label: short, segments: [{ size: 5 }] },
        { label: tall, segments: [{ size: 5 }, { size: 1, label: `${gap}`, tint: 'green' }] },
      ],
    },
    answer: choice(
      random.pick([
        t`${tall} - ${gap} = ${short} | ${tall} - ${gap} = ${short}`,
        t`${tall} - ${short} = ${gap} | ${tall} - ${short} = ${gap}`,
      ]),
      trap(reversesRelation, t`${tall} + ${gap} = ${short} | ${tall} + ${gap} = ${short}`),
      trap(reversesRelation, t`${short} - ${gap} = ${tall} | ${short} - ${gap} = ${tall}`),
    ),
    steps: [
      {
        ask: t`要让两条线段一样长，该从谁的上面剪去一段？ | To make the bars equal, whose should have a piece cut off?`,
        answer: choice(tall, trap(reversesRelation, short)),
        writes: t`从${tall}的线段上剪去${gap} | Cut ${gap} off ${tall}’s bar`,
        nudge: t`谁的线段更长？ | Whose bar is longer?`,
        pointer: lit(t`多出来的这一段是谁的？ | Whose is this extra piece?`, 'segment:1,1'),
      },
      {
        ask,
        nudge: t`写法变了，谁高谁矮不能变。 | However it is written, the same child must be taller.`,
        pointer: t`对着线段图，把每个等式读一读。 | Read each option against the bars.`,
      },
    ],
    explanation: t`高的减去${gap}是矮的，高的减去矮的是${gap}。同一个等量关系可以有几种写法。
      | The taller less ${gap} is the shorter, and the taller less the shorter is ${gap}. A relationship can be written in several ways.`,
  };
});

const spotEquation = skill('spot-equation', ({ random }) => {
  const [a, b, times] = [random.int(11, 40), random.int(3, 9), random.int(2, 6)];
  const [equation, plain, unequal] = [
    `${times}x + ${a} = ${times * b + a}`,
    `${a} + ${b} = ${a + b}`,
    `x - ${b} > ${a}`,
  ];
  const prompt = t`哪一个是方程？ | Which of these is an equation with an unknown?`;
  return {
    prompt,
    figure: onBoard(...random.shuffle([equation, plain, unequal, `${times}x - ${b}`])),
    answer: choice(
      equation,
      ...[plain, unequal, `${times}x - ${b}`].map((option) => trap(anyLetterIsEquation, option)),
    ),
    steps: [
      {
        ask: t`先看${unequal}。它还缺少什么？ | Look at ${unequal} first. What does it lack?`,
        answer: choice(
          t`等号 | An equals sign`,
          t`未知数 | An unknown`,
          trap(anyLetterIsEquation, t`什么也不缺 | Nothing`),
        ),
        writes: t`方程必须是等式 | An equation needs equal sides`,
        nudge: t`如果把它放上天平，会平衡吗？ | Would it balance, if it were on a pair of scales?`,
        pointer: t`看看连接两边的是什么符号。 | See which sign joins its sides.`,
      },
      {
        ask: prompt,
        nudge: t`有两个条件，要同时满足。 | There are two conditions, and both must be met.`,
        pointer: t`先找两边相等的，再看里面有没有字母。 | Find those with equal sides, then look for a letter.`,
      },
    ],
    explanation: t`含有未知数的等式是方程，只有${equation}两个条件都符合。
      | It must have both an unknown and an equals sign, and only ${equation} does.`,
  };
});

const writeEquation = story('write-equation', (recipe) => {
  const tale = anyTale(recipe);
  const choosing = equationStep(tale.chain, tale.letting);
  return {
    prompt: sentences(tale.scene, choosing.ask),
    figure: tale.figure,
    answer: choosing.answer,
    steps: [relationStep(tale), choosing],
    explanation: t`等量关系是“${tale.relations[0]}”，所以方程是${equationOf(tale.chain).equation}。
      | The relationship is “${tale.relations[0]}”, so the equation is ${equationOf(tale.chain).equation}.`,
  };
});

const pickBar = drawToShow('pick-bar', ({ random }) => {
  const [added, x] = [random.int(3, 4), random.int(5, 6)];
  const all = added + x;
  const bar = (parts: [size: number, label: string][], whole: string) => ({
    figure: {
      kind: 'barModel',
      bars: [{ segments: parts.map(([size, label]) => ({ size, label })), total: whole }],
    } satisfies Figure,
    label: t`各段是${listOf(parts.map(([, label]) => label))}，全长${whole} | Pieces ${listOf(parts.map(([, label]) => label))}, making ${whole}`,
  });
  return {
    subject: `x + ${added} = ${all}`,
    figure: onBoard(`x + ${added} = ${all}`),
    right: bar(
      [
        [x, 'x'],
        [added, `${added}`],
      ],
      `${all}`,
    ),
    wrong: [
      trap(
        reversesRelation,
        bar(
          [
            [all, `${all}`],
            [added, `${added}`],
          ],
          'x',
        ),
      ),
      bar(
        range(added).map(() => [1, 'x']),
        `${all}`,
      ),
    ],
    steps: [
      {
        ask: t`这个方程里，哪个量是总量？ | In this equation, which amount is the whole?`,
        answer: choice(all, trap(reversesRelation, 'x'), added),
        writes: t`总量是${all} | The whole is ${all}`,
        nudge: t`哪个量是由另外两个合起来的？ | Which amount is made of the others?`,
        pointer: t`加号连接的是两个部分。 | The plus sign joins the parts.`,
      },
    ],
    pointer: t`看看每幅图的括线下面写着什么，上面又分成了哪几段。 | See what is under each brace, and which pieces are above it.`,
    explanation: t`x和${added}是两部分，合起来是${all}，才表示x + ${added} = ${all}。
      | To show x + ${added} = ${all}, the parts must be x and ${added}, and the whole ${all}.`,
  };
});

export const meaningOfEquations: MathsPoint = {
  id: 'meaning-of-equations',
  name: t`等量关系和方程 | Equal amounts and equations`,
  grade: 4,
  theme: 'quantityRelationships',
  competencies: ['symbolAwareness', 'modelAwareness'],
  prerequisites: ['letters-for-quantities'],
  focuses: ['relations', 'equations'],
  keyTerms: ['等量关系', '是方程', '看图列方程', 'which equation'],
  bigIdea: t`同一个数量的两种说法，可以用等号连起来。含有未知数的等式，就是方程。
    | Two ways of describing the same amount can be joined by an equals sign. With an unknown in it, that is an equation to solve.`,
  commonQuestions: [
    faq(
      t`等式都是方程吗？ | Does every equals sign give something to solve?`,
      '等式, equals sign',
      t`不是。等式里还要含有未知数，才是方程。 | No. There must also be an unknown in it.`,
    ),
    faq(
      t`怎样找等量关系？ | How do I find the equal amounts?`,
      '等量, 怎样找, equal amounts, find',
      t`画个图，找一找哪个数量可以用两种办法表示。 | Draw a picture, and look for an amount that can be described in two ways.`,
    ),
  ],
  explainBack: {
    ask: t`等号两边各表示什么？ | What does each side of the equals sign stand for?`,
    keyIdeas: [
      keyIdea(
        t`等号两边表示相等的数量。 | Both sides stand for equal amounts.`,
        '相等, 一样, 平衡, 等式, equal, same, balance',
        t`如果放上天平，会是什么样？ | What would it look like on a pair of scales?`,
      ),
    ],
    weakReason: t`等号后面就是写答案的地方。 | The equals sign shows where the answer goes.`,
  },
  misconceptions: [anyLetterIsEquation, reversesRelation],
  generators: [
    ...allFor(['relations'], readPans, findRelation, sayItAgain),
    ...allFor(['equations'], spotEquation, writeEquation, pickBar),
  ],
};
