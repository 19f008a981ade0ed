import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyRequest } from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';

import { MINUTE } from '../domain/limits';
import { refusalOf } from '../domain/refusal';
import { ENCODING_HEADER } from '../domain/sync';
import { guardRoutes } from './accounts/guard';
import { accountRoutes } from './accounts/routes';
import { alertRoutes } from './alerts/routes';
import { assetRoutes } from './assets/routes';
import { attachmentRoutes } from './attachments/routes';
import { changeRoutes } from './changes/routes';
import { entryRoutes } from './entries/routes';
import { answerErrors, handleRouterError } from './http/errors';
import { healthRoutes } from './http/health';
import { describeRoutes } from './http/openapi';
import type { Services } from './http/types';
import { organisationRoutes } from './organisations/routes';
import { peopleRoutes } from './people/routes';
import { telemetryRoutes } from './telemetry/routes';

const RESOURCES = [
  healthRoutes,
  accountRoutes,
  organisationRoutes,
  peopleRoutes,
  assetRoutes,
  entryRoutes,
  attachmentRoutes,
  alertRoutes,
  changeRoutes,
  telemetryRoutes,
];

export async function buildApp(services: Services) {
  const app = Fastify({
    bodyLimit: 64 * 1024,
    connectionTimeout: 2 * MINUTE,
    frameworkErrors: handleRouterError,
    trustProxy: services.settings.TRUST_PROXY,
    logger: {
      level: services.settings.LOG_LEVEL,
      // The route's pattern stands for the address, where a careless client may have put a key.
      serializers: {
        req: ({ method, routeOptions, ip }: FastifyRequest) => ({
          method,
          url: routeOptions.url,
          remoteAddress: ip,
        }),
      },
    },
  }).withTypeProvider<ZodTypeProvider>();

  app.setSerializerCompiler(serializerCompiler);
  app.setValidatorCompiler<ZodType>(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input);
    return error ? { error: refusalOf(error) } : { value: data };
  });
  answerErrors(app, services.db);

  // The API serves no pages, so it needs only the strictest and shortest policy.
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"] } },
  });
  // Requests carry a bearer token and no cookie, so another site's page gains nothing from being let in.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 7200,
  });
  app.addHook('onRequest', async ({ raw: { headers, method } }) => {
    if (headers[ENCODING_HEADER] === 'gzip') headers['content-encoding'] = 'gzip';
    // Many clients name a JSON type on every call, also on those that have no body.
    const empty = !headers['transfer-encoding'] && !Number(headers['content-length']);
    if (empty && method !== 'GET') delete headers['content-type'];
  });
  await app.register(compress, { encodings: ['gzip'], requestEncodings: ['gzip', 'identity'] });
  guardRoutes(app, services.db);
  await describeRoutes(app);

  for (const routes of RESOURCES) await app.register(routes, services);
  return app;
}
