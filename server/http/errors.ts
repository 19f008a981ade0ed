import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { invalid, notFound, Refusal } from '../../domain/refusal';
import { isReachable, type Database } from '../db/connect';

export const databaseDown = () =>
  new Refusal(503, {
    code: 'unavailable',
    message: 'The server cannot reach its database. Try again shortly.',
  });

export const tooLarge = (message = 'That request is too large.') =>
  new Refusal(413, { code: 'too_large', message });

function requestFault({ statusCode = 500, message }: FastifyError) {
  if (statusCode === 413) return tooLarge();
  return statusCode < 500
    ? invalid(`The request could not be read: ${message}`, undefined, 'unreadable')
    : null;
}

/** Handles errors raised by the router, such as a malformed URL, which bypass the error handler. */
export function handleRouterError(_error: FastifyError, _request: FastifyRequest, reply: FastifyReply) {
  const { status, body } = invalid(
    'The request URL is malformed, or a path parameter exceeds 100 characters.',
  );
  return reply.status(status).send(body);
}

export function answerErrors(app: FastifyInstance, db: Database) {
  app.setNotFoundHandler((_request, reply) => reply.status(404).send(notFound('route').body));

  app.setErrorHandler<FastifyError | Refusal>(async (error, request, reply) => {
    let refusal = error instanceof Refusal ? error : requestFault(error);
    if (!refusal) {
      // A query error quotes its parameters, and its cause the row in question. Neither belongs in a log.
      const { stack } = error instanceof DrizzleQueryError && error.cause ? error.cause : error;
      request.log.error({ stack }, 'request failed');
      refusal = (await isReachable(db))
        ? new Refusal(500, {
            code: 'server_error',
            message: 'The server ran into a problem. Try again shortly.',
          })
        : databaseDown();
    }
    if (refusal.retryAfterSeconds) reply.header('retry-after', refusal.retryAfterSeconds);
    return reply.status(refusal.status).send(refusal.body);
  });
}
