import { expect, test } from '../support/fixtures';

async function openInsights(app, ...scenarioNames) {
  await app.launch(...scenarioNames);
  await app.openTab('Insights');
}

function scrollToTop(locator) {
  return locator.evaluate(element => element.scrollIntoView());
}

function selectRange(page, name) {
  return page.getByRole('radio', { name }).click();
}

test('insights for a month', async ({ app, page, takeScreenshot }) => {
  await openInsights(app, 'diary');
  await expect(app.getText('Stands out')).toBeVisible();
  await takeScreenshot('insights-30-days');

  await page.getByRole('slider').click({ position: { x: 60, y: 60 } });
  await takeScreenshot('insights-selected-day');

  await scrollToTop(app.getText('Suspected triggers'));
  await takeScreenshot('insights-suspects');

  await scrollToTop(app.getText('Beyond products'));
  await takeScreenshot('insights-tags');

  await selectRange(page, '7 days');
  await takeScreenshot('insights-7-days');

  await selectRange(page, '90 days');
  await takeScreenshot('insights-90-days');
});

test('suspect details', async ({ app, page, takeScreenshot }) => {
  await openInsights(app, 'diary');
  await page.getByRole('button', { name: /^IGF-1/ }).click();
  await takeScreenshot('insights-suspect-stands-out');

  await scrollToTop(app.getText('The days'));
  await takeScreenshot('insights-suspect-days');

  await app.pressButton('Close');
  await page.getByRole('button', { name: /^Show \d+ more/ }).click();
  await page.getByRole('button', { name: /^Comedogenic/ }).click();
  await takeScreenshot('insights-suspect-could-be-chance');
});

test('insights before seven skin checks', async ({ app, takeScreenshot }) => {
  await openInsights(app);
  await takeScreenshot('insights-first-use');

  await openInsights(app, 'four-skin-checks', 'offline');
  await takeScreenshot('insights-progress-offline');

  await openInsights(app, 'six-skin-checks');
  await takeScreenshot('insights-progress-today-done');
});

test('insights without suspects', async ({ app, takeScreenshot }) => {
  await openInsights(app, 'no-suspects');
  await scrollToTop(app.getText('Suspected triggers'));
  await takeScreenshot('insights-no-suspects');

  await openInsights(app, 'diary-lapsed');
  await takeScreenshot('insights-lapsed');
});
