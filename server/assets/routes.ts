import { z } from 'zod';

import { assetAnswerSchema, assetPutSchema, assetSchema } from '../../domain/asset';
import { inOrganisation, within } from '../db/queries';
import { assets } from '../db/schema';
import { idParams, openTo, type Routes } from '../http/types';
import { putAsset } from './write';

export const assetRoutes: Routes = async (app, { db }) => {
  app.get(
    '/assets',
    { schema: { summary: 'List the assets, archived ones too', response: { 200: z.array(assetSchema) } } },
    async ({ user }) => db.select().from(assets).where(within(assets, user.orgId)).orderBy(assets.code),
  );

  app.put(
    '/assets/:id',
    {
      config: openTo('supervisor'),
      schema: {
        summary: 'Create or edit an asset. A new id with a taken code becomes another name for that asset',
        params: idParams,
        body: assetPutSchema,
        response: { 200: assetAnswerSchema },
      },
    },
    async ({ user: { orgId }, params, body }) => ({
      asset: await inOrganisation(db, orgId, (tx) => putAsset(tx, orgId, params.id, body)),
    }),
  );
};
