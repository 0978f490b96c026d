import { toward } from '@/content/maths/geometry';
import {
  amount,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  lit,
  newType,
  nth,
  oneOf,
  pairWhere,
  range,
  skill,
  story,
  t,
  total,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint } from '@/content/maths/kit';
import { gapsForPosts, stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { PlaneItem, Point } from '@/shared/figures';

const arcFrom = (centre: Point, radius: number, name: string): PlaneItem => {
  const sweep = Math.round(40 / radius);
  return { circle: centre, radius, arc: [-sweep, sweep], tint: 'purple', name };
};

const segment = (letters: string, from: Point, length: number): PlaneItem[] => {
  const to: Point = [from[0] + length, from[1]];
  const ends = [from, to].flatMap(([x, y], index): PlaneItem[] => [
    { point: [x, y] },
    // Beside the point, to keep clear of an arc through it.
    { text: [x + length / 16, y - length / 12], label: letters.charAt(index) },
  ]);
  return [{ line: [from, to], name: letters }, ...ends];
};

/** A ray from O, with the lengths marked off one after another as far as P. */
const markedOff = (lengths: number[]): PlaneItem[] => [
  {
    line: [
      [0, 0],
      [total(lengths) + 1.5, 0],
    ],
  },
  ...lengths.map((length, index) => arcFrom([total(lengths.slice(0, index)), 0], length, `arc${index}`)),
  ...segment('OP', [0, 0], total(lengths)),
];

const compareByArc = skill('compare-by-arc', ({ random, level }) => {
  const opening = random.int(4, 6);
  const extra = random.int(-1, 1);
  const start: Point = [random.int(1, level(2, 3, 4)), 0];
  const landings = [t`超过了点Q | Beyond Q`, t`正好在点Q | Exactly on Q`, t`还没到点Q | Before Q`];
  const verdicts = [t`MN长 | MN is longer`, t`一样长 | They are equal`, t`PQ长 | PQ is longer`];
  const [landing, verdict] = [nth(landings, extra + 1), nth(verdicts, extra + 1)];
  return {
    prompt: t`圆规的两脚先对准M和N。张口不变，再把针尖放在P上画弧。线段MN和PQ，哪条长？
      | The compasses are opened from M to N. With the same opening, an arc is drawn from P. Which is longer, MN or PQ?`,
    figure: {
      kind: 'plane',
      items: [
        ...segment('MN', [0, 2.5], opening),
        ...segment('PQ', start, opening + extra),
        arcFrom(start, opening, 'arc'),
      ],
    },
    answer: oneOf(verdicts, verdict),
    steps: [
      {
        ask: t`从P往右看，弧落在哪里？ | Going right from P, where does the arc fall?`,
        answer: oneOf(landings, landing),
        nudge: t`弧就是圆规画出的那道弯弯的记号。 | The arc is the little curved mark that the compasses made.`,
        pointer: lit(
          t`手指从P出发，先碰到弧，还是先碰到端点？ | Slide a finger from P. Does it meet the arc or the end point first?`,
          'arc',
        ),
      },
      {
        ask: t`这说明哪条线段长？ | So which segment is longer?`,
        nudge: t`从P到弧的这一段，和哪条线段相等？ | Which segment matches the stretch from P to the arc?`,
        pointer: lit(
          t`圆规把上面的线段搬了下来，它到弧为止。 | The compasses have carried the upper segment down. It ends at the arc.`,
          'MN',
          'arc',
        ),
      },
    ],
    explanation: t`从P到弧的长度就是MN的长度。弧${landing}，所以${verdict}。 | From P to the arc is the length of MN. Where is the arc? ${landing}. ${verdict}.`,
  };
});

const ribbon = story('ribbon', ({ random, level }) => {
  const [opening, times] = pairWhere(random, [2, level(4, 6, 9)], [2, level(3, 4, 5)], (a, b) => a !== b);
  const child = random.pick(CHILDREN);
  return {
    prompt: t`${child}做书签要剪彩带。${child.he}把圆规张开${opening}厘米，从O起一段接一段地截到P。OP长多少厘米？
      | ${child} needs ribbon for a bookmark. ${child.he} opens the compasses to ${opening} cm and steps them along from O to P. How long is OP?`,
    figure: { kind: 'plane', items: markedOff(range(times).map(() => 3)) },
    answer: amount(opening * times, 'cm'),
    traps: [
      trap(
        gapsForPosts,
        opening * (times + 1),
        t`你数的是记号，还是记号之间的小段？ | Did you count the marks, or the pieces between them?`,
      ),
    ],
    steps: [
      {
        ask: t`从O到P，一共截了几段？ | How many steps did the compasses take from O to P?`,
        answer: times,
        writes: t`${times}段，每段${opening}厘米 | ${times} steps of ${opening} cm`,
        nudge: t`每画一道弧，就截出一段。 | Each arc marks off another piece.`,
        pointer: lit(t`从这道弧数起，一直数到P。 | Count from this arc all the way to P.`, 'arc0'),
      },
      {
        ask: t`OP长多少厘米？ | How long is OP?`,
        sum: `${opening} × ${times}`,
        nudge: t`圆规的张口没变，每段的长度怎么样？ | The opening never changed. What does that say about the pieces?`,
        pointer: lit(t`这里是${times}个${opening}厘米。 | This is ${times} lots of ${opening} cm.`, 'OP'),
      },
    ],
    explanation: t`张口不变，每段都是${opening}厘米。${times}段长${opening} × ${times} = ${opening * times}（厘米）。
      | The opening stays the same, so every step is ${opening} cm. ${opening} × ${times} = ${opening * times} cm.`,
  };
});

const straightenPath = newType('handsOn', 'straighten-path', ({ random, level }) => {
  const lengths = range(3).map(() => random.int(level(2, 3, 4), level(4, 5, 6)));
  const corner = (index: number) =>
    lengths.slice(0, index).reduce<Point>((from, length, leg) => toward(35 - leg * 35, length, from), [0, 4]);
  const legs = lengths.map((length, index): PlaneItem => ({
    line: [corner(index), corner(index + 1)],
    label: `${length} cm`,
    tint: 'blue',
  }));
  const sum = lengths.join(' + ');
  return {
    prompt: t`蚂蚁爬过一条折线。用圆规把这三段依次搬到射线上，得到OP。OP长多少厘米？
      | An ant walks along a bent line. Its three parts are copied end to end with compasses to make OP. How long is OP?`,
    figure: { kind: 'plane', items: [...legs, ...markedOff(lengths)] },
    answer: amount(total(lengths), 'cm'),
    traps: [trap(stopsAfterOneStep, total(lengths.slice(0, 2)))],
    steps: [
      {
        ask: t`搬完第一段，接着搬第二段时，针尖应该放在哪里？ | The first part is copied. Where does the needle go for the second?`,
        answer: choice(
          t`刚画的弧和射线相交的地方 | Where the last arc crosses the ray`,
          t`还放在点O | Back on O`,
          t`射线上随便哪里 | Anywhere on the ray`,
        ),
        writes: t`一段接着一段 | End to end`,
        nudge: t`各段之间不能有空隙，也不能重叠。 | The parts must leave no gap, and must not overlap.`,
        pointer: lit(t`第一段是在哪里结束的？ | Where did the first part end?`, 'arc0'),
      },
      {
        ask: t`三段都搬完了，OP长多少厘米？ | All the parts are copied. How long is OP?`,
        sum,
        nudge: t`搬的时候，每段的长度变了吗？ | Did any part change length when it was copied?`,
        pointer: lit(t`OP就是把折线拉直以后的样子。 | OP is the bent line pulled straight.`, 'OP'),
      },
    ],
    explanation: t`圆规搬动线段，长度不变。OP长${sum} = ${total(lengths)}（厘米）。 | Compasses carry a length without changing it, so OP is ${sum} = ${total(lengths)} cm.`,
  };
});

export const compassLengths: MathsPoint = {
  id: 'compass-lengths',
  name: t`用圆规比较线段的长短 | Comparing lengths with compasses`,
  grade: 3,
  theme: 'shapesAndMeasuring',
  competencies: ['geometricIntuition', 'reasoning'],
  prerequisites: ['line-segments'],
  keyTerms: ['用圆规比', '截取', '直尺和圆规'],
  bigIdea: t`圆规的张口不变，两脚间的距离就不变，所以它能把一段长度搬到别处。 | While their opening stays the same, compasses can carry a length from place to place.`,
  commonQuestions: [
    faq(
      t`为什么不用尺子量？ | Why not use a ruler?`,
      '尺子, 刻度, ruler',
      t`尺子也可以。不过用圆规不必读刻度，就能直接比出长短。 | A ruler works too, but compasses compare lengths with no scale to read.`,
    ),
    faq(
      t`那道弯弯的线是什么？ | What is the little curve?`,
      '弯, 弧, curve, arc',
      t`那是圆规画的弧。它到针尖的距离，就是圆规张开的长度。 | It is the arc that the compasses drew. Its distance from the needle is their opening.`,
    ),
  ],
  explainBack: {
    ask: t`圆规没有刻度，为什么能画出同样长的线段？ | Compasses have no scale. How can they make a segment of the same length?`,
    keyIdeas: [
      keyIdea(
        t`张口不变，两脚之间的距离就不变。 | The opening stays the same, so the distance between the tips does too.`,
        '张口, 不变, 没变, 距离, 没动, opening, same, distance',
        t`移动圆规时，什么不能变？ | What must not change as you move them?`,
      ),
    ],
    weakReason: t`用眼睛看着差不多就行。 | It only has to look about right.`,
  },
  generators: [compareByArc, ribbon, straightenPath],
};
