import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { orderOfText } from '@/lib/tiles';
import type { Answer } from '@/shared/answer';
import { showAnswer } from '@/shared/marking';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();

export async function passParentGate(page: Page, t: TFunction) {
  const [first = 0, second = 0] = (await shown(page, /^\d+ \+ \d+ = \?$/).innerText()).split(/\D+/).map(Number);
  await page.getByRole('textbox', { name: t('children.gateAnswer'), exact: true }).fill(String(first + second));
  await page.keyboard.press('Enter');
}

/** With a finger, whose lifting is reported only to the element that it came down on. */
export async function holdMicrophone(page: Page, t: TFunction, whileHolding = () => page.waitForTimeout(600)) {
  const microphone = button(page, t('answer.holdToSpeak'));
  await microphone.hover();
  const touchPoints = await microphone.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return [{ x: x + width / 2, y: y + height / 2 }];
  });
  const screen = await page.context().newCDPSession(page);
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await shown(page, t('answer.listening')).waitFor();
  await whileHolding();
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function layTiles(page: Page, t: TFunction, tiles: (string | undefined)[]) {
  const placed = page.getByRole('group', { name: t('answer.yours') }).getByRole('button');
  while (await placed.count()) await placed.first().click();
  for (const name of tiles) {
    await page
      .getByRole('group', { name: t('answer.tiles') })
      .getByRole('button', { name, exact: true })
      .first()
      .click();
  }
}

/** Enters the right answer, or a wrong one, without going on. */
export async function enterAnswer(page: Page, t: TFunction, answer: Answer, how: 'right' | 'wrong' = 'right') {
  const miss = how === 'wrong' ? 1 : 0;
  const options = page.getByRole('radiogroup', { name: t('answer.choices') }).getByRole('radio');
  async function pick(right: number, of: number) {
    const isRuledOut = await options.nth((right + miss) % of).isDisabled();
    await options.nth((right + miss * (isRuledOut ? 2 : 1)) % of).click();
  }
  if (answer.kind === 'choice') return pick(answer.correct, answer.options.length);
  if (answer.kind === 'comparison') return pick('<=>'.indexOf(answer.sign), 3);
  if (answer.kind === 'words' && answer.tiles) {
    const order = orderOfText(answer.tiles, showAnswer(answer, 'en'));
    return layTiles(
      page,
      t,
      order.slice(miss).map((index) => answer.tiles?.[index]),
    );
  }
  const right = answer.kind === 'number' ? answer.value : showAnswer(answer, 'en');
  await page
    .getByRole('textbox', { name: t('answer.yours') })
    .fill(miss ? right.replace(/\d+|^\w/, (start) => `${(Number(start) || 0) + 17}`) : right);
}

export const savedOnPhone = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));
