import type { Learner } from '@/server/children/queries';
import type { Database } from '@/server/database/connection';
import type { Store } from '@/server/services';
import type { Dashboard } from '@/shared/contracts/dashboard';
import { sum } from '@/shared/numbers';
import { readBreakthroughs } from './breakthroughs';
import { conversationsIn, countCompleted, findingsIn, minutesByDay, quizzesIn } from './queries';
import { percentRight } from './tallies';
import { questionForTonight } from './tonight';
import { readWeakPoints } from './weak-points';
import { chooseWeek, dateText, isWithin, weekFrom, type Span, type Week } from './week';
import { conversationWork, exerciseWork, hardMomentsIn, newestFirst, quizWork } from './work';

const WEEK_DAYS = 7;
const TREND_WEEKS = 6;

async function readMinutes(db: Database, childId: string, { monday, span }: Week) {
  const mondayBefore = monday.minus({ weeks: 1 });
  const fortnight = Array.from({ length: 2 * WEEK_DAYS }, (_, days) => mondayBefore.plus({ days }));
  const dayStarts = fortnight.map((day) => day.toJSDate());
  const counts = await minutesByDay(db, childId, dayStarts, { ...span, start: mondayBefore.toJSDate() });
  return {
    dayStarts,
    days: fortnight.map((day, index) => ({ date: dateText(day), minutes: counts[index] ?? 0 })).slice(WEEK_DAYS),
    minutes: sum(counts.slice(WEEK_DAYS)),
    minutesWeekBefore: sum(counts.slice(0, WEEK_DAYS)),
  };
}

async function readQuizzes(db: Database, childId: string, { monday, earliest, span }: Week) {
  const firstMonday = monday.minus({ weeks: TREND_WEEKS - 1 });
  const mondays = Array.from({ length: TREND_WEEKS }, (_, weeks) => firstMonday.plus({ weeks }));
  const quizzes = await quizzesIn(db, childId, { ...span, start: firstMonday.toJSDate() });
  const takenIn = (week: Span) => quizzes.filter(({ at }) => isWithin(week, at));
  return {
    taken: takenIn(span),
    trend: mondays
      .filter((each) => each >= earliest)
      .map((each) => ({ week: dateText(each), average: percentRight(takenIn(weekFrom(each))) })),
  };
}

const weekView = ({ monday, earliest, weeksAgo }: Week): Dashboard['week'] => ({
  weeksAgo,
  first: dateText(monday),
  last: dateText(monday.endOf('week')),
  previous: monday > earliest ? dateText(monday.minus({ weeks: 1 })) : null,
  next: weeksAgo === 0 ? null : dateText(monday.plus({ weeks: 1 })),
});

/** Every query is bounded by the week, so a long history costs no more than a short one. */
export async function readDashboard(store: Store, child: Learner, day?: string): Promise<Dashboard> {
  const { db, clock } = store;
  const week = chooseWeek(child, clock.now(), day);
  const { span, today } = week;
  const [{ dayStarts, ...minutes }, quizzes, lessonsCompleted, conversations, findings, weakPoints] = await Promise.all(
    [
      readMinutes(db, child.id, week),
      readQuizzes(db, child.id, week),
      countCompleted(db, child.id, span),
      conversationsIn(db, child.id, span),
      findingsIn(db, child.id, span),
      readWeakPoints(store, child, span),
    ],
  );
  const weakIds = weakPoints.map(({ id }) => id);
  return {
    ...minutes,
    week: weekView(week),
    today: dateText(today),
    lessonsCompleted,
    quizAverage: percentRight(quizzes.taken),
    quizTrend: quizzes.trend,
    weakPoints,
    mastered: await readBreakthroughs(db, child, span, findings),
    hardMoments: conversations.flatMap((each) => hardMomentsIn(each, child, span, findings)).sort(newestFirst),
    tonight: week.weeksAgo === 0 ? questionForTonight(weakIds, findings, child.language, today.ordinal) : null,
    work: [
      ...quizzes.taken.map((quiz) => quizWork(quiz, child)),
      ...exerciseWork(findings, child, dayStarts),
      ...conversations.flatMap((each) => conversationWork(each, child, span)),
    ].sort(newestFirst),
  };
}
