import {
  BARCODE_ROUTE,
  choosePhoto,
  LABEL_ROUTE,
  photographSample,
  pointCameraAt,
} from '../support/camera';
import { expect, test } from '../support/fixtures';

const leavePending = () => {};

test('camera', async ({ app, page, takeScreenshot }) => {
  await app.launch();
  await pointCameraAt(page, 'Skincare label');
  await takeScreenshot('scan-camera');

  await app.pressButton('Turn torch on');
  await app.setConditions({ isOnline: false });
  await takeScreenshot('scan-camera-offline');

  await app.pressButton('Take photo');
  await expect(app.getText('No connection')).toBeVisible();
  await takeScreenshot('scan-label-offline');
});

test('barcode lookup', async ({ app, page, takeScreenshot }) => {
  await page.route(BARCODE_ROUTE, leavePending);
  await app.launch();
  await pointCameraAt(page, 'Protein shake barcode');
  await expect(app.getText('Finding the product…')).toBeVisible();
  await takeScreenshot('scan-looking-up');

  await app.pressButton('Cancel');
  await expect(app.getText('Barcode in view')).toBeVisible();
  await takeScreenshot('scan-barcode-offered');

  await app.pressButton('Look it up');
  await expect(app.getText('That took too long')).toBeVisible();
  await takeScreenshot('scan-timeout');
});

test('label beside a barcode', async ({ app, page, takeScreenshot }) => {
  await app.launch();
  await pointCameraAt(page, 'Label beside a barcode');
  await takeScreenshot('scan-label-beside-barcode');
  await expect(app.getButton('Look it up')).toBeVisible();
});

test('reading', async ({ app, page, takeScreenshot }) => {
  await page.route(LABEL_ROUTE, leavePending);
  await app.launch();
  await photographSample(page, 'Skincare label');
  await takeScreenshot('scan-reading');

  await expect(page.getByText('taking longer than usual')).toBeVisible();
  await takeScreenshot('scan-reading-slow');
});

test('photos that cannot be read', async ({ app, page, takeScreenshot }) => {
  await app.launch();
  for (const [sampleName, screenshotName] of [
    ['Blank surface', 'scan-unreadable'],
    ['Blurred label', 'scan-blurred'],
    ['Dark label', 'scan-too-dark'],
  ]) {
    await photographSample(page, sampleName);
    await expect(app.getButton('Retake')).toBeVisible();
    await takeScreenshot(screenshotName);
    await app.pressButton('Retake');
  }

  await choosePhoto(page, {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });
  await expect(app.getText('Couldn’t open that photo')).toBeVisible();
  await takeScreenshot('scan-import-failed');
});

test('server errors', async ({ app, page, takeScreenshot }) => {
  await app.launch();
  await page.route(LABEL_ROUTE, route => route.fulfill({ status: 503 }));
  await photographSample(page, 'Skincare label');
  await expect(app.getButton('Try again')).toBeVisible();
  await takeScreenshot('scan-busy');

  await page.route(LABEL_ROUTE, route => route.fulfill({ status: 413 }));
  await app.pressButton('Try again');
  await expect(app.getButton('Retake')).toBeVisible();
  await takeScreenshot('scan-refused');
});

for (const scenario of ['camera-undetermined', 'camera-denied', 'no-camera']) {
  test(scenario, async ({ app, takeScreenshot }) => {
    await app.launch(scenario);
    await expect(app.getButton('Choose a photo')).toBeVisible();
    await takeScreenshot(`scan-${scenario}`);
  });
}

test('pushed camera', async ({ app, page, takeScreenshot }) => {
  await app.launch();
  await pointCameraAt(page, 'Unknown barcode');
  await app.pressButton('Photograph the ingredients');
  await pointCameraAt(page, 'Round bottle, left side');
  await takeScreenshot('scan-new-product');

  await app.pressButton('Take photo');
  await app.pressButton('Add another photo');
  await pointCameraAt(page, 'Round bottle, right side');
  await takeScreenshot('scan-next-photo');

  await app.setConditions({ isOnline: false });
  await takeScreenshot('scan-next-photo-offline');
});
