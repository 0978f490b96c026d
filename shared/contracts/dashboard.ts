import { z } from 'zod';
import { EVIDENCE_SOURCES, MASTERY_LEVELS, OUTCOMES, SUBJECTS } from '@/shared/enums';

/** On the family's clock, such as "2027-01-07T19:20". */
const localTime = z.iso.datetime({ local: true, precision: -1 });
const tally = { right: z.int(), total: z.int() };
const Standing = z.object({ ...tally, level: z.enum(MASTERY_LEVELS) });
const Point = z.object({ id: z.string(), name: z.string(), subject: z.enum(SUBJECTS) });

/** Any day of the week to show. Left out, it is this week. */
export const WeekChoice = z.object({ week: z.iso.date().optional() });

const WorkedProblem = z.object({
  question: z.string(),
  given: z.string().nullable(),
  outcome: z.enum(OUTCOMES),
  source: z.enum(EVIDENCE_SOURCES),
  at: localTime,
});
export type WorkedProblem = z.infer<typeof WorkedProblem>;

const EvidencedPoint = Point.extend(Standing.shape).extend({
  /** The very problems that `right` and `total` count, newest first. */
  problems: z.array(WorkedProblem),
  /** The commonest known cause among them. */
  misconception: z.object({ id: z.string(), name: z.string(), habit: z.string() }).nullable(),
  /** Where an English point is practised. A maths point gets a practice of its own. */
  lessonId: z.string().nullable(),
});
export type EvidencedPoint = z.infer<typeof EvidencedPoint>;

const Breakthrough = Point.extend({ before: Standing, after: Standing });
export type Breakthrough = z.infer<typeof Breakthrough>;

/** A run of frustration. It ends at the next right answer. `recovered` needs a problem solved afterwards. */
const HardMoment = z.object({
  sessionId: z.uuid(),
  messageId: z.uuid(),
  title: z.string(),
  at: localTime,
  cause: z.enum(['misses', 'silence', 'words']),
  said: z.string(),
  recovered: z.boolean(),
});
export type HardMoment = z.infer<typeof HardMoment>;

const work = { id: z.string(), subject: z.enum(SUBJECTS), title: z.string().nullable(), at: localTime };

/** A conversation's id is its tutor session's. */
const Work = z.discriminatedUnion('kind', [
  z.object({ ...work, kind: z.enum(['lesson', 'practice', 'dialogue']), turns: z.int() }),
  z.object({ ...work, ...tally, kind: z.enum(['quiz', 'exercises']) }),
]);
export type Work = z.infer<typeof Work>;

/** GET /children/:id/dashboard. A week runs from Monday to Sunday in the family's time zone. */
export const Dashboard = z.object({
  week: z.object({
    first: z.iso.date(),
    last: z.iso.date(),
    weeksAgo: z.int(),
    /** Null before the profile was made, and after today. */
    previous: z.iso.date().nullable(),
    next: z.iso.date().nullable(),
  }),
  today: z.iso.date(),
  days: z.array(z.object({ date: z.iso.date(), minutes: z.int() })),
  minutes: z.int(),
  minutesWeekBefore: z.int(),
  lessonsCompleted: z.int(),
  /** The percentage of quiz questions answered rightly, or null without a quiz. */
  quizAverage: z.int().nullable(),
  /** Up to six weeks, ending with this one. */
  quizTrend: z.array(z.object({ week: z.iso.date(), average: z.int().nullable() })),
  /** As they stood at the week's end, weakest first. */
  weakPoints: z.array(EvidencedPoint),
  mastered: z.array(Breakthrough),
  hardMoments: z.array(HardMoment),
  /** Only for this week. */
  tonight: z
    .object({ subject: z.enum(SUBJECTS), topic: z.string(), question: z.string(), answer: z.string() })
    .nullable(),
  /** Newest first. */
  work: z.array(Work),
});
export type Dashboard = z.infer<typeof Dashboard>;

/** GET /children/:id/care-flags: words of harm or danger that no parent has yet marked as read. */
export const CareFlag = z.object({
  id: z.uuid(),
  sessionId: z.uuid(),
  messageId: z.uuid(),
  text: z.string(),
  at: localTime,
});
export type CareFlag = z.infer<typeof CareFlag>;
