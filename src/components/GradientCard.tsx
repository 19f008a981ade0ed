import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRADIENTS } from '../theme/palette';

interface GradientCardProps extends PropsWithChildren {
  gradient: keyof typeof GRADIENTS;
  className: string;
}

export function GradientCard({ gradient, className, children }: GradientCardProps) {
  const colors = GRADIENTS[gradient];
  return (
    <View
      className={`overflow-hidden ${className}`}
      style={{ backgroundColor: colors[1], boxShadow: `0 4px 14px ${colors[1]}55` }}
    >
      <LinearGradient colors={colors} start={[0, 0]} end={[1, 1]} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}
