import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = () => new Directory(Paths.cache, 'exports');

export function forgetExports() {
  if (folder().exists) folder().delete();
}

/** The file outlasts the share sheet, since on Android the chosen app may read it later. */
export async function handOverExport(name: string, json: string) {
  forgetExports();
  folder().create();
  const file = new File(folder(), name);
  file.create();
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
