import { button, enterAnswer, shown } from '@/test/browser/support/actions';
import { CARRYING_LESSON, openLesson } from '@/test/browser/support/lesson';
import { expect, test } from './fixtures';

test('the first lesson', async ({ page, t, shot, shotsOfWaiting, signIn }) => {
  const family = await signIn();
  const [first] = await family.lessonsOf();
  await shotsOfWaiting('lesson', `/app/lessons/${first.id}`, '**/tutor/sessions');

  const lesson = await openLesson(page, t, family);
  await shot('lesson-warm-up');
  await lesson.answerUntil(({ awaiting }) => awaiting.input?.kind === 'choice');
  await lesson.expandComposer();
  await page.getByRole('radio').first().click();
  await shot('lesson-choice');

  await lesson.answerUntil(({ awaiting }) => awaiting.kind === 'explanation');
  await shot('lesson-explain');
  await lesson.answerUntil(({ awaiting }) => awaiting.kind === 'continue');
  await shot('lesson-solved');
  await lesson.answerUntil(({ part }) => part === 'newType');
  await shot('lesson-new-type');
  await lesson.answerUntil();
  await button(page, t('lesson.summary.open')).click();
  await shot('lesson-summary');
});

test('a lesson that goes badly', async ({ page, t, shot, signIn, language }) => {
  const family = await signIn();
  const lesson = await openLesson(page, t, family, CARRYING_LESSON);
  await lesson.answerUntil(({ part }) => part === 'explore');
  await lesson.answer();
  await shot('lesson');
  await lesson.answer('wrong');
  await shot('lesson-miss');
  await lesson.say(language === 'zh' ? '太难了' : 'this is too hard');
  await shot('lesson-frustrated');
  await lesson.answer();
  await shot('lesson-comeback');

  await lesson.answerUntil(({ awaiting }) => awaiting.input?.kind === 'keypad' && !awaiting.handsOn);
  await lesson.expandComposer();
  await button(page, t('answer.draw')).click();
  await button(page, t('lesson.scratch')).click();
  await shot('lesson-drawing');
  for (let misses = 0; misses < 3 && (await lesson.read()).stage.offer !== 'break'; misses++)
    await lesson.answer('wrong');
  await shot('lesson-worked-answer');
  await button(page, t('lesson.takeBreak')).click();
  await shot('lesson-break');
  await lesson.send(t('lesson.breathing.ready'));

  await button(page, t('lesson.report.open')).click();
  await shot('lesson-report-reply');
  await page.keyboard.press('Escape');
  await family.api.post('/dev/model', { behaviour: 'refusal' });
  await lesson.say(language === 'zh' ? '为什么要进位？' : 'why do we carry?');
  await shot('lesson-resting');
});

test('the quiz', async ({ page, t, shot, shotsOfWaiting, signIn }) => {
  const family = await signIn();
  const [first] = await family.lessonsOf();
  await shotsOfWaiting('quiz', `/app/lessons/${first.id}/quiz`, '**/quizzes');

  await family.unlockThrough(CARRYING_LESSON);
  for (const [name, lessonId, right] of [
    ['quiz', first.id, 4],
    ['quiz-sums', CARRYING_LESSON, 2],
  ] as const) {
    await page.goto(`/app/lessons/${lessonId}/quiz`);
    await expect(shown(page, t('quiz.ready'))).toBeVisible();
    if (name === 'quiz') await shot('quiz-intro');
    await button(page, t('quiz.start')).click();
    for (const [index, { answer }] of (await family.quizOf(lessonId)).items.entries()) {
      await enterAnswer(page, t, answer, index < right ? 'right' : 'wrong');
      if (index === 2) await shot(name);
      await button(page, t(index < 4 ? 'quiz.next' : 'quiz.submit')).click();
    }
    await shot(right > 2 ? 'quiz-passed' : 'quiz-redo');
  }
});
