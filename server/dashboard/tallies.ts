import type { Tally } from '@/shared/mastery';
import type { WeekFinding } from './queries';

/** The groups keep the order in which they first appear. */
export function groupsOf<Row>(rows: Row[], keyOf: (row: Row) => unknown): [Row, ...Row[]][] {
  const groups = new Map<unknown, [Row, ...Row[]]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row));
    if (group) group.push(row);
    else groups.set(keyOf(row), [row]);
  }
  return [...groups.values()];
}

export const tallyOf = (findings: WeekFinding[]): Tally => ({
  right: findings.filter(({ outcome }) => outcome === 'alone').length,
  total: findings.length,
});

export const sumOf = (numbers: number[]) => numbers.reduce((sum, each) => sum + each, 0);

export function percentRight(tallies: Tally[]): number | null {
  const total = sumOf(tallies.map((tally) => tally.total));
  return total === 0 ? null : Math.round((100 * sumOf(tallies.map(({ right }) => right))) / total);
}
