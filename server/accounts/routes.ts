import { z } from 'zod';

import {
  codeRequestSchema,
  foundingSchema,
  sessionSchema,
  signInMethodsSchema,
  signInSchema,
} from '../../domain/account';
import { noContent, openTo, type Routes } from '../http/types';
import { admitFounder, admitMember } from './admission';
import { createCodes } from './codes';
import { bearerOf } from './guard';
import { closeSession, openSession } from './sessions';

export const accountRoutes: Routes = async (app, services) => {
  const codes = createCodes(services);
  const config = openTo('anyone');

  app.get(
    '/auth/methods',
    {
      config,
      schema: {
        summary: 'List the ways in which a code can be sent',
        response: { 200: signInMethodsSchema },
      },
    },
    async () => ({ email: true, sms: services.sendText !== null }),
  );

  app.post(
    '/auth/codes',
    {
      config,
      schema: { summary: 'Send a sign-in code', body: codeRequestSchema, response: { 202: z.object({}) } },
    },
    async ({ body, ip, log }, reply) => {
      await codes.send(body.contact, ip, log);
      return reply.status(202).send({});
    },
  );

  app.post(
    '/auth/session',
    {
      config,
      schema: {
        summary: 'Sign in, or join by invite code',
        body: signInSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body, ip }) =>
      codes.redeem(body, ip, async (tx, contact) => openSession(tx, await admitMember(tx, contact, body))),
  );

  app.post(
    '/organisations',
    {
      config,
      schema: {
        summary: 'Create an organisation and its first supervisor',
        body: foundingSchema,
        response: { 201: sessionSchema },
      },
    },
    async ({ body, ip }, reply) => {
      reply.status(201);
      return codes.redeem(body, ip, async (tx, contact) =>
        openSession(tx, await admitFounder(tx, contact, body)),
      );
    },
  );

  app.delete(
    '/auth/session',
    { schema: { summary: 'Sign out', response: noContent } },
    async (request, reply) => {
      await closeSession(services.db, bearerOf(request));
      return reply.status(204).send(null);
    },
  );
};
