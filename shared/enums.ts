export const SUBJECTS = ['maths', 'english'] as const;
export type Subject = (typeof SUBJECTS)[number];

export const GRADES = [1, 2, 3, 4, 5, 6] as const;
export type Grade = (typeof GRADES)[number];

/** Before this grade, a division that is not exact leaves a remainder. */
export const FIRST_GRADE_WITH_DECIMAL_QUOTIENTS = 5;

export const TERMS = ['autumn', 'spring'] as const;
export type Term = (typeof TERMS)[number];

export const AVATARS = ['panda', 'fox', 'rabbit', 'tiger', 'frog', 'penguin'] as const;
export type Avatar = (typeof AVATARS)[number];

export const SUBSCRIPTION_STATUSES = ['none', 'active', 'expired'] as const;
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

export const COURSE_KINDS = ['sync', 'topic', 'holiday'] as const;
export type CourseKind = (typeof COURSE_KINDS)[number];

export const LESSON_STATUSES = ['locked', 'available', 'inProgress', 'completed'] as const;
export type LessonStatus = (typeof LESSON_STATUSES)[number];

export const LESSON_PARTS = ['warmUp', 'explore', 'explain', 'practise', 'newType', 'summary'] as const;
export type LessonPart = (typeof LESSON_PARTS)[number];

export const TUTOR_MODES = ['mathsLesson', 'englishDialogue'] as const;
export type TutorMode = (typeof TUTOR_MODES)[number];

export const MOOD_SIGNALS = ['ok', 'frustrated', 'bored'] as const;
export type MoodSignal = (typeof MOOD_SIGNALS)[number];

/** "form" is the right value in the wrong form, and "none" is not an answer. Only "wrong" uses an attempt. */
export const VERDICTS = ['right', 'wrong', 'form', 'none'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const MASTERY_LEVELS = ['mastered', 'shaky', 'weak'] as const;
export type MasteryLevel = (typeof MASTERY_LEVELS)[number];

/** How a question went: right unaided, right with help, or not right. */
export const OUTCOMES = ['alone', 'helped', 'missed'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const EVIDENCE_SOURCES = ['lesson', 'quiz', 'paper'] as const;
export type EvidenceSource = (typeof EVIDENCE_SOURCES)[number];

export const ERROR_TYPES = [
  'calculation',
  'concept',
  'method',
  'misread',
  'notation',
  'spelling',
  'vocabulary',
  'grammar',
  'unanswered',
] as const;
export type ErrorType = (typeof ERROR_TYPES)[number];

export const PAPER_STATUSES = ['uploading', 'queued', 'analysing', 'done', 'failed'] as const;
export type PaperStatus = (typeof PAPER_STATUSES)[number];

/** "unanswered" is a paper with nothing written on it, and "unavailable" a fault of ours. */
export const PAPER_ERRORS = ['unreadable', 'unanswered', 'timeout', 'unavailable'] as const;
export type PaperError = (typeof PAPER_ERRORS)[number];
