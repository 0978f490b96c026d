import { expect, test } from 'vitest';
import { quizTimes } from '@/server/quiz/times';
import { quizResult, scoreQuiz } from '@/shared/quiz';

test('only a right answer scores, in any notation', () => {
  const items = Array(6).fill({ answer: { kind: 'number', value: '2/3', form: 'simplest' } });
  expect(scoreQuiz(items, ['2/3', '三分之二', '6/9', '3/', null])).toEqual({
    score: 2,
    total: 6,
    passed: false,
    stars: 1,
    marks: [true, true, false, false, false, false],
  });
});

test.each([
  [0, 5, false, 1],
  [59, 100, false, 1],
  [3, 5, true, 2],
  [4, 5, true, 2],
  [5, 5, true, 3],
])('%i of %i: passed is %s, with %i stars', (score, total, passed, stars) => {
  expect(quizResult(score, total)).toEqual({ score, total, passed, stars });
});

const at = (time) => new Date(`2027-03-01T${time}Z`);
const FETCHED_AT_TEN = { createdAt: at('10:00'), quizSeconds: 600, total: 5 };

test.each([
  ['a right clock is believed', '10:15', '10:19', 5, '10:15 10:19 10:19'],
  ['a fast clock ends now', '15:15', '15:19', 5, '11:56 12:00 12:00'],
  ['a slow clock ends now', '02:15', '02:19', 5, '11:56 12:00 12:00'],
  ['a clock set back in mid-quiz gives no negative time', '10:15', '09:00', 5, '10:15 10:15 10:15'],
  [
    'an abandoned quiz ends with its timer, and counts only what was answered',
    '10:15',
    '11:30',
    1,
    '10:15 10:25 10:17',
  ],
])('%s', (_title, start, end, answered, expected) => {
  const submission = {
    answers: Array(answered).fill('1'),
    startedAt: at(start).toISOString(),
    submittedAt: at(end).toISOString(),
  };
  expect(Object.values(quizTimes(FETCHED_AT_TEN, submission, at('12:00')))).toEqual(expected.split(' ').map(at));
});
