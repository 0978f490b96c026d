import { describe, expect, it } from 'vitest';
import { findHintQuestions } from '@/server/tutor/maths/rules/hint-questions';
import { say } from '@/shared/language';
import { lessonAt, sayAll } from '@/test/support/tutor/lesson';
import { CRAYONS } from '@/test/support/tutor/problems';

/** A lesson whose first step, which comes to 12, has just been given `hintText`. */
async function createHintedLesson(hintText, answer?) {
  const hint = { ...say(hintText, 'What about this?'), answer };
  const [firstStep, ...laterSteps] = CRAYONS.steps;
  const lesson = lessonAt({ problem: { ...CRAYONS, steps: [{ ...firstStep, hints: [hint, hint] }, ...laterSteps] } });
  await lesson.say({ action: 'hint' });
  return lesson;
}

const getVerdicts = (replies) => replies.map(({ verdict }) => verdict);

it.each([
  ['8和几凑成10？', ['2']],
  ['4 × 2是多少？再添几就是4 × 3？', ['8', '4']],
  ['34里最多有几个5？', ['6']],
  ['先想1里面有几个1/7。', ['7']],
  ['2 + 3 × 4是多少？', [undefined]],
  ['300里有几个0？', [undefined]],
  ['数一数有几捆。', [undefined]],
  ['求18里面有几个4，用哪种运算？', []],
  ['把亮起来的几位连着读。', []],
])('the questions in %s have the answers %j', (hintText, expected) => {
  expect(findHintQuestions(say(hintText, '')).map(({ answer }) => answer?.toFraction())).toEqual(expected);
});

describe('after a hint whose question code can solve', () => {
  it.each(['2', 'two', '8和2凑成10', '8+2=10'])('%s is confirmed and uses no attempt', async (text) => {
    const lesson = await createHintedLesson('8和几凑成10？');
    const { verdict, lines } = await lesson.say(text);
    expect([verdict, lines.at(-1), lesson.stage.wrongInARow]).toEqual(['partial', 'What is 4 × 3?', 0]);
  });

  it.each([
    [['3'], ['wrong']],
    [['12'], ['right']],
    [
      ['2', '2'],
      ['partial', 'wrong'],
    ],
    [
      ['3', '2'],
      ['wrong', 'wrong'],
    ],
  ])('%j is marked %j', async (texts, expected) => {
    expect(getVerdicts(await sayAll(await createHintedLesson('8和几凑成10？'), ...texts))).toEqual(expected);
  });
});

it.each([
  ['45', 'partial'],
  ['5', 'wrong'],
])('after a hint whose authored answer is 45, %s is marked %s', async (text, expected) => {
  const lesson = await createHintedLesson('每多买一本，就要多付多少元？', '45');
  expect((await lesson.say(text)).verdict).toBe(expected);
});

describe('after a hint whose question needs the figure', () => {
  it.each([
    [
      ['5', '12'],
      ['none', 'right'],
    ],
    [
      ['5', '6'],
      ['none', 'wrong'],
    ],
    [['999'], ['wrong']],
  ])('%j is marked %j', async (texts, expected) => {
    expect(getVerdicts(await sayAll(await createHintedLesson('图里有几行？'), ...texts))).toEqual(expected);
  });
});

it("a right answer to a misconception's question uses no attempt", async () => {
  const trap = { ...CRAYONS.traps[0], ask: say('算4 × 3的那一位要向前进几？', 'What does 4 × 3 carry?') };
  const lesson = lessonAt({ problem: { ...CRAYONS, traps: [trap] }, purpose: 'practice', part: 'practise' });
  await sayAll(lesson, '62', '1');
  expect(lesson.stage.wrongInARow).toBe(1);
});

it('marks a spoken option as a miss, even after a hint that asks for a number', async () => {
  const hint = say('数一数有几捆。', 'Count the bundles.');
  const answer = { kind: 'choice', options: [{ label: '4' }, { label: '12' }], correct: 1 };
  const [firstStep, ...laterSteps] = CRAYONS.steps;
  const steps = [{ ...firstStep, answer, traps: [], hints: [hint, hint] }, ...laterSteps];
  const lesson = lessonAt({ problem: { ...CRAYONS, steps } });
  await lesson.say({ action: 'hint' });
  expect((await lesson.say('四个')).verdict).toBe('wrong');
});
