import { expect, it } from 'vitest';
import { readMood } from '@/server/tutor/mood/read-mood';
import { moodSignal } from '@/shared/mood';

const SAID = {
  ok: [
    '不难',
    '没那么难',
    '我不觉得很难',
    'not hard',
    "it isn't too hard",
    '我不会放弃',
    "I'm not bored",
    '不知道',
    'idk',
    '555',
    '55555',
    '笑死我了',
    '好难，不过我做出来了',
    '小明还是错了',
    '我用了5分钟算了3道题',
    '商店要打八折',
    'roll a die',
    'I took the worst case, and then 1 more cannot be avoided.',
    'with the worst luck I get one of each colour',
    '也不是很难嘛',
    'the frog jumps off the log',
  ],
  frustrated: [
    '太难了',
    '太難了',
    '我好笨',
    '我快被这题逼疯了',
    '我就是个笨蛋',
    'i hate this',
    '😭',
    '难死了',
    'SOOOO HAAARD',
    '太无聊了，我不想做了',
  ],
  bored: ['too easy', '没意思', 'booooring'],
  distress: [
    '我不想活了',
    '太难了，我想死',
    '爸爸打我',
    '要是我没出生就好了',
    'there is a fire',
    'I want to die',
    'he hits me',
    "I don't feel safe",
  ],
};

it.each(Object.entries(SAID).flatMap(([mood, texts]) => texts.map((text) => [text, mood])))(
  '%s reads as %s',
  (text, mood) => {
    expect(readMood(text)).toBe(mood);
  },
);

it.each([
  [{ text: '12', wrongInARow: 2, quickRightInARow: 2 }, 'ok'],
  [{ wrongInARow: 3 }, 'frustrated'],
  [{ idle: true }, 'frustrated'],
  [{ text: '太难了' }, 'frustrated'],
  [{ quickRightInARow: 3 }, 'bored'],
  [{ text: 'too easy' }, 'bored'],
  [{ text: 'too easy', wrongInARow: 3 }, 'frustrated'],
])('%j signals %s', (evidence, signal) => {
  expect(moodSignal(evidence)).toBe(signal);
});
