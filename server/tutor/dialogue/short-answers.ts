import { say } from '@/shared/language';
import type { Advice } from './state';

/** The yes and the no that go with the opening words of a question. */
const SHORT_ANSWERS: Record<string, [yes: string, no: string]> = {
  'do you': ['Yes, I do.', "No, I don't."],
  'can you': ['Yes, I can.', "No, I can't."],
  'are you': ['Yes, I am.', "No, I'm not."],
  'is it': ['Yes, it is.', "No, it isn't."],
  'did you': ['Yes, I did.', "No, I didn't."],
};

export const YES_AND_NO = [...Object.values(SHORT_ANSWERS), ['Yes, please.', 'No, thank you.']];

const QUESTION_OPENING = /(?:^|[.!] )(\w+ \w+)[^.!?]*\?$/;
const SHORT_ANSWER = /^(?:yes|no) (?:i (?:do|can|am|did)|it is)(?: not)?$|^yes i like$/;

const normalizeAnswer = (text: string) =>
  text
    .toLowerCase()
    .replace(/can't|cannot/, 'can not')
    .replace("n't", ' not')
    .replace("'m", ' am')
    .replace("'s", ' is')
    .replace(/\W+/g, ' ')
    .trim();

/** Corrects a short answer that does not agree with `question`, such as "Yes, I am" to "Do you swim?". */
export function fixShortAnswer(question: string, said: string): Advice | undefined {
  const opening = QUESTION_OPENING.exec(question)?.[1] ?? '';
  const given = normalizeAnswer(said);
  const expected = SHORT_ANSWERS[opening.toLowerCase()]?.[given.startsWith('yes') ? 0 : 1];
  if (!expected || !SHORT_ANSWER.test(given) || given === normalizeAnswer(expected)) return undefined;
  return { tip: say(`${opening} …? 要这样回答。`, `This is how to answer "${opening} …?"`), said, sentence: expected };
}
