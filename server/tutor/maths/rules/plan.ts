import { line } from '@/server/tutor/maths/wording/phrasing';
import { INVITE_EXPLANATION, INVITE_REASON } from '@/server/tutor/maths/wording/explaining';
import { learnsByEar } from './brevity';
import { hasBudgetFor, isUnsolved, shouldEndEarly } from './budget';
import type { Transition } from './move';
import { askToPickReason } from './question';
import { prerequisiteOf } from './start';
import { easier, harder, type LessonState, type Plan, withMood } from './state';
import { finish } from './summary';
import { draw, pose, RESCUES } from './tasks';
import { poseTwin } from './twin';

const ALONE_IN_A_ROW = 2;
const MOST_TO_PRACTISE = 5;
/** A child who has been shown this many in one part has had enough of it for today. */
const MOST_UNSOLVED = 2;
/** A longer warm-up gets no twin, which leaves the turns for the lesson's own point. */
const MAX_WARM_UP_TURNS = 6;
const MOST_RESCUES_IN_PRACTICE = 3;

const resultsOfPart = ({ results, part }: LessonState) => results.filter((result) => result.part === part);

/** A session returns to the prerequisite once: by the twin of its warm-up, or by a detour. */
const hasRevisitedPrerequisite = ({ results }: LessonState) =>
  results.some(({ purpose }) => purpose === 'detour') ||
  (results[0]?.purpose === 'prerequisite' && results[1]?.purpose === 'twin');

/** After a worked answer comes a twin, and after two running, a detour through the prerequisite. */
function rescue(state: LessonState): Transition | null {
  const { task, results, part, plan, targets } = state;
  const { problem, purpose } = task;
  if (purpose === 'detour') {
    const needsIt = targets.find((target) => prerequisiteOf(target)?.knowledgePointId === problem.knowledgePointId);
    return pose(state, draw(state, needsIt ?? targets[0], { difficulty: 1, asks: 'skill' }), 'afterDetour');
  }
  const rescues = results.filter((result) => RESCUES.includes(result.purpose));
  if (task.outcome !== 'shown' || (plan.kind === 'practice' && rescues.length >= MOST_RESCUES_IN_PRACTICE)) return null;

  if (!RESCUES.includes(purpose)) {
    const hasBudget = part === 'warmUp' ? state.turns <= MAX_WARM_UP_TURNS : hasBudgetFor(state, 1);
    return hasBudget ? poseTwin(state) : null;
  }
  const prerequisite = prerequisiteOf(problem);
  const mayDetour = (part === 'explore' || part === 'practise') && !hasRevisitedPrerequisite(state);
  // A detour is two problems: the prerequisite, and the return to the lesson's point.
  if (!prerequisite || !mayDetour || !hasBudgetFor(state, 2)) return null;
  return pose(state, draw(state, prerequisite, { difficulty: 1, asks: 'skill' }), 'detour');
}

/** The points of a review take turns, starting after the one that was explored. */
function nextTarget({ targets, results }: LessonState) {
  const practised = results.filter(({ part, purpose }) => part === 'practise' && !RESCUES.includes(purpose));
  return targets[(practised.length + 1) % targets.length] ?? targets[0];
}

/** From 0 to 1. The part is over at 1. */
export function practiseProgress(state: LessonState): number {
  const outcomes = resultsOfPart(state).map(({ outcome }) => outcome);
  const unsolved = resultsOfPart(state).filter(isUnsolved).length;
  if (outcomes.length >= MOST_TO_PRACTISE || unsolved >= MOST_UNSOLVED) return 1;

  const run = outcomes.length - 1 - outcomes.findLastIndex((outcome) => outcome !== 'alone');
  // Exploring and the new type cover one point each.
  const pointsLeft = state.targets.length - 2 - outcomes.length;
  return run >= ALONE_IN_A_ROW && pointsLeft <= 0 ? 1 : outcomes.length / MOST_TO_PRACTISE;
}

function practise(state: LessonState): Transition {
  const { isOwedChallenge } = state.mood;
  const asks = state.part === 'practise' && resultsOfPart(state).length % 2 === 1 ? 'story' : 'skill';
  const problem = draw(state, nextTarget(state), { asks, difficulty: isOwedChallenge ? 3 : state.difficulty });
  const purpose = isOwedChallenge ? 'challenge' : 'practice';
  return pose(withMood(state, { isOwedChallenge: false }), problem, purpose, 'practise');
}

function inviteExplanation(before: LessonState): Transition {
  const { ask } = before.task.problem.explainBack;
  const picks = learnsByEar(before) || before.task.outcome === 'shown';
  const state: LessonState = { ...before, part: 'explain', waitingFor: picks ? 'reason' : 'explanation' };
  const invitation = picks ? line(state, INVITE_REASON, askToPickReason(state)) : line(state, INVITE_EXPLANATION, ask);
  return { state, after: [invitation] };
}

function nextInLesson(state: LessonState): Transition {
  const { part, targets, difficulty, task } = state;
  const { isOwedChallenge } = state.mood;
  if (part === 'warmUp') {
    const [main] = targets;
    const level = isOwedChallenge ? harder(difficulty) : difficulty;
    const story = draw(state, main, { asks: 'story', difficulty: level, focus: main.focuses?.[0] });
    return pose(withMood(state, { isOwedChallenge: false }), story, isOwedChallenge ? 'challenge' : 'story', 'explore');
  }
  if (part === 'explore' && task.outcome !== 'setAside') return inviteExplanation(state);
  if (part === 'newType' || shouldEndEarly(state)) return finish(state);
  if (part !== 'practise' || practiseProgress(state) < 1) return practise(state);
  const problem = draw(state, nextTarget(state), {
    asks: 'newType',
    difficulty: isOwedChallenge ? 3 : easier(difficulty),
  });
  return pose(state, problem, 'newType', 'newType');
}

function nextInPractice(state: LessonState, plan: Extract<Plan, { kind: 'practice' }>): Transition {
  const [problem, ...queue] = plan.queue;
  if (!problem || shouldEndEarly(state)) return finish(state);
  const purpose = state.results[0]?.purpose === 'taught' ? 'yourTurn' : 'practice';
  return pose({ ...state, plan: { ...plan, queue } }, problem, purpose);
}

/** What follows a finished problem or explanation. */
export const goOn = (state: LessonState): Transition =>
  (state.part === 'explain' ? null : rescue(state)) ??
  (state.plan.kind === 'lesson' ? nextInLesson(state) : nextInPractice(state, state.plan));
