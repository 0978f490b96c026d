/**
 * Trains the glyph spotter on pages that it draws itself: `npx tsx dev/spotter/train.ts DIGITS.jsonl`. A run that was
 * stopped goes on from its checkpoint. It needs the Noto CJK, Liberation, DejaVu and URW fonts. To ship the result,
 * copy .cache/spotter/glyph-spotter.onnx to server/adapters.
 *
 * Each line of the file is {"digit", "strokes"}, from the training writers of E. Alpaydin and F. Alimoglu, "Pen-Based
 * Recognition of Handwritten Digits", UCI Machine Learning Repository, CC BY 4.0.
 */
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { deserialize, serialize } from 'node:v8';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { wobble } from '@/dev/papers/chance';
import type { PenShape } from '@/dev/papers/pen-shapes';
import { around, boxAt, heightOf, middleY, widthOf } from '@/server/papers/reading/geometry';
import { runProgram } from '@/server/process';
import { seededRandom } from '@/shared/random';
import { exportModel } from './export';
import { OUTPUTS, type Weights } from './network';
import { drawTrainingPage, type TrainingPage } from './pages';
import { cutTiles } from './tiles';
import { trainingStep } from './training-step';

interface Checkpoint {
  step: number;
  layers: (Weights & { momentum: Float32Array })[];
}

const STEPS = 16_000;
const PEAK_RATE = 0.012;
const WARM_UP_STEPS = 100;
const STEPS_PER_SAVE = 200;
const STEPS_PER_PAGE = 5;
const PAGES_KEPT = { fewest: 60, most: 1500 };
const FOLDER = '.cache/spotter';

function readRecordedDigits(file: string): (digit: string) => PenShape[] {
  const shapes = Array.from({ length: 10 }, (): PenShape[] => []);
  for (const line of readFileSync(file, 'utf8').trim().split('\n')) {
    const { digit, strokes }: { digit: number; strokes: [number, number][][] } = JSON.parse(line);
    const box = around(strokes.flat().map(([x, y]) => boxAt({ x, y })));
    const across = Math.min(1 / heightOf(box), 0.75 / widthOf(box));
    const thinned = strokes.map((stroke) => stroke.filter((_, at) => at % 3 === 0 || at === stroke.length - 1));
    shapes[digit]?.push(
      thinned.map((stroke) =>
        stroke.map(([x, y]) => ({ x: (x - box.left) * across, y: (y - middleY(box)) / heightOf(box) })),
      ),
    );
  }
  return (digit) => shapes[Number(digit)] ?? [];
}

function startingPoint(shapes: { rows: number; columns: number }[]): Checkpoint {
  if (existsSync(`${FOLDER}/checkpoint`)) return deserialize(readFileSync(`${FOLDER}/checkpoint`));
  const random = seededRandom(1);
  const layers = shapes.map(({ rows, columns }) => {
    const values = Float32Array.from({ length: rows * columns }, () => wobble(random, Math.sqrt(6 / rows)));
    return { rows, columns, values: values.fill(0, -columns), momentum: new Float32Array(values.length) };
  });
  return { step: 0, layers };
}

const matrix = (values: Float32Array, columns: number) => new Tensor(values, [values.length / columns, columns]);

async function main([digitsFile]: string[]) {
  if (!digitsFile) throw new Error('Usage: tsx dev/spotter/train.ts DIGITS.jsonl');
  const recorded = readRecordedDigits(digitsFile);
  const { model, shapes } = trainingStep();
  const session = await InferenceSession.create(model, { intraOpNumThreads: 1, logSeverityLevel: 3 });
  const { step: done, layers } = startingPoint(shapes);
  const random = seededRandom(done);
  let pages: TrainingPage[] = [];
  let error = 0;
  mkdirSync(FOLDER, { recursive: true });

  for (let step = done + 1; step <= STEPS; step++) {
    const due = Math.max(PAGES_KEPT.fewest - pages.length, Number(step % STEPS_PER_PAGE === 0));
    for (let page = 0; page < due; page++) {
      pages = [await drawTrainingPage(random, recorded), ...pages.slice(0, PAGES_KEPT.most)];
    }
    const { image, wanted, weight } = cutTiles(random, pages);
    const rate = PEAK_RATE * Math.min(step / WARM_UP_STEPS, 1 - step / STEPS);
    const state = layers.flatMap(({ values, momentum, columns }, index) => [
      [`weights${index}`, matrix(values, columns)] as const,
      [`momentum${index}`, matrix(momentum, columns)] as const,
    ]);
    const results = await session.run({
      ...Object.fromEntries(state),
      image: matrix(image, 1),
      wanted: matrix(wanted, OUTPUTS),
      weight: matrix(weight, OUTPUTS),
      rate: matrix(Float32Array.of(rate), 1),
    });
    const [batchError, ...updates] = session.outputNames
      .map((name) => results[name]?.data)
      .filter((data) => data instanceof Float32Array);
    updates.forEach((update, index) => state[index]?.[1].data.set(update));
    error += batchError?.[0] ?? 0;

    if (step % STEPS_PER_SAVE > 0) continue;
    writeFileSync(`${FOLDER}/checkpoint`, serialize({ step, layers }));
    writeFileSync(`${FOLDER}/glyph-spotter.onnx`, exportModel(layers));
    console.log(
      `Step ${step} of ${STEPS}, ${Math.round(process.uptime())} s: error ${(error / STEPS_PER_SAVE).toFixed(1)}`,
    );
    error = 0;
  }
}

runProgram(() => main(process.argv.slice(2)));
