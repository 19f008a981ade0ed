import { useState } from 'react';
import { Image, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;

/** Limits a translation so that the scaled content still covers a viewport of `viewportLength`. */
function clampOffset(offset: number, scale: number, viewportLength: number) {
  'worklet';
  const maxOffset = ((scale - 1) * viewportLength) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

export function ZoomableImage({ uri, label }: { uri: string; label: string }) {
  const [{ width, height }, setViewport] = useState({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Returns the transform at `requestedScale` that keeps the point under the fingers stationary. */
  const computeZoom = (requestedScale: number, focalX: number, focalY: number) => {
    'worklet';
    const current = transform.get();
    const scale = clamp(requestedScale, 1, MAX_SCALE);
    const ratio = scale / current.scale;
    return {
      scale,
      x: clampOffset((focalX - width / 2) * (1 - ratio) + current.x * ratio, scale, width),
      y: clampOffset((focalY - height / 2) * (1 - ratio) + current.y * ratio, scale, height),
    };
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(computeZoom(transform.get().scale * scaleChange, focalX, focalY));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set({
        scale,
        x: clampOffset(x + changeX, scale, width),
        y: clampOffset(y + changeY, scale, height),
      });
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      transform.set(withTiming(computeZoom(transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y)));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { flex: 1, transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      >
        <Animated.View style={animatedStyle}>
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="scale"
            className="flex-1"
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
