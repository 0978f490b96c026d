import { wordsAbove } from '@/content/dialogue/levels';
import type { Beat } from '@/content/dialogue/script';
import { thingIn } from '@/content/dialogue/things';
import { wordsIn } from '@/content/english/markup';
import { NAMES } from '@/content/english/names';
import { isUnsafe } from '@/server/guard';
import { readMood } from '@/server/tutor/mood/read-mood';
import { GRADES } from '@/shared/enums';
import { anyPhrase, pattern, plainText } from '@/shared/plain-text';
import { fixShortAnswer } from './short-answers';
import { fixOf } from './slips';
import { beatsOf, currentBeat, type Advice, type DialogueState, type TurnKind } from './state';

export interface Heard {
  kind: TurnKind;
  said: string;
  /** The beats that the words answer: the one being played, another, or both. */
  answered: Beat[];
  advice?: Advice;
}

const TOP_GRADE = Math.max(...GRADES);
const NAMING = pattern('i')`\b(?:my name(?: is|'s) \S|call me \S)|(?:^|'m |am )${anyPhrase(NAMES)}\b`;
const NEGATIVE = /\b(?:no|nope|not|never)\b|n't\b/i;
const POSITIVE =
  /\b(?:yes|yeah|yep|ok|okay|sure|of course|good idea|a little|sometimes)\b|^(?:I (?:do|can|am|did)|it is|please)\W*$/i;
const FRIENDLY_NO = /\bno problem\b|\bwhy not\b/gi;
const LOST =
  /^(?:sorry\W+)?(?:(?:I )?(?:don't|do not|not|no) (?:know|no|understand)(?<!no no)|(?:I have )?no idea|idk|pardon|what|help(?: me)?)\W*$|不知道|不懂|不会说|没听清|再说一遍|怎么说|什么意思/i;
const QUESTION =
  /\?|\b(?:and|about) you\W*$|(?:^|[,.!] ?)(?:what|where|when|who|why|which|how|(?:do|did|can|may|are|is|were|was|have) (?:you|I|it|there))\b/i;

const UNKIND =
  /^(?:go away|you(?: are|'re) (?:so |very )?(?:bad|fat|an? (?:pig|dog))|I don't like you)\W*$|^(?:走开|你是猪)/i;
const LAUGHTER = /^[哈呵嘿嘻]+\P{L}*$/u;
const FILLER = /^(?:(?:yes|yeah|no|ok|okay|good|oh|wow|um+|er+|hm+|[嗯哦啊呃额])\P{L}*){1,4}$/iu;
/** After these, "I am sad" or 头疼 is said in role. */
const ASKS_ABOUT_FEELINGS = /how are you|the matter|\bfeel\b/i;
const QUESTION_WORD = /\b(?:what|where|when|who|why|which|how)\b/i;
const OPEN_QUESTION = pattern('i')`(?:${QUESTION_WORD}|\bor\b)[^.!]*\?|\bask me\b`;

export const isQuestion = (text: string) => QUESTION.test(text);

/** Without the clauses that deny something: "I don't like cats, I like dogs" names dogs. */
export const affirmed = (text: string) =>
  text
    .split(/[,.!?]| but /)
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

const toWordSequence = (text: string) => ` ${wordsIn(text.toLowerCase()).join(' ')} `;

/** Whether `said` only repeats the partner's prompt. A repeated greeting or suggested answer is a real reply. */
function isEcho(state: DialogueState, said: string): boolean {
  const { line, answer, expects } = currentBeat(state);
  const words = toWordSequence(said);
  if (expects === 'courtesy' || words.endsWith(toWordSequence(answer.en))) return false;
  const prompts = line.en
    .split(/(?<=[.!?]) /)
    .filter((sentence, index, sentences) => sentence.endsWith('?') || index === sentences.length - 1);
  const partnerWords = toWordSequence(`${state.lines.at(-1)?.text.en} ${line.en}`);
  return partnerWords.includes(words) && prompts.some((prompt) => words.includes(toWordSequence(prompt)));
}

function givesName(text: string): boolean {
  const [, introduced] = /\bI(?:'m| am) (\w+)/i.exec(text) ?? /^([A-Z][a-z]+)(?: [A-Z][a-z]+)?\W*$/.exec(text) ?? [];
  return NAMING.test(text) || wordsAbove(TOP_GRADE, introduced ?? '').length > 0;
}

function answers(beat: Beat, text: string): boolean {
  switch (beat.expects) {
    case 'thing':
      return (
        thingIn(affirmed(text), beat.slot?.thing.kind) !== undefined && !/^(?:how|what|where|do you)\b/i.test(text)
      );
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
      // In Chinese word order the question word comes later: "you when go home".
      return (
        (isQuestion(text) || QUESTION_WORD.test(text)) &&
        beat.cues.slice(0, wordsIn(text).length > 3 ? undefined : 1).every(hasCue(text))
      );
    default:
      return beat.cues.every(hasCue(text));
  }
}

/** Out of its turn, a beat needs words that could belong to no other. */
function answersUnasked(state: DialogueState, beat: Beat, place: number, text: string): boolean {
  const { expects, cues, slot, goal } = beat;
  if (expects === 'question') return isQuestion(text) && cues.every(hasCue(text));
  if (!goal || state.reached.includes(place) || !answers(beat, text)) return false;
  if (!slot) return expects === 'courtesy';
  const current = currentBeat(state);
  const isTaken = current.expects !== 'courtesy' && answers(current, text);
  return !isTaken && wordsIn(slot.before).length > 1 && text.toLowerCase().includes(slot.before.toLowerCase());
}

function isEnglish(text: string): boolean {
  const words = wordsIn(text).filter(({ length }) => length > 1);
  const unknown = wordsAbove(TOP_GRADE, words.join(' '));
  return thingIn(text) !== undefined || (words.length > 0 && unknown.length * 2 <= words.length);
}

function kindOfNonAnswer(state: DialogueState, said: string): TurnKind | undefined {
  if (!said) return 'silence';
  const mood = readMood(said);
  if (mood === 'distress') return 'care';
  if (isUnsafe(said) || UNKIND.test(said)) return 'rude';
  if (LOST.test(said)) return 'lost';
  if (isEcho(state, said)) return 'echo';
  if (LAUGHTER.test(said)) return 'nonsense';
  const beat = currentBeat(state);
  const isAnswer = answers(beat, said);
  if (!isAnswer && mood !== 'ok' && !ASKS_ABOUT_FEELINGS.test(beat.line.en)) return 'discouraged';
  if (!isAnswer && FILLER.test(said) && OPEN_QUESTION.test(beat.line.en)) return 'lost';
  return /\p{Script=Han}/u.test(said.replace(/(?<=name is) ?\p{Script=Han}+/iu, '')) ? 'chinese' : undefined;
}

const asWritten = (text: string) =>
  plainText(text.replace(/。/g, '. '))
    .replace(/\b(do|does|did|is|ca)nt\b/gi, "$1n't")
    .replace(/\bim\b/gi, "I'm");

export function listen(state: DialogueState, text: string): Heard {
  const said = asWritten(text);
  const kind = kindOfNonAnswer(state, said);
  if (kind) return { kind, said, answered: [] };

  const current = currentBeat(state);
  const advice = fixShortAnswer(current.line.en, said) ?? fixOf(said);
  const meant = advice?.sentence ?? said;

  const isAnswer = answers(current, meant);
  const others = beatsOf(state).filter(
    (beat, place) =>
      beat !== current && !(isAnswer && beat.expects === current.expects) && answersUnasked(state, beat, place, meant),
  );
  const oneOfEachKind = others.filter((beat) => beat === others.find(({ expects }) => expects === beat.expects));
  const answered = [isAnswer ? current : [], oneOfEachKind].flat();
  if (answered.length > 0) return { kind: 'answer', said, answered, advice };
  return isEnglish(said) ? { kind: 'aside', said, answered, advice } : { kind: 'nonsense', said, answered };
}
