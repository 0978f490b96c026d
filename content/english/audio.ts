import { englishUnits } from './catalogue';
import { fingerprint } from './fingerprint';
import { itemsOf, materialOf } from './material';

/** From the project's root. */
export const CLIP_FOLDER = 'content/english/clips';

/** Any text gives a safe file name. Only those of `spokenTexts` have a file. */
export const clipName = (text: string) => `${fingerprint(text)}.mp3`;

export function spokenTexts(): string[] {
  const playable = englishUnits.map(materialOf).flatMap((material) => [...material.words, ...itemsOf(material)]);
  return [...new Set(playable.flatMap(({ heard }) => heard ?? []))];
}
