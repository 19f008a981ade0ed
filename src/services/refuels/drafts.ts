import { isEqual, pick } from 'es-toolkit';

import type { Asset } from '../../../domain/asset';
import { contentOf, type EntryContent } from '../../../domain/entry';
import { MINUTE } from '../../../domain/limits';
import { formatTypedNumber } from '../../../domain/typedNumber';
import type { AttachedFile } from '../../db/attachments/files';
import type { RefuelDraft } from '../../db/entries/draft';

const DRAFT_MAX_AGE = 30 * MINUTE;

const EMPTY_INPUT = {
  litres: '',
  reading: '',
  isFullTank: false,
  isBowser: false,
  meterNotWorking: false,
  notes: '',
  occurredAt: null,
  added: [],
  removedIds: [],
} satisfies Partial<RefuelDraft>;

const INPUT_FIELDS = Object.keys(EMPTY_INPUT) as (keyof typeof EMPTY_INPUT)[];

export function createNewDraft(id: string, asset: Pick<Asset, 'id' | 'meterUnit'>): RefuelDraft {
  const openedAt = new Date().toISOString();
  return {
    ...EMPTY_INPUT,
    id,
    assetId: asset.id,
    meterUnit: asset.meterUnit,
    seen: null,
    position: null,
    openedAt,
  };
}

export function createEditDraft(id: string, entry: EntryContent, decimalMark: string): RefuelDraft {
  const { lat, lng, litres, meterReading, ...copiedFields } = contentOf(entry);
  return {
    ...EMPTY_INPUT,
    ...copiedFields,
    id,
    seen: contentOf(entry),
    litres: formatTypedNumber(litres, decimalMark),
    reading: formatTypedNumber(meterReading, decimalMark),
    position: lat === null || lng === null ? null : { lat, lng },
    openedAt: new Date().toISOString(),
  };
}

export function hasUnsavedInput(draft: RefuelDraft, decimalMark: string) {
  const initialInput = draft.seen
    ? pick(createEditDraft(draft.id, draft.seen, decimalMark), INPUT_FIELDS)
    : EMPTY_INPUT;
  return !isEqual(pick(draft, INPUT_FIELDS), initialInput);
}

/** The entry's attachments as they will be once `draft` is saved. */
export function listDraftFiles(draft: RefuelDraft, savedFiles: AttachedFile[]) {
  return [...savedFiles.filter((file) => !draft.removedIds.includes(file.id)), ...draft.added];
}

export function removeDraftFile(draft: RefuelDraft, fileId: string): RefuelDraft {
  const isUnsaved = draft.added.some((file) => file.id === fileId);
  return isUnsaved
    ? { ...draft, added: draft.added.filter((file) => file.id !== fileId) }
    : { ...draft, removedIds: [...draft.removedIds, fileId] };
}

/** A receipt or meter photo replaces the current photo of its kind. Documents accumulate. */
export function addDraftFile(
  draft: RefuelDraft,
  savedFiles: AttachedFile[],
  file: AttachedFile,
): RefuelDraft {
  const hasSlot = file.kind === 'receipt' || file.kind === 'meter';
  const replacedFile =
    hasSlot && listDraftFiles(draft, savedFiles).findLast(({ kind }) => kind === file.kind);
  const baseDraft = replacedFile ? removeDraftFile(draft, replacedFile.id) : draft;
  return { ...baseDraft, added: [...baseDraft.added, file] };
}

/** Pins `occurredAt` to `openedAt` if the input is older than `DRAFT_MAX_AGE`, because "now" would misdate it. */
export function restoreDraft(draft: RefuelDraft, decimalMark: string, now = Date.now()): RefuelDraft {
  if (!hasUnsavedInput(draft, decimalMark))
    return { ...draft, openedAt: new Date(now).toISOString(), position: draft.seen && draft.position };
  const isStale = now - Date.parse(draft.openedAt) > DRAFT_MAX_AGE;
  return isStale ? { ...draft, occurredAt: draft.occurredAt ?? draft.openedAt } : draft;
}
