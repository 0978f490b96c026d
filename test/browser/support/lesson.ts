import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { TutorSession } from '@/shared/contracts/tutor';
import type { Family } from '@/test/support/remote-family';
import { button } from './actions';

export const CARRYING_LESSON = 'maths-pep-3a-multiplying-carrying';

/** Drives the lesson or practice that the page shows. */
export function lessonDriver(page: Page, t: TFunction, { api }: Family, sessionId: string) {
  const read = async (): Promise<TutorSession> => (await api.get(`/tutor/sessions/${sessionId}`)).body;

  /** Presses a button that sends a turn, and waits for the tutor. */
  async function send(buttonName: string) {
    await Promise.all([page.waitForResponse('**/messages'), button(page, buttonName).click()]);
    await expect(page.getByRole('img', { name: t('lesson.thinking') })).toBeHidden();
  }

  /** Expands the composer if a long reply has collapsed it. The layout takes a few frames to settle. */
  async function expandComposer() {
    if (page.viewportSize()!.height < 700) await page.waitForTimeout(300);
    const expandButton = button(page, t('lesson.startAnswer'));
    if (await expandButton.isVisible()) await expandButton.press('Enter');
  }

  async function say(text: string) {
    await expandComposer();
    const box = page.getByRole('textbox', { name: t('lesson.message') });
    if (await box.isHidden()) await button(page, t('lesson.ask')).click();
    await box.fill(text);
    await send(t('lesson.send'));
  }

  async function answer(how: 'right' | 'wrong' = 'right') {
    const awaiting = (await read()).stage?.awaiting;
    const text: string = (await api.get(`/test/sessions/${sessionId}/key`)).body[how];
    if (awaiting?.kind === 'explanation') return say(text);
    if (awaiting?.kind !== 'answer') return send(t('common.continue'));

    // A frustrated child is offered a number as a choice.
    const byLabel = awaiting.input.options?.findIndex(({ label }) => [label, label.zh, label.en].includes(text));
    const byLetter = /^[A-F]\b/.test(text) ? text.charCodeAt(0) - 'A'.charCodeAt(0) : undefined;
    const places = { choice: byLetter ?? byLabel, comparison: '<=>'.indexOf(text) };
    const place = places[awaiting.input.kind];
    if (place === -1) return say(text);
    await expandComposer();
    if (place === undefined) await page.getByRole('textbox', { name: t('answer.yours') }).fill(text);
    else await page.getByRole('radio').nth(place).click();
    await send(t('answer.check'));
  }

  /** Answers rightly until the stage passes the test, or the summary is reached. */
  async function answerUntil(isThere = (_stage: NonNullable<TutorSession['stage']>): unknown => false) {
    for (let { stage } = await read(); stage && !stage.summary && !isThere(stage); { stage } = await read())
      await answer();
  }

  return { read, send, expandComposer, say, answer, answerUntil };
}

export async function openLesson(page: Page, t: TFunction, family: Family, lessonId?: string) {
  if (lessonId) await family.unlockThrough(lessonId);
  const address = `/app/lessons/${lessonId ?? (await family.lessonsOf())[0].id}`;
  const [opened] = await Promise.all([page.waitForResponse('**/tutor/sessions'), page.goto(address)]);
  await expect(page.getByRole('region', { name: t('lesson.board') })).toBeVisible();
  return lessonDriver(page, t, family, (await opened.json()).id);
}
