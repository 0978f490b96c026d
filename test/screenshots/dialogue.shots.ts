import { button, holdMicrophone, passParentGate, shown } from '@/test/browser/support/actions';
import { typeTurns } from '@/test/browser/support/dialogue';
import { modelAnswers } from '@/test/support/tutor/dialogue';
import { expect, test } from './fixtures';

test('A spoken dialogue', async ({ page, context, t, shot, shotsOfWaiting, signIn }) => {
  await context.grantPermissions(['microphone']);
  const { api } = await signIn();
  await shotsOfWaiting('dialogue-list', '/app/dialogues', '**/children/*/scenarios');
  const firstPicture = page.waitForResponse(/\/pictures\//);
  await page.goto('/app/dialogues');
  await expect(button(page, t('dialogue.start'))).toBeVisible();
  await firstPicture;
  await page.waitForLoadState('networkidle');
  await shot('dialogue-list');

  await page.goto('/app/dialogues/at-the-shop');
  for (const [index, text] of ['Good morning!', 'I want three apple.'].entries()) {
    await api.post('/dev/transcriber', { text });
    await holdMicrophone(page, t);
    await expect(shown(page, t('dialogue.turn', { turn: index + 2, total: 12 }))).toBeVisible();
  }
  await shot('dialogue-fix');
  await button(page, t('dialogue.showChinese')).click();
  await button(page, t('dialogue.help')).click();
  await shot('dialogue-help');
  await button(page, t('dialogue.type')).click();
  await typeTurns(page, t, modelAnswers('at-the-shop').slice(2));
  await shot('dialogue-summary');
});

test('A typed dialogue that rests and is finished early', async ({ page, t, shot, signIn }) => {
  const { api } = await signIn();
  const [{ id: childId }] = (await api.get('/children')).body;
  const { body: session } = await api.post('/tutor/sessions', {
    childId,
    mode: 'englishDialogue',
    scenario: 'at-the-zoo',
  });
  await page.context().grantPermissions([]);
  await page.goto('/app/dialogues/at-the-zoo');
  await expect(shown(page, t('answer.problems.denied'))).toBeVisible();
  await shot('dialogue-no-microphone');
  await typeTurns(page, t, ['Hi!', '我喜欢长颈鹿']);
  await shot('dialogue-chinese');
  await api.post('/dev/model', { behaviour: 'rateLimit', times: 10 });
  await typeTurns(page, t, ['I like giraffe.']);
  await api.post('/dev/model', { behaviour: 'normal' });
  await shot('dialogue-resting');
  await button(page, t('dialogue.finish')).click();
  await button(page, t('dialogue.finishNow')).click();
  await expect(shown(page, t('dialogue.summary.begun'))).toBeVisible();
  await shot('dialogue-finished-early');

  await page.goto(`/app/parent/conversations/${session.id}`);
  await passParentGate(page, t);
  await expect(shown(page, '我喜欢长颈鹿')).toBeVisible();
  await shot('dialogue-transcript');
});
