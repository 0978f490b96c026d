import { lit, show, t, trap, type Bilingual, withAnswer } from '@/content/maths/kit';
import { followsKeyWord } from '@/content/maths/misconceptions';
import type { BarSegment } from '@/shared/figures/models';
import { wordProblem, type Exercise, type Telling } from './present';
import { workOut } from './work-out';

/** A short name for the bar, and its size. */
type Amount = [name: Bilingual, size: number];

/** How the amounts of a story are related: its 线段图, its calculation and the reason for it. */
type BarModel = Omit<Telling, 'prompt' | 'counted'> & { sum: string };

const label = (size: number, isSought: boolean) => (isSought ? '?' : show(size));
const segment = (size: number, isSought = false): BarSegment => ({ size, label: label(size, isSought) });

/** With "part", the second part is sought. */
export function partsAndWhole(
  [firstName, first]: Amount,
  [secondName, second]: Amount,
  find: 'whole' | 'part',
): BarModel {
  const isWhole = find === 'whole';
  const named = (name: Bilingual, size: number, isSought: boolean) => ({
    size,
    label: t`${name} ${label(size, isSought)} | ${name} ${label(size, isSought)}`,
  });
  const segments = [named(firstName, first, false), named(secondName, second, !isWhole)];
  return {
    sum: isWhole ? `${show(first)} + ${show(second)}` : `${show(first + second)} - ${show(first)}`,
    figure: { kind: 'barModel', bars: [{ segments, total: label(first + second, isWhole) }] },
    nudge: t`要求的是总数，还是其中的一部分？ | Are we looking for the whole, or for a part of it?`,
    pointer: lit(
      t`看看问号管着线段的哪一段。 | See how much of the bar the question mark covers.`,
      isWhole ? 'total:0' : 'segment:0,1',
    ),
    because: isWhole
      ? t`求总数，把两部分合起来。 | To find the whole, put the parts together.`
      : t`求一部分，从总数里去掉另一部分。 | To find a part, take the other part from the whole.`,
  };
}

export function moreAndFewer(
  [largerName, larger]: Amount,
  [smallerName, smaller]: Amount,
  find: 'difference' | 'larger' | 'smaller',
): BarModel {
  const [big, small, gap] = [show(larger), show(smaller), show(larger - smaller)];
  const ways = {
    difference: {
      sum: `${big} - ${small}`,
      wrong: `${big} + ${small}`,
      part: 'segment:1,1',
      because: t`从多的里去掉同样多的部分，剩下的就是相差的。 | Take the matching part from the larger, and the difference is left.`,
    },
    larger: {
      sum: `${small} + ${gap}`,
      wrong: `${small} - ${gap}`,
      part: 'bar:0',
      because: t`求多的，用同样多的部分加上多出的部分。 | The larger is the matching part and the extra together.`,
    },
    smaller: {
      sum: `${big} - ${gap}`,
      wrong: `${big} + ${gap}`,
      part: 'segment:1,0',
      because: t`求少的，从多的里去掉相差的部分。 | For the smaller, take the difference from the larger.`,
    },
  };
  const { sum, wrong, part, because } = ways[find];
  const shortfall = { ...segment(larger - smaller, find === 'difference'), dashed: true };
  return {
    sum,
    because,
    figure: {
      kind: 'barModel',
      bars: [
        { label: largerName, segments: [segment(larger, find === 'larger')] },
        { label: smallerName, segments: [segment(smaller, find === 'smaller'), shortfall] },
      ],
    },
    traps: [trap(followsKeyWord, wrong)],
    nudge: t`谁多，谁少？要求的是哪一个？ | Which is more, which is less, and which are we looking for?`,
    pointer: lit(
      t`问号这一段，和另外两段有什么关系？ | How does the piece with the question mark fit with the other pieces?`,
      part,
    ),
  };
}

export function shareAndMultiple(
  [shareName, share]: Amount,
  [multipleName, times]: Amount,
  find: 'multiple' | 'share',
): BarModel {
  const isMultiple = find === 'multiple';
  const all = share * times;
  return {
    sum: isMultiple ? `${show(share)} × ${times}` : `${show(all)} ÷ ${times}`,
    figure: {
      kind: 'barModel',
      bars: [
        { label: shareName, segments: [segment(share, !isMultiple)] },
        { label: multipleName, segments: [{ ...segment(all, isMultiple), pieces: times }] },
      ],
    },
    traps: [!isMultiple && trap(followsKeyWord, `${show(all)} × ${times}`)],
    nudge: t`哪个量是一份？要求的是一份，还是几份？ | Which amount is a single part? Are we after that, or several parts?`,
    pointer: lit(
      withAnswer(
        t`下面的线段里，有几段和上面的一样长？ | How many pieces of the lower bar match the upper bar?`,
        times,
      ),
      'bar:1',
    ),
    because: isMultiple
      ? t`求${share}的${times}倍，就是求${times}个${share}。 | ${times} times as many as ${share} means ${times} lots of ${share}.`
      : t`${all}是${times}份，求一份就把它平均分。 | ${all} is ${times} equal parts, so share it to find a single part.`,
  };
}

export const barProblem = (model: BarModel, telling: Pick<Telling, 'prompt' | 'counted'>): Exercise =>
  wordProblem(workOut(model.sum, 'decimal'), { ...model, ...telling });
