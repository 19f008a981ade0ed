import type { Session } from '../../domain/account';
import type { SqlConnection } from '../device/databases';
import { actOnAlert } from './alerts/cache';
import { countOpenAlerts, findAlert, listAlerts } from './alerts/queries';
import { addAsset, receiveAssets, receiveTelemetry } from './assets/changes';
import { findAsset, findAssetByCode, findAssets, listAssets } from './assets/queries';
import { markUploaded, listPendingUploads, removalsOf, removeAttachment } from './attachments/changes';
import { attachmentsOf, evictFiles, heldFileNames, noteFileUse, touchFile } from './attachments/files';
import { deleteEntry, reapplyEntry, saveEntry } from './entries/changes';
import { fillsOf, surroundingsOf } from './entries/history';
import { findEntry, listEntries, summaryOfDay, getEntryTotal } from './entries/queries';
import { keepDraft, noteFacts, readDraft, readFacts } from './facts';
import { finishPage, noteAlertsComplete, receiveRecords } from './feed';
import { findMe, listPeople, receiveOrganisation, receiveUsers, seedAccount } from './people';
import { claimJobs, countAttempt, nextTryAt, releaseJobs, skipBackOff } from './queue/attempts';
import { countUnsent, listOtherChanges } from './queue/jobs';
import { discardJob, rejectFile, retryFailed, retryJob, sendWithoutFile, settleJobs } from './queue/outcomes';
import { beginRecovery } from './recovery';
import { openStore } from './store';

export type Repository = Awaited<ReturnType<typeof openRepository>>;

/** All that the screens and the sync worker can do with one user's database. Each write is one transaction. */
export async function openRepository(connection: SqlConnection, session: Session, clock: () => number) {
  const owner = { userId: session.user.id, orgId: session.user.orgId };
  const { reads, writes, quietWrites, onChange, close } = await openStore(connection, owner, clock);

  const startUp = quietWrites({ seedAccount, releaseJobs });
  await startUp.seedAccount(session);
  await startUp.releaseJobs();

  return {
    onChange,
    close,
    entries: {
      ...reads({
        list: listEntries,
        total: getEntryTotal,
        find: findEntry,
        summaryOfDay,
        fillsOf,
        surroundingsOf,
      }),
      ...writes({ save: saveEntry, delete: deleteEntry, reapply: reapplyEntry }),
    },
    draft: { ...reads({ read: readDraft }), ...quietWrites({ keep: keepDraft }) },
    assets: {
      ...reads({ list: listAssets, find: findAsset, findMany: findAssets, findByCode: findAssetByCode }),
      ...writes({ add: addAsset, receive: receiveAssets, receiveTelemetry }),
    },
    alerts: {
      ...reads({ list: listAlerts, find: findAlert, countOpen: countOpenAlerts }),
      ...writes({ act: actOnAlert }),
    },
    attachments: {
      ...reads({ of: attachmentsOf, listPendingUploads, removalsOf }),
      ...writes({ remove: removeAttachment, markUploaded }),
    },
    files: {
      ...reads({ names: heldFileNames }),
      ...quietWrites({ noteUse: noteFileUse, touch: touchFile, evict: evictFiles }),
    },
    people: {
      ...reads({ list: listPeople, me: findMe }),
      ...writes({ receive: receiveUsers, receiveOrganisation }),
    },
    queue: {
      ...reads({ countUnsent, listOtherChanges, nextTryAt }),
      ...writes({ claim: claimJobs, release: releaseJobs, countAttempt, settle: settleJobs, rejectFile }),
      ...writes({ retry: retryJob, retryFailed, discard: discardJob, sendWithoutFile }),
      ...quietWrites({ skipBackOff }),
    },
    feed: {
      ...reads({ facts: readFacts }),
      ...writes({ note: noteFacts, receive: receiveRecords, noteAlertsComplete, finishPage, beginRecovery }),
    },
  };
}
