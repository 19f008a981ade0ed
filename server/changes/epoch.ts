import { sql } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';

import { Refusal } from '../../domain/refusal';
import type { Queries } from '../db/connect';
import { epochs } from '../db/schema';

export const currentEpoch = sql<string>`(select current from ${epochs})`;

export const renewEpoch = (db: Queries) => db.update(epochs).set({ current: randomBytes(6).toString('hex') });

export function requireEpoch(claimed: unknown, current: string) {
  if (claimed === current) return;
  throw new Refusal(410, {
    code: 'restored',
    message: 'The server was restored from a backup. Sync again first.',
  });
}
