import { qrSvg } from '../../../src/services/exports/labels';
import { writeCameraVideo } from './cameraVideo';
import { CAMERA_VIDEO_PATH } from './chromium';

export default function prepareFakeCamera() {
  return writeCameraVideo(CAMERA_VIDEO_PATH, Buffer.from(qrSvg('TRK-014')));
}
