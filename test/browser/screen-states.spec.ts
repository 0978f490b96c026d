import { blankImage } from '@/test/support/papers';
import { button, shown } from './support/actions';
import { typeTurns } from './support/dialogue';
import { expect, test } from './support/fixtures';
import { choosePhotos } from './support/papers';

test('a wrong password shows an inline error', async ({ page, t }) => {
  await page.goto('/');
  await page.getByLabel('Phone number or e-mail').fill('wrong.password@example.com');
  await button(page, 'Use a password').click();
  await page.getByLabel('Password', { exact: true }).fill('not the password');
  await button(page, 'Sign in').click();

  await expect(page.getByRole('alert')).toHaveText(t('errors.wrongPassword'));
});

test("the Textbook Map shows a unit's page range", async ({ page, signIn }) => {
  const { api, child } = await signIn();
  const [{ pageStart, pageEnd }] = (await api.get(`/children/${child.id}/courses/${child.mathsEditionId}`)).body.units;
  await page.goto('/');
  await button(page, /My textbook/).click();

  await expect(shown(page, new RegExp(`Pages ${pageStart}–${pageEnd}`)).first()).toBeVisible();
});

test('a holiday course card shows its lesson count and its lock', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/');
  await button(page, /^Holiday Courses/).click();

  await expect(button(page, /10 lessons.*Locked/).first()).toBeVisible();
});

test('Restore purchase finds a subscription that was bought on another phone', async ({ page, t, signIn }) => {
  const { api } = await signIn();
  await page.goto('/app/subscription');
  await expect(button(page, t('subscription.restore'))).toBeVisible();
  await api.put('/dev/subscription', { status: 'active' });
  await button(page, t('subscription.restore')).click();

  await expect(shown(page, t('subscription.restored'))).toBeVisible();
});

test('Paper Check shows progress while the upload is pending', async ({ page, t, signIn }) => {
  await signIn();
  await page.goto('/app/papers');
  await choosePhotos(page, t, { name: 'page.png', mimeType: 'image/png', buffer: await blankImage().png().toBuffer() });
  // A handler that never responds keeps the request pending.
  await page.route(
    ({ pathname }) => pathname === '/papers',
    () => undefined,
  );
  await button(page, 'Check my paper').click();

  await expect(shown(page, /^Uploading… \d+%$/)).toBeVisible();
});

test('a dialogue turn sent offline shows "Needs internet"', async ({ page, context, t, signIn }) => {
  await context.grantPermissions([]);
  await signIn();
  await page.goto('/app/dialogues/new-friend');
  await expect(page.getByRole('textbox')).toBeVisible();
  await context.setOffline(true);
  await typeTurns(page, t, ['Hello, Amy!']);

  await expect(page.getByRole('alert').filter({ hasText: 'Needs internet' }).first()).toBeVisible();
});
