import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import logo from '../../../assets/logo.png';
import { AppText } from '../../components/AppText';
import { IconDisc } from '../../components/Icon';
import { Wordmark } from '../../components/Wordmark';

const LOGO_STYLE = { width: 88, height: 88, borderRadius: 22 };

const FEATURES = [
  { name: 'offline', icon: 'gas-pump' },
  { name: 'photos', icon: 'camera' },
  { name: 'alerts', icon: 'bell' },
] as const;

export function BrandHeader() {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center gap-2 py-4">
      <Image aria-hidden source={logo} style={LOGO_STYLE} />
      <Wordmark variant="hero" />
      <AppText tone="muted" className="text-center">
        {t('signIn.tagline')}
      </AppText>
      <View className="flex-row flex-wrap justify-center gap-x-6 gap-y-3 pt-5">
        {FEATURES.map(({ name, icon }) => (
          <View key={name} className="items-center gap-2">
            <IconDisc name={icon} size="medium" />
            <AppText variant="caption" tone="muted">
              {t(`signIn.features.${name}`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
