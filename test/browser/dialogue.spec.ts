import { modelAnswers } from '@/test/support/tutor/dialogue';
import { button, holdMicrophone, shown } from './support/actions';
import { typeTurns } from './support/dialogue';
import { expect, test } from './support/fixtures';

test('acceptance 8: after 12 child turns the dialogue ends with a feedback summary', async ({
  page,
  context,
  t,
  signIn,
}) => {
  await context.grantPermissions(['microphone']);
  const family = await signIn();
  await page.goto('/app/home');
  await page.getByRole('tab', { name: 'English' }).click();
  await button(page, /AI Dialogue/).click();
  await button(page, 'Start talking').click();

  await button(page, 'Show the Chinese').click();
  await expect(shown(page, /我是埃米/)).toBeVisible();
  await family.api.post('/dev/transcriber', { text: 'Hello, Amy!' }).expect(204);
  await holdMicrophone(page, t);
  await expect(page.getByRole('img', { name: 'Done: Say hello' })).toBeVisible();

  await page.reload();
  await expect(shown(page, 'Turn 2 of 12')).toBeVisible();
  await button(page, 'Help').click();
  await expect(shown(page, 'My name …')).toBeVisible();
  await button(page, 'Type').click();
  await typeTurns(page, t, ['My name is Ben.', 'fine', 'I eight years old.']);
  await expect(shown(page, 'I am eight years old.')).toBeVisible();
  await typeTurns(page, t, modelAnswers('new-friend').slice(4));

  const summary = page.getByRole('region', { name: 'Feedback summary' });
  await expect(summary.getByText('Mission complete!')).toBeInViewport();
  await expect(summary).toContainText('You said: I eight years old.');
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('with the microphone denied, a dialogue takes typed turns', async ({ page, context, t, signIn }) => {
  await context.grantPermissions([]);
  await signIn();
  await page.goto('/app/dialogues/new-friend');

  await typeTurns(page, t, ['Hello, Amy!']);

  await expect(shown(page, 'Turn 2 of 12')).toBeVisible();
  await expect(button(page, 'Hold to speak')).toHaveCount(0);
});
