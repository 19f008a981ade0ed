import { effectOf, type Alert } from '../../../domain/alert';
import type { Job } from '../queue/types';
import type { Owner } from '../store';

const NO_DETAILS = { assigneeId: null, status: null, entryId: null, note: null };

/** The alert as it will be once the queued actions are accepted. A refused one, and any behind it, do not show. */
export function withQueuedActions(server: Alert | null, queued: Job[], { userId, orgId }: Owner) {
  let alert = server;
  for (const { work, subjectId: id, failure } of queued) {
    if (work.kind !== 'actOnAlert') continue;
    const { body, actionId, at } = work;
    const line = { id: actionId, alertId: id, actorId: userId, at };

    if (body.type === 'raise') {
      alert ??= {
        ...body,
        id,
        orgId,
        type: 'other',
        status: 'open',
        entryId: null,
        assigneeId: null,
        assignNote: null,
        reporterIds: [],
        attachments: [],
        events: [{ ...line, ...NO_DETAILS, action: 'created' }],
        createdAt: at,
        updatedAt: at,
        version: 0,
      };
    } else if (failure === 'refused' || failure === 'conflict') {
      break;
    } else if (alert && !alert.events.some((event) => event.id === actionId)) {
      const { fields, event } = effectOf(body);
      alert = { ...alert, ...fields, events: [...alert.events, { ...line, ...event }] };
    }
  }
  return alert;
}
