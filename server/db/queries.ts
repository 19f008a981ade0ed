import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Queries } from './connect';
import { nextChange, organisations } from './schema';

/**
 * Runs `work` in a transaction that holds the organisation's row. Its writers therefore take turns, and
 * the change numbers that they draw follow commit order, so a cursor can never step over a row.
 */
export const inOrganisation = <T>(db: Queries, orgId: string, work: (tx: Queries) => Promise<T>) =>
  db.transaction(async (tx) => {
    await tx.execute(sql`select from ${organisations} where id = ${orgId} for no key update`);
    return work(tx);
  });

export const within = (table: { orgId: PgColumn }, orgId: string, ...conditions: (SQL | undefined)[]) =>
  and(eq(table.orgId, orgId), ...conditions);

export const anyOf = (column: PgColumn, ids: string[]) => sql`${column} = any(${sql.param(ids)}::uuid[])`;

/** The row of a statement that always gives one. */
export function only<Row>([row]: Row[]): Row {
  if (!row) throw new Error('The statement gave no row.');
  return row;
}

/** Writes any number of rows in one statement with one parameter, replacing those that match on `key`. */
export async function writeRows<Table extends PgTable>(
  tx: Queries,
  table: Table,
  rows: Omit<Table['$inferSelect'], 'seq'>[],
  key?: PgColumn[],
) {
  const columns = Object.values<PgColumn>(getTableColumns(table));
  const list = (of: PgColumn[], write: (stored: string, column: PgColumn) => string) =>
    sql.raw(of.map((column) => write(`"${toSnakeCase(column.name)}"`, column)).join(', '));
  const values = columns.map(({ name }) => (name === 'seq' ? nextChange : sql.identifier(name)));
  const replacing =
    key &&
    sql`on conflict (${list(key, (stored) => stored)})
        do update set ${list(columns, (stored) => `${stored} = excluded.${stored}`)}`;

  await tx.execute(sql`
    insert into ${table} (${list(columns, (stored) => stored)})
    select ${sql.join(values, sql`, `)} from json_to_recordset(${JSON.stringify(rows)})
      as given(${list(columns, (_, column) => `"${column.name}" ${column.getSQLType()}`)})
    ${replacing}`);
}
