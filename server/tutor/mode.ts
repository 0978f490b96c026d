import type { SessionRow } from '@/drizzle/schema/tutor';
import type { ModelRequest, ModelResult } from '@/server/adapters/language-model';
import type { Learner } from '@/server/children/queries';
import type { NewEvidence } from '@/server/evidence/queries';
import type { Services, Store } from '@/server/services';
import type { DialogueScene } from '@/shared/contracts/dialogue';
import type {
  ChildTurn,
  LessonStage,
  SessionRequest,
  SessionSummary,
  TurnEvent,
  TurnVerdict,
} from '@/shared/contracts/tutor';
import type { MoodSignal } from '@/shared/enums';

/** What a child sent. `at` is when it first arrived, in milliseconds since 1970. */
export type Turn = Pick<ChildTurn, 'text' | 'action' | 'moodSignal'> & { at: number };

/** "unasked" means that the account has had its model calls for the day. */
export type Asked<Reply> = ModelResult<Reply> | { kind: 'unasked' };

/** The model, under the turn's deadline and the account's daily limit. */
export type AskModel = <Reply>(request: Omit<ModelRequest<Reply>, 'signal'>) => Promise<Asked<Reply>>;

export interface Speech {
  conversation: Conversation;
  messages: { text: string; feedback?: string }[];
}

export interface Response extends Speech {
  verdict: TurnVerdict;
  moodSignal: MoodSignal;
  /** The child spoke of harm or danger, which is flagged for the parent. */
  needsCare: boolean;
  /** Why the guard replaced the model's words, for the log. */
  replaced?: string;
}

export interface Hearing extends Omit<Extract<TurnEvent, { type: 'verdict' }>, 'type'> {
  moodSignal: MoodSignal;
  /** Null when the model is down. */
  respond(ask: AskModel, now: () => number): Promise<Response | null>;
}

/** A session at one moment. It never changes: each step gives a new one. */
export interface Conversation {
  /** Stored as JSON, and given back to `load`. */
  state: unknown;
  isOver: boolean;
  /** Set where not every message of the child's counts as a turn. */
  turns?: number;
  stage(): LessonStage | null;
  scene?(): DialogueScene;
  /** Quick and pure, because an unanswered turn is heard again when it is sent again. */
  hear(turn: Turn): Hearing;
  summary(): SessionSummary;
  ended(): Conversation;
  /** Splits off the evidence that is not stored yet. Both parts are saved in one statement. */
  extractEvidence?(session: SessionRow, createdAt: Date): { conversation: Conversation; evidenceRows: NewEvidence[] };
  /** Set when the final state depends on database queries. It runs in the transaction that saves the session. */
  record?(store: Store, session: SessionRow): Promise<Conversation>;
}

/** Something that a child may open, once the locks have been checked. */
export interface Topic extends Pick<SessionRow, 'mode' | 'lessonId' | 'scenario' | 'title'> {
  resumeKey: string;
  begin(): Promise<Speech>;
  /** Whether a session that has reached its end is shown again, until something retires it. */
  resumesAtEnd: boolean;
}

/** What a kind of tutoring brings. Storing, resuming, repeats, deadlines and limits are the same for all. */
export interface Mode {
  /** Throws when the child may not open it. */
  topic(services: Services, child: Learner, request: SessionRequest): Promise<Topic>;
  /** Null for a state of another version. */
  load(state: unknown, child: Pick<Learner, 'language' | 'nickname'>): Conversation | null;
}
