import { grow, middleX, middleY, overlapX } from '@/server/papers/reading/geometry';
import type { Line } from '@/server/papers/reading/lines';
import { highest } from '@/shared/lists';
import { mean } from '@/shared/numbers';
import { sizeOf } from './draft';

function heightAt({ glyphs }: Line, x: number): number {
  const nearest = glyphs.toSorted((a, b) => Math.abs(middleX(a) - x) - Math.abs(middleX(b) - x));
  return mean(nearest.slice(0, 4).map(middleY));
}

/** How far one line lies below another where the two are closest, in heights of their writing. Lines may slope. */
export function dropBetween(upper: Line, lower: Line): number {
  const x = (Math.max(upper.left, lower.left) + Math.min(upper.right, lower.right)) / 2;
  return (heightAt(lower, x) - heightAt(upper, x)) / Math.max(sizeOf(upper.glyphs), sizeOf(lower.glyphs));
}

/** Specks and carried digits lie between the rows of working. */
const isSlight = (line: Line, beside: Line) =>
  !/[\p{L}\d]/u.test(line.text) || (line.text.length < 4 && sizeOf(line.glyphs) < 0.62 * sizeOf(beside.glyphs));

/** The nearest line straight below, or with a negative reach straight above, within `reach` heights of writing. */
export function nextLine(from: Line, lines: Line[], reach: number): Line | undefined {
  const lane = grow(from, 0.3 * sizeOf(from.glyphs));
  const distance = (line: Line) => dropBetween(from, line) * Math.sign(reach);
  const near = lines.filter(
    (line) =>
      overlapX(lane, line) > 0 && distance(line) > 0.7 && distance(line) < Math.abs(reach) && !isSlight(line, from),
  );
  return highest(near, (line) => -distance(line));
}

/** The lines that follow one below another for as long as they pass the test. */
export function linesBelow(from: Line, lines: Line[], reach: number, belongs: (line: Line) => boolean): Line[] {
  const next = nextLine(from, lines, reach);
  return next && belongs(next)
    ? [
        next,
        ...linesBelow(
          next,
          lines.filter((line) => line !== from),
          reach,
          belongs,
        ),
      ]
    : [];
}
