import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { GradientCard } from '../../components/GradientCard';
import { IconDisc } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useOpenAlerts } from '../../hooks/useAlerts';

interface TileProps {
  gradient: 'amber' | 'slate';
  icon: string;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function Tile({ gradient, icon, title, subtitle, onPress }: TileProps) {
  const tone = gradient === 'amber' ? 'coal' : 'white';
  return (
    <Touchable onPress={onPress} className="flex-1">
      <GradientCard gradient={gradient} className="grow gap-3 rounded-tile p-3.5">
        <IconDisc name={icon} tint={tone} size="medium" />
        <View>
          <AppText variant="title" tone={tone}>
            {title}
          </AppText>
          <AppText variant="secondary" tone={tone}>
            {subtitle}
          </AppText>
        </View>
      </GradientCard>
    </Touchable>
  );
}

export function ActionTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const assignedCount = useOpenAlerts()?.assigned ?? 0;
  return (
    <View className="flex-row gap-3">
      <Tile
        gradient="amber"
        icon="gas-pump"
        title={t('refuel.new')}
        subtitle={t('home.newRefuelHint')}
        onPress={() => navigation.navigate('AssetPicker')}
      />
      <Tile
        gradient="slate"
        icon="bell"
        title={t('home.openAlerts', { count: assignedCount })}
        subtitle={t('alerts.sections.assigned')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Alerts', params: { screen: 'Mine' } })}
      />
    </View>
  );
}
