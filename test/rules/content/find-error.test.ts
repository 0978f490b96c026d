import { describe, expect, it } from 'vitest';
import { findError } from '@/content/maths/frames';
import { listDistractors } from '@/content/maths/frames/distractors';
import { LOOK_ALIKES, PLAIN_WORDS, plainWordsFor } from '@/content/maths/frames/slip-words';
import { amount, range, t, trap } from '@/content/maths/kit';
import { calculate, workOut } from '@/content/maths/methods';
import { diameterAsRadius, distributesToOneTerm, ignoresBrackets } from '@/content/maths/misconceptions';
import { findMisconception } from '@/content/maths/misconceptions/catalogue';
import { seededRandom } from '@/shared/random';

const questionsOn = (sketch, limits) =>
  range(40).map((seed) => {
    const { prompt, answer, explanation } = findError('check', () => sketch, limits).make({
      random: seededRandom(seed),
      difficulty: 1,
      level: (...levels) => levels[0],
    });
    const options = answer.options.map(({ label }) => label.en);
    return {
      prompt,
      explanation,
      options,
      right: options[answer.correct],
      given: /answer is (.*)\. Check/.exec(prompt.en)?.[1],
    };
  });

const compasses = questionsOn({
  ...workOut('14 ÷ 2'),
  prompt: t`小明画的圆直径是14厘米。半径是多少？（单位：厘米） | Ming's circle is 14 across. What is its radius? (Use cm.)`,
  answer: amount(7, 'cm'),
  traps: [trap(diameterAsRadius, 14)],
});

describe("checking another child's work", () => {
  it('offers two corrections when only one cause can be traced', () => {
    const correction = expect.stringMatching(/^Wrong: it should be \d+ cm$/);
    for (const { options } of compasses) expect(options).toEqual([correction, correction, 'Makes no mistake']);
  });

  it('never offers the answer shown as its own correction', () => {
    for (const { options, given } of compasses) expect(options).not.toContain(`Wrong: it should be ${given}`);
  });

  it('names the cause in the explanation of a correction', () => {
    const { explanation } = compasses.find(({ given }) => given === '14 cm');
    expect(explanation.en).toContain(diameterAsRadius.name.en);
  });

  it('keeps corrections within maxAnswer', () => {
    const sketch = {
      ...workOut('16 ÷ 2'),
      prompt: t`指向几？ | Where does it point?`,
      traps: [trap(diameterAsRadius, 4)],
    };
    const values = questionsOn(sketch, { maxAnswer: 12 }).flatMap(({ options }) => options.join().match(/\d+/g));
    expect(new Set(values)).toEqual(new Set(['4', '7', '8', '9']));
  });

  it.each([
    ['6', '12', ['3']],
    ['880', '55', ['780', '980']],
    ['3.70', '3.69', ['2.70', '3.71', '4.70']],
    ['100.48', '301.44', ['90.48', '110.48']],
    ['47%', '4.7%', ['470%']],
    ['5/12', '11/12', ['7/12']],
  ])('draws a distractor in the form of %s and %s', (correct, wrong, expected) => {
    const drawn = range(20).map((seed) => listDistractors(amount(correct), wrong, [], seededRandom(seed))[0]);
    expect(new Set(drawn)).toEqual(new Set(expected));
  });

  it('shows right work as well as wrong, and marks each for what it is', () => {
    expect(new Set(compasses.map(({ given, right }) => `${given}: ${right}`))).toEqual(
      new Set(['7 cm: Makes no mistake', '14 cm: Wrong: it should be 7 cm']),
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
    expect(offered).not.toHaveLength(0);
    expect(Math.max(...offered)).toBeLessThan(2);
  });

  it('shows only the usual result of a cause', () => {
    const shown = questionsOn(calculate(workOut('78 × 55'))).map(({ given }) => given);
    expect(shown).toContain('780');
    expect(shown).not.toContain('825');
  });

  it('shows no misread sign where the method has a slip of its own', () => {
    expect(questionsOn(calculate(workOut('78 × 55'))).map(({ given }) => given)).not.toContain('133');
  });

  it.each([
    ['14片', t`还要几片？ | How many more?`],
    ['x = 14', t`解方程：2x = 14。 | Solve 2x = 14.`],
  ])('writes the answer shown as %s', (expected, prompt) => {
    const questions = questionsOn({ ...workOut('14 ÷ 2'), prompt, traps: [trap(diameterAsRadius, 14)] });
    expect(questions.map((question) => question.prompt.zh).join()).toContain(`答案是${expected}。`);
  });

  it('leaves a wrong fraction unreduced when its cause is asked for', () => {
    expect(questionsOn(calculate(workOut('3/7 × 3'))).map(({ given }) => given)).toContain('9/21');
  });

  it('shows no decimal to a child who is learning remainders', () => {
    for (const { given } of questionsOn(calculate(workOut('17 ÷ 6')))) expect(given).not.toContain('.');
  });

  it('words and groups only misconceptions that exist', () => {
    expect([...Object.keys(PLAIN_WORDS), ...LOOK_ALIKES.flat()].filter((id) => !findMisconception(id))).toEqual([]);
  });
});
