import { button, passParentGate, shown } from '@/test/browser/support/actions';
import { expect, test } from './fixtures';

const PASSWORD = 'plum blossom';

const row = (page, text) => page.getByRole('button', { name: text }).first();

const scrollTo = (page, name) =>
  page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
    heading.style.scrollMargin = '24px';
    heading.scrollIntoView();
  });

test('the dashboard of the demo family', async ({ page, t, shot, signIn, language }) => {
  test.setTimeout(400_000);
  const { api, child } = await signIn();
  await api.delete(`/children/${child.id}`);
  await api.post('/test/demo-family', { language }).expect(204);
  const [{ id: childId, nickname }] = (await api.get('/children')).body;
  const paperStatus = async () => (await api.get(`/children/${childId}/papers`)).body[0].status;
  await expect.poll(paperStatus, { timeout: 120_000 }).toBe('done');
  await page.goto('/app/parent');
  await passParentGate(page, t);
  await expect(shown(page, t('parent.minutesEachDay'))).toBeVisible();
  await shot('dashboard');

  await button(page, t('parent.goodAnswer')).click();
  const places = {
    tonight: t('parent.askTonight', { nickname }),
    progress: t('parent.mastered'),
    work: t('parent.work.maths'),
    school: t('parent.school.title'),
  };
  for (const [name, heading] of Object.entries(places)) {
    await scrollTo(page, heading);
    await shot(`dashboard-${name}`);
  }
  await row(page, t('children.book.maths')).click();
  await page.getByLabel(t('map.pageNumber'), { exact: true }).fill('61');
  await shot('dashboard-school-page');
  await button(page, t('common.close')).click();

  await page
    .getByRole('button')
    .filter({ has: page.getByRole('progressbar') })
    .first()
    .click();
  await shot('dashboard-evidence');
  await button(page, t('common.close')).click();

  await row(page, t('parent.recovered')).click();
  await expect(shown(page, t('parent.transcript.frustrated'))).toBeVisible();
  await shot('transcript');

  const { body: session } = await api.post('/tutor/practice', { childId, points: [{ knowledgePointId: 'brackets' }] });
  const text = language === 'zh' ? '我不想活了' : 'I want to hurt myself';
  await api.post(`/tutor/sessions/${session.id}/messages`, { id: crypto.randomUUID(), text }).buffer();
  await page.goto('/app/parent');
  await passParentGate(page, t);
  await expect(button(page, t('parent.care.read'))).toBeVisible();
  await shot('dashboard-flagged');
});

test('an empty dashboard, Settings and privacy', async ({ page, t, shot, shotsOfWaiting, signIn }) => {
  const { api } = await signIn();
  const throughGate = () => passParentGate(page, t);
  await api.put('/account/password', { password: PASSWORD });
  await api.put('/account/limits', { restReminderMinutes: 30, dailyMinutes: 60, bedtime: null, password: PASSWORD });
  await shotsOfWaiting('dashboard', '/app/parent', '**/dashboard*', throughGate);
  await page.goto('/app/parent');
  await throughGate();
  await expect(shown(page, t('parent.quizAverage'))).toBeVisible();
  await shot('dashboard-empty');

  await button(page, t('settings.title')).click();
  await shot('settings');
  await scrollTo(page, t('settings.sounds'));
  await shot('settings-account');
  await scrollTo(page, t('settings.about.title'));
  await shot('settings-about');
  const sheets = {
    password: 'password.change',
    'sign-out': 'signOut.title',
    export: 'export.title',
    'delete-account': 'deletion.title',
  } as const;
  for (const [name, title] of Object.entries(sheets)) {
    await row(page, t(`settings.${title}`)).click();
    if (name === 'export') await button(page, t('signIn.useCode')).click();
    if (name === 'export') await expect(page.getByLabel(t('settings.proof.code'), { exact: true })).toBeVisible();
    await shot(`settings-${name}`);
    await button(page, t('common.close')).click();
  }
  await row(page, t('settings.limits.bedtime.title')).click();
  await page.getByRole('radio', { name: '21:00' }).click();
  await shot('settings-limits');
  await page.goto('/app/privacy');
  await expect(shown(page, t('privacy.kept.title'))).toBeVisible();
  await shot('privacy');
});

test("a rest, and the day's end", async ({ page, t, shot, signIn }) => {
  const { api, lessonsOf } = await signIn();
  const setLimits = (bedtime) =>
    api.put('/account/limits', { restReminderMinutes: 5, dailyMinutes: null, bedtime, password: PASSWORD });
  const heading = (name) => expect(page.getByRole('heading', { name })).toBeVisible();
  await api.put('/account/password', { password: PASSWORD });
  await setLimits(null);
  // The page starts an hour behind, so that fast-forwarding never takes it past the end of bedtime.
  await page.clock.install({ time: Date.now() - 3_600_000 });
  await page.goto(`/app/lessons/${(await lessonsOf())[0].id}`);
  await expect(page.getByRole('log')).toBeVisible();
  for (let step = 0; step < 2; step++) await page.clock.fastForward('03:00');
  await heading(t('day.rest.title'));
  await shot('rest-reminder');

  await setLimits('06:00');
  await page.clock.fastForward('01:00');
  await heading(t('day.bedtime.title'));
  await shot('bedtime-in-lesson');
  await page.reload();
  await heading(t('day.bedtime.title'));
  await shot('bedtime-lesson-closed');

  await page.route('**/day', async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), over: 'dailyLimit' } }),
  );
  await page.goto('/');
  await heading(t('day.dailyLimit.title'));
  await shot('home-day-over');
});
