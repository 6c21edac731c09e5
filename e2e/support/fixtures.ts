import { test as baseTest, expect } from '@playwright/test';

// Chromium logs every 4xx and 5xx response, which many tests expect.
const EXPECTED_MESSAGE_PATTERN = /^Failed to load resource/;

function createAppDriver(page, fontScale) {
  const getButton = name =>
    page
      .getByRole('button', { name, exact: true })
      .filter({ visible: true })
      .last();
  const driver = {
    getButton,
    /** Screens below the current one stay mounted, so this skips hidden text. */
    getText: text =>
      page
        .getByText(text, { exact: true })
        .and(page.locator(':not([aria-hidden="true"] *)'))
        .filter({ visible: true }),
    /** Starts the app with the named scenarios, inside a trial by default. */
    async launch(...scenarioNames) {
      await page.goto(
        `/app.html?fontScale=${fontScale}&scenario=${['trial', ...scenarioNames].join(',')}`,
      );
    },
    restart: () => page.reload(),
    pressButton: name => getButton(name).click(),
    openTab: name => page.getByRole('tab', { name }).click(),
    setConditions: conditions =>
      page.evaluate(
        changes => window.previewDevice.conditions.setState(changes),
        conditions,
      ),
    async search(query) {
      await driver.openTab('Search');
      await page.getByRole('searchbox').fill(query);
    },
    /** Searches for a product by its exact name and opens Product Result. */
    async openProduct(name) {
      await driver.search(name);
      await page
        .getByRole('button', { name: new RegExp(`^${name},`) })
        .first()
        .click();
    },
  };
  return driver;
}

export const test = baseTest.extend({
  fontScale: [1, { option: true }],
  /** Drives the app, and fails the test on any console warning or error. */
  app: async ({ page, fontScale }, runTest) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (
        ['warning', 'error'].includes(message.type()) &&
        !EXPECTED_MESSAGE_PATTERN.test(message.text())
      ) {
        problems.push(message.text());
      }
    });
    await runTest(createAppDriver(page, fontScale));
    expect(problems).toEqual([]);
  },
  /** Saves screenshots/<project>/<name>.png, and checks that controls have labels. */
  takeScreenshot: async ({ page }, runTest, testInfo) => {
    await runTest(async name => {
      await page.evaluate(() => document.fonts.ready);
      // Reanimated runs in JavaScript, where Playwright cannot detect its end.
      await page.waitForTimeout(700);
      await page.screenshot({
        path: `screenshots/${testInfo.project.name}/${name}.png`,
      });
      await expect(
        page.locator(':is(button, input, textarea):not([aria-label]):visible'),
      ).toHaveCount(0);
    });
  },
});

export { expect };
