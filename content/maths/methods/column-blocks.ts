import { digitAt, type Figure } from '@/content/maths/kit';
import type { PlusOrMinus } from './signs';

/** A two-digit sum in blocks: as it is set, in the child's hands for regrouping, and after that. */
export function columnBlocks(a: number, operator: PlusOrMinus, b: number) {
  const rows = operator === '+' ? [a, b] : [a];
  const handled: Figure = { kind: 'blocks', rows, reports: 'ones' };
  const [ones, taken] = [digitAt(a, 0), digitAt(b, 0)];

  function atColumn(column: number): Figure {
    if (operator === '+') {
      const isBundled = column > 0 && ones + taken >= 10;
      return { kind: 'blocks', rows: isBundled ? [a - ones, b - taken, ones + taken].filter(Boolean) : rows };
    }
    const opened = Number(ones < taken);
    return {
      kind: 'blocks',
      rows: [{ tens: digitAt(a, 1) - opened, ones: ones + opened * 10 }],
      crossed: column === 0 ? taken : b,
    };
  }
  return { handled, atColumn };
}
