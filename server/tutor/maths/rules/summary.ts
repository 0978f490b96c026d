import { mathsPoint } from '@/content/maths/points';
import { NEEDS_MORE_PRACTICE, ON_TO_QUIZ, PRACTICE_OVER, REMEMBER } from '@/server/tutor/maths/wording/parts';
import { type Bank, line } from '@/server/tutor/maths/wording/phrasing';
import { HIGHLIGHTS, tally } from '@/server/tutor/maths/wording/summary';
import type { LessonSummary } from '@/shared/contracts/tutor';
import { isOwnSolution, isUnsolved } from './budget';
import type { Transition } from './move';
import { type LessonState, withMood } from './state';

const MOST_HIGHLIGHTS = 3;
const MOST_BIG_IDEAS = 3;

export function summarise({ results, habits, targets, standings, language }: LessonState): LessonSummary {
  const solved = results.filter((result) => !isUnsolved(result) && !result.wasGuessed);
  const alone = solved.filter(isOwnSolution).length;
  const points = [...new Set(targets.map(({ knowledgePointId }) => knowledgePointId))].map(mathsPoint);
  return {
    alone,
    withHelp: solved.length - alone,
    highlights: HIGHLIGHTS.filter(([habit]) => habits.includes(habit))
      .slice(0, MOST_HIGHLIGHTS)
      .map(([, highlight]) => highlight[language]),
    bigIdeas: points.slice(0, MOST_BIG_IDEAS).map(({ bigIdea }) => bigIdea[language]),
    points: points.map(({ id, name }) => ({
      id,
      name: name[language],
      before: standings.before[id] ?? null,
      after: standings.after[id] ?? null,
    })),
  };
}

/** A child who solved none of the lesson's own problems alone is not told that they are ready for the quiz. */
function chooseClosing({ plan, results }: LessonState): Bank {
  if (plan.kind === 'practice') return PRACTICE_OVER;
  const hasSolvedAlone = results.some((result) => result.part !== 'warmUp' && isOwnSolution(result));
  return hasSolvedAlone ? ON_TO_QUIZ : NEEDS_MORE_PRACTICE;
}

export function finish(before: LessonState): Transition {
  const state: LessonState = {
    ...withMood(before, { strip: null, offer: null }),
    part: 'summary',
    waitingFor: 'nothing',
  };
  const { alone, withHelp, bigIdeas } = summarise(state);
  const after = [
    line(state, tally(alone, withHelp)),
    line(state, REMEMBER, ...bigIdeas.slice(0, 1)),
    line(state, chooseClosing(state)),
  ];
  return { state, after };
}
