import { mapValues } from 'es-toolkit';
import { vars } from 'nativewind';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { PALETTES } from './palette';
import { useTheme } from './useTheme';

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');

const VARIABLES = mapValues(PALETTES, (palette) =>
  vars(Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, channels(hex)]))),
);

/** Gives the colour tokens their values for everything inside it. */
export function ThemeRoot({ children }: PropsWithChildren) {
  return (
    <View className="flex-1" style={VARIABLES[useTheme().scheme]}>
      {children}
    </View>
  );
}
