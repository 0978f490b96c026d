import { STRIP_HEIGHT, type Frame } from '@/server/adapters/page-reader';
import { clamp } from '@/shared/numbers';
import { heightOf, widthOf, type Box } from './geometry';
import { cutOut } from './image';
import type { Sheet } from './sheet';

const PAPER_SHADE = 225;
const PRINT_DARKNESS = 190;
const MOST_DEEPENING = 4;
const FRAME_WIDTH = 8;
const WIDEST_STRIP = 2400;

/**
 * Shows the recogniser a part of the sheet, darkened until its darkest stroke is like print. `stretch` widens it, which
 * gives narrow handwritten digits more frames each.
 */
export function look({ darkness, reader }: Sheet, box: Box, stretch = 1): Promise<Frame[]> {
  const step = Math.max(1, heightOf(box)) / STRIP_HEIGHT;
  const width = clamp(
    Math.round((widthOf(box) * stretch) / step / FRAME_WIDTH) * FRAME_WIDTH,
    2 * FRAME_WIDTH,
    WIDEST_STRIP,
  );
  const [across, slope] = [widthOf(box) / width, box.slope ?? 0];
  const strip = cutOut(darkness, width, STRIP_HEIGHT, {
    origin: { x: box.left, y: box.top - (slope * widthOf(box)) / 2 },
    across: { x: across, y: slope * across },
    down: { x: 0, y: step },
  });
  const gain = clamp(
    PRINT_DARKNESS / strip.pixels.reduce((most, shade) => Math.max(most, shade), 1),
    1,
    MOST_DEEPENING,
  );
  return reader.readStrip({ ...strip, pixels: strip.pixels.map((shade) => PAPER_SHADE * (1 - (shade * gain) / 255)) });
}
