import { expect, test } from 'vitest';
import { scenarios } from '@/content/dialogue';
import { englishUnits } from '@/content/english/catalogue';
import { fieldsOf, plain } from '@/content/english/markup';
import { changedWords } from '@/lib/changed-words';
import { fixOf } from '@/server/tutor/dialogue/slips';

test.each([
  ['I want three apple.', 'I want three apples.', 'apples'],
  ['i have 2 strawberry', 'i have 2 strawberries', 'strawberries'],
  ["I'm eight year old", "I'm eight years old", 'years'],
  ["It's a elephant.", "It's an elephant.", 'an'],
  ['I want an banana', 'I want a banana', 'a'],
  ['He like football.', 'He likes football.', 'likes'],
  ["My mum don't like cats.", "My mum doesn't like cats.", "doesn't"],
  ['They is big.', 'They are big.', 'are'],
  ['She very tall.', 'She is very tall.', 'is'],
  ['I very like pandas.', 'I really like pandas.', 'really'],
  ['I am have a dog.', 'I have a dog.', ''],
  ['I want go to the zoo.', 'I want to go to the zoo.', 'to'],
  ['I can swimming.', 'I can swim.', 'swim'],
  ['There have five ducks.', 'There are five ducks.', 'are'],
  ['I no like milk.', "I don't like milk.", "don't"],
  ['Yesterday I go to the park.', 'Yesterday I went to the park.', 'went'],
  ['I go to Beijing last year.', 'I went to Beijing last year.', 'went'],
  ['I want to be doctor.', 'I want to be a doctor.', 'a'],
  ['I have nine years old.', 'I am nine years old.', 'am'],
  ['I want to go to zoo.', 'I want to go to the zoo.', 'the'],
  ['I like panda.', 'I like pandas.', 'pandas'],
  ['I not can swim.', "I can't swim.", "can't"],
  ["What's you name?", "What's your name?", 'your'],
  ['Today is sun.', 'Today is sunny.', 'sunny'],
])('%s gets one fix', (said, mended, underlined) => {
  expect(fixOf(said)?.sentence).toBe(mended);
  expect(changedWords(said, mended).changed).toBe(underlined);
});

test.each([
  ['He have two dog.', 'He has two dogs.'],
  ['I very like panda', 'I really like pandas'],
  ['I no like cat.', "I don't like cats."],
])('%s has both of its slips corrected', (said, expected) => {
  expect(fixOf(said)?.sentence).toBe(expected);
});

const LOOK_WRONG = `Does he like cats?; Let my mum have it.; I want two apple pies.; I am like my dad.; I like chicken.
  I have two fish.; Tom and I are friends.; You and she are tall.; It is the number two train.; I want play time.
  He read a book.; I can too.; There have been two.; This is Panda.; I want an hour.; She is a six year old.
  I no longer like it.; Make it big.; I is for ice cream.; The one I like is red.; I want a uniform.
  My mum and my dad like tea.; I have two red and one orange.; I like the one from last week.`.split(/; |\n */);

test('no correct sentence is fixed, with its punctuation or without', () => {
  const taught = englishUnits
    .flatMap(({ source: { patterns, listening, speaking } }) => [
      ...patterns.flatMap(({ fill, reorder }) => [fill, reorder]),
      ...listening,
      ...speaking,
    ])
    .flatMap((line) => fieldsOf(line).map(plain))
    .filter((text) => /^[A-Z][ -~]+[.!?]$/.test(text));
  const scripted = scenarios
    .flatMap(({ beats }) => beats)
    .flatMap(({ line, answer, reaction, reactionToNo }) =>
      [line, answer, reaction, reactionToNo].flatMap((text) => text?.en ?? []),
    );
  const sentences = [...new Set([...taught, ...scripted, ...LOOK_WRONG])];
  expect(sentences.length).toBeGreaterThan(4000);
  expect(sentences.flatMap((text) => [text, text.replace(/[.!?]$/, '')]).filter(fixOf)).toEqual([]);
});
