import type { Answer, NumberAnswer } from '@/shared/answer';
import { valueOf } from '@/shared/arithmetic';
import { say, type Bilingual } from '@/shared/language';
import type { UnitId } from '@/shared/units';
import type { Counted } from './nouns';
import type { ChoiceSketch, Option, TrapSketch } from './sketch';
import { isPresent, isValue, show, t, type Maybe, type Value } from './text';

/** A number of things, or a measure: amount(72, crayon), amount(5, 'cm'). */
export function amount(given: Value, counted?: Counted): NumberAnswer {
  const value = show(given);
  if (!counted) return { kind: 'number', value };
  if (typeof counted === 'string') return { kind: 'number', value, unit: counted };
  // The counter stands beside the empty answer box, where a singular would give away an answer of 1.
  return { kind: 'number', value, counter: say(counted.measure, counted.en) };
}

/** For a question that asks for one form, such as lowest terms. */
export const inForm = (form: NumberAnswer['form'], value: Value, counted?: Counted): NumberAnswer => ({
  ...amount(value, counted),
  form,
});

/** What `dividend ÷ divisor` gives, with its remainder if there is one. */
export function quotientOf(dividend: number, divisor: number): Answer {
  const [quotient, remainder] = [Math.floor(dividend / divisor), dividend % divisor];
  return remainder === 0 ? amount(quotient) : { kind: 'remainder', quotient, remainder };
}

export const clockTime = (hour: number, minute: number, dial: 12 | 24 = 12): Answer => ({
  kind: 'time',
  hour,
  minute,
  dial,
});

export const ratio = (...terms: Value[]): Answer => ({ kind: 'ratio', terms: terms.map(show) });

export const simplestRatio = (...terms: Value[]): Answer => ({ kind: 'ratio', terms: terms.map(show), simplest: true });

/** The sign that belongs between two numbers or sums. */
export function signBetween(left: Value, right: Value): '<' | '=' | '>' {
  const order = valueOf(show(left)).compare(valueOf(show(right)));
  if (order === 0) return '=';
  return order < 0 ? '<' : '>';
}

export const inOrder = (values: readonly Value[]): Answer => ({ kind: 'order', values: values.map(show) });

export const allOf = (values: readonly Value[]): Answer => ({ kind: 'set', values: values.map(show) });

/** 列式: the calculation itself is the answer. List each way through the story. */
export const calculation = (...accepted: string[]): Answer => ({ kind: 'expression', accepted });

export const about = (value: Value, low: Value, high: Value, unit?: UnitId): Answer => ({
  kind: 'estimate',
  value: show(value),
  low: show(low),
  high: show(high),
  unit,
});

const isTrap = (entry: Option | TrapSketch): entry is TrapSketch => !isValue(entry) && 'misconception' in entry;

/** The right option, then wrong ones or traps. The first three that differ from it are kept, and all are shuffled. */
export function choice(right: Option, ...wrong: Maybe<Option | TrapSketch>[]): ChoiceSketch {
  const entries = wrong.filter(isPresent);
  const options = [right, ...entries.map((entry) => (isTrap(entry) ? entry.given : entry))];
  return { kind: 'choosing', right, options, traps: entries.filter(isTrap), keepsOrder: false };
}

/** Options with an order of their own, such as acute, right, obtuse. */
export const oneOf = (options: readonly Option[], right: Option): ChoiceSketch => ({
  kind: 'choosing',
  right,
  options: [...options],
  traps: [],
  keepsOrder: true,
});

export const whether = (isSo: boolean, yes: Bilingual = t`是 | Yes`, no: Bilingual = t`不是 | No`) =>
  oneOf([yes, no], isSo ? yes : no);
