import { z } from 'zod';
import type { Lesson } from '@/content/course';
import { findMathsPoint } from '@/content/maths/points';
import type { Learner } from '@/server/children/queries';
import { findLesson } from '@/content/catalogue';
import { openLesson } from '@/server/courses/lessons';
import { weakPoints } from '@/server/evidence/standings';
import { ApiError, found } from '@/server/http/api-error';
import { prepareQuiz } from '@/server/quiz/prepare';
import type { Store } from '@/server/services';
import { DAY, shifted } from '@/server/time';
import type { Mode } from '@/server/tutor/mode';
import { mathsConversation, opening } from './conversation';
import { knownOf } from './pupil';
import { recentFindings } from './queries';
import { startLesson, targetsOf } from './rules/start';
import { STATE_VERSION, type LessonState } from './rules/state';

/** After this, "last time" would mean nothing to a child. */
const MISTAKE_MEMORY = 14 * DAY;

const CurrentVersion = z.object({ version: z.literal(STATE_VERSION) });
export const isCurrent = (state: unknown): state is LessonState => CurrentVersion.safeParse(state).success;

/** The latest miss or misconception on a point that the child has not got right unaided since. */
async function lastMistake({ db, clock }: Store, childId: string) {
  const findings = await recentFindings(db, childId, shifted(clock.now(), -MISTAKE_MEMORY));
  return findings
    .filter(
      (finding, index) => index === findings.findIndex((newer) => newer.knowledgePointId === finding.knowledgePointId),
    )
    .find(
      ({ knowledgePointId, outcome, misconceptionId }) =>
        (outcome === 'missed' || misconceptionId) && findMathsPoint(knowledgePointId),
    );
}

async function beginLesson(store: Store, child: Learner, lesson: Lesson) {
  const targets = found(targetsOf(lesson), 'knowledge point');
  const [pupil, mistake, weak, quiz] = await Promise.all([
    knownOf(store, child, targets),
    lastMistake(store, child.id),
    weakPoints(store, child.id),
    // The quiz is drawn first, so that the lesson can avoid its problems.
    prepareQuiz(store, child, lesson.id),
  ]);
  const inQuiz = quiz.items.map(({ id }) => id);
  const weakest = weak.find(({ point, level }) => point.subject === 'maths' && level === 'weak');
  const outline = {
    title: lesson.title,
    targets,
    lastMistake: mistake && {
      knowledgePointId: mistake.knowledgePointId,
      misconceptionId: mistake.misconceptionId ?? undefined,
    },
    weakPoint: weakest && { knowledgePointId: weakest.point.id },
  };
  // `pupil.metBefore` covers only `targets`, and the mistake may be on another point.
  const metBefore = [...inQuiz, ...pupil.metBefore, ...(mistake ? [mistake.problemId] : [])];
  return opening(startLesson({ ...pupil, metBefore }, outline), child);
}

export const mathsMode: Mode = {
  async topic(services, child, { lessonId }) {
    if (!lessonId || findLesson(lessonId)?.course.subject === 'english') {
      throw new ApiError('badRequest', 'lessonId: Must name a maths lesson');
    }
    const { lesson } = await openLesson(services, child, lessonId);
    return {
      mode: 'mathsLesson',
      lessonId,
      scenario: null,
      title: lesson.title,
      resumeKey: `lesson:${lessonId}`,
      begin: () => beginLesson(services, child, lesson),
      resumesAtEnd: true,
    };
  },
  load: (state, child) => (isCurrent(state) ? mathsConversation(state, child) : null),
};
