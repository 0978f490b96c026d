import { wordsAbove } from '@/content/dialogue/levels';
import type { Beat } from '@/content/dialogue/script';
import { thingIn } from '@/content/dialogue/things';
import { wordsIn } from '@/content/english/markup';
import { isUnsafe } from '@/server/guard';
import { readMood } from '@/server/tutor/mood/read-mood';
import { pattern, plainText } from '@/shared/plain-text';
import { findAnsweredBeats, QUESTION_WORD, TOP_GRADE } from './answered-beats';
import { fixShortAnswer } from './short-answers';
import { fixOf } from './slips';
import { currentBeat, scenarioOf, type Advice, type DialogueState, type TurnKind } from './state';

export interface Heard {
  kind: TurnKind;
  said: string;
  /** The beats that the words answer: the one being played, another, or both. */
  answered: Beat[];
  advice?: Advice;
}

const LOST =
  /^(?:sorry\W+)?(?:(?:I )?(?:don't|do not|not|no) (?:know|no|understand)(?<!no no)|(?:I have )?no idea|idk|pardon|what|help(?: me)?)\W*$|不知道|不懂|不会说|没听清|再说一遍|怎么说|什么意思/i;

const UNKIND =
  /^(?:go away|you(?: are|'re) (?:so |very )?(?:bad|fat|an? (?:pig|dog))|I don't like you)\W*$|^(?:走开|你是猪)/i;
const LAUGHTER = /^(?:[哈呵嘿嘻]+|(?:h[ae]){2,})\P{L}*$/iu;
const FILLER = /^(?:(?:yes|yeah|no|ok|okay|good|oh|wow|um+|er+|hm+|[嗯哦啊呃额])\P{L}*){1,4}$/iu;
/** After these, "I am sad" or 头疼 is said in role. */
const ASKS_ABOUT_FEELINGS = /how are you|the matter|\bfeel\b/i;
/** Said in role to the doctor. It must be the whole message, so any further words are still checked for harm. */
const PRETEND_SYMPTOM = /^my (?:head|eye|ear|nose|tooth|throat|arm|hand|stomach|tummy|leg|foot)s? hurts?[.!]*$/i;
const OPEN_QUESTION = pattern('i')`(?:${QUESTION_WORD}|\bor\b)[^.!]*\?|\bask me\b`;

const toWordSequence = (text: string) => ` ${wordsIn(text.toLowerCase()).join(' ')} `;

/** Whether `said` only repeats the partner's prompt. A repeated greeting or suggested answer is a real reply. */
function isEcho(state: DialogueState, said: string): boolean {
  const { line, answer, expects } = currentBeat(state);
  const words = toWordSequence(said);
  const answerWords = toWordSequence(answer.en);
  if (expects === 'courtesy' || words.endsWith(answerWords) || answerWords.startsWith(words)) return false;
  const prompts = line.en
    .split(/(?<=[.!?]) /)
    .filter((sentence, index, sentences) => sentence.endsWith('?') || index === sentences.length - 1);
  const partnerWords = toWordSequence(`${state.lines.at(-1)?.text.en} ${line.en}`);
  return partnerWords.includes(words) && prompts.some((prompt) => words.includes(toWordSequence(prompt)));
}

/** Whether the turn may hold the child's name, which the model must not see. */
export const isPrivateTurn = (state: DialogueState, { answered }: Heard) =>
  [currentBeat(state), ...answered].some(({ expects }) => expects === 'name');

function isEnglish(text: string): boolean {
  const words = wordsIn(text).filter(({ length }) => length > 1);
  const unknown = wordsAbove(TOP_GRADE, words.join(' '));
  return thingIn(text) !== undefined || (words.length > 0 && unknown.length * 2 <= words.length);
}

function kindOfNonAnswer(state: DialogueState, said: string): TurnKind | undefined {
  if (!said) return 'silence';
  if (scenarioOf(state).role.en === 'doctor' && PRETEND_SYMPTOM.test(said)) return undefined;
  const mood = readMood(said);
  if (mood === 'distress') return 'care';
  if (isUnsafe(said) || UNKIND.test(said)) return 'rude';
  if (LOST.test(said)) return 'lost';
  if (isEcho(state, said)) return 'echo';
  if (LAUGHTER.test(said)) return 'nonsense';
  const beat = currentBeat(state);
  const isAnswer = findAnsweredBeats(state, said).length > 0;
  if (!isAnswer && mood !== 'ok' && !ASKS_ABOUT_FEELINGS.test(beat.line.en)) return 'discouraged';
  if (!isAnswer && FILLER.test(said) && OPEN_QUESTION.test(beat.line.en)) return 'lost';
  return /\p{Script=Han}/u.test(said.replace(/(?<=name is) ?\p{Script=Han}+/iu, '')) ? 'chinese' : undefined;
}

const asWritten = (text: string) =>
  plainText(text.replace(/。/g, '. ').replace(/[~～]/g, ' '))
    .replace(/\b(do|does|did|is|ca)nt\b/gi, "$1n't")
    .replace(/\bim\b/gi, "I'm")
    .replace(/\b(what|where|who|how|that|let|he|she)s\b/gi, "$1's")
    .replace(/\b(it)s\b(?! (?:name|colou?r|body|head|eye|ear|nose|mouth|hand|leg|arm|foot|feet|face|tail))/gi, "$1's")
    .replace(/\bid(?= like)/gi, "I'd");

export function listen(state: DialogueState, text: string): Heard {
  const said = asWritten(text);
  const kind = kindOfNonAnswer(state, said);
  if (kind) return { kind, said, answered: [] };

  const current = currentBeat(state);
  const advice = fixShortAnswer(current.line.en, said) ?? fixOf(said);
  const meant = advice?.sentence ?? said;

  const answered = findAnsweredBeats(state, meant);
  if (answered.length > 0) return { kind: 'answer', said, answered, advice };
  return isEnglish(said) ? { kind: 'aside', said, answered, advice } : { kind: 'nonsense', said, answered };
}
