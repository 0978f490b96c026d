import sharp from 'sharp';
import { moved, overlaid, penLine, rule, type Drawing, type DrawnGlyph, type Style } from '@/dev/papers/canvas';
import { between, wobble } from '@/dev/papers/chance';
import { drawHand, penFace } from '@/dev/papers/hand';
import type { PenShape } from '@/dev/papers/pen-shapes';
import {
  CHINESE_HAND,
  firstOf,
  HAND_FACES,
  HEI,
  installedFace,
  SONG,
  TEXTBOOK_SIGNS,
  TIMES,
  type Typeface,
} from '@/dev/papers/typefaces';
import { redTick } from '@/dev/papers/typeset';
import type { GreyImage } from '@/server/adapters/page-reader';
import { boxAt, grow, heightOf, middleX, middleY, widthOf } from '@/server/papers/reading/geometry';
import { resize } from '@/server/papers/reading/image';
import { darknessOf } from '@/server/papers/reading/ink';
import type { Random } from '@/shared/random';
import { drawExercise, type ExerciseKind } from './exercises';

export interface TrainingPage {
  darkness: GreyImage;
  glyphs: DrawnGlyph[];
}

type RecordedShapes = (digit: string) => PenShape[];

const SIDE = 384;
const raw = { width: SIDE, height: SIDE, channels: 1 } as const;

const SANS = ['Liberation Sans', 'Nimbus Sans', 'URW Gothic', 'DejaVu Sans:weight=40', 'Nimbus Sans:bold'].map(
  installedFace,
);
const OTHERS = [
  'C059',
  'C059',
  'P052',
  'URW Bookman',
  'Nimbus Roman:bold',
  'DejaVu Sans',
  'DejaVu Serif',
  'Nimbus Mono PS',
].map(installedFace);
const withPlainOne =
  (face: Typeface): Typeface =>
  (character) =>
    face(character === '1' ? 'I' : character);
const PRINT_FACES = [
  TIMES,
  TIMES,
  TIMES,
  SONG,
  SONG,
  SONG,
  HEI,
  ...OTHERS,
  ...SANS,
  ...SANS.slice(1, 4).map(withPlainOne),
];
/** The other handwriting fonts are left for the evaluation. */
const FONT_HANDS = [HAND_FACES.gaegu, HAND_FACES.caveat, HAND_FACES.nanum, CHINESE_HAND];

/** The least distance between rows, in digit heights. */
const ROW_PITCH: Record<ExerciseKind, number> = {
  drills: 1.8,
  working: 2.2,
  sums: 2,
  sentences: 2,
  fractions: 3.6,
  columns: 7.5,
};

function drawStyle(random: Random, recorded: RecordedShapes): Style {
  const width = between(random, 0.04, 0.135);
  const digits = random.chance(0.12)
    ? random.pick(FONT_HANDS)
    : random.pick([penFace(random, width, 0.5, recorded), penFace(random, width, 1)]);
  const opacity = random.chance(0.4) ? between(random, 0.2, 0.6) : between(random, 0.7, 1);
  const signs = random.chance(0.55) ? [TEXTBOOK_SIGNS] : [];
  return {
    random,
    face: firstOf(...signs, random.pick(PRINT_FACES), random.pick([SONG, SONG, HEI])),
    size: 16.5 * Math.exp(wobble(random, 0.5)),
    stretch: 0.97 + wobble(random, 0.22),
    signSpace: random.pick([0, 0, 0, 0.1, 0.25, between(random, 0.2, 0.9)]),
    hand: {
      ...drawHand(random, digits),
      colour: '#111',
      opacity,
      size: between(random, 0.9, random.chance() ? 2.15 : 1.5),
      spacing: between(random, -0.04, 0.38),
    },
  };
}

function drawRows(style: Style): Drawing[] {
  const { random, size, hand } = style;
  const kind = random.pick<ExerciseKind>([
    'drills',
    'drills',
    'drills',
    'sums',
    'sums',
    'sums',
    'working',
    'working',
    'fractions',
    'fractions',
    'columns',
    'columns',
    'sentences',
    'sentences',
    'sentences',
  ]);
  const pitch =
    size * Math.max(ROW_PITCH[kind], hand.size * 1.05) * between(random, 1, random.chance(0.15) ? 2.2 : 1.3);
  const ruling = {
    ...style,
    hand: {
      ...hand,
      opacity: random.chance(kind === 'working' ? 0.7 : 0.05) ? hand.opacity * between(random, 0.2, 0.8) : 0,
    },
  };
  const drawings = [];
  for (let y = between(random, 0, size * 2); y < SIDE + size; y += pitch) {
    drawings.push(moved(rule(ruling, SIDE, true), 0, y + size * hand.size * between(random, 0.3, 0.7)));
    for (let x = -between(random, 0, size * 6); x < SIDE;) {
      const drawing = moved(drawExercise(style, kind), x, y);
      drawings.push(drawing);
      x = drawing.width + size * between(random, 1, random.chance(0.2) ? 7 : 3);
    }
  }
  return drawings;
}

/** What is not writing: ruled lines, edges, ticks and loops, specks, and the grain of a desk. */
function drawClutter(style: Style): Drawing[] {
  const { random, size, hand } = style;
  const anywhere = () => ({ x: between(random, 0, SIDE), y: between(random, 0, SIDE) });
  const pen = (opacity: number) => ({ ...style, hand: { ...hand, opacity } });
  const some = (chance: number, count: number, draw: (index: number) => Drawing) =>
    random.chance(chance) ? Array.from({ length: count }, (_, index) => draw(index)) : [];
  const [ruling, gap, drop, grain] = [
    pen(between(random, 0.1, 0.6)),
    size * between(random, 1.8, 3.5),
    wobble(random, 30),
    anywhere(),
  ];
  const scratch = (from: { x: number; y: number }, reach: number) => [
    from,
    { x: from.x + wobble(random, reach), y: from.y + wobble(random, reach) },
  ];
  return [
    ...some(0.2, 16, (index) =>
      penLine(ruling, [
        { x: 0, y: index * gap },
        { x: SIDE, y: index * gap + drop },
      ]),
    ),
    ...some(0.12, 4, (index) =>
      penLine(ruling, [
        { x: index * gap * 3, y: 0 },
        { x: index * gap * 3 + drop, y: SIDE },
      ]),
    ),
    ...some(0.2, 2, () => penLine({ ...ruling, size: size * between(random, 1, 8) }, [anywhere(), anywhere()])),
    ...some(0.3, 2, () => penLine(pen(between(random, 0.1, 0.8)), [anywhere(), anywhere(), anywhere()])),
    ...some(0.2, 8, () => moved(redTick(style, between(random, 0.1, 0.7)), anywhere().x, anywhere().y)),
    ...some(0.3, 20, () => penLine(pen(between(random, 0.05, 0.25)), scratch(anywhere(), 6))),
    ...some(0.1, 250, () =>
      penLine(ruling, scratch({ x: grain.x + wobble(random, 50), y: grain.y + wobble(random, 50) }, 25)),
    ),
  ];
}

/** Uneven ink, print from the back, blur, noise, sharpening and JPEG, then the reader's own removal of the lighting. */
async function degrade({ random, size, hand }: Style, clean: Buffer): Promise<GreyImage> {
  const back = await sharp(clean, { raw })
    .flop()
    .blur(between(random, 0.6, 1.8))
    .greyscale()
    .raw()
    .toBuffer();
  const blotches = Uint8Array.from({ length: 96 * 96 }, () => random.int(0, 255));
  const unevenness = (await resize({ width: 96, height: 96, pixels: blotches }, SIDE, SIDE)).pixels;
  const showThrough = random.chance(0.4) ? between(random, 0.03, Math.min(0.22, hand.opacity * 0.45)) : 0;
  const [paper, contrast, patchiness] = [between(random, 120, 240), between(random, 0.65, 1), between(random, 0, 0.6)];
  const [grain, shift] = [between(random, 0, 12) * Math.sqrt(hand.opacity), random.int(0, 30) * SIDE];
  const noise = Array.from({ length: random.int(9000, 11_000) }, () => wobble(random, grain));
  const creases = random.chance(0.4) ? between(random, 0, 0.3 * Math.min(0.5, hand.opacity)) : 0;
  const shades = clean.map((shade, at) => {
    const ink = (1 - shade / 255) * (1 - (patchiness * (unevenness[at] ?? 0)) / 255);
    const behind = showThrough * (1 - (back[at + shift] ?? 255) / 255) + creases * ((unevenness[at] ?? 0) / 255) ** 3;
    return Math.max(0, paper * (1 - contrast * Math.max(ink, behind)) + (noise[at % noise.length] ?? 0));
  });
  const side = Math.round(SIDE * Math.min(1, between(random, 9, 24) / size));
  const blurred = sharp(shades, { raw })
    .resize(side)
    .blur(between(random, 0.3, 0.3 + (0.055 * size * side) / SIDE));
  const photo = await (random.chance(0.3) ? blurred.sharpen() : blurred)
    .jpeg({ quality: random.int(50, 95) })
    .toBuffer();
  const grey = { ...raw, pixels: await sharp(photo).resize(SIDE).greyscale().raw().toBuffer() };
  return darknessOf(grey, between(random, 24, 40));
}

export async function drawTrainingPage(random: Random, recorded: RecordedShapes): Promise<TrainingPage> {
  const style = drawStyle(random, recorded);
  const { svg, glyphs } = overlaid([...drawRows(style), ...drawClutter(style)]);
  const [drop, lean] = [wobble(random, 0.1), wobble(random, 0.18)];
  const page = `<svg width="${SIDE}" height="${SIDE}"><g color="hsl(0, 0%, ${random.int(5, 50)}%)" transform="matrix(1 ${drop} ${lean} 1 0 0)">${svg}</g></svg>`;
  const clean = await sharp(Buffer.from(page)).flatten({ background: 'white' }).greyscale().raw().toBuffer();
  return {
    darkness: await degrade(style, clean),
    glyphs: glyphs.map(({ box, ...glyph }) => {
      const middle = { x: middleX(box) + lean * middleY(box), y: middleY(box) + drop * middleX(box) };
      return { ...glyph, box: grow(boxAt(middle), widthOf(box) / 2, heightOf(box) / 2) };
    }),
  };
}
