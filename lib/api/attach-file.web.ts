import type { LocalFile } from './attach-file';

/** A browser picks its own recording format, so the name's ending comes from the bytes' type. */
export async function attachFile(form: FormData, field: string, { uri, name }: LocalFile) {
  const blob = await (await fetch(uri)).blob();
  form.append(
    field,
    blob,
    name.replace(/\w+$/, (ending) => /\/(\w+)/.exec(blob.type)?.[1] ?? ending),
  );
}
