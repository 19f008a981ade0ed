import { expect, jest, test } from '@jest/globals';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { openFileStore } from '../../src/device/files';
import { imaging } from '../../src/device/imaging';
import { outlets } from '../../src/device/outlets';
import { shrunkTo } from '../../src/services/photos/layout';

jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: jest.fn(),
  Asset: { create: jest.fn(async () => ({})) },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function writeCacheFile(name: string) {
  const file = new File(Paths.cache, name);
  file.write('photo');
  return file;
}

test('a stored photo survives deletion of the cached original', async () => {
  const store = openFileStore('user');
  const original = writeCacheFile('camera.jpg');
  await store.keep(original.uri, 'kept.jpg');
  original.delete();
  expect(await store.base64('kept.jpg')).toBe(btoa('photo'));
});

test('an unsent photo is uploaded from its new path after the documents directory moves', async () => {
  await openFileStore('user').keep(writeCacheFile('camera.jpg').uri, 'unsent.jpg');
  const newDocuments = new Directory(Paths.cache, 'new-container');
  const newUserDirectory = new Directory(newDocuments, 'user');
  newUserDirectory.create({ intermediates: true });
  await new File(Paths.document, 'user', 'unsent.jpg').move(newUserDirectory);
  jest.spyOn(Paths, 'document', 'get').mockReturnValueOnce(newDocuments);

  const formPart = await openFileStore('user').formPart('unsent.jpg', 'image/jpeg');

  expect(formPart).toEqual({
    uri: new File(newUserDirectory, 'unsent.jpg').uri,
    name: 'unsent.jpg',
    type: 'image/jpeg',
  });
});

test('a HEIC picture is resized from its decoded size and saved as JPEG', async () => {
  const bitmap = { width: 3024, height: 4032, release: jest.fn(), saveAsync: jest.fn() };
  const context = { renderAsync: async () => bitmap, resize: jest.fn().mockReturnThis(), release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);

  await imaging.toJpeg('file:///photo.heic', shrunkTo(2048), 0.8);

  expect(context.resize).toHaveBeenCalledWith({ width: 1536, height: 2048 });
  expect(bitmap.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test.each([
  { granted: true, expectedCount: 1 },
  { granted: false, expectedCount: 0 },
])(
  'with granted=$granted, saving a picture creates $expectedCount gallery assets',
  async ({ granted, expectedCount }) => {
    jest.mocked(Asset.create).mockClear();
    jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as never);
    await outlets.savePicture(writeCacheFile('receipt.jpg').uri, 'brimlog-receipt.jpg');
    expect(Asset.create).toHaveBeenCalledTimes(expectedCount);
  },
);
