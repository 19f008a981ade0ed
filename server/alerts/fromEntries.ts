import { eq, ne } from 'drizzle-orm';
import { groupBy, uniq } from 'es-toolkit';

import type { AlertType } from '../../domain/alert';
import type { Asset } from '../../domain/asset';
import type { Entry } from '../../domain/entry';
import { placedAt } from '../../domain/fills';
import { SUSPICION_LOOKBACK, suspicionOf } from '../../domain/suspiciousFill';
import { fillsAround } from '../assets/history';
import type { AssetsById } from '../assets/lookUp';
import type { Queries } from '../db/connect';
import { anyOf, only, within } from '../db/queries';
import { alertEvents, alerts } from '../db/schema';
import { raiseAlerts } from './raise';

/** An entry speaks once for each type of alert, however often it is edited. */
async function firstTimeOnly<T extends { entryId: string }>(
  tx: Queries,
  orgId: string,
  type: AlertType,
  found: T[],
) {
  if (found.length === 0) return [];
  const earlier = await tx
    .select({ entryId: alertEvents.entryId })
    .from(alertEvents)
    .innerJoin(alerts, within(alerts, orgId, eq(alerts.id, alertEvents.alertId), eq(alerts.type, type)))
    .where(
      within(
        alertEvents,
        orgId,
        anyOf(
          alertEvents.entryId,
          found.map((one) => one.entryId),
        ),
      ),
    );
  const spoken = new Set(earlier.map((event) => event.entryId));
  return found.filter((one) => !spoken.has(one.entryId));
}

const byAsset = <T extends { assetId: string }>(items: T[], assets: AssetsById) =>
  Object.entries(groupBy(items, (item) => item.assetId)).flatMap(([assetId, own]) => {
    const asset = assets.get(assetId);
    return asset ? [{ asset, own }] : [];
  });

interface FaultReport {
  entryId: string;
  actorId: string;
  note: string | null;
}

async function reportFault(tx: Queries, asset: Asset, reports: FaultReport[]): Promise<void> {
  const { orgId } = asset;
  const [first, ...rest] = reports;
  if (!first) return;
  const unresolved = within(
    alerts,
    orgId,
    eq(alerts.assetId, asset.id),
    eq(alerts.type, 'meter_fault'),
    ne(alerts.status, 'resolved'),
  );
  const [alert] = await tx.select().from(alerts).where(unresolved);

  if (!alert) {
    const meter = asset.meterUnit === 'km' ? 'odometer' : 'hour meter';
    const description = `The ${meter} of ${asset.code} was reported as not working at a refuel, so that fill has no reading.`;
    await raiseAlerts(tx, orgId, [
      {
        ...first,
        type: 'meter_fault',
        title: 'Meter not working',
        description,
        assetId: asset.id,
        reporterIds: [first.actorId],
      },
    ]);
    return reportFault(tx, asset, rest);
  }
  const reporterIds = uniq([...alert.reporterIds, ...reports.map((report) => report.actorId)]);
  const event = { orgId, alertId: alert.id, alertVersion: alert.version + 1, action: 'reported' as const };
  await tx.update(alerts).set({ reporterIds }).where(unresolved);
  await tx.insert(alertEvents).values(reports.map((report) => ({ ...report, ...event })));
}

async function suspiciousAmong(tx: Queries, orgId: string, written: Entry[], assets: AssetsById) {
  const groups = byAsset(written, assets);
  const spans = groups.map(({ asset, own }) => {
    const times = own.map(placedAt).sort();
    return { assetId: asset.id, first: only(times), last: only(times.slice(-1)) };
  });
  const histories = await fillsAround(tx, orgId, spans, SUSPICION_LOOKBACK);
  const writtenIds = new Set(written.map((entry) => entry.id));

  return groups.flatMap(({ asset }) =>
    (histories.get(asset.id) ?? []).flatMap((fill, at, fills) => {
      const suspicion =
        writtenIds.has(fill.id) &&
        suspicionOf(asset, fill, fills.slice(Math.max(0, at - SUSPICION_LOOKBACK), at));
      return suspicion
        ? { ...suspicion, type: 'suspicious_fill' as const, assetId: asset.id, entryId: fill.id }
        : [];
    }),
  );
}

/** Raises the alerts that freshly written entries call for. */
export async function raiseForEntries(tx: Queries, orgId: string, written: Entry[], assets: AssetsById) {
  const faults = written
    .filter((entry) => entry.meterNotWorking)
    .map(({ id, assetId, userId, notes }) => ({
      entryId: id,
      assetId,
      actorId: userId,
      note: notes || null,
    }));
  for (const { asset, own } of byAsset(await firstTimeOnly(tx, orgId, 'meter_fault', faults), assets)) {
    await reportFault(tx, asset, own);
  }
  const suspicious = await suspiciousAmong(tx, orgId, written, assets);
  await raiseAlerts(tx, orgId, await firstTimeOnly(tx, orgId, 'suspicious_fill', suspicious));
}
