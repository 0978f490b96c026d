import { nth } from '@/content/maths/kit';
import { squaresOf } from '@/shared/figures/solids';
import type { BoxFace } from '@/shared/figures/solids';

type Faces = Record<BoxFace, number>;

export type Roll = 'left' | 'right' | 'front' | 'back';
const OPPOSITES = { left: 'right', right: 'left', front: 'back', back: 'front' } as const;

/** Opposite faces add up to 7. */
export const DICE: Faces = { top: 1, bottom: 6, front: 2, back: 5, right: 3, left: 4 };

/** The face that a roll brings to the top. */
export const rising = (roll: Roll) => OPPOSITES[roll];

/** A cube after it tips over one edge towards that side. */
export const rolled = (faces: Faces, roll: Roll): Faces => ({
  ...faces,
  top: faces[rising(roll)],
  [roll]: faces.top,
  bottom: faces[roll],
  [rising(roll)]: faces.bottom,
});

/** The number that a dice prints on each square of a net as it rolls over them all, in the order of `squaresOf`. */
export function printedOn(rows: string[]): number[] {
  const squares = squaresOf(rows);
  const printed = squares.map(() => 0);
  const visit = (row: number, column: number, faces: Faces) => {
    const index = squares.findIndex((square) => square.row === row && square.column === column);
    if (printed[index] !== 0) return;
    printed[index] = faces.bottom;
    visit(row, column + 1, rolled(faces, 'right'));
    visit(row, column - 1, rolled(faces, 'left'));
    visit(row + 1, column, rolled(faces, 'front'));
    visit(row - 1, column, rolled(faces, 'back'));
  };
  visit(nth(squares, 0).row, nth(squares, 0).column, DICE);
  return printed;
}
