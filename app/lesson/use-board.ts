import { useState } from 'react';
import { useDraft } from '@/hooks/use-draft';
import type { TutorMessage, TutorSession } from '@/shared/contracts/tutor';
import type { Figure } from '@/shared/figures';

/** What the child has set on the figure, and for which question. */
export interface BoardAnswer {
  key: string;
  text: string;
  made: Figure;
  /** The problem and figure that it was made on. */
  start: string;
}

/** The board, and the answer made on it. A right one stays in view until the tutor draws something else. */
export function useBoard(session: TutorSession, lastTurn: TutorMessage | undefined) {
  const { board, awaiting } = session.stage ?? {};
  const { readDraft } = useDraft(session);
  const [accepted, setAccepted] = useState<BoardAnswer>();
  const start = JSON.stringify([board?.problemId, board?.figure]);
  const [boardAnswer, setBoardAnswer] = useState<BoardAnswer | undefined>(() => {
    const { text = '', questionKey, editedFigure } = readDraft()?.answer ?? {};
    if (editedFigure && awaiting && questionKey === awaiting.key)
      return { key: awaiting.key, text, made: editedFigure, start };
  });

  const isAccepted =
    boardAnswer?.key !== awaiting?.key && lastTurn?.verdict === 'right' && lastTurn.text === boardAnswer?.text;
  if (isAccepted && accepted !== boardAnswer) setAccepted(boardAnswer);

  const key = awaiting?.kind === 'answer' && awaiting.handsOn ? awaiting.key : undefined;
  const editedFigure = boardAnswer?.start === start && boardAnswer.key === key ? boardAnswer.made : undefined;
  return {
    board: board && accepted?.start === start ? { ...board, figure: accepted.made } : board,
    boardAnswer,
    handsOn: key
      ? { key, editedFigure, onAnswer: (text: string, made: Figure) => setBoardAnswer({ key, text, made, start }) }
      : undefined,
  };
}
