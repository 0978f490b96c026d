import { samplePhoto } from '@/dev/papers/samples';
import { LIMITS } from '@/shared/limits';
import { blankImage, checkedPaper, paperOnce } from '@/test/support/papers';
import { button, passParentGate, shown } from './support/actions';
import { expect, test } from './support/fixtures';
import { lessonDriver } from './support/lesson';
import { choosePhotos, printed } from './support/papers';

test('acceptance 5: a photo with two lost carries gets a report that names the habit, and practice lifts the level', async ({
  page,
  t,
  signIn,
}) => {
  const family = await signIn();
  await page.clock.install();
  await page.goto('/');
  await button(page, 'Paper Check').click();
  await choosePhotos(page, t, samplePhoto('unit-test'));
  await button(page, 'Check my paper').click();

  await expect(page.getByRole('progressbar', { name: 'Queued' })).toBeVisible();
  // A quick machine could otherwise finish between two polls.
  await paperOnce(family.api, page.url().split('/').at(-1), ['analysing']);
  await page.clock.fastForward(3000);
  await expect(page.getByRole('progressbar', { name: 'Analysing' })).toBeVisible();
  await expect(shown(page, /^A habit: .*carry/i)).toBeVisible({ timeout: 60_000 });

  const { report } = await paperOnce(family.api, page.url().split('/').at(-1));
  const { name, level } = report.mastery.find(({ knowledgePointId }) => knowledgePointId === 'column-multiplication');
  const levelsBeside = () => page.getByText(name, { exact: true }).filter({ visible: true }).first().locator('..');
  expect(level).not.toBe('mastered');
  await expect(levelsBeside()).toContainText(t(`common.level.${level}`));

  const [opened] = await Promise.all([
    page.waitForResponse('**/practice'),
    button(page, 'Practise my weak points').click(),
  ]);
  await lessonDriver(page, t, family, (await opened.json()).id).answerUntil();
  await button(page, 'See how I did').click();
  await expect(levelsBeside()).toContainText(new RegExp(`${t(`common.level.${level}`)}.*Mastered`));
});

test('acceptance 6: files that cannot be sent are refused with the reason, and a blank photo is unreadable', async ({
  page,
  t,
  signIn,
}) => {
  const blank = { name: 'blank.png', mimeType: 'image/png', buffer: await blankImage().png().toBuffer() };
  const refused = {
    'isn’t a JPEG or PNG': { name: 'notes.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF') },
    'over 10 MB': { ...blank, buffer: Buffer.concat([blank.buffer, Buffer.alloc(LIMITS.pageBytes)]) },
    'damaged or cut off': { ...blank, buffer: blank.buffer.subarray(0, 20) },
    'up to 4 pages': [blank, blank, blank, blank],
  };
  await signIn();
  await page.goto('/app/papers');
  await choosePhotos(page, t, blank);
  for (const [reason, files] of Object.entries(refused)) {
    await expect(shown(page, 'Your pages (1 of 4)')).toBeVisible();
    await choosePhotos(page, t, files);
    await expect(page.getByRole('alert')).toContainText(reason);
  }
  for (const number of [4, 3, 2]) await button(page, `Remove page ${number}`).click();

  await page.context().setOffline(true);
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.method() === 'POST'),
    button(page, 'Check my paper').click(),
  ]);
  await expect(shown(page, 'Needs internet')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Check my paper').click();

  await expect(shown(page, 'This photo is unreadable')).toBeVisible({ timeout: 60_000 });
  await button(page, 'Take a new photo').click();
  await expect(shown(page, 'Unreadable photo')).toBeVisible();
});

test('the family settles what was in doubt, prints the report, and deletes the paper', async ({ page, t, signIn }) => {
  const { api, child } = await signIn();
  const { id } = await checkedPaper(api, child.id, [['24×3=|62', '27×3=|87?', '<img src=x>还剩几页？|9']]);
  await page.goto(`/app/papers/${id}`);
  await expect(shown(page, 'Weak so far')).toBeVisible();

  await button(page, 'Type it').click();
  await expect(page.getByRole('dialog')).not.toContainText('87');
  for (const key of ['8', '1', 'Save']) await button(page, key).click();
  await expect(shown(page, /^Shaky$/)).toBeVisible();
  await page.getByRole('radio', { name: 'It’s wrong' }).click();
  await expect(shown(page, '1/3')).toBeVisible();

  await button(page, 'Print the report').click();
  await expect(printed(page)).toContainText('<img src = x>还剩几页？');

  await button(page, 'Delete this paper').click();
  await passParentGate(page, t);
  await button(page, 'Delete').click();
  await button(page, 'Paper Check').click();
  await expect(shown(page, 'Each paper that you check will be kept here.')).toBeVisible();
});

test('a fault in reading is not blamed on the photo, and trying again brings the report', async ({
  page,
  t,
  signIn,
}) => {
  const { api, child } = await signIn();
  await page.goto(`/app/papers/${(await checkedPaper(api, child.id, ['fault', 'fault'], 1)).id}`);
  await expect(shown(page, t('papers.failed.unavailable.title'))).toBeVisible();
  await expect(shown(page, 'clearer photo')).toBeHidden();

  await api.post('/dev/paper-reader', { pages: [['24×3=|72']] }).expect(204);
  await button(page, 'Try again').click();
  await expect(shown(page, '1/1')).toBeVisible();
});
