import { oblong, plane, pts, shape, turned } from '@/content/maths/geometry';
import { amount, CHILDREN, choice, drawn, lit, pairWhere, t, trap } from '@/content/maths/kit';
import type { Misconception, Writer } from '@/content/maths/kit';
import { say } from '@/shared/language';
import { roundSolid } from './measured-solids';

export const spunEdgeAsDiameter: Misconception = {
  id: 'spun-edge-as-diameter',
  name: t`把旋转的边当成直径 | Takes the spinning edge for the diameter`,
  errorType: 'concept',
  ask: t`转到另一边时，它又伸出去多远？ | When it has swung round to the other side, how far does it reach there?`,
  habit: t`以为垂直于轴的边就是底面直径；它从轴出发，是半径。 | The edge that sticks out from the axis is taken as the diameter. It starts at the axis, so it is the radius.`,
};

/** A paper flag on a stick sweeps out a cylinder if it is a rectangle, and a cone if it is a right triangle. */
export const spinTheFlag =
  (solid: 'cylinder' | 'cone'): Writer =>
  ({ random, level }) => {
    const child = random.pick(CHILDREN);
    const [radius, height] = pairWhere(
      random,
      [3, level(5, 7, 9)],
      [4, 10],
      (a, b) => a !== b && a < b * 1.5 && a * 2 !== b,
    );
    const outline = solid === 'cone' ? pts`0,0 ${radius},0 0,${height}` : oblong(radius, height);
    const [name, tilt] = [say(drawn(solid).zh, solid), level(0, 0, -90)];
    return {
      prompt: t`${child}把纸片贴在红色小棒上，快速转动小棒，转出一个${name}。它的底面直径是多少厘米？ | ${child} sticks this card to the red rod and spins it, sweeping out a ${name}. What is the diameter of its base?`,
      figure: plane(
        shape(turned(outline, tilt), { sides: [`${radius} cm`, ...outline.slice(2).map(() => ''), `${height} cm`] }),
        { line: turned(pts`0,-2 0,${height + 1}`, tilt), tint: 'red', name: 'rod' },
      ),
      answer: amount(radius * 2, 'cm'),
      traps: [trap(spunEdgeAsDiameter, radius)],
      steps: [
        {
          ask: t`长${radius}厘米的边转一圈，扫出一个圆。这条边是圆的什么？ | The edge of ${radius} cm sweeps out a circle. What part of the circle is that edge?`,
          answer: choice(
            t`一条半径 | A radius`,
            trap(spunEdgeAsDiameter, t`一条直径 | A diameter`),
            t`一圈的长 | The way round it`,
          ),
          nudge: t`转的时候，哪一端不动？ | Which end stays still as it spins?`,
          pointer: lit(t`小棒穿过圆的哪里？ | Where does the rod pass through the circle?`, 'rod', 'shape.side:0'),
        },
        {
          ask: t`底面直径是多少？ | So what is the base's diameter?`,
          sum: `${radius} × 2`,
          nudge: t`直径要横穿整个底面。 | A diameter goes right across the base.`,
          pointer: lit(t`小棒的两侧各有这么长。 | It reaches this far on each side of the rod.`, 'shape.side:0'),
        },
      ],
      solvedFigure: roundSolid(solid, radius, height, 'cm', 'diameter'),
      explanation: t`贴着小棒的边是高，和它垂直的边是半径，所以直径是${radius * 2}厘米。 | The edge on the rod is the height, and the edge at right angles to it is the radius. The diameter is ${radius * 2} cm.`,
    };
  };
