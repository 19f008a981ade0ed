import { z } from 'zod';

import { entryAnswerSchema, entryPutSchema, versionSchema, type EntryAnswer } from '../../domain/entry';
import { LIMITS, MEGABYTE } from '../../domain/limits';
import { Refusal, refusalOf } from '../../domain/refusal';
import { batchAnswerSchema } from '../../domain/sync';
import { only } from '../db/queries';
import { idParams, type Routes } from '../http/types';
import type { Decision, EntryWrite } from './decide';
import { createEntryWriter } from './groupCommit';

const itemSchema = entryPutSchema.safeExtend(idParams.shape);
const givenIdSchema = z.object({ id: z.string().max(100).nullable() }).catch({ id: null });

const batchOf = <Item extends z.ZodType>(item: Item) =>
  z.object({
    entries: z
      .array(item, 'entries must be a list.')
      .max(LIMITS.entriesPerBatch, `A batch can hold at most ${LIMITS.entriesPerBatch} entries.`),
  });

const statusOf = (answer: EntryAnswer) => (answer.appliedVersion === 1 && !answer.existing ? 201 : 200);

const resultOf = (decision: Decision) =>
  decision instanceof Refusal
    ? { status: decision.status, ...decision.body }
    : { status: statusOf(decision), ...decision };

export const entryRoutes: Routes = async (app, { db }) => {
  const writeAll = createEntryWriter(db);

  async function writeOne(write: EntryWrite) {
    const decision = only(await writeAll(write.author.orgId, [write]));
    if (decision instanceof Refusal) throw decision;
    return decision;
  }

  app.put(
    '/entries/:id',
    {
      schema: {
        summary: 'Create or edit an entry. Safe to repeat',
        params: idParams,
        body: entryPutSchema,
        response: { 200: entryAnswerSchema, 201: entryAnswerSchema },
      },
    },
    async ({ user, params, body }, reply) => {
      const answer = await writeOne({ id: params.id, author: user, version: body.version, put: body });
      return reply.status(statusOf(answer)).send(answer);
    },
  );

  app.delete(
    '/entries/:id',
    {
      schema: {
        summary: 'Mark an entry as deleted. Safe to repeat',
        params: idParams,
        querystring: z.object({ version: z.preprocess(Number, versionSchema).optional() }),
        response: { 200: entryAnswerSchema },
      },
    },
    ({ user, params, query }) => writeOne({ id: params.id, author: user, version: query.version, put: null }),
  );

  app.post(
    '/entries/batch',
    {
      bodyLimit: 4 * MEGABYTE,
      config: { documented: { body: batchOf(itemSchema) } },
      schema: {
        summary: 'Put many entries, each with a result of its own',
        body: batchOf(z.unknown()),
        response: { 200: batchAnswerSchema },
      },
    },
    async ({ user, body }) => {
      const items = body.entries.map((given) => ({
        ...givenIdSchema.parse(given),
        ...itemSchema.safeParse(given),
      }));
      const writes = items.flatMap(({ data: put }) =>
        put ? { id: put.id, author: user, version: put.version, put } : [],
      );
      const decisions = await writeAll(user.orgId, writes);
      return {
        results: items.map(({ id, error }) => ({
          id,
          ...resultOf(error ? refusalOf(error) : only(decisions.splice(0, 1))),
        })),
      };
    },
  );
};
