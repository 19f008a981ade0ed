import { View } from 'react-native';

import { AppText } from './AppText';

export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-1 px-4 py-3">
      <AppText variant="secondary" tone="muted">
        {label}
      </AppText>
      <AppText selectable className="max-w-full font-semibold">
        {value}
      </AppText>
    </View>
  );
}
