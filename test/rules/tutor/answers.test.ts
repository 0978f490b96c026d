import { describe, expect, it } from 'vitest';
import { say } from '@/shared/language';
import { lessonAt, sayAll, sit } from '@/test/support/tutor/lesson';
import { CRAYONS } from '@/test/support/tutor/problems';

const whole = (scene?) => lessonAt({ purpose: 'practice', part: 'practise', ...scene });
const withAnswer = (answer) => ({
  ...CRAYONS,
  answer,
  traps: [],
  routes: [],
  steps: [CRAYONS.steps[0], { ...CRAYONS.steps[2], answer }],
});
const verdicts = (replies) => replies.map(({ verdict }) => verdict);

describe('a miss', () => {
  it('gets a question, then a hint on the figure, then the worked answer and an easier twin', async () => {
    const lesson = lessonAt();
    expect((await lesson.say('13')).text).toMatch(/how did you .* 13\?/i);
    expect((await lesson.say('14')).text).toContain('Look at the lit bar.');
    expect(lesson.stage.board).toMatchObject({ lights: ['bar:0'], lines: [] });
    expect(await lesson.say('15')).toMatchObject({ moodSignal: 'frustrated', text: expect.stringContaining('is 12.') });
    expect(lesson.stage.board.lines).toHaveLength(3);

    await lesson.say({ action: 'continue' });
    expect(lesson.state.task).toMatchObject({
      purpose: 'twin',
      problem: { generatorId: CRAYONS.generatorId, difficulty: 1 },
    });
  });

  it('for the third time gets a short reply, and a long explanation only when the child asks', async () => {
    const long = CRAYONS.explanation.en.repeat(4);
    const lesson = lessonAt({ problem: { ...CRAYONS, explanation: say(long, long) } });
    const [, , third, asked] = await sayAll(lesson, '13', '14', '15', "i don't get it");
    expect(third.text.length).toBeLessThan(160);
    expect(asked.text).toContain(long);
    expect(lesson.stage.awaiting.kind).toBe('continue');
  });

  it('that a misconception explains gets its question, and is recorded with its cause', async () => {
    const lesson = whole();
    expect((await lesson.say('62')).text).toContain('Where did it go?');
    expect(lesson.prompts[0].input).toContain('Loses the carry');
    await lesson.say('72');
    expect(lesson.state.findings).toMatchObject([{ outcome: 'helped', given: '62', misconceptionId: 'loses-carry' }]);
  });

  it('twice over breaks a whole problem into steps', async () => {
    const lesson = whole();
    const [, second, third] = await sayAll(lesson, '70', '71', '12');
    expect(second.lines.at(-1)).toBe('What is 4 × 3?');
    expect(third.verdict).toBe('right');
  });

  it('three times in quick succession is asked to slow down', async () => {
    const guesses = await sayAll(lessonAt(), ...['1', '2', '3'].map((text) => ({ text, seconds: 1 })));
    const tries = await sayAll(lessonAt(), '1', '2', '3');
    expect([guesses, tries].map((replies) => /slow/i.test(replies[2].lines[0]))).toEqual([true, false]);
  });

  it.each([
    [{ kind: 'number', value: '72' }, '24×3=70'],
    [
      { kind: 'choice', correct: 0, options: [{ label: say('够', 'Enough') }, { label: 'First I add: 12 + 3 = 15' }] },
      'B. First I add: 12 + 3 = 15',
    ],
    [
      { kind: 'choice', correct: 0, options: [{ label: say('够', 'Enough') }, { label: say('不够', 'Too few') }] },
      '9999',
    ],
    [{ kind: 'comparison', sign: '<' }, '>'],
    [{ kind: 'remainder', quotient: 5, remainder: 2 }, '9999'],
    [{ kind: 'time', hour: 3, minute: 30, dial: 12 }, '6:15'],
    [{ kind: 'ratio', terms: ['2', '3'] }, '3:2'],
    [{ kind: 'order', values: ['1', '2', '3'] }, '3,2,1'],
    [{ kind: 'set', values: ['2', '4'] }, '9999'],
    [{ kind: 'expression', accepted: ['24×3'] }, '24+3'],
    [{ kind: 'estimate', value: '60', low: '60', high: '75' }, '600'],
    [{ kind: 'code', digits: '0312' }, '9999'],
  ])('three times on a warm-up of kind %j brings the worked answer', async (answer, wrong) => {
    const lesson = lessonAt({ problem: withAnswer(answer), purpose: 'opener', part: 'warmUp' });
    const { key } = lesson.stage.awaiting;
    const misses = await sayAll(lesson, wrong, wrong);
    expect(lesson.stage.awaiting.key).toBe(key);
    expect(misses.map(({ text }) => text).join()).not.toContain(CRAYONS.explanation.en);
    expect(await lesson.say(wrong)).toMatchObject({
      moodSignal: 'frustrated',
      text: expect.stringContaining(CRAYONS.explanation.en),
    });
  });
});

describe('a twin', () => {
  it('gives help before the first attempt at the step that was missed', async () => {
    const lesson = lessonAt();
    await sayAll(lesson, '13', '14', '15', { action: 'continue' });
    const [{ simpler, hints }] = lesson.state.task.problem.steps;
    expect(lesson.transcript.at(-1)).toContain((simpler?.ask ?? hints[0]).en);
  });

  it('gives no such help at a step that the child had solved', async () => {
    const lesson = lessonAt();
    await sayAll(lesson, '12', '13', '14', '15', { action: 'continue' });
    expect(lesson.state.task).toMatchObject({ purpose: 'twin', wasHelped: false, supportedStepIndex: 1 });
  });

  it('follows a worked answer that release 1.0.0 stored', async () => {
    const lesson = lessonAt();
    await sayAll(lesson, '13', '14', '15');
    const stored = JSON.parse(JSON.stringify(lesson.state));
    delete stored.task.closedAtStepIndex;
    const resumed = sit({ state: stored, after: [] });
    await resumed.say({ action: 'continue' });
    expect(resumed.state.task).toMatchObject({ purpose: 'twin', supportedStepIndex: 0 });
  });
});

describe('a choice', () => {
  const answer = { kind: 'choice', correct: 1, options: [{ label: 'Too few' }, { label: 'Enough' }] };

  it.each([
    [1, false],
    [20, true],
  ])('put right after %i s a pick counts as a correction: %s', async (seconds, expected) => {
    const lesson = whole({ problem: withAnswer(answer) });
    await sayAll(lesson, { text: 'A. Too few', seconds }, { text: 'B. Enough', seconds });
    expect(lesson.state.habits.includes('corrected')).toBe(expected);
  });

  it('is not asked as a hint while its options are hidden', async () => {
    const problem = { ...CRAYONS, steps: [{ ...CRAYONS.steps[0], answer }, CRAYONS.steps[2]] };
    const [, second] = await sayAll(lessonAt({ problem, purpose: 'opener', part: 'warmUp' }), '70', '71');
    expect(second.text).toContain('What do you know already?');
  });
});

describe('a sulking child', () => {
  it('hears a hint repeated only once', async () => {
    const replies = await sayAll(lessonAt(), '12', 'idk', 'idk', 'idk', 'idk', '13', 'idk', 'idk');
    expect(replies.filter(({ text }) => /lit bar|know already/.test(text))).toHaveLength(3);
  });

  it.each(['whatever', '随便', '不要'])(
    'who says "%s" gets a smaller question, and no credit for a method',
    async (text) => {
      const lesson = lessonAt();
      const [, reply] = await sayAll(lesson, '13', text);
      expect(reply.lines.at(-1)).toBe('What is 4 + 4?');
      expect(lesson.state.habits).not.toContain('toldMethod');
    },
  );
});

describe('the reply to "how did you get that?"', () => {
  it.each([
    ['74', '4×3=14, then I added 60', '4 × 3 needs another look'],
    ['27', '24+3=27', 'whether the question asks for that'],
    ['27', 'I added 24 and 3', 'So you added'],
    ['70', 'just guessed', 'it was a guess'],
    ['70', 'on my fingers', 'So you counted'],
  ])('after %s, "%s" is used and costs nothing', async (miss, method, remark) => {
    const lesson = whole();
    const [, reply] = await sayAll(lesson, miss, method);
    expect(reply).toMatchObject({ verdict: 'none', text: expect.stringContaining(remark) });
    expect(lesson.stage.wrongInARow).toBe(1);
  });
});

describe('what is true is never wrong', () => {
  it.each(['20×3=60', '二十乘三等于六十', '24+24=48', '25×3=75'])(
    '%s is on the way, and the child still solves it alone',
    async (middle) => {
      const lesson = whole();
      expect(verdicts(await sayAll(lesson, middle, '72'))).toEqual(['partial', 'right']);
      expect(lesson.state.findings).toMatchObject([{ outcome: 'alone' }]);
    },
  );

  it('the final answer is accepted at the first step', async () => {
    const lesson = lessonAt();
    expect((await lesson.say('72')).verdict).toBe('right');
    expect(lesson.stage.part).toBe('explain');
  });

  it("so are the right option's words, but not its letter, before the options show", async () => {
    const options = [{ label: 'Too few' }, { label: 'Enough' }];
    const lesson = lessonAt({ problem: withAnswer({ kind: 'choice', correct: 1, options }) });
    expect(verdicts(await sayAll(lesson, 'B', 'it is enough'))).toEqual(['none', 'right']);
  });

  it('the wrong form, two values and half a number cost no attempt', async () => {
    const lesson = whole({ problem: withAnswer({ kind: 'number', value: '2/3', form: 'simplest' }) });
    expect(verdicts(await sayAll(lesson, '6/9', '1/3 or 2/3', '3/'))).toEqual(['form', 'none', 'none']);
    expect(lesson.stage.wrongInARow).toBe(0);
  });

  it('an explanation that ends like a request for help still counts', async () => {
    const lesson = lessonAt();
    const replies = await sayAll(
      lesson,
      '72',
      'I split the tens from the ones and add both parts, so I can explain it',
    );
    expect(verdicts(replies)).toEqual(['right', 'right']);
  });

  it("but the last step's answer given again is", async () => {
    expect(verdicts(await sayAll(lessonAt(), '12', '12'))).toEqual(['right', 'wrong']);
  });
});

describe('repeated addition where a product is expected', () => {
  const answer = { kind: 'expression', accepted: ['24 × 3'] };
  const problem = { ...CRAYONS, steps: [{ ...CRAYONS.steps[0], answer }, ...CRAYONS.steps] };

  it('is asked for as a multiplication', async () => {
    const reply = await lessonAt({ problem }).say('24+24+24');
    expect(reply.verdict).toBe('form');
    expect(reply.text).toContain('write it with ×');
  });

  it('gets a hint when it is sent again', async () => {
    const [, second] = await sayAll(lessonAt({ problem }), '24+24+24', '24+24+24');
    expect(second.text).toContain('What do you know already?');
  });
});

describe('a number without working', () => {
  const createProblem = (prompt, value, routes) => ({
    ...withAnswer({ kind: 'number', value }),
    prompt: say(prompt, prompt),
    routes,
  });
  const makeTen = createProblem('9 + 4', '13', ['9 + 4', '9 + 1 + (4 - 1)']);
  const twoOperations = createProblem('50 - 3 × 7', '29', ['50 - 3 × 7']);

  it.each(['3', '10'])('is wrong as the answer to a single operation: %s for 9 + 4', async (text) => {
    expect((await whole({ problem: makeTen }).say(text)).verdict).toBe('wrong');
  });

  it.each([
    ['3', makeTen],
    ['21', twoOperations],
  ])('is wrong at a step that asks for another number: %s', async (text, problem) => {
    expect((await lessonAt({ problem }).say(text)).verdict).toBe('wrong');
  });

  it('is an intermediate result of two operations, and is not praised as a method', async () => {
    const lesson = whole({ problem: twoOperations });
    expect((await lesson.say('21')).verdict).toBe('partial');
    expect(lesson.state.habits).not.toContain('ownRoute');
  });
});

it("a missed problem's answer is accepted when tapped among its first step's numbers", async () => {
  const options = ['5', '6', '7', '8'].map((label) => ({ label }));
  const problem = withAnswer({ kind: 'choice', options, correct: 3 });
  problem.steps[0] = { ...problem.steps[0], answer: { kind: 'choice', options, correct: 0 } };
  const [, , third] = await sayAll(whole({ problem }), 'B. 6', 'C. 7', 'D. 8');
  expect(third).toMatchObject({ verdict: 'right', text: expect.stringContaining('comes to “8”') });
});

describe('the worked answer at an early step', () => {
  const explanation = say('4 × 3 = 12，60 + 12 = 72。', '4 × 3 = 12, and 60 + 12 = 72.');
  const getWorkedAnswer = async (grade) =>
    (await sayAll(lessonAt({ problem: { ...CRAYONS, explanation }, grade }), '13', '14', '15')).at(-1).text;

  it('speaks the method in grade 1', async () => {
    expect(await getWorkedAnswer(1)).toContain(explanation.en);
  });

  it('states the final answer when the method is left on the board', async () => {
    expect(await getWorkedAnswer(3)).toContain('The final answer is 72.');
  });
});
