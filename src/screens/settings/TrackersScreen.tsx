import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField, type FormFieldProps } from '../../components/form/FormField';
import { Screen, ScreenBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ConnectionBanner } from '../../components/sync/ConnectionBanner';
import { useDevice } from '../../hooks/useDevice';
import { useReplaceTrackerKey } from '../../hooks/useOrganisation';
import { confirm, showError, showToast } from '../../store/prompts';

function CopyField({ value, ...fieldProps }: FormFieldProps & { value: string }) {
  const { t } = useTranslation();
  const copyValue = () => setStringAsync(value).then(() => showToast(t('common.copied')), showError);
  return (
    <FormField {...fieldProps}>
      <View className="flex-row items-center rounded-input border border-line bg-well pl-3">
        <AppText selectable variant="label" className="min-w-0 flex-1 py-2">
          {value}
        </AppText>
        <IconButton
          icon="copy"
          tone="amber"
          label={t('common.copy', { label: fieldProps.label })}
          onPress={copyValue}
        />
      </View>
    </FormField>
  );
}

export function TrackersScreen() {
  const { t } = useTranslation();
  const { serverUrl } = useDevice();
  const replaceKey = useReplaceTrackerKey();
  const telemetryUrl = `${serverUrl.replace(/\/$/, '')}/telemetry`;
  const confirmReplace = () =>
    confirm(t('trackers.confirmNewKey', { returnObjects: true }), replaceKey.mutate);
  return (
    <Screen title={t('trackers.title')}>
      <ScreenBody>
        <ConnectionBanner message={t('trackers.offline')} />
        <Section title={t('trackers.keyStep')}>
          <Card>
            <AppText>{t('trackers.keyHint')}</AppText>
            {replaceKey.data && (
              <CopyField
                label={t('trackers.key')}
                value={replaceKey.data.key}
                warning={t('trackers.shownOnce')}
              />
            )}
            <Button
              variant={replaceKey.data ? 'secondary' : 'primary'}
              icon="key"
              label={t('trackers.newKey')}
              onPress={confirmReplace}
              isLoading={replaceKey.isPending}
            />
          </Card>
        </Section>
        <Section title={t('trackers.addressStep')}>
          <Card>
            <AppText>{t('trackers.addressHint')}</AppText>
            <CopyField label={t('trackers.traccarAddress')} value={`${telemetryUrl}/traccar`} />
            <CopyField label={t('trackers.genericAddress')} value={telemetryUrl} />
          </Card>
        </Section>
        <Section title={t('trackers.assetStep')}>
          <Card>
            <AppText>{t('trackers.assetHint')}</AppText>
          </Card>
        </Section>
      </ScreenBody>
    </Screen>
  );
}
