import { expect, test } from 'vitest';
import { scoreReading } from '@/server/english/score-reading';
import { units } from './units';

const read = (line, transcript, confidence: number | null = null) => scoreReading(line, { transcript, confidence });
const scoreOf = async (...reading: Parameters<typeof read>) => (await read(...reading))?.score ?? NaN;
const marksOf = async (line, transcript) => (await read(line, transcript))?.words.map(({ mark }) => mark).join(' ');

test.each([
  ["It's six o'clock.", "It's 6:00."],
  ['What colour is it, Mum?', 'what color is it mom'],
  ['I have two pears.', 'I have to pairs'],
  ['This is my schoolbag.', 'This is my school bag.'],
  ['I like ping-pong.', 'I like pingpong'],
  ['I like cats.', 'Um, I, I like cats.'],
])('"%s" heard as "%s" is a full match', async (line, transcript) => {
  expect(await scoreOf(line, transcript)).toBe(100);
});

test('a sample of the lines score 100 when read whole, and under 60 when half is read', async () => {
  const lines = units.flatMap(({ speaking }) => speaking.slice(0, 1).map(({ line }) => line.en));
  for (const line of lines) {
    const words = line.split(' ');
    expect(await scoreOf(line, line), line).toBe(100);
    expect(await scoreOf(line, words.slice(0, words.length / 2).join(' ')), line).toBeLessThan(60);
  }
});

test('a word that sounds near earns more than another word, and less than the right one', async () => {
  const scores = await Promise.all(['banana', 'sink', 'think'].map((word) => scoreOf('I think so.', `I ${word} so`)));
  expect(new Set(scores).size).toBe(3);
  expect(scores).toEqual([...scores].sort((a, b) => a - b));
  expect(await marksOf('I think it is red.', 'I sink it')).toBe('right near right missed missed');
});

test('another sentence does not pass', async () => {
  expect(await scoreOf('The panda is so cute.', 'Can you help me, please?')).toBeLessThan(60);
});

test('an unsure transcriber lowers the score, and silence has none', async () => {
  expect(await scoreOf('I like red.', 'I like red.', 0.3)).toBeLessThan(
    await scoreOf('I like red.', 'I like red.', 0.9),
  );
  expect(await read('I like red.', '')).toBeNull();
});
