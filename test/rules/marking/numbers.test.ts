import { expect, it } from 'vitest';
import { say } from '@/shared/language';
import { markAnswer } from '@/shared/marking';
import { describeMarking, number } from './verdicts';

describeMarking('no symbol is dropped from 35', number('35'), { wrong: ['3/5', '3.5', '-35', '35%', '35k'] });

describeMarking('7/4 in any form', number('7/4'), { right: ['1 3/4', '1又3/4', '一又四分之三', '1.75', '14/8'] });

describeMarking('7/4 as an improper fraction', number('7/4', { form: 'improper' }), {
  right: ['7/4', '四分之七'],
  needsImproper: ['1 3/4', '1.75'],
});

describeMarking('7/4 as a mixed number', number('7/4', { form: 'mixed' }), {
  right: ['1又3/4'],
  needsMixed: ['7/4', '1.75'],
});

describeMarking('0.25 as a percentage', number('0.25', { form: 'percent' }), {
  right: ['百分之二十五'],
  needsPercent: ['1/4'],
  wrong: ['25'],
});

describeMarking('0.5 as a fraction', number('1/2', { form: 'fraction' }), { right: ['5/10'], needsFraction: ['0.5'] });

describeMarking('1.1 × 3, with no floating point', number('3.3'), {
  right: ['3.3', '3.30'],
  wrong: ['3.3000000000000003'],
});

describeMarking('2/3 in lowest terms', number('2/3', { form: 'simplest' }), {
  right: ['2/3', '6/9=2/3'],
  notReduced: ['6/9'],
  wrong: ['0.666666666667'],
});

describeMarking('0.6 metres', number('0.6', { unit: 'm' }), {
  right: ['.6米', '０．６', '零点六米', '点六'],
  otherUnit: ['60厘米'],
  wrongUnit: ['0.6厘米', '0.6个', '0.6 gallons'],
});

describeMarking('2000 metres', number('2000', { unit: 'm' }), { right: ['两千米'], otherUnit: ['2千米', '两公里'] });

describeMarking('2 kilometres', number('2', { unit: 'km' }), { right: ['两千米', '2km'], otherUnit: ['2000米'] });

describeMarking('3.5 yuan as a decimal', number('3.5', { unit: 'yuan', form: 'decimal' }), {
  right: ['3.50', '3元5角是3.5元'],
  needsDecimal: ['3元5角', '三块五'],
});

describeMarking('6 tens', number('6', { counter: say('个十', 'tens') }), {
  right: ['6', '六个十', 'six tens'],
  wrong: ['6个一', '6 hundreds', '6米'],
});

describeMarking('60', number('60'), { right: ['+60'], form: ['6个十', '6 tens', '5个十和10个一', '3个20'] });

describeMarking('35 ten thousands', number('35', { counter: say('万', 'ten thousands') }), {
  right: ['三十五万'],
  wrong: ['35万5', '3.5万'],
});

describeMarking('a price cut to 8 tenths', number('8', { counter: say('折', 'tenths') }), {
  right: ['打八折', '8 tenths'],
  wrong: ['八五折'],
});

describeMarking('5 marbles', number('5', { counter: say('颗', 'marbles') }), {
  right: ['5个', 'five marbles'],
  wrong: ['5 m', '5颗半', '3 marbles plus 5 marbles'],
  none: ['3颗珠子加5颗珠子'],
});

describeMarking('third in a queue', number('3'), {
  right: ['第3个', '排第三', '3rd', 'the third one'],
  none: ['第3题', 'step 3'],
});

describeMarking('a missing addend of 5', number('5'), { right: ['5, 7+5=12', '是5，因为7+5=12'], wrong: ['7+5=12'] });

describeMarking('words that hold no answer', number('1'), {
  malformed: ['3/', '1..5', '1+', '十一十二', '1/0', '1'.repeat(301)],
  noValue: ['.', '', '   ', '想一想', 'not 1', '1，不对', 'more than 1', 'carry the 1'],
  question: ['why do we carry the 1?', '为什么要进1', "I don't get where the 1 goes"],
  rivalValues: ['1 or 2', '一两个', '1还是2'],
});

describeMarking(
  'an estimate of about 300 yuan',
  { kind: 'estimate', value: '300', low: '285', high: '315', unit: 'yuan' },
  {
    right: ['大约300元', '三百左右', 'about 290', '59×5≈300', '315'],
    wrong: ['316', '30', '300米'],
    unfinishedSum: ['60×5'],
  },
);

describeMarking(
  '17 ÷ 3',
  { kind: 'remainder', quotient: 5, remainder: 2 },
  {
    right: ['5……2', '5...2', '5余2', '5 r 2', '5 boxes with 2 left over'],
    missingRemainder: ['5'],
    reversed: ['2余5'],
    unfinishedSum: ['17÷3'],
    wrong: ['4……5', '5.2'],
    malformed: ['5……'],
  },
);

describeMarking(
  '15 ÷ 3 where a remainder may be given',
  { kind: 'remainder', quotient: 5, remainder: 0 },
  { right: ['5', '5余0', '5，没有余数'] },
);

it.each([
  ['我觉得是十二', '12'],
  ['13, no wait, 12', '12'],
  ['一又二分之一', '1 1/2'],
  ['三乘四', '3 × 4'],
  ['五余二', '5……2'],
])('reads %s as %s', (given, reading) => {
  expect(markAnswer(number('12'), given).reading).toBe(reading);
});

describeMarking('a remainder stated with 留下', number('1'), { right: ['留下一块', '最后留下一块'] });
