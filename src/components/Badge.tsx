import { View } from 'react-native';

import { TINTS, type Tint } from '../theme/tones';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface StatusStyle {
  icon: string;
  tint: Tint;
}

export function Badge({ icon, tint, label }: StatusStyle & { label: string }) {
  const { background, tone } = TINTS[tint];
  return (
    <View className={`max-w-full flex-row items-center gap-1.5 rounded-badge px-2 py-1 ${background}`}>
      <Icon name={icon} tone={tone} size={11} />
      <AppText variant="badge" tone={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
