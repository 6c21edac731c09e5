/** Presses the button whose label starts with `prefix`, a regular expression. */
export function pressRow(page, prefix) {
  return page
    .getByRole('button', { name: new RegExp(`^${prefix}`) })
    .first()
    .click();
}

export async function openRecentProduct(app, page, name) {
  await app.openTab('Search');
  await pressRow(page, name);
}

export async function openAddProduct(app) {
  await app.openTab('Search');
  await app.pressButton('Type or paste its ingredients');
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Starts dragging the row at `fromPosition` and holds it over `toPosition`. */
export async function dragIngredient(page, fromPosition, toPosition) {
  const getBox = position =>
    page.getByTestId(`drag-handle-${position}`).boundingBox();
  const [from, to] = [await getBox(fromPosition), await getBox(toPosition)];
  const x = from.x + from.width / 2;
  await page.mouse.move(x, from.y + from.height / 2);
  await page.mouse.down();
  // The list sees movement only after the handle's press delay.
  await page.waitForTimeout(400);
  await page.mouse.move(x, to.y + to.height / 2, { steps: 20 });
}
