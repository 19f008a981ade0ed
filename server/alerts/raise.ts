import { chunk } from 'es-toolkit';
import { randomUUID } from 'node:crypto';

import type { Alert } from '../../domain/alert';
import type { Queries } from '../db/connect';
import { alertEvents, alerts } from '../db/schema';

export type NewAlert = Pick<Alert, 'type' | 'title' | 'description' | 'assetId'> &
  Partial<Pick<Alert, 'id' | 'entryId' | 'reporterIds'>> & { actorId?: string; note?: string | null };

export async function raiseAlerts(tx: Queries, orgId: string, raised: NewAlert[]) {
  // A statement takes 65,535 parameters at most.
  for (const some of chunk(raised, 1000)) {
    const rows = some.map((alert) => ({ id: randomUUID(), orgId, ...alert }));
    await tx.insert(alerts).values(rows);
    await tx.insert(alertEvents).values(
      rows.map(({ id, actorId, entryId, note }) => ({
        orgId,
        alertId: id,
        alertVersion: 1,
        action: 'created' as const,
        actorId,
        entryId,
        note,
      })),
    );
  }
}
