import { GLYPH_CELL, GLYPH_CLASSES, GLYPH_SIZE, spotterInput, WORD_GLYPH } from '@/server/adapters/page-reader-glyphs';
import { heightOf, middleX, middleY, widthOf } from '@/server/papers/reading/geometry';
import type { DrawnGlyph } from '@/dev/papers/canvas';
import { between } from '@/dev/papers/chance';
import type { Random } from '@/shared/random';
import { OUTPUTS } from './network';
import type { TrainingPage } from './pages';

export const TILE = 128;
export const TILES = 6;
const CELLS = TILE / GLYPH_CELL;

const spreadBits = (value: number) => parseInt(value.toString(2), 4);
const SPREAD = Array.from({ length: TILE }, (_, value) => spreadBits(value));

/** Cells are stored in Z-order, where each four in a row form a square, so halving and doubling only reshape. */
export const zOrder = (x: number, y: number) => (SPREAD[x] ?? 0) + 2 * (SPREAD[y] ?? 0);

const SAME_GLYPH: Record<string, string> = { '、': ',', '。': ',', ';': ':' };
const PAPER_WEIGHT = 0.35;
/** Words are many, and only have to be told from maths. */
const WORD_WEIGHT = 0.4;

function classOf(character: string): number {
  const plain = /[…①-⑳]/.test(character) ? character : character.normalize('NFKC');
  const known = GLYPH_CLASSES.indexOf(SAME_GLYPH[plain] ?? plain);
  return known < 0 ? GLYPH_CLASSES.indexOf(WORD_GLYPH) : known;
}

/** Cells near a glyph's middle must name it. Those a little further off, and glyphs cut by the tile, count for nothing. */
function label(glyphs: DrawnGlyph[], left: number, top: number, wanted: Float32Array, weight: Float32Array): void {
  const classes = GLYPH_CLASSES.length;
  const nearest = new Float32Array(CELLS * CELLS).fill(1.6);
  for (let cell = 0; cell < nearest.length; cell++) {
    wanted[cell * OUTPUTS] = 1;
    weight.fill(PAPER_WEIGHT, cell * OUTPUTS, cell * OUTPUTS + classes);
  }
  for (const { character, box, isHandwritten } of glyphs) {
    const [x, y, width, height] = [middleX(box) - left, middleY(box) - top, widthOf(box), heightOf(box)];
    if (Math.min(x, y) < -GLYPH_SIZE || Math.max(x, y) > TILE + GLYPH_SIZE) continue;
    const [reachX, reachY] = [Math.max(2.6, width * 0.2), Math.max(2.6, height * 0.18)];
    const isWhole = Math.min(x, TILE - x) > width * 0.4 && Math.min(y, TILE - y) > height * 0.4;
    const kind = classOf(character);
    const share = (GLYPH_CLASSES[kind] === WORD_GLYPH ? WORD_WEIGHT : 1) * Math.sqrt(9 / (reachX * reachY));
    for (let at = 0; at < nearest.length; at++) {
      const column = at % CELLS;
      const row = (at - column) / CELLS;
      const offsetX = x - (column + 0.5) * GLYPH_CELL;
      const offsetY = y - (row + 0.5) * GLYPH_CELL;
      const distance = Math.max(Math.abs(offsetX) / reachX, Math.abs(offsetY) / reachY);
      if (distance >= (nearest[at] ?? 0)) continue;
      nearest[at] = distance;
      const start = zOrder(column, row) * OUTPUTS;
      const sizes = [width, height].map((side) => Math.log(Math.max(side, GLYPH_CELL) / GLYPH_SIZE));
      wanted
        .fill(0, start, start + classes)
        .set([Number(isHandwritten), offsetX / GLYPH_SIZE, offsetY / GLYPH_SIZE, ...sizes], start + classes);
      wanted[start + kind] = 1;
      const counted = distance <= 1 && isWhole ? share : 0;
      weight.fill(counted, start, start + classes).set(
        [0.5, 6, 6, 1.5, 1.5].map((each) => each * counted),
        start + classes,
      );
    }
  }
}

/** A batch of tiles cut from the pages, with what each output should be and how much it counts. */
export function cutTiles(random: Random, pages: TrainingPage[]) {
  const image = new Float32Array(TILES * TILE * TILE);
  const wanted = new Float32Array(TILES * CELLS * CELLS * OUTPUTS);
  const weight = new Float32Array(wanted.length);
  for (let tile = 0; tile < TILES; tile++) {
    const { darkness, glyphs } = random.pick(pages);
    const [left, top] = [random.int(0, darkness.width - TILE), random.int(0, darkness.height - TILE)];
    const gain = between(random, 0.7, 1.25);
    for (let y = 0; y < TILE; y++) {
      for (let x = 0; x < TILE; x++) {
        image[tile * TILE * TILE + zOrder(x, y)] = spotterInput(
          gain * (darkness.pixels[(top + y) * darkness.width + left + x] ?? 0),
        );
      }
    }
    const start = tile * CELLS * CELLS * OUTPUTS;
    label(glyphs, left, top, wanted.subarray(start), weight.subarray(start));
  }
  return { image, wanted, weight };
}
