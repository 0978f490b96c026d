// Learns the digit reader's weights from pen strokes: JSON lines of { writer, digit, strokes }.
// The shipped weights come from the 30 training writers of E. Alpaydin and F. Alimoglu, "Pen-Based Recognition of
// Handwritten Digits", UCI Machine Learning Repository, CC BY 4.0, with y flipped to grow downward.
import { readFileSync, writeFileSync } from 'node:fs';
import { FEATURE_COUNT, featuresOf } from '@/shared/digits/features';
import { classify, NO_DIGIT, type Layer, type Network } from '@/shared/digits/network';
import { range } from '@/shared/lists';
import { seededRandom } from '@/shared/random';
import { examplesFrom, type Example } from './examples';
import { within } from './handwriting';

const OUTPUT = 'shared/digits/weights.generated.json';
const HIDDEN_UNITS = 64;
const PASSES = 40;
const FIRST_RATE = 0.02;
const DECAY = 3e-5;
/** Weights are stored as signed bytes, this many to the unit. */
const SCALE = 24;

const random = seededRandom(1);

const freshLayer = (units: number, inputs: number): Layer =>
  range(units).map(() =>
    Float32Array.from({ length: inputs + 1 }, () => within(random, -1, 1) * Math.sqrt(3 / inputs)),
  );

function nudge(weights: Float32Array, inputs: Float32Array, by: number) {
  for (let index = 0; index < inputs.length; index++)
    weights[index] = (weights[index] ?? 0) + by * (inputs[index] ?? 0);
  weights[inputs.length] = (weights[inputs.length] ?? 0) + by;
}

/** One step of gradient descent on the cross-entropy. */
function learn(network: Network, { digit, strokes }: Example, rate: number) {
  const features = featuresOf(strokes);
  const { hidden, chances } = classify(network, features);
  const errors = network.output.map((weights, index) => ({
    weights,
    error: Number(index === digit) - (chances[index] ?? 0),
  }));
  network.hidden.forEach((unitWeights, unit) => {
    if (hidden[unit])
      nudge(
        unitWeights,
        features,
        rate * errors.reduce((total, { weights, error }) => total + error * (weights[unit] ?? 0), 0),
      );
  });
  for (const { weights, error } of errors) nudge(weights, hidden, rate * error);
}

function train(written: Example[]): Network {
  const network = { hidden: freshLayer(HIDDEN_UNITS, FEATURE_COUNT), output: freshLayer(NO_DIGIT + 1, HIDDEN_UNITS) };
  for (const pass of range(PASSES)) {
    const rate = FIRST_RATE * (1 - pass / PASSES);
    const examples = examplesFrom(written, random);
    const kept = (1 - rate * DECAY) ** examples.length;
    for (const weights of [...network.hidden, ...network.output]) weights.set(weights.map((weight) => weight * kept));
    for (const example of examples) learn(network, example, rate);
  }
  return network;
}

const [file] = process.argv.slice(2);
if (!file) throw new Error('Usage: npx tsx scripts/digits/train.ts FILE');

const cases: (Example & { writer: number })[] = readFileSync(file, 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));
// Every fifth writer is left out, for `npm run eval -- digits` to measure on.
const training = cases.filter(({ writer }) => writer % 5 !== 0);
const { hidden, output } = train(training);
const packed = (layer: Layer) =>
  layer.map((weights) =>
    Buffer.from(Int8Array.from(weights, (weight) => Math.round(weight * SCALE)).buffer).toString('base64'),
  );
const writers = [...new Set(training.map(({ writer }) => writer))].sort((a, b) => a - b);
writeFileSync(OUTPUT, `${JSON.stringify({ writers, scale: SCALE, hidden: packed(hidden), output: packed(output) })}\n`);
