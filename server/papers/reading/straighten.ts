import type { GreyImage, PageReader } from '@/server/adapters/page-reader';
import { clamp, median } from '@/shared/numbers';
import { PAGE_TURNS, type PageBox, type PageTurn } from '@/shared/paper';
import { detectText, type TextArea } from './detect';
import { around, boxAt, grow, heightOf, middleX, middleY, turned, widthOf, type Box } from './geometry';
import { cutOut, LONGEST_SIDE, placed, resize, turnedAbout, type Photo } from './image';
import { readingDirection } from './orientation';

/** The written part of a photo, turned level and scaled so that lines have much the same height on every page. */
export interface StraightPhoto extends Photo {
  lineHeight: number;
  textAreas: TextArea[];
  turn: PageTurn;
  toPage(box: Box): PageBox;
}

/** The first look has as many pixels as a square of this side. */
const FIRST_LOOK_SIDE = 864;
/** In the detector's pixels: lines thinner than the first are looked for again, at the second. */
const DETECTED_LINE_HEIGHT = { least: 17, best: 24 };
/** Keeps the detector's memory and time in bounds on a dense double page. */
const DETECTION_PIXELS = 1_300_000;
const LINE_HEIGHT = 36;
const SQUAT = 2.8;
/** Room around the detected text, in lines, for what the first look missed. */
const MARGIN_LINES = { usual: 5, afterPoorLook: 14 };

function turnedBox({ left, top, right, bottom }: Box, angle: number): Box {
  const corners = [left, right].flatMap((x) => [top, bottom].map((y) => turned({ x, y }, angle)));
  return around(corners.map(boxAt));
}

const within = (box: Box, limits: Box): Box => ({
  left: clamp(box.left, limits.left, limits.right),
  right: clamp(box.right, limits.left, limits.right),
  top: clamp(box.top, limits.top, limits.bottom),
  bottom: clamp(box.bottom, limits.top, limits.bottom),
});

function shareOf(page: Box, box: Box): PageBox {
  const inside = within(box, page);
  const share = (length: number, whole: number) => Number((length / whole).toFixed(4));
  return {
    x: share(inside.left - page.left, widthOf(page)),
    y: share(inside.top - page.top, heightOf(page)),
    width: share(widthOf(inside), widthOf(page)),
    height: share(heightOf(inside), heightOf(page)),
  };
}

/** A squat area may be a sum of stacked fractions, which is two lines high. */
const lineHeightOf = ({ length, thickness }: TextArea) =>
  Math.min(length, thickness) * (Math.max(length / thickness, thickness / length) < SQUAT ? 0.65 : 1);

function writtenPart(areas: TextArea[], direction: number, margin: number): Box {
  const boxes = areas.map((area) => grow(boxAt(turned(area.middle, -direction)), area.length / 2, area.thickness / 2));
  return grow(around(boxes), margin);
}

/** Null when the photo holds no text. */
export async function straighten(reader: PageReader, photo: Photo): Promise<StraightPhoto | null> {
  const whole = { left: 0, top: 0, right: photo.grey.width, bottom: photo.grey.height };
  const firstScale = FIRST_LOOK_SIDE / Math.sqrt(whole.right * whole.bottom);
  const areas = await detectText(reader, photo.grey, firstScale);
  if (areas.length === 0) return null;

  const direction = await readingDirection(reader, photo.grey, areas);
  const thickness = median(areas.map(lineHeightOf));
  const turn = PAGE_TURNS.at(-Math.round(direction / (Math.PI / 2))) ?? 0;
  const wasCloseEnough = thickness * firstScale >= DETECTED_LINE_HEIGHT.least && turn === 0;
  const margin = thickness * (wasCloseEnough ? MARGIN_LINES.usual : MARGIN_LINES.afterPoorLook);
  const part = within(writtenPart(areas, direction, margin), turnedBox(whole, -direction));
  const scale = Math.min(LINE_HEIGHT / thickness, LONGEST_SIDE / Math.max(widthOf(part), heightOf(part)));
  const [width, height] = [Math.ceil(widthOf(part) * scale), Math.ceil(heightOf(part) * scale)];

  // Cutting out only interpolates, so any shrinking is done first, where thin strokes are averaged and not dropped.
  const shrink = Math.min(1, scale);
  const middle = turned({ x: middleX(part) * shrink, y: middleY(part) * shrink }, direction);
  const level = async (image: GreyImage) => {
    const shrunk = await resize(image, Math.ceil(image.width * shrink), Math.ceil(image.height * shrink));
    return cutOut(shrunk, width, height, turnedAbout(middle, direction, shrink / scale, width, height));
  };

  const upright = (turn * Math.PI) / 180;
  const toPage = (box: Box) => {
    const unscaled = {
      origin: { x: part.left, y: part.top },
      across: { x: 1 / scale, y: 0 },
      down: { x: 0, y: 1 / scale },
    };
    const corners = [placed(unscaled, { x: box.left, y: box.top }), placed(unscaled, { x: box.right, y: box.bottom })];
    return shareOf(turnedBox(whole, upright), turnedBox(around(corners.map(boxAt)), direction + upright));
  };
  const lineHeight = thickness * scale;
  const [grey, redChannel] = await Promise.all([level(photo.grey), level(photo.redChannel)]);
  const levelArea = (area: TextArea): TextArea => {
    const { x, y } = turned(area.middle, -direction);
    const angle = Math.atan(Math.tan(area.angle - direction));
    return {
      ...area,
      middle: { x: (x - part.left) * scale, y: (y - part.top) * scale },
      length: area.length * scale,
      thickness: area.thickness * scale,
      angle,
    };
  };
  const closerScale = Math.min(DETECTED_LINE_HEIGHT.best / lineHeight, Math.sqrt(DETECTION_PIXELS / (width * height)));
  const textAreas = wasCloseEnough ? areas.map(levelArea) : await detectText(reader, grey, closerScale);
  return { grey, redChannel, lineHeight, textAreas, turn, toPage };
}
