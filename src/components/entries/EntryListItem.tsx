import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EntryView } from '../../db/entries/queries';
import { formatMoment } from '../../utils/dates';
import { formatLitres, formatReading } from '../../utils/numbers';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { ListItem } from '../ListItem';
import { SyncStateBadge } from '../sync/SyncStateBadge';

interface EntryListItemProps {
  item: EntryView;
  showsAuthor: boolean;
}

export const EntryListItem = memo(function EntryListItem({ item, showsAuthor }: EntryListItemProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entry, asset, author, state } = item;
  return (
    <ListItem
      isHighlighted={state === 'failed'}
      onPress={() => navigation.navigate('EntryDetail', { id: entry.id })}
      className="gap-2"
    >
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <AppText variant="strong" className="max-w-full">
          {asset?.code}
        </AppText>
        <AppText variant="secondary" tone="muted" numberOfLines={1} className="min-w-10 flex-1">
          {showsAuthor ? author : asset?.name}
        </AppText>
        {entry.deleted && <Badge icon="trash" tint="muted" label={t('entries.deleted')} />}
        <SyncStateBadge state={state} />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="secondary" tone="muted" className="min-w-[34%]">
          {formatMoment(entry.occurredAt)}
        </AppText>
        <AppText variant="title" tone="amber">
          {formatLitres(entry.litres)}
        </AppText>
        <AppText
          variant="label"
          tone={entry.meterNotWorking ? 'muted' : 'ink'}
          className="min-w-[28%] text-right"
        >
          {entry.meterReading === null
            ? t('entries.noReading')
            : formatReading(entry.meterReading, entry.meterUnit)}
        </AppText>
      </View>
    </ListItem>
  );
});
