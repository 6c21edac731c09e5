import { fireEvent, screen } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';

async function openInsights(scenarioName) {
  await renderApp({ scenarios: [scenarioName] });
  await openTab('Insights');
}

function adjustChart(actionName) {
  return fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

beforeEach(() => jest.setSystemTime(new Date(2026, 3, 30, 22)));

test('shows progress towards 7 Skin Checks', async () => {
  await openInsights('four-skin-checks');

  expect(
    screen.getByRole('progressbar', { name: '4 of 7 Skin Checks done' }),
  ).toBeOnTheScreen();
});

test('opens the Log for the Skin Check of today', async () => {
  await openInsights('four-skin-checks');

  await pressButton('Do today’s Skin Check');

  expect(screen.getByRole('tab', { name: 'Log' })).toBeSelected();
});

test('offers an earlier day when today has a Skin Check', async () => {
  await openInsights('six-skin-checks');

  await pressButton('Fill in an earlier day');

  expect(screen.getByRole('heading', { name: 'Fri 24 Apr' })).toBeOnTheScreen();
});

test('marks only dairy as standing out in the 30-day diary', async () => {
  await openInsights('diary');

  expect(
    screen.getByRole('button', { name: /Stands out$/ }),
  ).toHaveAccessibleName(/^IGF-1 \/ dairy, 6 exposures/);
});

test('shows the products behind a suspect', async () => {
  await openInsights('diary');

  await pressButton(/^IGF-1/);

  expect(
    screen.getByRole('button', { name: /^Mocha Whey Shake, Logged on 2 days/ }),
  ).toBeOnTheScreen();
});

test('closes the sheet when one of its products is opened', async () => {
  await openInsights('diary');
  await pressButton(/^IGF-1/);

  await pressButton(/^Mocha Whey Shake/);

  expect(
    await screen.findByRole('button', { name: 'Full breakdown' }),
  ).toBeOnTheScreen();
  expect(
    screen.queryByText('Where it came from', { includeHiddenElements: true }),
  ).toBeNull();
});

test('reopens the sheet on return from one of its products', async () => {
  await openInsights('diary');
  await pressButton(/^IGF-1/);
  await pressButton(/^Mocha Whey Shake/);

  await pressButton('Back');

  expect(await screen.findByText('Where it came from')).toBeOnTheScreen();
});

test('says that an ingredient used every day cannot be compared', async () => {
  await openInsights('no-suspects');

  expect(
    screen.getByText('Used every day, can’t compare yet'),
  ).toBeOnTheScreen();
});

test('finds older suspects from the empty state of a lapsed diary', async () => {
  await openInsights('diary-lapsed');

  await pressButton('Look at 90 days');

  expect(screen.getByText('Stands out')).toBeOnTheScreen();
});

test('lets a screen reader step through the days of the chart', async () => {
  await openInsights('diary');

  await adjustChart('decrement');
  await adjustChart('decrement');

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: /^Wednesday 29 April\. Product score \d+\. Breakout severity 2, Mild$/,
  });
});
