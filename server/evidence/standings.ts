import { and, eq, gte, lte, sql } from 'drizzle-orm';
import { findKnowledgePoint } from '@/content/catalogue';
import type { KnowledgePoint } from '@/content/course';
import { evidence } from '@/drizzle/schema/evidence';
import type { Database } from '@/server/database/connection';
import type { Store } from '@/server/services';
import { DAY, shifted } from '@/server/time';
import type { EvidenceSource } from '@/shared/enums';
import { ENOUGH_PROBLEMS, standingFrom, weakestFirst, type Standing, type Tally } from '@/shared/mastery';

/** `source` is where the latest evidence came from. */
export type SourcedStanding = Standing & { source: EvidenceSource };
export type PointStanding = SourcedStanding & { point: KnowledgePoint };

/** Long enough to span the summer holiday. A point untouched for longer says little about the child today. */
const WEAKNESS_MEMORY = 90 * DAY;

type SittingTally = Pick<SourcedStanding, 'source' | 'right' | 'total'> & { pointId: string; sourceId: string };

/** Reads only the sittings that hold each point's last few problems, so the length of the history costs nothing. */
export async function sittingsNewestFirst(db: Database, childId: string, pointIds: string[], asOf?: Date) {
  const { rows } = await db.execute<SittingTally>(sql`
    select point as "pointId", latest.source_id as "sourceId", sitting.source, sitting."right", sitting.total
    from unnest(${sql.param([...new Set(pointIds)])}::text[]) point,
    lateral (
      select distinct source_id from (
        select source_id from ${evidence}
        where child_id = ${childId} and knowledge_point_id = point and created_at <= ${asOf ?? 'infinity'}
        order by created_at desc, id desc limit ${ENOUGH_PROBLEMS}
      ) problems
    ) latest,
    lateral (
      select source, count(*) filter (where outcome = 'alone')::int as "right", count(*)::int as total,
             max(created_at) as ended_at, max(id) as last_id
      from ${evidence}
      where source_id = latest.source_id and knowledge_point_id = point and created_at <= ${asOf ?? 'infinity'}
      group by source
    ) sitting
    order by ended_at desc, last_id desc`);
  return rows;
}

/** Only a problem solved alone counts as right. A point without evidence has no entry. */
export async function standingsOf(
  db: Database,
  childId: string,
  pointIds: string[],
  asOf?: Date,
): Promise<Map<string, SourcedStanding>> {
  const histories = new Map<string, { source: EvidenceSource; sittings: Tally[] }>();
  for (const { pointId, source, right, total } of await sittingsNewestFirst(db, childId, pointIds, asOf)) {
    const history = histories.get(pointId) ?? { source, sittings: [] };
    history.sittings.push({ right, total });
    histories.set(pointId, history);
  }
  return new Map(
    [...histories].map(([pointId, { source, sittings }]) => [pointId, { ...standingFrom(sittings), source }]),
  );
}

/** The recent points that are weak or shaky, weakest first. */
export async function weakPoints({ db, clock }: Store, childId: string, asOf?: Date): Promise<PointStanding[]> {
  const since = shifted(asOf ?? clock.now(), -WEAKNESS_MEMORY);
  const recent = await db
    .selectDistinct({ id: evidence.knowledgePointId })
    .from(evidence)
    .where(and(eq(evidence.childId, childId), gte(evidence.createdAt, since), asOf && lte(evidence.createdAt, asOf)));
  const pointIds = recent.map(({ id }) => id);
  return [...(await standingsOf(db, childId, pointIds, asOf))]
    .flatMap(([id, standing]) => {
      const point = findKnowledgePoint(id);
      return point && standing.level !== 'mastered' ? [{ ...standing, point }] : [];
    })
    .sort(weakestFirst);
}
