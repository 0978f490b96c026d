import { passParentGate, shown } from './support/actions';
import { expect, test } from './support/fixtures';

// Chromium has no system font scale. This viewport has the text-to-width ratio of 390 × 844 at a scale of 1.5.
test.use({ viewport: { width: 260, height: 563 } });

/** Runs in the page. Returns the visible words that break across lines or extend beyond the viewport. */
function findClippedWords() {
  const clippedWords = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (!node.parentElement.checkVisibility()) continue;
    for (const match of node.data.matchAll(/\w+/g)) {
      const range = new Range();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const lineCount = new Set([...range.getClientRects()].map(({ top }) => top)).size;
      const { left, right } = range.getBoundingClientRect();
      // An e-mail address can be wider than the screen, so it may break anywhere.
      const isBroken = lineCount > 1 && !node.data.includes('@');
      if (isBroken || left < 0 || right > innerWidth) clippedWords.push(match[0]);
    }
  }
  return clippedWords;
}

test('no word is clipped when text is large for the screen', async ({ page, t, signIn }) => {
  const { child } = await signIn();
  const loadedTextByPath = {
    '/app/home': 'My textbook',
    [`/app/courses/${child.mathsEditionId}`]: 'Available',
    '/app/catalogue/topic': 'Fractions made clear',
    '/app/subscription': 'All topic courses',
    [`/app/parent/children/${child.id}`]: 'Maths textbook',
    '/app/parent/settings': 'Sign out',
  };
  for (const [path, loadedText] of Object.entries(loadedTextByPath)) {
    await page.goto(path);
    if (path.startsWith('/app/parent')) await passParentGate(page, t);
    await expect(shown(page, loadedText)).toBeVisible();
    expect.soft(await page.evaluate(findClippedWords), path).toEqual([]);
  }
});
