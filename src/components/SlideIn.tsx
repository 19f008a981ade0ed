import { useEffect, useState, type PropsWithChildren } from 'react';
import { Animated } from 'react-native';

const DURATION_MS = 180;

/** Animates its children from a vertical offset of `offsetY` dp to their layout position on mount. */
export function SlideIn({ offsetY, children }: PropsWithChildren<{ offsetY: number }>) {
  const [translateY] = useState(() => new Animated.Value(offsetY));
  useEffect(() => {
    Animated.timing(translateY, { toValue: 0, duration: DURATION_MS, useNativeDriver: true }).start();
  }, [translateY]);
  return <Animated.View style={{ flexShrink: 1, transform: [{ translateY }] }}>{children}</Animated.View>;
}
