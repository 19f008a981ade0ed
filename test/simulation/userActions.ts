import { sortBy } from 'es-toolkit';

import { mayEditEntry, mayWorkOnAlert } from '../../domain/permissions';
import type { AttachedFile } from '../../src/db/attachments/files';
import type { EntryRow } from '../../src/db/entries/receive';
import { DELETED, type SimulatedUser } from './SimulatedUser';

const pickItem = <Item>(items: Item[], index: number): Item | undefined => items[index % items.length];

const isSupervisor = ({ member }: SimulatedUser) => member.session.user.role === 'supervisor';

async function listEntryDetails({ phone }: SimulatedUser) {
  const views = sortBy(await phone.repo.entries.list({}), [({ entry }) => entry.notes]);
  const details = await Promise.all(views.map(({ entry }) => phone.repo.entries.find(entry.id)));
  return details.filter((detail) => detail !== null);
}

/** Applies the conditions under which the detail screen offers Edit and Delete. */
async function pickEditableEntry(user: SimulatedUser, index: number) {
  const details = await listEntryDetails(user);
  return pickItem(
    details.filter(
      ({ entry, job }) =>
        mayEditEntry(user.member.session.user, entry) && !entry.deleted && job?.failure !== 'conflict',
    ),
    index,
  );
}

async function pickChangeableAlert({ phone, member }: SimulatedUser, index: number) {
  const views = await phone.repo.alerts.list({ unresolved: true });
  return pickItem(
    views.filter(
      ({ alert, state, withdrawn }) =>
        mayWorkOnAlert(member.session.user, alert) && !withdrawn && state !== 'failed',
    ),
    index,
  )?.alert;
}

async function saveNewEntry(user: SimulatedUser, assetIndex: number, photos: AttachedFile[]) {
  const { asset } = pickItem(await user.phone.repo.assets.list({}), assetIndex)!;
  const notes = user.createMarker();
  const id = await user.phone.saveEntry(asset.id, { notes }, photos);
  user.latestMarkers.set(id, notes);
  for (const photo of photos) user.addedPhotos.set(photo.id, id);
}

export async function saveEditForm(user: SimulatedUser, seen: EntryRow) {
  const notes = user.createMarker();
  await user.phone.editEntry(seen.id, { notes }, { seen });
  user.recordChange(seen, notes);
}

/** Each action picks its target by `index`, and does nothing if the app would offer no target. */
export const USER_ACTIONS = {
  createEntry: (user, index) => saveNewEntry(user, index, []),

  createEntryWithPhotos: async (user, index) =>
    saveNewEntry(user, index, [
      await user.phone.createPhoto('receipt'),
      await user.phone.createPhoto('meter'),
    ]),

  async editEntry(user, index) {
    const detail = await pickEditableEntry(user, index);
    if (detail) await saveEditForm(user, detail.entry);
  },

  async openEditForm(user, index) {
    user.openForm = (await pickEditableEntry(user, index))?.entry ?? null;
  },

  async deleteEntry(user, index) {
    const detail = await pickEditableEntry(user, index);
    if (!detail) return;
    await user.phone.repo.entries.delete(detail.entry.id, detail.entry);
    user.recordChange(detail.entry, DELETED);
  },

  async attachPhoto(user, index) {
    const detail = await pickEditableEntry(user, index);
    if (!detail) return;
    const photo = await user.phone.createPhoto('document');
    await user.phone.editEntry(detail.entry.id, {}, { seen: detail.entry, added: [photo] });
    user.addedPhotos.set(photo.id, detail.entry.id);
  },

  async removePhoto(user, index) {
    const photo = (await pickEditableEntry(user, index))?.attachments[0];
    if (!photo) return;
    await user.phone.repo.attachments.remove(photo.id);
    user.removedPhotos.set(photo.id, photo.parentId);
  },

  async reapplyConflict(user, index) {
    const conflicts = (await listEntryDetails(user)).filter(({ job }) => job?.failure === 'conflict');
    const entry = pickItem(conflicts, index)?.entry;
    if (!entry) return;
    await user.phone.repo.entries.reapply(entry.id, entry.version);
    user.recordChange(entry, user.latestMarkers.get(entry.id)!);
  },

  retryFailed: (user) => user.phone.repo.queue.retryFailed(),

  async addAsset(user, index) {
    const code = `GEN-${index % 2}`;
    if (isSupervisor(user) && !(await user.phone.repo.assets.findByCode(code)))
      await user.phone.addAsset({ code });
  },

  async assignAlert(user, index) {
    const alert = await pickChangeableAlert(user, index);
    if (!alert || !isSupervisor(user)) return;
    const assignee = pickItem(await user.phone.repo.people.list(), index)!;
    const actionId = await user.phone.queueAlertAction(alert.id, {
      type: 'assign',
      assigneeId: assignee.id,
      note: user.createMarker(),
    });
    user.alertActions.set(actionId, alert.id);
  },

  async changeAlertStatus(user, index) {
    const alert = await pickChangeableAlert(user, index);
    if (!alert) return;
    const status = index === 0 ? 'resolved' : 'in_progress';
    const actionId = await user.phone.queueAlertAction(alert.id, {
      type: 'status',
      status,
      note: user.createMarker(),
    });
    user.alertActions.set(actionId, alert.id);
  },
} satisfies Record<string, (user: SimulatedUser, index: number) => Promise<unknown>>;

export type UserAction = keyof typeof USER_ACTIONS;
