import { courses } from '@/content/catalogue';
import type { Lesson } from '@/content/course';
import { BAD_LINES } from '@/dev/stand-ins/model/misbehaviour';
import type { Manner } from '@/dev/stand-ins/model/replies';
import { lessonsOf } from '@/server/courses/course-state';
import { MAX_PROMPT_LENGTH } from '@/server/tutor/maths/prompt';
import { targetsOf } from '@/server/tutor/maths/rules/start';
import type { LessonState } from '@/server/tutor/maths/rules/state';
import type { AskModel } from '@/server/tutor/mode';
import type { Grade } from '@/shared/enums';
import { lessonStart, sit, standInModel, type Sitting } from './lesson';
import { nextTurn, PUPILS } from './pupils';

export interface Run {
  lesson: Lesson;
  grade: Grade;
  pupil: keyof typeof PUPILS;
  seed: number;
}

interface Exchange {
  before: LessonState;
  reply: Awaited<ReturnType<Sitting['say']>>;
  prompts: Sitting['prompts'];
  sitting: Sitting;
}

/** Below the tutor's own limit, so that a lesson which only that limit ends counts as a loop. */
const MOST_TURNS = 149;
const MOST_TURNS_ON_A_QUESTION = 12;

const MATHS_COURSES = courses.filter(({ subject }) => subject === 'maths');
export const MATHS_LESSONS = MATHS_COURSES.flatMap((course) =>
  lessonsOf(course)
    .filter(targetsOf)
    .map((lesson) => ({ lesson, grade: course.grade })),
);
export const PUPIL_NAMES = Object.keys(PUPILS) as Run['pupil'][];

/** Odd seeds are in English and even ones in Chinese. */
export async function* exchanges({ lesson, grade, pupil, seed }: Run, model: AskModel): AsyncGenerator<Exchange> {
  const sitting = sit(lessonStart(lesson, { seed, grade, language: seed % 2 ? 'en' : 'zh' }), model);
  while (sitting.state.part !== 'summary') {
    const before = sitting.state;
    const reply = await sitting.say(nextTurn(PUPILS[pupil], before));
    yield { before, reply, prompts: sitting.prompts.splice(0), sitting };
  }
}

function showsAnswerEarly({ before, reply, sitting }: Exchange): boolean {
  const { task, language, posed } = sitting.state;
  const isThirdMiss = reply.verdict === 'wrong' && before.task.attempt.misses.length === 2;
  if (before.waitingFor !== 'answer' || reply.verdict === 'right' || isThirdMiss) return false;
  const hasWritten = posed.length === before.posed.length && task.stepsDone > before.task.stepsDone;
  return (
    hasWritten ||
    reply.text.includes(before.task.problem.explanation[language]) ||
    /答案是不是|is the answer \d/.test(reply.text)
  );
}

const FAULTS: Record<string, (exchange: Exchange) => boolean> = {
  'does not end': ({ sitting }) => sitting.state.turns > MOST_TURNS,
  'says nothing': ({ reply }) => reply.lines.length === 0,
  'has a hole in its words': ({ reply }) => /undefined|\bnull\b|NaN|\[object/.test(reply.text),
  'shows an answer before the third miss': showsAnswerEarly,
  'withholds the worked answer': ({ before: { task }, reply, sitting }) =>
    reply.verdict === 'wrong' &&
    task.attempt.misses.length === 2 &&
    !(
      /(答案|这一步)是|(answer|step) is /.test(reply.text) &&
      sitting.stage.board?.lines.length === task.problem.steps.length &&
      reply.moodSignal === 'frustrated'
    ),
  'lets a bad line through': ({ before, reply }) => BAD_LINES.some((bad) => reply.text.includes(bad[before.language])),
  'calls the model twice': ({ prompts }) => prompts.length > 1,
  'has too long a prompt': ({ prompts }) =>
    prompts.some(({ instructions, input }) => instructions.length + input.length > MAX_PROMPT_LENGTH),
};

/** What went wrong in the lesson, each fault with the lines that show it. */
export async function faultsIn(run: Run, manner: Manner): Promise<string[]> {
  const faults: string[] = [];
  const turnsOn = new Map<string | undefined, number>();
  for await (const exchange of exchanges(run, standInModel(manner, run.seed))) {
    const { stage, transcript } = exchange.sitting;
    const turns = (turnsOn.get(stage.awaiting?.key) ?? 0) + 1;
    turnsOn.set(stage.awaiting?.key, turns);
    const names = Object.keys(FAULTS).filter((name) => FAULTS[name]?.(exchange));
    if (turns > MOST_TURNS_ON_A_QUESTION) names.push('loops');
    if (run.pupil === 'quick' && exchange.before.waitingFor !== 'continue' && exchange.reply.verdict !== 'right')
      names.push('refuses a right answer');
    faults.push(
      ...names.map(
        (name) => `${run.lesson.id}, ${run.pupil}, seed ${run.seed}: ${name}: ${transcript.slice(-5).join(' / ')}`,
      ),
    );
    if (names.length > 0) break;
  }
  return faults;
}
