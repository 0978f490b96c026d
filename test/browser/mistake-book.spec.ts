import { checkedPaper } from '@/test/support/papers';
import { button, enterAnswer, shown } from './support/actions';
import { expect, test } from './support/fixtures';
import { printed } from './support/papers';

test('the Mistake Book prints the entries of all its pages', async ({ page, signIn }) => {
  const { api, child } = await signIn();
  await checkedPaper(api, child.id, [Array.from({ length: 23 }, (_, index) => `${index + 10}+5=|1`)]);
  await page.goto('/app/mistakes/maths');

  await button(page, 'Print 23').click();

  await expect(printed(page).locator('.question')).toHaveCount(23);
});

async function openBookOffline(page, { api, child }) {
  await checkedPaper(api, child.id, [['24×3=|62']]);
  await page.goto('/app/mistakes/maths');
  await expect(page.getByRole('article')).toBeVisible();
  await page.context().setOffline(true);
}

test('marking an entry as mastered offline says so and keeps the entry', async ({ page, context, t, signIn }) => {
  await openBookOffline(page, await signIn());

  await button(page, 'Mark as mastered').click();
  await expect(shown(page, t('mistakes.moveOffline'))).toBeVisible();

  await context.setOffline(false);
  await button(page, 'Mark as mastered').click();
  await expect(shown(page, 'Nothing to put right')).toBeVisible();
});

test('a toast stays below the header while the offline strip shows', async ({ page, t, signIn }) => {
  await openBookOffline(page, await signIn());

  await button(page, 'Mark as mastered').click();

  const toast = page.getByRole('alert').filter({ hasText: t('mistakes.moveOffline') });
  const getBounds = (locator) => locator.evaluate((element) => element.getBoundingClientRect());
  await expect(toast).toBeVisible();
  const backButtonBounds = await getBounds(button(page, 'Back'));
  await expect.poll(async () => (await getBounds(toast)).top).toBeGreaterThanOrEqual(backButtonBounds.bottom);
});

test('a retry answered offline reschedules its entry when the connection returns', async ({
  page,
  context,
  t,
  signIn,
}) => {
  await openBookOffline(page, await signIn());

  await button(page, 'Try 1 again').click();
  await enterAnswer(page, t, { kind: 'number', value: '72' });
  await button(page, t('answer.check')).click();
  await button(page, 'Done').click();
  await expect(shown(page, t('mistakes.retried'))).toBeVisible();
  await expect(button(page, 'Try 1 again')).toBeHidden();

  await context.setOffline(false);
  await expect(shown(page, 'Back in 2 days')).toBeVisible();
});

test('practice on an English paper reschedules the missed question’s entry', async ({ page, t, signIn }) => {
  const { api, child } = await signIn();
  const { id } = await checkedPaper(api, child.id, [['朋友( )|freind']]);
  const { body: questions } = await api.get(`/papers/${id}/exercises`);
  await page.goto(`/app/papers/${id}`);

  await button(page, 'Practise my weak points').click();
  for (const { item } of questions) {
    await enterAnswer(page, t, item.answer);
    await button(page, t('answer.check')).click();
    await button(page, /^(Next question|Done)$/).click();
  }

  await expect(page.getByRole('heading', { name: 'Diagnosis Report' })).toBeVisible();
  const { entries } = (await api.get(`/children/${child.id}/mistakes?subject=english`)).body;
  expect(entries).toMatchObject([{ given: 'freind', daysToReview: 2 }]);
});
