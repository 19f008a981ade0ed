import { limitAsync, withTimeout } from 'es-toolkit';
import { create } from 'zustand';

import { MINUTE } from '../../domain/limits';
import type { Picture } from '../device/pickers';
import type { Stamp } from '../services/photos/prepare';

interface PhotoWork {
  /** Where the camera screen hands its picture. */
  onPicture: ((picture: Picture) => void) | null;
  /** What the stamping canvas is drawing. */
  drawing: { stamp: Stamp; settle: (uri: Promise<string>) => void } | null;
}

export const usePhotoWork = create<PhotoWork>(() => ({ onPicture: null, drawing: null }));

const onCanvas = (stamp: Stamp) =>
  new Promise<string>((settle) => usePhotoWork.setState({ drawing: { stamp, settle } }));

/** One at a time, and never for ever: Save waits for this. */
export const drawStamp = limitAsync(
  (stamp: Stamp) =>
    withTimeout(() => onCanvas(stamp), MINUTE).finally(() => usePhotoWork.setState({ drawing: null })),
  1,
);
