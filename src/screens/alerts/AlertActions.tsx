import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Alert } from '../../../domain/alert';
import { isSupervisor } from '../../../domain/permissions';
import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/Screen';
import { useMe } from '../../hooks/usePeople';

export function AlertActions({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const isAssignee = alert.assigneeId === me.id;
  const params = { id: alert.id, seenVersion: alert.version };
  return (
    <ScreenFooter>
      {isAssignee && alert.status === 'open' && (
        <Button
          variant="secondary"
          icon="wrench"
          label={t('alerts.start')}
          onPress={() => navigation.navigate('AlertStatus', { ...params, status: 'in_progress' })}
          className="grow"
        />
      )}
      <Button
        variant={isAssignee ? 'primary' : 'secondary'}
        icon="check"
        label={t('alerts.resolve')}
        onPress={() => navigation.navigate('AlertStatus', { ...params, status: 'resolved' })}
        className="grow"
      />
      {isSupervisor(me) && (
        <Button
          variant={isAssignee ? 'secondary' : 'primary'}
          icon="user-plus"
          label={t(alert.assigneeId ? 'alerts.reassign' : 'alerts.assign')}
          onPress={() => navigation.navigate('AssignAlert', params)}
          className="grow"
        />
      )}
    </ScreenFooter>
  );
}
