import { spell } from '@/server/papers/reading/decode';
import { isWrittenByHand } from '@/server/papers/reading/lines';
import { BLANK } from '@/shared/paper';
import { bracketBlanks, withBlanks } from './blanks';
import type { Draft } from './draft';
import type { Paragraph } from './paragraphs';

/** A stem with brackets for a letter, and then its options. */
export function choice(lines: Paragraph): Draft | null {
  const glyphs = lines.flatMap((line) => line.glyphs);
  const options = [...spell(glyphs).matchAll(/([A-D])[.、,]+(.+?)(?=[A-D][.、,]|$)/g)];
  const stem = glyphs.slice(0, options[0]?.index);
  const blanks = bracketBlanks(stem, (inside) => inside.length === 1 || isWrittenByHand(inside)).slice(-1);
  if (options.length < 2 || blanks.length === 0) return null;
  const { parts } = withBlanks(stem, blanks);
  const listed = options.flatMap(({ index, 0: option, 1: letter, 2: label = '' }) => [
    ` ${letter}.`,
    glyphs.slice(index, index + option.length).slice(-label.length),
  ]);
  return { form: 'choice', parts: [...parts, ...listed], blanks, working: [], lines };
}

/** A statement that ends in brackets for a tick or a cross. */
export function trueOrFalse(lines: Paragraph): Draft | null {
  const glyphs = lines.flatMap((line) => line.glyphs);
  const ending = /[。.…]+\(.?\)$|\([√×xXV]\)$/.exec(spell(glyphs));
  if (!ending) return null;
  return {
    form: 'judge',
    parts: [glyphs.slice(0, ending.index), `。${BLANK}`],
    blanks: bracketBlanks(glyphs, () => true).slice(-1),
    working: [],
    lines,
  };
}
