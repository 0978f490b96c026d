import type { Item } from '@/shared/item';

/** Whether `item` asks for the result of a column calculation, which is worked right to left but typed left to right. */
export const asksForColumnResult = ({ figure, answer }: Pick<Item, 'figure' | 'answer'>) =>
  answer.kind === 'number' && figure?.kind === 'column' && !figure.filled && !figure.written && !figure.blanks;
