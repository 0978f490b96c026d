import { button, shown } from '@/test/browser/support/actions';
import { expect, test } from './fixtures';

test('Home and the Textbook Map', async ({ page, t, shot, shotsOfWaiting, signIn }) => {
  const family = await signIn();
  const mapAddress = `/app/courses/${family.child.mathsEditionId}`;
  await shotsOfWaiting('home', '/', '**/children/*/home');
  await shotsOfWaiting('map', mapAddress, '**/children/*/courses/*');

  await page.goto('/');
  await expect(shown(page, t('home.firstLesson'))).toBeVisible();
  await shot('home-empty');
  await page.getByRole('tab', { name: t('common.subject.english') }).click();
  await shot('home-english-empty');

  const lessons = await family.lessonsOf();
  for (const [index, right] of [5, 4, 5, 5, 3].entries()) await family.completeLesson(lessons[index].id, right);
  await page.goto('/');
  await expect(shown(page, t('home.upNext'))).toBeVisible();
  await shot('home');

  await page.goto(mapAddress);
  await expect(shown(page, t('map.status.available'))).toBeVisible();
  await shot('map');
  await button(page, new RegExp(t('map.status.locked')))
    .first()
    .click();
  await shot('map-locked-lesson');
  await button(page, t('common.close')).click();
  await button(page, t('map.goToPage')).click();
  await page.getByLabel(t('map.pageNumber'), { exact: true }).fill('44');
  await shot('map-go-to-page');
});

test('Home and the Textbook Map for a grade 1 child', async ({ page, t, shot, signIn }) => {
  await signIn({ grade: 1 });
  await page.goto('/');
  await expect(button(page, t('common.readAloud'))).toBeVisible();
  await shot('home-grade-1');
  await shown(page, t('home.textbook')).click();
  await expect(shown(page, t('map.status.available'))).toBeVisible();
  await shot('map-grade-1');
});
