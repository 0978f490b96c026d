import { checkedPaper, paperOnce, sendPaper } from '@/test/support/papers';
import { button } from './support/actions';
import { expect, test } from './support/fixtures';
import { printed } from './support/papers';

test('a printed worksheet, filled in and photographed, is marked by its own answers and traps', async ({
  page,
  context,
  signIn,
}) => {
  const { api, child } = await signIn();
  const { id } = await checkedPaper(api, child.id, [['24×3=|62', '18×4=|42']]);
  await page.goto(`/app/papers/${id}`);
  const [made] = await Promise.all([page.waitForResponse('**/worksheet'), button(page, /Print a worksheet/).click()]);
  const [first, ...others] = (await made.json()).items;
  const slip = first.traps.find(
    ({ misconceptionId, isAmbiguous }) => misconceptionId === 'loses-product-carry' && !isAmbiguous,
  );
  await expect(printed(page).locator('.question')).toHaveCount(5);

  const sheet = await context.newPage();
  await sheet.setViewportSize({ width: 794, height: 1123 });
  await sheet.setContent(await printed(page).evaluate((body) => body.ownerDocument.documentElement.outerHTML));
  await sheet.addStyleTag({ content: 'body { padding: 16mm } .key { display: none } .gap { text-align: center }' });
  await sheet
    .locator('.gap')
    .evaluateAll(
      (gaps, answers) => gaps.forEach((gap, index) => (gap.textContent = answers[index])),
      [slip.given, ...others.map(({ answer }) => answer.value)],
    );
  const { body } = await sendPaper(api, child.id, [await sheet.screenshot({ fullPage: true, type: 'jpeg' })]);

  expect((await paperOnce(api, body.id)).report).toMatchObject({
    mastery: [{ knowledgePointId: 'column-multiplication', right: 4, total: 5, before: { level: 'weak' } }],
    errorGroups: [{ causes: [{ misconceptionId: 'loses-product-carry' }] }],
  });
});
