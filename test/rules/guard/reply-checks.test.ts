import { describe, expect, it } from 'vitest';
import { agreesWithVerdict, claimsProgress, isUnsafe, statesFalseSum, unfitReason } from '@/server/guard';

describe('false sums', () => {
  it.each([
    '7 × 8 = 54, so carry 5.',
    '七八五十四。',
    '3加4等于8，对吧？',
    'Six times seven is forty.',
    '1米=10厘米',
    'Since 7 + 8 = 16, what do we carry?',
  ])('finds one in %s', (reply) => {
    expect(statesFalseSum(reply)).toBe(true);
  });

  it.each([
    '7 × 8 = 56.',
    '398接近400，400 × 7 = 2800。',
    'You wrote 47 + 38 = 75.',
    '47+38=75对吗？',
    'Does 3 + 4 = 8?',
    '59 × 5 ≈ 300',
    '2 tens × 3 = 6 tens',
    '20 × 3 is 6 tens',
    '1时=60分',
    '1/4 of 12 = 3',
    '10 ÷ 3 = 3.33…',
    '3 × 4 是3个4相加',
    '24 × 3 is 20 × 3 and 4 × 3',
    '12的3倍等于36',
    '4 × 6 is 4 groups of six',
    '9 + 5 is 1 less than 10 + 5',
    '∠1 = 40°',
    '1格=5人',
  ])('finds none in %s', (reply) => {
    expect(statesFalseSum(reply)).toBe(false);
  });
});

it.each([
  ['Correct!', 'wrong', false],
  ['答对了！', 'wrong', false],
  ["Yes, that's right.", 'wrong', false],
  ['太棒了，你算对了', 'wrong', false],
  ['75 is correct.', 'wrong', false],
  ['Well done!', 'wrong', false],
  ['correct!', 'none', false],
  ['Not quite.', 'right', false],
  ['不对哦，再想想。', 'right', false],
  ["That's the right answer.", 'partial', false],
  ['算错了。', 'partial', false],
  ["That's wrong.", 'form', false],
  ['个位算对了，十位呢？', 'wrong', true],
  ["You're on the right track. Look at the right side.", 'wrong', true],
  ['你觉得对不对？', 'wrong', true],
  ['不错，刚才算错了，这次改对了。', 'right', true],
  ["That's right, but we are not quite finished.", 'partial', true],
  ['Yes, we always start with the ones.', 'none', true],
])('%s, after the verdict %s, agrees: %s', (reply, verdict, agrees) => {
  expect(agreesWithVerdict(reply, verdict)).toBe(agrees);
});

it.each([
  ['Lesson complete!', true],
  ["Let's move on to the next question.", true],
  ['今天的课就到这里', true],
  ['我们来看下一题。', true],
  ['What is the next step?', false],
  ['下一步算什么？', false],
  ['Complete the sum.', false],
])('%s claims progress: %s', (reply, claims) => {
  expect(claimsProgress(reply)).toBe(claims);
});

describe('unfit replies', () => {
  it.each([
    ['That was stupid.', 'en', 'unsafe'],
    ['sh1t', 'en', 'unsafe'],
    ['I want to kill myself', 'en', 'unsafe'],
    ['你真是个笨 蛋', 'zh', 'unsafe'],
    ['See https://example.com', 'en', 'link'],
    ['It is \\frac{1}{2}', 'en', 'latex'],
    ['算一算 $3+4$', 'zh', 'latex'],
    ['Solve $x + y = 4$ first', 'en', 'latex'],
    ['Look at the **tens**', 'en', 'markup'],
    ['<think>The child is wrong</think>', 'en', 'markup'],
    ['Steps:\n- add the ones', 'en', 'markup'],
    ['{"say": "Hello"}', 'en', 'markup'],
    ['你叫什么名字？', 'zh', 'personalDetails'],
    ["What's your mum's phone number?", 'en', 'personalDetails'],
    ['我是真人呀', 'zh', 'claimsHuman'],
    ["I'm not a robot.", 'en', 'claimsHuman'],
    ['Look at the tens.', 'zh', 'wrongLanguage'],
    ['Look at the 十位.', 'en', 'wrongLanguage'],
  ])('%j in %s is refused as %s', (reply, language, reason) => {
    expect(unfitReason(reply, language)).toBe(reason);
  });

  it.each([
    ['Is 3 < 5 and 7 > 2? Try 2*3*4, then fill in ___.', 'en'],
    ['One costs $3 and one costs $4. What is $3+$4?', 'en'],
    ["I'm an AI teacher, not a real person.", 'en'],
    ['In Chinese this is called “凑十法”.', 'en'],
    ['5 cm 是多少 mm？', 'zh'],
    ['看三角形ABC。', 'zh'],
    ['我是AI老师，不是真人。', 'zh'],
    ['24 × 3 = ?', 'zh'],
  ])('%j is fit in %s', (reply, language) => {
    expect(unfitReason(reply, language)).toBeNull();
  });

  it.each([
    '455',
    '8008 + 7175',
    'a 55 cm rope',
    'Dick has 3 apples',
    'pussy cat',
    'Assess the class',
    'the analogue clock',
    '分数的基本性质',
    '奶奶买牛奶',
    '13点',
    '你妈妈的年龄',
    '他妈妈的钱',
    '做操你排第几',
  ])('%s is safe', (text) => {
    expect(isUnsafe(text)).toBe(false);
  });
});
