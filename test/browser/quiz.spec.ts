import { itemOf } from '@/content/maths/draw';
import { generateExample } from '@/test/support/generate-example';
import { button, enterAnswer, savedOnPhone, shown } from './support/actions';
import { expect, test } from './support/fixtures';

async function startFirstQuiz(page, family, courseId = family.child.mathsEditionId) {
  const [lesson] = await family.lessonsOf(courseId);
  await page.goto(`/app/lessons/${lesson.id}/quiz`);
  await button(page, 'Start quiz').click();
  return (await family.quizOf(lesson.id)).items;
}

async function answer(page, t, items, how: 'right' | 'wrong' = 'right') {
  for (const item of items) {
    await enterAnswer(page, t, item.answer, how);
    // A child's double tap must skip no question.
    await button(page, /^(Next|Submit)$/).dblclick();
  }
}

const placeIsSaved = (page, index) =>
  expect.poll(() => page.evaluate(() => localStorage.getItem('thinkling.quizzes'))).toContain(`itemIndex\\":${index}`);

const firstStatus = async (family) => (await family.lessonsOf())[0].status;

test('acceptance 2: completing lesson 1 makes lesson 2 available and leaves lesson 3 locked', async ({
  page,
  t,
  signIn,
}) => {
  const family = await signIn();
  await answer(page, t, await startFirstQuiz(page, family));
  await expect(shown(page, '5/5')).toBeVisible();
  await button(page, 'Back to the map').click();

  const [first, second, third] = await family.lessonsOf();
  await expect(page.getByRole('button', { name: `${first.title} · Completed` })).toBeVisible();
  await expect(page.getByRole('button', { name: `${second.title} · Available` })).toBeVisible();
  await expect(page.getByRole('button', { name: `${third.title} · Locked` })).toBeVisible();
});

test('acceptance 3: when the ten minutes run out with 2 of 5 right, the score and the redo offer show', async ({
  page,
  t,
  signIn,
}) => {
  await page.clock.install();
  const items = await startFirstQuiz(page, await signIn());
  await expect(page.getByRole('timer')).toHaveAccessibleName(/10:00|9:\d\d/);
  await answer(page, t, items.slice(0, 2));

  await page.clock.fastForward('10:00');

  await expect(shown(page, '2/5')).toBeVisible();
  await expect(page.getByText('Right answer', { exact: true })).toHaveCount(3);
  await button(page, 'Redo the lesson').click();
  await expect(page.getByRole('region', { name: 'Board' })).toBeVisible();
});

test('acceptance 10: a quiz submitted offline shows its result, and syncs once when the connection returns', async ({
  page,
  context,
  t,
  signIn,
}) => {
  const family = await signIn();
  const items = await startFirstQuiz(page, family);
  const accepted = [];
  page.on('response', (response) => response.url().endsWith('/submission') && accepted.push(response.status()));

  await context.setOffline(true);
  await answer(page, t, items.slice(0, 4));
  await answer(page, t, items.slice(4), 'wrong');
  await expect(shown(page, '4/5')).toBeVisible();
  await button(page, 'Add to Mistake Book').click();
  await expect(shown(page, t('quiz.waitingToSync'))).toBeVisible();
  await button(page, 'Back to the map').click();
  await button(page, / · Available/).click();
  await expect(page.getByRole('heading', { name: 'Needs internet' })).toBeVisible();
  expect(await firstStatus(family)).not.toBe('completed');

  await context.setOffline(false);
  await expect(page.getByRole('log')).toContainText((await family.lessonsOf())[1].title);
  await expect
    .poll(async () => (await family.api.get(`/children/${family.child.id}/home`)).body.maths.mistakes.open)
    .toBe(1);
  expect(await firstStatus(family)).toBe('completed');
  expect(accepted).toEqual([200]);
});

test('a quiz keeps its place over a restart, and is handed in as it stood if the deadline passes meanwhile', async ({
  page,
  t,
  signIn,
}) => {
  const family = await signIn();
  await page.clock.install();
  await answer(page, t, (await startFirstQuiz(page, family)).slice(0, 3));
  await placeIsSaved(page, 3);
  await page.reload();
  await expect(shown(page, 'Question 4 of 5')).toBeVisible();

  const address = page.url();
  await page.goto('about:blank');
  await page.clock.fastForward('30:00');
  await page.goto(address);

  await expect(shown(page, '3/5')).toBeVisible();
  await expect.poll(() => firstStatus(family)).toBe('completed');
});

test('choices keep their order, and the pick its meaning, on going back and on a reload', async ({
  page,
  t,
  signIn,
}) => {
  const family = await signIn();
  const items = await startFirstQuiz(page, family, family.child.englishEditionId);
  const place = items.findIndex((item) => item.answer.kind === 'choice');
  await answer(page, t, items.slice(0, place));
  await enterAnswer(page, t, items[place].answer);
  const choices = page.getByRole('radiogroup', { name: 'Choices' });
  await expect(choices.getByRole('radio', { checked: true })).toBeVisible();
  const asLeft = await choices.ariaSnapshot();

  const moves = ['Next', t('quiz.previous')];
  for (const move of place === 0 ? moves : moves.toReversed()) await button(page, move).click();
  await expect.poll(() => choices.ariaSnapshot()).toBe(asLeft);
  await placeIsSaved(page, place);
  await page.reload();
  await expect.poll(() => choices.ariaSnapshot()).toBe(asLeft);
});

async function shadeTwoSquares(page, signIn) {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.route('**/quizzes', async (route) => {
    const quiz = await (await route.fetch()).json();
    await route.fulfill({ json: { ...quiz, items: [itemOf(generateExample('colour-as-many')), quiz.items[1]] } });
  });
  await startFirstQuiz(page, await signIn({ grade: 1 }));

  await page.getByRole('img', { name: /Squares to colour/ }).click({ position: { x: 20, y: 20 } });
  await button(page, 'A little more').click();
}

test('shading the figure of a hands-on question enters its answer', async ({ page, signIn }) => {
  await shadeTwoSquares(page, signIn);

  await expect(page.getByRole('textbox', { name: 'Your answer' })).toHaveValue('2');
});

test('a hands-on figure keeps its state on going back to its question', async ({ page, t, signIn }) => {
  await shadeTwoSquares(page, signIn);

  await button(page, 'Next').click();
  await button(page, t('quiz.previous')).click();
  await button(page, 'A little more').click();

  await expect(page.getByRole('textbox', { name: 'Your answer' })).toHaveValue('3');
});

async function submitQuizWithOneMistake(page, t, family) {
  const items = await startFirstQuiz(page, family);
  await answer(page, t, items.slice(0, 4));
  await answer(page, t, items.slice(4), 'wrong');
  await expect.poll(() => savedOnPhone(page)).toMatch(/submittedAt\W+\d/);
}

test('after a restart on the result, Home leads back to it until the child leaves it', async ({ page, t, signIn }) => {
  await submitQuizWithOneMistake(page, t, await signIn());

  await page.goto('/');
  await button(page, /See your quiz result/).click();
  await button(page, 'Add to Mistake Book').click();
  await button(page, 'Back').click();

  await expect(shown(page, '1 ready to try again')).toBeVisible();
  await expect(button(page, /See your quiz result/)).toBeHidden();
});

test('after a restart on the result, its lesson opens on it', async ({ page, t, signIn }) => {
  await submitQuizWithOneMistake(page, t, await signIn());

  await page.goto(page.url().replace(/\/quiz$/, ''));

  await expect(button(page, 'Add to Mistake Book')).toBeVisible();
});

test('on the smallest phone, the first correction is visible without scrolling', async ({ page, t, signIn }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await answer(page, t, await startFirstQuiz(page, await signIn()), 'wrong');

  await expect(page.getByText('Question 1', { exact: true })).toBeInViewport({ ratio: 0.99 });
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a slow double tap on Submit stays on the result', async ({ page, context, t, signIn }) => {
    const items = await startFirstQuiz(page, await signIn());
    await answer(page, t, items.slice(0, 4));
    await enterAnswer(page, t, items[4].answer, 'wrong');
    const { x, y, width, height } = await button(page, 'Submit').boundingBox();
    const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
    const session = await context.newCDPSession(page);
    const startSeconds = Date.now() / 1000 + 1;

    // Explicit timestamps keep the 450 ms interval independent of the machine's speed.
    for (const timestamp of [startSeconds, startSeconds + 0.45]) {
      await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
      await expect(shown(page, '4/5')).toBeVisible();
    }

    await button(page, 'Add to Mistake Book').click();
    await expect(shown(page, t('quiz.kept'))).toBeVisible();
  });
});
