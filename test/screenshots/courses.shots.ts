import { button, enterAnswer, passParentGate, shown } from '@/test/browser/support/actions';
import { expect, test } from './fixtures';

test('the catalogues and Subscription', async ({ page, t, shot, shotsOfWaiting, signIn }) => {
  const family = await signIn();
  await shotsOfWaiting('topic-courses', '/app/catalogue/topic', '**/children/*/courses');
  await shotsOfWaiting('subscription', '/app/subscription', '**/billing/*');

  const fractions = (await family.lessonsOf()).findLast(
    ({ knowledgePointIds }) => knowledgePointIds[0] === 'fraction-of-a-set',
  );
  await family.unlockThrough(fractions.id);
  await family.completeLesson(fractions.id, 1);
  for (const kind of ['topic', 'holiday']) {
    await page.goto(`/app/catalogue/${kind}`);
    await expect(shown(page, t('courses.locked'))).toBeVisible();
    await shot(`${kind}-courses`);
  }

  await shown(page, t('courses.locked')).click();
  await expect(shown(page, t('subscription.topics'))).toBeVisible();
  await shot('subscription-for-a-child');
  await button(page, t('subscription.seePlans')).click();
  await passParentGate(page, t);
  await shot('subscription');
  await button(page, /¥/).click();
  await shot('subscription-purchase');
  await page.getByRole('dialog').getByRole('button', { name: /¥/ }).click();
  await expect(shown(page, t('subscription.status.active'))).toBeVisible();
  await shot('subscription-active');
  await family.api.put('/dev/subscription', { status: 'expired' });
  await page.reload();
  await expect(shown(page, t('subscription.status.expired'))).toBeVisible();
  await shot('subscription-expired');
});

test('the Mistake Book', async ({ page, t, shot, shotsOfWaiting, signIn }) => {
  const family = await signIn();
  await shotsOfWaiting('mistake-book', '/app/mistakes/maths', '**/children/*/mistakes*');
  await page.goto('/app/mistakes/maths');
  await expect(shown(page, t('mistakes.empty.open.title'))).toBeVisible();
  await shot('mistake-book-empty');

  const lessons = await family.lessonsOf();
  await family.unlockThrough(lessons[6].id);
  for (const { id } of [lessons[6], lessons[0]]) await family.completeLesson(id, 3, { keepMistakes: true });
  const { entries } = (await family.api.get(`/children/${family.child.id}/mistakes?subject=maths`)).body;
  await page.goto('/');
  await expect(shown(page, t('home.mistakesDue', { count: 4 }))).toBeVisible();
  await shot('home-for-you');
  await shown(page, t('mistakes.title')).click();
  await expect(shown(page, t('mistakes.due'))).toBeVisible();
  await shot('mistake-book');
  await button(page, t('mistakes.retryDue', { count: 4 })).click();
  await shot('mistake-retry');
  for (const [index, how] of (['right', 'wrong'] as const).entries()) {
    await enterAnswer(page, t, entries[index].item.answer, how);
    await button(page, t('answer.check')).click();
    await expect(button(page, t('mistakes.next'))).toBeVisible();
    await shot(`mistake-retry-${how}`);
    await button(page, t('mistakes.next')).click();
  }
});
