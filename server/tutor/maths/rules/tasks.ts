import { drawProblem, type Wish } from '@/content/maths/draw';
import { mathsPoint } from '@/content/maths/points';
import type { Finding } from '@/server/evidence/queries';
import { INTRODUCTIONS } from '@/server/tutor/maths/wording/parts';
import { line } from '@/server/tutor/maths/wording/phrasing';
import type { Problem } from '@/shared/item';
import { seededRandom } from '@/shared/random';
import type { Transition } from './move';
import { currentQuestion, isGuided } from './question';
import { easier, FRESH_ATTEMPT, harder, withTask } from './state';
import type { LessonState, Outcome, Purpose, Target, Task } from './state';

/** Problems that are set because another went badly. */
export const RESCUES: Purpose[] = ['twin', 'detour', 'afterDetour'];

/** Any other problem is asked whole, and broken into steps only when the child needs them. */
const ASKED_IN_STEPS: Purpose[] = ['story', 'taught', ...RESCUES];

/** "Set the clock to 3:30": only its steps let the child touch the figure. */
const isDoneByHand = ({ isNewType, answer, steps }: Problem) =>
  isNewType && answer.kind !== 'choice' && steps.some(({ handsOn }) => handsOn);

export const newTask = (problem: Problem, purpose: Purpose): Task => ({
  problem,
  purpose,
  isWhole: !ASKED_IN_STEPS.includes(purpose) && problem.steps.length > 1 && !isDoneByHand(problem),
  stepsDone: 0,
  ownLines: [],
  attempt: FRESH_ATTEMPT,
  wasHelped: false,
  firstMiss: null,
  outcome: null,
});

/** Bounds the CPU time spent on a point that has few calculations. */
const MAX_REDRAWS = 3;

const getCalculation = ({ routes }: Problem) => routes?.[0]?.replace(/ /g, '').replace(/−/g, '-');

/** A child who has met all of a small bank meets some of it again, but not twice in one session. */
export function draw(state: LessonState, target: Target, wish: Omit<Wish, 'random'>): Problem {
  const { seed, posed, metBefore } = state;
  const random = seededRandom(seed + posed.length);
  const focus = target.focuses?.length ? random.pick(target.focuses) : undefined;
  const avoiding = (seen: string[]) =>
    drawProblem(mathsPoint(target.knowledgePointId), { focus, ...wish, random, seen });
  const fresh = avoiding([...posed, ...metBefore]);
  let problem = posed.includes(fresh.id) ? avoiding(posed) : fresh;

  // The previous answer is still on screen, so the same calculation in other words could be copied.
  const previousCalculation = getCalculation(state.task.problem);
  if (!previousCalculation) return problem;
  for (
    let redrawCount = 0;
    redrawCount < MAX_REDRAWS && getCalculation(problem) === previousCalculation;
    redrawCount++
  ) {
    problem = avoiding(posed);
  }
  return problem;
}

/** What is said as the problem goes up on the board. */
export function introduction(state: LessonState): string[] {
  const { task, language } = state;
  const prompt = task.problem.prompt[language];
  const firstAsk = currentQuestion(task).ask[language];
  const opening = line(state, INTRODUCTIONS[task.purpose](mathsPoint(task.problem.knowledgePointId).name));
  // Answers are marked against the open step and its hints are given, so that step has to be asked.
  const isStepOpen = ASKED_IN_STEPS.includes(task.purpose) || !currentQuestion(task).isFinal;
  const asksStep = isStepOpen && !prompt.includes(firstAsk);
  return asksStep ? [opening, prompt, firstAsk] : [opening, prompt];
}

export function pose(before: LessonState, problem: Problem, purpose: Purpose, part = before.part): Transition {
  const task = newTask(problem, purpose);
  const state: LessonState = { ...before, part, task, waitingFor: 'answer', posed: [...before.posed, problem.id] };
  return { state, after: introduction(state) };
}

/** A problem that was put aside untried says nothing about what the child knows. */
function findingsOf({ problem, firstMiss }: Task, outcome: Outcome): Finding[] {
  if (outcome === 'setAside' && !firstMiss) return [];
  const { knowledgePointId, id: problemId, prompt: question } = problem;
  const isSolved = outcome === 'alone' || outcome === 'helped';
  return [{ knowledgePointId, problemId, question, outcome: isSolved ? outcome : 'missed', ...firstMiss }];
}

function nextDifficulty({ difficulty, part, task }: LessonState, outcome: Outcome) {
  if (outcome === 'shown' || outcome === 'setAside') return easier(difficulty);
  const provesLittle = part === 'warmUp' || RESCUES.includes(task.purpose);
  return outcome === 'alone' && !provesLittle ? harder(difficulty) : difficulty;
}

/** Ends the problem. Its working goes on the board, unless it was put aside. */
export function closeTask(state: LessonState, outcome: Outcome): LessonState {
  const { task, part } = state;
  const stepsDone = outcome === 'setAside' ? task.stepsDone : task.problem.steps.length;
  return {
    ...withTask(state, {
      outcome,
      stepsDone,
      closedAtStepIndex: task.stepsDone,
      isWhole: false,
      ownLines: [],
      attempt: FRESH_ATTEMPT,
    }),
    waitingFor: 'continue',
    mood: { ...state.mood, isOwedChallenge: state.mood.isOwedChallenge && outcome === 'alone' },
    difficulty: nextDifficulty(state, outcome),
    results: [
      ...state.results,
      { problemId: task.problem.id, part, purpose: task.purpose, outcome, wasGuided: isGuided(task) },
    ],
    findings: [...state.findings, ...findingsOf(task, outcome)],
  };
}
