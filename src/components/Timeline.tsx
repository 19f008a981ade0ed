import { View } from 'react-native';

import { formatMoment } from '../utils/dates';
import { AppText } from './AppText';
import type { StatusStyle } from './Badge';
import { CardList } from './Card';
import { IconDisc } from './Icon';

export interface TimelineItem extends StatusStyle {
  id: string | number;
  title: string;
  detail: string | null;
  timestamp: string;
}

export function Timeline({ items }: { items: TimelineItem[] }) {
  return (
    <CardList>
      {items.map(({ id, icon, tint, title, detail, timestamp }) => (
        <View key={id} className="flex-row gap-3 px-3.5 py-3">
          <IconDisc name={icon} tint={tint} />
          <View className="flex-1 gap-0.5">
            <AppText className="font-semibold">{title}</AppText>
            {Boolean(detail) && <AppText variant="secondary">{detail}</AppText>}
            <AppText variant="caption" tone="muted">
              {formatMoment(timestamp)}
            </AppText>
          </View>
        </View>
      ))}
    </CardList>
  );
}
