import type { Lesson } from '@/content/course';
import { drawProblem, drawProblems, type Wish } from '@/content/maths/draw';
import { findMathsPoint, mathsPoint } from '@/content/maths/points';
import { greeting, PRACTICE_GREETING } from '@/server/tutor/maths/wording/parts';
import { type Bank, joined, line } from '@/server/tutor/maths/wording/phrasing';
import type { Problem } from '@/shared/item';
import type { Bilingual } from '@/shared/language';
import type { Standing } from '@/shared/mastery';
import { seededRandom } from '@/shared/random';
import { afterSpeaking, type Transition } from './move';
import { type LessonState, STATE_VERSION, type Target, type WarmUp } from './state';
import { introduction, newTask } from './tasks';

/** What is known of the child as a session starts. */
export interface Pupil extends Pick<LessonState, 'seed' | 'grade' | 'language' | 'metBefore'> {
  standings: Record<string, Standing>;
  at: number;
}

export interface LessonOutline {
  title: Bilingual;
  targets: LessonState['targets'];
  lastMistake?: Target;
  weakPoint?: Target;
}

const WARM_UP_DRAWS = 4;
const PRACTICE_SIZE = { least: 5, most: 8, perPoint: 2 };

function begin(
  pupil: Pupil,
  hello: Bank,
  opening: Pick<LessonState, 'plan' | 'targets' | 'part' | 'task'>,
): Transition {
  const { standings, at, ...known } = pupil;
  const state: LessonState = {
    ...known,
    ...opening,
    version: STATE_VERSION,
    waitingFor: 'answer',
    explaining: { ideas: [], followUp: null },
    difficulty: standings[opening.targets[0].knowledgePointId]?.level === 'mastered' ? 2 : 1,
    mood: {
      signal: 'ok',
      strip: null,
      offer: null,
      isLow: false,
      bouts: 0,
      quickRights: 0,
      challenges: 0,
      isOwedChallenge: false,
    },
    results: [],
    findings: [],
    habits: [],
    ownWorking: null,
    posed: [opening.task.problem.id],
    standings: { before: standings, after: {} },
    turns: 0,
    repliedAt: at,
    said: [],
    recent: [],
  };
  const [lead, ...rest] = introduction(state);
  const after = [joined(state.language, [line(state, hello), lead]), ...rest];
  return { state: afterSpeaking({ state, after }, after, at), after };
}

/** A point's later cases can lie beyond the child's book. */
const easiestCase = (knowledgePointId: string): Target => ({
  knowledgePointId,
  focuses: mathsPoint(knowledgePointId).focuses?.slice(0, 1),
});

export function prerequisiteOf({ knowledgePointId }: Target): Target | undefined {
  const prerequisite = mathsPoint(knowledgePointId).prerequisites.find(findMathsPoint);
  return prerequisite ? easiestCase(prerequisite) : undefined;
}

function chooseWarmUp({ targets: [first], lastMistake, weakPoint }: LessonOutline): [WarmUp, Target] {
  if (lastMistake) return ['lastMistake', lastMistake];
  if (weakPoint) return ['weakPoint', weakPoint];
  const prerequisite = prerequisiteOf(first);
  return prerequisite ? ['prerequisite', prerequisite] : ['opener', easiestCase(first.knowledgePointId)];
}

/** A good warm-up lets the last misconception show, cannot be guessed from a list, and is quick to read. */
function drawWarmUp({ seed, metBefore: seen }: Pupil, { knowledgePointId, misconceptionId, focuses }: Target): Problem {
  const point = mathsPoint(knowledgePointId);
  const focus = focuses?.at(-1) ?? point.focuses?.[0];
  const wish: Wish = { random: seededRandom(seed), difficulty: 1, asks: 'routine', focus, misconceptionId, seen };
  const drawbacks = ({ id, answer, prompt, traps }: Problem) =>
    (seen.includes(id) ? 4000 : 0) +
    (misconceptionId && !traps.some((trap) => trap.misconceptionId === misconceptionId) ? 2000 : 0) +
    (answer.kind === 'number' ? 0 : 1000) +
    prompt.zh.length;
  return drawProblems(Array.from({ length: WARM_UP_DRAWS }, () => ({ point, wish }))).reduce((best, problem) =>
    drawbacks(problem) < drawbacks(best) ? problem : best,
  );
}

export function targetsOf({ knowledgePointIds, focuses }: Lesson): LessonState['targets'] | undefined {
  const [first, ...rest] = knowledgePointIds
    .filter(findMathsPoint)
    .map((id) => ({ knowledgePointId: id, focuses: focuses[id] }));
  return first && [first, ...rest];
}

export function startLesson(pupil: Pupil, outline: LessonOutline): Transition {
  const share = ({ knowledgePointId }: Target) => {
    const standing = pupil.standings[knowledgePointId];
    return standing && standing.level !== 'mastered' ? standing.right / standing.total : 1;
  };
  const targets: LessonState['targets'] = [...outline.targets];
  targets.sort((a, b) => share(a) - share(b));
  const [purpose, target] = chooseWarmUp({ ...outline, targets });
  const task = newTask(drawWarmUp(pupil, target), purpose);
  return begin(pupil, greeting(outline.title), { plan: { kind: 'lesson' }, targets, part: 'warmUp', task });
}

/** Five to eight fresh problems. The points take turns in the order given, each starting easy. */
export function practiceSet({ seed, metBefore }: Pick<Pupil, 'seed' | 'metBefore'>, targets: Target[]): Problem[] {
  const { least, most, perPoint } = PRACTICE_SIZE;
  // A habit gets two turns in each round, or the other points would leave it too few problems to change its level.
  const round = targets.flatMap((target) => (target.isHabit && targets.length > 1 ? [target, target] : target));
  const size = round.length > targets.length ? most : Math.min(most, Math.max(least, targets.length * perPoint));
  const random = seededRandom(seed);
  const inTurn = Array.from({ length: size }, () => round).flat();
  return drawProblems(
    inTurn.slice(0, size).map(({ knowledgePointId, misconceptionId, focuses }, index) => ({
      point: mathsPoint(knowledgePointId),
      wish: {
        misconceptionId,
        focus: focuses?.at(-1),
        random,
        asks: 'routine',
        difficulty: index < round.length ? 1 : 2,
        seen: metBefore,
      },
    })),
  );
}

export function startPractice(pupil: Pupil, targets: LessonState['targets']): Transition {
  const [first, ...queue] = practiceSet(pupil, targets);
  if (!first) throw new Error('A practice needs a problem');
  const plan = { kind: 'practice', size: queue.length + 1, queue } as const;
  return begin(pupil, PRACTICE_GREETING, { plan, targets, part: 'practise', task: newTask(first, 'practice') });
}

/** The problem in steps, then another like it for the child to do alone. */
export function startTeaching(pupil: Pupil, problem: Problem, misconceptionId?: string): Transition {
  const { knowledgePointId, generatorId, difficulty, focus } = problem;
  const wish = { generatorId, difficulty, focus, misconceptionId, seen: [problem.id, ...pupil.metBefore] };
  const twin = drawProblem(mathsPoint(knowledgePointId), {
    ...wish,
    asks: 'routine',
    random: seededRandom(pupil.seed),
  });
  return begin(pupil, PRACTICE_GREETING, {
    plan: { kind: 'practice', size: 2, queue: [twin] },
    targets: [{ knowledgePointId }],
    part: 'practise',
    task: newTask(problem, 'taught'),
  });
}
