import { eq } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { isSupervisor } from '../../domain/permissions';
import { forbidden, Refusal } from '../../domain/refusal';
import { EPOCH_HEADER } from '../../domain/sync';
import { requireEpoch } from '../changes/epoch';
import type { Database } from '../db/connect';
import { organisations } from '../db/schema';
import { throttle } from '../http/throttle';
import { hashToken } from './secrets';
import { createSessionCheck } from './sessions';

const REQUESTS_PER_MINUTE = 20_000;

export const bearerOf = (request: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

async function organisationOfKey(db: Database, key: string) {
  const [organisation] = await db
    .select({ id: organisations.id })
    .from(organisations)
    .where(eq(organisations.trackerKeyHash, hashToken(key)));
  if (!organisation) throw new Refusal(401, { code: 'wrong_key', message: 'That tracker key is not valid.' });
  return organisation.id;
}

/** Settles who is asking, and whether the route is open to them, before any body is read. */
export function guardRoutes(app: FastifyInstance, db: Database) {
  const checkSession = createSessionCheck(db);
  const requests = throttle('requests', new RateLimiterMemory({ points: REQUESTS_PER_MINUTE, duration: 60 }));

  app.decorateRequest('user');
  app.decorateRequest('epoch', '');
  app.decorateRequest('trackerOrgId', '');

  app.addHook('onRequest', async (request) => {
    const { access = 'member' } = request.routeOptions.config;
    if (access === 'anyone' || request.is404) return;
    if (access === 'tracker') {
      request.trackerOrgId = await organisationOfKey(db, bearerOf(request));
      return requests.spend(request.trackerOrgId);
    }

    const { user, epoch } = await checkSession(bearerOf(request));
    await requests.spend(user.id);
    requireEpoch(request.headers[EPOCH_HEADER] ?? epoch, epoch);
    if (access === 'supervisor' && !isSupervisor(user)) throw forbidden('Only a supervisor can do that.');
    request.user = user;
    request.epoch = epoch;
  });
}
