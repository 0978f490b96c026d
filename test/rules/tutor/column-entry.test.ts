import { expect, it } from 'vitest';
import { lessonAt, sayAll } from '@/test/support/tutor/lesson';
import { CRAYONS } from '@/test/support/tutor/problems';

const COLUMN_FIGURE = { kind: 'column', operator: '×', operands: [24, 3] };

const createLesson = (overrides = {}) =>
  lessonAt({ problem: { ...CRAYONS, figure: COLUMN_FIGURE, ...overrides }, purpose: 'practice', part: 'practise' });

it.each([
  ['531', '135'],
  ['081', '180'],
  ['81', '180'],
  ['5.31', '13.5'],
])('%s for %s is asked for in the other order, and uses no attempt', async (typed, value) => {
  const lesson = createLesson({ answer: { kind: 'number', value } });
  expect(await lesson.say(typed)).toMatchObject({ verdict: 'form', text: expect.stringContaining('digits are right') });
  expect(lesson.stage.wrongInARow).toBe(0);
});

it('a retyped answer counts as solved alone', async () => {
  const lesson = createLesson();
  await sayAll(lesson, '27', '72');
  expect(lesson.state.task.outcome).toBe('alone');
});

it('the last digit alone is unfinished', async () => {
  expect(await createLesson().say('2')).toMatchObject({
    verdict: 'partial',
    text: expect.stringContaining('whole answer'),
  });
});

it.each([
  ['without a column figure', { figure: undefined }],
  ['when a misconception produces them', { traps: [{ ...CRAYONS.traps[0], given: '27' }] }],
])('reversed digits are a miss %s', async (_, overrides) => {
  expect((await createLesson(overrides).say('27')).verdict).toBe('wrong');
});
