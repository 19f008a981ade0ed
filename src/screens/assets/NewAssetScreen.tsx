import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { tidyAssetCode, type AssetInput } from '../../../domain/asset';
import { Screen } from '../../components/Screen';
import type { StackProps } from '../../navigation/types';
import { useOpenRefuel } from '../../navigation/useOpenRefuel';
import { AssetForm } from './AssetForm';

const ASSET_DEFAULTS = {
  version: 0,
  name: '',
  meterUnit: 'km',
  hasFuelSensor: false,
  hasGps: false,
} as const;

export function NewAssetScreen({ navigation, route }: StackProps<'NewAsset'>) {
  const { t } = useTranslation();
  const [id] = useState(randomUUID);
  const openRefuel = useOpenRefuel('replace');
  const code = tidyAssetCode(route.params?.code ?? '').replace(/\s+/g, '-');

  function handleSaved({ meterUnit }: AssetInput) {
    if (route.params?.opensRefuel) openRefuel({ id, meterUnit });
    else navigation.replace('AssetDetail', { id });
  }

  return (
    <Screen title={t('assets.new')}>
      <AssetForm asset={{ ...ASSET_DEFAULTS, id, code }} onSaved={handleSaved} />
    </Screen>
  );
}
