import type { EnglishUnit } from '@/content/english/catalogue';
import { plainSentence, sentenceOf, wordsIn } from '@/content/english/markup';
import { SKILL_POINTS } from '@/content/english/points';
import { getGapOptionSets } from '@/content/english/rules/gap-options';
import type { PatternSource } from '@/content/english/source';
import type { Word } from '@/shared/english';
import type { Item } from '@/shared/item';
import type { Bilingual } from '@/shared/language';
import { anyPattern, capitalised } from '@/shared/plain-text';
import { itemBase, mixedChoice, randomFor, translated } from './item';
import { CHOOSE_MEANING_PROMPT } from './listening';
import { fillItem, reorderItem } from './patterns';
import { buildPictureItem, meaningItem, spellingItem } from './words';

/** An item that no section asks. */
export interface QuizVariant {
  item: Item;
  /** The English word or sentence that `item` is built on. */
  text: string;
}

export type QuizVariants = Record<'picture' | 'meaning' | 'fill' | 'reorder' | 'listen' | 'spell', QuizVariant[]>;

const DISTRACTOR_COUNT = 2;
const MIN_TILE_COUNT = 3;
const SENTENCES_PER_WORD = 2;

/** Signs that a sentence has a second correct order, which a `fill` sentence has no marks for. */
const AMBIGUOUS_ORDER = anyPattern([
  /[,.!?].|\b(?:and|or|because|when|before|please|both|all|that one)\b/,
  /\b(?:now|then|later|today|tomorrow|yesterday|ago|sometimes|often|soon|together|every|last|next)\b|first\W$/,
  /^(?:Today|Yesterday|Maybe)\b|(?<!fami|\bf|Li|Ita|friend)ly\b/,
  /\b(?:in|on) (?:[A-Z]|spring|summer|autumn|winter)|\bat (?!the|home)|weekend/,
  /\b(?:[Pp]ut|try|Turn|clean) (?:on|off|up)\b|\bto \w+ (?:by|on foot)\b/,
  /^There .* (?:in|on|over|here)\b|\b(?:name|birthday) is\b/,
]);

/** British English takes a singular or a plural verb after these, so two options would be right. */
const COLLECTIVE_SUBJECT = /^\w+ (?:family|team|class) /;

const parseSentence = (line: string) => plainSentence(sentenceOf(line));

/** Blanks the first word of the pattern's `reorder` sentence that its rule has options for. */
function deriveFillLine(pattern: PatternSource): string | undefined {
  const { en, zh } = parseSentence(pattern.reorder);
  if (COLLECTIVE_SUBJECT.test(en)) return undefined;
  const optionSets = getGapOptionSets(pattern.rule);
  for (const word of wordsIn(en)) {
    const options = optionSets.find((optionSet) => optionSet.includes(word.toLowerCase()));
    if (!options) continue;
    const distractors = options
      .filter((option) => option !== word.toLowerCase())
      .map((option) => (en.startsWith(word) ? capitalised(option) : option));
    const marked = en.replace(new RegExp(`\\b${word}\\b`), `[${[word, ...distractors].join('/')}]`);
    return `${marked} | ${zh}`;
  }
  return undefined;
}

function buildFillVariant(unit: EnglishUnit, pattern: PatternSource): QuizVariant[] {
  const fill = pattern.quizFill ?? deriveFillLine(pattern);
  return fill ? [{ item: fillItem(unit, { ...pattern, fill }), text: parseSentence(fill).en }] : [];
}

/** The pattern's `fill` sentence, if it has only one correct order. */
function deriveReorderLine(pattern: PatternSource): string | undefined {
  const { en, zh } = parseSentence(pattern.fill);
  return AMBIGUOUS_ORDER.test(en) || wordsIn(en).length < MIN_TILE_COUNT ? undefined : `${en} | ${zh}`;
}

function buildReorderVariant(unit: EnglishUnit, pattern: PatternSource): QuizVariant[] {
  const reorder = pattern.quizReorder ?? deriveReorderLine(pattern);
  return reorder ? [{ item: reorderItem(unit, { ...pattern, reorder }), text: parseSentence(reorder).en }] : [];
}

/** Plays a speaking line's clip without its text. The other lines' meanings are the distractors. */
function buildListenVariant(unit: EnglishUnit, line: Bilingual, lines: Bilingual[]): QuizVariant {
  const base = itemBase(unit, 'listen', `meaning of ${line.en}`);
  const distractors = randomFor(base.id).sample(
    lines.filter((other) => other !== line),
    DISTRACTOR_COUNT,
  );
  const options = [line, ...distractors].map(({ zh }) => ({ label: zh }));
  const item: Item = {
    ...base,
    knowledgePointId: SKILL_POINTS.listening,
    type: 'listen',
    prompt: CHOOSE_MEANING_PROMPT,
    heard: line.en,
    answer: mixedChoice(options, base.id),
    explanation: translated(line),
  };
  return { item, text: line.en };
}

/** Blanks `word` in the shortest sentences that have it. A word with several senses matches none, as its key differs. */
function buildSpellVariants(unit: EnglishUnit, word: Word, sentences: Bilingual[]): QuizVariant[] {
  return sentences
    .filter(({ en }, index) => index === sentences.findIndex((first) => first.en === en))
    .filter(({ en }) => ` ${wordsIn(en).join(' ')} `.includes(` ${word.key} `))
    .sort((a, b) => a.en.length - b.en.length)
    .slice(0, SENTENCES_PER_WORD)
    .flatMap((sentence) => {
      const item = spellingItem(unit, word, sentence);
      return item ? [{ item, text: sentence.en }] : [];
    });
}

export function buildQuizVariants(unit: EnglishUnit, words: Word[]): QuizVariants {
  const { patterns, listening, speaking } = unit.source;
  const speakingLines = speaking.map(parseSentence);
  const patternLines = patterns.flatMap(({ fill, reorder, quizReorder }) => [fill, reorder, quizReorder ?? []].flat());
  const sentences = [...listening, ...speaking, ...patternLines].map(parseSentence);
  return {
    picture: words.flatMap((word) => {
      const item = buildPictureItem(unit, word);
      return item ? [{ item, text: word.text }] : [];
    }),
    meaning: words.flatMap((word) => {
      const item = meaningItem(unit, word);
      return item ? [{ item, text: word.text }] : [];
    }),
    fill: patterns.flatMap((pattern) => buildFillVariant(unit, pattern)),
    reorder: patterns.flatMap((pattern) => buildReorderVariant(unit, pattern)),
    listen: speakingLines.map((line) => buildListenVariant(unit, line, speakingLines)),
    spell: words.flatMap((word) => buildSpellVariants(unit, word, sentences)),
  };
}
