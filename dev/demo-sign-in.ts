/** The dev server makes this account when it starts. */
export const DEMO_SIGN_IN = { identifier: 'demo@example.com', password: 'thinkling' } as const;
