import path from 'node:path';
import { sync as findOnPath } from 'which';

export const CAMERA_VIDEO_PATH = path.resolve(__dirname, '../../../.data/camera.mjpeg');

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map((name) => findOnPath(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium not found on PATH: set CHROMIUM_PATH to its executable');
  return executablePath;
}

export function getLaunchOptions(cameraVideoPath = CAMERA_VIDEO_PATH) {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${cameraVideoPath}`,
    ],
  };
}
