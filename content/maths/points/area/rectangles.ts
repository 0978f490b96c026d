import { amount, lit, show, t } from '@/content/maths/kit';
import type { Bilingual, Figure, Misconception, StepSketch, Value } from '@/content/maths/kit';
import type { UnitId } from '@/shared/units';

export const missesHiddenSides: Misconception = {
  id: 'misses-hidden-sides',
  name: t`求周长时漏了边 | Leaves sides out of a perimeter`,
  errorType: 'method',
  ask: t`用手指绕一圈。你算的这些边，能走回起点吗？ | Trace all the way round. Do the sides you added bring you back to the start?`,
  habit: t`只加了标出数的边，或漏掉了某条边；周长是完整一周的长度。 | Only the labelled sides are added, or a side is missed. A perimeter goes all the way round.`,
};

/** A rectangle ruled into squares, which the child shades by tapping. */
export const areaGrid = (columns: number, rows: number, shaded = 0): Figure => ({
  kind: 'fraction',
  shapes: [{ shape: 'grid', parts: columns * rows, rows, shaded }],
  reports: 'count',
});

export const halfWayRound = (perimeter: number, unit: UnitId): StepSketch => ({
  ask: t`一条长和一条宽合起来是多少？ | What do one length and one width make together?`,
  answer: amount(perimeter / 2, unit),
  sum: `${perimeter} ÷ 2`,
  nudge: t`一周里有几组“长加宽”？ | How many length-and-width pairs go all the way round?`,
  pointer: lit(
    t`走完这两条边，正好是半圈。 | These two sides take you exactly halfway round.`,
    'shape.side:0',
    'shape.side:1',
  ),
});

/** The last step of a story that prices or plants an area. */
export const forEachUnit = (ask: Bilingual, area: Value, rate: number): StepSketch => ({
  ask,
  sum: `${show(area)} × ${rate}`,
  nudge: t`每个单位面积对应多少？一共有多少个单位？ | How much goes with each unit of area? How many units are there?`,
  pointer: t`求${area}个${rate}是多少。 | Find ${area} lots of ${rate}.`,
});
