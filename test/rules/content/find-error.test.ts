import { describe, expect, it } from 'vitest';
import { findError } from '@/content/maths/frames';
import { LOOK_ALIKES, PLAIN_WORDS, plainWordsFor } from '@/content/maths/frames/slip-words';
import { amount, range, t, trap } from '@/content/maths/kit';
import { calculate, workOut } from '@/content/maths/methods';
import { diameterAsRadius, distributesToOneTerm, ignoresBrackets } from '@/content/maths/misconceptions';
import { findMisconception } from '@/content/maths/misconceptions/catalogue';
import { seededRandom } from '@/shared/random';

const questionsOn = (sketch) =>
  range(40).map((seed) => {
    const { prompt, answer } = findError('check', () => sketch).make({
      random: seededRandom(seed),
      difficulty: 1,
      level: (...levels) => levels[0],
    });
    const options = answer.options.map(({ label }) => label.en);
    return { prompt, options, right: options[answer.correct], given: /answer is (.*)\. Check/.exec(prompt.en)?.[1] };
  });

const compasses = questionsOn({
  ...workOut('14 ÷ 2'),
  prompt: t`小明画的圆直径是14厘米。半径是多少？（单位：厘米） | Ming's circle is 14 across. What is its radius? (Use cm.)`,
  answer: amount(7, 'cm'),
  traps: [trap(diameterAsRadius, 14)],
});

describe("checking another child's work", () => {
  it('offers no slip in arithmetic when no sum is on show', () => {
    for (const { options } of compasses) expect(options).toEqual([diameterAsRadius.name.en, 'Makes no mistake']);
  });

  it('shows right work as well as wrong, and marks each for what it is', () => {
    expect(new Set(compasses.map(({ given, right }) => `${given}: ${right}`))).toEqual(
      new Set(['7 cm: Makes no mistake', `14 cm: ${diameterAsRadius.name.en}`]),
    );
  });

  it('follows the question with the work of a child who is not in it', () => {
    for (const { prompt } of compasses) {
      expect(prompt.zh).toMatch(/）(?!小明)..的答案/);
      expect(prompt.en).toMatch(/\.\) \w+’s answer/);
    }
  });

  it('never offers two causes of the answer shown', () => {
    const causesOf90 = [ignoresBrackets, distributesToOneTerm].map((cause) => plainWordsFor(cause).en);
    const offered = questionsOn(calculate(workOut('(34 + 63 ÷ 9) × 8')))
      .filter(({ given }) => given === '90')
      .map(({ options }) => options.filter((option) => causesOf90.includes(option)).length);
    expect(new Set(offered)).toEqual(new Set([1]));
  });

  it('shows no decimal to a child who is learning remainders', () => {
    for (const { given } of questionsOn(calculate(workOut('17 ÷ 6')))) expect(given).not.toContain('.');
  });

  it('words and groups only misconceptions that exist', () => {
    expect([...Object.keys(PLAIN_WORDS), ...LOOK_ALIKES.flat()].filter((id) => !findMisconception(id))).toEqual([]);
  });
});
