import { bigint, index, pgEnum, pgTable, text, uniqueIndex, uuid, jsonb } from 'drizzle-orm/pg-core';
import { EVIDENCE_SOURCES, OUTCOMES } from '@/shared/enums';
import type { Bilingual } from '@/shared/language';
import { childReference } from './children';
import { instant, subject } from './columns';

export const evidenceOutcome = pgEnum('evidence_outcome', OUTCOMES);
export const evidenceSource = pgEnum('evidence_source', EVIDENCE_SOURCES);

/** How a child did on one problem. Mastery and every report are worked out from these rows. */
export const evidence = pgTable(
  'evidence',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    childId: childReference(),
    subject: subject().notNull(),
    knowledgePointId: text().notNull(),
    outcome: evidenceOutcome().notNull(),
    source: evidenceSource().notNull(),
    /** The tutor session, section round, quiz attempt or paper upload. */
    sourceId: uuid().notNull(),
    /** Tells the problems of one source apart. */
    problemId: text().notNull(),
    misconceptionId: text(),
    question: jsonb().$type<Bilingual>().notNull(),
    given: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('evidence_problem').on(table.sourceId, table.problemId),
    index('evidence_point').on(table.childId, table.knowledgePointId, table.createdAt),
    index('evidence_recent').on(table.childId, table.createdAt),
  ],
);
