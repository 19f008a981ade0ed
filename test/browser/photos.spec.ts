import sharp from 'sharp';

import type { Member } from '../support/fleet';
import { drawReceipt } from '../support/sampleFiles';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { recognizeText, recognizeWatermark } from './support/ocr';

async function openFormWithReceipt(app: AppDriver, picture = drawReceipt().jpeg()) {
  await app.openRefuelForm();
  await app.fillRefuel();
  await app.pickFile('Gallery: Receipt photo', {
    name: 'receipt',
    mimeType: 'image/jpeg',
    buffer: await picture.toBuffer(),
  });
}

/** Saves the open form and returns the JPEG that the server stored. */
async function saveAndDownloadPhoto(app: AppDriver, supervisor: Member): Promise<Buffer> {
  await app.saveRefuel();
  await app.expectCounts({ Synced: 1 });
  const [attachment] = await supervisor.listAttachments();
  return (await supervisor.get(`/attachments/${attachment.id}`)).body;
}

test('acceptance 4: without location permission the watermark says "GPS unavailable"', async ({
  openApp,
  fleet,
}) => {
  const app = await openApp(fleet.operator, { permissions: ['camera'] });
  await app.openRefuelForm();
  await app.fillRefuel();
  await app.expectText('Location access is off');
  await app.tapButton('Camera: Receipt photo');
  await app.waitForCameraFrame();
  await app.tapButton('Take photo');
  await app.tapButton('Use photo');

  const photo = await saveAndDownloadPhoto(app, fleet.supervisor);

  expect(await recognizeWatermark(photo)).toMatch(/^\d{4}-\d\d-\d\d \d\d:\d\d TRK-014 GPS unavailable$/);
  expect(await fleet.supervisor.listEntries()).toMatchObject([{ lat: null, lng: null }]);
});

const PICTURE_CASES = [
  {
    name: '4032×3024',
    picture: () => drawReceipt(4032, 3024).jpeg(),
    expectedSize: { width: 2048, height: 1536 },
  },
  {
    name: '8000×6000',
    picture: () => drawReceipt().resize(8000).jpeg(),
    expectedSize: { width: 2048, height: 1536 },
  },
  {
    name: 'a 640×480 PNG',
    picture: () => drawReceipt(640, 480).png(),
    expectedSize: { width: 640, height: 480 },
  },
  {
    name: 'a portrait with an EXIF rotation',
    picture: () => drawReceipt(1200, 1400).rotate(270).withMetadata({ orientation: 6 }).jpeg(),
    expectedSize: { width: 1200, height: 1400 },
  },
];

for (const { name, picture, expectedSize } of PICTURE_CASES) {
  test(`${name} becomes an upright, legibly watermarked JPEG at pixel ratio 3`, async ({
    openApp,
    fleet,
  }) => {
    const app = await openApp(fleet.operator, { deviceScaleFactor: 3 });
    await openFormWithReceipt(app, picture());

    const photo = await saveAndDownloadPhoto(app, fleet.supervisor);

    const [{ takenAt }] = await fleet.supervisor.listAttachments();
    const localTime = new Date(takenAt).toLocaleString('sv', {
      timeZone: 'Australia/Darwin',
      dateStyle: 'short',
      timeStyle: 'short',
    });
    expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', ...expectedSize });
    expect(await recognizeWatermark(photo)).toBe(`${localTime} TRK-014 -23.69804, 133.88075 attached`);
    expect(await recognizeText(photo)).toContain('162.45');
  });
}

test('a denied camera explains why and offers the gallery', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.operator, { permissions: ['geolocation'] });
  await app.openRefuelForm();
  await app.tapButton('Camera: Meter photo');
  await app.expectText('Camera access is off');
  await app.pickFile('Choose from gallery', {
    name: 'meter.png',
    mimeType: 'image/png',
    buffer: await drawReceipt().png().toBuffer(),
  });
  await expect(app.getButton('Open: Meter photo')).toBeVisible();
});

test('the form and its photo are restored after the app dies with the camera open', async ({
  openApp,
  fleet,
}) => {
  const app = await openApp(fleet.operator);
  await openFormWithReceipt(app);
  await expect(app.getButton('Open: Receipt photo')).toBeVisible();
  await app.tapButton('Camera: Meter photo');
  await app.waitForCameraFrame();

  await app.page.reload();

  await expect(app.getField('Litres')).toHaveValue('85.5');
  expect((await saveAndDownloadPhoto(app, fleet.supervisor)).length).toBeGreaterThan(10_000);
});

test('a full disk shows a message and the refuel saves without the photo', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.operator);
  await app.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('No space left', 'QuotaExceededError');
    };
  });
  await openFormWithReceipt(app);
  await app.expectText(/storage is full/);
  await app.saveRefuel();
  await app.expectCounts({ Synced: 1 });
});

test('an undecodable picture shows a message', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.operator);
  await app.openRefuelForm();
  await app.pickFile('Gallery: Receipt photo', {
    name: 'broken.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('broken'),
  });
  await app.expectText(/^That file could not be read/);
});

for (const type of ['dropRequest', 'dropResponse'] as const) {
  test(`an upload hit by ${type} ends synced with one copy`, async ({ openApp, fleet }) => {
    const app = await openApp(fleet.operator);
    app.proxy.addFault(/^POST \/attachments/, { type });
    await openFormWithReceipt(app);
    await app.saveRefuel();
    await app.tapButton(/^TRK-014/);
    await app.expectText('Will try again by itself');
    await app.tapButton('Back');

    await app.syncNow();

    await app.expectCounts({ Synced: 1 });
    expect(await fleet.supervisor.listAttachments()).toHaveLength(1);
  });
}

test('the smaller photo quality setting limits photos to 1280 px', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.operator);
  await app.tapButton('Settings');
  await app.tapButton(/^Photo quality/);
  await app.selectOption(/^Smaller/);
  await app.tapButton('Back');
  await openFormWithReceipt(app, drawReceipt(2400, 1800).jpeg());
  expect((await sharp(await saveAndDownloadPhoto(app, fleet.supervisor)).metadata()).width).toBe(1280);
});

test('an upload in flight shows its progress', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.operator);
  app.proxy.addFault(/^POST \/attachments/, {
    type: 'delayResponse',
    callback: () => app.page.waitForEvent('close'),
  });
  await openFormWithReceipt(app);
  await app.saveRefuel();
  await app.tapButton(/^TRK-014.*Syncing/);
  await expect(app.page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();
});
