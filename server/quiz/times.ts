import type { QuizAttempt } from '@/drizzle/schema/quizzes';
import { SECOND, shifted } from '@/server/time';
import type { QuizSubmission } from '@/shared/contracts/quiz';
import { clamp } from '@/shared/numbers';

/** A phone's clock may be wrong, so its times are kept between the quiz's fetching and now, and within the timer. */
export function quizTimes({ createdAt, quizSeconds, total }: QuizAttempt, submission: QuizSubmission, now: Date) {
  const timer = quizSeconds * SECOND;
  const claimedStart = Date.parse(submission.startedAt);
  const longest = clamp(now.getTime() - createdAt.getTime(), 0, timer);
  const duration = clamp(Date.parse(submission.submittedAt) - claimedStart, 0, longest);
  const latestStart = now.getTime() - duration;
  // A start before the fetching says only that the clock is slow. Moved to that moment, the quiz would precede its lesson.
  const startedAt = new Date(claimedStart < createdAt.getTime() ? latestStart : Math.min(claimedStart, latestStart));
  const answeredShare = submission.answers.filter(Boolean).length / total;
  return {
    startedAt,
    submittedAt: shifted(startedAt, duration),
    /** A timer that ran out on an abandoned quiz is no time spent learning. */
    activeUntil: shifted(startedAt, Math.min(duration, answeredShare * timer)),
  };
}
