import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { Tint } from '../theme/tones';
import { AppText } from './AppText';
import { CardList } from './Card';
import { Icon, IconDisc } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

export function MenuGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-2 pt-2">
      <AppText role="heading" variant="overline" tone="muted" className="px-1">
        {title}
      </AppText>
      <CardList>{children}</CardList>
    </View>
  );
}

interface MenuRowProps {
  icon: string;
  tint?: Tint;
  label: string;
  description?: string;
  /** Without `onPress` the row is read-only. */
  onPress?: () => unknown;
  isLoading?: boolean;
}

const ROW_CLASS = 'flex-row items-center gap-3 px-3.5 py-2.5';

export function MenuRow({ icon, tint, label, description, onPress, isLoading }: MenuRowProps) {
  const content = (
    <>
      <IconDisc name={icon} tint={tint} />
      <View className="flex-1">
        <AppText tone={tint === 'red' ? 'red' : 'ink'} className="font-semibold">
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="secondary" tone="muted">
            {description}
          </AppText>
        )}
      </View>
    </>
  );
  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Touchable disabled={isLoading} onPress={() => onPress()} className={ROW_CLASS}>
      {content}
      {isLoading ? <Spinner /> : <Icon name="chevron-right" size={12} />}
    </Touchable>
  );
}
