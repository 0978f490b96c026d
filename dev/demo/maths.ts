import { randomInt, randomUUID } from 'node:crypto';
import { rightReply, storedState } from '@/dev/answer-key';
import { mathsMode } from '@/server/tutor/maths/mode';
import { currentQuestion } from '@/server/tutor/maths/rules/question';
import type { LessonState } from '@/server/tutor/maths/rules/state';
import { openPractice } from '@/server/tutor/practice';
import { openSession } from '@/server/tutor/sessions';
import { takeTurn } from '@/server/tutor/turn';
import { say } from '@/shared/language';
import { nextLesson, sitQuiz } from './activities';
import type { Activity, DemoPupil } from './pupil';
import { slipOn } from './slips';

/** What goes wrong on the lesson's second problem. */
type Trouble = 'none' | 'slips' | 'keepsMissing' | 'losesHeart';

const LOST_HEART = say('太难了，我不会', 'This is too hard for me');

function reply(state: LessonState, trouble: Trouble, { stuckOn }: DemoPupil): string {
  const { task, language, mood, posed, waitingFor } = state;
  const misses = task.attempt.misses.length;
  const slip = () => slipOn(currentQuestion(task), language, misses);
  const now = posed.length === 2 && mood.bouts === 0 ? trouble : 'none';
  if (waitingFor !== 'answer') return rightReply(state);
  if (now === 'losesHeart' && misses > 0) return LOST_HEART[language];
  if (now === 'keepsMissing') return slip();
  const isUnsure = now !== 'none' || stuckOn.has(task.problem.knowledgePointId);
  return isUnsure && !task.firstMiss ? slip() : rightReply(state);
}

async function workThrough(pupil: DemoPupil, sessionId: string, trouble: Trouble) {
  const { services, child, think } = pupil;
  const read = () => storedState(services.db, sessionId);
  for (let state = await read(); state.part !== 'summary'; state = await read()) {
    think(randomInt(20, 60));
    const turn = { id: randomUUID(), text: reply(state, trouble, pupil) };
    for await (const { type } of takeTurn(services, child, sessionId, turn)) {
      if (type === 'resting') throw new Error('The tutor did not answer');
    }
  }
}

export const mathsLesson =
  (quizScore: number, trouble: Trouble = 'none'): Activity =>
  async (pupil) => {
    const { services, child } = pupil;
    const { id: lessonId } = await nextLesson(pupil, 'maths');
    const topic = await mathsMode.topic(services, child, { childId: child.id, mode: 'mathsLesson', lessonId });
    await workThrough(pupil, (await openSession(services, child, topic)).id, trouble);
    await sitQuiz(pupil, lessonId, quizScore);
  };

export const getStuckOn =
  (knowledgePointId: string): Activity =>
  async ({ stuckOn }) =>
    stuckOn.add(knowledgePointId);

export const practise =
  (knowledgePointId: string): Activity =>
  async (pupil) => {
    pupil.stuckOn.delete(knowledgePointId);
    await workThrough(pupil, (await openPractice(pupil.services, pupil.child, [{ knowledgePointId }])).id, 'none');
  };
