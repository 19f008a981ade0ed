import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { NoAssetsState } from '../../components/assets/NoAssetsState';
import { Button } from '../../components/Button';
import { RecordLoader } from '../../components/RecordLoader';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import type { StoredAsset } from '../../db/assets/queries';
import { useLabelAssets } from '../../hooks/useAssets';
import { useDevice } from '../../hooks/useDevice';
import type { StackProps } from '../../navigation/types';
import { labelSheet, qrSvg } from '../../services/exports/labels';
import { showError } from '../../store/prompts';

const MAX_PREVIEW_COUNT = 6;

function LabelPreview({ asset }: { asset: StoredAsset }) {
  const { t } = useTranslation();
  return (
    <View className="grow items-center rounded-card border border-line bg-white p-3">
      <View
        accessible
        role="img"
        aria-label={t('labels.qrCode', { code: asset.code })}
        className="aspect-square w-full max-w-60"
      >
        <SvgXml xml={qrSvg(asset.code)} width="100%" height="100%" />
      </View>
      <AppText variant="title" tone="coal" className="max-w-full text-center">
        {asset.code}
      </AppText>
      <AppText variant="secondary" tone="coal" numberOfLines={2} className="text-center">
        {asset.name}
      </AppText>
    </View>
  );
}

function LabelSheetPreview({ assets }: { assets: StoredAsset[] }) {
  const { t } = useTranslation();
  const { outlets } = useDevice();
  const printLabels = useMutation({
    mutationFn: () => outlets.printPage(labelSheet(assets)),
    onError: showError,
  });
  const shareLabels = useMutation({
    mutationFn: () => outlets.sharePage(labelSheet(assets)),
    onError: showError,
  });
  const hiddenCount = assets.length - MAX_PREVIEW_COUNT;
  return (
    <>
      <ScreenBody tabIndex={0}>
        <AppText tone="muted">{t('labels.hint', { count: assets.length })}</AppText>
        <View className="-m-1.5 flex-row flex-wrap">
          {assets.slice(0, MAX_PREVIEW_COUNT).map((asset) => (
            <View key={asset.id} className={`p-1.5 ${assets.length === 1 ? 'w-full' : 'w-1/2'}`}>
              <LabelPreview asset={asset} />
            </View>
          ))}
        </View>
        {hiddenCount > 0 && (
          <AppText variant="label" tone="muted" className="text-center">
            {t('labels.more', { hiddenCount })}
          </AppText>
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button
          variant="secondary"
          icon="share-alt"
          label={t('common.share')}
          onPress={shareLabels.mutate}
          isLoading={shareLabels.isPending}
          className="grow"
        />
        <Button
          icon="print"
          label={t('labels.print')}
          onPress={printLabels.mutate}
          isLoading={printLabels.isPending}
          className="grow"
        />
      </ScreenFooter>
    </>
  );
}

export function LabelsScreen({ navigation, route }: StackProps<'Labels'>) {
  const { t } = useTranslation();
  const assetId = route.params?.assetId;
  const emptyState = (
    <ScreenBody>
      <NoAssetsState search="" onAddAsset={() => navigation.replace('NewAsset')} />
    </ScreenBody>
  );
  return (
    <Screen title={t(assetId ? 'labels.one' : 'labels.all')}>
      <RecordLoader query={useLabelAssets(assetId)}>
        {(assets) => (assets.length > 0 ? <LabelSheetPreview assets={assets} /> : emptyState)}
      </RecordLoader>
    </Screen>
  );
}
