import { eq, getTableColumns } from 'drizzle-orm';
import { z } from 'zod';

import { personChangeSchema, personSchema, profileSchema, userAnswerSchema } from '../../domain/account';
import { invalid, notFound } from '../../domain/refusal';
import { inOrganisation, within } from '../db/queries';
import { lastSyncs, users } from '../db/schema';
import { idParams, openTo, type Routes } from '../http/types';

export const peopleRoutes: Routes = async (app, { db }) => {
  const config = openTo('supervisor');
  const response = { 200: userAnswerSchema };

  const change = (orgId: string, id: string, fields: Partial<typeof users.$inferInsert>) =>
    inOrganisation(db, orgId, async (tx) => {
      const [user] = await tx
        .update(users)
        .set(fields)
        .where(within(users, orgId, eq(users.id, id)))
        .returning();
      if (!user) throw notFound('person');
      const supervisors = await tx.$count(
        users,
        within(users, orgId, eq(users.role, 'supervisor'), eq(users.active, true)),
      );
      if (supervisors === 0) {
        throw invalid(
          'This is the last supervisor. Make someone else a supervisor first.',
          undefined,
          'last_supervisor',
        );
      }
      return { user };
    });

  app.get(
    '/users',
    {
      config,
      schema: { summary: 'List the organisation’s people', response: { 200: z.array(personSchema) } },
    },
    async ({ user }) =>
      db
        .select({ ...getTableColumns(users), lastSyncAt: lastSyncs.at })
        .from(users)
        .leftJoin(lastSyncs, eq(lastSyncs.userId, users.id))
        .where(within(users, user.orgId))
        .orderBy(users.displayName),
  );

  app.patch(
    '/users/:id',
    {
      config,
      schema: {
        summary: 'Change a role, deactivate or reactivate',
        params: idParams,
        body: personChangeSchema,
        response,
      },
    },
    ({ user, params, body }) => change(user.orgId, params.id, body),
  );

  app.patch(
    '/me',
    { schema: { summary: 'Change your own name', body: profileSchema, response } },
    ({ user, body }) => change(user.orgId, user.id, body),
  );
};
