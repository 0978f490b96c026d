import type { FileChooser, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { button } from './actions';

export async function choosePhotos(page: Page, t: TFunction, files: Parameters<FileChooser['setFiles']>[0]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, t('papers.gallery')).click()]);
  await chooser.setFiles(files);
}

export const printed = (page: Page) => page.frameLocator('#printed-document').locator('body');
