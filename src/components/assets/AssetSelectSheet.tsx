import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAssets } from '../../hooks/useAssets';
import { SearchField } from '../form/SearchField';
import { OptionSheet, type OptionSheetProps } from '../OptionSheet';

interface AssetSelectSheetProps extends Pick<
  OptionSheetProps<string | undefined>,
  'value' | 'onChange' | 'onClose'
> {
  /** Label of the option that selects no asset. */
  emptyLabel: string;
}

export function AssetSelectSheet({ emptyLabel, ...sheetProps }: AssetSelectSheetProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const { data = [], showMore } = useAssets({ search });
  const assetOptions = data.map(({ asset }) => ({
    value: asset.id,
    label: asset.code,
    description: asset.name,
  }));
  return (
    <OptionSheet
      title={t('entries.fields.assetId')}
      header={<SearchField value={search} onChange={setSearch} />}
      options={[{ value: undefined, label: emptyLabel }, ...assetOptions]}
      onEndReached={showMore}
      {...sheetProps}
    />
  );
}
