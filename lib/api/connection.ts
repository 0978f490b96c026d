import { appServices } from '@/lib/app-services';

/** Who is calling. The token is kept out of the store, which is saved unencrypted. */
export const connection: { token: string | null } = { token: null };

export const apiUrl = (path: string) => appServices().apiAddress.replace(/\/$/, '') + path;

export const authHeaders = (token = connection.token): Record<string, string> =>
  token ? { Authorization: `Bearer ${token}` } : {};

export const pictureUrl = (name: string) => apiUrl(`/pictures/${encodeURIComponent(name)}`);

export const englishClipUrl = (text: string) => apiUrl(`/speech/audio?text=${encodeURIComponent(text)}`);
