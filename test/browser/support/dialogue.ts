import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { button } from './actions';

/** Types each turn, and waits for the partner's reply. */
export async function typeTurns(page: Page, t: TFunction, turns: string[]) {
  for (const text of turns) {
    await page.getByRole('textbox', { name: t('dialogue.reply') }).fill(text);
    await button(page, t('lesson.send')).click();
    await expect(page.getByRole('img', { name: t('lesson.thinking') })).toHaveCount(0);
  }
}
