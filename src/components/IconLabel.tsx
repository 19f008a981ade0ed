import { View } from 'react-native';

import type { Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function IconLabel({ icon, label, tone = 'muted' }: { icon: string; label: string; tone?: Tone }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon name={icon} tone={tone} size={12} />
      <AppText variant="secondary" tone={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
