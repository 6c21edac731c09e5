import { expect } from './fixtures';

/** Finds a row of the Log by the start of its label, such as a product name. */
export function getEntryRow(page, labelStart) {
  return page.getByRole('button', { name: new RegExp(`^${labelStart},`) });
}

/** Finds every entry of the Log by the time in its label. */
export function getEntryRows(page) {
  return page.getByRole('button', { name: /, \d+:\d\d\s[AP]M/ });
}

export function getSeverityButton(page, severity) {
  return page
    .getByRole('radiogroup', { name: 'Breakout severity' })
    .getByRole('radio')
    .nth(severity);
}

export function getRecentProduct(page, name) {
  return page.getByRole('checkbox', { name: new RegExp(`^${name},`) });
}

export async function logProduct(app, name) {
  await app.openProduct(name);
  await app.pressButton('Log it');
  await app.pressButton('Back');
}

export async function openLog(app, ...scenarioNames) {
  await app.launch(...scenarioNames);
  await app.openTab('Log');
}

/** Selects yesterday, which is the sixth day of the latest week. */
export async function selectYesterday(page) {
  await page
    .getByRole('radiogroup', { name: 'Week' })
    .getByRole('radio')
    .nth(5)
    .click();
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
}

export async function selectCalendarDay(page, name) {
  await page
    .getByRole('radiogroup', { name: 'Month' })
    .getByRole('radio', { name })
    .click();
}

/** Drags from the centre of `locator` and leaves the pointer down. */
export async function dragHorizontally(page, locator, distance) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, {
    steps: 10,
  });
}

export async function swipeHorizontally(page, locator, distance) {
  await dragHorizontally(page, locator, distance);
  await page.mouse.up();
}

/** Makes every later write fail, as on a phone that is out of space. */
export function fillStorage(page) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage quota exceeded');
    };
  });
}
