import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/Card';
import { MenuRow } from '../../components/Menu';
import { Section } from '../../components/Section';
import { useOrganisation } from '../../hooks/useOrganisation';

/** First steps for the supervisor of an empty organisation. */
export function SetupCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { inviteCode = '' } = useOrganisation();
  return (
    <Section title={t('home.setup.title')}>
      <CardList>
        <MenuRow
          icon="truck"
          label={t('home.setup.addAsset')}
          description={t('home.setup.addAssetHint')}
          onPress={() => navigation.navigate('NewAsset')}
        />
        <MenuRow
          icon="user-plus"
          label={t('home.setup.invite')}
          description={t('home.setup.inviteHint', { inviteCode })}
          onPress={() => navigation.navigate('People')}
        />
      </CardList>
    </Section>
  );
}
