import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/server/database/connection';
import type { Services } from '@/server/services';
import type { FamilyExport } from '@/shared/contracts/family';

const AI_NOTICE =
  '老师的回复、反馈和诊断报告含 AI 生成内容（想想学）。' +
  "The tutor's replies, feedback and reports hold AI-generated content (Thinkling).";

/** A column by which the rows of `table` belong to those of `owner`. */
type Link = { table: string; column: string; owner: string; ownerColumn: string };

async function ownershipLinks(db: Database): Promise<Link[]> {
  const { rows } = await db.execute<Link>(sql`
    select conrelid::regclass::text as "table", own.attname as "column",
           confrelid::regclass::text as "owner", other.attname as "ownerColumn"
    from pg_constraint
    join pg_attribute own on own.attrelid = conrelid and own.attnum = conkey[1]
    join pg_attribute other on other.attrelid = confrelid and other.attnum = confkey[1]
    where contype = 'f' and confdeltype = 'c'
    order by own.attnotnull desc, 1`);
  return rows;
}

/** For each table, the condition that picks the family's rows, by its shortest chain of links to the account. */
export async function familyConditions(db: Database, accountId: string): Promise<Map<string, SQL>> {
  const links = await ownershipLinks(db);
  const conditions = new Map([['accounts', sql`id = ${accountId}`]]);
  // A Map's iterator also visits what is added on the way, which makes this a breadth-first walk.
  for (const [name, isOwned] of conditions) {
    for (const { table, column, owner, ownerColumn } of links) {
      if (owner !== name || conditions.has(table)) continue;
      const ownerKeys = sql`select ${sql.identifier(ownerColumn)} from ${sql.identifier(owner)} where ${isOwned}`;
      conditions.set(table, sql`${sql.identifier(column)} in (${ownerKeys})`);
    }
  }
  return conditions;
}

const isHash = (column: string) => column.endsWith('_hash');

const withoutHashes = (row: object) =>
  Object.keys(row).some(isHash) ? Object.fromEntries(Object.entries(row).filter(([column]) => !isHash(column))) : row;

async function familyTables(db: Database, accountId: string): Promise<FamilyExport['tables']> {
  const tables: FamilyExport['tables'] = {};
  for (const [table, isOwned] of await familyConditions(db, accountId)) {
    const { rows } = await db.execute<{ record: object }>(
      sql`select to_json(stored) as record from ${sql.identifier(table)} stored where ${isOwned}`,
    );
    tables[table] = rows.map(({ record }) => withoutHashes(record));
  }
  return tables;
}

/** Follows the cascades that deleting the account would, so a new table is exported with no change here. */
export async function exportFamily({ db, clock }: Services, accountId: string): Promise<FamilyExport> {
  const tables = await db.transaction((snapshot) => familyTables(snapshot, accountId), {
    isolationLevel: 'repeatable read',
  });
  return { exportedAt: clock.now().toISOString(), notice: AI_NOTICE, tables };
}
