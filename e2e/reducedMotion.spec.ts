import { expect, test } from './support/fixtures';
import { getEntryRow, openLog, swipeHorizontally } from './support/log';
import { dragIngredient, openRecentProduct, pressRow } from './support/product';

/** Longer than any animation of the app. */
const RECORDING_DURATION_MS = 1000;
const SKELETON_BLOCK_SELECTOR = '[role="progressbar"] [style*="opacity"]';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

// Reanimated's development build reports the setting itself as a warning.
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    const { warn } = console;
    console.warn = (message, ...values) => {
      if (!/Reduced motion setting is enabled/.test(message)) {
        warn(message, ...values);
      }
    };
  }),
);

/**
 * Runs `action`, and returns the distinct computed values of `property` on the
 * first match of `selector`, sampled in every frame.
 */
async function recordStyleValues(page, selector, property, action) {
  const recording = await page.evaluateHandle(
    options => {
      const values = new Set();
      function sampleFrame() {
        const element = document.querySelector(options.selector);
        if (element) {
          values.add(getComputedStyle(element)[options.property]);
        }
        requestAnimationFrame(sampleFrame);
      }
      sampleFrame();
      return values;
    },
    { selector, property },
  );
  await action();
  await page.locator(selector).first().waitFor({ state: 'attached' });
  await page.waitForTimeout(RECORDING_DURATION_MS);
  return recording.evaluate(values => [...values]);
}

test('the score ring jumps to its score', async ({ app, page }) => {
  await app.launch();
  const selector = 'circle[stroke-dasharray]';

  const offsets = await recordStyleValues(
    page,
    selector,
    'strokeDashoffset',
    () => app.openProduct('Rich Night Cream'),
  );

  const circumference = await page
    .locator(selector)
    .getAttribute('stroke-dasharray');
  const filledPercentages = offsets.map(offset =>
    Math.round(100 * (1 - parseFloat(offset) / Number(circumference))),
  );
  expect(filledPercentages.filter(percentage => percentage > 0)).toEqual([70]);
});

test('flags appear without fading in', async ({ app, page }) => {
  await app.launch('label-product');

  const opacities = await recordStyleValues(
    page,
    'div:has(> button[aria-label$=" points"])',
    'opacity',
    () => openRecentProduct(app, page, 'Scanned label'),
  );

  expect(opacities).toEqual(['1']);
  await expect(page.getByRole('button', { name: /^Coconut/ })).toBeVisible();
});

test('a sheet opens without sliding', async ({ app, page }) => {
  await app.launch('label-product');
  await openRecentProduct(app, page, 'Scanned label');

  const transforms = await recordStyleValues(
    page,
    '[role="dialog"][style*="transform"]',
    'transform',
    () => pressRow(page, 'Coconut oil,'),
  );

  expect(transforms).toEqual(['matrix(1, 0, 0, 1, 0, 0)']);
});

test('a toast appears without sliding', async ({ app, page }) => {
  await app.launch('label-product');
  await openRecentProduct(app, page, 'Scanned label');

  const transforms = await recordStyleValues(
    page,
    'div:has(> [role="status"])',
    'transform',
    () => app.pressButton('Log it'),
  );

  // The first frame can show the hidden, transparent position.
  expect(transforms.length).toBeLessThanOrEqual(2);
  await expect(page.getByRole('status')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('status').locator('..')).toHaveCSS(
    'opacity',
    '1',
  );
});

test('loading rows stay opaque', async ({ app, page }) => {
  await page.route('**/api/products/search*', () => {});
  await app.launch();

  const opacities = await recordStyleValues(
    page,
    SKELETON_BLOCK_SELECTOR,
    'opacity',
    () => app.search('milk'),
  );

  expect(opacities).toEqual(['1']);
});

test('a dragged ingredient is dropped at its new position', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openProduct('Rich Night Cream');
  await app.pressButton('Edit ingredients');

  await dragIngredient(page, 4, 7);
  await page.mouse.up();

  await expect(app.getText('+6')).toBeVisible();
});

test('a swipe deletes an entry', async ({ app, page }) => {
  await openLog(app, 'log-today');

  await swipeHorizontally(page, getEntryRow(page, 'Steel-cut oats'), -160);

  await expect(app.getText('Deleted Steel-cut oats')).toBeVisible();
  await expect(getEntryRow(page, 'Steel-cut oats')).toHaveCount(0);
});
