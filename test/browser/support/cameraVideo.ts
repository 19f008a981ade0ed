import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

/** Writes `image` as the MJPEG file that Chromium's fake camera plays in a loop. */
export async function writeCameraVideo(videoPath: string, image: Buffer) {
  const frame = await sharp(image)
    .resize(640, 480, { fit: 'contain', background: '#c9ccd2' })
    .jpeg()
    .toBuffer();
  await mkdir(path.dirname(videoPath), { recursive: true });
  await writeFile(videoPath, Buffer.concat([frame, frame]));
}
