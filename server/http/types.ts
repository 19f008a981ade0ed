import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { User } from '../../domain/account';
import { id } from '../../domain/fields';
import type { Storage } from '../attachments/storage';
import type { Database } from '../db/connect';
import type { Settings } from '../settings';

export type Send = (to: string, text: string) => Promise<void>;

export interface Services {
  settings: Settings;
  db: Database;
  storage: Storage;
  sendMail: Send;
  /** Null when no SMS interface is chosen. */
  sendText: Send | null;
}

export type Routes = FastifyPluginAsyncZod<Services>;

export type Access = 'anyone' | 'member' | 'supervisor' | 'tracker';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route that does not say is for signed-in members. */
    access?: Access;
  }
  interface FastifyRequest {
    user: User;
    epoch: string;
    trackerOrgId: string;
  }
}

export const openTo = (access: Access) => ({ access });

export const idParams = z.object({ id });

export const noContent = { 204: z.null() };
