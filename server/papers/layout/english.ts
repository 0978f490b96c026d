import { spell } from '@/server/papers/reading/decode';
import { around, grow } from '@/server/papers/reading/geometry';
import type { Glyph } from '@/server/papers/reading/glyphs';
import type { Line } from '@/server/papers/reading/lines';
import { BLANK } from '@/shared/paper';
import { blanksAt, withBlanks, writtenRuns } from './blanks';
import { filledBlank, matching, sizeOf, type Blank, type Draft } from './draft';
import { englishBlocks, joined, NUMBER } from './english-blocks';
import { inReadingOrder } from './reading-order';

const OPTIONS =
  /(?<![A-Z])([A-D](?=[.、,])|(?<=A[.、,].* )[B-D](?= )). ?(.+?)(?= ?(?<![A-Z])[A-D][.、,]| [B-D] | [A-D]$|$)/g;
/** A word and then its meaning, or the other way round, with no line to write on. */
const TRANSLATION = /(?<=^\p{sc=Han}+[ :(]*)[A-Za-z][A-Za-z' -]*(?=\)?$)|(?<=^[A-Za-z' -]+[:(]*)\p{sc=Han}+(?=\)?$)/gu;
const FEWEST_LETTERS = 30;
/** A maths sheet with English headings has fewer letters than this for each sum. */
const LETTERS_PER_SUM = 40;

export function isEnglish(lines: Line[]): boolean {
  const count = (pattern: RegExp) => lines.flatMap(({ text }) => text.match(pattern) ?? []).join('').length;
  return (
    count(/[a-z]{3,}/g) >
    Math.max(FEWEST_LETTERS, count(/\p{sc=Han}/gu) / 2, LETTERS_PER_SUM * count(/(?<=^|\d)[-+×÷=/](?=\d)/g))
  );
}

const emptyLine = (found: Glyph[]): Blank => ({ glyphs: [], room: around(found) });

/** The letter stands before the number, in brackets further on, or by itself at the end. */
function letterIn(number: Glyph[], body: Glyph[]): Blank {
  const glyphs = [matching(number, /[A-Za-z√×]|\d(?= ?\))/), matching(body, /(?<=\( ?)[A-DTF](?= ?\))|(?<= )[A-D]$/)]
    .flat()
    .slice(0, 1);
  const [start, size] = [around([...matching(number, /\d+\D*$/), ...body].slice(0, 1)), sizeOf(body)];
  if (glyphs.length > 0) return { glyphs, room: grow(around(glyphs), 0.4 * size) };
  return { glyphs, room: grow({ ...start, left: start.left - 4 * size, right: start.left - size }, 0.3 * size) };
}

function draftOf(lines: Line[]): Omit<Draft, 'lines' | 'working'> | null {
  const { text, glyphs } = joined(lines);
  const number = text.search(NUMBER) === 0 ? matching(glyphs, NUMBER) : [];
  const body = matching(glyphs.slice(number.length), /\S(?:.*\S)?/);
  const options = [...spell(body).matchAll(OPTIONS)];
  const stem = matching(body.slice(0, options[0]?.index), /.*\S/);
  const { parts } = withBlanks(stem, blanksAt(stem, /_|\( ?[A-DTF]? ?\)/g, emptyLine));

  if (options.length > 1) {
    const listed = options.flatMap(({ index, 0: { length }, 1: letter, 2: label = '' }) => [
      ` ${letter}.`,
      body.slice(index + length - label.length, index + length),
    ]);
    return { form: 'choice', parts: [...parts, ...listed], blanks: [letterIn(number, body)] };
  }
  if (/[()]/.test(spell(number))) return { form: 'fill', parts: [body, ` ${BLANK}`], blanks: [letterIn(number, body)] };

  const onLines = [...writtenRuns(body, /#+(?:[ ',-]+#+)*/g), ...blanksAt(body, /_/g, emptyLine)];
  const blanks = onLines.length > 0 ? onLines : blanksAt(body, TRANSLATION, filledBlank);
  const fill = withBlanks(body, blanks);
  const hasWording = fill.parts.some((part) => typeof part !== 'string' && /\p{L}/u.test(spell(part)));
  return blanks.length > 0 && (number.length > 0 || (hasWording && onLines.length > 0))
    ? { form: 'fill', ...fill }
    : null;
}

/** Finds the questions of an English paper among its lines. */
export function layOutEnglish(sheetLines: Line[]): Draft[] {
  const drafts = englishBlocks(sheetLines).flatMap((lines): Draft[] => {
    const draft = draftOf(lines);
    return draft ? [{ ...draft, subject: 'english', lines, working: [] }] : [];
  });
  return inReadingOrder(drafts);
}
