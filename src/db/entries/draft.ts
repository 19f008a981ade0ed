import type { EntryContent } from '../../../domain/entry';
import type { Position } from '../../../domain/fields';
import type { AttachedFile } from '../attachments/files';

/** The refuel form as it stands, kept so that it comes back if the app is killed. */
export interface RefuelDraft extends Pick<
  EntryContent,
  'assetId' | 'meterUnit' | 'isFullTank' | 'isBowser' | 'meterNotWorking' | 'notes'
> {
  /** Made when the form opens, so that saving twice makes one entry. */
  id: string;
  /** The entry as it was when the form opened, or null for a new one. */
  seen: EntryContent | null;
  litres: string;
  reading: string;
  /** Null stands for the moment of saving. */
  occurredAt: string | null;
  openedAt: string;
  position: Position | null;
  added: AttachedFile[];
  removedIds: string[];
}
