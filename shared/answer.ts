import type { Figure } from './figures';
import type { Bilingual, Wording } from './language';
import type { UnitId } from './units';

/** An exact value, written as it should be shown: "72", "3.5", "3/4", "1 3/4", "25%", "-2". */
export type Exact = string;

export interface NumberAnswer {
  kind: 'number';
  value: Exact;
  unit?: UnitId;
  /** What is counted, when that is no unit of measure: 个 / cubes. */
  counter?: Bilingual;
  /** Set only when the question asks for one form. */
  form?: 'simplest' | 'fraction' | 'improper' | 'mixed' | 'decimal' | 'percent';
}

export interface ChoiceOption {
  /** With a figure or a picture, this is only spoken. */
  label: Wording;
  figure?: Figure;
  picture?: string;
}

export interface ChoiceAnswer {
  kind: 'choice';
  options: ChoiceOption[];
  correct: number;
}

export type Answer =
  | NumberAnswer
  | ChoiceAnswer
  | { kind: 'remainder'; quotient: number; remainder: number }
  /** On a 12-hour dial, 3:00 and 15:00 are one answer. */
  | { kind: 'time'; hour: number; minute: number; dial: 12 | 24 }
  | { kind: 'ratio'; terms: Exact[]; simplest?: boolean }
  | { kind: 'comparison'; sign: '<' | '=' | '>' }
  | { kind: 'order'; values: Exact[] }
  | { kind: 'set'; values: Exact[] }
  /** 列式: a sum such as "20-3×4". Each way through the story is listed; rearranging one also counts. */
  | { kind: 'expression'; accepted: string[] }
  | { kind: 'estimate'; value: Exact; low: Exact; high: Exact; unit?: UnitId }
  /** A string of digits in which leading zeros matter, such as a pupil number. */
  | { kind: 'code'; digits: string }
  /** English words, typed or built from tiles. */
  | { kind: 'words'; accepted: string[]; tiles?: string[] };

export type AnswerOf<Kind extends Answer['kind']> = Extract<Answer, { kind: Kind }>;

/** What the phone needs in order to take an answer, with the answer itself left out. */
export type AnswerInput =
  /** `keys` are the ones needed besides the digits; each is typed as it stands: "/", ".", "……", ",". */
  | { kind: 'keypad'; keys: string[]; suffix: Bilingual | null }
  /** `ruledOut` is the letter of an option that the tutor has taken away. */
  | { kind: 'choice'; options: ChoiceOption[]; ruledOut?: string }
  | { kind: 'comparison' }
  | { kind: 'words'; tiles: string[] | null };
