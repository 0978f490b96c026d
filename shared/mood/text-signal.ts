import type { MoodSignal } from '@/shared/enums';
import { matchesOf, plainText } from '@/shared/plain-text';
import { BOREDOM } from './boredom';
import { FRUSTRATION } from './frustration';

/** Read on the words just before a cue: 一点也不难, "not that hard", "I won't give up". */
const NEGATION =
  /(?:(?<!是)不是?|没有?|别|不会|不要|(?<!能)不能|不想)(?:觉得|感到|想象中?的|想的|算|怕|再|那么|这么|怎么|很|太|特别|我|这题|它)*$|\b(?:not|never|no longer|(?:is|was|are|ai|do|does|did|wo)nt)(?: (?:think|find|feel|get|want to|going to|gonna|even|that|so|too|very|really|as|at all|it|its|this|is|im|i am))* $/;
/** 这不是太简单了吗 denies nothing. */
const RHETORICAL = /(?<![也并倒])不是.*[吗嘛]|^isnt (?:this|it|that)/;
/** Read on the words just after one: 难不倒我, "hard but I did it". */
const OVERCOME =
  /^不[倒难]|^.{0,12}(?:(?:但是?|不过|可是?|现在)我?(?:已经|还是|终于|都)?(?:会了|懂了|明白了|[做算]出来了|[做算]对了|不怕|喜欢)|but (?:now )?i (?:did|got|get|like|love|solved) it|but (?:its )?fun|now i (?:get it|understand))/;

/** Children stretch words ("sooo haaard") and drop apostrophes. */
export const normaliseMoodText = (text: string) =>
  plainText(text)
    .toLowerCase()
    .replace(/'/g, '')
    .replace(/\bto{3,}\b/g, 'too')
    .replace(/([a-z])\1{2,}/g, '$1')
    .replace(/\b(?:can ?not)\b/g, 'cant')
    .replace(/\b(do|does|did) not\b/g, '$1nt')
    .replace(/\bi am\b/g, 'im')
    .replace(/\bwanna\b/g, 'want to')
    .replace(/\bgonna\b/g, 'going to')
    .replace(/\bmy self\b/g, 'myself');

const says = (words: string, cues: RegExp) =>
  matchesOf(words, cues).some(
    ({ 0: cue, index }) =>
      (RHETORICAL.test(words) || !NEGATION.test(words.slice(Math.max(0, index - 40), index))) &&
      !OVERCOME.test(words.slice(index + cue.length)),
  );

export function readTextSignal(text: string): MoodSignal {
  const words = normaliseMoodText(text);
  if (says(words, FRUSTRATION)) return 'frustrated';
  return says(words, BOREDOM) ? 'bored' : 'ok';
}
