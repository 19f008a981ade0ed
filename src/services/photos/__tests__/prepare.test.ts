import '../../../i18n';

import { afterEach, expect, test, vi } from 'vitest';

import { MAX_FILE_BYTES } from '../../../../domain/attachment';
import { createMemoryFileStore } from '../../../../test/support/memoryFileStore';
import type { Size } from '../../../device/imaging';
import type { Picture } from '../../../device/pickers';
import { preparePdf, preparePhoto, type Stamp } from '../prepare';

/** The stand-in device represents an image as a data URI that holds only its size. */
const encodeImage = (size: Size) => `data:,${JSON.stringify(size)}`;
const decodeImage = (uri: string): Size => JSON.parse(uri.slice('data:,'.length));

const imaging = {
  async toJpeg(uri: string, getTargetSize: (size: Size) => Size) {
    const size = getTargetSize(decodeImage(uri));
    return { ...size, uri: encodeImage(size) };
  },
};

interface Options extends Partial<Picture> {
  size?: Size;
  pixelRatio?: number;
  quality?: 'standard' | 'small';
}

async function processPhoto({
  size = { width: 4032, height: 3024 },
  pixelRatio = 1,
  quality = 'standard',
  ...picture
}: Options) {
  const files = createMemoryFileStore();
  const draw = vi.fn(async ({ canvas }: Stamp) =>
    encodeImage({ width: canvas.width * pixelRatio, height: canvas.height * pixelRatio }),
  );
  const position = Promise.resolve({ lat: -23.7, lng: 133.88075 });
  await preparePhoto(
    { files, imaging, draw, quality },
    { uri: encodeImage(size), source: 'camera', ...picture },
    { id: 'photo', kind: 'receipt', assetCode: 'TRK-014', position },
  );
  return { stamp: draw.mock.calls[0][0], savedSize: JSON.parse(atob(await files.base64('photo.jpg'))) };
}

afterEach(() => vi.useRealTimers());

test('4032×3024 is saved as 2048×1536 at pixel ratio 3', async () => {
  expect((await processPhoto({ pixelRatio: 3 })).savedSize).toEqual({ width: 2048, height: 1536 });
});

test('the smaller quality limits the long edge to 1280', async () => {
  expect((await processPhoto({ quality: 'small' })).savedSize).toEqual({ width: 1280, height: 960 });
});

test('8000×6000 is downscaled before it is drawn', async () => {
  const { stamp } = await processPhoto({ size: { width: 8000, height: 6000 } });
  expect(decodeImage(stamp.uri)).toEqual({ width: 2048, height: 1536 });
});

test.each([
  { width: 640, height: 480 },
  { width: 300, height: 4000 },
  { width: 4000, height: 100 },
  { width: 1, height: 1 },
])('the watermark band does not overlap a $width×$height picture', async (size) => {
  const { picture, band, canvas } = (await processPhoto({ size })).stamp;
  expect(picture.height + band).toBeLessThanOrEqual(canvas.height);
});

test('a camera photo is stamped with the local time, asset code and position', async () => {
  vi.setSystemTime('2026-03-10T07:00:00+09:30');
  expect((await processPhoto({})).stamp.lines).toEqual([
    '2026-03-10 07:00   TRK-014',
    '-23.70000, 133.88075',
  ]);
});

test('a gallery photo is stamped with its EXIF time and "attached"', async () => {
  const { stamp } = await processPhoto({
    source: 'gallery',
    exif: { DateTimeOriginal: '2026:03:09 17:42:10' },
  });
  expect(stamp.lines).toEqual(['2026-03-09 17:42   TRK-014', '-23.70000, 133.88075   attached']);
});

test.each([null, {}, { DateTimeOriginal: '0000:00:00 00:00:00' }])(
  'a gallery photo with EXIF %j is stamped with the attach time',
  async (exif) => {
    vi.setSystemTime('2026-03-10T07:00:00+09:30');
    expect((await processPhoto({ source: 'gallery', exif })).stamp.lines[0]).toContain('2026-03-10 07:00');
  },
);

test('a file that is not a PDF is rejected and not stored', async () => {
  const files = createMemoryFileStore();
  await expect(preparePdf(files, { uri: 'data:,plain text', name: 'invoice.pdf' }, 'id')).rejects.toThrow(
    'Only JPEG',
  );
  expect(await files.list()).toEqual([]);
});

test('an oversized PDF is rejected with the limit', async () => {
  const pdf = { uri: 'data:,%25PDF-1.4', name: 'invoice.pdf', size: MAX_FILE_BYTES + 1 };
  await expect(preparePdf(createMemoryFileStore(), pdf, 'id')).rejects.toThrow('at most 20 MB');
});
