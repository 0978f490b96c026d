import type Fraction from 'fraction.js';
import type { NumberAnswer } from '@/shared/answer';
import type { Equation, Expression, NumberLiteral } from '@/shared/arithmetic';
import type { UnitId } from '@/shared/units';

export type AskedForm = NonNullable<NumberAnswer['form']>;

export interface Measure {
  amount: Fraction;
  unit: UnitId;
}

/** One side of a comparison: a number, a sum, or a measure such as 1米5厘米. */
export type Side = { expression: Expression } | { measures: Measure[] };

/** A printed question, as far as code can understand it. */
export type WrittenQuestion =
  /** 24×3= */
  | { kind: 'sum'; expression: Expression; form?: AskedForm | 'remainder' }
  /** 48×6≈ */
  | { kind: 'estimate'; expression: Expression }
  /** 12/18=, 把2/5化成小数 */
  | { kind: 'rewrite'; number: NumberLiteral; form?: AskedForm }
  /** 12:18=. `form` is whether it asks for the simplest ratio or for the ratio's value. */
  | { kind: 'ratio'; first: NumberLiteral; second: NumberLiteral; form?: 'simplest' | 'value' }
  /** 8+4=( )+5, x+7=15 */
  | ({ kind: 'equation'; text: string } & Equation)
  /** 0.8( )0.75. With `picks`, the answer is one of the two sides instead of a sign. */
  | { kind: 'comparison'; left: Side; right: Side; picks?: 'larger' | 'smaller' }
  /** 3千克=( )克. With `rest`, the answer is in two units: 90分=( )时( )分. */
  | { kind: 'conversion'; from: Measure[]; to: UnitId; rest?: UnitId }
  /** `place` is a power of ten. With `inUnits`, the answer counts them: 24680≈( )万. */
  | { kind: 'rounding'; number: NumberLiteral; place: number; inUnits: boolean }
  /** 三百零六写作( ) */
  | { kind: 'numeral'; value: number }
  | { kind: 'words'; text: string; numbers: NumberLiteral[] };
