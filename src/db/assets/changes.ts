import { and, eq, ne, sql } from 'drizzle-orm';

import type { Asset, AssetInput } from '../../../domain/asset';
import { compactKey, looseKey } from '../../../domain/assetSearch';
import { duplicateCode, invalid } from '../../../domain/refusal';
import type { Telemetry } from '../../../domain/telemetry';
import { noteFacts } from '../facts';
import { enqueue, jobsOf } from '../queue/jobs';
import type { Outcome } from '../queue/types';
import { alerts, assetAliases, assets, entries, jobs, telemetry } from '../schema';
import { NOT_OLDER, upsertRows } from '../sql';
import type { Turn } from '../store';

export const isUnsentAsset = sql`${assets.version} = 0`;

const rowOf = (asset: Omit<Asset, 'orgId'>) => ({
  ...asset,
  compactCode: compactKey(asset.code),
  looseCode: looseKey(asset.code),
  compactName: compactKey(asset.name),
});

/** Adds an asset, or corrects one that has not left the phone. */
export async function addAsset(turn: Turn, id: string, body: AssetInput) {
  const [namesake] = await turn.db
    .select()
    .from(assets)
    .where(and(eq(assets.code, body.code), ne(assets.id, id)));
  if (namesake) throw duplicateCode(body.code);
  const [held] = await turn.db.select().from(assets).where(eq(assets.id, id));
  const [job] = await jobsOf(turn, id);
  if (held?.version || job?.sent)
    throw invalid('This asset is on its way to the server. Try again once it has synced.');

  const { archived = false, tankLitres = null, trackerId = null } = body;
  const asset = {
    ...body,
    id,
    archived,
    tankLitres,
    trackerId,
    lastReading: null,
    lastReadingAt: null,
    version: 0,
  };
  await upsertRows(turn, assets, [rowOf(asset)]);
  await enqueue(turn, { subject: 'asset', subjectId: id, work: { kind: 'addAsset', body } });
}

/** Moves everything from an asset that this phone added to the one that the server has under that code. */
async function mergeAsset(turn: Turn, id: string, assetId: string) {
  const { db } = turn;
  await db.delete(assetAliases).where(eq(assetAliases.id, assetId));
  await db.update(assetAliases).set({ assetId }).where(eq(assetAliases.assetId, id));
  await upsertRows(turn, assetAliases, [{ id, assetId }]);
  await db.update(entries).set({ assetId }).where(eq(entries.assetId, id));
  await db.update(alerts).set({ assetId }).where(eq(alerts.assetId, id));
  await db
    .update(jobs)
    .set({ assetId, work: sql`json_replace(work, '$.body.assetId', ${assetId})` })
    .where(eq(jobs.assetId, id));
  await db.delete(jobs).where(eq(jobs.subjectId, id));
  await db.delete(assets).where(eq(assets.id, id));
}

export async function receiveAssets(turn: Turn, incoming: Asset[]) {
  if (incoming.length === 0) return;
  await upsertRows(turn, assets, incoming.map(rowOf), NOT_OLDER);
  for (const unsent of await turn.db.select().from(assets).where(isUnsentAsset)) {
    const namesake = incoming.find(({ code }) => code === unsent.code);
    if (namesake) await mergeAsset(turn, unsent.id, namesake.id);
  }
}

async function forgetAsset({ db }: Turn, id: string) {
  const [inUse] = await db.select({ id: jobs.id }).from(jobs).where(eq(jobs.assetId, id)).limit(1);
  if (inUse)
    throw invalid(
      'Unsent refuels use this asset. They will go once a supervisor adds an asset with its code.',
    );
  await db.delete(assets).where(and(eq(assets.id, id), isUnsentAsset));
}

export async function assetsSettled(turn: Turn, outcomes: Outcome[]) {
  for (const { job, answer } of outcomes) {
    if (answer.asset) {
      await receiveAssets(turn, [answer.asset]);
      if (answer.asset.id !== job.subjectId) await mergeAsset(turn, job.subjectId, answer.asset.id);
    } else if (job.state === 'failed' && (await jobsOf(turn, job.subjectId)).length === 0) {
      await forgetAsset(turn, job.subjectId);
    }
  }
}

export async function receiveTelemetry(turn: Turn, incoming: Telemetry[]) {
  await turn.db.delete(telemetry);
  await upsertRows(
    turn,
    telemetry,
    incoming.map((latest) => ({ id: latest.assetId, latest })),
  );
  await noteFacts(turn, { telemetryRefreshedAt: turn.now });
}
