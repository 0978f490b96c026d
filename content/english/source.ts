import type { CourseKind, Grade, Term } from '@/shared/enums';
import type { Bilingual } from '@/shared/language';
import type { RuleId } from './rules';
import type { ScenarioId } from './scenario-ids';
import type { TopicId } from './topics';

/** The lowest and the highest grade that something suits. */
export type GradeBand = readonly [Grade, Grade];

/** Every sentence is written as `English | Chinese`. In `[a/b/c]` the first choice is the right one. */
export interface PatternSource {
  rule: RuleId;
  /** `I [am/is/are] Lily. | 我是莉莉。` */
  fill: string;
  /** `{a phrase}` may also open or close the sentence, `<two> <parts>` may swap, and ` = ` gives any other order. */
  reorder: string;
  /** Asked only by the quiz. Needed where no `reorder` sentence of the unit can be turned into a gap. */
  quizFill?: string;
  /** Asked only by the quiz. Needed where no `fill` sentence of the unit can be turned into tiles. */
  quizReorder?: string;
}

export interface UnitSource {
  /** As printed, or 0 for an unnumbered opening unit. The lesson's id is made from it. */
  number: number;
  title: Bilingual;
  pages?: [number, number];
  topic: TopicId;
  scenario: ScenarioId;
  /** Keys of the word tables, separated by semicolons. */
  words: string;
  patterns: PatternSource[];
  /**
   * Choices in the English ask for the picture or word heard, and choices in the Chinese for the meaning.
   * `English | Chinese | [a/b/c]` asks for the reply, and `English | Chinese | question | 问题 | [a/b/c]` about a passage.
   */
  listening: string[];
  speaking: string[];
}

export type Publisher = 'pep' | 'pepsl' | 'fltrp' | 'fltrpsl' | 'yilin';

export interface BookSource {
  publisher: Publisher;
  grade: Grade;
  term: Term;
  revision: number | null;
  units: UnitSource[];
}

export interface CourseSource {
  id: string;
  kind: Exclude<CourseKind, 'sync'>;
  grades: GradeBand;
  title: Bilingual;
  blurb: Bilingual;
  units: UnitSource[];
}
