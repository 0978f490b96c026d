import { wordsAbove } from '@/content/dialogue/levels';
import type { Beat } from '@/content/dialogue/script';
import { thingIn } from '@/content/dialogue/things';
import { wordsIn } from '@/content/english/markup';
import { NAMES } from '@/content/english/names';
import { GRADES } from '@/shared/enums';
import { anyPhrase, pattern } from '@/shared/plain-text';
import { hasFrame, maskThings, matchFrame } from './match-frame';
import { beatsOf, currentBeat, type DialogueState } from './state';

export const TOP_GRADE = Math.max(...GRADES);
const NAMING = pattern('i')`\b(?:my name(?: is|'s) \S|call me \S)|(?:^|'m |am )${anyPhrase(NAMES)}\b`;
const NEGATIVE = /\b(?:no|nope|not|never)\b|n't\b/i;
const POSITIVE =
  /\b(?:yes|yeah|yep|ok|okay|sure|of course|good idea|a little|sometimes)\b|^(?:I (?:do|can|am|did)|it is|please)\W*$/i;
const FRIENDLY_NO = /\bno problem\b|\bwhy not\b/gi;
const QUESTION =
  /\?|\b(?:and|about) you\W*$|(?:^|[,.!] ?)(?:what|where|when|who|why|which|how|(?:do|did|can|may|are|is|were|was|have) (?:you|I|it|there))\b/i;
export const QUESTION_WORD = /\b(?:what|where|when|who|why|which|how)\b/i;
const INVERSION = /\b(?:do|did|can|may|are|is|were|was|have) (?:you|I|it|there) \w/i;
const MAX_BARE_NOUN_WORDS = 2;
const CLAUSE_BOUNDARY = /,(?! ?please)|[.!?]| but /i;
const PINYIN_NAME = /^(?:(?:[zcs]h|[b-df-hj-np-tw-z])[aeiou]{1,3}(?:ng?)? ?){2,3}\W*$/i;
const ADJECTIVE_SHAPE = /^[a-z]+(?:ed|(?<![aeioung][bdjlmnpqtxy])ing|y|ful|ous|some)$/;

export const isQuestion = (text: string) => QUESTION.test(text);

/** Without the clauses that deny something: "I don't like cats, I like dogs" names dogs. */
export const affirmed = (text: string) =>
  text
    .split(CLAUSE_BOUNDARY)
    .filter((clause) => !NEGATIVE.test(clause.replace(/^no (?=I\b)/i, '')))
    .join(',');

export const saysNo = (text: string) => !/^yes\b/i.test(text) && NEGATIVE.test(text.replace(FRIENDLY_NO, ''));

const hasCue = (text: string) => (cue: RegExp) => cue.test(affirmed(text)) || NEGATIVE.test(cue.exec(text)?.[0] ?? '');

/** "I like dogs" is a yes to "Do you like dogs?" */
function repeatsQuestion({ line }: Beat, text: string): boolean {
  const lastWord = wordsIn(line.en.toLowerCase()).at(-1) ?? '';
  return !isQuestion(text) && wordsIn(text.toLowerCase()).includes(lastWord);
}

/** "I like it very much" is a yes to "Do you like ice cream?" */
function repeatsVerb({ line }: Beat, text: string): boolean {
  const verb = /^I (?:really )?(\w+)(?: it| them| one)?(?: very much| too)?\W*$/i.exec(text)?.[1]?.toLowerCase();
  return verb !== undefined && line.en.includes(`you ${verb.replace('love', 'like')} `);
}

function givesName(text: string): boolean {
  const [, introduced] = /\bI(?:'m| am) (\w+)/i.exec(text) ?? /^([A-Z][a-z]+)(?: [A-Z][a-z]+)?\W*$/.exec(text) ?? [];
  const candidate = introduced ?? (PINYIN_NAME.test(text) ? text : '');
  return NAMING.test(text) || wordsAbove(TOP_GRADE, candidate).length > 0;
}

/** Stricter than `givesName`: out of turn, a lone word or "I am sleepy" is not taken for a name. */
function introducesSelf(text: string): boolean {
  const complements = text.match(/(?<=\bI(?:'m| am) )[a-z]+/gi) ?? [];
  const isName = (word: string) =>
    NAMING.test(word) || (wordsAbove(TOP_GRADE, word).length > 0 && !ADJECTIVE_SHAPE.test(word));
  return /\b(?:my name(?: is|'s)?|call me) \S/i.test(text) || complements.some(isName);
}

/** A negative clause counts only where the frame itself is negative, as in "I can't find my book". */
function fitsFrame(beat: Beat, text: string): boolean {
  return text.split(CLAUSE_BOUNDARY).some((clause) => {
    const match = matchFrame(beat, clause);
    return match !== undefined && (affirmed(clause) !== '' || NEGATIVE.test(match));
  });
}

/** Also finds an unpunctuated question after other words, and Chinese word order: "you when go home". */
const containsQuestion = (text: string) => isQuestion(text) || QUESTION_WORD.test(text) || INVERSION.test(text);

function namesThing({ slot, goal }: Beat, text: string): boolean {
  const kind = slot?.thing.kind ?? '';
  return goal ? maskThings(text, kind).includes('~') : thingIn(text, kind) !== undefined;
}

function answers(beat: Beat, text: string): boolean {
  if (fitsFrame(beat, text)) return true;
  switch (beat.expects) {
    case 'thing':
      return namesThing(beat, affirmed(text)) && !/^(?:how|what|where|do you)\b/i.test(text);
    case 'yesOrNo':
      return (
        saysNo(text) ||
        POSITIVE.test(text.replace(FRIENDLY_NO, 'yes')) ||
        repeatsQuestion(beat, text) ||
        repeatsVerb(beat, text)
      );
    case 'name':
      return givesName(text);
    case 'question':
      return containsQuestion(text) && beat.cues.slice(0, wordsIn(text).length > 3 ? undefined : 1).every(hasCue(text));
    default:
      return beat.cues.every(hasCue(text));
  }
}

/** Whether `text` answers `beat` in words that could belong to no other beat. */
function answersExplicitly(beat: Beat, text: string): boolean {
  const { expects, cues, goal } = beat;
  if (hasFrame(beat)) return fitsFrame(beat, text);
  if (expects === 'question') return containsQuestion(text) && cues.every(hasCue(text));
  if (expects === 'name') return introducesSelf(text);
  return expects === 'courtesy' && goal !== undefined && answers(beat, text);
}

/** A bare noun such as "my schoolbag" answers a goal out of turn if no other beat asks for that kind of thing. */
function findBeatForBareNoun(state: DialogueState, text: string): Beat | undefined {
  if (wordsIn(text).length > MAX_BARE_NOUN_WORDS || answers(currentBeat(state), text)) return undefined;
  const candidates = beatsOf(state).filter((beat) => beat.expects === 'thing' && answers(beat, text));
  return candidates.length === 1 && candidates[0]?.goal ? candidates[0] : undefined;
}

function findOutOfTurnBeats(state: DialogueState, text: string): Beat[] {
  const current = currentBeat(state);
  // Fruit is also food, but fruit that was asked for as fruit orders no dish.
  const namesRequestedFruit = current.slot?.thing.kind === 'fruit' && answers(current, text);
  const bareNounBeat = findBeatForBareNoun(state, text);
  return beatsOf(state).filter((beat, index) => {
    if (beat === current || (namesRequestedFruit && beat.slot?.thing.kind === 'food')) return false;
    const isPending = beat.goal ? !state.reached.includes(index) : state.ahead.includes(index);
    return (isPending || beat.expects === 'question') && (beat === bareNounBeat || answersExplicitly(beat, text));
  });
}

/** A clause that answers one of `others` is not also read loosely: "I get up at seven" gives no lunch time. */
function answersCurrentBeat(current: Beat, others: Beat[], text: string): boolean {
  const competing = others.filter(({ expects }) => expects !== 'courtesy');
  if (competing.length === 0 || current.expects === 'yesOrNo' || current.expects === 'courtesy')
    return answers(current, text);
  const freeClauses = text
    .split(CLAUSE_BOUNDARY)
    .filter((clause) => !competing.some((beat) => answersExplicitly(beat, clause)));
  return answersExplicitly(current, text) || answers(current, freeClauses.join(','));
}

export function findAnsweredBeats(state: DialogueState, text: string): Beat[] {
  const current = currentBeat(state);
  const others = findOutOfTurnBeats(state, text);
  const answered = answersCurrentBeat(current, others, text) ? [current, ...others] : others;
  const firstQuestion = answered.find(({ expects }) => expects === 'question');
  return answered.filter((beat) => beat.expects !== 'question' || beat === firstQuestion);
}
