import { describe, expect, it } from 'vitest';
import { plane, sized } from '@/content/maths/geometry';
import { amount, CHILDREN, lit, oneOf, PERSON, skill, t, trap } from '@/content/maths/kit';
import { mathsPoint } from '@/content/maths/points';
import { BACK, FRONT } from '@/content/maths/points/counting/queues';
import { checkPoint } from '@/dev/content/check-point';

const sound = mathsPoint('estimating-products');
const unlisted = { id: 'unlisted', ask: t`再想想？ | Think again?` };

function faultsWith(spoil) {
  const generator = skill('spoilt', ({ random }) => {
    const n = random.int(21, 90);
    const hints = { nudge: t`往后数。 | Count on.`, pointer: t`看个位。 | Look at the ones.` };
    const { step, ...changes } = spoil(n, random.pick(CHILDREN));
    return {
      prompt: t`${n} + 7是多少？ | What is ${n} + 7?`,
      answer: n + 7,
      routes: [`${n} + 7`],
      steps: [
        { ask: t`先加3呢？ | Add 3 first?`, answer: n + 3, sum: `${n} + 3`, ...hints, ...step },
        { ask: t`再加4呢？ | And 4 more?`, sum: `${n + 3} + 4`, ...hints },
      ],
      explanation: t`${n} + 7 = ${n + 7}。 | ${n} + 7 = ${n + 7}.`,
      ...changes,
    };
  });
  return checkPoint({ ...sound, generators: [generator] }, 3).filter((fault) => fault.includes('/spoilt'));
}

describe('the content check', () => {
  it('passes a sound generator', () => {
    expect(faultsWith(() => ({}))).toEqual([]);
  });

  it.each([
    ['A route does not give the answer', (n) => ({ routes: [`${n} + 8`] })],
    ['A sum is false', (n) => ({ explanation: t`${n} + 7 = ${n}。 | ${n} + 7 = ${n}.` })],
    ['gives a pending answer', (n) => ({ step: { nudge: t`是不是${n + 3}？ | Could it be ${n + 3}?` } })],
    ['gives a pending answer', (n, child) => ({ step: { pointer: t`${child}得${n + 7}。 | ${child} got ${n + 7}.` } })],
    ['The figure gives a pending answer', (n) => ({ figure: { kind: 'bond', whole: n + 7, parts: [n, 7] } })],
    ['A light names no part', () => ({ step: { pointer: lit(t`看这里。 | Look here.`, 'tens') } })],
    ['A queue faces away', () => ({ figure: { kind: 'queue', items: ['duck', 'cat'], ends: [BACK, FRONT] } })],
    [
      'A queue needs `ends`',
      () => ({ prompt: t`谁在前面？ | Who is in front?`, figure: { kind: 'queue', items: ['duck', 'cat'] } }),
    ],
    [
      'The figure gives a pending answer',
      (n) => ({
        figure: plane(sized(n, 20, 'cm')),
        answer: oneOf([t`长方形 | Rectangle`, t`梯形 | Trapezium`], t`长方形 | Rectangle`),
      }),
    ],
    ['Two options are the same', () => ({ step: { answer: oneOf(['1/2', '0.5'], '1/2') } })],
    ['A count is not a whole number', () => ({ step: { answer: amount(2.5, PERSON) } })],
    ['One language is missing', () => ({ explanation: t`只有中文。` })],
    ['A plural after 1', () => ({ explanation: t`有1个苹果。 | There is 1 apples.` })],
    ['The reply filter holds it back', () => ({ explanation: t`你叫什么名字？ | What is your name?` })],
    ["not in the point's list", (n) => ({ traps: [trap(unlisted, n)] })],
  ])('finds: %s', (rule, spoil) => {
    expect(faultsWith(spoil).join('\n')).toContain(rule);
  });
});
