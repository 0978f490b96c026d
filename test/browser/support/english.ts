import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { EnglishUnit } from '@/shared/contracts/english';
import { stepsOf, type UnitSection } from '@/shared/english';
import type { Item } from '@/shared/item';
import type { Family } from '@/test/support/remote-family';
import { button, enterAnswer, holdMicrophone } from './actions';

/** A unit of the child's English book, unlocked, and what a child does in it. */
export async function englishUnit(page: Page, t: TFunction, family: Family, number = 1) {
  const { id: childId, englishEditionId } = family.child;
  const id = `${englishEditionId}-u${number}`;
  await family.unlockThrough(id, englishEditionId);
  const read = async (): Promise<EnglishUnit> =>
    (await family.api.get(`/children/${childId}/units/${id}`).expect(200)).body;
  const { material } = await read();
  const address = `/app/english/${id}`;
  return {
    id,
    address,
    material,
    read,
    open: (section: UnitSection) => page.goto(`${address}/${section}`),
    itemsOf: (section: UnitSection) =>
      stepsOf(material, section, 0).flatMap((step) => (step.kind === 'card' ? [] : step.item)),
    goOn: () => button(page, t('common.continue')).click(),
    async answer({ answer }: Item, how: 'right' | 'wrong' = 'right') {
      await enterAnswer(page, t, answer, how);
      await button(page, t('answer.check')).click();
    },
    async turnCard(then: 'gotIt' | 'notYet') {
      await button(page, t('english.turnOver')).click();
      await button(page, t(`english.${then}`)).click();
    },
    async say(text: string, whileHolding?: () => Promise<void>) {
      await family.api.post('/dev/transcriber', { text }).expect(204);
      await holdMicrophone(page, t, whileHolding);
    },
  };
}
