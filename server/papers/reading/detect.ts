import { DETECTOR_STRIDE, type GreyImage, type PageReader } from '@/server/adapters/page-reader';
import { mean, sum } from '@/shared/numbers';
import { findBlobs } from './blobs';
import type { Point } from './geometry';
import { resize } from './image';

/** A line of text at any angle. */
export interface TextArea {
  middle: Point;
  length: number;
  thickness: number;
  /** Of its long side, in radians clockwise, within a quarter turn of level. */
  angle: number;
  /** A squat area, such as a lone digit's, has no direction of its own and is taken as level. */
  isDirected: boolean;
}

// PaddleOCR's own values for turning the detector's map into boxes.
const CORE_THRESHOLD = 0.3;
const AREA_THRESHOLD = 0.5;
const UNCLIP_RATIO = 1.6;

const SMALLEST_CORE_PIXELS = 12;
const DIRECTED_ELONGATION = 2.5;

function directionOf(points: Point[]): number | null {
  const middle = { x: mean(points.map(({ x }) => x)), y: mean(points.map(({ y }) => y)) };
  const spreadX = sum(points.map(({ x }) => (x - middle.x) ** 2));
  const spreadY = sum(points.map(({ y }) => (y - middle.y) ** 2));
  const shared = 2 * sum(points.map(({ x, y }) => (x - middle.x) * (y - middle.y)));
  const difference = Math.hypot(spreadX - spreadY, shared);
  const elongation = Math.sqrt((spreadX + spreadY + difference) / (spreadX + spreadY - difference));
  return elongation < DIRECTED_ELONGATION ? null : Math.atan2(shared, spreadX - spreadY) / 2;
}

function extentAlong(points: Point[], angle: number) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const distances = points.map(({ x, y }) => x * cos + y * sin);
  const low = distances.reduce((a, b) => Math.min(a, b));
  const high = distances.reduce((a, b) => Math.max(a, b));
  return { size: high - low, x: (cos * (low + high)) / 2, y: (sin * (low + high)) / 2 };
}

function areaAround(core: Point[]): TextArea {
  const direction = directionOf(core);
  const angle = direction ?? 0;
  const along = extentAlong(core, angle);
  const athwart = extentAlong(core, angle + Math.PI / 2);
  const border = (UNCLIP_RATIO * along.size * athwart.size) / (along.size + athwart.size);
  const middle = { x: along.x + athwart.x, y: along.y + athwart.y };
  return {
    middle,
    angle,
    isDirected: direction !== null,
    length: along.size + border,
    thickness: athwart.size + border,
  };
}

/** Finds text with the picture resized by `scale`. The areas are in the picture's own pixels. */
export async function detectText(reader: PageReader, image: GreyImage, scale: number): Promise<TextArea[]> {
  const fitted = (side: number) => Math.max(1, Math.round((side * scale) / DETECTOR_STRIDE)) * DETECTOR_STRIDE;
  const [width, height] = [fitted(image.width), fitted(image.height)];
  const chances = await reader.findText(await resize(image, width, height));
  const cores = new Uint8Array(chances.length).map((_, at) => Number((chances[at] ?? 0) > CORE_THRESHOLD));
  const toPoint = (at: number) => ({
    x: (((at % width) + 0.5) * image.width) / width,
    y: ((Math.floor(at / width) + 0.5) * image.height) / height,
  });
  return findBlobs({ width, height, pixels: cores })
    .map((blob) => [...blob.pixels])
    .filter((core) => core.length >= SMALLEST_CORE_PIXELS && mean(core.map((at) => chances[at] ?? 0)) > AREA_THRESHOLD)
    .map((core) => areaAround(core.map(toPoint)))
    .filter((area) => area.thickness > 1);
}
