import { eq } from 'drizzle-orm';

import { organisationAnswerSchema, organisationNameSchema } from '../../domain/account';
import { trackerKeySchema } from '../../domain/telemetry';
import { hashToken, newInviteCode, newToken } from '../accounts/secrets';
import { inOrganisation, only } from '../db/queries';
import { organisations } from '../db/schema';
import { openTo, type Routes } from '../http/types';

export const organisationRoutes: Routes = async (app, { db }) => {
  const config = openTo('supervisor');
  const response = { 200: organisationAnswerSchema };

  const change = (orgId: string, fields: Partial<typeof organisations.$inferInsert>) =>
    inOrganisation(db, orgId, async (tx) => ({
      organisation: only(
        await tx.update(organisations).set(fields).where(eq(organisations.id, orgId)).returning(),
      ),
    }));

  app.patch(
    '/organisation',
    { config, schema: { summary: 'Rename the organisation', body: organisationNameSchema, response } },
    ({ user, body }) => change(user.orgId, body),
  );

  app.post(
    '/organisation/invite-code',
    { config, schema: { summary: 'Replace the invite code', response } },
    ({ user }) => change(user.orgId, { inviteCode: newInviteCode() }),
  );

  app.post(
    '/telemetry/key',
    { config, schema: { summary: 'Replace the tracker key', response: { 200: trackerKeySchema } } },
    async ({ user }) => {
      const key = newToken();
      await change(user.orgId, { trackerKeyHash: hashToken(key) });
      return { key };
    },
  );
};
