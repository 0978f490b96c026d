import type { Tally } from '@/shared/mastery';
import { sum } from '@/shared/numbers';
import type { WeekFinding } from './queries';

export const tallyOf = (findings: WeekFinding[]): Tally => ({
  right: findings.filter(({ outcome }) => outcome === 'alone').length,
  total: findings.length,
});

export function percentRight(tallies: Tally[]): number | null {
  const total = sum(tallies.map((tally) => tally.total));
  return total === 0 ? null : Math.round((100 * sum(tallies.map(({ right }) => right))) / total);
}
