export const LABEL_ROUTE = '**/api/labels/read';
export const BARCODE_ROUTE = /\/api\/products\?barcode=/;

/** `sampleName` is a key of dev/preview/camera/samples.ts. */
export function pointCameraAt(page, sampleName) {
  return page.evaluate(
    name => window.previewDevice.pointCameraAt(name),
    sampleName,
  );
}

export async function photographSample(page, sampleName) {
  await pointCameraAt(page, sampleName);
  await page.getByRole('button', { name: 'Take photo' }).last().click();
}

export async function choosePhoto(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a photo' }).last().click();
  await (await fileChooser).setFiles(file);
}
