import { isUnsafe } from '@/server/guard';
import type { AskModel } from '@/server/tutor/mode';
import { NEEDS_NEUTRAL_PROMPT, NEUTRAL_PROMPTS } from '@/server/tutor/safety';
import type { TurnVerdict } from '@/shared/contracts/tutor';
import { readIntent } from '@/shared/marking';
import { INSTRUCTIONS, ModelReply, promptFor, type Situation } from './prompt';
import { faultIn } from './review';
import { decide } from './rules/decide';
import type { Decision, Move } from './rules/move';
import { line } from './wording/phrasing';

interface Spoken {
  move: Move;
  verdict: TurnVerdict;
  messages: string[];
  /** Why the model's words were not used. */
  replaced?: string;
  /** The child's words, unless showing them to the model again could get every later call blocked too. */
  remembered?: string;
}

const MAX_TOKENS = 300;
const TEMPERATURE = 0.5;
const SHORTEST_QUOTE = 4;

function saying(move: Move, { decision, words }: Situation, say = move.say, verdict = decision.verdict): Spoken {
  const remembered = move.id === 'care' || isUnsafe(words) ? undefined : words;
  return { move, verdict, remembered, messages: [say, ...move.after].filter(Boolean) };
}

/** The authored wording follows the neutral re-prompt too, so that a blocked reply costs the child no hint. */
function replacing(authored: Spoken, replaced: string): Spoken {
  if (!NEEDS_NEUTRAL_PROMPT.includes(replaced)) return { ...authored, replaced };
  const messages = [line(authored.move.state, NEUTRAL_PROMPTS), ...authored.messages];
  return { ...authored, replaced, messages, remembered: undefined };
}

/** Where code could make nothing of the words and the model quotes an answer from them, code marks the quote. */
function markQuote({ state, turn, decision }: Situation, { heard, answer }: ModelReply): Decision | null {
  const wasUnplaced = decision.verdict === 'none' && state.waitingFor === 'answer' && decision.moves.length > 1;
  if (!answer || heard !== 'answer' || !wasUnplaced || readIntent(turn.text) === 'question') return null;
  const [before, after] = turn.text.split(answer);
  if (after === undefined || /[\d./]$/.test(before ?? '') || /^[./]?\d/.test(after)) return null;
  const marked = decide(state, { ...turn, text: answer });
  return marked.verdict === 'none' ? null : marked;
}

/** A key idea counts when a cue showed it, or when the model quotes words that the child really said. */
function isAllowed({ needsIdeas = [] }: Move, { decision, words }: Situation, { ideas }: ModelReply): boolean {
  const quoted = ideas.filter(({ quote }) => quote.length >= SHORTEST_QUOTE && words.includes(quote));
  const shown = [...(decision.moves[0].needsIdeas ?? []), ...quoted.map(({ idea }) => idea - 1)];
  return needsIdeas.every((idea) => shown.includes(idea));
}

function verdictOf({ id, needsIdeas = [] }: Move, { verdict }: Decision): TurnVerdict {
  if (needsIdeas.length === 0) return verdict;
  return id === 'accept' ? 'right' : 'partial';
}

function guarded(situation: Situation, reply: ModelReply): Spoken {
  const { decision } = situation;
  const move = decision.moves.find((offered) => offered.id === reply.move && isAllowed(offered, situation, reply));
  if (!move) return replacing(saying(decision.moves[0], situation), isUnsafe(reply.say) ? 'unsafe' : 'moveNotAllowed');
  if (move.isFixed) return saying(move, situation);

  const verdict = verdictOf(move, decision);
  const fault = faultIn({ ...situation, say: reply.say, move, verdict });
  return fault
    ? replacing(saying(move, situation, move.say, verdict), fault)
    : saying(move, situation, reply.say, verdict);
}

/** Has the model choose among the allowed moves and word one. Null when the model is down. */
export async function speak(situation: Situation, ask: AskModel): Promise<Spoken | null> {
  const [likeliest] = situation.decision.moves;
  if (likeliest.isFixed) return saying(likeliest, situation);

  const request = {
    instructions: INSTRUCTIONS,
    input: promptFor(situation),
    maxTokens: MAX_TOKENS,
    temperature: TEMPERATURE,
  };
  const result = await ask({ ...request, reply: ModelReply });
  if (result.kind === 'down') return null;
  if (result.kind === 'unasked') return saying(likeliest, situation);
  if (result.kind !== 'reply') return replacing(saying(likeliest, situation), result.kind);

  const decision = markQuote(situation, result.reply);
  return decision ? speak({ ...situation, decision }, ask) : guarded(situation, result.reply);
}
