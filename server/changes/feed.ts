import { and, eq, getTableName, gt, lte, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { sortBy } from 'es-toolkit';

import type { User } from '../../domain/account';
import { maySeeAlert } from '../../domain/permissions';
import { alertsFor } from '../alerts/read';
import type { Queries } from '../db/connect';
import { only, within } from '../db/queries';
import { alerts, assets, attachments, entries, organisations, users } from '../db/schema';
import { organisationFor } from '../organisations/view';

const PAGE_SIZE = 4000;

type FeedTable = PgTable & Record<'orgId' | 'seq', PgColumn>;

/** Where the page ends, and which tables have rows in it. For an idle phone this is the only query. */
async function measurePage(db: Queries, orgId: string, after: number) {
  const newer = (table: PgTable, owner: PgColumn) =>
    sql`(select seq, ${getTableName(table)}::text as source from ${table}
         where ${owner} = ${orgId} and seq > ${after} order by seq limit ${PAGE_SIZE})`;
  const sources = [entries, assets, alerts, attachments, users].map((table) => newer(table, table.orgId));
  const { rows } = await db.execute<{ last: number; size: number; sources: string[] }>(sql`
    select coalesce(max(seq), ${after})::float8 as last, count(*)::int as size,
           coalesce(array_agg(distinct source), '{}') as sources
    from (${sql.join([...sources, newer(organisations, organisations.id)], sql` union all `)}
          order by seq limit ${PAGE_SIZE}) page`);
  return only(rows);
}

/** Needs no snapshot: a row that changes while the page is read moves past its end, and comes next time. */
export async function readPage(db: Queries, user: User, after: number) {
  const { last, size, sources } = await measurePage(db, user.orgId, after);
  const inPage = (table: PgTable) => sources.includes(getTableName(table));

  async function rowsOf<Table extends FeedTable>(table: Table, condition?: SQL) {
    const page = within(table, user.orgId, gt(table.seq, after), lte(table.seq, last));
    const rows = inPage(table)
      ? await db
          .select()
          .from(table as PgTable)
          .where(and(page, condition))
          .orderBy(table.seq)
      : [];
    return rows as Table['$inferSelect'][];
  }

  const [entryRows, assetRows, alertRows, attachmentRows, userRows] = await Promise.all([
    rowsOf(entries),
    rowsOf(assets),
    rowsOf(alerts),
    rowsOf(attachments, and(eq(attachments.parentType, 'entry'), eq(attachments.shared, true))),
    rowsOf(users),
  ]);
  // A change of role decides whether the organisation comes with its invite code.
  const [organisation] =
    inPage(organisations) || userRows.some(({ id }) => id === user.id)
      ? await db.select().from(organisations).where(eq(organisations.id, user.orgId))
      : [];
  const more = size === PAGE_SIZE;

  return {
    // Grouping by asset lets gzip deduplicate the asset ids.
    entries: sortBy(entryRows, ['assetId']),
    assets: assetRows,
    attachments: attachmentRows,
    users: userRows,
    alerts: await alertsFor(db, user, alertRows),
    withdrawnAlertIds: alertRows
      .filter((alert) => alert.everAssignedIds.includes(user.id) && !maySeeAlert(user, alert))
      .map((alert) => alert.id),
    organisation: organisation && organisationFor(user, organisation),
    role: user.role,
    last,
    more,
    remaining: more ? await db.$count(entries, within(entries, user.orgId, gt(entries.seq, last))) : 0,
  };
}
