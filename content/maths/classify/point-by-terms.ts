import { mathsPoints } from '@/content/maths/points';
import { sum } from '@/shared/numbers';
import { plainText } from '@/shared/plain-text';
import type { Placing } from './placing';

/** Older children's stories use the words of the first years in passing: "分米", "还差", "每盒". */
const LONG_AGO = { years: 3, fewestCharacters: 3 };

const POINTS = mathsPoints.map(({ id, grade, keyTerms = [] }) => ({
  id,
  taughtIn: grade,
  terms: keyTerms.map((term) => term.split('…').map((part) => plainText(part).toLowerCase())),
}));

/** The point whose key terms cover most of the question. Another publisher may teach a point a year early. */
export function pointByTerms(text: string, grade?: number): Placing | undefined {
  const hasLaterNumbers = /\d[./]\d|%/.test(text);
  const matches = POINTS.flatMap(({ id, taughtIn, terms }) => {
    const found = new Set(terms.filter((parts) => parts.every((part) => text.includes(part))).flat());
    const covered = sum([...found].map(({ length }) => length));
    const yearsAgo = (grade ?? taughtIn) - taughtIn;
    const needed = hasLaterNumbers && yearsAgo >= LONG_AGO.years ? LONG_AGO.fewestCharacters : 1;
    return yearsAgo >= -1 && covered >= needed ? [{ id, covered, distance: Math.abs(taughtIn - (grade ?? 0)) }] : [];
  });
  return matches.sort((a, b) => b.covered - a.covered || a.distance - b.distance)[0]?.id;
}
