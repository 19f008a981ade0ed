import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isTracked } from '../../../domain/asset';
import { AssetSummary } from '../../components/assets/AssetSummary';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { RecordLoader } from '../../components/RecordLoader';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { JobFailureBanner } from '../../components/sync/JobFailureBanner';
import { SyncStateBadge } from '../../components/sync/SyncStateBadge';
import type { AssetView } from '../../db/assets/queries';
import { useAsset } from '../../hooks/useAssets';
import { useIsSupervisor } from '../../hooks/usePeople';
import type { StackProps } from '../../navigation/types';
import { useOpenRefuel } from '../../navigation/useOpenRefuel';
import { AssetActivity } from './AssetActivity';
import { AssetAdminMenu } from './AssetAdminMenu';
import { AssetStatistics } from './AssetStatistics';
import { AssetTelemetry } from './AssetTelemetry';

function AssetContent({ asset, job, latest }: AssetView) {
  const { t } = useTranslation();
  const isSupervisor = useIsSupervisor();
  const openRefuel = useOpenRefuel();
  return (
    <>
      <ScreenBody tabIndex={0}>
        {job?.state === 'failed' && <JobFailureBanner job={job} title={t('assets.notSent')} />}
        {asset.archived && (
          <Banner
            icon="archive"
            tint="amber"
            title={t('assets.isArchived', { code: asset.code })}
            message={t('assets.archivedHint')}
          />
        )}
        <Card>
          <View className="flex-row items-center gap-3">
            <AssetSummary asset={asset} />
            {job && <SyncStateBadge state={job.state} />}
          </View>
          {isSupervisor && isTracked(asset) && <AssetTelemetry telemetry={latest} />}
        </Card>
        <AssetStatistics asset={asset} />
        <AssetActivity assetId={asset.id} />
        {isSupervisor && <AssetAdminMenu asset={asset} />}
      </ScreenBody>
      {!asset.archived && (
        <ScreenFooter>
          <Button
            icon="gas-pump"
            label={t('refuel.new')}
            onPress={() => openRefuel(asset)}
            className="grow"
          />
        </ScreenFooter>
      )}
    </>
  );
}

export function AssetDetailScreen({ navigation, route }: StackProps<'AssetDetail'>) {
  const { t } = useTranslation();
  const query = useAsset(route.params.id);
  const canEdit = useIsSupervisor() && Boolean(query.data);
  const editButton = (
    <Button
      variant="text"
      icon="pen"
      label={t('common.edit')}
      onPress={() => navigation.navigate('EditAsset', route.params)}
    />
  );
  return (
    <Screen title={t('entries.fields.assetId')} headerAction={canEdit && editButton}>
      <RecordLoader query={query}>{(view) => <AssetContent {...view} />}</RecordLoader>
    </Screen>
  );
}
