import { eq } from 'drizzle-orm';
import { compact, difference, sortBy, sumBy, uniq } from 'es-toolkit';
import { expect } from 'vitest';

import { contentOf } from '../../domain/entry';
import { alertEvents, assets, attachments, entries, entryRevisions } from '../../server/db/schema';
import type { TestServer } from '../support/server';
import { DELETED, getMarker, type SimulatedUser } from './SimulatedUser';

type ServerState = Awaited<ReturnType<typeof readServerState>>;

/** Reads the tables directly, so that a defect in the change feed cannot hide itself. */
export async function readServerState({ db }: TestServer, orgId: string) {
  const revisionRows = await db.select().from(entryRevisions).where(eq(entryRevisions.orgId, orgId));
  return {
    revisions: revisionRows.map((revision) => ({ ...revision, marker: revision.content?.notes ?? DELETED })),
    entries: await db.select().from(entries).where(eq(entries.orgId, orgId)),
    assets: await db.select().from(assets).where(eq(assets.orgId, orgId)),
    attachments: await db.select().from(attachments).where(eq(attachments.orgId, orgId)),
    alertEvents: await db.select().from(alertEvents).where(eq(alertEvents.orgId, orgId)),
  };
}

const listSortedIds = (records: { id: string }[]) => records.map(({ id }) => id).sort();

const listLivePhotoIds = (state: ServerState, entryId: string) =>
  listSortedIds(
    state.attachments.filter(({ parentId, shared, removed }) => parentId === entryId && shared && !removed),
  );

function assertNothingDuplicated(state: ServerState) {
  const markers = [
    ...state.revisions.map(({ marker }) => marker),
    ...compact(state.alertEvents.map(({ note }) => note)),
  ];
  const uniqueMarkers = markers.filter((marker) => marker !== DELETED);
  expect(uniqueMarkers, 'markers stored on the server').toEqual(uniq(uniqueMarkers));
}

function assertNothingOverwrittenUnseen(state: ServerState, user: SimulatedUser) {
  for (const { entryId, version, authorId } of state.revisions) {
    const previous = state.revisions.find(
      (revision) => revision.entryId === entryId && revision.version === version - 1,
    );
    if (authorId !== user.member.id || !previous || previous.authorId === authorId) continue;
    expect([...user.seenStates], `states seen before writing version=${version}`).toContain(
      `${entryId}/${previous.marker}`,
    );
  }
}

async function assertEntryChangesKept(state: ServerState, user: SimulatedUser) {
  for (const [entryId, marker] of user.latestMarkers) {
    const revisions = state.revisions.filter((revision) => revision.entryId === entryId);
    const serverMarkers = revisions.map((revision) => revision.marker);
    const job = (await user.phone.repo.entries.find(entryId))?.job;

    if (job) {
      const expectedWork = marker === DELETED ? { kind: 'deleteEntry' } : { body: { notes: marker } };
      expect(job, `job of marker=${marker}`).toMatchObject({
        state: 'failed',
        failure: 'conflict',
        work: expectedWork,
      });
      expect(
        revisions.some(({ authorId }) => authorId !== user.member.id),
        `conflict of marker=${marker} has another author`,
      ).toBe(true);
      if (marker !== DELETED)
        expect(serverMarkers, 'server markers of a failed change').not.toContain(marker);
    } else if (marker !== DELETED || revisions.length > 0) {
      expect(serverMarkers, 'server markers of a synced change').toContain(marker);
    }
  }
}

async function assertPhotoChangesKept(state: ServerState, user: SimulatedUser, allUsers: SimulatedUser[]) {
  for (const { entry } of await user.phone.repo.entries.list({ state: 'synced' })) {
    const livePhotoIds = listLivePhotoIds(state, entry.id);
    for (const [photoId, entryId] of user.addedPhotos) {
      const isRemoved = allUsers.some(({ removedPhotos }) => removedPhotos.has(photoId));
      if (entryId === entry.id && !isRemoved) expect(livePhotoIds, 'photos on the server').toContain(photoId);
    }
    for (const photoId of user.removedPhotos.keys())
      expect(livePhotoIds, 'photos on the server').not.toContain(photoId);
  }
}

async function assertAlertActionsKept(state: ServerState, user: SimulatedUser) {
  for (const [actionId, alertId] of user.alertActions) {
    const jobs = (await user.phone.repo.alerts.find(alertId))?.jobs ?? [];
    const isQueued = jobs.some(({ work }) => work.kind === 'actOnAlert' && work.actionId === actionId);
    expect(
      state.alertEvents.filter(({ id }) => id === actionId),
      `events of an action with isQueued=${isQueued}`,
    ).toHaveLength(isQueued ? 0 : 1);
    if (isQueued) expect(jobs[0].state).toBe('failed');
  }
}

async function assertPhoneMatchesServer(state: ServerState, { phone, member }: SimulatedUser) {
  const summarizeEntries = (rows: Omit<ServerState['entries'][number], 'orgId' | 'seq'>[]) =>
    sortBy(rows, ['id'])
      .filter((row) => !row.deleted)
      .map((row) => ({ ...contentOf(row), id: row.id, version: row.version, userId: row.userId }));
  const entryViews = await phone.repo.entries.list({});
  expect(summarizeEntries(entryViews.map(({ entry }) => entry)), 'entries on the phone').toEqual(
    summarizeEntries(state.entries),
  );

  for (const { entry } of entryViews.filter((view) => view.state === 'synced')) {
    expect(listSortedIds(await phone.repo.attachments.of(entry.id)), 'photos on the phone').toEqual(
      listLivePhotoIds(state, entry.id),
    );
  }

  const assetViews = await phone.repo.assets.list({});
  expect(listSortedIds(assetViews.map(({ asset }) => asset)), 'assets on the phone').toEqual(
    listSortedIds(state.assets),
  );

  const visibleAlerts = (await phone.repo.alerts.list({}))
    .filter(({ withdrawn }) => !withdrawn)
    .map(({ alert }) => alert);
  expect(sortBy(visibleAlerts, ['id']), 'alerts on the phone').toEqual(
    sortBy<{ id: string }>(await member.listAlerts(), ['id']),
  );
}

async function assertTotalMatchesServer(state: ServerState, { phone }: SimulatedUser) {
  const liveEntries = state.entries.filter((entry) => !entry.deleted);
  const expectedTotal = { count: liveEntries.length, litres: sumBy(liveEntries, (entry) => entry.litres) };
  expect(await phone.repo.entries.total({}), 'running total on the phone').toEqual(expectedTotal);
}

export async function assertInvariants(server: TestServer, users: SimulatedUser[]) {
  const state = await readServerState(server, users[0].member.session.user.orgId);
  assertNothingDuplicated(state);
  for (const user of users) {
    assertNothingOverwrittenUnseen(state, user);
    await assertEntryChangesKept(state, user);
    await assertPhotoChangesKept(state, user, users);
    await assertAlertActionsKept(state, user);
    await assertPhoneMatchesServer(state, user);
    await assertTotalMatchesServer(state, user);
  }
}

async function listConflictMarkers(users: SimulatedUser[], entryId: string) {
  const details = await Promise.all(users.map((user) => user.phone.repo.entries.find(entryId)));
  const conflicts = compact(details.map((detail) => detail?.job)).filter((job) => job.failure === 'conflict');
  return conflicts.map(({ work }) => (work.kind === 'putEntry' ? work.body.notes : DELETED));
}

/** Each entry of `expectedState` is on the server again with its photos, or a user is shown it as a conflict. */
export async function assertStateRecovered(
  server: TestServer,
  users: SimulatedUser[],
  expectedState: ServerState,
) {
  const state = await readServerState(server, users[0].member.session.user.orgId);
  const removedPhotoIds = users.flatMap((user) => [...user.removedPhotos.keys()]);
  for (const expected of expectedState.entries) {
    const actual = state.entries.find(({ id }) => id === expected.id);
    const markers = [
      actual ? getMarker(actual) : DELETED,
      ...(await listConflictMarkers(users, expected.id)),
    ];
    expect(markers, 'markers after the restore').toContain(getMarker(expected));
    if (expected.deleted) continue;
    expect(actual?.userId, 'author after the restore').toBe(expected.userId);
    const localPhotos = await Promise.all(users.map((user) => user.phone.repo.attachments.of(expected.id)));
    // A photo can be queued behind a conflict.
    const queuedPhotoIds = listSortedIds(localPhotos.flat().filter((photo) => photo.addJobId !== null));
    expect([...listLivePhotoIds(state, expected.id), ...queuedPhotoIds], 'photos after the restore').toEqual(
      expect.arrayContaining(difference(listLivePhotoIds(expectedState, expected.id), removedPhotoIds)),
    );
  }
  for (const user of users) await assertPhoneMatchesServer(state, user);
}
