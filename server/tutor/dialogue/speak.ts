import type { AskModel } from '@/server/tutor/mode';
import { NEEDS_NEUTRAL_PROMPT } from '@/server/tutor/safety';
import { say } from '@/shared/language';
import { advance, isInEnglish } from './advance';
import { isPrivateTurn, type Heard } from './listen';
import { INSTRUCTIONS, ModelReply, promptFor } from './prompt';
import { joined, react } from './react';
import { faultIn, withModelsHearing } from './review';
import type { DialogueState } from './state';

interface Spoken {
  next: DialogueState;
  /** Why the model's words were not used. */
  replaced?: string;
}

const REQUEST = { instructions: INSTRUCTIONS, reply: ModelReply, maxTokens: 240, temperature: 0.5 };

/** Stays in role, unlike the lesson's neutral prompts. */
const NEUTRAL_PROMPT = say('我们继续吧。', "Let's go on.");

function replacing(state: DialogueState, heard: Heard, replaced: string): Spoken {
  const neutral = NEEDS_NEUTRAL_PROMPT.includes(replaced) ? NEUTRAL_PROMPT : undefined;
  return { replaced, next: advance(state, heard, joined(react(state, heard), neutral)) };
}

/** The model words the partner's reaction, and the script leads on from it. Null when the model is down. */
export async function speak(
  state: DialogueState,
  heard: Heard,
  nickname: string,
  ask: AskModel,
): Promise<Spoken | null> {
  const isForModel = (isInEnglish(heard) || heard.kind === 'chinese') && !isPrivateTurn(state, heard);
  if (!isForModel) return { next: advance(state, heard) };
  const result = await ask({ ...REQUEST, input: promptFor(state, heard, nickname) });
  if (result.kind === 'down') return null;
  if (result.kind === 'unasked') return { next: advance(state, heard) };
  if (result.kind !== 'reply') return replacing(state, heard, result.kind);

  const { reply } = result;
  const draft = react(state, heard).en;
  const fuller = withModelsHearing(state, heard, reply);
  if (reply.say === draft) return { next: advance(state, fuller) };
  const fault = faultIn(state, heard, reply, draft);
  return fault ? replacing(state, fuller, fault) : { next: advance(state, fuller, say(reply.chinese, reply.say)) };
}
