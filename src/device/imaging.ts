import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export interface Size {
  width: number;
  height: number;
}

export interface Imaging {
  /** Writes any picture as an upright JPEG, at the size that `sizeFor` gives for its upright size. */
  toJpeg(uri: string, sizeFor: (upright: Size) => Size, quality: number): Promise<Size & { uri: string }>;
  /** Photographs a view at the screen's pixel ratio. */
  capture(view: View): Promise<string>;
}

export const imaging: Imaging = {
  async toJpeg(uri, sizeFor, quality) {
    const context = ImageManipulator.manipulate(uri);
    // The garbage collector cannot see how large these bitmaps are, so each is let go by hand.
    const held: { release(): void }[] = [context];
    try {
      const upright = await context.renderAsync();
      held.push(upright);
      const resized = await context.resize(sizeFor(upright)).renderAsync();
      held.push(resized);
      return await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    } finally {
      held.forEach((native) => native.release());
    }
  },
  // Without useRenderInContext, iOS gives a blank picture of a view that is larger than the screen.
  capture: (view) =>
    captureRef(view, { format: 'jpg', quality: 0.95, result: 'data-uri', useRenderInContext: true }),
};
