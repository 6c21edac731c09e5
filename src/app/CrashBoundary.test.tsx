import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { pressButton } from '../../dev/testing/renderApp';
import { CrashBoundary } from './CrashBoundary';

async function renderCrashedScreen() {
  const onCrash = jest.fn();
  const TestScreen = jest.fn(() => {
    throw new Error('Render failed');
  });
  // React logs every error that a boundary catches.
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  await render(
    <CrashBoundary onCrash={onCrash}>
      <TestScreen />
    </CrashBoundary>,
  );
  consoleSpy.mockRestore();
  return { onCrash, TestScreen };
}

test('calls onCrash when a child throws', async () => {
  const { onCrash } = await renderCrashedScreen();

  expect(onCrash).toHaveBeenCalledTimes(1);
});

test('renders its children again on restart', async () => {
  const { TestScreen } = await renderCrashedScreen();
  TestScreen.mockImplementation(() => <Text>Recovered</Text>);

  await pressButton('Restart Porelight');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
