import type { Frame } from '@/server/adapters/page-reader';
import { GLYPH_SIZE } from '@/server/adapters/page-reader-glyphs';
import { highest } from '@/shared/lists';
import { clamp, mean, median } from '@/shared/numbers';
import { decode, logChance, restrict, spell, type Alphabet } from './decode';
import { around, byMiddle, grow, heightOf, holdsMiddleOf, middleX, middleY, type Box } from './geometry';
import { SAME_PEN, spotWithin, type Glyph } from './glyphs';
import { look } from './look';
import type { Sheet } from './sheet';
import { isInlineSlash } from './slashes';

/** What two independent readers, each with several views, make of one stretch of writing. */
interface Reading {
  best: string;
  /** How much worse than its own favourite each reader finds a text, as the log of a ratio of chances. */
  objections(text: string): { spotter: number; recogniser: number };
}

/** Digit heights, in `GLYPH_SIZE`s, at which the spotter looks again. */
const SPOTTER_SIZES = [1.05, 1.45];
/** Room around the writing, in digit heights. */
const RECOGNISER_VIEWS = [
  { across: 0.35, down: 0.2, stretch: 1.15 },
  { across: 0.9, down: 0.35, stretch: 1.5 },
];
/** One view's objection counts for no more than this, so that it can't outvote all the others. */
const STRONGEST_OBJECTION = 9;
const NOTHING: Frame = new Map([['', 1]]);

const toFrames = (glyphs: Glyph[]) => glyphs.toSorted(byMiddle).flatMap(({ chances }) => [chances, NOTHING]);

const spotAgain = ({ reader, darkness }: Sheet, box: Box, scale: number) =>
  spotWithin(reader, darkness, grow(box, (2.5 * GLYPH_SIZE) / scale, (1.75 * GLYPH_SIZE) / scale), scale);

/** The band along which glyphs run, at their own slope. */
function bandOf(glyphs: Glyph[]): Box {
  const whole = around(glyphs);
  const tall = glyphs.filter(({ character }) => /\d/.test(character));
  const [x, y] = [mean(tall.map(middleX)), mean(tall.map(middleY))];
  const slope =
    tall.length < 4
      ? 0
      : mean(tall.map((glyph) => (middleX(glyph) - x) * (middleY(glyph) - y))) /
        mean(tall.map((glyph) => (middleX(glyph) - x) ** 2));
  const drop = (glyph: Glyph) => slope * (middleX(glyph) - middleX(whole));
  return {
    ...whole,
    slope,
    top: Math.min(...glyphs.map((glyph) => glyph.top - drop(glyph))),
    bottom: Math.max(...glyphs.map((glyph) => glyph.bottom - drop(glyph))),
  };
}

async function viewsOf(sheet: Sheet, glyphs: Glyph[], room: Box) {
  if (glyphs[0]?.level === 'joint') return { joint: toFrames(glyphs) };
  const band = glyphs.length > 0 ? bandOf(glyphs) : room;
  const size = median(glyphs.filter(({ character }) => /\w/.test(character)).map(heightOf)) || sheet.digitHeight;
  const reach = glyphs[0]?.level
    ? grow(band, size * 0.4, 0)
    : grow({ ...band, left: Math.min(band.left, room.left), right: Math.max(band.right, room.right) }, 0, size * 0.1);
  const faintest = Math.max(sheet.faintest, SAME_PEN * median(glyphs.map(({ darkness }) => darkness)));
  // The spotter would read each slash as a 1 again.
  const slashes = glyphs.filter(isInlineSlash);
  const isInView = (glyph: Glyph) =>
    holdsMiddleOf(reach, glyph) && glyph.darkness > faintest && !slashes.some((slash) => holdsMiddleOf(slash, glyph));
  const within = (spotted: Glyph[]) => toFrames([...spotted.filter(isInView), ...slashes]);

  const spotter = [within(sheet.glyphs)];
  for (const height of SPOTTER_SIZES) spotter.push(within(await spotAgain(sheet, reach, (height * GLYPH_SIZE) / size)));
  const recogniser = [];
  for (const { across, down, stretch } of RECOGNISER_VIEWS)
    recogniser.push(await look(sheet, grow(band, across * size, down * size), stretch));
  return { spotter, recogniser };
}

/** A fraction's terms are looked at one by one. */
function byLevel(glyphs: Glyph[]): Glyph[][] {
  const starts = glyphs.flatMap(({ level }, index) => (index > 0 && level !== glyphs[index - 1]?.level ? [index] : []));
  return [0, ...starts].map((start, index) => glyphs.slice(start, starts[index]));
}

function objector(views: Frame[][]): (text: string) => number {
  const favourites = views.map((frames) => logChance(frames, spell(decode(frames))));
  return (text) =>
    mean(views.map((frames, at) => clamp((favourites[at] ?? 0) - logChance(frames, text), 0, STRONGEST_OBJECTION)));
}

/** Looks closely at some glyphs, and at the room around them in which one may have been missed. */
export async function lookAgain(sheet: Sheet, glyphs: Glyph[], room: Box, alphabet: Alphabet): Promise<Reading> {
  const parts: Awaited<ReturnType<typeof viewsOf>>[] = [];
  const levels = byLevel(glyphs);
  for (const level of levels) parts.push(await viewsOf(sheet, level, levels.length > 1 ? around(level) : room));
  const allowed = glyphs.some(isInlineSlash) ? new Map(alphabet).set('/', '/') : alphabet;
  const joined = (reader: 'spotter' | 'recogniser', count: number) =>
    Array.from({ length: count }, (_, view) =>
      parts.flatMap((part) => part.joint ?? restrict(part[reader]?.[view] ?? [], allowed)),
    );
  const [spotter, recogniser] = [
    joined('spotter', SPOTTER_SIZES.length + 1),
    joined('recogniser', RECOGNISER_VIEWS.length),
  ];

  const [bySpotter, byRecogniser] = [objector(spotter), objector(recogniser)];
  const objections = (text: string) => ({ spotter: bySpotter(text), recogniser: byRecogniser(text) });
  const candidates = [...spotter, ...recogniser].map((frames) => spell(decode(frames)));
  return { best: highest(new Set(candidates), (text) => -weigh(objections(text))) ?? '', objections };
}

/** The recogniser often loses handwritten digits, so its word counts for less. */
export const weigh = ({ spotter, recogniser }: ReturnType<Reading['objections']>) => spotter + 0.5 * recogniser;
