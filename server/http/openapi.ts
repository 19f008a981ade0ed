import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { refusalSchema } from '../../domain/refusal';
import { version } from '../../package.json';
import { openTo, type Access } from './types';

const WHO: Record<Access, string> = {
  anyone: 'Needs no sign-in.',
  member: 'Needs a member’s token.',
  supervisor: 'Needs a supervisor’s token.',
  tracker: 'Needs the organisation’s tracker key.',
};

const refusal = refusalSchema
  .omit({ entry: true, alert: true })
  .loose()
  .describe('A refusal. A 409 also carries the server’s copy, as `entry` or `alert`.');

export async function describeRoutes(app: FastifyInstance) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Brimlog API', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) => {
      const access = input.route.config?.access ?? 'member';
      const schema = {
        ...input.schema,
        ...input.route.config?.documented,
        description: WHO[access],
        security: access === 'anyone' ? [] : [{ bearer: [] }],
        response: { ...(input.schema.response as object), default: refusal },
      };
      return jsonSchemaTransform({ ...input, schema });
    },
  });
  app.get('/openapi.json', { config: openTo('anyone'), schema: { summary: 'Get this document' } }, () =>
    app.swagger(),
  );
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Schema parts that the handler checks itself, such as a streamed body. */
    documented?: FastifySchema;
  }
}
