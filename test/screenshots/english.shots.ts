import { button, enterAnswer, shown } from '@/test/browser/support/actions';
import { englishUnit } from '@/test/browser/support/english';
import { expect, test } from './fixtures';

test('An English unit and its words', async ({ page, t, shot, shotsOfWaiting, signIn }) => {
  const unit = await englishUnit(page, t, await signIn(), 3);
  await shotsOfWaiting('english-unit', unit.address, '**/children/*/units/**');

  await unit.open('cards');
  await expect(button(page, t('english.turnOver'))).toBeVisible();
  await shot('english-card');
  await button(page, t('english.turnOver')).click();
  await shot('english-card-back');
  await button(page, t('english.notYet')).click();
  for (const index of unit.material.words.keys()) {
    if (index === 3) await shot('english-card-again');
    await unit.turnCard('gotIt');
  }
  await shot('english-section-done');

  await button(page, t('english.next', { section: t('english.sections.spelling') })).click();
  for (const item of unit.itemsOf('spelling').slice(0, 1)) {
    await shot('english-spelling');
    await unit.answer(item, 'wrong');
    await shot('english-spelling-missed');
    await unit.answer(item);
    await shot('english-spelling-right');
  }
  await button(page, t('common.close')).click();
  await shot('english-unit');
});

test('English patterns and listening', async ({ page, t, shot, signIn }) => {
  const unit = await englishUnit(page, t, await signIn(), 5);
  await unit.open('patterns');
  for (const item of unit.itemsOf('patterns').slice(0, 2)) {
    await unit.answer(item, 'wrong');
    await shot(`english-pattern-${item.type}`);
    await unit.answer(item);
    await unit.goOn();
  }

  await unit.open('listening');
  for (const [index, item] of unit.itemsOf('listening').entries()) {
    await expect(button(page, t('answer.play'))).toBeVisible();
    if (index === 0) await shot('english-listening');
    await unit.answer(item);
    if (index === 5) await shot('english-listening-right');
    await unit.goOn();
  }
});

test('Speaking', async ({ page, context, t, shot, signIn }) => {
  const unit = await englishUnit(page, t, await signIn(), 3);
  await context.grantPermissions([]);
  await unit.open('speaking');
  await expect(page.getByRole('textbox')).toBeVisible();
  await shot('english-speaking-denied');
  await page.getByRole('textbox').fill("let's go to the su");
  await button(page, t('answer.check')).click();
  await shot('english-speaking-typed');

  await context.grantPermissions(['microphone']);
  await page.reload();
  await expect(button(page, t('answer.holdToSpeak'))).toBeVisible();
  await shot('english-speaking');
  await unit.say('', () => shot('english-speaking-recording'));
  await expect(shown(page, t('answer.problems.silence'))).toBeVisible();
  await shot('english-speaking-silence');
  for (const [verdict, text] of [
    ['retry', "Let's go"],
    ['good', "Let's go to the Sue"],
  ] as const) {
    await unit.say(text);
    await expect(shown(page, t(`english.verdicts.${verdict}`))).toBeVisible();
    await shot(`english-speaking-${verdict}`);
  }
});

test('An English quiz', async ({ page, t, shot, signIn }) => {
  const family = await signIn();
  const unit = await englishUnit(page, t, family, 6);
  const { items } = await family.quizOf(unit.id);
  await page.goto(`/app/lessons/${unit.id}/quiz`);
  await button(page, t('quiz.start')).click();
  for (const item of items) {
    await enterAnswer(page, t, item.answer, item.heard ? 'wrong' : 'right');
    if (item.type === 'listen') await shot('english-quiz');
    if (item.type === 'fill') await shot('english-quiz-spelling');
    await button(page, t(item === items.at(-1) ? 'quiz.submit' : 'quiz.next')).click();
  }
  await page.getByText(t('quiz.rightAnswer')).last().scrollIntoViewIfNeeded();
  await shot('english-quiz-review');
});

test('A finished English unit and its book', async ({ page, t, shot, signIn }) => {
  const family = await signIn();
  const unit = await englishUnit(page, t, family);
  await family.completeLesson(unit.id);
  await page.goto(unit.address);
  await expect(page.getByRole('img', { name: t('common.stars', { count: 3 }) }).first()).toBeInViewport();
  await shot('english-unit-finished');

  await page.goto(`/app/courses/${family.child.englishEditionId}`);
  await expect(page.getByRole('heading', { name: t('common.subject.english') })).toBeVisible();
  await shot('english-map');
});

test('English in grade 1', async ({ page, t, shot, signIn }) => {
  const unit = await englishUnit(page, t, await signIn({ grade: 1 }));
  for (const [name, address] of [
    ['english-unit-grade-1', unit.address],
    ['dialogue-list-grade-1', '/app/dialogues'],
  ] as const) {
    await page.goto(address);
    await expect(button(page, t('common.readAloud'))).toBeVisible();
    await shot(name);
  }
});
