import { noop } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { ListItem } from '../../components/ListItem';
import { RoleBadge } from '../../components/people/RoleBadge';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/Section';
import { usePeople, usePeopleDetails } from '../../hooks/usePeople';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { StackProps } from '../../navigation/types';
import { describeLastSync } from './describeLastSync';
import { InviteCard } from './InviteCard';

export function PeopleScreen({ navigation }: StackProps<'People'>) {
  const { t } = useTranslation();
  const { data, error, refetch } = usePeople();
  const details = usePeopleDetails();
  const refreshControl = useRefreshControl(details.refetch);
  return (
    <Screen title={t('people.title')}>
      <RecordList
        list={{ name: 'people', data, error, refetch, showMore: noop }}
        keyExtractor={(person) => person.id}
        renderItem={({ item: person }) => (
          <ListItem onPress={() => navigation.navigate('Person', { id: person.id })}>
            <Avatar name={person.displayName} />
            <View className="flex-1 gap-0.5">
              <View className="flex-row flex-wrap items-center justify-between gap-1">
                <AppText variant="strong" className="max-w-full">
                  {person.displayName}
                </AppText>
                <RoleBadge user={person} />
              </View>
              <AppText variant="secondary" tone="muted">
                {describeLastSync(person)}
              </AppText>
            </View>
          </ListItem>
        )}
        header={
          <View className="gap-3 pt-4">
            {details.failing && (
              <Banner icon="unlink" tint="amber" {...t('people.notRefreshed', { returnObjects: true })} />
            )}
            <InviteCard />
            <SectionHeading title={t('people.team')} />
          </View>
        }
        emptyState={null}
        refreshControl={refreshControl}
      />
    </Screen>
  );
}
