import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { isSupervisor } from '../../../domain/permissions';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { ProfileHeader } from '../../components/people/ProfileHeader';
import { Screen, ScreenBody } from '../../components/Screen';
import { useOrganisation, useShareInvite } from '../../hooks/useOrganisation';
import { useMe } from '../../hooks/usePeople';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { StackProps } from '../../navigation/types';
import { THEMES, useSettings } from '../../store/settings';
import { PreferenceRow } from './PreferenceRow';
import { SignOutButton } from './SignOutButton';

const PHOTO_QUALITY_OPTIONS = ['standard', 'small'] as const;

export function SettingsScreen({ navigation }: StackProps<'Settings'>) {
  const { t } = useTranslation();
  const { session } = useWorkspace();
  const me = useMe();
  const organisation = useOrganisation();
  const shareInvite = useShareInvite();
  const { theme, photoQuality } = useSettings();
  const canManage = isSupervisor(me);
  const renameProfile = () =>
    navigation.navigate('Rename', { target: 'profile', currentName: me.displayName });
  const renameOrganisation = () =>
    navigation.navigate('Rename', { target: 'organisation', currentName: organisation.name });

  return (
    <Screen title={t('settings.title')}>
      <ScreenBody>
        <ProfileHeader user={{ ...me, contact: session.contact }} />
        <MenuGroup title={t('settings.profile.title')}>
          <MenuRow
            icon="pen"
            label={t('settings.profile.name')}
            description={me.displayName}
            onPress={renameProfile}
          />
        </MenuGroup>
        <MenuGroup title={t('settings.organisation.title')}>
          <MenuRow
            icon="building"
            label={t('settings.organisation.name')}
            description={organisation.name}
            onPress={canManage ? renameOrganisation : undefined}
          />
          {canManage && (
            <MenuRow
              icon="users"
              label={t('people.title')}
              description={t('settings.peopleHint')}
              onPress={() => navigation.navigate('People')}
            />
          )}
          {canManage && (
            <MenuRow
              icon="share-alt"
              label={t('settings.shareInvite')}
              description={organisation.inviteCode}
              onPress={shareInvite}
            />
          )}
          {canManage && (
            <MenuRow
              icon="satellite-dish"
              label={t('trackers.key')}
              description={t('settings.trackersHint')}
              onPress={() => navigation.navigate('Trackers')}
            />
          )}
        </MenuGroup>
        <MenuGroup title={t('settings.app')}>
          <PreferenceRow
            icon="camera"
            title={t('settings.photoQuality')}
            options={PHOTO_QUALITY_OPTIONS.map((value) => ({
              value,
              ...t(`settings.qualities.${value}`, { returnObjects: true }),
            }))}
            value={photoQuality}
            onChange={(value) => useSettings.setState({ photoQuality: value })}
          />
          <PreferenceRow
            icon="adjust"
            title={t('settings.theme')}
            options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            value={theme}
            onChange={(value) => useSettings.setState({ theme: value })}
          />
          <MenuRow
            icon="info"
            tint="muted"
            label={t('settings.version')}
            description={Constants.expoConfig?.version}
          />
        </MenuGroup>
        <SignOutButton />
      </ScreenBody>
    </Screen>
  );
}
