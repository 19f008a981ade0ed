import { personSchema, userAnswerSchema, type PersonChange } from '../../domain/account';
import type { Call } from './client';

export const peopleApi = (call: Call) => ({
  list: () => call(personSchema.array(), { url: '/users' }),
  change: (id: string, data: PersonChange) =>
    call(userAnswerSchema, { method: 'PATCH', url: `/users/${id}`, data }),
  renameMe: (displayName: string) =>
    call(userAnswerSchema, { method: 'PATCH', url: '/me', data: { displayName } }),
});
