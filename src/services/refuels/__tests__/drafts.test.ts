import { expect, test } from 'vitest';

import { DAY } from '../../../../domain/limits';
import { buildEntry } from '../../../../test/support/records';
import type { AttachedFile } from '../../../db/attachments/files';
import {
  addDraftFile,
  createEditDraft,
  createNewDraft,
  hasUnsavedInput,
  listDraftFiles,
  restoreDraft,
} from '../drafts';

const emptyDraft = createNewDraft('entry', { id: 'asset', meterUnit: 'km' });

const buildFile = (id: string, kind: AttachedFile['kind']) => ({ id, kind }) as AttachedFile;

test('an untouched edit form has no unsaved input', () => {
  expect(hasUnsavedInput(createEditDraft('entry', buildEntry('asset'), ','), ',')).toBe(false);
});

test('a draft restored a day later keeps the time at which it was opened', () => {
  expect(restoreDraft({ ...emptyDraft, litres: '40' }, '.', Date.now() + DAY).occurredAt).toBe(
    emptyDraft.openedAt,
  );
});

test('an empty draft restored a day later uses the current time and position', () => {
  const restoredDraft = restoreDraft({ ...emptyDraft, position: { lat: 1, lng: 2 } }, '.', Date.now() + DAY);
  expect(restoredDraft).toMatchObject({ occurredAt: null, position: null });
});

test('a new receipt photo replaces the saved one', () => {
  const savedFiles = [buildFile('old', 'receipt')];
  const draft = addDraftFile(emptyDraft, savedFiles, buildFile('new', 'receipt'));
  expect(listDraftFiles(draft, savedFiles)).toMatchObject([{ id: 'new' }]);
});

test('documents accumulate', () => {
  const savedFiles = [buildFile('old', 'document')];
  const draft = addDraftFile(emptyDraft, savedFiles, buildFile('new', 'document'));
  expect(listDraftFiles(draft, savedFiles)).toHaveLength(2);
});
