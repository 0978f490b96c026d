import type { SchoolTerm } from './contracts/children';
import { GRADES } from './enums';

/** Null after the last term of primary school. */
export function termAfter({ grade, term }: SchoolTerm): SchoolTerm | null {
  if (term === 'autumn') return { grade, term: 'spring' };
  const nextGrade = GRADES.find((each) => each > grade);
  return nextGrade ? { grade: nextGrade, term: 'autumn' } : null;
}
