import { Culture, recognizeNumber } from '@microsoft/recognizers-text-number';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { valueOf } from '@/shared/arithmetic';
import { inDigits } from '@/shared/marking/notation';
import { chineseNumeral, englishNumeral } from '@/shared/speech';

describe.each([
  [
    Culture.Chinese,
    chineseNumeral,
    [
      '两百',
      '一百五',
      '一万三',
      '三分之二',
      '三又四分之一',
      '负六点六',
      '2.3万',
      '5亿1万4千6百',
      '壹佰贰拾',
      '零点零五',
      '两打',
    ],
  ],
  [
    Culture.English,
    englishNumeral,
    [
      'a dozen',
      'five eighths',
      'two and a half',
      'minus five',
      'three point one four',
      '2 million',
      'fourteen hundred',
      'one over three',
      'a hundredth',
    ],
  ],
])('number words in %s agree with Recognizers-Text', (culture, numeral, phrases) => {
  const theirs = (text) => Number(recognizeNumber(text, culture)[0].resolution.value);
  const ours = (text) => valueOf(inDigits(text)).valueOf();

  it.each(phrases)('%s', (text) => {
    expect(ours(text)).toBeCloseTo(theirs(text), 9);
  });

  it('on whole numbers, with and without zeros inside', () => {
    const digits = fc.array(fc.oneof(fc.constant(0), fc.nat(9)), { minLength: 1, maxLength: 11 });
    fc.assert(
      fc.property(
        digits.map((list) => Number(list.join(''))),
        (whole) => {
          expect([ours(numeral(whole)), theirs(numeral(whole))]).toEqual([whole, whole]);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});
