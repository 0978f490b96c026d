import type { Maybe, Value } from '@/content/maths/kit/text';
import type { WrittenQuestion } from '@/content/maths/written/question';
import type { ErrorType, Grade } from '@/shared/enums';
import type { Bilingual } from '@/shared/language';

/** What a misconception makes of one question. Its words use that question's numbers. */
export interface Slip {
  given: Value;
  ask?: Bilingual;
  parting?: Bilingual;
  /** The right answer that a rule infers from a story's key words, which may misread the story. */
  assumedAnswer?: string;
  /** A rarer way for the misconception to show. It gives way to any rule that yields the same answer. */
  isRare?: boolean;
}

/** Anything but a slip means that the misconception does not show with these numbers. */
export type Slips = Maybe<Slip> | Maybe<Slip>[];

export type Rule = (question: WrittenQuestion) => Slips;

export interface Misconception {
  /** Stored with children's records, so it never changes. */
  id: string;
  name: Bilingual;
  errorType: ErrorType;
  /** A younger child has not met the method that it gets wrong, so is not suspected of it. */
  fromGrade?: Grade;
  /** What a good teacher asks next, whatever the numbers. */
  ask: Bilingual;
  /** For a parent: what the child does, and what is right instead. */
  habit: Bilingual;
  /** Left out when the wrong answer follows from a story or figure that only a generator knows. */
  rule?: Rule;
}
