import { z } from 'zod';
import type { AnswerInput } from '@/shared/answer';
import { LESSON_PARTS, MASTERY_LEVELS, MOOD_SIGNALS, TUTOR_MODES, VERDICTS } from '@/shared/enums';
import type { Figure } from '@/shared/figures';
import { LIMITS } from '@/shared/limits';
import { DialogueScene, DialogueSummary } from './dialogue';

/** POST /tutor/sessions */
export const SessionRequest = z.object({
  childId: z.uuid(),
  mode: z.enum(TUTOR_MODES),
  lessonId: z.string().max(128).optional(),
  scenario: z.string().max(128).optional(),
});
export type SessionRequest = z.infer<typeof SessionRequest>;

/** POST /tutor/practice. The weakest point comes first. */
export const PracticeRequest = z.object({
  childId: z.uuid(),
  points: z
    .array(z.object({ knowledgePointId: z.string().max(128), misconceptionId: z.string().max(128).optional() }))
    .min(1)
    .max(LIMITS.practicePoints),
});
export type PracticeRequest = z.infer<typeof PracticeRequest>;

/** "partial" is true but not finished: a middle value, or a step of another route. */
const TurnVerdict = z.enum([...VERDICTS, 'partial']);
export type TurnVerdict = z.infer<typeof TurnVerdict>;

const TurnAction = z.enum(['hint', 'repeat', 'idle', 'stillThinking', 'continue', 'skip', 'rested']);

export const TutorMessage = z.object({
  id: z.uuid(),
  role: z.enum(['tutor', 'child']),
  /** Empty when the child's `action` has no words, as for 'idle' and 'continue'. The chat hides such a message. */
  text: z.string(),
  action: TurnAction.nullish(),
  feedback: z.string().nullable(),
  verdict: TurnVerdict.nullable(),
  moodSignal: z.enum(MOOD_SIGNALS).nullable(),
  createdAt: z.iso.datetime(),
});
export type TutorMessage = z.infer<typeof TutorMessage>;

export const Board = z.object({
  problemId: z.string(),
  prompt: z.string(),
  figure: z.custom<Figure>().nullable(),
  lights: z.array(z.string()),
  /** The working written so far. */
  lines: z.array(z.string()),
});
export type Board = z.infer<typeof Board>;

export const MoodStrip = z.object({ tone: z.enum(['encourage', 'challenge', 'comeback', 'care']), text: z.string() });
export type MoodStrip = z.infer<typeof MoodStrip>;

/** What the tutor is waiting for. `key` changes with each new question. */
export const Awaiting = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('answer'), key: z.string(), input: z.custom<AnswerInput>(), handsOn: z.boolean() }),
  z.object({ kind: z.literal('explanation'), key: z.string() }),
  /** The finished working stays on the board until the child sends "continue". */
  z.object({ kind: z.literal('continue'), key: z.string() }),
]);
export type Awaiting = z.infer<typeof Awaiting>;

const Standing = z.object({ level: z.enum(MASTERY_LEVELS), right: z.int(), total: z.int() });

export const LessonSummary = z.object({
  alone: z.int(),
  withHelp: z.int(),
  /** Things this child did, taken from the lesson's record. */
  highlights: z.array(z.string()),
  bigIdeas: z.array(z.string()),
  points: z.array(
    z.object({ id: z.string(), name: z.string(), before: Standing.nullable(), after: Standing.nullable() }),
  ),
});
export type LessonSummary = z.infer<typeof LessonSummary>;

/** POST /tutor/sessions/:id/end: the summary of the session's mode. */
export const SessionSummary = z.union([LessonSummary, DialogueSummary]);
export type SessionSummary = z.infer<typeof SessionSummary>;

/** Everything on the lesson screen besides the chat. */
export const LessonStage = z.object({
  part: z.enum(LESSON_PARTS),
  /** How full each segment of the progress bar is, from 0 to 1: a lesson's five parts, or a practice's problems. */
  progress: z.array(z.number()),
  board: Board.nullable(),
  awaiting: Awaiting.nullable(),
  mood: MoodStrip.nullable(),
  wrongInARow: z.int(),
  /** Silence gets one nudge a step. */
  wasNudged: z.boolean(),
  offer: z.enum(['stillThinking', 'break']).nullable(),
  summary: LessonSummary.nullable(),
});
export type LessonStage = z.infer<typeof LessonStage>;

/** POST /tutor/sessions/:id/messages */
export const ChildTurn = z.object({
  id: z.uuid(),
  text: z.string().max(LIMITS.messageLength),
  moodSignal: z.enum(MOOD_SIGNALS).nullish(),
  /** Set when a button or the idle timer spoke. `text` is then the button's words, or empty. */
  action: TurnAction.optional(),
  /** The `key` of what the phone shows as awaited. If another phone has moved on, the turn is refused as a conflict. */
  answering: z.string().max(64).optional(),
});
export type ChildTurn = z.infer<typeof ChildTurn>;

export const TurnEvent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('verdict'), verdict: TurnVerdict, board: Board.nullable(), mood: MoodStrip.nullable() }),
  /** The tutor's new messages. The verdict differs from the first only when the model heard more than code did. */
  z.object({
    type: z.literal('reply'),
    verdict: TurnVerdict,
    messages: z.array(TutorMessage),
    stage: LessonStage.nullable(),
    scene: DialogueScene.optional(),
  }),
  z.object({ type: z.literal('resting') }),
]);
export type TurnEvent = z.infer<typeof TurnEvent>;

export const TutorSession = z.object({
  id: z.uuid(),
  childId: z.uuid(),
  /** Null for practice, which belongs to no lesson. */
  lessonId: z.string().nullable(),
  mode: z.enum(TUTOR_MODES),
  scenario: z.string().nullable(),
  title: z.string(),
  turns: z.int(),
  lastMessageIndex: z.int(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime().nullable(),
  messages: z.array(TutorMessage),
  stage: LessonStage.nullable(),
  /** A dialogue has this instead of a stage. */
  scene: DialogueScene.optional(),
  /** A stored turn that the tutor has yet to answer. Sending it again finishes it. */
  unfinishedTurn: ChildTurn.nullable(),
});
export type TutorSession = z.infer<typeof TutorSession>;

/** POST /tutor/sessions/:id/reports */
export const ReplyReport = z.object({ messageId: z.uuid(), reason: z.enum(['wrong', 'unkind', 'confusing']) });
export type ReplyReport = z.infer<typeof ReplyReport>;
