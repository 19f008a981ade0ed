import { z } from 'zod';

import { isReachable } from '../db/connect';
import { databaseDown } from './errors';
import { openTo, type Routes } from './types';

export const healthRoutes: Routes = async (app, { db }) => {
  app.get(
    '/health',
    {
      config: openTo('anyone'),
      logLevel: 'warn',
      schema: {
        summary: 'Check that the database can be reached',
        response: { 200: z.object({ ok: z.boolean() }) },
      },
    },
    async () => {
      if (!(await isReachable(db))) throw databaseDown();
      return { ok: true };
    },
  );
};
