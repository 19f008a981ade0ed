import { desc } from 'drizzle-orm';
import { z } from 'zod';

import type { User } from '../../domain/account';
import {
  alertAnswerSchema,
  alertSchema,
  assignmentSchema,
  queuedActionSchema,
  raisingSchema,
  statusChangeSchema,
} from '../../domain/alert';
import type { Queries } from '../db/connect';
import { inOrganisation, within } from '../db/queries';
import { alerts } from '../db/schema';
import { idParams, openTo, type Routes } from '../http/types';
import { changeAlert, raiseByHand } from './act';
import { alertFor, alertsFor } from './read';

export const alertRoutes: Routes = async (app, { db }) => {
  const oneAlert = { params: idParams, response: { 200: alertAnswerSchema } };

  const act = <Body>(
    { user, params }: { user: User; params: { id: string } },
    action: (tx: Queries, user: User, id: string, body: Body) => Promise<void>,
    body: NoInfer<Body>,
  ) =>
    inOrganisation(db, user.orgId, async (tx) => {
      await action(tx, user, params.id, body);
      return { alert: await alertFor(tx, user, params.id) };
    });

  app.get(
    '/alerts',
    {
      schema: {
        summary: 'List the alerts that you may see, newest first',
        response: { 200: z.array(alertSchema) },
      },
    },
    async ({ user }) =>
      alertsFor(
        db,
        user,
        await db.select().from(alerts).where(within(alerts, user.orgId)).orderBy(desc(alerts.createdAt)),
      ),
  );

  app.put(
    '/alerts/:id',
    {
      config: openTo('supervisor'),
      schema: { summary: 'Raise an alert of type other', body: raisingSchema, ...oneAlert },
    },
    (request) => act(request, raiseByHand, request.body),
  );

  app.post(
    '/alerts/:id/assign',
    {
      config: openTo('supervisor'),
      schema: {
        summary: 'Assign an alert',
        body: assignmentSchema.extend(queuedActionSchema.shape),
        ...oneAlert,
      },
    },
    (request) => act(request, changeAlert, { type: 'assign', ...request.body }),
  );

  app.post(
    '/alerts/:id/status',
    {
      schema: {
        summary: 'Start or resolve an alert',
        body: statusChangeSchema.extend(queuedActionSchema.shape),
        ...oneAlert,
      },
    },
    (request) => act(request, changeAlert, { type: 'status', ...request.body }),
  );
};
