import { useRef } from 'react';
import { Image, PixelRatio, Text, View } from 'react-native';

import { useDevice } from '../../hooks/useDevice';
import { usePhotoWork } from '../../store/photoWork';

const toDp = (pixels: number) => pixels / PixelRatio.get();

const waitForNextFrame = () => new Promise(requestAnimationFrame);

/**
 * Lays out the queued photo above its watermark band and captures the result.
 * Mount it behind the navigator: the view must be attached to the window, but must not be visible.
 */
export function WatermarkCanvas() {
  const { imaging } = useDevice();
  const request = usePhotoWork((state) => state.drawing);
  const canvasRef = useRef<View>(null);
  if (!request) return null;
  const { uri, lines, canvas, picture, band, fontSize } = request.stamp;

  async function captureCanvas() {
    // `onLoad` fires before the decoded image is drawn.
    await waitForNextFrame();
    await waitForNextFrame();
    if (!canvasRef.current) throw new Error(`WatermarkCanvas unmounted before capturing uri=${uri}`);
    return imaging.capture(canvasRef.current);
  }

  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 overflow-hidden">
      <View
        key={uri}
        ref={canvasRef}
        collapsable={false}
        className="bg-black"
        style={{ width: toDp(canvas.width), height: toDp(canvas.height) }}
      >
        <View className="flex-1 items-center justify-center">
          <Image
            source={{ uri }}
            fadeDuration={0}
            resizeMethod="scale"
            style={{ width: toDp(picture.width), height: toDp(picture.height) }}
            onLoad={() => request.settle(captureCanvas())}
            onError={() => request.settle(Promise.reject(new Error(`Image failed to load from uri=${uri}`)))}
          />
        </View>
        <View className="justify-center" style={{ height: toDp(band), paddingHorizontal: toDp(fontSize) }}>
          {lines.map((line) => (
            <Text
              key={line}
              allowFontScaling={false}
              style={{
                color: 'white',
                fontWeight: 'bold',
                fontSize: toDp(fontSize),
                lineHeight: toDp(fontSize * 1.3),
              }}
            >
              {line}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}
