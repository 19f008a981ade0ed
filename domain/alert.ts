import { z } from 'zod';

import { attachmentSchema } from './attachment';
import { id, requiredText, text } from './fields';
import { LIMITS } from './limits';

export const ALERT_TYPES = ['low_fuel', 'meter_fault', 'suspicious_fill', 'other'] as const;
export const ALERT_STATUSES = ['open', 'in_progress', 'resolved'] as const;
export type AlertType = (typeof ALERT_TYPES)[number];
export type AlertStatus = (typeof ALERT_STATUSES)[number];

const eventSchema = z.object({
  id: z.string(),
  alertId: z.string(),
  actorId: z.string().nullable().describe('Null when the server raised the alert by itself.'),
  action: z.enum(['created', 'assigned', 'status_changed', 'reported']),
  assigneeId: z.string().nullable(),
  status: z.enum(ALERT_STATUSES).nullable(),
  entryId: z.string().nullable(),
  note: z.string().nullable(),
  at: z.string(),
});
export type AlertEvent = z.infer<typeof eventSchema>;

export const alertSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  assetId: z.string().nullable(),
  entryId: z.string().nullable(),
  type: z.enum(ALERT_TYPES),
  title: z.string(),
  description: z.string(),
  status: z.enum(ALERT_STATUSES),
  assigneeId: z.string().nullable(),
  assignNote: z.string().nullable(),
  reporterIds: z.array(z.string()).describe('Those whose entries reported this meter fault.'),
  events: z.array(eventSchema),
  attachments: z.array(attachmentSchema),
  createdAt: z.string(),
  updatedAt: z.string(),
  version: z.number(),
});
export type Alert = z.infer<typeof alertSchema>;

export const alertAnswerSchema = z.object({
  alert: alertSchema.nullable().describe('Null for a repeat by someone who may no longer see the alert.'),
});

export const raisingSchema = z.object({
  title: requiredText('The title', LIMITS.nameLength),
  description: text('The description', LIMITS.noteLength).trim(),
  assetId: id.nullable().default(null),
});
export type Raising = z.infer<typeof raisingSchema>;

export const assignmentSchema = z.object({
  assigneeId: z.guid('Choose a colleague.').toLowerCase(),
  note: requiredText('A note', LIMITS.noteLength),
});

export const statusChangeSchema = z.object({
  status: z.enum(['in_progress', 'resolved'], 'The status must be in_progress or resolved.'),
  note: text('The note', LIMITS.noteLength).trim().nullish(),
});

/** What an offline queue adds to an action, so that it counts once and never undoes a colleague's. */
export const queuedActionSchema = z.object({
  actionId: id.optional().describe('Repeats of one action share this id.'),
  seenVersion: z.int32().min(0).optional().describe('The version of the alert that the user acted on.'),
});
export type QueuedAction = z.infer<typeof queuedActionSchema>;

export type AlertChange =
  | ({ type: 'assign' } & z.infer<typeof assignmentSchema>)
  | ({ type: 'status' } & z.infer<typeof statusChangeSchema>);

export type AlertAction = AlertChange | ({ type: 'raise' } & Raising);

/** What a change does to an alert, and the line that it adds to the history. */
export function effectOf(change: AlertChange) {
  const line = { note: change.note || null, entryId: null, assigneeId: null, status: null };
  return change.type === 'assign'
    ? {
        fields: { status: 'open' as const, assigneeId: change.assigneeId, assignNote: change.note },
        event: { ...line, action: 'assigned' as const, assigneeId: change.assigneeId },
      }
    : {
        fields: { status: change.status },
        event: { ...line, action: 'status_changed' as const, status: change.status },
      };
}
