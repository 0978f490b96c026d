import { eq } from 'drizzle-orm';
import { tutorSessions } from '@/drizzle/schema/tutor';
import type { Database } from '@/server/database/connection';
import { isCurrent } from '@/server/tutor/maths/mode';
import { currentQuestion, reasonChoice } from '@/server/tutor/maths/rules/question';
import type { LessonState } from '@/server/tutor/maths/rules/state';
import type { Answer } from '@/shared/answer';
import { say, type Language } from '@/shared/language';
import { choiceText, markAnswer, showAnswer } from '@/shared/marking';

const FAR_OFF = ['98761', '98762', '98763', '1:01', '2:02', '3:03'];

const awaited = (state: LessonState) =>
  state.waitingFor === 'reason' ? reasonChoice(state) : currentQuestion(state.task).answer;

/** What a child who knows the lesson would say next. */
export function rightReply(state: LessonState): string {
  const { waitingFor, task, language } = state;
  if (waitingFor === 'continue') return say('继续', 'Continue')[language];
  if (waitingFor === 'explanation')
    return task.problem.explainBack.keyIdeas.map(({ idea }) => idea[language]).join(' ');
  return showAnswer(awaited(state), language);
}

/** Wrong answers of the kind that is asked for, which no misconception explains. */
export function wrongAnswers(answer: Answer, language: Language): string[] {
  const options =
    answer.kind === 'choice' ? answer.options.map((_, index) => choiceText(answer.options, index, language)) : FAR_OFF;
  const candidates = answer.kind === 'comparison' ? ['<', '>', '='] : options;
  return candidates.filter((text) => markAnswer(answer, text).verdict === 'wrong');
}

export function wrongReply(state: LessonState): string {
  const wrong = wrongAnswers(awaited(state), state.language);
  return wrong[state.task.attempt.misses.length % wrong.length] ?? '98760';
}

/** With `rightReply` and `wrongReply`, this lets a simulated pupil answer whatever the tutor has asked. */
export async function storedState(db: Database, sessionId: string): Promise<LessonState> {
  const [session] = await db.select().from(tutorSessions).where(eq(tutorSessions.id, sessionId));
  if (!isCurrent(session?.state)) throw new Error('There is no such maths session');
  return session.state;
}
