import type { Role } from '../../domain/account';
import type { Changes } from '../../domain/sync';
import { receiveAlerts, restartAppliedActions, withdrawAlerts, withdrawAlertsBeyond } from './alerts/cache';
import { receiveAssets } from './assets/changes';
import { receiveAttachments } from './attachments/changes';
import { receiveEntries } from './entries/receive';
import { noteFacts, readFacts } from './facts';
import { receiveOrganisation, receiveUsers } from './people';
import { grantOneMoreTry, skipBackOff } from './queue/attempts';
import { finishRecovery, setAsideEntries } from './recovery';
import type { Turn } from './store';

/** In the order in which they are stored, so that an entry finds its asset and its author. */
export const RECORD_LISTS = ['users', 'assets', 'alerts', 'entries', 'attachments'] as const;

export type Records = Partial<Pick<Changes, (typeof RECORD_LISTS)[number]>>;

/** Safe to repeat, so a page can be stored in several short transactions before its cursor is. */
export async function receiveRecords(
  turn: Turn,
  { users = [], assets = [], alerts = [], entries, attachments = [] }: Records,
) {
  await receiveUsers(turn, users);
  await receiveAssets(turn, assets);
  await receiveAlerts(turn, alerts);
  if (entries) await ((await readFacts(turn)).recovering ? setAsideEntries : receiveEntries)(turn, entries);
  await receiveAttachments(turn, attachments);
}

/** Call once every alert that this role may see has been received. */
export async function noteAlertsComplete(turn: Turn, alertsRole: Role) {
  await withdrawAlertsBeyond(turn, alertsRole);
  await noteFacts(turn, { alertsRole, alertsRefreshedAt: turn.now });
}

export async function finishPage(turn: Turn, page: Changes) {
  const { cursor, more, remaining } = page;
  const { progress, hadOutage, recovering } = await readFacts(turn);
  await withdrawAlerts(turn, page.withdrawnAlertIds);
  if (page.alerts.length > 0) await restartAppliedActions(turn);
  if (page.organisation) await receiveOrganisation(turn, page.organisation);
  if (hadOutage) {
    await grantOneMoreTry(turn);
    await skipBackOff(turn);
  }
  if (recovering && !more) await finishRecovery(turn, page);
  await noteFacts(turn, {
    cursor,
    hadOutage: false,
    lastSyncFailed: false,
    ...(more
      ? { progress: { done: (progress?.done ?? 0) + page.entries.length, remaining } }
      : { progress: null, lastSyncAt: turn.now, alertsRefreshedAt: turn.now }),
  });
}
