import type { Wording } from '@/shared/language';
import type { Thing, Tint } from './common';

/** Two overlapping rings. Parts: left, both, right (the three regions), ring:0, ring:1. */
export interface VennFigure {
  kind: 'venn';
  names: [Wording, Wording];
  /** Up to 6 short entries a region; "?" is an empty box. */
  left: (Wording | number)[];
  both: (Wording | number)[];
  right: (Wording | number)[];
}

export type LinkEnd = Wording | { thing: Thing; tint?: Tint };

/** 连线: two rows of up to 6, joined by lines. Parts: top:N, bottom:N (each with its lines), link:N. */
export interface LinksFigure {
  kind: 'links';
  top: LinkEnd[];
  bottom: LinkEnd[];
  links: [top: number, bottom: number][];
}

/** Number cards, a sequence, or a code in labelled stretches. Parts: group:N, card:N (counted through all groups). */
export interface CardsFigure {
  kind: 'cards';
  /** Up to 18 cards in all; "?" is an empty box. */
  groups: { cards: (Wording | number)[]; label?: Wording }[];
}

/** 短除法. Parts: divisor:N, row:N (0 is the numbers themselves). */
export interface ShortDivisionFigure {
  kind: 'shortDivision';
  numbers: number[];
  /** Each divides the whole row above it. */
  divisors: number[];
}
