import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Touchable } from './Touchable';

interface ListItemProps extends PropsWithChildren {
  onPress: () => void;
  /** Draws the amber edge that marks a row requiring user action. */
  isHighlighted?: boolean;
  className?: string;
}

export function ListItem({
  onPress,
  isHighlighted,
  className = 'flex-row items-center gap-3',
  children,
}: ListItemProps) {
  return (
    <Touchable
      onPress={onPress}
      className={`overflow-hidden rounded-row border border-line bg-surface p-3.5 ${className}`}
    >
      {isHighlighted && <View className="absolute inset-y-0 left-0 w-[3px] bg-primary" />}
      {children}
    </Touchable>
  );
}
