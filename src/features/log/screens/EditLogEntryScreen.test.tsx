import { fireEvent, screen } from '@testing-library/react-native';
import { failWrites } from '../../../../dev/testing/diaryFactories';
import {
  openTab,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';

async function openEntry(productName) {
  const app = await renderApp({ scenarios: ['log-today'] });
  await openTab('Log');
  await pressButton(new RegExp(`^${productName},`));
  return app;
}

test('saves the time and stepped servings', async () => {
  await openEntry('Steel-cut oats');
  await fireEvent.changeText(screen.getByLabelText('Time'), '09:45');
  await pressButton('Increase servings');

  await pressButton('Save');

  expect(
    await screen.findByText(/9[:.]45.* · 1\.5 servings$/),
  ).toBeOnTheScreen();
});

test('shows the allowed range beside invalid servings', async () => {
  await openEntry('Steel-cut oats');
  await fireEvent.changeText(screen.getByLabelText('Servings'), '12');

  await pressButton('Save');

  expect(
    await screen.findByText('Enter a number from 0.25 to 10'),
  ).toBeOnTheScreen();
});

test('hides servings for skincare', async () => {
  await openEntry('Gentle Foaming Cleanser');

  expect(screen.getByLabelText('Time')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Servings')).toBeNull();
});

test('asks before closing with unsaved changes', async () => {
  await openEntry('Steel-cut oats');
  await fireEvent.changeText(screen.getByLabelText('Servings'), '2');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Servings')).toHaveDisplayValue('2');
});

test('stays open with the typed value when saving fails', async () => {
  const { dependencies } = await openEntry('Steel-cut oats');
  await fireEvent.changeText(screen.getByLabelText('Servings'), '2');
  failWrites(dependencies.storage, 'day:');

  await pressButton('Save');

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Servings')).toHaveDisplayValue('2');
});

test('"Delete entry" closes the sheet and removes the row', async () => {
  await openEntry('Steel-cut oats');

  await pressButton('Delete entry');

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  expect(screen.queryByText('Steel-cut oats')).toBeNull();
});
