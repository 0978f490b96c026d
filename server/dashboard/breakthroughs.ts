import { findKnowledgePoint } from '@/content/catalogue';
import type { Learner } from '@/server/children/queries';
import type { Database } from '@/server/database/connection';
import { sittingsNewestFirst } from '@/server/evidence/standings';
import { shifted } from '@/server/time';
import type { Breakthrough } from '@/shared/contracts/dashboard';
import { groupsOf } from '@/shared/lists';
import { standingFrom, weakestFirst, type Tally } from '@/shared/mastery';
import type { WeekFinding } from './queries';
import { tallyOf } from './tallies';
import type { Span } from './week';

/** It counts if it began the week unmastered, or was weak within it. Being shaky while first learning is ordinary. */
function riseOf(thisWeek: Tally[], earlier: Tally[]) {
  const [after, ...between] = thisWeek.map((_, index) => standingFrom([...thisWeek.slice(index), ...earlier]));
  const atStart = earlier.length > 0 ? [standingFrom(earlier)] : [];
  const [before] = [
    ...atStart.filter(({ level }) => level !== 'mastered'),
    ...between.filter(({ level }) => level === 'weak'),
  ].sort(weakestFirst);
  return before && after?.level === 'mastered' ? { before, after } : null;
}

/** The points that the week's work brought up to mastered, the longest climb first. */
export async function readBreakthroughs(
  db: Database,
  child: Learner,
  span: Span,
  findings: WeekFinding[],
): Promise<Breakthrough[]> {
  const pointIds = findings.map(({ knowledgePointId }) => knowledgePointId);
  const earlier = await sittingsNewestFirst(db, child.id, pointIds, shifted(span.start, -1));
  return groupsOf(findings, ({ knowledgePointId }) => knowledgePointId)
    .flatMap((ofPoint) => {
      const point = findKnowledgePoint(ofPoint[0].knowledgePointId);
      const rise = riseOf(
        groupsOf(ofPoint, ({ sourceId }) => sourceId).map(tallyOf),
        earlier.filter(({ pointId }) => pointId === point?.id),
      );
      return point && rise ? { ...point, ...rise, name: point.name[child.language] } : [];
    })
    .sort((a, b) => weakestFirst(a.before, b.before));
}
