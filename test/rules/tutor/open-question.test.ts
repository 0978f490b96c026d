import { describe, expect, it } from 'vitest';
import { finish } from '@/content/maths/kit/finish';
import { longDivision } from '@/content/maths/methods/long-division';
import { summarise } from '@/server/tutor/maths/rules/summary';
import { draw } from '@/server/tutor/maths/rules/tasks';
import { cuesIn } from '@/server/tutor/maths/rules/terms';
import { say } from '@/shared/language';
import { seededRandom } from '@/shared/random';
import { generateExample } from '@/test/support/generate-example';
import { lessonAt, sayAll } from '@/test/support/tutor/lesson';
import { CRAYONS } from '@/test/support/tutor/problems';

function createDivisionLesson(dividend, divisor) {
  const sketch = {
    ...longDivision(dividend, divisor),
    prompt: say(`${dividend} ÷ ${divisor}`, `${dividend} ÷ ${divisor}`),
  };
  return lessonAt({ problem: { ...CRAYONS, ...finish(sketch, seededRandom(1)) }, language: 'zh' });
}

const getLastReply = async (lesson, ...turns) => (await sayAll(lesson, ...turns)).at(-1);

describe('the empty box of a partly written result', () => {
  it.each([
    [26, ['1', '3']],
    [26, ['1', '6除以2等于3']],
    [406, ['2', '0', '3']],
    [27, ['1', '3']],
    [27, ['1', '3余1']],
  ])('accepts its digit in %i ÷ 2 after %j', async (dividend, turns) => {
    const reply = await getLastReply(createDivisionLesson(dividend, 2), ...turns);
    expect(reply).toMatchObject({ verdict: 'partial', text: expect.stringContaining('方框') });
  });

  it('rejects another digit', async () => {
    expect((await getLastReply(createDivisionLesson(26, 2), '1', '4')).verdict).toBe('wrong');
  });

  it('accepts its digit in a column sum', async () => {
    const figure = { kind: 'column', operator: '×', operands: [24, 3], filled: 1 };
    const steps = [CRAYONS.steps[0], { ...CRAYONS.steps[2], figure }];
    const reply = await getLastReply(lessonAt({ problem: { ...CRAYONS, steps } }), '12', '7');
    expect(reply).toMatchObject({ verdict: 'partial', text: expect.stringContaining('box') });
  });
});

describe('a long division', () => {
  it('shows the remainder that the step speaks of', async () => {
    const lesson = createDivisionLesson(52, 4);
    await lesson.say('1');
    expect(lesson.stage.board.figure).toEqual({ kind: 'division', dividend: 52, divisor: 4, filled: 1 });
  });

  it('shows the digit once it is brought down', async () => {
    const lesson = createDivisionLesson(52, 4);
    await sayAll(lesson, '1', '12');
    expect(lesson.stage.board.figure).toMatchObject({ filled: 1, bringsDown: true });
  });

  it('confirms that a leftover breaks into 10', async () => {
    expect((await getLastReply(createDivisionLesson(52, 4), '1', { action: 'hint' }, '10')).verdict).toBe('partial');
  });
});

describe('the final answer at an earlier step', () => {
  it("is confirmed after the step's own answer", async () => {
    expect((await lessonAt().say('72')).text).toMatch(
      /^The smaller question's answer is 12\. The whole problem comes to 72/,
    );
  });

  it('is a miss after a miss on that step', async () => {
    expect((await getLastReply(lessonAt(), '13', '72')).verdict).toBe('wrong');
  });

  it('is accepted after a miss on that step if it comes with its calculation', async () => {
    expect((await getLastReply(lessonAt(), '13', '24×3=72')).verdict).toBe('right');
  });

  it('is accepted after misses on the whole problem', async () => {
    const lesson = lessonAt({ purpose: 'practice', part: 'practise' });
    expect((await getLastReply(lesson, '70', '71', '72')).verdict).toBe('right');
  });
});

it('a hands-on problem asks the step that its hints belong to', () => {
  const problem = generateExample('bundle-tens');
  const lesson = lessonAt({ problem, purpose: 'newType', part: 'newType' });
  expect(lesson.transcript.at(-1)).toBe(`tutor: ${problem.steps[0].ask.en}`);
});

it('a reply that quotes a hint is understood after a miss in between', async () => {
  const hint = say('是要合起来，还是分开？', 'Join or split?');
  const steps = [{ ...CRAYONS.steps[0], hints: [hint, hint] }, CRAYONS.steps[2]];
  const lesson = lessonAt({ problem: { ...CRAYONS, steps }, language: 'zh' });
  expect((await getLastReply(lesson, { action: 'hint' }, '26', '分开')).text).toMatch(/对照题目|看看题目/);
});

describe('the summary', () => {
  it.each([
    ['a whole problem solved unaided', ['72'], 1],
    ["a problem solved in the tutor's steps", ['12', '60', '72'], 0],
    ['an admitted guess', ['72', '我瞎蒙的'], 0],
    ['a random tap', ['72', '我瞎按的'], 0],
    ['a denied random tap', ['72', '不是瞎按的'], 1],
    ['a denied guess', ['72', '不是瞎蒙的'], 1],
  ])('counts %s (%j) as %i solved alone', async (_, turns, expected) => {
    const lesson = lessonAt();
    await sayAll(lesson, ...turns);
    const { alone, highlights } = summarise(lesson.state);
    expect(alone).toBe(expected);
    expect(highlights.filter((highlight) => highlight.includes('no hints'))).toHaveLength(expected);
  });
});

it.each(['我瞎蒙的', '随便'])('%s in place of an explanation brings reasons to pick from', async (text) => {
  const lesson = lessonAt();
  await sayAll(lesson, '72', text);
  expect(lesson.state.waitingFor).toBe('reason');
});

it('the next problem does not repeat the calculation just solved', () => {
  const { state } = lessonAt();
  const drawAfter = (problem) =>
    draw(
      { ...state, task: { ...state.task, problem } },
      { knowledgePointId: 'short-division' },
      { asks: 'skill', difficulty: 1 },
    );
  const { routes } = drawAfter(CRAYONS);
  expect(drawAfter({ ...CRAYONS, routes }).routes).not.toEqual(routes);
});

it.each(['我瞎按的', '乱点的', '随便选的', '哼', '切', '懒得算'])('%s after a miss is understood', async (text) => {
  const lesson = lessonAt({ language: 'zh' });
  expect((await getLastReply(lesson, '9', text)).text).not.toMatch(/没太明白|没听|没看懂|回到题/);
});

it('a miss that was a guess records no misconception', async () => {
  const lesson = lessonAt();
  await sayAll(lesson, '9');
  lesson.state.task.firstMiss.misconceptionId = 'any-misconception';
  await sayAll(lesson, '我瞎按的');
  expect(lesson.state.task.firstMiss.misconceptionId).toBeUndefined();
});

it.each([
  ['因为毫米小，所以数就多', 1],
  ['单位变小了', 1],
  ['小猫很可爱', 0],
])('%s matches the cue 越小 %i times', (text, expected) => {
  expect(cuesIn(text, ['越小'])).toBe(expected);
});

it('admitting a guess is not praised as sharing a method', async () => {
  const lesson = lessonAt();
  await sayAll(lesson, '9', '我瞎按的');
  expect(lesson.state.habits).not.toContain('toldMethod');
});

it('does not credit the working of a final answer that was given early, after a hint', async () => {
  const lesson = lessonAt();
  await sayAll(lesson, { action: 'hint' }, '12', '72');
  expect([lesson.state.task.outcome, lesson.state.ownWorking]).toEqual(['helped', null]);
});
