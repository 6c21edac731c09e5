import { screen } from '@testing-library/react-native';
import { renderProductResult } from '../../../../dev/testing/productActions';
import { pressButton } from '../../../../dev/testing/renderApp';

async function openBreakdown(ingredientsText) {
  await renderProductResult({
    catalogue: { category: 'skincare', ingredientsText },
  });
  await pressButton('Full breakdown');
}

test('shows all six sections', async () => {
  await openBreakdown('Myristyl Myristate, Coconut Oil');

  expect(
    screen.getByLabelText('Comedogenic oils, minus 27 points'),
  ).toBeOnTheScreen();
  expect(screen.getAllByText('None found')).toHaveLength(5);
});

test('lists every ingredient only after the list is expanded', async () => {
  await openBreakdown('Glycerin, Coconut Oil');
  expect(screen.queryByText('Glycerin')).not.toBeOnTheScreen();

  await pressButton('All ingredients, 2');

  expect(screen.getByText('Glycerin')).toBeOnTheScreen();
});

test('shows no score and no empty section for an unrated product', async () => {
  await openBreakdown('Aqua, Zorblex, Quuxium');

  expect(screen.getAllByText('Can’t tell')).toHaveLength(6);
  expect(screen.queryByText(/100/)).not.toBeOnTheScreen();
});
