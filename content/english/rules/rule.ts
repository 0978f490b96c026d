import type { Bilingual } from '@/shared/language';

/** What a sentence pattern teaches. */
export interface Rule {
  name: Bilingual;
  /** The pattern at a glance, such as "There is … / There are …". */
  frame: string;
  tip: Bilingual;
}
