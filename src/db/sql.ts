import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Turn } from './store';

export const among = (column: SQLiteColumn, values: (string | number)[]) =>
  sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;

export const idsOf = <Id>(rows: { id: Id }[]) => rows.map((row) => row.id);

export const NOT_OLDER = sql`excluded.version >= version`;

/**
 * Writes any number of rows in one statement with one parameter, which is what a phone's bridge to
 * SQLite does fastest. Columns that the rows leave out keep their values.
 */
export async function upsertRows<Table extends SQLiteTable>(
  { db }: Turn,
  table: Table,
  rows: Table['$inferInsert'][],
  replaceWhen: SQL = sql`true`,
) {
  const [sample] = rows;
  if (!sample) return;
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table)).filter(([key]) => key in sample);
  const names = columns.map(([key]) => toSnakeCase(key));
  const values = rows.map((row: Record<string, unknown>) =>
    columns.map(([key, column]) => (row[key] === null ? null : column.mapToDriverValue(row[key]))),
  );
  await db.run(sql`
    insert into ${table} (${sql.raw(names.join())})
    select ${sql.raw(names.map((_, at) => `value ->> ${at}`).join())} from json_each(${JSON.stringify(values)}) where true
    on conflict (id) do update set ${sql.raw(names.map((name) => `${name} = excluded.${name}`).join())}
    where ${replaceWhen}`);
}
