import { SAMPLE_PAPERS, samplePhoto } from '@/dev/papers/samples';
import { button, enterAnswer, passParentGate, shown } from '@/test/browser/support/actions';
import { choosePhotos } from '@/test/browser/support/papers';
import { checkedPaper } from '@/test/support/papers';
import { expect, test } from './fixtures';

test('Paper Check and the Diagnosis Report', async ({ page, t, language, shot, signIn }) => {
  const { api, child } = await signIn();
  const heading = (name: string | RegExp) => page.getByRole('heading', { name }).first();
  const shotFrom = async (name: string | RegExp, screen: string) => {
    await heading(name).evaluate((element) => element.parentElement.scrollIntoView());
    await shot(screen);
  };

  await page.goto('/app/papers');
  await expect(shown(page, t('papers.noneYet'))).toBeVisible();
  await shot('paper-check-empty');
  await checkedPaper(api, child.id, [['18×4=|42', '27×3=|61', '21×4=|84', '30×3=|90']]);
  await choosePhotos(page, t, Array(5).fill(samplePhoto('unit-test')));
  await expect(shown(page, t('papers.refused.tooManyPages'))).toBeVisible();
  await button(page, t('papers.turn', { number: 2 })).click();
  await shot('paper-check-refused');
  for (const number of [4, 3, 2]) await button(page, t('papers.remove', { number })).click();
  await shot('paper-check-pages');

  const held = new Promise((resolve) => page.route('**/papers', resolve, { times: 1 }));
  await button(page, t('papers.check')).click();
  await shot('paper-check-uploading');
  await (await held).continue();
  await expect(page.getByRole('progressbar', { name: t('papers.steps.queued') })).toBeVisible();
  await shot('paper-check-analysing');

  await expect(heading(t('report.title'))).toBeVisible({ timeout: 120_000 });
  await expect(button(page, /^24×3= ·/)).toBeVisible();
  await shot('report');
  await button(page, t('report.zoomIn')).click();
  await shot('report-zoomed');
  await button(page, t('report.zoomOut')).click();
  await button(page, /^24×3= ·/).click();
  await shot('report-question');
  await button(page, t('report.misreadAnswer')).click();
  await shot('report-correction');
  await button(page, t('common.close')).click();

  await shotFrom(t('report.points'), 'report-points');
  await shotFrom(t('report.wentWrong'), 'report-errors');
  await shotFrom(t('report.abilities'), 'report-abilities');
  await shotFrom(t('report.next'), 'report-next');
  await button(page, t('report.delete')).click();
  await shot('report-delete-gate');
  await passParentGate(page, t);
  await shot('report-delete');

  // The sample is too neat to leave an answer in doubt for certain.
  await page.route(new URL(page.url().replace('/app', '')).href, async (route) => {
    const json = await (await route.fetch()).json();
    Object.assign(json.report.questions[0], { mark: 'unsure', doubt: 'reading' });
    await route.fulfill({ json });
  });
  await page.reload();
  await expect(page.getByRole('img', { name: t('report.question') }).first()).toBeVisible();
  await shown(page, t('report.aiNotice')).evaluate((element) => element.scrollIntoView());
  await shot('report-help');

  const failures = {
    unreadable: ['unreadable'],
    unanswered: [['24×3=|']],
    timeout: ['timeout'],
    unavailable: ['fault', 'fault'],
  };
  for (const [code, pages] of Object.entries(failures)) {
    await page.goto(`/app/papers/${(await checkedPaper(api, child.id, pages, 1)).id}`);
    await expect(heading(t(`papers.failed.${code}.title`))).toBeVisible();
    await shot(`paper-check-${code}`);
  }
  await page.goto('/app/papers');
  await expect(shown(page, t('papers.failed.unavailable.short'))).toBeVisible();
  await shotFrom(t('papers.earlier'), 'paper-check');

  for (const { id, title } of SAMPLE_PAPERS.filter((sample) => ['fractions', 'english'].includes(sample.id))) {
    await button(page, title[language]).click();
    await expect(heading(t('report.title'))).toBeVisible({ timeout: 120_000 });
    await expect(page.getByRole('img', { name: t('report.photo', { number: 1 }) }).first()).toBeVisible();
    await shot(`report-${id}`);
    await shotFrom(t('report.wentWrong'), `report-${id}-errors`);
    await button(page, t('common.back')).click();
  }
});

test('practice on an English paper, and the Mistake Book offline', async ({
  page,
  t,
  shot,
  shotsOfWaiting,
  signIn,
}) => {
  const { api, child } = await signIn();
  const { id } = await checkedPaper(api, child.id, [['朋友( )|freind', '医生( )|nurse']]);
  await shotsOfWaiting('paper-practice', `/app/papers/${id}/practice`, '**/exercises');
  const { body: questions } = await api.get(`/papers/${id}/exercises`);
  await page.goto(`/app/papers/${id}/practice`);
  for (const [index, how] of (['right', 'wrong', 'right'] as const).entries()) {
    await enterAnswer(page, t, questions[index].item.answer, how);
    await shot(`paper-practice-${index + 1}`);
    await button(page, t('answer.check')).click();
    await expect(button(page, t('mistakes.next'))).toBeVisible();
    await shot(`paper-practice-${index + 1}-${how}`);
    await button(page, t('mistakes.next')).click();
  }

  await page.goto('/app/mistakes/english');
  await expect(button(page, t('mistakes.print', { count: 2 }))).toBeVisible();
  await page.context().setOffline(true);
  await button(page, t('mistakes.master')).first().click();
  await expect(shown(page, t('mistakes.moveOffline'))).toBeVisible();
  await shot('mistake-book-move-offline');
});

test('Paper Check and the report, while they load and when they cannot', async ({ shotsOfWaiting, signIn }) => {
  const { child } = await signIn();
  await shotsOfWaiting('paper-check', '/app/papers', '**/children/*/papers');
  await shotsOfWaiting('report', `/app/papers/${child.id}`, '**/papers/*');
});
