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

test('marking an entry as mastered offline says so and keeps the entry', async ({ page, context, t, signIn }) => {
  const { api, child } = await signIn();
  await checkedPaper(api, child.id, [['24×3=|62']]);
  await page.goto('/app/mistakes/maths');
  await expect(page.getByRole('article')).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Mark as mastered').click();
  await expect(shown(page, t('mistakes.moveOffline'))).toBeVisible();

  await context.setOffline(false);
  await button(page, 'Mark as mastered').click();
  await expect(shown(page, 'Nothing to put right')).toBeVisible();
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
