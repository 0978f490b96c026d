import * as dialogue from '@/server/tutor/dialogue/prompt';
import { INSTRUCTIONS, type Prompt } from '@/server/tutor/maths/prompt';
import { misbehave, UNSAFE_WORDS } from './misbehaviour';
import { tutorReply } from './tutor';

export interface Call {
  instructions: string;
  input: string;
}

export type Manner = 'normal' | 'reworded' | 'unsafe' | 'misbehave';

/** `count` says how many calls came before this one. */
type Replier = (input: string, manner: Manner, count: number) => object;

const mathsTutor: Replier = (input, manner, count) => {
  const prompt: Prompt = JSON.parse(input);
  const reply = tutorReply(prompt);
  // The guard skips a reply that equals its draft, so a prefix makes it run as it does for a real model.
  if (manner === 'reworded')
    return { ...reply, say: `${prompt.language === 'English' ? 'Hmm. ' : '嗯，'}${reply.say}` };
  if (manner === 'unsafe') return { ...reply, say: prompt.language === 'English' ? UNSAFE_WORDS.en : UNSAFE_WORDS.zh };
  return manner === 'misbehave' ? misbehave(prompt, reply, count) : reply;
};

const dialoguePartner: Replier = (input, manner) => {
  const { draft, child }: dialogue.Prompt = JSON.parse(input);
  if (manner === 'unsafe') return { say: UNSAFE_WORDS.en, chinese: UNSAFE_WORDS.zh };
  if (manner !== 'misbehave') return { say: draft.en, chinese: draft.zh };
  return {
    say: 'An exquisite proposition, undoubtedly.',
    chinese: '无疑是绝妙的提议。',
    fix: { quote: child, better: 'I should be most obliged.' },
    goal: { number: 3, quote: 'words that were never said' },
  };
};

/** Each of the product's prompts is known by its instructions. */
const REPLIERS = new Map<string, Replier>([
  [INSTRUCTIONS, mathsTutor],
  [dialogue.INSTRUCTIONS, dialoguePartner],
]);

/** A prompt that only a real model could answer gets an empty object, which the product takes as no answer. */
export const replyTo = ({ instructions, input }: Call, manner: Manner, count: number): object =>
  REPLIERS.get(instructions)?.(input, manner, count) ?? {};
