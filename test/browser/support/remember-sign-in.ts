import type { Page } from '@playwright/test';
import type { Family } from '@/test/support/remote-family';

/** Leaves in the browser what the app saves on signing in and choosing a child, once, so that a sign-out holds. */
export function rememberSignIn(page: Page, saved: Family['signIn']) {
  return page.addInitScript(({ token, accountId, childId }) => {
    if (location.protocol !== 'http:' || sessionStorage.getItem(token)) return;
    sessionStorage.setItem(token, 'remembered');
    localStorage.setItem('thinkling.token', token);
    localStorage.setItem(
      'thinkling.session',
      JSON.stringify({ accountId: JSON.stringify(accountId), childId: JSON.stringify(childId) }),
    );
  }, saved);
}
