const KEY = 'thinkling.token';

/** A browser has no keychain; its storage is at least private to this site. */
export const tokenStore = {
  read: async () => localStorage.getItem(KEY),
  save: async (token: string) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
