import type { Fleet } from '../support/fleet';
import { buildPdf, drawReceipt } from '../support/sampleFiles';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { recognizeText } from './support/ocr';

const VIEWPORT_WIDTH = 390;

async function createEntryWithFile({ operator, asset }: Fleet, bytes?: Buffer) {
  const fileBytes = bytes ?? (await drawReceipt().jpeg().toBuffer());
  await operator.uploadFile((await operator.createEntry(asset.id)).id, fileBytes);
  return fileBytes;
}

async function openViewer(app: AppDriver) {
  await app.tapButton(/^TRK-014/);
  await app.tapButton(/^Open: /);
}

const getPhotoBounds = async (app: AppDriver) =>
  (await app.page.getByLabel('Receipt photo', { exact: true }).boundingBox())!;

test('acceptance 11: a photo is saved to the device and removed from its entry', async ({
  openApp,
  fleet,
}) => {
  const photo = await createEntryWithFile(fleet);
  const app = await openApp(fleet.operator);
  await openViewer(app);

  expect((await app.downloadFile('Save to device')).equals(photo)).toBe(true);
  await app.tapButton('Remove');
  await app.tapSheetButton('Remove');

  await app.expectText('Sync history');
  await expect(app.getButton(/^Open: /)).toBeHidden();
  await expect.poll(fleet.supervisor.listAttachments).toMatchObject([{ removed: true }]);
});

test('a double tap zooms and a drag pans', async ({ openApp, fleet }) => {
  await createEntryWithFile(fleet);
  const app = await openApp(fleet.operator);
  const { mouse } = app.page;
  await openViewer(app);
  await expect(app.getButton('Save to device')).toBeEnabled();

  await mouse.dblclick(195, 400);
  await expect
    .poll(() => getPhotoBounds(app))
    .toMatchObject({ width: 3 * VIEWPORT_WIDTH, x: -VIEWPORT_WIDTH });
  await mouse.down();
  await mouse.move(345, 400, { steps: 10 });

  await expect.poll(async () => (await getPhotoBounds(app)).x).toBeGreaterThan(100 - VIEWPORT_WIDTH);
});

test('a pinch zooms', async ({ openApp, fleet }) => {
  await createEntryWithFile(fleet);
  const app = await openApp(fleet.operator, { hasTouch: true });
  await openViewer(app);
  await expect(app.getButton('Save to device')).toBeEnabled();
  const devTools = await app.page.context().newCDPSession(app.page);

  for (const [index, offset] of [30, 50, 70, 100, 150].entries()) {
    const touchPoints = [
      { x: 195 - offset, y: 400 },
      { x: 195 + offset, y: 400 },
    ];
    await devTools.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }

  await expect.poll(async () => (await getPhotoBounds(app)).width).toBeGreaterThan(1.5 * VIEWPORT_WIDTH);
});

test('a photo that is not cached says so while offline', async ({ openApp, fleet }) => {
  await createEntryWithFile(fleet);
  const app = await openApp(fleet.supervisor);
  await app.goOffline();
  await openViewer(app);
  await app.expectText('Not downloaded yet');
});

test('a PDF attached offline is readable in the app', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.operator);
  await app.goOffline();
  await app.openRefuelForm();
  await app.fillRefuel();
  await app.pickFile('PDF: Document', {
    name: 'invoice.pdf',
    mimeType: 'application/pdf',
    buffer: buildPdf(['Invoice 1042', 'Payment terms']),
  });
  await app.saveRefuel();

  await openViewer(app);
  await app.tapButton('Next page');

  const pageUri = await app.page.getByAltText('Page 2 of 2').getAttribute('src');
  expect(await recognizeText(Buffer.from(pageUri!.split(',')[1], 'base64'))).toBe('Payment terms');
});

test('a damaged PDF shows a message', async ({ openApp, fleet }) => {
  await createEntryWithFile(fleet, Buffer.from('%PDF-1.4 truncated'));
  const app = await openApp(fleet.operator);
  await openViewer(app);
  await app.expectText(/^This PDF is damaged/);
});
