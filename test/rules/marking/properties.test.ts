import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { agreesWithVerdict, claimsProgress, revealsAnswer, statesFalseSum, unfitReason } from '@/server/guard';
import { readMood } from '@/server/tutor/mood/read-mood';
import { exactValue, solveEquation, valueOf } from '@/shared/arithmetic';
import { LANGUAGES, say } from '@/shared/language';
import { englishWords, markAnswer, readIntent, showAnswer } from '@/shared/marking';
import { matchMiddleValue } from '@/shared/marking/middle-values';
import { matchTrap } from '@/shared/marking/match-trap';
import { checkWorking } from '@/shared/marking/check-working';
import { spokenMaths } from '@/shared/speech';
import { UNITS } from '@/shared/units';
import { choice, number } from './verdicts';

const small = fc.integer({ min: 1, max: 99 });
const exact = fc.oneof(
  fc.integer({ min: -50, max: 200 }).map(String),
  fc.nat(1e9).map(String),
  fc.tuple(fc.nat(999), fc.nat(999)).map(([whole, places]) => `${whole}.${places}`),
  fc.tuple(fc.integer({ min: 1, max: 19 }), small).map(([top, bottom]) => `${top}/${bottom + 1}`),
  fc.tuple(small, fc.integer({ min: 1, max: 9 })).map(([whole, top]) => `${whole} ${top}/${top + 1}`),
  small.map((hundredths) => `${hundredths}%`),
);
const numbers = fc
  .record({
    kind: fc.constant('number'),
    value: exact,
    unit: fc.option(fc.constantFrom(...Object.keys(UNITS)), { nil: undefined, freq: 2 }),
  })
  .filter(({ value, unit }) => !(unit && value.endsWith('%')));
const spokenAnswers = fc.oneof(
  { arbitrary: numbers, weight: 5 },
  fc.record({ kind: fc.constant('remainder'), quotient: small, remainder: small }),
  fc.record({ kind: fc.constant('time'), hour: fc.nat(23), minute: fc.nat(59), dial: fc.constantFrom(12, 24) }),
  fc.record({ kind: fc.constant('comparison'), sign: fc.constantFrom('<', '=', '>') }),
  fc.tuple(small, small, small).map(([a, b, c]) => ({ kind: 'expression', accepted: [`(${a}+${b})×${c}`] })),
);
const answers = fc.oneof(
  spokenAnswers,
  fc.record({ kind: fc.constantFrom('order', 'set'), values: fc.array(exact, { minLength: 1, maxLength: 6 }) }),
  fc.record({ kind: fc.constant('ratio'), terms: fc.array(small.map(String), { minLength: 2, maxLength: 3 }) }),
  fc.record({ kind: fc.constant('code'), digits: fc.stringMatching(/^\d{2,18}$/) }),
);
const languages = fc.constantFrom(...LANGUAGES);
const check = (property, numRuns = 500) => fc.assert(property, { seed: 1, numRuns });

it('every answer passes its own marker as it is shown', () => {
  check(
    fc.property(answers, languages, (answer, language) => {
      expect(markAnswer(answer, showAnswer(answer, language)).verdict).toBe('right');
    }),
  );
});

it('an answer passes its own marker as the voice says it', () => {
  check(
    fc.property(spokenAnswers, languages, (answer, language) => {
      const said = spokenMaths(showAnswer(answer, language), language);
      expect(markAnswer(answer, said).verdict, said).toBe('right');
    }),
  );
});

it('a value that is a little off is never right, written or said', () => {
  check(
    fc.property(numbers, languages, fc.constantFrom('1', '-10', '0.001'), (given, language, gap) => {
      const answer = { ...given, value: valueOf(given.value).add(gap).toFraction() };
      const written = showAnswer(given, language);
      expect([written, spokenMaths(written, language)].map((text) => markAnswer(answer, text).verdict)).toEqual([
        'wrong',
        'wrong',
      ]);
    }),
  );
});

it('the guard catches every answer that is stated outright', () => {
  check(
    fc.property(answers, languages, (answer, language) => {
      const reply = `${say('答案是', 'The answer is ')[language]}${showAnswer(answer, language)}`;
      expect(revealsAnswer({ reply, answer, problem: '' }), reply).toBe(true);
    }),
  );
});

describe('every reader finishes without throwing', () => {
  const ONE_OF_EACH = [
    number('12', { unit: 'm', form: 'simplest' }),
    number('3', { counter: say('个', 'apples') }),
    choice(0, '(1)', say('对', 'a+'), ''),
    { kind: 'remainder', quotient: 5, remainder: 2 },
    { kind: 'time', hour: 3, minute: 30, dial: 24 },
    { kind: 'ratio', terms: ['2', '3'], simplest: true },
    { kind: 'comparison', sign: '<' },
    { kind: 'order', values: ['1', '1 1/2'] },
    { kind: 'expression', accepted: ['2x+1=5'] },
    { kind: 'estimate', value: '10', low: '9', high: '11' },
    { kind: 'code', digits: '01' },
    { kind: 'words', accepted: ['cat'] },
  ];

  function readEveryWay(text) {
    for (const answer of ONE_OF_EACH) {
      matchTrap(answer, [{ given: text }, { given: '7' }], text);
      revealsAnswer({ reply: text, answer, problem: '1+2' });
    }
    for (const read of [
      exactValue,
      solveEquation,
      checkWorking,
      readIntent,
      readMood,
      englishWords,
      statesFalseSum,
      claimsProgress,
    ])
      read(text);
    for (const language of LANGUAGES) [spokenMaths, unfitReason].forEach((read) => read(text, language));
    agreesWithVerdict(text, 'wrong');
    matchMiddleValue(['1+2×3'], text);
  }

  it.each([
    ['a tower of powers', '9^9^9'],
    ['nested cubes', `${'('.repeat(40)}9${')³'.repeat(40)}`],
    ['5,000 digits', '9'.repeat(5000)],
    ['deep brackets', `${'('.repeat(2000)}1${')'.repeat(2000)}`],
    ['NUL and a lone surrogate', '1\u00002\ud800'],
    ['the names of object properties', 'constructor __proto__ toString'],
    ...[
      '9',
      '九',
      '九千',
      '亿',
      '1 ',
      '1,',
      '1+',
      '1/',
      '1米',
      '1个',
      '(1',
      '一 ',
      'one ',
      'a hundred and ',
      'no ',
      'oh ',
      '.',
      '好',
      '不',
      '*a',
    ].map((piece) => [`"${piece}" over and over`, piece.repeat(290 / piece.length)]),
  ])('on %s', (_, text) => {
    expect(() => readEveryWay(text)).not.toThrow();
  });

  it('on jumbles of maths and words', () => {
    const pieces = [
      ...'0012359 ./%:,-+×÷=()^²…<x又零一两五十百千万亿点半负折成余个米元角分时比打π□',
      '分之',
      '不对',
      ...[
        'one',
        'twenty',
        'hundred',
        'and',
        'a',
        'half',
        'point',
        'zeroth',
        'fifths',
        'dozen',
        'to',
        'tens',
        'over',
      ].map((word) => ` ${word} `),
    ];
    const jumbles = fc.array(fc.constantFrom(...pieces), { maxLength: 12 }).map((list) => list.join(''));
    check(
      fc.property(fc.oneof({ arbitrary: jumbles, weight: 5 }, fc.string({ unit: 'binary' })), (text) => {
        expect(() => readEveryWay(text)).not.toThrow();
      }),
    );
  });
});
