import { screen } from '@testing-library/react-native';
import { waitForAbort } from '../../dev/testing/fakeServer';
import { renderApp } from '../../dev/testing/renderApp';

test('opens on the Scan tab while sign-in is still pending', async () => {
  await renderApp({ handlers: { 'POST /auth/anonymous': waitForAbort } });

  expect(await screen.findByRole('tab', { name: 'Scan' })).toBeSelected();
});

test('launches and tells the user when a stored value is corrupt', async () => {
  await renderApp({
    seed: (_stores, { storage }) => storage.set('settings', '{"vers'),
  });

  expect(
    await screen.findByText(/Some saved data couldn’t be opened/),
  ).toBeOnTheScreen();
});
