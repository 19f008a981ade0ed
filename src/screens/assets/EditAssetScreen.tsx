import { useTranslation } from 'react-i18next';

import { RecordLoader } from '../../components/RecordLoader';
import { Screen } from '../../components/Screen';
import { useAsset } from '../../hooks/useAssets';
import type { StackProps } from '../../navigation/types';
import { AssetForm } from './AssetForm';

export function EditAssetScreen({ navigation, route }: StackProps<'EditAsset'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('assets.edit')}>
      <RecordLoader query={useAsset(route.params.id)}>
        {({ asset }) => <AssetForm asset={asset} onSaved={() => navigation.goBack()} />}
      </RecordLoader>
    </Screen>
  );
}
