import { SIGNS } from './signs';
import { THINGS } from './things';

const DRAWINGS = new Map(Object.entries({ ...THINGS, ...SIGNS }));

/** The set is 9 MB, so it is loaded when a picture is first asked for. */
async function emoji(name: string): Promise<string | undefined> {
  const { icons: set } = await import('@iconify-json/fluent-emoji-flat');
  return set.icons[name]?.body;
}

/** A square SVG document, or undefined for an unknown name. */
export async function pictureSvg(name: string): Promise<string | undefined> {
  const body = DRAWINGS.get(name)?.join('') ?? (await emoji(name));
  return body && `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">${body}</svg>`;
}
