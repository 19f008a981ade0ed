import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { changesSchema } from '../../domain/sync';
import { lastSyncs } from '../db/schema';
import type { Routes } from '../http/types';
import { requireEpoch } from './epoch';
import { readPage } from './feed';

const CURSOR_RULE = 'That cursor did not come from this server.';

export const changeRoutes: Routes = async (app, { db }) => {
  app.get(
    '/changes',
    {
      schema: {
        summary: 'Page through what has changed, in commit order',
        querystring: z.object({
          cursor: z
            .string(CURSOR_RULE)
            .regex(/^(\w+\.\d{1,15})?$/, CURSOR_RULE)
            .optional(),
        }),
        response: { 200: changesSchema },
      },
    },
    async ({ user, epoch, query }, reply) => {
      const [cursorEpoch, after] = (query.cursor || `${epoch}.0`).split('.');
      requireEpoch(cursorEpoch, epoch);
      const [{ last, ...page }] = await Promise.all([
        readPage(db, user, Number(after)),
        db
          .insert(lastSyncs)
          .values({ userId: user.id })
          .onConflictDoUpdate({ target: lastSyncs.userId, set: { at: sql`now()` } }),
      ]);
      reply.header('cache-control', 'no-store');
      return { ...page, epoch, cursor: `${epoch}.${last}` };
    },
  );
};
