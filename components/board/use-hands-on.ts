import { useState } from 'react';
import type { Figure } from '@/shared/figures';
import { activityOn } from '@/shared/figures/hands-on';

/** Is given the whole answer, and the figure that shows it. */
export type OnAnswer = (text: string, made: Figure) => void;

/** The figure as the child has changed it. Every move, and every undoing of one, is reported as an answer. */
export function useHandsOn(start: Figure, onAnswer: OnAnswer, editedFigure?: Figure) {
  const [moves, setMoves] = useState(editedFigure ? [editedFigure] : []);

  function keep(kept: Figure[]) {
    setMoves(kept);
    onAnswer((kept[0] && activityOn(kept[0])?.answer) ?? '', kept[0] ?? start);
  }

  const figure = moves[0] ?? start;
  return {
    figure,
    move: (next: Figure) => next !== figure && keep([next, ...moves]),
    undo: () => keep(moves.slice(1)),
    canUndo: moves.length > 0,
  };
}
