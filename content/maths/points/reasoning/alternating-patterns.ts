import { connectIdeas } from '@/content/maths/frames';
import {
  amount,
  count,
  drawn,
  faq,
  howMany,
  keyIdea,
  oneOf,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { Drawn, Figure, MathsPoint, Misconception, Recipe, StepSketch, Working } from '@/content/maths/kit';
import type { PlaneItem } from '@/shared/figures';

const ignoresEnds: Misconception = {
  id: 'ignores-ends-of-alternating-row',
  name: t`没有看两端是什么 | Does not look at the ends of the row`,
  errorType: 'concept',
  ask: t`一个对一个地配好，最后有没有落单的？ | Pair them off. Is anything left at the end?`,
  habit: t`总以为两种物体同样多，或总是加1；要看两端是否相同、是否围成一圈。 | The two kinds are always taken as equal, or 1 is always added. It depends on the ends, and on whether they form a ring.`,
};

type Layout = 'alike' | 'unlike' | 'ring';

function inTurn(first: Drawn, second: Drawn, layout: Layout): Figure {
  const thingAt = (at: number) => (at % 2 ? second : first).thing;
  if (layout === 'ring') {
    const around = range(8).map((at): PlaneItem => ({
      point: [Math.cos((at * Math.PI) / 4), Math.sin((at * Math.PI) / 4)],
      thing: thingAt(at),
    }));
    return { kind: 'plane', items: around, caption: t`一个小例子 | A small example` };
  }
  return { kind: 'queue', items: [...range(4).map(thingAt), '…', ...range(layout === 'alike' ? 3 : 2).map(thingAt)] };
}

const PAIRED_OFF = t`正好配完 | They pair off exactly`;

const leftOver = (kind: Drawn) => t`多出一${kind.measure}${kind} | A ${kind.one} is left over`;

const pairOffStep = (first: Drawn, second: Drawn, layout: Layout): StepSketch => ({
  ask: t`每${first.measure}${first}和它后面的${second}配一对，最后会怎样？ | Pair each ${first.one} with the ${second.one} after it. What happens at the end?`,
  answer: oneOf([leftOver(first), PAIRED_OFF, leftOver(second)], layout === 'alike' ? leftOver(first) : PAIRED_OFF),
  nudge: t`在图里两个两个地配成一对。 | Pair them up in the picture.`,
  pointer: t`最后一${first.measure}${first}的后面，还有${second}吗？ | Is there a ${second.one} after the last ${first.one}?`,
});

function otherKind(first: Drawn, second: Drawn, layout: Layout, given: number, seeksFirst: boolean): Working {
  const change = layout === 'alike' ? (seeksFirst ? 1 : -1) : 0;
  const [sought, known] = seeksFirst ? [first, second] : [second, first];
  return {
    figure: inTurn(first, second, layout),
    answer: amount(given + change, sought),
    traps: [-1, 0, 1].map((off) => trap(ignoresEnds, given + off)),
    steps: [
      pairOffStep(first, second, layout),
      {
        ask: t`有${howMany(sought)}？ | ${howMany(sought)} are there?`,
        ...(change
          ? { sum: `${given} ${change > 0 ? '+' : '-'} 1` }
          : { writes: t`也是${count(given, sought)} | ${count(given, sought)} too` }),
        nudge: t`哪一种多，还是同样多？ | Are there more of either kind, or just as many?`,
        pointer: t`${known}有${given}${known.measure}，想想配成了几对。 | There are ${count(given, known)}. Think how many pairs that makes.`,
      },
    ],
    explanation: change
      ? t`两端都是${first}，${first}比${second}多1，所以有${count(given + change, sought)}。 | With a ${first.one} at both ends, there is an extra ${first.one}. So there are ${count(given + change, sought)}.`
      : t`一个对一个正好配完，两种同样多，有${count(given, sought)}。 | They pair off exactly, so there are ${count(given, sought)} too.`,
  };
}

const sizeOf = ({ random, level }: Recipe) => random.int(level(6, 12, 20), level(12, 25, 49));

const shapesInTurn = skill('shapes-in-turn', (recipe) => {
  const [{ random, level }, given] = [recipe, sizeOf(recipe)];
  const [[first, second], seeksFirst] = [
    twoOf(random, [drawn('circle'), drawn('star'), drawn('heart')]),
    random.chance(level(0, 0.5, 0.5)),
  ];
  const [sought, known] = seeksFirst ? [first, second] : [second, first];
  return {
    ...otherKind(first, second, random.pick<Layout>(['alike', 'alike', 'unlike']), given, seeksFirst),
    prompt: t`像图里这样一个隔一个地排成一行，有${count(given, known)}。有${howMany(sought)}？ | The shapes take turns in a row, as shown. There are ${count(given, known)}. ${howMany(sought)} are there?`,
  };
});

const treesAndFlags = story('trees-and-flags', (recipe) => {
  const [given, isRing] = [sizeOf(recipe), recipe.random.chance(recipe.level(0.2, 0.5, 0.6))];
  return {
    ...otherKind(drawn('tree'), drawn('flag'), isRing ? 'ring' : 'alike', given, false),
    prompt: sentences(
      isRing
        ? t`池塘周围种了一圈树，共${given}棵。 | ${given} trees stand in a ring round a pond.`
        : t`小路的一边种了一行树，共${given}棵。 | ${given} trees stand in a line beside a path.`,
      t`每相邻两棵之间插一面小旗，要多少面？ | A flag goes between each tree and the next. How many flags are needed?`,
    ),
  };
});

const sameShape = connectIdeas('same-shape', ({ random }) => {
  const [pegs, trees] = [random.int(6, 9), random.int(11, 20)];
  return {
    scene: t`${pegs}个夹子连着夹住${pegs - 1}块手帕；一行${trees}棵树之间有${trees - 1}面小旗。 | ${pegs} pegs hold a chain of ${pegs - 1} hankies. A line of ${trees} trees has ${trees - 1} flags between them.`,
    figure: inTurn(drawn('tree'), drawn('flag'), 'alike'),
    right: t`排在两端的那一种多1个 | The kind at both ends has 1 extra`,
    wrong: [
      t`个头大的那一种多1个 | The bigger kind of thing has 1 extra`,
      trap(
        ignoresEnds,
        t`只要间隔排列，就一定差1个 | Things that take turns always differ by 1`,
        t`如果两种东西一个隔一个围成一圈，还会差1个吗？ | If the things took turns round a ring, would they still differ by 1?`,
      ),
    ],
    steps: [pairOffStep(drawn('tree'), drawn('flag'), 'alike')],
    pointer: t`晾手帕时，最左和最右各是什么？ | On the washing line, what comes first and last?`,
    explanation: t`夹子和树都排在两端。一一配对以后，最后一个落了单，所以多1个。 | Pegs and trees stand at both ends. After pairing off, the last is left alone, so there is 1 extra.`,
  };
});

export const alternatingPatterns: MathsPoint = {
  id: 'alternating-patterns',
  name: t`间隔排列 | Things that take turns`,
  grade: 3,
  theme: 'quantityRelationships',
  competencies: ['reasoning', 'modelAwareness'],
  prerequisites: ['repeating-patterns'],
  keyTerms: ['间隔排列', '一个隔一个', '每两个之间', 'alternate'],
  bigIdea: t`两种物体一个隔一个地排：两端相同，两端的那种多1个；两端不同或围成圈，就同样多。 | When two kinds take turns, the kind at both ends has 1 extra. With unlike ends, or in a ring, they are equal.`,
  commonQuestions: [
    faq(
      t`围成一圈有什么不同？ | What is different in a ring?`,
      '一圈, 围, ring, circle',
      t`圈没有两端，每一个后面都跟着另一种，正好配完。 | A ring has no ends. Everything is followed by the other kind, so they pair off exactly.`,
    ),
    faq(
      t`数太大，画不完怎么办？ | What if there are too many to draw?`,
      '画不完, 太多, too many',
      t`先画几个找到规律。中间再多，也只是多了几对。 | Draw just a few. However long the middle is, it only adds more pairs.`,
    ),
  ],
  explainBack: {
    ask: t`你怎么知道两种是不是同样多？ | How did you know whether there are as many of each?`,
    keyIdeas: [
      keyIdea(
        t`一个对一个地配，看最后有没有落单的。 | I pair them off, and see if any is left at the end.`,
        '对一个, 配, 两端, 两头, 一圈, pair, end, ring',
        t`你看了队伍的哪里？ | Which part of the row did you look at?`,
      ),
    ],
    weakReason: t`间隔排列，总是要加1。 | When things take turns, I always add 1.`,
  },
  misconceptions: [ignoresEnds],
  generators: [shapesInTurn, treesAndFlags, sameShape],
};
