import type { Lesson } from '@/content/course';
import { replyTo, type Manner } from '@/dev/stand-ins/model/replies';
import { found } from '@/server/http/api-error';
import { opening } from '@/server/tutor/maths/conversation';
import type { Transition } from '@/server/tutor/maths/rules/move';
import { stageOf } from '@/server/tutor/maths/rules/stage';
import { startLesson, targetsOf, type LessonOutline, type Pupil } from '@/server/tutor/maths/rules/start';
import type { LessonState, Purpose } from '@/server/tutor/maths/rules/state';
import { pose } from '@/server/tutor/maths/rules/tasks';
import type { AskModel, Turn } from '@/server/tutor/mode';
import type { LessonPart } from '@/shared/enums';
import type { Problem } from '@/shared/item';
import { CRAYONS } from './problems';

/** Words, or a whole turn. `seconds` is how long the child took. */
export type Said = string | (Partial<Omit<Turn, 'at'>> & { seconds?: number });

export type Sitting = ReturnType<typeof sit>;

type Scene = Partial<Pupil & { problem: Problem; purpose: Purpose; part: LessonPart; ask: AskModel }>;

export const pupil = (known: Partial<Pupil> = {}): Pupil => ({
  seed: 1,
  grade: 3,
  language: 'en',
  metBefore: [],
  standings: {},
  at: 0,
  ...known,
});

export const lessonStart = (lesson: Lesson, known?: Partial<Pupil>) =>
  startLesson(pupil(known), { title: lesson.title, targets: found(targetsOf(lesson), `point of ${lesson.id}`) });

/** The dev model without its HTTP server. */
export function standInModel(manner: Manner = 'normal', count = 0): AskModel {
  return async (request) => ({ kind: 'reply', reply: request.reply.parse(replyTo(request, manner, count++)) });
}

/** A session with the real rules, prompt and guard, and no database. */
export function sit(start: Transition, ask = standInModel()) {
  let { conversation } = opening(start, { language: start.state.language, nickname: 'Mia' });
  let now = start.state.repliedAt;
  const transcript = start.after.map((text) => `tutor: ${text}`);
  const prompts: { instructions: string; input: string }[] = [];

  return {
    transcript,
    prompts,
    get state() {
      return conversation.state as LessonState;
    },
    get stage() {
      return stageOf(this.state);
    },
    async say(said: Said) {
      const { text = '', seconds = 20, ...turn } = typeof said === 'string' ? { text: said } : said;
      now += seconds * 1000;
      const recorded: AskModel = (request) => {
        prompts.push(request);
        return ask(request);
      };
      const response = found(await conversation.hear({ ...turn, text, at: now }).respond(recorded, () => now), 'reply');
      conversation = response.conversation;
      const lines = response.messages.map((message) => message.text);
      transcript.push(
        `child: ${text || `(${turn.action})`} [${response.verdict}, ${response.moodSignal}]`,
        ...lines.map((line) => `tutor: ${line}`),
      );
      return { ...response, lines, text: lines.join('\n') };
    },
  };
}

/** A lesson that has reached this problem: by default 24 × 3, to be explored in steps that come to 12, 60 and 72. */
export function lessonAt({ problem = CRAYONS, purpose = 'story', part = 'explore', ask, ...known }: Scene = {}) {
  const outline = {
    title: problem.prompt,
    targets: [{ knowledgePointId: problem.knowledgePointId }],
  } satisfies LessonOutline;
  return sit(pose(startLesson(pupil(known), outline).state, problem, purpose, part), ask);
}

export async function sayAll(sitting: Sitting, ...turns: Said[]) {
  const replies = [];
  for (const turn of turns) replies.push(await sitting.say(turn));
  return replies;
}
