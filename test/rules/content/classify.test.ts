import { describe, expect, it } from 'vitest';
import { classify } from '@/content/maths/classify';
import { sharedMisconceptions } from '@/content/maths/misconceptions/predict';
import { checkWords } from '@/dev/content/check-words';
import { KNOWN_MISTAKES } from './known-mistakes';
import { WORDED_QUESTIONS } from './worded-questions';

describe('classify', () => {
  it.each(KNOWN_MISTAKES)('%s, answered %s instead of %s, shows %s', (question, wrong, right, misconception) => {
    const { parting, ...found } = classify(question, wrong);

    expect(found).toMatchObject({ misconception, errorType: expect.any(String) });
    expect(checkWords(parting)).toEqual([]);
    expect(classify(question, right)).toMatchObject({ misconception: null, errorType: null });
    expect(classify(question, '7919')).toMatchObject({ misconception: null, errorType: null });
  });

  it('is tried above on every misconception that has a rule', () => {
    const tried = KNOWN_MISTAKES.map((row) => row[3]);
    expect(sharedMisconceptions.filter(({ id, rule }) => rule && !tried.includes(id))).toEqual([]);
  });

  it.each([
    ['47 + 38 = ?', '七十五'],
    ['４７＋３８＝（ ）', '７５'],
    ['计算：47+38', '47+38=75'],
    ['( )-38=47', '75'],
    ['(47+38)×2=', '150'],
    ['4.7+3.8=', '7.5元'],
  ])('finds the lost carry in %s answered %s', (question, answer) => {
    expect(classify(question, answer).misconception).toBe('loses-carry');
  });

  it.each([
    ['3+2=', undefined, 'adding-within-5'],
    ['9+4=', undefined, 'nine-plus'],
    ['36+27=', undefined, 'column-addition'],
    ['503-127=', undefined, 'three-digit-subtraction'],
    ['1200-300=', undefined, 'adding-hundreds'],
    ['18000-1800=', undefined, null],
    ['7×8=', undefined, 'table-of-8'],
    ['24×3=', undefined, 'column-multiplication'],
    ['604×8=', undefined, 'multiplying-with-zeros'],
    ['48×6≈', undefined, 'estimating-products'],
    ['618÷6=', undefined, 'zeros-in-quotient'],
    ['782÷26=', undefined, 'long-division'],
    ['17÷5=', 2, 'written-division'],
    ['17÷5=', 5, 'decimal-divided-by-whole'],
    ['3×4+2=', 2, 'multiply-then-add'],
    ['3×4+2=', 3, 'two-level-operations'],
    ['36×25+75×36=', 4, 'distributive-law'],
    ['2/7+3/7=', 3, 'simple-fraction-sums'],
    ['2/7+3/7=', 5, 'adding-fractions'],
    ['80×25%=', undefined, 'percent-of-a-number'],
    ['3分米( )3厘米', undefined, 'millimetres-decimetres'],
    ['3角=( )分', undefined, 'renminbi'],
    ['2时=( )分', undefined, 'hours-minutes-seconds'],
    ['白兔有12只，黑兔有3只，白兔的只数是黑兔的几倍？', 2, 'times-as-many'],
    ['今天天气真好', 3, null],
    ...WORDED_QUESTIONS,
  ])('places %s in grade %s under %s', (question, grade, knowledgePointId) => {
    expect(classify(question, '', grade)).toMatchObject({
      knowledgePointId,
      errorType: 'unanswered',
      misconception: null,
    });
  });

  it('does not suspect a child of misusing a law that they have not met', () => {
    expect(classify('(6+4)×3=', '18', 3).misconception).toBe('ignores-brackets');
  });

  it.each(['', '=', '5÷0=', '0÷0=', '3-8=', '1/0=', '0/4÷0/5=', '0×x=0', '0米=( )克', `${'9'.repeat(400)}×7=`])(
    'names no cause for the broken question %#',
    (question) => {
      expect(classify(question, '41').misconception).toBeNull();
    },
  );
});
