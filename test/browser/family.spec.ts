import { lastCode } from '@/test/support/remote-family';
import { button, passParentGate, savedOnPhone, shown } from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance 1: a new account sets up a grade 3 child, and is tutored within 8 taps', async ({
  page,
  serverUrl,
}) => {
  await page.goto('/');
  await page.evaluate(() => addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true));

  await page.getByLabel('Phone number or e-mail').click();
  await page.keyboard.type('+86 139-0013-9000');
  await button(page, 'Send code').click();
  await expect(page.getByLabel('Code', { exact: true })).toBeFocused();
  await page.keyboard.type(await lastCode(serverUrl));

  await expect(page.getByRole('heading', { name: 'Child Setup' })).toBeVisible();
  await page.getByLabel('Nickname').click();
  await page.keyboard.type('Mia');
  await page.getByRole('radio', { name: 'Grade 3' }).click();
  await expect(page.getByRole('radio', { name: /2024 revision/, checked: true }).last()).toBeVisible();
  await page.getByRole('checkbox').click();
  await button(page, 'Save and start').click();

  await expect(shown(page, 'Start your first lesson')).toBeVisible();
  await expect(shown(page, /^Unit 1\b/)).toBeVisible();
  await button(page, 'Start').click();
  await expect(page.getByRole('region', { name: 'Board' })).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(8);
});

test('sign-in shows a wrong code and a lost connection inline', async ({ page, context, serverUrl }) => {
  await page.goto('/');
  await page.getByLabel('Phone number or e-mail').fill(' Inline@Example.com ');
  await context.setOffline(true);
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toHaveText('No connection');

  await context.setOffline(false);
  await button(page, 'Send code').click();
  await expect(shown(page, 'Enter your code')).toBeVisible();
  const code = await lastCode(serverUrl);
  await page.getByRole('textbox').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired.');
});

test.describe('after a restart on the code step', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await page.getByLabel('Phone number or e-mail').fill(`${crypto.randomUUID()}@example.com`);
    await button(page, 'Send code').click();
    await expect.poll(() => savedOnPhone(page)).toContain('pendingCode');
  });

  test('the code that was sent still signs in', async ({ page, serverUrl }) => {
    await page.reload();
    await page.getByLabel('Code', { exact: true }).fill(await lastCode(serverUrl));
    await expect(page.getByRole('heading', { name: 'Child Setup' })).toBeVisible();
    await expect.poll(() => savedOnPhone(page)).not.toContain('pendingCode');
  });

  test('an expired code returns to the first step', async ({ page }) => {
    await page.clock.setSystemTime(Date.now() + 11 * 60_000);
    await page.reload();
    await expect(button(page, 'Send code')).toBeVisible();
  });
});

test('the map opens with the current lesson in view, and renders the units after it', async ({ page, signIn }) => {
  const { api, child, unlockThrough } = await signIn();
  const { units } = (await api.get(`/children/${child.id}/courses/${child.mathsEditionId}`)).body;
  await unlockThrough(units[1].lessons.at(-1).id);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(`/app/courses/${child.mathsEditionId}`);
  await expect(button(page, /Available/).last()).toBeInViewport({ ratio: 1 });
  await expect(shown(page, units.at(-1).title)).toBeVisible();
});

test('the parent gate stops a wrong sum, and shuts again behind the parent', async ({ page, t, signIn }) => {
  await signIn();
  await page.goto('/app/children');
  await button(page, 'Parent area').click();
  await page.getByRole('textbox').fill('7');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText(t('children.gateWrong'));

  await passParentGate(page, t);
  await expect(page.getByRole('heading', { name: 'Parent area' })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Parent area').click();
  await expect(page.getByRole('heading', { name: 'For grown-ups' })).toBeVisible();
});

test('a parent opens the lessons up to the page that school has reached', async ({ page, t, signIn }) => {
  const { child } = await signIn();
  await page.goto(`/app/courses/${child.mathsEditionId}`);
  await button(page, 'Go to page').click();
  await page.getByLabel('Page number').fill('44');
  await button(page, 'School is on page 44').click();
  await passParentGate(page, t);

  await page.getByRole('dialog').getByRole('button', { name: 'Available' }).first().click();
  await expect(page.getByRole('region', { name: 'Board' })).toBeVisible();
});

test('two children on one phone each find their own place, and a profile can be edited', async ({
  page,
  t,
  signIn,
}) => {
  const family = await signIn();
  await family.addChild({ nickname: 'Leo' });
  const [first, second] = await family.lessonsOf();
  await family.completeLesson(first.id, 4, { keepMistakes: true });
  await page.goto('/');
  await expect(shown(page, second.title)).toBeVisible();
  await expect(shown(page, '1 ready to try again')).toBeVisible();

  await button(page, /Switch child/).click();
  await button(page, /Leo/).click();
  await expect(shown(page, 'Start your first lesson')).toBeVisible();
  await expect(shown(page, '1 ready to try again')).toBeHidden();

  await button(page, /Switch child/).click();
  await button(page, /Mia/).click();
  await expect(shown(page, second.title)).toBeVisible();

  await page.goto(`/app/parent/children/${family.child.id}`);
  await passParentGate(page, t);
  await page.getByRole('radio', { name: 'Grade 6' }).click();
  await page.getByRole('radio', { name: /^Spring/ }).click();
  await expect(page.getByRole('radio', { name: t('children.earlierEdition'), checked: true })).toHaveCount(2);
  await button(page, 'Save').click();
  await expect.poll(async () => (await family.api.get('/children')).body[0].englishEditionId).toBe('english-pep-6b');
});
