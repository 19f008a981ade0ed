import { eq, getTableColumns, or } from 'drizzle-orm';
import { z } from 'zod';

import { LIMITS, MEGABYTE, SECOND } from '../../domain/limits';
import { reportSchema, STALE_AFTER, telemetrySchema } from '../../domain/telemetry';
import { inOrganisation, within } from '../db/queries';
import { assets, telemetry } from '../db/schema';
import { openTo, type Routes } from '../http/types';
import { NO_ASSET, receiptSchema, recordReports } from './record';
import { forwardedSchema, reportFromTraccar } from './traccar';

// The count is checked before the contents, so that a huge list is refused quickly.
const reportsSchema = z.preprocess(
  (body) => (Array.isArray(body) ? body : [body]),
  z
    .array(z.unknown())
    .max(LIMITS.reportsPerPost, `Send at most ${LIMITS.reportsPerPost} reports at a time.`)
    .pipe(z.array(reportSchema)),
);

export const telemetryRoutes: Routes = async (app, { db }) => {
  const response = { 200: receiptSchema };

  app.post(
    '/telemetry',
    {
      bodyLimit: 2 * MEGABYTE,
      config: { ...openTo('tracker'), documented: { body: reportSchema.or(z.array(reportSchema)) } },
      schema: { summary: 'Report one telemetry record, or a list of them', body: reportsSchema, response },
    },
    ({ trackerOrgId: orgId, body }) => inOrganisation(db, orgId, (tx) => recordReports(tx, orgId, body)),
  );

  app.post(
    '/telemetry/traccar',
    {
      config: openTo('tracker'),
      schema: { summary: 'Take a position that Traccar forwards', body: forwardedSchema, response },
    },
    async ({ trackerOrgId: orgId, body }) => {
      const [asset] = await db
        .select()
        .from(assets)
        .where(within(assets, orgId, eq(assets.trackerId, body.device.uniqueId)));
      if (!asset) return { accepted: 0, ignored: 1, message: NO_ASSET };
      return inOrganisation(db, orgId, (tx) => recordReports(tx, orgId, [reportFromTraccar(body, asset)]));
    },
  );

  app.get(
    '/telemetry/latest',
    {
      config: openTo('supervisor'),
      schema: {
        summary: 'List the latest state of each tracked asset',
        response: { 200: z.array(telemetrySchema) },
      },
    },
    async ({ user: { orgId } }) => {
      const tracked = or(eq(assets.hasGps, true), eq(assets.hasFuelSensor, true));
      const states = await db
        .select(getTableColumns(telemetry))
        .from(telemetry)
        .innerJoin(
          assets,
          within(assets, orgId, eq(assets.id, telemetry.assetId), eq(assets.archived, false), tracked),
        )
        .where(within(telemetry, orgId));
      return states.map((state) => {
        const age = Math.max(0, Date.now() - Date.parse(state.reportedAt));
        return { ...state, ageSeconds: Math.round(age / SECOND), stale: age > STALE_AFTER };
      });
    },
  );
};
