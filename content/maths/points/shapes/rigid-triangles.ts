import { explainFigure } from '@/content/maths/frames';
import {
  ghost,
  leaning,
  moved,
  oblong,
  plane,
  pts,
  shape,
  stroke,
  triangleWith,
  turned,
} from '@/content/maths/geometry';
import { CHILDREN, choice, keyIdea, lit, nth, oneOf, range, skill, story, t, trap } from '@/content/maths/kit';
import type { Bilingual, Misconception, StepSketch } from '@/content/maths/kit';
import type { Point } from '@/shared/figures';
import type { ExplainBack } from '@/shared/item';

export const anyBarMakesRigid: Misconception = {
  id: 'any-bar-makes-rigid',
  name: t`以为多钉一根就牢固 | Thinks any extra bar makes a frame firm`,
  errorType: 'concept',
  ask: t`钉上以后，围出的每一块是几边形？推得动吗？ | With that bar on, how many sides has each space? Could you push it over?`,
  habit: t`以为木条多就不会变形；要围出三角形才稳定。 | More bars are thought to be enough. A frame is firm only when they form triangles.`,
};

const TRIANGLES_HOLD: ExplainBack = {
  ask: t`三角形有什么特别的地方？ | What is special about a triangle?`,
  keyIdeas: [
    keyIdea(
      t`它有三条边、三个顶点；三条边定了，形状就不会变。 | It has three sides and three corners, and once the sides are fixed its shape cannot change.`,
      '三条, 稳定, 不会变, 顶点, three, rigid, cannot change, corner',
      t`推一推三角形框架，会怎样？ | What happens when you push a triangular frame?`,
    ),
  ],
  weakReason: t`它是尖的，所以最结实。 | It is strong because it is pointed.`,
};

export const facingSide = skill('facing-side', ({ random, level }) => {
  const [letters, corner] = [random.pick(['EFG', 'PQR', 'LMN']), random.int(0, 2)];
  const sides = range(3).map((side) => letters.charAt(side) + letters.charAt((side + 1) % 3));
  const [vertex, facing] = [letters.charAt(corner), nth(sides, (corner + 1) % 3)];
  return {
    prompt: t`在三角形${letters}中，顶点${vertex}的对边是哪一条？ | In triangle ${letters}, which side is opposite corner ${vertex}?`,
    figure: plane(shape(turned(triangleWith(random.pick([50, 70]), 45), level(0, 20, 160)), { corners: letters })),
    answer: oneOf(sides, facing),
    steps: [
      {
        ask: t`有几条边连着顶点${vertex}？ | How many sides meet at ${vertex}?`,
        answer: 2,
        writes: t`2条边连着${vertex} | 2 sides meet at ${vertex}`,
        nudge: t`顶点是边和边相接的地方。 | A corner is where sides join.`,
        pointer: lit(
          t`从这个角出发，能沿哪些边走？ | Which sides can you walk along from this corner?`,
          `shape.angle:${corner}`,
        ),
      },
      {
        ask: t`没有连着它的是哪条边？ | Which side does not touch it?`,
        writes: t`${vertex}的对边是${facing} | ${facing} is opposite ${vertex}`,
        nudge: t`边用两端的字母来命名。 | A side is named by the letters at its ends.`,
        pointer: lit(
          t`读出这条边两端的字母。 | Read the letters at the ends of this side.`,
          `shape.side:${(corner + 1) % 3}`,
        ),
      },
    ],
    explanation: t`三条边里有两条连着${vertex}，剩下的${facing}就是它的对边。 | Two of the three sides meet at ${vertex}. The other, ${facing}, is opposite it.`,
    explainBack: TRIANGLES_HOLD,
  };
});

const PUSH_A_CORNER = t`想象捏住它的一个角推一推，角的大小会变吗？ | Picture pushing a corner of that frame. Can its angles change?`;

const PUSH_TEST: StepSketch = {
  ask: t`用木条钉成的框架，哪一种推不歪？ | Which frame of pinned strips cannot be pushed out of shape?`,
  answer: choice(
    t`三角形 | A triangle`,
    trap(anyBarMakesRigid, t`长方形 | A rectangle`, PUSH_A_CORNER),
    trap(anyBarMakesRigid, t`五边形 | A pentagon`, PUSH_A_CORNER),
  ),
  writes: t`三角形具有稳定性 | A triangle is rigid`,
  nudge: t`想想学校的伸缩门为什么能动。 | Think why a folding gate can move.`,
  pointer: t`再想想自行车的车架是什么形状。 | Now think of the shape in a bicycle frame.`,
};

export const braceTheGate = story('brace-the-gate', ({ random }) => {
  const [child, thing, width] = [
    random.pick(CHILDREN),
    random.pick([t`篱笆门 | garden gate`, t`画框 | picture frame`, t`花架 | plant stand`]),
    random.int(4, 5),
  ];
  const frame = shape(oblong(width, 3), { tint: 'orange' });
  const braced = (label: Bilingual, line: Point[]) => ({ label, figure: plane(frame, { line, tint: 'blue' }) });
  return {
    prompt: t`${child}家的${thing}总是歪来歪去。再钉一根木条，怎样钉最牢固？ | ${child}'s ${thing} keeps leaning over. Where should one more strip go to make it firm?`,
    figure: plane(ghost(oblong(width, 3)), shape(leaning(width, 3, 70), { tint: 'orange' })),
    answer: choice(
      braced(t`斜着钉 | Corner to corner`, pts`0,0 ${width},3`),
      trap(anyBarMakesRigid, braced(t`横着钉 | Across`, pts`0,1.5 ${width},1.5`)),
      trap(anyBarMakesRigid, braced(t`竖着钉 | Upright`, pts`${width / 2},0 ${width / 2},3`)),
    ),
    steps: [
      PUSH_TEST,
      {
        ask: t`哪种钉法能围出这样的形状？ | Which strip makes that shape?`,
        nudge: t`看看木条把框分成了什么图形。 | See what shapes the strip divides the frame into.`,
        pointer: t`数一数每一块有几条边。 | Count the sides of each space.`,
      },
    ],
    explanation: t`斜着钉，把四边形分成了两个三角形。三角形具有稳定性，就不会歪了。 | A strip from corner to corner makes two triangles. Triangles are rigid, so the frame stays put.`,
    explainBack: TRIANGLES_HOLD,
  };
});

export const truss = explainFigure('truss', ({ random }) => {
  const [bays, thing] = [
    random.int(3, 4),
    random.pick([t`铁路桥的钢架 | A railway bridge`, t`塔吊的长臂 | The arm of a crane`]),
  ];
  return {
    scene: t`${thing}常常做成这个样子。 | ${thing} is often built like this.`,
    figure: plane(
      range(bays).map((bay) => shape(moved(pts`0,0 2,0 1,1.7`, [bay * 2, 0]))),
      stroke([1, 1.7], [bays * 2 - 1, 1.7], { tint: 'blue' }),
    ),
    right: t`三条边定了，形状就不会变 | Three fixed sides cannot change shape`,
    wrong: [
      trap(
        anyBarMakesRigid,
        t`钢条多就行，什么形状都一样 | Any shape will do with enough bars`,
        t`如果把钢条都搭成方格，从旁边一推会怎样？ | If the bars made only squares, what would a push from the side do?`,
      ),
      t`这样容易拉长、缩短 | It can stretch and shrink easily`,
    ],
    steps: [PUSH_TEST],
    pointer: lit(t`受到很大的力时，它需要怎么样？ | What must it do under a heavy load?`, 'shape'),
    explanation: t`三角形三条边的长度确定后，形状就确定了，受力也不容易变形。 | Once a triangle's three sides are fixed, so is its shape. It holds firm under a load.`,
  };
});
