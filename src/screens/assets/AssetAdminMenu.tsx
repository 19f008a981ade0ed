import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { assetInputSchema } from '../../../domain/asset';
import { MenuGroup, MenuRow } from '../../components/Menu';
import type { StoredAsset } from '../../db/assets/queries';
import { saveAsset } from '../../hooks/useAssets';
import { useChange } from '../../hooks/useWorkspace';
import { confirm, showToast } from '../../store/prompts';

export function AssetAdminMenu({ asset }: { asset: StoredAsset }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = asset.archived ? 'restore' : 'archive';
  const toggleArchived = useChange(async (workspace) => {
    await saveAsset(workspace, asset, assetInputSchema.parse({ ...asset, archived: !asset.archived }));
    showToast(t(`assets.${action}.success`));
  });
  const confirmToggle = () =>
    confirm(t(`assets.${action}.confirm`, { returnObjects: true }), toggleArchived.mutate);

  return (
    <MenuGroup title={t('assets.views.manage')}>
      <MenuRow
        icon="qrcode"
        label={t('labels.one')}
        description={t('labels.oneHint')}
        onPress={() => navigation.navigate('Labels', { assetId: asset.id })}
      />
      <MenuRow
        icon="flag"
        label={t('alerts.raise')}
        onPress={() => navigation.navigate('RaiseAlert', { assetId: asset.id })}
      />
      <MenuRow
        icon={asset.archived ? 'undo' : 'archive'}
        label={t(`assets.${action}.label`)}
        description={t('common.needsConnection')}
        onPress={confirmToggle}
        isLoading={toggleArchived.isPending}
      />
    </MenuGroup>
  );
}
