import { and, count, desc, eq, gte, inArray, lte, max, sql, type SQLWrapper } from 'drizzle-orm';
import { findKnowledgePoint } from '@/content/catalogue';
import type { KnowledgePoint } from '@/content/course';
import { evidence } from '@/drizzle/schema/evidence';
import type { Database } from '@/server/database/connection';
import type { Store } from '@/server/services';
import { DAY, shifted } from '@/server/time';
import type { EvidenceSource } from '@/shared/enums';
import { standingFrom, weakestFirst, type Standing, type Tally } from '@/shared/mastery';

/** `source` is where the latest evidence came from. */
export type SourcedStanding = Standing & { source: EvidenceSource };
export type PointStanding = SourcedStanding & { point: KnowledgePoint };

/** Long enough to span the summer holiday. A point untouched for longer says little about the child today. */
const WEAKNESS_MEMORY = 90 * DAY;

const sittingsNewestFirst = (db: Database, childId: string, pointIds: string[] | SQLWrapper, asOf?: Date) =>
  db
    .select({
      pointId: evidence.knowledgePointId,
      source: evidence.source,
      right: sql`count(*) filter (where ${evidence.outcome} = 'alone')`.mapWith(Number),
      total: count(),
    })
    .from(evidence)
    .where(
      and(
        eq(evidence.childId, childId),
        inArray(evidence.knowledgePointId, pointIds),
        asOf && lte(evidence.createdAt, asOf),
      ),
    )
    .groupBy(evidence.knowledgePointId, evidence.sourceId, evidence.source)
    .orderBy(desc(max(evidence.createdAt)), desc(max(evidence.id)));

/** Only a problem solved alone counts as right. A point without evidence has no entry. */
export async function standingsOf(
  db: Database,
  childId: string,
  pointIds: string[] | SQLWrapper,
  asOf?: Date,
): Promise<Map<string, SourcedStanding>> {
  const histories = new Map<string, { source: EvidenceSource; sittings: Tally[] }>();
  for (const { pointId, source, ...tally } of await sittingsNewestFirst(db, childId, pointIds, asOf)) {
    const history = histories.get(pointId) ?? { source, sittings: [] };
    history.sittings.push(tally);
    histories.set(pointId, history);
  }
  return new Map(
    [...histories].map(([pointId, { source, sittings }]) => [pointId, { ...standingFrom(sittings), source }]),
  );
}

/** The recent points that are weak or shaky, weakest first. */
export async function weakPoints({ db, clock }: Store, childId: string): Promise<PointStanding[]> {
  const recentPointIds = db
    .select({ id: evidence.knowledgePointId })
    .from(evidence)
    .where(and(eq(evidence.childId, childId), gte(evidence.createdAt, shifted(clock.now(), -WEAKNESS_MEMORY))));
  return [...(await standingsOf(db, childId, recentPointIds))]
    .flatMap(([id, standing]) => {
      const point = findKnowledgePoint(id);
      return point && standing.level !== 'mastered' ? [{ ...standing, point }] : [];
    })
    .sort(weakestFirst);
}
