import { adding, dot, lettered, plane, pointOption, shape, stroke, toward } from '@/content/maths/geometry';
import { amount, CHILDREN, keyIdea, lit, nth, oneOf, pairWhere, skill, story, t, trap } from '@/content/maths/kit';
import type { Misconception, Recipe } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { ExplainBack } from '@/shared/item';

export const swapsArcCentres: Misconception = {
  id: 'swaps-arc-centres',
  name: t`弧和圆心对错了 | Matches an arc to the wrong centre`,
  errorType: 'concept',
  ask: t`画这条弧时，圆规的针尖扎在哪里？ | Where was the compass point when that arc was drawn?`,
  habit: t`分不清弧是以哪个点为圆心画的；弧上的点到它的圆心距离都相等。 | An arc is matched to the wrong end. Its points are all equally far from its own centre.`,
};

const WHERE_ARCS_CROSS: ExplainBack = {
  ask: t`圆规画的弧帮了什么忙？ | How did the arcs help?`,
  keyIdeas: [
    keyIdea(
      t`同一条弧上的点，到针尖的距离都相等。 | Every point on an arc is the same distance from the compass point.`,
      '距离, 相等, 一样, 半径, distance, same, radius',
      t`画弧时，圆规两脚间的距离变了吗？ | Do the compasses open or close while you draw?`,
    ),
  ],
  weakReason: t`弧画得越长，边就越长。 | A longer arc makes a longer side.`,
};

function construction({ random, level }: Recipe) {
  const base = random.int(6, level(7, 8, 9));
  const [left, right] = pairWhere(
    random,
    [4, 8],
    [4, 8],
    (a, b) => a !== b && a !== base && b !== base && a + b > base + 2 && Math.abs(a - b) < 4,
  );
  const opening = (near: number, far: number) =>
    (Math.acos((base ** 2 + near ** 2 - far ** 2) / (2 * base * near)) * 180) / Math.PI;
  const [atLeft, atRight] = [opening(left, right), 180 - opening(right, left)];
  const figure = plane(
    stroke([0, 0], [base, 0]),
    { circle: [0, 0], radius: left, arc: [atLeft - 28, atLeft + 28], tint: 'blue', name: 'blue' },
    { circle: [base, 0], radius: right, arc: [atRight - 28, atRight + 28], tint: 'green', name: 'green' },
    dot([0, 0], 'M', { tint: 'blue' }),
    dot([base, 0], 'N', { tint: 'green' }),
  );
  return {
    base,
    left,
    right,
    figure,
    spots: [toward(atLeft, left), toward(atLeft + 24, left), toward(atRight - 24, right, [base, 0])],
  };
}

export const arcsCross = skill('arcs-cross', (recipe) => {
  const { base, left, right, figure, spots } = construction(recipe);
  return {
    prompt: t`MN长${base}厘米。圆规张开${left}厘米，针尖在M画弧；再张开${right}厘米，针尖在N画弧。两弧交于P。三角形PMN的周长是多少？ | MN is ${base} cm. An arc is drawn ${left} cm from M, and another ${right} cm from N. They cross at P. What is the perimeter of triangle PMN?`,
    figure: adding(figure, lettered(nth(spots, 0), 'P')),
    answer: amount(base + left + right, 'cm'),
    traps: [trap(stopsAfterOneStep, left + right)],
    steps: [
      {
        ask: t`PN长多少厘米？ | How long is PN?`,
        answer: amount(right, 'cm'),
        writes: `PN = ${right} cm`,
        traps: [trap(swapsArcCentres, left)],
        nudge: t`哪条弧是绕着N画的？ | Which arc was drawn round N?`,
        pointer: lit(t`P在这条弧上。画它时圆规张开多大？ | P is on this arc. How wide were the compasses?`, 'green'),
      },
      {
        ask: t`同样想出PM。三条边一共多长？ | Find PM the same way. How long are the three sides together?`,
        sum: `${base} + ${left} + ${right}`,
        nudge: t`P同时在两条弧上。 | P lies on both arcs at once.`,
        pointer: lit(t`这条弧告诉你PM，别忘了还有MN。 | This arc gives PM. Remember MN too.`, 'blue'),
      },
    ],
    solvedFigure: adding(
      figure,
      shape([[0, 0], [base, 0], nth(spots, 0)], { sides: [base, right, left].map(String), tint: 'purple' }),
    ),
    explanation: t`P在两条弧上，所以PM是${left}厘米，PN是${right}厘米，周长是${base + left + right}厘米。 | P is on both arcs, so PM is ${left} cm and PN is ${right} cm. The perimeter is ${base + left + right} cm.`,
    explainBack: WHERE_ARCS_CROSS,
  };
});

export const buriedBox = story('buried-box', (recipe) => {
  const { left, right, figure, spots } = construction(recipe);
  const [child, letters] = [recipe.random.pick(CHILDREN), recipe.random.shuffle(['P', 'Q', 'R'])];
  const among = (index: number) => oneOf(['P', 'Q', 'R'].map(pointOption), pointOption(nth(letters, index)));
  return {
    prompt: t`宝盒埋在离M ${left}米、离N ${right}米的地方。${child}用这两种长度的绳子，绕M、N各画了一条弧。该挖哪个点？ | A box is buried ${left} m from M and ${right} m from N. With ropes of those lengths, ${child} draws an arc round each. Where should ${child.he} dig?`,
    figure: adding(
      figure,
      spots.map((spot, index) => lettered(spot, nth(letters, index))),
    ),
    answer: among(0),
    steps: [
      {
        ask: t`哪个点离M不是${left}米？ | Which point is not ${left} m from M?`,
        answer: among(2),
        writes: t`排除点${nth(letters, 2)} | Rule out ${nth(letters, 2)}`,
        traps: [trap(swapsArcCentres, pointOption(nth(letters, 1)))],
        nudge: t`离M一样远的点，都在同一条弧上。 | Points equally far from M lie on the same arc.`,
        pointer: lit(t`谁不在这条弧上？ | Which is not on this arc?`, 'blue'),
      },
      {
        ask: t`哪个点两个条件都符合？ | Which point fits both clues?`,
        nudge: t`还要离N正好${right}米。 | It must also be exactly ${right} m from N.`,
        pointer: lit(t`找同时在两条弧上的点。 | Find the point that is on both arcs.`, 'blue', 'green'),
      },
    ],
    explanation: t`两条弧的交点${nth(letters, 0)}同时符合两个距离。用三条边画三角形，也是这样找顶点的。 | The arcs cross at ${nth(letters, 0)}, which fits both distances. That is also how to draw a triangle from its sides.`,
    explainBack: WHERE_ARCS_CROSS,
  };
});
