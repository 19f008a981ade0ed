import { useTranslation } from 'react-i18next';

import type { PersonChange } from '../../../domain/account';
import { isSupervisor } from '../../../domain/permissions';
import { CardList } from '../../components/Card';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { ProfileHeader } from '../../components/people/ProfileHeader';
import { Screen, ScreenBody } from '../../components/Screen';
import { ConnectionBanner } from '../../components/sync/ConnectionBanner';
import { useChangePerson, usePeople } from '../../hooks/usePeople';
import type { StackProps } from '../../navigation/types';
import { confirm } from '../../store/prompts';
import { describeLastSync } from './describeLastSync';

const ACTIONS = {
  promote: { icon: 'user-shield', change: { role: 'supervisor' } },
  demote: { icon: 'user', change: { role: 'operator' } },
  deactivate: { icon: 'user-slash', change: { active: false } },
  reactivate: { icon: 'user-check', change: { active: true } },
} satisfies Record<string, { icon: string; change: PersonChange }>;

function AccessActionRow({ userId, action }: { userId: string; action: keyof typeof ACTIONS }) {
  const { t } = useTranslation();
  const changePerson = useChangePerson(userId);
  const { icon, change } = ACTIONS[action];
  const confirmation = t(`people.actions.${action}`, { returnObjects: true });
  const danger = action === 'deactivate';
  return (
    <MenuRow
      icon={icon}
      tint={danger ? 'red' : 'amber'}
      label={confirmation.action}
      isLoading={changePerson.isPending}
      onPress={() => confirm({ ...confirmation, danger }, () => changePerson.mutate(change))}
    />
  );
}

export function PersonScreen({ navigation, route }: StackProps<'Person'>) {
  const { t } = useTranslation();
  const userId = route.params.id;
  const person = usePeople().data?.find(({ id }) => id === userId);
  const openEntries = () => navigation.popTo('Tabs', { screen: 'Entries', params: { filter: { userId } } });
  return (
    <Screen title={t('entries.person')}>
      {person && (
        <ScreenBody>
          <ConnectionBanner message={t('common.changeNeedsConnection')} />
          <ProfileHeader user={person} />
          <CardList>
            <MenuRow icon="mobile-alt" label={t('people.phone')} description={describeLastSync(person)} />
            <MenuRow icon="list-ul" label={t('people.theirEntries')} onPress={openEntries} />
          </CardList>
          <MenuGroup title={t('people.access')}>
            {person.active && (
              <AccessActionRow userId={userId} action={isSupervisor(person) ? 'demote' : 'promote'} />
            )}
            <AccessActionRow userId={userId} action={person.active ? 'deactivate' : 'reactivate'} />
          </MenuGroup>
        </ScreenBody>
      )}
    </Screen>
  );
}
