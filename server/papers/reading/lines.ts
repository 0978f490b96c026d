import { WORD_GLYPH } from '@/server/adapters/page-reader-glyphs';
import { highest } from '@/shared/lists';
import { mean, sum } from '@/shared/numbers';
import { spell } from './decode';
import { joint, stackFractions, type Cluster } from './fractions';
import {
  around,
  byMiddle,
  byTop,
  heightOf,
  holdsMiddleOf,
  middleX,
  middleY,
  overlapX,
  widthOf,
  type Box,
} from './geometry';
import { confidenceOf, isLikely, SAME_PEN, type Glyph } from './glyphs';
import { withRecogniser } from './recognise';
import type { Sheet } from './sheet';
import { separateMixedNumbers } from './slashes';

/** Glyphs that follow each other closely. Each character of `text` is the glyph at the same index. */
export interface Line extends Box {
  text: string;
  glyphs: Glyph[];
}

/** A cluster as a link of a line. */
interface Link extends Line {
  /** Where the line's middle passes it. */
  y: number;
  size: number;
  isHandwritten: boolean;
  darkness: number;
}

/** Stands for a character that neither reader could name. */
export const UNREAD = '\ufffd';

/** The widest gaps within a line, in digit heights. */
const GAP = { inNumber: 1.15, usual: 1.6, besideSign: 2.6, beforeAnswer: 4, inBrackets: 14 };

export const lineOf = (glyphs: Glyph[]): Line => ({ ...around(glyphs), text: spell(glyphs), glyphs });

export const isWrittenByHand = (glyphs: Glyph[]) =>
  mean(glyphs.map(({ isHandwritten }) => Number(isHandwritten))) >= 0.5;

function toLink(cluster: Cluster, digitHeight: number): Link {
  const line = lineOf(
    cluster.map((glyph) =>
      glyph.character === WORD_GLYPH && !glyph.isRecognised ? { ...glyph, character: UNREAD } : glyph,
    ),
  );
  const bar = cluster.find(({ level }) => level === 'joint');
  const lift = /^[.,]$/.test(line.text) && !cluster[0]?.isRecognised ? 0.4 * digitHeight : 0;
  const size = Math.max(digitHeight, ...cluster.map(heightOf));
  return {
    ...line,
    y: middleY(bar ?? line) - lift,
    size,
    isHandwritten: isWrittenByHand(cluster),
    darkness: Math.max(...cluster.map(({ darkness }) => darkness)),
  };
}

/** A curved page's lines run at different slopes in different places. */
function slopeNear(textBoxes: Box[], place: Box): number {
  const lines = textBoxes.filter((box) => widthOf(box) > 4 * heightOf(box));
  const weights = lines.map(
    (box) =>
      widthOf(box) /
      (heightOf(box) + Math.max(0, -overlapX(box, place)) + Math.abs(middleY(box) - middleY(place))) ** 2,
  );
  return sum(lines.map(({ slope = 0 }, index) => slope * (weights[index] ?? 0))) / (sum(weights) || 1);
}

function widestGap(chain: Link[], last: Link, next: Link): number {
  const isOpen = chain.findLast(({ text }) => /[()]/.test(text))?.text === '(';
  if (isOpen && (next.text === ')' || last.text === '(')) return GAP.inBrackets;
  if (/[=≈]/.test(last.text) && next.isHandwritten) return GAP.beforeAnswer;
  if (/[-+×÷=○□<>…]/.test(last.text + next.text))
    return last.isHandwritten && next.text === '=' ? GAP.usual : GAP.besideSign;
  return /\d/.test(last.text) && /\d/.test(next.text) ? GAP.inNumber : GAP.usual;
}

/** How badly the link fits on the end of the chain, or Infinity when it can't follow. */
function misfit(chain: Link[], next: Link, slope: number): number {
  const last = chain.at(-1);
  if (!last || Math.abs(last.y - next.y) > 3 * next.size) return Infinity;
  const size = (last.size + next.size) / 2;
  const gap = (next.left - last.right) / size;
  const drop =
    Math.abs(next.y - mean(chain.slice(-3).map((link) => link.y + slope * (middleX(next) - middleX(link))))) / size;
  const isStacked =
    overlapX(last, next) > 0.6 * Math.min(widthOf(last), widthOf(next)) && Math.abs(last.y - next.y) > 0.55 * size;
  const mostDrop = (last.isHandwritten || next.isHandwritten ? 0.8 : 0.5) + 0.04 * gap;
  const isGhost = /\d/.test(last.text) && /[\d\ufffd]/.test(next.text) && next.darkness < SAME_PEN * last.darkness;
  return isStacked || isGhost || gap > widestGap(chain, last, next) || drop > mostDrop
    ? Infinity
    : drop + 0.3 * Math.max(0, gap);
}

/** A whole number before a fraction is parted from it by a space. */
const glyphsOf = (chain: Link[]) =>
  chain.flatMap((link, index) =>
    link.glyphs.length > 1 && /\d$/.test(chain[index - 1]?.text ?? '')
      ? [joint(' ', link), ...link.glyphs]
      : link.glyphs,
  );

/** All the lines of a sheet, from the top down, whatever its subject. */
export async function readLines(sheet: Sheet): Promise<Line[]> {
  const { glyphs, digitHeight, textBoxes } = sheet;
  const isCarry = (glyph: Glyph) =>
    /\d/.test(glyph.character) && heightOf(glyph) < 0.5 * digitHeight && confidenceOf(glyph) < 0.9;
  const clusters = await withRecogniser(
    sheet,
    stackFractions(glyphs.filter((glyph) => isLikely(glyph) && !isCarry(glyph))),
  );
  const chains: Link[][] = [];
  for (const link of clusters.map((cluster) => toLink(cluster, digitHeight)).sort(byMiddle)) {
    const slope = slopeNear(textBoxes, link);
    const chain = highest(chains, (each) => -misfit(each, link, slope));
    if (chain && misfit(chain, link, slope) < Infinity) chain.push(link);
    else chains.push([link]);
  }
  // The grain of a desk yields doubtful glyphs where the detector saw no text.
  const isText = (line: Line) =>
    mean(line.glyphs.map(confidenceOf)) > 0.75 ||
    line.glyphs.some((glyph) => textBoxes.some((box) => holdsMiddleOf(box, glyph)));
  return chains
    .map((chain) => lineOf(separateMixedNumbers(glyphsOf(chain))))
    .filter(isText)
    .sort(byTop);
}
