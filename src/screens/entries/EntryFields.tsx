import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MINUTE } from '../../../domain/limits';
import { AppText } from '../../components/AppText';
import { CardList } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { MenuRow } from '../../components/Menu';
import { SyncStateBadge } from '../../components/sync/SyncStateBadge';
import type { EntryDetail } from '../../db/entries/queries';
import { formatMoment } from '../../utils/dates';
import { formatLitres } from '../../utils/numbers';
import { DISPLAY_FIELDS, formatEntryField } from './formatEntryField';

const ROW_FIELDS = DISPLAY_FIELDS.filter((field) => field !== 'litres');

export function EntryFields({ detail }: { detail: EntryDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entry, asset, author, state } = detail;
  const isBackdated = Math.abs(Date.parse(entry.loggedAt) - Date.parse(entry.occurredAt)) >= MINUTE;
  return (
    <>
      <CardList>
        <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 py-3">
          <AppText variant="hero" tone="amber">
            {formatLitres(entry.litres)}
          </AppText>
          <SyncStateBadge state={state} />
        </View>
        {asset && (
          <MenuRow
            icon="truck"
            label={asset.code}
            description={asset.name}
            onPress={() => navigation.navigate('AssetDetail', { id: entry.assetId })}
          />
        )}
      </CardList>
      <CardList>
        {ROW_FIELDS.map((field) => (
          <DetailRow
            key={field}
            label={t(`entries.fields.${field}`)}
            value={formatEntryField(entry, field)}
          />
        ))}
        <DetailRow label={t('entries.loggedBy')} value={author ?? t('people.someone')} />
        {isBackdated && <DetailRow label={t('entries.loggedAt')} value={formatMoment(entry.loggedAt)} />}
      </CardList>
    </>
  );
}
