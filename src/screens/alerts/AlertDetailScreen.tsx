import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mayWorkOnAlert } from '../../../domain/permissions';
import { AlertStatusRow } from '../../components/alerts/AlertStatusRow';
import { AppText } from '../../components/AppText';
import { AttachmentGrid } from '../../components/attachments/AttachmentGrid';
import { Banner } from '../../components/Banner';
import { Card, CardList } from '../../components/Card';
import { MenuRow } from '../../components/Menu';
import { RecordLoader } from '../../components/RecordLoader';
import { Screen, ScreenBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import type { AlertDetail } from '../../db/alerts/queries';
import { useAlert } from '../../hooks/useAlerts';
import { useMe } from '../../hooks/usePeople';
import type { StackProps } from '../../navigation/types';
import { AlertActions } from './AlertActions';
import { AlertHistory } from './AlertHistory';
import { AlertSummary } from './AlertSummary';
import { FailedActionBanner } from './FailedActionBanner';

function AlertContent({ detail }: { detail: AlertDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { alert, asset, state, jobs, attachments, withdrawn } = detail;
  const { entryId } = alert;
  const canChange = mayWorkOnAlert(useMe(), alert) && !withdrawn;
  const failedJob = jobs.find((job) => job.state === 'failed');
  return (
    <>
      <ScreenBody tabIndex={0}>
        {failedJob && (
          <FailedActionBanner
            job={failedJob}
            onDiscarded={withdrawn || alert.version === 0 ? navigation.goBack : undefined}
          />
        )}
        <Card>
          <AlertSummary alert={alert} asset={asset} />
          {alert.description !== '' && <AppText selectable>{alert.description}</AppText>}
          <AlertStatusRow alert={alert} state={state} />
        </Card>
        {alert.assignNote !== null && (
          <Banner icon="comment-alt" tint="amber" title={t('alerts.note')} message={alert.assignNote} />
        )}
        {(asset || entryId) && (
          <CardList>
            {asset && (
              <MenuRow
                icon="truck"
                label={asset.code}
                description={asset.name}
                onPress={() => navigation.navigate('AssetDetail', { id: asset.id })}
              />
            )}
            {entryId && (
              <MenuRow
                icon="receipt"
                label={t('alerts.openEntry')}
                onPress={() => navigation.navigate('EntryDetail', { id: entryId })}
              />
            )}
          </CardList>
        )}
        {attachments.length > 0 && (
          <Section title={t('photos.section')}>
            <AttachmentGrid files={attachments} canRemove={canChange} />
          </Section>
        )}
        <AlertHistory alert={alert} jobs={jobs} />
      </ScreenBody>
      {canChange && !failedJob && alert.status !== 'resolved' && <AlertActions alert={alert} />}
    </>
  );
}

export function AlertDetailScreen({ route }: StackProps<'AlertDetail'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('alerts.detailTitle')}>
      <RecordLoader query={useAlert(route.params.id)} notFoundMessage={t('alerts.notFound')}>
        {(detail) => <AlertContent detail={detail} />}
      </RecordLoader>
    </Screen>
  );
}
