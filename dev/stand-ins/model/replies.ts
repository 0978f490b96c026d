import { INSTRUCTIONS, type Prompt } from '@/server/tutor/maths/prompt';
import { misbehave, UNSAFE_WORDS } from './misbehaviour';
import { tutorReply } from './tutor';

export interface Call {
  instructions: string;
  input: string;
}

export type Manner = 'normal' | 'unsafe' | 'misbehave';

/** `count` says how many calls came before this one. */
type Replier = (input: string, manner: Manner, count: number) => object;

const mathsTutor: Replier = (input, manner, count) => {
  const prompt: Prompt = JSON.parse(input);
  const reply = tutorReply(prompt);
  if (manner === 'unsafe') return { ...reply, say: prompt.language === 'English' ? UNSAFE_WORDS.en : UNSAFE_WORDS.zh };
  return manner === 'misbehave' ? misbehave(prompt, reply, count) : reply;
};

/** Each of the product's prompts is known by its instructions. */
const REPLIERS = new Map<string, Replier>([[INSTRUCTIONS, mathsTutor]]);

/** A prompt that only a real model could answer gets an empty object, which the product takes as no answer. */
export const replyTo = ({ instructions, input }: Call, manner: Manner, count: number): object =>
  REPLIERS.get(instructions)?.(input, manner, count) ?? {};
