import { button, enterAnswer, passParentGate, shown } from './support/actions';
import { expect, test } from './support/fixtures';
import { printed } from './support/papers';

test('acceptance 11: with an expired subscription a premium course leads to Subscription, and renewing keeps progress', async ({
  page,
  t,
  signIn,
}) => {
  const family = await signIn();
  await family.api.put('/dev/subscription', { status: 'active' });
  const [first] = await family.lessonsOf('maths-fractions-3');
  await family.completeLesson(first.id);
  await family.api.put('/dev/subscription', { status: 'expired' });

  await page.goto('/');
  await button(page, /^Topic Courses/).click();
  await button(page, /^Fractions made clear.*Locked/).click();
  await expect(page.getByRole('heading', { name: 'Subscription' })).toBeVisible();
  await expect(shown(page, 'Expired')).toBeVisible();

  await expect(page.getByText('¥')).toHaveCount(0);
  await button(page, 'Parents: see the plans').click();
  await passParentGate(page, t);
  await button(page, /^Subscribe for/).click();
  await button(page, /^Pay/).click();
  await expect(shown(page, /^Until /)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Fractions made clear.*Unlocked/).click();
  await expect(page.getByRole('button', { name: `${first.title} · Completed` })).toBeVisible();
});

test('a mistake is printed, is retried with its picture and without its answer, and then waits for its next review', async ({
  page,
  t,
  signIn,
}) => {
  const family = await signIn();
  const [lesson] = await family.lessonsOf();
  const { items } = await family.completeLesson(lesson.id, 4, { keepMistakes: true });

  await page.goto('/');
  await button(page, /^Mistake Book.*1 ready to try again/).click();
  await button(page, 'Print 1').click();
  await expect(printed(page).locator('.question')).toHaveCount(1);
  await expect(printed(page).locator('.key li')).toHaveCount(1);
  await expect(printed(page).locator('.key')).toHaveCSS('break-before', 'page');

  await button(page, 'Try 1 again').click();
  await expect(shown(page, 'Question 1 of 1')).toBeVisible();
  await expect(page.getByRole('img').first()).toBeVisible();
  await expect(page.getByText(items[4].explanation.en)).toHaveCount(0);
  await enterAnswer(page, t, items[4].answer);
  await button(page, 'Check').click();
  await expect(shown(page, 'I’ll ask you again in 2 days.')).toBeVisible();

  await button(page, 'Try one like it').click();
  await expect(shown(page, 'One like it')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Mark as mastered').click();
  await expect(shown(page, 'Nothing to put right')).toBeVisible();
});

test('after the school page is set, the map scrolls to the lesson that Home offers', async ({ page, t, signIn }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const { api, child } = await signIn({ grade: 1, term: 'spring', mathsEditionId: 'maths-bnu-1b' });
  await page.goto('/');
  await button(page, /My textbook/).click();
  await button(page, t('map.goToPage')).click();
  await page.getByRole('textbox', { name: t('map.pageNumber') }).fill('80');
  await button(page, t('map.schoolIsOn', { page: 80 })).click();
  await passParentGate(page, t);
  await expect(button(page, t('map.clearSchoolPage'))).toBeVisible();
  await page.keyboard.press('Escape');

  const { title } = (await api.get(`/children/${child.id}/home`)).body.maths.next.lesson;
  await expect(page.getByRole('button', { name: `${title} · Available · ` })).toBeInViewport({ ratio: 0.99 });
});
