import { count, listOf, t } from '@/content/maths/kit';
import type { Figure, Misconception } from '@/content/maths/kit';

export const countsPieces: Misconception = {
  id: 'counts-notes-not-value',
  name: t`只数张数，不看面值 | Counts the notes and not their value`,
  errorType: 'concept',
  ask: t`每一张上写的数，都一样吗？ | What number is written on each note?`,
  habit: t`把钱的张数当成了钱数；要按每张的面值来算。 | The number of notes is taken for the amount. Each is worth what is printed on it.`,
};

const NOTES = [50, 20, 10, 5, 1];

/** The fewest notes that make so many yuan, largest first. */
export function notesFor(yuan: number): number[] {
  const note = NOTES.find((value) => value <= yuan);
  return note ? [note, ...notesFor(yuan - note)] : [];
}

export const purse = (pieces: number[]): Figure => ({ kind: 'money', pieces });

export const purseOption = (pieces: number[]) => ({
  label: listOf(pieces.map((yuan) => count(yuan, 'yuan'))),
  figure: purse(pieces),
});
