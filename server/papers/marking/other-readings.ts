import { textOf, type Draft } from '@/server/papers/layout/draft';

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

/** In a blurred photo, both readers take ÷ for + with no doubt at all. */
export const asDivisions = (text: string) =>
  [...text.matchAll(/\+/g)].map(({ index }) => `${text.slice(0, index)}÷${text.slice(index + 1)}`);
