import { findLesson, type PlacedLesson } from '@/content/catalogue';
import { requireDayOpen } from '@/server/activity/day';
import type { Learner } from '@/server/children/queries';
import { ApiError, found } from '@/server/http/api-error';
import type { Services, Store } from '@/server/services';
import { courseState } from './course-state';
import { markOpened, markPosition } from './queries';

export async function requireUnlocked(store: Store, child: Learner, lessonId: string): Promise<PlacedLesson> {
  const placed = found(findLesson(lessonId), 'lesson');
  const { needsSubscription, lessons } = await courseState(store, child, placed.course.id);
  if (needsSubscription) throw new ApiError('subscriptionNeeded', 'This course needs a subscription.');
  if (lessons.some(({ lesson, status }) => lesson.id === lessonId && status === 'locked')) {
    throw new ApiError('lessonLocked', 'Finish the lesson before this one first.');
  }
  return placed;
}

export async function openLesson(services: Services, child: Learner, lessonId: string): Promise<PlacedLesson> {
  const placed = await requireUnlocked(services, child, lessonId);
  await requireDayOpen(services, child);
  await markOpened(services.db, child.id, placed.lesson, services.clock.now());
  return placed;
}

export async function saveLessonPosition(
  { db, clock }: Store,
  childId: string,
  lessonId: string,
  lastMessageIndex: number,
) {
  await markPosition(db).execute({ childId, lessonId, lastMessageIndex, now: clock.now() });
}
