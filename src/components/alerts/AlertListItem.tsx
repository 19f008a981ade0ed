import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AlertView } from '../../db/alerts/queries';
import { formatMoment } from '../../utils/dates';
import { AppText } from '../AppText';
import { IconDisc } from '../Icon';
import { ListItem } from '../ListItem';
import { AlertStatusRow } from './AlertStatusRow';
import { ALERT_TYPE_STYLES } from './alertStyles';

export const AlertListItem = memo(function AlertListItem({ item }: { item: AlertView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { alert, asset, mine, state } = item;
  const { icon, tint } = ALERT_TYPE_STYLES[alert.type];
  const isResolved = alert.status === 'resolved';
  const isAssignedToMe = mine === 'assigned';
  return (
    <ListItem
      isHighlighted={state === 'failed' || (isAssignedToMe && !isResolved)}
      onPress={() => navigation.navigate('AlertDetail', { id: alert.id })}
      className="flex-row gap-3"
    >
      <IconDisc name={icon} tint={isResolved ? 'muted' : tint} />
      <View className="flex-1 gap-2">
        <View className="gap-0.5">
          <AppText variant="strong">{alert.title}</AppText>
          <AppText variant="secondary" tone="muted">
            {compact([asset?.code, t(`alerts.types.${alert.type}`), formatMoment(alert.createdAt)]).join(
              ' · ',
            )}
          </AppText>
        </View>
        {isAssignedToMe && (
          <View className="rounded-badge border border-line bg-well px-2.5 py-2">
            <AppText variant="secondary" numberOfLines={4}>
              {alert.assignNote}
            </AppText>
          </View>
        )}
        <AlertStatusRow alert={alert} state={state} />
      </View>
    </ListItem>
  );
});
