import { explainFigure } from '@/content/maths/frames';
import { oblong, plane, shape } from '@/content/maths/geometry';
import { CHILDREN, lit, range, t, trap, twoOf, whether } from '@/content/maths/kit';
import type { Misconception } from '@/content/maths/kit';
import type { Tint } from '@/shared/figures';
import type { Wording } from '@/shared/language';

export const biggerCountIsLonger: Misconception = {
  id: 'bigger-count-is-longer',
  name: t`只比个数，不看单位 | Compares counts made with different units`,
  errorType: 'concept',
  ask: t`两次用来量的东西一样长吗？ | Were the things used for measuring the same length?`,
  habit: t`以为量出的个数多就是长；量同一个物体，单位越长，个数越少。 | A bigger count is taken to mean longer. On the same object, a longer unit gives a smaller count.`,
};

/** So many equal pieces end to end, filling a length at one level of the drawing. */
export const laidUnits = (pieces: number, length: number, level: number, name: string, tint: Tint) =>
  range(pieces).map((index) => shape(oblong(length / pieces, 0.8, [(index * length) / pieces, level]), { name, tint }));

/** One object, measured above with green pieces and below with purple ones. */
export const measuredTwice = (label: Wording, green: number, purple: number) =>
  plane(
    laidUnits(green, 12, 2.2, 'green', 'green'),
    shape(oblong(12, 1.8), { tint: 'grey', label }),
    laidUnits(purple, 12, -1.2, 'purple', 'purple'),
  );

export const countsDiffer = explainFigure('counts-differ', ({ random }) => {
  const [first, second] = twoOf(random, CHILDREN);
  const [few, many] = [random.int(3, 5), random.int(6, 9)];
  return {
    scene: t`量同一张桌子。${first}用绿纸条量了${few}次，${second}用紫纸条却量了${many}次。 | ${first} measures a desk with ${few} green strips. ${second} needs ${many} purple strips for the same desk.`,
    figure: measuredTwice(t`桌子 | Desk`, few, many),
    right: t`两种纸条不一样长 | The strips are different lengths`,
    wrong: [trap(biggerCountIsLonger, t`桌子变长了 | The desk grew longer`), t`有人数错了 | Someone counted wrongly`],
    steps: [
      {
        ask: t`两排纸条都正好从桌子这头摆到那头吗？ | Do both rows reach exactly from end to end?`,
        answer: whether(true),
        writes: t`两排一样长 | The rows are equally long`,
        nudge: t`看看有没有空隙，有没有多出来。 | Look for gaps, or bits that stick out.`,
        pointer: lit(t`比一比两排的左端，再比右端。 | Compare the left ends, then the right ends.`, 'green', 'purple'),
      },
    ],
    pointer: lit(t`各拿出一张纸条，比一比。 | Compare a single strip from each row.`, 'green', 'purple'),
    explanation: t`纸条长，量的次数就少；纸条短，次数就多。大家用同样长的单位量，结果才会一样。 | Long strips give a small count, and short strips a big count. Results agree only when everyone uses the same unit.`,
  };
});
