import { latestReply } from '@/lib/conversation';
import { button, holdMicrophone, savedOnPhone, shown } from './support/actions';
import { expect, test } from './support/fixtures';
import { CARRYING_LESSON, openLesson } from './support/lesson';

const childMessages = ({ messages }) => messages.filter(({ role }) => role === 'child');
const takesKeypad = ({ awaiting }) => awaiting?.input?.kind === 'keypad';

test('acceptance 4: the third miss on a step shows the worked answer and encouragement, and records frustration', async ({
  page,
  t,
  signIn,
}) => {
  const family = await signIn();
  const lesson = await openLesson(page, t, family, CARRYING_LESSON);
  await lesson.answerUntil((stage) => stage.part === 'explore' && takesKeypad(stage));
  const before = await lesson.read();

  await lesson.answer('wrong');
  await lesson.answer('wrong');
  expect((await lesson.read()).stage.board.lines).toEqual(before.stage.board.lines);
  await lesson.answer('wrong');

  const after = await lesson.read();
  expect(after.stage.board.lines.length).toBeGreaterThan(before.stage.board.lines.length);
  await expect(page.getByRole('region', { name: 'Board' })).toContainText(after.stage.board.lines.at(-1));
  expect(after.stage.mood.tone).toBe('encourage');
  await expect(shown(page, after.stage.mood.text)).toBeInViewport();
  expect(childMessages(after).at(-1).moodSignal).toBe('frustrated');
});

test('a child goes through the first lesson to its summary and quiz, keeping their place over a reload', async ({
  page,
  t,
  signIn,
}) => {
  const lesson = await openLesson(page, t, await signIn());
  await lesson.answerUntil(({ part }) => part === 'explain');
  await page.reload();
  await expect(page.getByRole('log')).toContainText((await lesson.read()).messages.at(-1).text);

  await lesson.answerUntil();
  await button(page, 'See how I did').click();
  await expect(shown(page, 'The big idea')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Go to the quiz').click();
  await expect(button(page, 'Start quiz')).toBeVisible();
});

test('when the model refuses, the tutor rests, and trying again finishes the same turn', async ({
  page,
  t,
  signIn,
}) => {
  const family = await signIn();
  const lesson = await openLesson(page, t, family);
  await family.api.post('/dev/model', { behaviour: 'refusal' });
  await lesson.answer('wrong');
  await expect(shown(page, 'Tutor is resting, try again')).toBeVisible();

  await page.reload();
  await lesson.send('Try again');

  await expect(button(page, 'Hint')).toBeVisible();
  expect(childMessages(await lesson.read())).toHaveLength(1);
});

test('typed text and an unsent turn both survive a restart, and the turn is stored once', async ({
  page,
  t,
  signIn,
}) => {
  const lesson = await openLesson(page, t, await signIn());
  const messageBox = page.getByRole('textbox', { name: 'Your message' });
  await button(page, 'Ask').click();
  await messageBox.fill('what do I do first');
  await expect.poll(() => savedOnPhone(page)).toContain('what do I do first');
  await page.reload();
  await expect(messageBox).toHaveValue('what do I do first');

  await page.route('**/messages', (route) => route.abort());
  await button(page, 'Send').click();
  await expect(shown(page, 'Needs internet')).toBeVisible();
  await expect.poll(() => savedOnPhone(page)).toContain('unsentTurn');
  const lessonUrl = page.url();
  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto(lessonUrl);

  await expect(page.getByRole('log')).toContainText('what do I do first');
  await expect(button(page, 'Hint')).toBeEnabled();
  expect(childMessages(await lesson.read()).map(({ text }) => text)).toEqual(['what do I do first']);
});

test('on the smallest phone, the prompt, the figure, the encouragement and the reply are visible together', async ({
  page,
  t,
  signIn,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const lesson = await openLesson(page, t, await signIn(), CARRYING_LESSON);
  await lesson.answerUntil(({ part }) => part === 'explore');
  await lesson.answer();
  await lesson.say('this is too hard');

  const { stage, messages } = await lesson.read();
  const board = page.getByRole('region', { name: 'Board' });
  await expect(board.getByText(stage.board.prompt)).toBeInViewport({ ratio: 0.99 });
  await expect(board.getByRole('img').first()).toBeInViewport({ ratio: 0.99 });
  await expect(shown(page, stage.mood.text)).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByText(latestReply(messages)[0].text).last()).toBeInViewport();
});

test('45 seconds of silence bring one nudge, which offers more time', async ({ page, t, signIn }) => {
  await page.clock.install();
  const lesson = await openLesson(page, t, await signIn());
  await button(page, 'Turn the voice off').click();

  await page.clock.fastForward(45_000);
  await lesson.send('I’m still thinking');
  await page.clock.fastForward(120_000);
  await lesson.send('Say it again');

  expect(childMessages(await lesson.read()).map(({ text, moodSignal }) => text || moodSignal)).toEqual([
    'frustrated',
    'I’m still thinking',
    'Say it again',
  ]);
});

test('an unsent message does not count as silence', async ({ page, t, signIn }) => {
  await page.clock.install();
  const lesson = await openLesson(page, t, await signIn());
  await button(page, 'Turn the voice off').click();
  await button(page, 'Ask').click();
  await page.getByRole('textbox', { name: 'Your message' }).fill('why?');

  await page.clock.fastForward(120_000);
  await lesson.send('Send');

  expect(childMessages(await lesson.read()).map(({ text }) => text)).toEqual(['why?']);
});

test('what the microphone heard is shown, and counts only once the child has corrected and sent it', async ({
  page,
  context,
  t,
  signIn,
}) => {
  await context.grantPermissions(['microphone']);
  const family = await signIn();
  const lesson = await openLesson(page, t, family);
  await family.api.post('/dev/transcriber', { text: 'I do not no' });

  await holdMicrophone(page, t);

  await expect(page.getByRole('textbox', { name: 'Your message' })).toHaveValue('I do not no');
  await lesson.say('I do not know');
  expect(childMessages(await lesson.read()).map(({ text }) => text)).toEqual(['I do not know']);
});

test('digits drawn with a finger become the answer', async ({ page, t, signIn }) => {
  const lesson = await openLesson(page, t, await signIn(), CARRYING_LESSON);
  await lesson.answerUntil(takesKeypad);
  await button(page, 'Draw digits').click();
  const pad = await page.getByLabel(t('board.pad')).boundingBox();

  for (const stroke of ['40,20 80,20 55,80', '120,20 120,80']) {
    const [start, ...corners] = stroke.split(' ').map((point) => point.split(',').map(Number));
    await page.mouse.move(pad.x + start[0], pad.y + start[1]);
    await page.mouse.down();
    for (const [x, y] of corners) await page.mouse.move(pad.x + x, pad.y + y, { steps: 6 });
    await page.mouse.up();
  }

  await expect(page.getByRole('textbox', { name: 'Your answer' })).toHaveValue('71');
});

async function bundleSticks(page, t, signIn) {
  await page.setViewportSize({ width: 320, height: 568 });
  const lesson = await openLesson(page, t, await signIn({ grade: 1 }), 'maths-pep-1a-bundle-ten');
  await lesson.answerUntil(({ part, awaiting }) => part === 'newType' && awaiting.handsOn);
  const figure = page
    .getByRole('region', { name: t('lesson.board') })
    .getByRole('img')
    .first();
  const colours = () => figure.locator('[fill]').evaluateAll((parts) => parts.map((part) => part.getAttribute('fill')));
  await expect(figure).toBeInViewport({ ratio: 0.99 });
  const loose = await colours();

  const { width, height } = await figure.boundingBox();
  const [ones, tens] = [0.75, 0.25].map((across) => ({ x: width * across, y: height / 2 }));
  await figure.dragTo(figure, { sourcePosition: ones, targetPosition: tens, steps: 5 });
  await expect(page.getByRole('textbox', { name: t('answer.yours') })).toHaveValue(/\d/);
  const ribbon = (await colours()).find((colour) => !loose.includes(colour));
  return { lesson, isBundleShown: async () => (await colours()).includes(ribbon) };
}

test('an unsent answer on a figure is restored with its figure after a restart', async ({ page, t, signIn }) => {
  const { isBundleShown } = await bundleSticks(page, t, signIn);
  await expect.poll(() => savedOnPhone(page)).toContain('editedFigure');

  await page.reload();

  await expect.poll(isBundleShown).toBe(true);
});

test('on the smallest phone, a child answers by bundling sticks, and the bundle stays', async ({ page, t, signIn }) => {
  const { lesson, isBundleShown } = await bundleSticks(page, t, signIn);
  await lesson.send(t('answer.check'));

  await expect(button(page, t('common.continue'))).toBeVisible();
  await expect.poll(isBundleShown).toBe(true);
});
