import { organisationAnswerSchema } from '../../domain/account';
import type { Call } from './client';

export const organisationApi = (call: Call) => ({
  rename: (name: string) =>
    call(organisationAnswerSchema, { method: 'PATCH', url: '/organisation', data: { name } }),
  replaceInviteCode: () =>
    call(organisationAnswerSchema, { method: 'POST', url: '/organisation/invite-code', data: {} }),
});
