import { wordsAbove } from '@/content/dialogue/levels';
import { unknownWords } from '@/content/english/levels';
import { wordsIn } from '@/content/english/markup';
import { unfitReason } from '@/server/guard';
import { say } from '@/shared/language';
import type { Heard } from './listen';
import type { ModelReply } from './prompt';
import { goalsOf, scenarioOf, type Advice, type DialogueState } from './state';
import { IN_ENGLISH, isKnownRight } from './translate';

const LONGEST_LINE = 120;
const SHORTEST_SENTENCE = 3;
const GRAMMAR_WORD = /^(?:an?|am|is|are|to|do|does|at|in|on)$/;
const TRY_THIS = say('改一个词就更好了。', 'One word needs a change.');

const lowerWords = (text: string) => wordsIn(text.toLowerCase());
const isFormOf = (word: string, stem: string) => unknownWords(word, new Set([stem])).length === 0;

/** One word changes its ending, or one small word comes, goes or changes. Anything more is a matter of taste. */
function isGrammarChange(said: string, better: string): boolean {
  const [before, after] = [lowerWords(said), lowerWords(better)];
  while (before.length > 0 && before[0] === after[0]) [before, after].forEach((words) => words.shift());
  while (before.length > 0 && before.at(-1) === after.at(-1)) [before, after].forEach((words) => words.pop());
  const changed = [...before, ...after];
  if (changed.length === 0 || before.length > 1 || after.length > 1) return false;
  const [one = '', other = ''] = changed;
  return changed.every((word) => GRAMMAR_WORD.test(word)) || isFormOf(one, other) || isFormOf(other, one);
}

function checkedFix(state: DialogueState, { said }: Heard, { fix }: ModelReply): Advice | undefined {
  if (!fix || !said.includes(fix.quote) || wordsIn(said).length < SHORTEST_SENTENCE || isKnownRight(state, said))
    return undefined;
  const sentence = said.replace(fix.quote, () => fix.better);
  return isGrammarChange(said, sentence) && !unfitReason(sentence, 'en')
    ? { tip: TRY_THIS, said, sentence }
    : undefined;
}

function checkedEnglish({ english }: ModelReply): Advice | undefined {
  if (!english || english.length > LONGEST_LINE || english.includes('[') || unfitReason(english, 'en'))
    return undefined;
  return { tip: IN_ENGLISH, said: null, sentence: english };
}

/** What code heard, with whatever the model adds and can quote the child for. */
export function withModelsHearing(state: DialogueState, heard: Heard, reply: ModelReply): Heard {
  if (reply.care) return { kind: 'care', said: heard.said, answered: [] };
  if (heard.kind === 'chinese') return { ...heard, advice: checkedEnglish(reply) };
  const advice = heard.advice ?? checkedFix(state, heard, reply);
  const { number = 0, quote = '' } = reply.goal ?? {};
  const claimed = goalsOf(state)[number - 1];
  const counts = claimed && heard.kind === 'aside' && wordsIn(quote).length > 1 && heard.said.includes(quote);
  return counts ? { ...heard, advice, kind: 'answer', answered: [claimed.beat] } : { ...heard, advice };
}

/** Why the child must not see the model's reaction, or null if they may. */
export function faultIn(state: DialogueState, { said }: Heard, reply: ModelReply, draft: string): string | null {
  const unfit = unfitReason(reply.say, 'en') ?? unfitReason(reply.chinese, 'zh');
  if (unfit) return unfit;
  if (wordsIn(reply.say).length === 0 || !reply.chinese) return 'empty';
  if (Math.max(reply.say.length, reply.chinese.length) > LONGEST_LINE) return 'tooLong';
  if (/[?？]/.test(reply.say)) return 'changesTheAsking';
  if (reply.say.includes('[')) return 'markup';
  return wordsAbove(state.grade, reply.say, `${said} ${draft} ${scenarioOf(state).title.en}`).length > 0
    ? 'tooHard'
    : null;
}
