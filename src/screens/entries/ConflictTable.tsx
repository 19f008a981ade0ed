import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EntryContent } from '../../../domain/entry';
import { AppText, type AppTextProps } from '../../components/AppText';
import { CardList } from '../../components/Card';
import { IconLabel } from '../../components/IconLabel';
import { useAsset } from '../../hooks/useAssets';
import { DISPLAY_FIELDS, formatEntryField } from './formatEntryField';

interface ValuePair {
  serverValue: string | undefined;
  localValue: string | undefined;
}

function Columns({ serverValue, localValue, variant }: ValuePair & Pick<AppTextProps, 'variant'>) {
  return (
    <View className="flex-row gap-3">
      <AppText variant={variant} className="flex-1">
        {serverValue ?? '–'}
      </AppText>
      <AppText variant={variant} className="flex-1">
        {localValue ?? '–'}
      </AppText>
    </View>
  );
}

function ComparisonRow({ label, ...values }: ValuePair & { label: string }) {
  const { t } = useTranslation();
  const { serverValue, localValue } = values;
  const isDifferent = serverValue !== undefined && localValue !== undefined && serverValue !== localValue;
  return (
    <View className={`gap-1 px-4 py-2.5 ${isDifferent ? 'bg-primary/10' : ''}`}>
      {isDifferent ? (
        <IconLabel icon="not-equal" tone="amber" label={t('conflict.differs', { label })} />
      ) : (
        <AppText variant="secondary" tone="muted">
          {label}
        </AppText>
      )}
      <Columns {...values} variant={isDifferent ? 'strong' : 'body'} />
    </View>
  );
}

/** A null copy represents a deletion. */
export function ConflictTable({
  serverCopy,
  localCopy,
}: Record<'serverCopy' | 'localCopy', EntryContent | null>) {
  const { t } = useTranslation();
  const serverAsset = useAsset(serverCopy?.assetId).data?.asset;
  const localAsset = useAsset(localCopy?.assetId).data?.asset;
  const describeExistence = (copy: EntryContent | null) => t(copy ? 'conflict.kept' : 'entries.deleted');
  return (
    <CardList>
      <View className="bg-well px-4 py-3">
        <Columns
          variant="overline"
          serverValue={t('conflict.serverCopy')}
          localValue={t('conflict.localCopy')}
        />
      </View>
      {(!serverCopy || !localCopy) && (
        <ComparisonRow
          label={t('entries.detailTitle')}
          serverValue={describeExistence(serverCopy)}
          localValue={describeExistence(localCopy)}
        />
      )}
      <ComparisonRow
        label={t('entries.fields.assetId')}
        serverValue={serverAsset?.code}
        localValue={localAsset?.code}
      />
      {DISPLAY_FIELDS.map((field) => (
        <ComparisonRow
          key={field}
          label={t(`entries.fields.${field}`)}
          serverValue={serverCopy ? formatEntryField(serverCopy, field) : undefined}
          localValue={localCopy ? formatEntryField(localCopy, field) : undefined}
        />
      ))}
    </CardList>
  );
}
