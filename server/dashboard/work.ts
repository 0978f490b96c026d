import { findLesson } from '@/content/catalogue';
import type { Learner } from '@/server/children/queries';
import type { HardMoment, Work } from '@/shared/contracts/dashboard';
import { groupsOf } from '@/shared/lists';
import { boutsIn, dropRepeatedBouts } from './frustration';
import type { PastConversation, TakenQuiz, WeekFinding } from './queries';
import { tallyOf } from './tallies';
import { isWithin, localTime, type Span } from './week';

/** An English item's id starts with its lesson's. */
export const englishLessonOf = ({ problemId }: WeekFinding) => problemId.replace(/\..*/, '');

/** An entry's `at` is truncated to the minute, so entries are sorted by `timestamp`. */
interface Timestamped {
  timestamp: Date;
}

export const newestFirst = (a: Timestamped, b: Timestamped) => b.timestamp.getTime() - a.timestamp.getTime();

const getTimeFields = (timestamp: Date, child: Learner) => ({ timestamp, at: localTime(timestamp, child) });

/** Null for a lesson that has since left its book. */
const titleOf = (lessonId: string, { language }: Learner) => findLesson(lessonId)?.lesson.title[language] ?? null;

/** A conversation stands in every week in which the child spoke, at their first words of that week. */
export function conversationWork(
  { id, mode, lessonId, title, turns }: PastConversation,
  child: Learner,
  span: Span,
): (Work & Timestamped)[] {
  const spoken = turns.filter(({ action, createdAt }) => action !== 'idle' && isWithin(span, createdAt));
  if (!spoken[0]) return [];
  // A dialogue's turns are never marked. In maths, a turn with the verdict 'none' is talk and not an answer.
  const isDialogue = mode === 'englishDialogue';
  const replyCount = spoken.filter(({ action, verdict }) => !action && (isDialogue || verdict !== 'none')).length;
  const work = { id, title: title[child.language], ...getTimeFields(spoken[0].createdAt, child), turns: replyCount };
  if (isDialogue) return [{ ...work, subject: 'english', kind: 'dialogue' }];
  return [{ ...work, subject: 'maths', kind: lessonId ? 'lesson' : 'practice' }];
}

export const quizWork = (quiz: TakenQuiz, child: Learner): Work & Timestamped => ({
  ...quiz,
  kind: 'quiz',
  title: titleOf(quiz.lessonId, child),
  ...getTimeFields(quiz.at, child),
});

/** One entry for each English unit and day. */
export function exerciseWork(findings: WeekFinding[], child: Learner, dayStarts: Date[]): (Work & Timestamped)[] {
  const keyOf = (finding: WeekFinding) =>
    `${englishLessonOf(finding)}/${dayStarts.findLastIndex((start) => start <= finding.createdAt)}`;
  const exercises = findings.filter(({ subject, source }) => subject === 'english' && source === 'lesson');
  return groupsOf(exercises, keyOf).map((group) => ({
    ...tallyOf(group),
    id: keyOf(group[0]),
    kind: 'exercises',
    subject: 'english',
    title: titleOf(englishLessonOf(group[0]), child),
    ...getTimeFields(group[0].createdAt, child),
  }));
}

/** A right step or a picked reason is not enough: only a solved problem leaves such a finding. */
const hasSolvedSince = (findings: WeekFinding[], sessionId: string, since: Date) =>
  findings.some(
    ({ sourceId, outcome, createdAt }) => sourceId === sessionId && outcome !== 'missed' && createdAt >= since,
  );

export const hardMomentsIn = (
  { id, title, turns }: PastConversation,
  child: Learner,
  span: Span,
  findings: WeekFinding[],
): (HardMoment & Timestamped)[] =>
  dropRepeatedBouts(boutsIn(turns).filter(({ turn }) => isWithin(span, turn.createdAt))).map(({ turn, ...bout }) => ({
    ...bout,
    recovered: hasSolvedSince(findings, id, turn.createdAt),
    sessionId: id,
    messageId: turn.id,
    said: turn.text,
    title: title[child.language],
    ...getTimeFields(turn.createdAt, child),
  }));
