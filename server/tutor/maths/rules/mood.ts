import * as words from '@/server/tutor/maths/wording/mood';
import { type Bank, line, newLine, type Phrase } from '@/server/tutor/maths/wording/phrasing';
import { NEXT_WILL_HELP } from '@/server/tutor/maths/wording/talk';
import { CARING_REPLY, CARING_STRIP } from '@/server/tutor/safety';
import type { MoodStrip } from '@/shared/contracts/tutor';
import { inLanguage } from '@/shared/language';
import { normaliseMoodText } from '@/shared/mood';
import { CLAIMS_TOO_EASY } from './cues';
import { helpFrom, type Rung, SIMPLER_STEPS } from './help';
import { fixedMove, type Move } from './move';
import { askAgain, givesAway, stepsLeft } from './question';
import { isReadyForChallenge, isStruggling } from './readiness';
import { FRESH_ATTEMPT, harder, type LessonState, withAttempt, withHabit, withMood, withTask } from './state';
import { closeTask, draw, pose, RESCUES } from './tasks';
import { poseTwin } from './twin';

const MOST_CHALLENGES = 2;
const BOUTS_BETWEEN_BREAKS = 4;
/** A line of the board is worth quoting back only if it is a sum, and a short one. */
const QUOTABLE = /^(?=.*[=≈]).{1,24}$/;

/** Cheering stops when its words run out. Encouragement never does. */
function strip(state: LessonState, tone: keyof typeof words.STRIPS): MoodStrip | null {
  const text = (tone === 'encourage' ? line : newLine)(state, words.STRIPS[tone]);
  return text ? { tone, text } : null;
}

/** The second bout offers a break. Later ones seldom do, so that the offer does not nag. */
export function frustrated(state: LessonState): LessonState {
  const bouts = state.mood.bouts + 1;
  const offer = bouts % BOUTS_BETWEEN_BREAKS === 2 ? 'break' : state.mood.offer;
  const low = { isLow: true, quickRights: 0, isOwedChallenge: false };
  return withMood(state, { ...low, signal: 'frustrated', strip: strip(state, 'encourage'), bouts, offer });
}

export const cameBack = (state: LessonState) =>
  withHabit(withMood(state, { isLow: false, strip: strip(state, 'comeback') }), 'cameBack');

export function bored(state: LessonState): LessonState {
  const challenges = state.mood.challenges + 1;
  return withMood(state, {
    signal: 'bored',
    strip: strip(state, 'challenge'),
    isLow: false,
    quickRights: 0,
    challenges,
  });
}

/** Once every wording has been used, the break button is shown without a message. */
export const breakOffer = (state: LessonState) =>
  state.mood.offer === 'break' ? [newLine(state, words.OFFER_BREAK)].filter(Boolean) : [];

/** Names something that this child did in this session and has not been praised for, or is empty. */
export function praiseFromRecord(state: LessonState): string {
  const working = state.ownWorking && inLanguage(state.ownWorking, state.language);
  const earned: Bank[] = [
    working && QUOTABLE.test(working) && !givesAway(state, working) ? [words.youWorkedOut(working)] : [],
    ...words.HABIT_PRAISE.filter(([habit]) => state.habits.includes(habit)).map(([, praise]) => praise),
  ];
  return earned.map((praise) => newLine(state, praise)).find(Boolean) ?? '';
}

/** Kind words, praise from the record, and then a step that really is simpler. An empty `ladder` keeps the question. */
export function comfort(before: LessonState, opening: Phrase, ladder = SIMPLER_STEPS): Move {
  const low = frustrated(before);
  const help = low.waitingFor === 'answer' && ladder.length > 0 ? helpFrom(low, ladder) : null;
  const state = help?.state ?? low;
  const waiting = state.task.outcome === 'shown' ? [line(state, NEXT_WILL_HELP)] : [askAgain(state)];
  const next = help ? [line(state, ...help.words), ...help.after] : waiting;
  return {
    id: 'comfort',
    state,
    say: line(state, opening, praiseFromRecord(state)),
    after: [...next, ...breakOffer(state)],
  };
}

/** The last resort, once the step can be made no smaller. */
const easierProblem: Rung = (state) =>
  state.task.problem.difficulty > 1 && !RESCUES.includes(state.task.purpose)
    ? { ...poseTwin(closeTask(state, 'setAside')), words: [] }
    : null;

const findFeeling = (text: string) => words.FEELINGS.find(({ cue }) => cue.test(normaliseMoodText(text)));

/** A child who is doing well and is upset about something else needs no easier step. */
function chooseLadder(state: LessonState, feeling?: words.Feeling): Rung[] {
  if (feeling?.needsEasierProblem) return [easierProblem, ...SIMPLER_STEPS];
  return feeling?.isUnrelatedToProblem && isReadyForChallenge(state) ? [] : [...SIMPLER_STEPS, easierProblem];
}

/** Answers what the child said of themselves or of the work. One who wants to stop is told at once that they may. */
export function sympathise(before: LessonState, text: string): Move {
  const feeling = findFeeling(text);
  const state = withMood(withHabit(before, 'toldFeeling'), { offer: feeling?.needsRest ? 'break' : null });
  return comfort(state, feeling?.reply ?? words.IT_FEELS_HARD, chooseLadder(state, feeling));
}

/** After a silence. A second one on the same step changes nothing: the child may have walked away. */
export function nudge(before: LessonState): Move {
  const { isWhole, wasHelped, attempt } = before.task;
  if (attempt.wasNudged || before.waitingFor !== 'answer') {
    const state = withMood(before, { signal: 'frustrated', offer: 'break' });
    return fixedMove('wait', line(state, words.TAKE_YOUR_TIME), { state, after: breakOffer(state) });
  }
  // Before the first answer, the record holds nothing to praise.
  const hasAnswered = before.results.length > 0 || before.task.stepsDone > 0 || before.task.firstMiss !== null;
  const praise = hasAnswered || before.habits.length > 0 ? '' : words.DID_NOT_RUSH;
  const move = comfort(before, line(before, words.QUIET_NUDGE, praise));
  const nudged = withAttempt(move.state, {
    wasNudged: true,
    beforeNudge: { isWhole, wasHelped, scaffold: attempt.scaffold },
  });
  return { ...move, state: withMood(nudged, { offer: nudged.mood.offer ?? 'stillThinking' }) };
}

/** The silence was thought, not frustration, so the nudge is taken back. */
export function keepThinking(before: LessonState): Move {
  const { beforeNudge } = before.task.attempt;
  const say = line(before, words.TAKE_YOUR_TIME);
  if (!beforeNudge) return fixedMove('wait', say, { state: before, after: [] });

  const { scaffold, ...task } = beforeNudge;
  const restored = withTask(withAttempt(before, { scaffold, beforeNudge: null, lights: null }), task);
  const state = withMood(restored, { isLow: false, strip: null, bouts: before.mood.bouts - 1 });
  return fixedMove('wait', say, { state, after: [askAgain(state)] });
}

export const skipSmallSteps = (state: LessonState) => withTask(state, { isWhole: true, attempt: FRESH_ATTEMPT });

/** A harder problem is promised only where the next one really can be harder. */
export const maySetHarderNext = ({ plan, part, task }: LessonState) =>
  plan.kind === 'lesson' &&
  part !== 'newType' &&
  task.outcome !== 'shown' &&
  task.purpose !== 'detour' &&
  task.problem.difficulty < 3;

function challenge(before: LessonState): Move {
  const state = bored(before);
  const { task, part, targets, waitingFor } = state;
  if (waitingFor !== 'answer') {
    const isOwedChallenge = maySetHarderNext(state);
    const say = line(state, isOwedChallenge ? words.READY_FOR_MORE : words.MOVE_ALONG);
    return { id: 'challenge', state: withMood(state, { isOwedChallenge }), say, after: [askAgain(state)] };
  }
  const isWarmUp = part === 'warmUp';
  const maySwap = task.purpose !== 'taught' && state.mood.challenges <= MOST_CHALLENGES;
  if (maySwap && task.problem.difficulty < 3) {
    const difficulty = harder(task.problem.difficulty);
    const asks = task.problem.isNewType ? 'newType' : 'story';
    const problem = isWarmUp
      ? draw(state, targets[0], { difficulty, asks })
      : draw(state, task.problem, { difficulty, asks, focus: task.problem.focus });
    const next = pose({ ...state, difficulty }, problem, 'challenge', isWarmUp ? 'explore' : part);
    return { ...next, id: 'challenge', say: line(state, words.READY_FOR_MORE) };
  }
  const whole = stepsLeft(task) > 1 ? skipSmallSteps(state) : state;
  return { id: 'challenge', state: whole, say: line(state, words.SHOW_ME), after: [askAgain(whole)] };
}

/** Only a child who has shown success gets something harder. Boredom in a struggling child is frustration. */
export function respondToBoredom(before: LessonState, text: string): Move {
  const claimsTooEasy = CLAIMS_TOO_EASY.test(text);
  if (!claimsTooEasy && findFeeling(text)?.needsRest) return sympathise(before, text);
  if (isReadyForChallenge(before)) return challenge(before);
  if (!claimsTooEasy && isStruggling(before)) return comfort(withHabit(before, 'toldFeeling'), words.IT_FEELS_DULL);

  const isOwedChallenge = claimsTooEasy && !isStruggling(before) && maySetHarderNext(before);
  const state = isStruggling(before) ? before : withMood(before, { signal: 'bored', isOwedChallenge });
  const acknowledgement = claimsTooEasy ? words.MASTER_THIS_FIRST : words.IT_FEELS_DULL;
  const say = line(state, isOwedChallenge ? words.HARDER_IF_SOLVED : acknowledgement);
  return fixedMove('invite', say, { state, after: [askAgain(state)] });
}

/** No question follows: the maths can wait. */
export function care(before: LessonState): Move {
  const { language } = before;
  const state = withMood(before, {
    signal: 'frustrated',
    strip: { tone: 'care', text: CARING_STRIP[language] },
    offer: 'break',
  });
  return {
    ...fixedMove('care', CARING_REPLY[language], { state, after: [] }),
    when: 'they speak of being harmed or in danger',
  };
}
