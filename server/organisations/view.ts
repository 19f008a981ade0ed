import type { Organisation, User } from '../../domain/account';
import { isSupervisor } from '../../domain/permissions';

export const organisationFor = (user: User, organisation: Organisation): Organisation => ({
  ...organisation,
  inviteCode: isSupervisor(user) ? organisation.inviteCode : undefined,
});
