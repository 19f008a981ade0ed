import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AssetSelectSheet } from '../../components/assets/AssetSelectSheet';
import { Chip, ChipRow } from '../../components/Chip';
import { FilterChip } from '../../components/FilterChip';
import type { EntryFilter } from '../../db/entries/queries';
import { SYNC_STATES } from '../../db/queue/types';
import { useAsset } from '../../hooks/useAssets';
import { useIsSupervisor, usePeople } from '../../hooks/usePeople';
import { DateRangeFilter } from './DateRangeFilter';

export function EntryFilters({
  filter,
  onChange,
}: {
  filter: EntryFilter;
  onChange: (filter: EntryFilter) => void;
}) {
  const { t } = useTranslation();
  const isSupervisor = useIsSupervisor();
  const people = usePeople().data ?? [];
  const selectedAsset = useAsset(filter.assetId).data?.asset;
  const [isAssetSheetOpen, setIsAssetSheetOpen] = useState(false);
  const updateFilter = (changes: EntryFilter) => onChange({ ...filter, ...changes });

  return (
    <>
      <ChipRow>
        <Chip
          role="radio"
          label={t('common.all')}
          isSelected={!filter.state}
          onPress={() => updateFilter({ state: undefined })}
        />
        {SYNC_STATES.map((state) => (
          <Chip
            key={state}
            role="radio"
            label={t(`states.${state}`)}
            isSelected={filter.state === state}
            onPress={() => updateFilter({ state })}
          />
        ))}
      </ChipRow>
      <ChipRow>
        <Chip
          icon="truck"
          label={selectedAsset?.code ?? t('entries.fields.assetId')}
          isSelected={Boolean(filter.assetId)}
          onPress={() => setIsAssetSheetOpen(true)}
        />
        <DateRangeFilter period={filter} onChange={updateFilter} />
        {isSupervisor && (
          <FilterChip
            title={t('entries.person')}
            icon="user"
            anyLabel={t('entries.everyone')}
            options={people.map(({ id, displayName }) => ({ value: id, label: displayName }))}
            value={filter.userId}
            onChange={(userId) => updateFilter({ userId })}
          />
        )}
      </ChipRow>
      {isAssetSheetOpen && (
        <AssetSelectSheet
          emptyLabel={t('assets.all')}
          value={filter.assetId}
          onChange={(assetId) => updateFilter({ assetId })}
          onClose={() => setIsAssetSheetOpen(false)}
        />
      )}
    </>
  );
}
