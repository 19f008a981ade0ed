import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useOrganisation, useReplaceInviteCode, useShareInvite } from '../../hooks/useOrganisation';
import { confirm } from '../../store/prompts';

export function InviteCard() {
  const { t } = useTranslation();
  const { inviteCode } = useOrganisation();
  const shareInvite = useShareInvite();
  const replaceInviteCode = useReplaceInviteCode();
  const confirmReplace = () =>
    confirm(t('people.confirmReplaceInvite', { returnObjects: true }), replaceInviteCode.mutate);
  return (
    <Card>
      <View className="items-center gap-1">
        <AppText variant="overline" tone="muted">
          {t('people.inviteCode')}
        </AppText>
        <AppText selectable variant="display" tone="amber" className="tracking-widest">
          {inviteCode}
        </AppText>
        <AppText variant="secondary" tone="muted" className="text-center">
          {t('people.inviteHint')}
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="secondary"
          icon="redo"
          label={t('common.replace')}
          onPress={confirmReplace}
          isLoading={replaceInviteCode.isPending}
          className="grow"
        />
        <Button icon="share-alt" label={t('common.share')} onPress={shareInvite} className="grow" />
      </View>
    </Card>
  );
}
