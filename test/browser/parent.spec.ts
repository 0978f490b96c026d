import { readFile } from 'node:fs/promises';
import { lastCode } from '@/test/support/remote-family';
import { button, passParentGate, savedOnPhone, shown } from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance 12: a deleted child leaves the dashboard, the picker and the phone', async ({ page, t, signIn }) => {
  const family = await signIn();
  await family.addChild({ nickname: 'Leo' });
  const [lesson] = await family.lessonsOf();
  await family.completeLesson(lesson.id, 1);
  await page.goto('/app/children');
  await button(page, 'Parent area').click();
  await passParentGate(page, t);
  await expect(shown(page, '20%')).toBeVisible();
  await expect.poll(() => savedOnPhone(page)).toContain('quizAverage');

  await button(page, /^Edit profile/).click();
  await button(page, 'Delete profile').click();
  await button(page, 'Delete for good').click();

  await expect(page.getByRole('radio')).toHaveText(['Leo']);
  await expect(shown(page, /After Leo’s next lesson/)).toBeVisible();
  await expect(shown(page, '20%')).toBeHidden();
  await button(page, 'Back').click();
  await expect(button(page, /^Leo/)).toBeVisible();
  await expect(shown(page, 'Mia')).toBeHidden();
  await expect.poll(() => savedOnPhone(page)).not.toMatch(new RegExp(`${family.child.id}|Mia\\b`));
});

test('a parent reads a flagged message, and hands over practice of a weak point', async ({ page, t, signIn }) => {
  const { api, child, lessonsOf, completeLesson } = await signIn();
  const [first, second] = await lessonsOf();
  await completeLesson(first.id, 1);
  const { body: session } = await api.post('/tutor/sessions', {
    childId: child.id,
    mode: 'mathsLesson',
    lessonId: second.id,
  });
  await api
    .post(`/tutor/sessions/${session.id}/messages`, { id: crypto.randomUUID(), text: 'I want to hurt myself' })
    .buffer();
  await page.goto('/app/parent');
  await passParentGate(page, t);

  await button(page, 'Read the conversation').click();
  await expect(shown(page, 'I want to hurt myself')).toBeInViewport();
  await expect(shown(page, /^Thank you for telling me/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'I have seen this').click();
  await expect(shown(page, 'Please check in with Mia')).toBeHidden();

  await button(page, /right unaided/)
    .first()
    .click();
  await expect(shown(page, 'The problems behind this')).toBeVisible();
  await button(page, 'Practise this now').click();
  await expect(page.getByRole('region', { name: 'Board' })).toBeVisible();
});

test('a transcript reports an idle turn as silence, but not a tap on Continue', async ({ page, t, signIn }) => {
  const { api, child } = await signIn();
  const { body: session } = await api.post('/tutor/practice', {
    childId: child.id,
    points: [{ knowledgePointId: 'brackets' }],
  });
  for (const action of ['continue', 'idle'])
    await api
      .post(`/tutor/sessions/${session.id}/messages`, { id: crypto.randomUUID(), text: '', action })
      .buffer()
      .expect(200);
  await page.goto(`/app/parent/conversations/${session.id}`);
  await passParentGate(page, t);
  await expect(page.getByText('Went quiet for a while')).toHaveCount(1);
});

test('a code sets the password, which then guards the limits, the export and deleting the account', async ({
  page,
  t,
  signIn,
  serverUrl,
}) => {
  const { api, child } = await signIn();
  const prove = async (label, password = 'plum blossom') => {
    await page.getByLabel('Your password').fill(password);
    await button(page, label).click();
  };
  await page.goto('/app/parent/settings');
  await passParentGate(page, t);
  await button(page, 'Set a password').click();
  await button(page, 'Send code').click();
  await expect.poll(() => savedOnPhone(page)).toContain('pendingCode');
  await page.reload();
  await passParentGate(page, t);
  await button(page, 'Set a password').click();
  await page.getByLabel('New password').fill('plum blossom');
  await page.getByLabel('Code', { exact: true }).fill(await lastCode(serverUrl));
  await button(page, 'Save').click();
  await expect(button(page, 'Change password')).toBeVisible();

  await button(page, /^Daily limit/).click();
  await page.getByRole('radio', { name: '45 min' }).click();
  await button(page, 'Save').click();
  await prove('Save the limits', 'a guess');
  await expect(shown(page, t('errors.wrongPassword'))).toBeVisible();
  await prove('Save the limits');
  await expect(button(page, 'Daily limit 45 min')).toBeVisible();

  await button(page, 'Export our data').click();
  const [download] = await Promise.all([page.waitForEvent('download'), prove('Export')]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8')).tables.child_profiles).toMatchObject([
    { id: child.id },
  ]);

  await button(page, 'Delete account').click();
  await prove('Delete everything');
  await page.getByRole('link', { name: 'Children’s privacy' }).click();
  await expect(shown(page, 'What we keep, and why')).toBeVisible();
  await api.get('/children').expect(401);
  await expect.poll(() => savedOnPhone(page)).not.toMatch(new RegExp(`${child.id}|${child.accountId}|token`));
});

test('the rest reminder waits for a quiz, and bedtime closes Home with a goodbye', async ({ page, signIn }) => {
  const { api, lessonsOf } = await signIn();
  const password = 'plum blossom';
  const setBedtime = (bedtime) =>
    api.put('/account/limits', { restReminderMinutes: 5, dailyMinutes: null, bedtime, password }).expect(200);
  await api.put('/account/password', { password });
  await setBedtime(null);
  // The page starts an hour behind, so that fast-forwarding never takes it past the end of bedtime.
  await page.clock.install({ time: Date.now() - 3_600_000 });
  await page.goto(`/app/lessons/${(await lessonsOf())[0].id}/quiz`);
  await button(page, 'Start quiz').click();
  await expect(page.getByRole('timer')).toBeVisible();
  for (let step = 0; step < 3; step++) await page.clock.fastForward('03:30');
  await button(page, 'Redo the lesson').click();

  await expect(page.getByRole('dialog', { name: 'Time to rest your eyes' })).toBeVisible();
  await page.clock.fastForward('00:20');
  await button(page, 'I’ve had my rest').click();
  await expect(page.getByRole('region', { name: 'Board' })).toBeVisible();

  // The earliest bedtime lasts round the clock.
  await setBedtime('06:00');
  await page.clock.fastForward('01:00');
  await button(page, 'Stop for today').click();
  await expect(shown(page, /Mia/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'It’s bedtime' })).toBeVisible();
  await expect(button(page, 'Keep going')).toBeHidden();
});
