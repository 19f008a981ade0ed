import { t } from 'i18next';

import type { Colleague } from '../../db/people';
import { formatMoment } from '../../utils/dates';

export function describeLastSync({ contact, lastSyncAt }: Colleague) {
  // `contact` and `lastSyncAt` come from GET /users, so a null `contact` means that neither is loaded.
  if (contact === null) return t('people.syncUnknown');
  return lastSyncAt ? t('home.lastSync', { time: formatMoment(lastSyncAt) }) : t('home.neverSynced');
}
