import { fileURLToPath } from 'node:url';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { ReaderFiles } from './page-reader-files';
import { spotterInput } from './page-reader-glyphs';

export interface GreyImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

/** How likely each character is in one narrow slice of a strip. The empty string means "no new character". */
export type Frame = Map<string, number>;

export interface PageReader {
  /** How likely each pixel is to lie in the core of a line of text. Both sides are multiples of `DETECTOR_STRIDE`. */
  findText(image: GreyImage): Promise<Float32Array>;
  /** Reads one line, `STRIP_HEIGHT` pixels high, as evenly spaced frames. */
  readStrip(strip: GreyImage): Promise<Frame[]>;
  /** A plane for each of `GLYPH_CLASSES` and `GLYPH_MEASURES`, from a picture of how dark the ink is. */
  spotGlyphs(darkness: GreyImage): Promise<Float32Array>;
}

export const DETECTOR_STRIDE = 32;
export const STRIP_HEIGHT = 48;

/** Rarer characters are left out of a frame, which would otherwise hold thousands. */
export const FAINTEST_CHANCE = 1e-6;

/** Our own model (docs/reading.md). The server's build copies it beside the bundle. */
const SPOTTER_PATH = fileURLToPath(new URL('glyph-spotter.onnx', import.meta.url).href);

/** What one of a model's input channels holds for each shade. */
const channel = (valueOf: (shade: number) => number) =>
  Float32Array.from({ length: 256 }, (_, shade) => valueOf(shade));
const normalised = (mean: number, deviation: number) => channel((shade) => (shade / 255 - mean) / deviation);

const DETECTOR_INPUT = [normalised(0.485, 0.229), normalised(0.456, 0.224), normalised(0.406, 0.225)];
const RECOGNISER_INPUT = DETECTOR_INPUT.map(() => normalised(0.5, 0.5));
const SPOTTER_INPUT = [channel(spotterInput)];

const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  intraOpNumThreads: 2,
  logSeverityLevel: 3,
  // No two pictures have the same size, so a plan for one is of no use to the next.
  enableMemPattern: false,
  // A thread that spins while it waits would take a core from the API.
  extra: { session: { intra_op: { allow_spinning: '0' } } },
};

async function run(session: InferenceSession, { width, height, pixels }: GreyImage, channels: Float32Array[]) {
  const values = new Float32Array(channels.length * pixels.length);
  channels.forEach((table, index) => {
    const plane = values.subarray(index * pixels.length);
    for (let at = 0; at < pixels.length; at++) plane[at] = table[pixels[at] ?? 0] ?? 0;
  });
  const input = new Tensor('float32', values, [1, channels.length, height, width]);
  const [output] = Object.values(await session.run({ [session.inputNames[0] ?? '']: input }));
  if (!(output?.data instanceof Float32Array)) throw new Error('The OCR model gave no probabilities');
  return { chances: output.data, shape: output.dims };
}

function toFrames(chances: Float32Array, alphabet: string[]): Frame[] {
  return Array.from({ length: chances.length / alphabet.length }, (_, index) => {
    const frame: Frame = new Map();
    const start = index * alphabet.length;
    for (let code = 0; code < alphabet.length; code++) {
      const chance = chances[start + code] ?? 0;
      if (chance > FAINTEST_CHANCE) frame.set(alphabet[code] ?? '', chance);
    }
    return frame;
  });
}

/** PaddleOCR's detector and recogniser. They hold the thread while they run, so they belong in the worker. */
export async function openPageReader(files: ReaderFiles): Promise<PageReader> {
  const [detector, spotter, recogniser] = await Promise.all([
    // Each page has its own size, so an arena would only grow.
    InferenceSession.create(files.detectorPath, { ...SESSION_OPTIONS, enableCpuMemArena: false }),
    InferenceSession.create(SPOTTER_PATH, { ...SESSION_OPTIONS, enableCpuMemArena: false }),
    InferenceSession.create(files.recogniserPath, SESSION_OPTIONS),
  ]);
  const alphabet = ['', ...files.dictionary, ' '];

  return {
    findText: async (image) => (await run(detector, image, DETECTOR_INPUT)).chances,
    spotGlyphs: async (darkness) => (await run(spotter, darkness, SPOTTER_INPUT)).chances,
    async readStrip(strip) {
      const { chances, shape } = await run(recogniser, strip, RECOGNISER_INPUT);
      if (shape.at(-1) !== alphabet.length) throw new Error('The OCR dictionary does not belong to this recogniser');
      return toFrames(chances, alphabet);
    },
  };
}
