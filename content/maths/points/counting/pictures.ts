import { range } from '@/content/maths/kit';
import type { Figure } from '@/content/maths/kit';
import type { Thing } from '@/shared/figures';
import type { Wording } from '@/shared/language';

export const pile = (thing: Thing, all: number, ringEvery?: number): Figure => ({
  kind: 'things',
  groups: [{ thing, count: all, ringEvery }],
});

export const lineOf = (thing: Thing, length: number): Figure => ({
  kind: 'queue',
  items: range(length).map(() => thing),
});

export const numberCards = (cards: (number | Wording)[]): Figure => ({ kind: 'cards', groups: [{ cards }] });

/** Books use 小棒 below a hundred, and blocks from there on. */
export const blocksOf = (whole: number): Figure => ({ kind: 'blocks', rows: [whole], sticks: whole < 100 });

/** 计数器 */
export const beadsOf = (whole: number): Figure => ({ kind: 'placeValue', value: `${whole}`, beads: true });

export const placeChart = (whole: number | string): Figure => ({ kind: 'placeValue', value: `${whole}` });
