import { randomUUID } from 'node:crypto';

import type { Session } from '../../domain/account';
import type { AssetInput } from '../../domain/asset';
import { contentOf, type Entry, type EntryContent } from '../../domain/entry';
import { admitFounder, admitMember } from '../../server/accounts/admission';
import { openSession } from '../../server/accounts/sessions';
import { createHttpClient, requireSuccess } from './http';
import { buildAsset, buildEmailAddress, buildEntry } from './records';
import type { TestServer } from './server';

export type Member = ReturnType<typeof connectMember>;
export type Fleet = Awaited<ReturnType<typeof createFleet>>;

/** A signed-in API user. The helpers for arranging test data throw on an error status. */
export function connectMember(serverUrl: string, session: Session) {
  const http = createHttpClient(serverUrl, session.token);

  async function listFeed(recordType: 'entries' | 'attachments') {
    const records = [];
    for (let cursor = '', hasMore = true; hasMore;) {
      const page = requireSuccess(await http.get(`/changes?cursor=${cursor}`));
      records.push(...page[recordType]);
      cursor = page.cursor;
      hasMore = page.more;
    }
    return records;
  }

  return {
    ...http,
    session,
    id: session.user.id,
    listEntries: () => listFeed('entries'),
    listAttachments: () => listFeed('attachments'),
    listAssets: async () => requireSuccess(await http.get('/assets')),
    listAlerts: async () => requireSuccess(await http.get('/alerts')),
    createAsset: async (overrides?: Partial<AssetInput>) =>
      requireSuccess(await http.put(`/assets/${randomUUID()}`, buildAsset(overrides))).asset,
    createEntry: async (assetId: string, overrides?: Partial<EntryContent>): Promise<Entry> =>
      requireSuccess(
        await http.put(`/entries/${randomUUID()}`, { ...buildEntry(assetId, overrides), version: 0 }),
      ).entry,
    editEntry: async (entry: Entry, changes: Partial<EntryContent>): Promise<Entry> =>
      requireSuccess(
        await http.put(`/entries/${entry.id}`, { ...contentOf(entry), ...changes, version: entry.version }),
      ).entry,
    raiseAlert: async (title = 'Leaking hose', assetId: string | null = null) =>
      requireSuccess(
        await http.put(`/alerts/${randomUUID()}`, { title, description: 'Diesel on the ground', assetId }),
      ).alert,
    assignAlert: async (alertId: string, assigneeId: string, note = 'Check gauge') =>
      requireSuccess(await http.post(`/alerts/${alertId}/assign`, { assigneeId, note })).alert,
    updateUser: async (userId: string, changes: object) =>
      requireSuccess(await http.patch(`/users/${userId}`, changes)),
    connectTracker: async () =>
      createHttpClient(serverUrl, requireSuccess(await http.post('/telemetry/key')).key),
    uploadFile(parentId: string, bytes: Uint8Array, fields: Record<string, string> = {}) {
      const form = new FormData();
      form.append('file', new Blob([new Uint8Array(bytes)]), '../upload.jpg');
      for (const [name, value] of Object.entries({
        parentType: 'entry',
        parentId,
        kind: 'receipt',
        ...fields,
      }))
        form.append(name, value);
      return http.post('/attachments', form);
    },
  };
}

/** Creates an organisation with a supervisor, an operator and the asset TRK-014. It skips the mailed codes for speed. */
export async function createFleet({ url, db }: Pick<TestServer, 'url' | 'db'>) {
  const founder = await admitFounder(db, buildEmailAddress(), {
    name: 'Test Haulage',
    displayName: 'Yard Supervisor',
    timeZone: 'UTC',
  });
  const supervisor = connectMember(url, await openSession(db, founder));

  async function addMember(displayName: string, role: 'operator' | 'supervisor' = 'operator') {
    const { inviteCode } = supervisor.session.organisation;
    const user = await admitMember(db, buildEmailAddress(), { displayName, inviteCode });
    if (role === 'supervisor') await supervisor.updateUser(user.id, { role });
    return connectMember(url, await openSession(db, { ...user, role }));
  }

  return {
    supervisor,
    operator: await addMember('Day Driver'),
    asset: await supervisor.createAsset(),
    addMember,
  };
}
