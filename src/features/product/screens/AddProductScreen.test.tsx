import { screen } from '@testing-library/react-native';
import { showBarcode, takePhoto } from '../../../../dev/testing/cameraActions';
import { failWrites } from '../../../../dev/testing/diaryFactories';
import { createJsonResponse } from '../../../../dev/testing/fakeServer';
import { selectOption, typeText } from '../../../../dev/testing/productActions';
import {
  openTab,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';

const SKINCARE_TEXT = 'Aqua, Dimethicone, Carbomer, Phenoxyethanol';

async function openForm(options) {
  const app = await renderApp(options);
  await openTab('Search');
  await pressButton('Type or paste its ingredients');
  return app;
}

const readProducts = app => app.readStores().products.records.getAll();

test('shows the error of each invalid field', async () => {
  await openForm();
  await typeText('Sugars per 100 g', 'lots');

  await pressButton('Save');

  expect(await screen.findByText('Give the product a name.')).toBeOnTheScreen();
  expect(screen.getByText('Enter at least one ingredient.')).toBeOnTheScreen();
  expect(screen.getByText(/^Enter a number from 0 to 100/)).toBeOnTheScreen();
});

test('infers the category from the pasted ingredients', async () => {
  await openForm();

  await typeText('Ingredients', SKINCARE_TEXT);

  expect(screen.getByRole('radio', { name: 'Skincare' })).toBeChecked();
});

test('keeps a category that the user selected', async () => {
  await openForm();
  await selectOption('Food');

  await typeText('Ingredients', SKINCARE_TEXT);

  expect(screen.getByRole('radio', { name: 'Food' })).toBeChecked();
});

test('asks before leaving with typed text', async () => {
  await openForm();
  await typeText('Name', 'Flapjack');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps the form when the save fails', async () => {
  const { dependencies } = await openForm();
  await typeText('Name', 'Flapjack');
  await typeText('Ingredients', 'Oats');
  failWrites(dependencies.storage);

  await pressButton('Save');

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Flapjack');
});

test('saves an unknown barcode with the product', async () => {
  const app = await renderApp();
  await showBarcode(app.dependencies.camera, '2000000009995');
  await screen.findByText('Barcode 2000000009995');
  await typeText('Name', 'Flapjack');
  await typeText('Ingredients', 'Oats');

  await pressButton('Save');

  await screen.findByRole('button', { name: 'Log it' });
  expect(readProducts(app)).toMatchObject([{ barcode: '2000000009995' }]);
});

test('carries the typed details into a photographed product', async () => {
  const app = await openForm({
    handlers: {
      'POST /labels/read': () => createJsonResponse({ ingredients: ['Oats'] }),
    },
  });
  await typeText('Name', 'Flapjack');
  await typeText('Sugars per 100 g', '21,5');

  await pressButton('Photograph the ingredients');
  await takePhoto(app.dependencies.camera);

  await screen.findByRole('button', { name: 'Log it' });
  expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
  expect(readProducts(app)).toMatchObject([
    { name: 'Flapjack', sugars_g: 21.5, ingredients: ['Oats'] },
  ]);
});
