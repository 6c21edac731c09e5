import { fireEvent, screen } from '@testing-library/react-native';
import { failWrites } from '../../../../dev/testing/diaryFactories';
import {
  renderProductResult,
  typeText,
} from '../../../../dev/testing/productActions';
import { pressButton } from '../../../../dev/testing/renderApp';

async function openEditor(ingredientsText = 'Aqua, Coconut Oil', options = {}) {
  const app = await renderProductResult({
    catalogue: { category: 'skincare', ingredientsText },
    ...options,
  });
  await pressButton('Edit ingredients');
  return app;
}

const getRow = (position, text) =>
  screen.getByRole('button', { name: new RegExp(`^${position}\\. ${text},`) });

const performRowAction = (row, actionName) =>
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });

test('shows the new score before saving', async () => {
  const { readProduct } = await openEditor();

  await pressButton('Delete Coconut Oil');

  expect(screen.getByText('+12')).toBeOnTheScreen();
  expect(readProduct().override).toBeNull();
});

test('undoes a deletion', async () => {
  await openEditor();
  await pressButton('Delete Coconut Oil');

  await pressButton('Undo');

  expect(getRow(2, 'Coconut Oil')).toBeOnTheScreen();
});

test('halves the points of a row moved past position 5', async () => {
  await openEditor('Aqua, Glycerin, Carbomer, Panthenol, Coconut Oil, Silica');

  await performRowAction(getRow(5, 'Coconut Oil'), 'moveDown');

  expect(getRow(6, 'Coconut Oil')).toHaveTextContent(/−6$/);
});

test('ignores a move above the first row', async () => {
  await openEditor();

  await performRowAction(getRow(1, 'Aqua'), 'moveUp');

  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('scores a near match only after it is accepted', async () => {
  await openEditor('Aqua, Isopropyl Myristale');
  expect(screen.getByText('unknown – not scored')).toBeOnTheScreen();

  await pressButton('Did you mean Isopropyl myristate?');

  expect(screen.getByText('−15')).toBeOnTheScreen();
});

test('adds a suggested ingredient', async () => {
  await openEditor();
  await pressButton('Add ingredient');
  await typeText('Ingredient', 'niacin');

  await pressButton('Niacinamide');

  expect(getRow(3, 'Niacinamide')).toBeOnTheScreen();
});

test('splits an edited row at its commas', async () => {
  await openEditor();
  await fireEvent.press(getRow(1, 'Aqua'));
  await typeText('Ingredient', 'Aqua, Glycerin');

  await pressButton('Done');

  expect(getRow(2, 'Glycerin')).toBeOnTheScreen();
  expect(getRow(3, 'Coconut Oil')).toBeOnTheScreen();
});

test('refuses a 301st ingredient and keeps the typed text', async () => {
  const text = 'Glycerin, '.repeat(299);
  await openEditor();
  await pressButton('Add ingredient');
  await typeText('Ingredient', text);

  await pressButton('Add');

  expect(screen.getByText(/That makes 301 ingredients/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Ingredient').props.value).toBe(text);
});

test('keeps the draft when leaving is cancelled', async () => {
  await openEditor();
  await pressButton('Delete Coconut Oil');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByText('+12')).toBeOnTheScreen();
});

test('saves nothing when the draft is discarded', async () => {
  const { readProduct } = await openEditor();
  await pressButton('Delete Coconut Oil');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByRole('button', { name: 'Log it' })).toBeOnTheScreen();
  expect(readProduct().override).toBeNull();
});

test('keeps the draft when the save fails', async () => {
  const { dependencies } = await openEditor();
  await pressButton('Delete Coconut Oil');
  failWrites(dependencies.storage);

  await pressButton('Save');

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByText('+12')).toBeOnTheScreen();
});

describe('logged product', () => {
  async function saveEdit(answer) {
    const app = await openEditor('Aqua, Coconut Oil', { isLogged: true });
    await pressButton('Delete Coconut Oil');
    await pressButton('Save');
    await pressButton(answer);
    return app;
  }

  test.each([
    ['Fixing a mistake', ['Aqua']],
    ['New recipe', ['Aqua', 'Coconut Oil']],
  ])('"%s" leaves past exposures as %j', async (answer, ingredients) => {
    const { readProduct, readRecipes } = await saveEdit(answer);

    expect(readProduct().override.ingredients).toEqual(['Aqua']);
    expect(readRecipes()).toMatchObject([{ ingredients }]);
  });

  test('keeps scoreAtLog after a correction', async () => {
    const { readStores } = await saveEdit('Fixing a mistake');

    expect(readStores().diary.days.getAll()).toMatchObject([
      { entries: [{ scoreAtLog: 88 }] },
    ]);
  });

  test('saves nothing when the question is cancelled', async () => {
    const { readProduct } = await saveEdit('Keep editing');

    expect(readProduct().override).toBeNull();
  });
});
