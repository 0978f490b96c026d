import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { ReaderFiles } from './page-reader-files';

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
}

export const DETECTOR_STRIDE = 32;
export const STRIP_HEIGHT = 48;

/** Rarer characters are left out of a frame, which would otherwise hold thousands. */
export const FAINTEST_CHANCE = 1e-6;

type Normalisation = { mean: number; deviation: number }[];

const DETECTOR_INPUT: Normalisation = [
  { mean: 0.485, deviation: 0.229 },
  { mean: 0.456, deviation: 0.224 },
  { mean: 0.406, deviation: 0.225 },
];
const RECOGNISER_INPUT: Normalisation = DETECTOR_INPUT.map(() => ({ mean: 0.5, deviation: 0.5 }));

const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  intraOpNumThreads: 2,
  logSeverityLevel: 3,
  // A thread that spins while it waits would take a core from the API.
  extra: { session: { intra_op: { allow_spinning: '0' } } },
};

async function run(session: InferenceSession, { width, height, pixels }: GreyImage, channels: Normalisation) {
  const values = new Float32Array(channels.length * pixels.length);
  channels.forEach(({ mean, deviation }, channel) => {
    const plane = values.subarray(channel * pixels.length);
    for (let at = 0; at < pixels.length; at++) plane[at] = ((pixels[at] ?? 0) / 255 - mean) / deviation;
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
  const [detector, recogniser] = await Promise.all([
    // Each page has its own size, so an arena would only grow.
    InferenceSession.create(files.detectorPath, { ...SESSION_OPTIONS, enableCpuMemArena: false }),
    InferenceSession.create(files.recogniserPath, SESSION_OPTIONS),
  ]);
  const alphabet = ['', ...files.dictionary, ' '];

  return {
    findText: async (image) => (await run(detector, image, DETECTOR_INPUT)).chances,
    async readStrip(strip) {
      const { chances, shape } = await run(recogniser, strip, RECOGNISER_INPUT);
      if (shape.at(-1) !== alphabet.length) throw new Error('The OCR dictionary does not belong to this recogniser');
      return toFrames(chances, alphabet);
    },
  };
}
