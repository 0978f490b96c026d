import { textOf, type Draft } from '@/server/papers/layout/draft';
import { DOTTED_NUMBER } from '@/server/papers/layout/numbering';
import { isInlineSlash } from '@/server/papers/reading/slashes';

/** The question as it would read if any one glyph were something else that has at least this chance. */
export function otherReadings(draft: Draft, leastChance: number): string[] {
  return draft.parts.flatMap((part, partIndex) =>
    typeof part === 'string'
      ? []
      : part.flatMap((glyph, index) =>
          [...glyph.chances]
            .filter(([character, chance]) => character !== glyph.character && chance >= leastChance)
            .map(([character]) =>
              textOf({ ...draft, parts: draft.parts.with(partIndex, part.with(index, { ...glyph, character })) }),
            ),
        ),
  );
}

/** A second plausible reading of `text`: with or without its leading number, or with 1 for a handwritten slash. */
export function findRivalText({ number, isNumberAmbiguous, parts }: Draft, text: string): string | undefined {
  if (isNumberAmbiguous) return number ? `${number}${text}` : text.replace(DOTTED_NUMBER, '');
  const slashes = parts.flatMap((part) => (typeof part === 'string' ? [] : part.filter(isInlineSlash)));
  const areHandwritten = slashes.length > 0 && slashes.every(({ isHandwritten }) => isHandwritten);
  return areHandwritten ? text.replaceAll('/', '1') : undefined;
}

/** In a blurred photo, both readers take ÷ for + with no doubt at all. */
export const asDivisions = (text: string) =>
  [...text.matchAll(/\+/g)].map(({ index }) => `${text.slice(0, index)}÷${text.slice(index + 1)}`);
