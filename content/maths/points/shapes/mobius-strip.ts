import { plane, shape, toward } from '@/content/maths/geometry';
import {
  amount,
  choice,
  count,
  faq,
  howMany,
  keyIdea,
  lit,
  newType,
  noun,
  nth,
  range,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, StepSketch } from '@/content/maths/kit';
import type { Point } from '@/shared/figures';
import type { PlaneFigure } from '@/shared/figures/plane';
import { clamp } from '@/shared/numbers';

const ignoresTheTwist: Misconception = {
  id: 'ignores-the-twist',
  name: t`把两种纸环当成一样 | Treats both kinds of loop alike`,
  errorType: 'concept',
  ask: t`走到接头的地方，正面接上的是哪一面？ | At the join, which face does the front run into?`,
  habit: t`没有注意纸条是否扭过；扭转半圈再粘，正反两面就连成了一个面。 | The twist is overlooked. A half twist joins the front and back into a single face.`,
};

const PATCHES = 20;

/** A loop of paper seen from a little above, in patches painted from back to front. The twist is at the front. */
function loop(isTwisted: boolean): PlaneFigure {
  const edge = (step: number, side: number): Point => {
    const twist = isTwisted ? clamp((step - PATCHES / 2) * 22.5 + 90, 0, 180) : 0;
    const [up, out] = toward(twist, side * 0.7);
    const [x, depth] = toward(90 + (360 * step) / PATCHES, 4 + out);
    return [x, depth * 0.42 + up];
  };
  const nearness = (step: number) => -Math.abs(step + 0.5 - PATCHES / 2);
  const showsOutside = (step: number) => (isTwisted ? (step >= 5 && step < 9) || step >= 15 : step >= 5 && step < 15);
  return plane(
    range(PATCHES)
      .sort((a, b) => nearness(a) - nearness(b))
      .map((step) =>
        shape([edge(step, 1), edge(step + 1, 1), edge(step + 1, -1), edge(step, -1)], {
          tint: showsOutside(step) ? 'blue' : 'green',
          name: step === 0 || step === PATCHES - 1 ? 'join' : 'band',
        }),
      ),
  );
}

const made = (isTwisted: boolean) =>
  isTwisted
    ? t`把一端扭转半圈，再粘成纸环 | glued into a loop with a half twist`
    : t`不扭转，直接粘成纸环 | glued into a loop with no twist`;

const atTheJoin = (isTwisted: boolean): StepSketch => ({
  ask: t`纸条一面蓝，一面绿。沿着绿色的面走过接头，会走到什么颜色上？ | The strip is blue on one face and green on the other. Walk along the green and over the join. What colour are you on?`,
  answer: whether(isTwisted, t`蓝色 | Blue`, t`还是绿色 | Still green`),
  writes: isTwisted
    ? t`正面和反面连通了 | Front and back are joined up`
    : t`里面和外面不相通 | Inside and outside stay apart`,
  nudge: t`粘的时候，纸条的一端翻过来了吗？ | Was an end turned over before gluing?`,
  pointer: lit(t`看看接头两边的颜色。 | Look at the colours on each side of the join.`, 'join'),
});

const facesAndEdges = skill('faces-and-edges', ({ random }) => {
  const [isTwisted, asksEdges] = [random.chance(0.7), random.chance()];
  const [counted, found] = [asksEdges ? noun('条', '边', 'edge') : noun('个', '面', 'face'), isTwisted ? 1 : 2];
  return {
    prompt: t`一张纸条，${made(isTwisted)}。这个纸环有${howMany(counted)}？ | A paper strip is ${made(isTwisted)}. ${howMany(counted)} does the loop have?`,
    figure: loop(isTwisted),
    answer: amount(found, counted),
    traps: [trap(ignoresTheTwist, 3 - found)],
    steps: [
      atTheJoin(isTwisted),
      {
        ask: t`连在一起的只算一次。它有${howMany(counted)}？ | Whatever is joined up counts just once. ${howMany(counted)} are there?`,
        writes: count(found, counted),
        nudge: t`手指不离开纸，能不能把它们全摸到？ | Can your finger reach all of it without lifting?`,
        pointer: lit(
          asksEdges
            ? t`沿着上沿摸过去，会不会摸到下沿？ | Follow the top rim round. Does it become the bottom rim?`
            : t`一直往前涂色，还会剩下没涂到的地方吗？ | Keep painting forwards. Is anywhere left bare?`,
          'join',
        ),
      },
    ],
    explanation: isTwisted
      ? t`扭转后，正面接上反面，上沿接上下沿，所以只有1个面、1条边。 | The twist joins front to back and top to bottom, so there is just 1 face and 1 edge.`
      : t`普通纸环里外不通，上下沿也不相连，有2个面、2条边。 | A plain loop has an inside and an outside, a top and a bottom: 2 faces and 2 edges.`,
  };
});

const antsWalk = story('ants-walk', ({ random, level }) => {
  const [isTwisted, length] = [random.chance(0.75), random.int(level(20, 25, 36), level(30, 40, 59))];
  const laps = isTwisted ? 2 : 1;
  return {
    prompt: t`纸条长${length}厘米，${made(isTwisted)}（接头不计）。蚂蚁沿中线一直爬，回到同一面的出发点，至少爬多少厘米？ | A strip ${length} cm long is ${made(isTwisted)}. The ends do not overlap. An ant walks along the middle until it is back at its start, on the same face. How far does it walk?`,
    figure: loop(isTwisted),
    answer: amount(length * laps, 'cm'),
    traps: [trap(ignoresTheTwist, length * (3 - laps))],
    steps: [
      atTheJoin(isTwisted),
      {
        ask: t`回到出发的地方，一共爬了多少厘米？ | How many centimetres does it walk to get back?`,
        writes: t`一共${length * laps}厘米 | ${length * laps} cm in all`,
        nudge: t`蚂蚁爬过了原来纸条的哪些面？ | Which faces of the strip does the ant walk along?`,
        pointer: t`每爬完一种颜色，就是一张纸条的长。 | Each colour it walks is the length of the strip.`,
      },
    ],
    explanation: isTwisted
      ? t`蚂蚁要把原来的正面和反面都爬一遍：${length} × 2 = ${length * 2}（厘米）。 | The ant walks both the front and the back: ${length} × 2 = ${length * 2} cm.`
      : t`纸环没有扭转，蚂蚁只在一个面上爬一圈，是${length}厘米。 | With no twist, the ant goes once round a single face: ${length} cm.`,
  };
});

const cutTheMiddle = newType('guessAndTest', 'cut-the-middle', ({ random }) => {
  const isTwisted = random.chance(0.7);
  const results = [t`一个更大的纸环 | A single, bigger loop`, t`两个分开的纸环 | Two separate loops`];
  return {
    prompt: t`一张纸条，${made(isTwisted)}。猜一猜：沿中线剪一圈，会得到什么？ | A strip is ${made(isTwisted)}. Make a guess: what do you get by cutting all along its middle?`,
    figure: loop(isTwisted),
    answer: choice(
      nth(results, isTwisted ? 0 : 1),
      ...results.map((result) => trap(ignoresTheTwist, result)),
      t`一根长纸条 | A long open strip`,
    ),
    steps: [
      {
        ask: t`在接头处，纸条的上半条接着另一端原来的哪半条？ | At the join, which half of the other end does the strip's top half meet?`,
        answer: whether(isTwisted, t`下半条 | The lower half`, t`还是上半条 | The top half again`),
        nudge: t`想想粘之前，有没有把一端倒过来。 | Think whether an end was turned upside down.`,
        pointer: lit(t`沿着纸环的上沿描一圈。 | Trace the upper rim all the way round.`, 'join'),
      },
      {
        ask: t`剪开以后会是什么样？ | So what is there after the cut?`,
        nudge: t`剪刀没有剪断接头。 | The scissors never cut across the join.`,
        pointer: t`两个半条是各自成圈，还是首尾相连？ | Does each half close up by itself, or run into the other?`,
      },
    ],
    explanation: isTwisted
      ? t`上半条接着下半条，剪开后连成一个两倍长的纸环。找张纸试试吧！ | Each half runs into the other, making a single loop twice as long. Try it with real paper!`
      : t`上半条和下半条各自接成圈，剪开就是两个纸环。 | Each half closes up by itself, so you get two loops.`,
  };
});

export const mobiusStrip: MathsPoint = {
  id: 'mobius-strip',
  name: t`神奇的默比乌斯带 | The Möbius strip`,
  grade: 4,
  theme: 'integratedPractice',
  competencies: ['spatialSense', 'creativity'],
  prerequisites: ['polygons'],
  keyTerms: ['默比乌斯', '莫比乌斯', 'möbius', 'mobius'],
  bigIdea: t`把纸条扭转半圈再粘起来，正面和反面就连通了。先猜一猜，再动手验证。 | Give a strip a half twist before gluing it, and its front runs into its back. Guess first, then test.`,
  commonQuestions: [
    faq(
      t`默比乌斯带怎么做？ | How do I make a Möbius strip?`,
      '怎么做, make',
      t`剪一张长纸条，一端不动，另一端翻个面，再把两端粘起来。 | Cut a long strip. Hold an end still, turn the other over, and glue them together.`,
    ),
    faq(
      t`它有什么用？ | What is it used for?`,
      '什么用, used',
      t`有的传送带做成这样，整条带子磨损均匀，用得更久。 | Some conveyor belts are made this way, so that they wear evenly and last longer.`,
    ),
  ],
  explainBack: {
    ask: t`扭不扭那一下，为什么差别这么大？ | Why does the twist make such a difference?`,
    keyIdeas: [
      keyIdea(
        t`扭转以后正面和反面连在一起，不扭就是分开的。 | A twist joins the front to the back. Without it they stay apart.`,
        '连, 反面, 一个面, 接, join, back, one face, connect',
        t`走过接头以后，到了哪一面？ | Which face are you on after the join?`,
      ),
    ],
    weakReason: t`扭一下，纸条就变长了。 | Twisting makes the paper longer.`,
  },
  misconceptions: [ignoresTheTwist],
  generators: [facesAndEdges, antsWalk, cutTheMiddle],
};
