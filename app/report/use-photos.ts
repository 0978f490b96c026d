import axios from 'axios';
import { useState } from 'react';
import { useOnceFor } from '@/hooks/use-once-for';
import { useIsOnline } from '@/hooks/use-store';
import { apiUrl, authHeaders } from '@/lib/api/connection';

const TIMEOUT_MS = 60_000;

/** As a data address, a child's paper stays out of the phone's image cache, and a browser can show it without a cookie. */
async function fetchPhoto(path: string): Promise<string> {
  const { data } = await axios.get<Blob>(apiUrl(path), {
    headers: authHeaders(),
    responseType: 'blob',
    timeout: TIMEOUT_MS,
  });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = reject;
    reader.readAsDataURL(data);
  });
}

/** Each page's photo: undefined while it loads, and null if it failed to. */
export function usePhotos(paths: string[]) {
  const [loaded, setLoaded] = useState<Record<string, string | null | undefined>>({});
  const keep = (path: string, uri?: string | null) => setLoaded((earlier) => ({ ...earlier, [path]: uri }));

  async function loadMissing() {
    for (const path of paths.filter((each) => !loaded[each])) {
      keep(path);
      keep(path, await fetchPhoto(path).catch(() => null));
    }
  }

  useOnceFor(`${useIsOnline()} ${paths.join()}`, loadMissing);
  return { photos: paths.map((path) => loaded[path]), reloadPhotos: loadMissing };
}
