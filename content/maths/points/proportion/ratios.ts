import { gcd, pairWhere, show, t } from '@/content/maths/kit';
import type { Bilingual, Figure, Misconception, Recipe, Value } from '@/content/maths/kit';
import type { PlaneItem } from '@/shared/figures/plane';

export const reversesRatio: Misconception = {
  id: 'reverses-ratio',
  name: t`前项、后项写反 | Writes the ratio the wrong way round`,
  errorType: 'notation',
  ask: t`题目先说的是哪个量？它该写在比号的哪一边？ | Which amount is named first? On which side of the ratio does it go?`,
  habit: t`没有按顺序写比；先说的量是前项，后说的量是后项。 | The order is not kept. The amount named first is the first term.`,
};

export const keepsDifference: Misconception = {
  id: 'keeps-difference-not-ratio',
  name: t`把倍数关系当成相差关系 | Keeps the difference, not the ratio`,
  errorType: 'concept',
  ask: t`要保持不变的，是相差多少，还是几倍的关系？ | What must stay the same: the difference, or how many times as much?`,
  habit: t`一个量加了多少，就给另一个也加多少；按比变化要乘相同的倍数。 | The same number is added to both amounts. To keep a ratio, both are multiplied by the same number.`,
};

/** Different terms with no common factor. */
export const simplestTerms = ({ random, level }: Recipe, least = 1) => {
  const span = [least, level(5, 7, 9)] as const;
  return pairWhere(random, span, span, (a, b) => a !== b && gcd(a, b) === 1);
};

export const partsBars = (parts: [name: Bilingual, shares: number][], whole?: string): Figure => ({
  kind: 'barModel',
  bars: parts.map(([label, size]) => ({ label, segments: [{ size, pieces: size }] })),
  total: whole,
});

export const twoRows = (top: [Bilingual, ...Value[]], bottom: [Bilingual, ...Value[]]): Figure => ({
  kind: 'table',
  headings: 'left',
  rows: [top, bottom].map(([name, ...values]) => [name, ...values.map(show)]),
});

export const rectangleAt = (
  left: number,
  width: number,
  height: number,
  name: 'blue' | 'green',
  sides?: string[],
): PlaneItem => ({
  name,
  tint: name,
  sides,
  polygon: [
    [left, 0],
    [left + width, 0],
    [left + width, height],
    [left, height],
  ],
});

export const WHICH_TERM_IS_DIVIDED = t`求比值，该用哪一项除以哪一项？ | To find the value of a ratio, which term is divided by which?`;
