import { findError } from '@/content/maths/frames';
import { amount, faq, howMany, keyIdea, lit, newType, noun, range, skill, story, t, trap } from '@/content/maths/kit';
import type { Figure, MathsPoint, Misconception, Noun, Recipe, Sketch, StepSketch, Working } from '@/content/maths/kit';
import { runOf } from '@/content/maths/points/counting/number-order';
import type { PlaneItem, Point } from '@/shared/figures';

const countsOnlySmallest: Misconception = {
  id: 'counts-only-smallest-pieces',
  name: t`只数了最小的那些 | Counts only the smallest pieces`,
  errorType: 'method',
  ask: t`相邻的几个合起来，算不算一个？ | Do neighbouring pieces make another when they are joined?`,
  habit: t`漏掉了由几小段或几个小角合成的图形。 | Shapes made of several small pieces are missed.`,
};

const countsBothWays: Misconception = {
  id: 'counts-each-pair-twice',
  name: t`同一个数了两遍 | Counts each from both ends`,
  errorType: 'method',
  ask: t`从A到B和从B到A，在这里要算两次吗？ | Should A to B and B to A both be counted here?`,
  habit: t`从每个点向两边都数，结果重复；只朝一个方向数就不会。 | Counting both ways from every point gives repeats. Counting in a single direction avoids them.`,
};

const letter = (at: number) => 'ABCDEFGH'.charAt(at);

const marked = (points: number): Figure => ({
  kind: 'plane',
  items: [
    {
      line: [
        [0, 0],
        [points - 1, 0],
      ],
    },
    ...range(points).map((at): PlaneItem => ({ point: [at, 0], name: letter(at) })),
    ...range(points).map((at): PlaneItem => ({ text: [at, (1 - points) / 14], label: letter(at) })),
  ],
});

const fan = (rays: number): Figure => ({
  kind: 'plane',
  items: range(rays).flatMap((at): PlaneItem[] => {
    const tip: Point = [-Math.cos(0.3 + (at * 2.4) / (rays - 1)), Math.sin(0.3 + (at * 2.4) / (rays - 1))];
    return [
      { line: [[0, 0], tip], name: letter(at) },
      { text: [tip[0] * 1.15, tip[1] * 1.15], label: letter(at) },
    ];
  }),
});

const countdown = (ends: number) => runOf(ends - 1, -1, ends - 1).join(' + ');

function inOrderFromA(ends: number, counted: Noun): Working {
  const all = (ends * (ends - 1)) / 2;
  const from = (at: number): StepSketch => ({
    ask: at
      ? t`从B出发，不回头，有${howMany(counted)}？ | ${howMany(counted)} start at B, without going back?`
      : t`从A出发的，有${howMany(counted)}？ | ${howMany(counted)} start at A?`,
    answer: ends - 1 - at,
    traps: [at ? trap(countsBothWays, ends - 1) : trap(countsOnlySmallest, 1)],
    writes: t`从${letter(at)}出发：${ends - 1 - at} | From ${letter(at)}: ${ends - 1 - at}`,
    nudge: t`它能和哪些字母配成一对？ | With which letters can it be paired?`,
    pointer: lit(
      t`数数${letter(at)}后面的字母。 | Count the letters after ${letter(at)}.`,
      ...range(ends)
        .slice(at + 1)
        .map(letter),
    ),
  });
  return {
    answer: amount(all, counted),
    routes: [countdown(ends), `${ends} × ${ends - 1} ÷ 2`],
    traps: [trap(countsOnlySmallest, ends - 1), trap(countsBothWays, all * 2)],
    steps: [
      from(0),
      from(1),
      {
        ask: t`照这样数完，一共有${howMany(counted)}？ | Carry on to the end. ${howMany(counted)} are there in all?`,
        sum: countdown(ends),
        nudge: t`每往后换一个起点，数量怎样变？ | How does the count change with each new start?`,
        pointer: t`从${ends - 1}起，一直加到1。 | Add up the numbers from ${ends - 1} down to 1.`,
      },
    ],
    explanation: t`按起点有序地数，不重复也不遗漏：${countdown(ends)} = ${all}。 | Counting by where each starts misses none and repeats none: ${countdown(ends)} = ${all}.`,
  };
}

const endsOf = ({ random, level }: Recipe) => random.int(level(3, 5, 6), level(4, 6, 8));

const segments = (recipe: Recipe): Sketch => {
  const points = endsOf(recipe);
  return {
    ...inOrderFromA(points, noun('条', '线段', 'segment')),
    prompt: t`图中一共有多少条线段？ | How many line segments are there in all?`,
    figure: marked(points),
  };
};

const angles = skill('angles', (recipe) => {
  const rays = Math.min(6, endsOf(recipe));
  return {
    ...inOrderFromA(rays, noun('个', '角', 'angle')),
    prompt: t`图中一共有多少个小于平角的角？ | How many angles smaller than a straight angle are there in all?`,
    figure: fan(rays),
  };
});

const tickets = story('tickets', (recipe) => {
  const stops = Math.max(4, endsOf(recipe));
  return {
    ...inOrderFromA(stops, noun('种', '车票', 'kind of ticket', 'kinds of ticket')),
    prompt: t`一列火车从A站开往${letter(stops - 1)}站，全程共${stops}个站。上车站或下车站不同，车票就不同。这个方向要准备多少种车票？ | A train runs from A to ${letter(stops - 1)}, with ${stops} stations in all. Each journey between stations has its own ticket. How many kinds are needed in this direction?`,
    figure: marked(stops),
  };
});

const oneMorePoint = newType('guessAndTest', 'one-more-point', (recipe) => {
  const points = Math.max(4, endsOf(recipe));
  const before = ((points - 1) * (points - 2)) / 2;
  return {
    prompt: t`直线上有${points - 1}个点时，共有${before}条线段。再添一个点${letter(points - 1)}，共有多少条？ | ${points - 1} points on a line make ${before} segments. Add another point, ${letter(points - 1)}. How many segments are there now?`,
    figure: marked(points),
    answer: before + points - 1,
    routes: [countdown(points)],
    traps: [trap(countsOnlySmallest, before + 1)],
    steps: [
      {
        ask: t`新添的点带来了几条新线段？ | How many new segments does the new point bring?`,
        answer: points - 1,
        traps: [trap(countsOnlySmallest, 1)],
        writes: t`多了${points - 1}条 | ${points - 1} more`,
        nudge: t`新线段一定以哪个点为端点？ | Which point must every new segment end at?`,
        pointer: lit(t`它能和原来的哪些点相连？ | Which of the old points can it join?`, letter(points - 1)),
      },
      {
        ask: t`现在共有多少条？ | How many segments are there now?`,
        sum: `${before} + ${points - 1}`,
        nudge: t`原来的线段还在吗？ | Are the old segments still there?`,
        pointer: t`把新的添上，再从头数一遍来验证。 | Add the new to the old, then count afresh to check.`,
      },
    ],
    explanation: t`新的点和原来每个点各连一条：${before} + ${points - 1} = ${before + points - 1}。 | The new point joins each old point: ${before} + ${points - 1} = ${before + points - 1}.`,
  };
});

export const countingShapes: MathsPoint = {
  id: 'counting-shapes',
  name: t`数图形的学问 | Counting shapes in order`,
  grade: 4,
  theme: 'integratedPractice',
  competencies: ['geometricIntuition', 'reasoning', 'modelAwareness'],
  prerequisites: ['combinations', 'lines-and-rays'],
  keyTerms: ['多少条线段', '几条线段', '种车票', '单程车票', 'how many segments'],
  bigIdea: t`先定一个起点，把从它出发的数完，再换下一个，就能不重复、不遗漏。 | Fix a starting point and count everything from it, then move to the next. Nothing is missed or repeated.`,
  commonQuestions: [
    faq(
      t`为什么不往回数？ | Why not count backwards too?`,
      '往回, 回头, backwards, going back',
      t`往回的那些，在前面的起点已经数过了。 | Those were counted already, from an earlier start.`,
    ),
    faq(
      t`数角和数线段一样吗？ | Are angles counted like segments?`,
      '数角, 一样, angles, the same',
      t`一样。两个点定一条线段，两条边定一个角，都是两两配对。 | Yes. A pair of points makes a segment, and a pair of arms makes an angle.`,
    ),
  ],
  explainBack: {
    ask: t`你怎样做到不重复、不遗漏？ | How did you avoid missing or repeating any?`,
    keyIdeas: [
      keyIdea(
        t`按顺序换起点，每次只往后数。 | I took each start in order, and only counted forwards.`,
        '顺序, 起点, 出发, 往后, order, start, forward',
        t`你先数了哪些？ | Which did you count first?`,
      ),
    ],
    weakReason: t`看到一个数一个。 | I counted them as I noticed them.`,
  },
  misconceptions: [countsOnlySmallest, countsBothWays],
  generators: [skill('segments', segments), angles, tickets, oneMorePoint, findError('check-a-friend', segments)],
};
