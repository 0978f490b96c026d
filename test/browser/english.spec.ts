import { button, enterAnswer, shown } from './support/actions';
import { englishUnit } from './support/english';
import { expect, test } from './support/fixtures';

test('a child learns words, keeps their place offline, and finishes the unit with its quiz', async ({
  page,
  context,
  t,
  signIn,
}) => {
  const family = await signIn();
  const unit = await englishUnit(page, t, family);
  await page.goto('/');
  await page.getByRole('tab', { name: 'English' }).click();
  await button(page, 'Start').click();
  const clip = page.waitForResponse(/\/speech\/audio\?text=ear$/);
  await button(page, 'Start: Flashcards').click();
  expect((await clip).headers()['content-type']).toBe('audio/mpeg');

  await unit.turnCard('notYet');
  for (let card = 0; card < 3; card++) await unit.turnCard('gotIt');
  await expect(shown(page, /^ear$/)).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Card 4 of 15')).toBeVisible();
  await button(page, 'Close').click();

  await button(page, 'Spelling, 0 of 8 done').click();
  const tiles = page.getByRole('group', { name: 'Tiles' });
  const line = page.getByRole('group', { name: 'Your answer' });
  for (const letter of 'ar') await tiles.getByRole('button', { name: letter }).first().click();
  await button(page, 'Check').click();
  await expect(page.getByRole('img', { name: 'one is missing, a, r' })).toBeVisible();
  await tiles.getByRole('button', { name: 'e' }).dragTo(line, { targetPosition: { x: 20, y: 40 }, steps: 12 });
  await expect(line).toHaveText('ear');
  await context.setOffline(true);
  await button(page, 'Check').click();
  await button(page, 'Close').click();
  await expect(button(page, 'Spelling, 1 of 8 done')).toBeVisible();
  await context.setOffline(false);
  await expect
    .poll(async () => Object.values((await unit.read()).progress.spelling?.outcomes ?? {}))
    .toEqual(['helped']);

  await unit.open('patterns');
  await unit.answer(unit.itemsOf('patterns')[0], 'wrong');
  await expect(page.getByRole('radio', { disabled: true })).toHaveCount(1);
  await page.goto(unit.address);

  const { items } = await family.quizOf(unit.id);
  await button(page, /Unit quiz/).click();
  await button(page, t('quiz.start')).click();
  for (const item of items) {
    await enterAnswer(page, t, item.answer);
    if (item.type === 'listen') await expect(page.getByText(item.heard ?? '')).toHaveCount(0);
    await button(page, t(item === items.at(-1) ? 'quiz.submit' : 'quiz.next')).click();
  }
  await expect(shown(page, '5/5')).toBeVisible();
});

test('a recording is scored word by word, and a low score asks for a retry without blocking', async ({
  page,
  context,
  t,
  signIn,
}) => {
  await context.grantPermissions(['microphone']);
  const unit = await englishUnit(page, t, await signIn());
  await unit.open('speaking');

  await unit.say('');
  await expect(shown(page, /I didn’t hear you/)).toBeVisible();
  await expect(button(page, 'Continue')).toHaveCount(0);
  await unit.say("Hi, my name's Lucy.");
  await expect(shown(page, t('english.verdicts.clear'))).toBeVisible();
  await button(page, 'Hear myself').click();
  await unit.say('Hi, my');
  await expect(shown(page, t('english.verdicts.retry'))).toBeVisible();
  await expect(page.getByRole('img', { name: /not heard/ })).toHaveCount(3);
  await unit.goOn();
  await expect(shown(page, 'You have a nice smile.')).toBeVisible();
});

test('acceptance 9: with the microphone denied, Speaking shows a text input instead of recording', async ({
  page,
  context,
  t,
  signIn,
}) => {
  await context.grantPermissions([]);
  const unit = await englishUnit(page, t, await signIn());
  await page.goto(unit.address);
  await button(page, /^Speaking/).click();

  await page.getByRole('textbox', { name: 'Your answer' }).fill('hi my name’s lucy。');
  await expect(button(page, 'Hold to speak')).toHaveCount(0);
  await button(page, 'Check').click();
  await expect(shown(page, t('english.right'))).toBeVisible();
});

test('the first clip of a section plays to its end after navigating from the unit', async ({ page, signIn }) => {
  await signIn({ grade: 1 });
  const endedClips = [];
  await page.exposeFunction('reportEndedClip', (url) => endedClips.push(url));
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      const url = this.src;
      this.addEventListener('ended', () => globalThis.reportEndedClip(url));
      return play.call(this);
    };
  });
  await page.goto('/');
  await page.getByRole('tab', { name: 'English' }).click();
  await button(page, 'Start').click();

  await button(page, 'Start: Flashcards').click();

  await expect.poll(() => endedClips).toContainEqual(expect.stringContaining('text=book'));
});
