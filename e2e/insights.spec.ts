import { expect, test } from './support/fixtures';

const DAIRY_NOTICE = 'Dairy is one of your suspected triggers';

test('six Skin Checks show the Log 7 days message and no trigger list', async ({
  app,
}) => {
  await app.launch('six-skin-checks');
  await app.openTab('Insights');

  await expect(app.getText('Log 7 days to see triggers')).toBeVisible();
  await expect(app.getText('Suspected triggers')).toHaveCount(0);
});

test('dairy on 4 of 14 days lists IGF-1 with a positive lift and low confidence', async ({
  app,
  page,
}) => {
  await app.launch('dairy-fortnight');
  await app.openTab('Insights');

  const row = page.getByRole('button', { name: /^IGF-1 \/ dairy/ });
  await expect(row).toContainText('+1.5');
  await expect(row).toContainText('4 exposures · Low confidence');
});

test('a product with a personal trigger links to that trigger in Insights', async ({
  app,
  page,
}) => {
  await app.launch('diary');
  await app.openProduct('Strawberry Yoghurt');
  await app.pressButton(DAIRY_NOTICE);

  await expect(
    page.getByRole('heading', { name: 'IGF-1 / dairy' }),
  ).toBeVisible();
  await app.pressButton('Close');
  await expect(page.getByRole('tab', { name: 'Insights' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('the link selects the range in which the trigger stands out', async ({
  app,
  page,
}) => {
  await app.launch('diary-lapsed');
  await app.openTab('Insights');
  await app.openProduct('Strawberry Yoghurt');
  await app.pressButton(DAIRY_NOTICE);
  await app.pressButton('Close');

  await expect(page.getByRole('radio', { name: '90 days' })).toBeChecked();
});

test('touching and dragging on the chart shows the values of a day', async ({
  app,
  page,
}) => {
  await app.launch('diary');
  await app.openTab('Insights');
  const chart = page.getByRole('slider', { name: /^Chart of the last/ });
  const { x, y, width } = await chart.boundingBox();

  await page.mouse.click(x + 2, y + 60);
  await expect(chart).toHaveAttribute('aria-valuetext', /severity 3, Moderate/);

  await page.mouse.down();
  await page.mouse.move(x + width - 2, y + 60, { steps: 10 });
  await page.mouse.up();
  await expect(chart).toHaveAttribute('aria-valuetext', /severity 2, Mild/);
  await expect(app.getButton('Open in Log')).toBeVisible();
});
