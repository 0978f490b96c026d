import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readIdentifier } from '@/server/auth/identifier';

const read = (typed) => {
  try {
    return readIdentifier(typed);
  } catch (error) {
    return error.code ?? error;
  }
};

test.each([
  '13800138000',
  '138 0013 8000',
  '+86 138-0013-8000',
  '１３８００１３８０００',
  '（+86）138—0013—8000',
  '0086 13800138000',
  '8613800138000',
  '\u202d138\u00a00013\u00a08000\u202c',
])('%j is one phone number', (typed) => {
  expect(read(typed)).toBe('+8613800138000');
});

test.each([' Mia@Example.com ', 'ｍｉａ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'mia@example。com', 'mia@example.com\n'])(
  '%j is one address',
  (typed) => {
    expect(read(typed)).toBe('mia@example.com');
  },
);

test.each([
  '',
  '1380013800',
  '138001380001',
  '010 6552 9988',
  '13800138000,13900139000',
  '13800138000#12',
  'mia@',
  'mia@example.com,li@example.com',
  'mia@example.com\r\nBcc: li@example.com',
  'Mia Li mia@example.com',
])('%j is refused', (typed) => {
  expect(read(typed)).toBe('badIdentifier');
});

test('any text is refused, or reads as something that reads as itself', () => {
  const typing = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.emailAddress(),
    fc.stringMatching(/^\+?(86)?1[3-9][0-9 -]{9,12}$/),
  );
  fc.assert(
    fc.property(typing, (typed) => {
      expect(read(read(typed))).toBe(read(typed));
    }),
    { seed: 1, numRuns: 500 },
  );
});
