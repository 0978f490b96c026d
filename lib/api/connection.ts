/** Where the API is, and who is calling. The token is kept out of the store, which is saved unencrypted. */
export const connection: { address: string; token: string | null } = { address: '', token: null };

export const apiUrl = (path: string) => connection.address.replace(/\/$/, '') + path;

export const authHeaders = (token = connection.token): Record<string, string> =>
  token ? { Authorization: `Bearer ${token}` } : {};
