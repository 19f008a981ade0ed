import { useTranslation } from 'react-i18next';

import type { EntryEdit } from '../../../domain/entry';
import { Section } from '../../components/Section';
import { Timeline, type TimelineItem } from '../../components/Timeline';
import type { EntryDetail } from '../../db/entries/queries';
import { useNameOf } from '../../hooks/usePeople';
import { DISPLAY_FIELDS, formatEntryField } from './formatEntryField';

const ACTION_ICONS = { edited: 'pen', deleted: 'trash', restored: 'undo' };

export function EditHistory({ entry }: Pick<EntryDetail, 'entry'>) {
  const { t } = useTranslation();
  const getName = useNameOf();
  if (entry.edits.length === 0) return null;

  function describeChanges({ from, to }: EntryEdit) {
    const lines = DISPLAY_FIELDS.flatMap((field) => {
      const oldValue = formatEntryField({ ...entry, ...from }, field);
      const newValue = formatEntryField({ ...entry, ...to }, field);
      return oldValue === newValue ? [] : `${t(`entries.fields.${field}`)}: ${oldValue} → ${newValue}`;
    });
    if (to.assetId) lines.push(t('entries.assetChanged'));
    return lines.join('\n');
  }

  const items = entry.edits.map((edit): TimelineItem => ({
    id: edit.version,
    icon: ACTION_ICONS[edit.action],
    tint: 'blue',
    title: t(`entries.edits.${edit.action}`, { name: getName(edit.userId) }),
    detail: describeChanges(edit),
    timestamp: edit.at,
  }));
  return (
    <Section title={t('entries.changes')}>
      <Timeline items={items.reverse()} />
    </Section>
  );
}
