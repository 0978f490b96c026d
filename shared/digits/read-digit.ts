import { featuresOf, type Ink } from './features';
import { classify, NO_DIGIT } from './network';
import weights from './weights.generated.json';

// The weights are learnt by scripts/digits/train.ts from E. Alpaydin and F. Alimoglu, "Pen-Based Recognition of
// Handwritten Digits", UCI Machine Learning Repository, CC BY 4.0.
const signedBytes = (base64: string) => Int8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
const unpacked = (layer: string[]) =>
  layer.map((unit) => Float32Array.from(signedBytes(unit), (weight) => weight / weights.scale));
const NETWORK = { hidden: unpacked(weights.hidden), output: unpacked(weights.output) };

const SURE = 0.95;

interface DigitReading {
  digit: number;
  runnerUp: number;
  /** That the ink is this digit, from 0 to 1. */
  chance: number;
  isSure: boolean;
}

export function readDigit(ink: Ink): DigitReading {
  const chances = [...classify(NETWORK, featuresOf(ink)).chances.slice(0, NO_DIGIT)];
  const [best, second] = chances.map((chance, digit) => ({ chance, digit })).sort((a, b) => b.chance - a.chance);
  const { digit = 0, chance = 0 } = best ?? {};
  return { digit, chance, runnerUp: second?.digit ?? 0, isSure: chance >= SURE };
}
