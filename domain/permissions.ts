import type { User } from './account';
import type { Alert } from './alert';

type Member = Pick<User, 'id' | 'role'>;

export const isSupervisor = (user: Pick<User, 'role'>) => user.role === 'supervisor';

export const mayEditEntry = (user: Member, entry: { userId: string }) =>
  isSupervisor(user) || entry.userId === user.id;

export const mayWorkOnAlert = (user: Member, alert: Pick<Alert, 'assigneeId'>) =>
  isSupervisor(user) || alert.assigneeId === user.id;

export const maySeeAlert = (user: Member, alert: Pick<Alert, 'assigneeId' | 'reporterIds'>) =>
  mayWorkOnAlert(user, alert) || alert.reporterIds.includes(user.id);
