import type { Tint } from '@/shared/figures/common';
import type { Local } from '@/shared/figures/local';
import type { Drawing, Size } from '@/shared/figures/scene';
import type { Language } from '@/shared/language';

/** The room that a figure should fit, in units of which its usual text is 16 high. */
export interface Sheet extends Size {
  language: Language;
  /** The child is answering on the figure, so it shows what can be moved. */
  isTouchable?: boolean;
}

/** Draws one kind of figure anywhere on the page. What overflows the sheet is shrunk afterwards. */
export type Layout<Kind> = (figure: Local<Kind>, sheet: Sheet) => Drawing;

const SERIES: Tint[] = ['blue', 'red', 'green', 'purple', 'yellow', 'grey', 'orange'];

/** Colours for things that only need telling apart. */
export const nthTint = (index: number) => SERIES[index % SERIES.length] ?? 'blue';
