import { z } from 'zod';

/** A sentence to learn from. `said` is the child's own where this mends it, and null where it is only offered. */
export const Suggestion = z.object({ tip: z.string(), said: z.string().nullable(), sentence: z.string() });
export type Suggestion = z.infer<typeof Suggestion>;

/** What goes with one of the partner's messages. The praise and the suggestion are for the turn before it. */
export const LineNotes = z.object({
  chinese: z.string(),
  praise: z.string().nullable(),
  suggestion: Suggestion.nullable(),
});
export type LineNotes = z.infer<typeof LineNotes>;

const Goal = z.object({ text: z.string(), isReached: z.boolean() });

export const DialogueSummary = z.object({
  feedback: z.string(),
  turns: z.int(),
  /** Different English words that the child used. */
  wordCount: z.int(),
  goals: z.array(Goal),
  bestLines: z.array(z.string()),
  toPractise: z.array(Suggestion),
});
export type DialogueSummary = z.infer<typeof DialogueSummary>;

/** Everything on the dialogue screen besides the messages. */
export const DialogueScene = z.object({
  partner: z.string(),
  role: z.string(),
  mission: z.string(),
  picture: z.string(),
  goals: z.array(Goal),
  turns: z.int(),
  /** One for each of the partner's messages, in order. */
  notes: z.array(LineNotes),
  help: z.object({ starter: z.string(), answer: z.string(), chinese: z.string() }).nullable(),
  wasNudged: z.boolean(),
  /** The child's last words told of harm. */
  needsCare: z.boolean(),
  summary: DialogueSummary.nullable(),
});
export type DialogueScene = z.infer<typeof DialogueScene>;

/** GET /children/:id/scenarios */
export const ScenarioCard = z.object({
  id: z.string(),
  title: z.string(),
  mission: z.string(),
  picture: z.string(),
  isCurrent: z.boolean(),
  lastPlay: z.object({ turns: z.int(), goalsReached: z.int(), isOver: z.boolean() }).nullable(),
});
export type ScenarioCard = z.infer<typeof ScenarioCard>;
