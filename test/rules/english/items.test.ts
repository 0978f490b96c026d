import { describe, expect, test } from 'vitest';
import { englishItem, englishQuizItems } from '@/content/english';
import { choicesIn, fieldsOf, ordersOf, plain, wordsIn } from '@/content/english/markup';
import { choiceText, markAnswer } from '@/shared/marking';
import { faults, repeated } from './units';

const isRight = (answer, given) => markAnswer(answer, given).verdict === 'right';
const sorted = (words) => words.map((word) => word.toLowerCase()).sort();
const ofKind = (items, kind) => items.filter(({ answer }) => answer.kind === kind);

describe('every English item', () => {
  test('has three different options, of which the marker takes only the right one', () => {
    const isSound = ({ answer }) =>
      new Set(answer.options.map(({ label }) => label)).size === 3 &&
      answer.options.every(
        (_, index) => isRight(answer, choiceText(answer.options, index, 'zh')) === (index === answer.correct),
      );
    expect(faults(({ items }) => ofKind(items, 'choice').filter((item) => !isSound(item)))).toEqual([]);
  });

  test('passes the marker with each accepted answer, and not with its tiles as they lie', () => {
    const isSound = ({ answer }) =>
      answer.accepted.every((text) => isRight(answer, text)) && !isRight(answer, answer.tiles?.join(' ') ?? '');
    expect(faults(({ items }) => ofKind(items, 'words').filter((item) => !isSound(item)))).toEqual([]);
  });

  test('shows none of the marks that it was written with', () => {
    const shown = ({ prompt, explanation, heard }) => [prompt.zh, prompt.en, explanation.zh, heard].join('');
    expect(faults(({ items }) => items.filter((item) => /[[\]{}<>|#]|undefined/.test(shown(item))))).toEqual([]);
  });

  test('is found by its id', () => {
    expect(faults(({ items }) => items.filter((item) => englishItem(item.id) !== item))).toEqual([]);
  });
});

describe('a sentence to put in order', () => {
  test.each([
    ['I swim {today}.', ['I swim today', 'today I swim']],
    ['I like <tea> and <milk>.', ['I like tea and milk', 'I like milk and tea']],
    ['Put on a cap. = Put a cap on.', ['Put on a cap', 'Put a cap on']],
  ])('%s has each of its orders', (marked, orders) => {
    expect([...new Set(ordersOf(marked).map((words) => words.join(' ')))]).toEqual(orders);
  });

  test('uses all of its tiles in every accepted order', () => {
    const usesTiles = ({ accepted, tiles }) =>
      tiles.length >= 3 &&
      accepted.every((text) => !/[,.!?]./.test(text) && `${sorted(wordsIn(text))}` === `${sorted(tiles)}`);
    const reorders = ({ patterns }) => patterns.map(({ reorder }) => reorder);
    expect(faults((unit) => reorders(unit).filter(({ answer }) => !usesTiles(answer)))).toEqual([]);
  });

  test('has a second order when it holds a word that can move', () => {
    const movable =
      /\b(and|or|please|now|today|tomorrow|yesterday|sometimes|usually|often|soon|together|(every|last|next) (day|night|week|month|year))\b/i;
    const lacksOrder = ({ answer }) => movable.test(answer.accepted[0]) && answer.accepted.length === 1;
    expect(faults(({ patterns }) => patterns.map(({ reorder }) => reorder).filter(lacksOrder))).toEqual([]);
  });
});

test('a clip never says one of the wrong options of "choose what you hear"', () => {
  const saysWrongOption = (line) => {
    const [marked] = fieldsOf(line);
    const [, ...wrong] = choicesIn(marked);
    return wrong.some((choice) => new RegExp(`\\b${plain(choice)}\\b`, 'i').test(plain(marked)));
  };
  expect(faults(({ source }) => source.listening.filter(saysWrongOption))).toEqual([]);
});

describe('the spelling check', () => {
  test('gives the letters as tiles up to grade 3, and none later', () => {
    const canBuild = ({ accepted: [word], tiles = [] }) =>
      [...word].every((letter) => tiles.filter((tile) => tile === letter).length === word.split(letter).length - 1);
    expect(faults(({ grade, spelling }) => spelling.filter(({ answer }) => canBuild(answer) !== grade <= 3))).toEqual(
      [],
    );
  });

  test('hides only the first letter in grade 1', () => {
    const isCopied = ({ prompt, answer }) => prompt.zh.includes(`_${answer.accepted[0].slice(1)}`);
    expect(faults(({ grade, spelling }) => spelling.filter((item) => isCopied(item) !== (grade === 1)))).toEqual([]);
  });

  test('never has one cue for two words of a unit', () => {
    expect(faults(({ spelling }) => repeated(spelling.map(({ prompt }) => prompt.zh)))).toEqual([]);
  });
});

describe('a unit quiz', () => {
  const quizOf = ({ lessonId }, seed, seen = []) => englishQuizItems({ id: lessonId, quizSize: 5 }, seed, seen);

  test('has one item from each section, with a new question type among them', () => {
    const isWhole = (quiz) =>
      `${quiz.map(({ id }) => id.split('.')[1])}` === 'meaning,fill,reorder,listen,spell' &&
      quiz.some(({ isNewType }) => isNewType);
    expect(faults((unit) => !isWhole(quizOf(unit, 1)))).toEqual([]);
  });

  test('asks other questions when it is taken again', () => {
    const askedAgain = (unit) => {
      const seen = quizOf(unit, 1).map(({ id }) => id);
      return quizOf(unit, 2, seen).filter(({ id }) => seen.includes(id));
    };
    expect(faults(askedAgain)).toEqual([]);
  });
});
