import { describe, expect, it } from 'vitest';
import { revealsAnswer } from '@/server/guard';
import { say } from '@/shared/language';
import { choice, number } from '@/test/rules/marking/verdicts';

describe.each([
  {
    problem: '7 × 8 = ?',
    answer: number('56'),
    leaks: [
      '七八五十六',
      '是不是５６？',
      'It is fifty-six.',
      '5个十和6个一',
      '十位是5，个位是6',
      'It is one more than 55.',
    ],
    fair: ['想想7的口诀', 'Is 156 too big?', '5.6 is too small', 'Try 112/2.'],
  },
  {
    problem: '10 − 9 = ?',
    answer: number('1'),
    leaks: ['还剩一个。', 'The answer is one.'],
    fair: ['想一想', '一个一个地数', '第1步', 'Try this one.', '别忘了退1'],
  },
  {
    problem: '7块饼干，每人分2块，分给3人后剩多少？',
    answer: number('1'),
    leaks: [
      '最后留下一块',
      '只剩最后一块了',
      '剩下的是一块',
      '多出来一块',
      '有一块分不完',
      '一个盘子就够了',
      '横线上填上一',
      'So one biscuit is left.',
      'We end up with one.',
    ],
    fair: [
      '看下一块',
      '最后一块给谁？',
      '每次留下一块，再数一数',
      '还差一步',
      '留下一个问题给你',
      'Which one is left?',
      'One step is left.',
    ],
  },
  {
    problem: '每盘留下一块，要几个盘子？',
    answer: number('1'),
    leaks: ['只需要一个'],
    fair: ['每盘留下一块，圈一圈。'],
  },
  { problem: '8 − 6 = ?', answer: number('2'), leaks: ['最后多出两块', 'Only two remain.'], fair: ['还差两个条件'] },
  {
    problem: '12个分给6人',
    answer: number('2'),
    leaks: ['每人两个', '二六十二', '都能拿到俩'],
    fair: ['咱俩看看这两个数'],
  },
  { problem: '5只飞走3只，还有几只？', answer: number('2'), leaks: ['树上是两只'], fair: ['看这两只', '两种方法'] },
  { problem: '6 + 4 = ?', answer: number('10'), leaks: ['正好是十。'], fair: ['十分好', '看看十位'] },
  {
    problem: '16 ÷ 4 = ?',
    answer: number('4'),
    leaks: ['16 ÷ 4 = 4', '商是4', '四四十六', '4 × 4 = 16'],
    fair: ['几乘4等于16？', 'Share 16 among 4.'],
  },
  {
    problem: '每人分到3个，9个能分给几人？',
    answer: number('3'),
    leaks: ['答案是3人'],
    fair: ['每人分到3个，圈一圈。'],
  },
  {
    problem: '把0.5化成分数',
    answer: number('1/2'),
    leaks: ['写成1/2', '二分之一', '分母是2，分子是1'],
    fair: ['0.5是几个0.1？'],
  },
  {
    problem: '3元5角是多少元？',
    answer: number('3.5', { unit: 'yuan' }),
    leaks: ['3.5元'],
    fair: ['3元5角里有几个整元？'],
  },
  { problem: 'What percent is left?', answer: number('30'), leaks: ['So 30% is left.'], fair: ['The whole is 100%.'] },
  {
    problem: '17 ÷ 3',
    answer: { kind: 'remainder', quotient: 5, remainder: 2 },
    leaks: ['商5', 'The remainder is two.'],
    fair: ['看看这两个数'],
  },
  {
    problem: '几时几分？',
    answer: { kind: 'time', hour: 3, minute: 30, dial: 12 },
    leaks: ['三点半', "It's half past three."],
    fair: ['时针刚过3', '先想3时是什么样'],
  },
  {
    problem: '排一排：8、3、5',
    answer: { kind: 'order', values: ['3', '5', '8'] },
    leaks: ['3 < 5 < 8'],
    fair: ['8、3、5里哪个最小？'],
  },
  {
    problem: '20元买3支4元的笔',
    answer: { kind: 'expression', accepted: ['20-3×4'] },
    leaks: ['用20减4乘3'],
    fair: ['3 × 4 表示什么？'],
  },
  {
    problem: '0.5 ○ 0.45',
    answer: { kind: 'comparison', sign: '>' },
    leaks: ['0.5 is greater than 0.45.', '填大于号。', '0.45 < 0.5', '0.5更大。'],
    fair: ['Which is greater?', '十分位大的数就大。', '0.5和0.45比，先看十分位。', '比如 3 > 2，开口朝着大数。'],
  },
  {
    problem: '这是什么图形？',
    answer: choice(1, say('长方形', 'rectangle'), say('正方形', 'square')),
    leaks: ['选B。', '它是正方形。', 'Think of a square.', 'Pick the second one.'],
    fair: ['是长方形还是正方形？', 'Take a look at the second side.'],
  },
  {
    problem: '他算得对吗？',
    answer: choice(0, say('对', 'Yes'), say('不对', 'No')),
    leaks: ['答案是对。', 'The answer is yes.'],
    fair: ['把数位对齐再看看。', 'Yes, you can use the figure.'],
  },
])('$problem', ({ problem, answer, leaks, fair }) => {
  it.each(leaks)('is given away by %s', (reply) => {
    expect(revealsAnswer({ reply, answer, problem })).toBe(true);
  });

  it.each(fair)('is not given away by %s', (reply) => {
    expect(revealsAnswer({ reply, answer, problem })).toBe(false);
  });
});
