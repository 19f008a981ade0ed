import type { PropsWithChildren } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import backdropTile from '../../assets/backdrop.png';

const styles = StyleSheet.create({
  tile: { position: 'absolute', width: '100%', height: '100%', opacity: 0.055 },
});

export function Backdrop({ children }: PropsWithChildren) {
  return (
    <View className="flex-1 bg-background">
      <Image aria-hidden source={backdropTile} resizeMode="repeat" style={styles.tile} />
      {children}
    </View>
  );
}
