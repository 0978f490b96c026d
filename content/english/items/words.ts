import type { EnglishUnit } from '@/content/english/catalogue';
import { sensesOf } from '@/content/english/lexicon';
import { wordsIn } from '@/content/english/markup';
import { areUnmistakable } from '@/content/english/pictures/lookalikes';
import { SKILL_POINTS, topicPointId } from '@/content/english/points';
import type { Word } from '@/shared/english';
import type { Item } from '@/shared/item';
import { say, type Bilingual } from '@/shared/language';
import { instructed, itemBase, mixedChoice, randomFor, translated } from './item';

const LAST_GRADE_WITH_TILES = 3;
const LAST_GRADE_WITH_PICTURE_CHOICES = 2;
const WRONG_MEANINGS = 2;
const SPARE_TILES = 2;
const NO_BREAK_SPACE = '\u00a0';
const COMMON_LETTERS = [...'aeioubdlmnprst'];

/** The meaning without any note that spells English out, such as "（复数 leaves）". */
const cueOf = (word: Word) =>
  word.meaning.replace(/（[a-z]+ ?的?([^）a-z]+)）/i, '（$1）').replace(/（[^）]*[a-z][^）]*）/gi, '');

/** 红色 and 蓝色 are not alike for both being colours. */
const CLASS_NAMES = /[的地子]|(?<!颜)色|星期(?=.)/g;

const meaningCharacters = (word: Word) =>
  sensesOf(word.text).flatMap((sense) => sense.meaning.replace(CLASS_NAMES, '').match(/\p{Script=Han}/gu) ?? []);

/** Meanings that share a character may be near enough for both to be right, so they are never offered together. */
function unlikeWords(word: Word, candidates: Word[]): Word[] {
  const characters = new Set(meaningCharacters(word));
  return candidates.filter((other) => !meaningCharacters(other).some((character) => characters.has(character)));
}

export function meaningItem(unit: EnglishUnit, word: Word): Item | null {
  const others = randomFor(word.key).sample(unlikeWords(word, unit.words), WRONG_MEANINGS);
  if (others.length < WRONG_MEANINGS) return null;
  const base = itemBase(unit, 'meaning', word.key);
  const options = [word, ...others].map((option) => ({ label: cueOf(option) }));
  return {
    ...base,
    knowledgePointId: topicPointId(unit.source.topic),
    type: 'choice',
    prompt: instructed(say('选出正确的意思。', 'Choose the meaning.'), word.text),
    answer: mixedChoice(options, base.id),
    explanation: translated(say(word.meaning, word.text)),
  };
}

/** Any object's picture also shows a colour and a position, so those words are offered only with their own category. */
function getPictureCategory({ meaning }: Word) {
  if (meaning.startsWith('在')) return 'position';
  return meaning.includes('色') ? 'colour' : 'other';
}

/** Asks for a word's meaning in pictures, for a child who may not read yet. Null without enough distinct pictures. */
export function buildPictureItem(unit: EnglishUnit, word: Word): Item | null {
  if (unit.grade > LAST_GRADE_WITH_PICTURE_CHOICES || !word.picture) return null;
  const base = itemBase(unit, 'meaning', `picture of ${word.key}`);
  const options = [{ label: cueOf(word), picture: word.picture }];
  const candidates = unit.words.filter((other) => getPictureCategory(other) === getPictureCategory(word));
  for (const other of randomFor(base.id).shuffle(unlikeWords(word, candidates))) {
    if (other.picture && areUnmistakable([...options.map(({ picture }) => picture), other.picture])) {
      options.push({ label: cueOf(other), picture: other.picture });
    }
  }
  if (options.length <= WRONG_MEANINGS) return null;
  return {
    ...base,
    knowledgePointId: topicPointId(unit.source.topic),
    type: 'choice',
    prompt: instructed(say('选出这个词的图片。', 'Choose the picture.'), word.text),
    heard: word.heard,
    answer: mixedChoice(options.slice(0, WRONG_MEANINGS + 1), base.id),
    explanation: translated(say(word.meaning, word.text)),
  };
}

const getUnusedLetters = (spelling: string) =>
  COMMON_LETTERS.filter((letter) => !spelling.toLowerCase().includes(letter));

/** The first letter of `spelling` among distractors of the same case. */
function createFirstLetterTiles(spelling: string): string[] {
  const random = randomFor(spelling);
  const isCapitalised = /^[A-Z]/.test(spelling);
  const distractors = random
    .sample(getUnusedLetters(spelling), SPARE_TILES)
    .map((letter) => (isCapitalised ? letter.toUpperCase() : letter));
  return random.shuffle([spelling.charAt(0), ...distractors]);
}

function letterTiles(spelling: string): string[] {
  const random = randomFor(spelling);
  const tiles = [...spelling, ...random.sample(getUnusedLetters(spelling), SPARE_TILES)];
  return random.until(
    () => random.shuffle(tiles),
    (mixed) => !mixed.join('').includes(spelling),
  );
}

/**
 * Of a phrase, the child spells the longest word. Its sound, first letter and length tell synonyms apart. With
 * `sentence`, the word is blanked in that sentence, which replaces the picture.
 */
export function spellingItem(unit: EnglishUnit, word: Word, sentence?: Bilingual): Item | null {
  const [spelling] = wordsIn(word.text)
    .filter((part) => /^[A-Za-z][a-z]+$/.test(part))
    // In "Jinggangshan Revolution Museum", the word worth spelling is the last.
    .slice(/^(?:[A-Z][a-z]+ ){2}[A-Z]/.test(word.text) ? -1 : 0)
    .sort((a, b) => b.length - a.length);
  if (!spelling) return null;
  // Grade 1 has yet to learn the alphabet, so it supplies only the first letter.
  const isFirstLetterOnly = unit.grade === 1;
  const clue = isFirstLetterOnly ? `_${spelling.slice(1)}` : spelling.replace(/\B./g, `${NO_BREAK_SPACE}_`);
  const blanked = (sentence?.en ?? word.text).replace(new RegExp(`\\b${spelling}\\b`, 'g'), clue);
  const instruction = isFirstLetterOnly
    ? say(`补上缺少的字母：${cueOf(word)}`, `Add the missing letter: ${cueOf(word)}`)
    : say(`拼出完整的单词：${cueOf(word)}`, `Spell the whole word: ${cueOf(word)}`);
  const wholeAnswers = [...new Set([spelling, word.text])];
  const createTiles = isFirstLetterOnly ? createFirstLetterTiles : letterTiles;
  const hasTiles = unit.grade <= LAST_GRADE_WITH_TILES;
  return {
    ...itemBase(unit, 'spell', sentence ? `${word.key} ${sentence.en}` : word.key),
    knowledgePointId: SKILL_POINTS.spelling,
    type: 'fill',
    prompt: instructed(instruction, blanked),
    ...(word.picture && !sentence && { picture: word.picture }),
    heard: word.heard,
    answer: {
      kind: 'words',
      accepted: isFirstLetterOnly ? [spelling.charAt(0), ...wholeAnswers] : wholeAnswers,
      ...(hasTiles && { tiles: createTiles(spelling) }),
    },
    explanation: translated(say(word.meaning, word.text)),
  };
}
