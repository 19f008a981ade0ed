import { View } from 'react-native';

import { AppText } from './AppText';

function getInitials(name: string) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, isLarge }: { name: string; isLarge?: boolean }) {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full bg-primary ${isLarge ? 'h-18 w-18' : 'h-10 w-10'}`}
    >
      <AppText
        variant={isLarge ? 'display' : 'heading'}
        tone="coal"
        maxFontSizeMultiplier={1}
        numberOfLines={1}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}
