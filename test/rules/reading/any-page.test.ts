import fc from 'fast-check';
import { expect, test } from 'vitest';
import { layOutEnglish } from '@/server/papers/layout/english';
import { layOut } from '@/server/papers/layout/lay-out';
import { correctQuestion } from '@/server/papers/marking/correct';
import { atFirstGlance } from '@/server/papers/marking/mark-draft';
import { markQuestion } from '@/server/papers/marking/mark-question';
import { diagnoseQuestion } from '@/server/papers/report/diagnose-question';
import { LIMITS } from '@/shared/limits';
import { PAPER_MARKS, QUESTION_FORMS } from '@/shared/paper';
import { jumbleOf } from '@/test/support/jumble';
import { linesOn } from '@/test/support/paper-lines';

const MATHS = [
  ...'0012359 ./%:,;-+×÷=≈<>()[]○□√^x米元时分个比是的?。',
  ...['( )', '……', '24×3=', '1/0', '÷0', '9^9^9', '1. ', '(1)', '一、填空', 'A.', ' B.', '厘米', '一共有多少', '答:'],
  ...['最大的两位数', '倍', '9'.repeat(30), '   ', '\n', '\n'],
];
const ENGLISH = [
  ...".,?'-/()_; ",
  ...['I ', 'am ', 'is ', 'book', 'apples ', 'constructor', '( )', '____', '1. ', 'A. ', ' B. ', 'T', '(go)', '苹果'],
  ...['Read and choose', 'b__k', '   ', '\n', '\n'],
];
const SUBJECTS = [
  ['maths', MATHS, layOut, undefined],
  ['English', ENGLISH, layOutEnglish, 'english'],
];

const box = { x: 0, y: 0, width: 1, height: 1 };
const grades = fc.integer({ min: 1, max: 6 });

function expectDiagnosed(read, grade) {
  const marked = { ...read, ...markQuestion(read, grade), id: '1-1', page: 1, box, answerBox: box };
  for (const question of [marked, correctQuestion(marked, { mark: 'wrong' }, grade)]) {
    const diagnosed = diagnoseQuestion(question, grade);
    expect(PAPER_MARKS).toContain(diagnosed.mark);
    expect(JSON.stringify(diagnosed)).not.toMatch(/NaN|undefined|Infinity/);
  }
}

test.each(SUBJECTS)('any %s page is laid out, marked and diagnosed', (_name, pieces, lay) => {
  const handwritten = pieces.filter((piece) => piece.trim()).map((piece) => `{${piece}}`);
  fc.assert(
    fc.property(jumbleOf([...pieces, ...pieces, ...handwritten], 60), grades, (page, grade) => {
      for (const draft of lay(linesOn(page))) expectDiagnosed(atFirstGlance(draft), grade);
    }),
    { seed: 8, numRuns: 150 },
  );
});

test.each(SUBJECTS)('any %s question that a family types is marked and diagnosed', (_name, pieces, _lay, subject) => {
  const repeated = fc
    .constantFrom(...pieces)
    .map((piece) => piece.repeat(LIMITS.questionLength / piece.length - 1) + '=');
  const text = fc.oneof({ arbitrary: jumbleOf(pieces, 8), weight: 8 }, repeated, fc.string({ unit: 'binary' }));
  const question = fc.record({ text, answer: jumbleOf(pieces, 3), form: fc.constantFrom(...QUESTION_FORMS) });
  fc.assert(
    fc.property(question, grades, (typed, grade) => expectDiagnosed({ ...typed, subject, working: [] }, grade)),
    { seed: 8, numRuns: 150 },
  );
});

test('any sum, however large or odd its numbers, is marked and diagnosed', () => {
  const number = fc.oneof(
    fc.nat(1200).map(String),
    fc.constantFrom(
      '0',
      '1',
      '007',
      '0.0',
      '0.25',
      '0/5',
      '3/0',
      '7/4',
      '1 1/2',
      '50%',
      '( )',
      'x',
      '100000000',
      '9'.repeat(25),
    ),
  );
  const step = fc.tuple(fc.constantFrom(...'+-×÷:'), number);
  const sum = fc.tuple(number, fc.array(step, { minLength: 1, maxLength: 2 }), fc.constantFrom('=', '=', '≈', '=12'));
  fc.assert(
    fc.property(sum, number, grades, (parts, answer, grade) =>
      expectDiagnosed({ form: 'line', text: parts.flat(2).join(''), answer, working: [] }, grade),
    ),
    { seed: 8, numRuns: 150 },
  );
});
