import { describe, expect, test } from 'vitest';
import { englishItem, englishQuizItems } from '@/content/english';
import { choicesIn, fieldsOf, ordersOf, plain, wordsIn } from '@/content/english/markup';
import { acceptsOneTile } from '@/lib/tiles';
import { choiceText, markAnswer } from '@/shared/marking';
import { faults, repeated, units } from './units';

const isRight = (answer, given) => markAnswer(answer, given).verdict === 'right';
const sorted = (words) => words.map((word) => word.toLowerCase()).sort();
const ofKind = (items, kind) => items.filter(({ answer }) => answer.kind === kind);

describe('every English item', () => {
  test('that is put in order explains the order', () => {
    const lacksOrder = ({ type, answer, explanation }) =>
      type === 'reorder' && !explanation.en.includes(`Use all ${answer.tiles.length} words`);
    expect(faults(({ items }) => items.filter(lacksOrder))).toEqual([]);
  });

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

  test('asks for only the first letter in grade 1', () => {
    const asksForFirstLetter = ({
      prompt,
      answer: {
        accepted: [letter, word = ''],
      },
    }) => word[0] === letter && prompt.zh.includes(`_${word.slice(1)}`);
    expect(
      faults(({ grade, spelling }) => spelling.filter((item) => asksForFirstLetter(item) !== (grade === 1))),
    ).toEqual([]);
  });

  test('never has one cue for two words of a unit', () => {
    expect(faults(({ spelling }) => repeated(spelling.map(({ prompt }) => prompt.zh)))).toEqual([]);
  });
});

describe('a unit quiz', () => {
  const quizOf = ({ lessonId }, seed, seen = []) => englishQuizItems({ id: lessonId, quizSize: 5 }, seed, seen);

  const getKind = ({ id }) => id.split('.')[1];
  const SEEDS = [1, 2, 3, 4, 5];

  test('has one item of each kind', () => {
    expect(faults((unit) => `${quizOf(unit, 1).map(getKind)}` !== 'meaning,fill,reorder,listen,spell')).toEqual([]);
  });

  test.each(SEEDS)('repeats no exercise of its unit (seed %i)', (seed) => {
    const findRepeats = (unit) => {
      const exercises = [
        ...unit.spelling,
        ...unit.listening,
        ...unit.patterns.flatMap(({ fill, reorder }) => [fill, reorder]),
      ];
      return quizOf(unit, seed).filter((item) =>
        exercises.some(({ prompt, heard }) => prompt.zh === item.prompt.zh && heard === item.heard),
      );
    };
    expect(faults(findRepeats)).toEqual([]);
  });

  test.each(SEEDS)('builds no two items on the same sentence (seed %i)', (seed) => {
    const getTexts = (unit) => {
      const variants = Object.values(unit.quizVariants).flat();
      return quizOf(unit, seed).map((item) => variants.find((variant) => variant.item === item).text);
    };
    expect(faults((unit) => repeated(getTexts(unit)))).toEqual([]);
  });

  test("checks the unit's own patterns", () => {
    const findOffTopic = ({ patterns, quizVariants }) =>
      [...quizVariants.fill, ...quizVariants.reorder]
        .map(({ item }) => item)
        .filter((item) => !patterns.some(({ fill }) => fill.knowledgePointId === item.knowledgePointId));
    expect(faults(findOffTopic)).toEqual([]);
  });

  test.each([
    'Can I try on this skirt?',
    "What's the weather like in Sydney?",
    'I go to school by bus.',
    'We will start at nine.',
  ])('does not turn "%s" into tiles, as it has an unmarked second order', (sentence) => {
    expect(faults(({ quizVariants }) => quizVariants.reorder.some(({ text }) => text === sentence))).toEqual([]);
  });

  test('has no gap where a collective subject makes two verb forms right', () => {
    expect(
      faults(({ quizVariants }) => quizVariants.fill.some(({ text }) => text === 'My family eats mooncakes.')),
    ).toEqual([]);
  });

  test('asks other questions when it is taken again', () => {
    const askedAgain = (unit) => {
      const seen = quizOf(unit, 1).map(({ id }) => id);
      return quizOf(unit, 2, seen).filter(({ id }) => seen.includes(id));
    };
    expect(faults(askedAgain)).toEqual([]);
  });
});

test('the answer line is limited to one tile exactly when the answer is one letter', () => {
  const isMismatched = ({ answer }) =>
    answer.tiles && acceptsOneTile(answer.tiles) !== (answer.accepted[0].length === 1);
  expect(faults(({ items }) => items.filter(isMismatched))).toEqual([]);
});

test('a quiz starts with picture choices wherever its unit has picture variants', () => {
  const firstItems = units
    .filter(({ quizVariants }) => quizVariants.picture.length > 0)
    .map(({ lessonId }) => englishQuizItems({ id: lessonId, quizSize: 5 }, 1, [])[0]);
  expect(firstItems).not.toEqual([]);
  expect(firstItems.filter(({ answer }) => answer.options.some(({ picture }) => !picture))).toEqual([]);
});

test.each([
  ['on', /^在/],
  ['red', /色/],
])('the picture choices for "%s" include no object, which could show it too', (word, expectedLabel) => {
  const getLabels = ({ quizVariants }) =>
    quizVariants.picture
      .filter(({ text }) => text === word)
      .flatMap(({ item }) => item.answer.options.map(({ label }) => label));
  expect(faults((unit) => getLabels(unit).filter((label) => !expectedLabel.test(label)))).toEqual([]);
});
