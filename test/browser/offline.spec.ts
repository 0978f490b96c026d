import { remoteFamily } from '@/test/support/remote-family';
import { button, passParentGate, savedOnPhone, shown } from './support/actions';
import { expect, test } from './support/fixtures';

/** The app itself still loads, as it does on a phone. */
const cutOffApi = (page) =>
  page.route(
    ({ pathname }) => !/^\/($|app\/|_expo\/|assets\/|favicon)/.test(pathname),
    (route) => route.abort(),
  );

test('what was fetched stays viewable after a restart with no API, unless another version saved it', async ({
  page,
  t,
  signIn,
}) => {
  const { child, lessonsOf, completeLesson } = await signIn();
  const [first, second] = await lessonsOf();
  await completeLesson(first.id, 4);
  async function lookAround() {
    await page.goto('/');
    await button(page, /My textbook/).click();
    await expect(page.getByRole('button', { name: `${first.title} · Completed` })).toBeVisible();
    await button(page, 'Back').click();
    await button(page, /Switch child/).click();
    await button(page, 'Parent area').click();
    await passParentGate(page, t);
    await expect(shown(page, '80%')).toBeVisible();
    await button(page, 'Settings').click();
    await expect(button(page, 'Rest reminder 30 min')).toBeVisible();
    await expect(shown(page, 'Language model')).toBeVisible();
  }
  await lookAround();
  await expect.poll(() => savedOnPhone(page)).toMatch(/^(?=.*about\()(?=.*limits\()/);
  await cutOffApi(page);
  await lookAround();

  await page.goto(`/app/lessons/${second.id}`);
  await expect(page.getByRole('heading', { name: 'Needs internet' })).toBeVisible();

  await page.addInitScript(() => {
    const cache = JSON.parse(localStorage['thinkling.cache']);
    localStorage['thinkling.cache'] = JSON.stringify({ ...cache, _persist: '{"version":0}' });
  });
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Needs internet' })).toBeVisible();
  await expect(shown(page, child.nickname)).toBeHidden();
});

test('unsent answers warn at sign-out, outlast a restart and an expired token, and go only to their own account', async ({
  page,
  t,
  signIn,
  serverUrl,
}) => {
  const password = 'plum blossom';
  const [own, other] = [await signIn(), await remoteFamily(serverUrl, { nickname: 'Ben', language: 'en' })];
  await own.addChild({ nickname: 'Leo' });
  for (const { api } of [own, other]) await api.put('/account/password', { password }).expect(204);
  const firstLesson = async () => (await own.lessonsOf())[0];
  const replies = [];
  page.on('response', (response) => response.url().endsWith('/submission') && replies.push(response.status()));
  async function signInAs({ identifier }) {
    await page.getByLabel('Phone number or e-mail').fill(identifier);
    await button(page, 'Use a password').click();
    await page.getByLabel('Password', { exact: true }).fill(password);
    await button(page, 'Sign in').click();
  }
  async function askToSignOut() {
    await button(page, 'Parent area').click();
    await passParentGate(page, t);
    await button(page, 'Settings').click();
    await button(page, /^Sign out/).click();
  }

  await page.clock.install();
  await page.goto(`/app/lessons/${(await firstLesson()).id}/quiz`);
  await button(page, 'Start quiz').click();
  await cutOffApi(page);
  await page.clock.fastForward('10:00');
  await expect.poll(() => savedOnPhone(page)).toContain('submission');
  await page.goto('/app/children');
  await button(page, /^Leo/).click();
  await button(page, /Switch child/).click();
  await askToSignOut();
  await expect(shown(page, /^1 quiz has not been sent yet/)).toBeVisible();

  await own.api.post('/auth/sign-out').expect(204);
  await page.unrouteAll();
  await page.goto('/');
  await signInAs(other);
  await askToSignOut();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out', exact: true }).click();
  await signInAs(own);
  await expect.poll(() => replies.filter((status) => status !== 401)).toEqual([200]);
});
