import { button, passParentGate, shown } from '@/test/browser/support/actions';
import { lastCode } from '@/test/support/remote-family';
import { expect, test } from './fixtures';

test('signing in and setting up a child', async ({ page, t, shot, language, serverUrl }) => {
  await page.goto('/');
  const identifier = page.getByLabel(t('signIn.phoneOrEmail'));
  await expect(identifier).toBeVisible();
  await shot('sign-in');

  await identifier.fill(language === 'zh' ? '138 0013 8000' : 'parent@example.com');
  await button(page, t('signIn.usePassword')).click();
  await page.getByLabel(t('signIn.password'), { exact: true }).fill('a wrong guess');
  await button(page, t('signIn.signIn')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await shot('sign-in-password-failed');

  await button(page, t('signIn.forgotPassword')).click();
  await expect(shown(page, t('signIn.codeTitle'))).toBeVisible();
  await shot('sign-in-code');
  await page.getByRole('textbox').fill(await lastCode(serverUrl));
  await expect(button(page, t('signIn.notNow'))).toBeVisible();
  await shot('sign-in-new-password');
  await button(page, t('signIn.notNow')).click();

  await page.getByLabel(t('children.nickname')).fill(language === 'zh' ? '朵朵' : 'Mia');
  await page.getByRole('radio', { name: t('common.grade', { grade: 3, numeral: '三' }) }).click();
  await shot('child-setup');
  await button(page, t('children.saveAndStart')).click();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await shot('child-setup-consent');
});

test('picking and editing children', async ({ page, t, shot, signIn, language }) => {
  const { addChild, child } = await signIn();
  await addChild({ nickname: language === 'zh' ? '乐乐' : 'Leo', avatar: 'fox' });
  await page.goto('/app/children');
  await expect(shown(page, t('children.add'))).toBeVisible();
  await shot('child-picker');

  await page.goto(`/app/parent/children/${child.id}`);
  await expect(shown(page, t('children.gateDetail'))).toBeVisible();
  await shot('parent-gate');
  await passParentGate(page, t);
  await expect(page.getByLabel(t('children.nickname'))).toBeVisible();
  await shot('child-edit');
  await button(page, t('children.delete')).click();
  await shot('child-delete');
});
