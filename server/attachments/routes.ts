import multipart from '@fastify/multipart';
import { z } from 'zod';

import { attachmentSchema, EXTENSION, uploadFieldsSchema } from '../../domain/attachment';
import { invalid, notFound, Refusal } from '../../domain/refusal';
import { inOrganisation } from '../db/queries';
import { idParams, type Routes } from '../http/types';
import { addAttachment, removeAttachment, visibleAttachment } from './records';
import { receiveUpload } from './upload';

export const attachmentRoutes: Routes = async (app, { db, storage }) => {
  await app.register(multipart);

  app.post(
    '/attachments',
    {
      decompress: false,
      config: {
        documented: {
          consumes: ['multipart/form-data'],
          body: uploadFieldsSchema.extend({ file: z.file() }),
        },
      },
      schema: {
        summary: 'Upload a JPEG, PNG or PDF. Safe to repeat',
        response: { 200: attachmentSchema, 201: attachmentSchema },
      },
    },
    async (request, reply) => {
      const { user } = request;
      const upload = await receiveUpload(request, storage);
      const attachment = await inOrganisation(db, user.orgId, (tx) => addAttachment(tx, user, upload)).catch(
        async (error: unknown) => {
          // After any other error the commit may have gone through, so the file has to stay.
          if (error instanceof Refusal) await storage.discard(upload.storagePath);
          throw error;
        },
      );
      const repeat = attachment.storagePath !== upload.storagePath;
      if (repeat) await storage.discard(upload.storagePath);
      return reply.status(repeat ? 200 : 201).send(attachment);
    },
  );

  app.get(
    '/attachments/:id',
    {
      compress: false,
      schema: {
        summary: 'Download a file, or a small preview of a picture',
        params: idParams,
        querystring: z.object({
          size: z.enum(['full', 'preview'], 'size must be full or preview.').default('full'),
        }),
      },
    },
    async ({ user, params, query }, reply) => {
      const found = await visibleAttachment(db, user, params.id);
      if (!found?.mayRead) throw notFound('attachment');
      const { id, storagePath, mime, bytes } = found.attachment;
      reply.header('cache-control', 'private, no-store');

      if (query.size === 'preview') {
        const preview = await storage.preview(storagePath).catch(() => null);
        if (!preview) throw invalid('This file has no preview.', 'size');
        return reply.type('image/jpeg').send(preview);
      }
      const content = await storage.read(storagePath);
      return reply
        .type(mime)
        .headers({
          'content-length': bytes,
          'content-disposition': `attachment; filename="${id}.${EXTENSION[mime]}"`,
        })
        .send(content);
    },
  );

  app.delete(
    '/attachments/:id',
    {
      schema: {
        summary: 'Mark an attachment as removed. Safe to repeat',
        params: idParams,
        response: { 200: idParams },
      },
    },
    async ({ user, params }) => {
      await inOrganisation(db, user.orgId, (tx) => removeAttachment(tx, user, params.id));
      return params;
    },
  );
};
