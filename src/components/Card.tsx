import { Children, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

const CARD_CLASS = 'rounded-card border border-line bg-surface';

export function Card({ className = '', ...viewProps }: ViewProps) {
  return <View className={`${CARD_CLASS} gap-3 p-4 ${className}`} {...viewProps} />;
}

/** A card with a divider between its children. */
export function CardList({ children }: PropsWithChildren) {
  return (
    <View className={`${CARD_CLASS} overflow-hidden`}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} className={index > 0 ? 'border-t border-line' : ''}>
          {child}
        </View>
      ))}
    </View>
  );
}
