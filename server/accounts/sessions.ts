import { eq, lt, sql } from 'drizzle-orm';

import type { Session } from '../../domain/account';
import { DAY, MINUTE } from '../../domain/limits';
import { Refusal } from '../../domain/refusal';
import { currentEpoch } from '../changes/epoch';
import type { Queries } from '../db/connect';
import { only } from '../db/queries';
import { organisations, sessions, users } from '../db/schema';
import { organisationFor } from '../organisations/view';
import { hashToken, newToken } from './secrets';

const LIFETIME = 90 * DAY;

const freshExpiry = () => new Date(Date.now() + LIFETIME).toISOString();

const deactivated = () =>
  new Refusal(401, {
    code: 'deactivated',
    message: 'Your account has been deactivated. Ask your supervisor.',
  });

export async function openSession(tx: Queries, user: typeof users.$inferSelect): Promise<Session> {
  if (!user.active) throw deactivated();
  const token = newToken();
  const expiresAt = freshExpiry();
  await tx.delete(sessions).where(lt(sessions.expiresAt, sql`now()`));
  await tx.insert(sessions).values({ tokenHash: hashToken(token), userId: user.id, expiresAt });
  const { organisation, epoch } = only(
    await tx
      .select({ organisation: organisations, epoch: currentEpoch })
      .from(organisations)
      .where(eq(organisations.id, user.orgId)),
  );
  return {
    token,
    expiresAt,
    epoch,
    contact: user.contact,
    user,
    organisation: organisationFor(user, organisation),
  };
}

export const closeSession = (db: Queries, token: string) =>
  db.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));

export function createSessionCheck(db: Queries) {
  const lookUp = db
    .select({ user: users, expiresAt: sessions.expiresAt, epoch: currentEpoch })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('session');

  return async (token: string) => {
    const tokenHash = hashToken(token);
    const [session] = await lookUp.execute({ tokenHash });
    const timeLeft = session ? Date.parse(session.expiresAt) - Date.now() : 0;
    if (!session || timeLeft <= 0)
      throw new Refusal(401, { code: 'signed_out', message: 'Please sign in again.' });
    if (!session.user.active) throw deactivated();
    if (timeLeft < LIFETIME - 10 * MINUTE) {
      await db.update(sessions).set({ expiresAt: freshExpiry() }).where(eq(sessions.tokenHash, tokenHash));
    }
    return session;
  };
}
