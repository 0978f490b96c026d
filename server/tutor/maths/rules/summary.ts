import { mathsPoint } from '@/content/maths/points';
import { ON_TO_QUIZ, PRACTICE_OVER, REMEMBER } from '@/server/tutor/maths/wording/parts';
import { line } from '@/server/tutor/maths/wording/phrasing';
import { HIGHLIGHTS, tally } from '@/server/tutor/maths/wording/summary';
import type { LessonSummary } from '@/shared/contracts/tutor';
import type { Transition } from './move';
import { type LessonState, withMood } from './state';
import { RESCUES } from './tasks';

const MOST_HIGHLIGHTS = 3;
const MOST_BIG_IDEAS = 3;

export function summarise({ results, habits, targets, standings, language }: LessonState): LessonSummary {
  const solved = results.filter(({ outcome }) => outcome === 'alone' || outcome === 'helped');
  const alone = solved.filter(({ outcome, purpose }) => outcome === 'alone' && !RESCUES.includes(purpose)).length;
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
    line(state, state.plan.kind === 'lesson' ? ON_TO_QUIZ : PRACTICE_OVER),
  ];
  return { state, after };
}
