import { drawToShow } from '@/content/maths/frames';
import { amount, inForm, lit, SHARE, skill, t, trap } from '@/content/maths/kit';
import type { Bilingual, Figure, Misconception, Recipe, StepSketch, Working } from '@/content/maths/kit';
import { partOverPart } from '@/content/maths/misconceptions';
import type { FractionShape } from '@/shared/figures/models';

export const ignoresEqualParts: Misconception = {
  id: 'ignores-equal-parts',
  name: t`没看是不是平均分 | Overlooks unequal parts`,
  errorType: 'concept',
  ask: t`照这样分给几个人，公平吗？ | If friends got these pieces, would it be fair?`,
  habit: t`只数了份数，没看每份是否同样大；平均分才能用分数表示。 | The parts are counted but not compared. A fraction needs equal parts.`,
};

export const upsideDownFraction: Misconception = {
  id: 'upside-down-fraction',
  name: t`分子、分母写反 | Writes the fraction upside down`,
  errorType: 'notation',
  ask: t`分数线下面的数表示什么？ | What does the number under the line tell us?`,
  habit: t`把总份数写在了上面；总份数是分母，取的份数是分子。 | The count of all the parts is put on top. It belongs below, with the parts taken above.`,
};

export const shapesOf = (...shapes: FractionShape[]): Figure => ({ kind: 'fraction', shapes });

/** Things that are cut up at home. `whole` has its article, and `the` points back to it. */
export const TREATS: { whole: Bilingual; the: Bilingual; shape: 'circle' | 'bar' }[] = [
  { whole: t`一个月饼 | a mooncake`, the: t`这个月饼 | the mooncake`, shape: 'circle' },
  { whole: t`一张葱油饼 | a pancake`, the: t`这张饼 | the pancake`, shape: 'circle' },
  { whole: t`一个小蛋糕 | a little cake`, the: t`这个蛋糕 | the cake`, shape: 'circle' },
  { whole: t`一条巧克力 | a chocolate bar`, the: t`这条巧克力 | the bar`, shape: 'bar' },
];

export const countParts = (parts: number): StepSketch => ({
  ask: t`整体被平均分成了几份？ | How many equal parts is the whole cut into?`,
  answer: amount(parts, SHARE),
  writes: t`平均分成${parts}份 | ${parts} equal parts`,
  nudge: t`涂色的和没涂色的都要数。 | Count the shaded parts and the plain parts too.`,
  pointer: lit(t`选好起点，点着数，别数重了。 | Pick a place to start, and touch each part as you count.`, 'shape:0'),
});

export const namingTraps = (taken: number, parts: number) => [
  trap(partOverPart, `${taken}/${parts - taken}`),
  trap(upsideDownFraction, `${parts}/${taken}`),
];

export const NAMING_HINTS = {
  nudge: t`分母说的是一共分成的份数，分子说的是取的份数。 | The bottom number counts all the parts. The top number counts the parts taken.`,
  pointer: lit(
    t`亮起来的份数写在上面，全部的份数写在下面。 | The lit parts go above the line, and all the parts go below it.`,
    'shaded',
  ),
};

export function nameShaded(shape: FractionShape & { shaded: number }): Working {
  const { parts, shaded } = shape;
  return {
    figure: shapesOf(shape),
    answer: inForm('fraction', `${shaded}/${parts}`),
    traps: namingTraps(shaded, parts),
    steps: [
      countParts(parts),
      {
        ask: t`涂色的部分是整体的几分之几？ | What fraction of the whole is shaded?`,
        writes: t`${parts}份中的${shaded}份：${shaded}/${parts} | ${shaded} of ${parts} parts: ${shaded}/${parts}`,
        simpler: { ask: t`涂色的有几份？ | How many parts are shaded?`, answer: shaded },
        ...NAMING_HINTS,
      },
    ],
    explanation: t`把整体平均分成${parts}份，其中的${shaded}份就是它的${shaded}/${parts}。
      | The whole is cut into ${parts} equal parts, so ${shaded} of them {is/are} ${shaded}/${parts} of it.`,
  };
}

/** `pick` gives the parts taken and the parts in all. */
export const readPicture = (pick: (recipe: Recipe) => [number, number]) =>
  skill('read-picture', (recipe) => {
    const [shaded, parts] = pick(recipe);
    const shape = recipe.random.pick<FractionShape['shape']>(
      parts > 2 ? ['circle', 'bar', 'polygon'] : ['circle', 'bar'],
    );
    return {
      ...nameShaded({ shape, parts, shaded }),
      prompt: t`用分数表示涂色部分。 | Write the shaded part as a fraction.`,
    };
  });

export const pickPicture = (pick: (recipe: Recipe) => [number, number]) =>
  drawToShow('pick-picture', (recipe) => {
    const [shaded, parts] = recipe.random.until(
      () => pick(recipe),
      ([top, bottom]) => top + bottom <= 12 && bottom <= 8,
    );
    const shape = recipe.random.pick(['circle', 'bar'] as const);
    const option = (cut: number, unequal?: boolean) => ({
      label: unequal
        ? t`分成大小不同的${cut}份，涂${shaded}份 | ${shaded} of ${cut} parts of different sizes`
        : t`分成同样大的${cut}份，涂${shaded}份 | ${shaded} of ${cut} parts of the same size`,
      figure: shapesOf({ shape, parts: cut, shaded, unequal }),
    });
    return {
      subject: `${shaded}/${parts}`,
      figure: { kind: 'expression', lines: [`${shaded}/${parts}`] },
      right: option(parts),
      wrong: [trap(ignoresEqualParts, option(parts, true)), trap(partOverPart, option(parts + shaded))],
      steps: [
        {
          ask: t`要画出${shaded}/${parts}，应该留下几份不涂色？ | To draw ${shaded}/${parts}, how many parts would you leave unshaded?`,
          answer: parts - shaded,
          sum: `${parts} - ${shaded}`,
          traps: [
            trap(
              partOverPart,
              parts,
              t`分母数的是全部的份数，还是没涂色的份数？ | Does the bottom number count all the parts, or the unshaded parts?`,
            ),
          ],
          nudge: t`分母数的是所有的份，涂色的也在里面。 | The bottom number counts every part, the shaded parts too.`,
          pointer: t`从全部的份数里，去掉涂色的份数。 | Take the shaded parts away from all the parts.`,
        },
      ],
      pointer: t`份数对了以后，再比比每份的大小。 | When the number of parts is right, compare their sizes too.`,
      explanation: t`${shaded}/${parts}表示平均分成${parts}份，取其中的${shaded}份。每份必须同样大。
        | ${shaded}/${parts} means ${shaded} of ${parts} parts, and the parts must all be the same size.`,
    };
  });
