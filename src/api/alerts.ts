import { alertAnswerSchema, alertSchema, type AlertAction, type QueuedAction } from '../../domain/alert';
import type { Call } from './client';

export const alertsApi = (call: Call) => ({
  list: () => call(alertSchema.array(), { url: '/alerts' }),
  act: (id: string, { type, ...data }: AlertAction & QueuedAction) =>
    call(
      alertAnswerSchema,
      type === 'raise'
        ? { method: 'PUT', url: `/alerts/${id}`, data }
        : { method: 'POST', url: `/alerts/${id}/${type}`, data },
    ),
});
