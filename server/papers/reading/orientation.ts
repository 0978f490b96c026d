import { STRIP_HEIGHT, type GreyImage, type PageReader } from '@/server/adapters/page-reader';
import { highest } from '@/shared/lists';
import { median, sum } from '@/shared/numbers';
import { decode } from './decode';
import type { TextArea } from './detect';
import { cutOut, turnedAbout } from './image';

const SAMPLED_LINES = 4;
/** The middle of a long line tells as much as the whole. */
const SAMPLE_WIDTH = 6 * STRIP_HEIGHT;
/** Upside-down text still yields characters, but few confident ones: a high power keeps only those. */
const CONFIDENCE_POWER = 8;
/** Most photos are the right way up, so any other way has to read clearly better. */
const UPRIGHT_ADVANTAGE = 1.25;

const elongation = (area: TextArea) => area.length / area.thickness;

async function legibility(reader: PageReader, image: GreyImage, lines: TextArea[]): Promise<number> {
  let total = 0;
  for (const line of lines.toSorted((a, b) => elongation(b) - elongation(a)).slice(0, SAMPLED_LINES)) {
    const width = Math.min(SAMPLE_WIDTH, Math.ceil(elongation(line)) * STRIP_HEIGHT);
    const placement = turnedAbout(line.middle, line.angle, line.thickness / STRIP_HEIGHT, width, STRIP_HEIGHT);
    const characters = decode(await reader.readStrip(cutOut(image, width, STRIP_HEIGHT, placement)));
    total += sum(characters.map(({ confidence }) => confidence ** CONFIDENCE_POWER));
  }
  return total;
}

/** The direction in which the text reads, in radians clockwise from level. */
export async function readingDirection(reader: PageReader, image: GreyImage, areas: TextArea[]): Promise<number> {
  const bothWays = areas.flatMap((area) => [area, { ...area, angle: area.angle + Math.PI }]);
  const ways = [];
  for (const quarter of [0, 1, 2, 3]) {
    const axis = (quarter * Math.PI) / 2;
    const lines = bothWays.filter(({ angle }) => Math.cos(angle - axis) > Math.SQRT1_2);
    const tilts = lines.filter(({ isDirected }) => isDirected).map(({ angle }) => Math.asin(Math.sin(angle - axis)));
    // A few upright strokes or a line in the margin are not worth reading.
    if (quarter > 0 && tilts.length < areas.filter(({ isDirected }) => isDirected).length / 4) continue;
    const score = (await legibility(reader, image, lines)) * (quarter === 0 ? UPRIGHT_ADVANTAGE : 1);
    ways.push({ direction: axis + median(tilts), score });
  }
  return highest(ways, ({ score }) => score)?.direction ?? 0;
}
