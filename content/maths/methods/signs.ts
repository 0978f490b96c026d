import { t, type Bilingual, type Figure, type Random } from '@/content/maths/kit';
import { withMinusSigns } from '@/content/maths/kit/text';
import type { Operator } from '@/shared/arithmetic';

export type PlusOrMinus = '+' | '-';

export const SAID: Record<Operator, Bilingual> = {
  '+': t`加 | plus`,
  '-': t`减 | minus`,
  '×': t`乘 | times`,
  '÷': t`除以 | divided by`,
};

export const plusOrMinus = (a: number, operator: PlusOrMinus, b: number) => (operator === '+' ? a + b : a - b);

export const eitherSign = (random: Random) => random.pick<PlusOrMinus>(['+', '-']);

export const onBoard = (...lines: string[]): Figure => ({ kind: 'expression', lines: lines.map(withMinusSigns) });

/** Written working, with its blocks on the left when it has any. */
export const beside = (blocks: Figure | undefined, working: Figure): Figure =>
  blocks ? { kind: 'row', figures: [blocks, working] } : working;

/** The sum with branches under its first number. */
export const splitFirst = (first: number, rest: string, into: [number, number]): Figure => ({
  kind: 'expression',
  lines: [withMinusSigns(`{first:${first}} ${rest} = □`)],
  split: { span: 'first', into },
});
