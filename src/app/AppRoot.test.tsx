import { screen } from '@testing-library/react-native';
import { renderApp } from '../../dev/testing/renderApp';

test('opens on the Scan tab during a trial', async () => {
  await renderApp();

  expect(await screen.findByRole('tab', { name: 'Scan' })).toBeSelected();
});
