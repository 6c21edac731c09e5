import { act, fireEvent, screen } from '@testing-library/react-native';
import { failWrites } from '../../../../dev/testing/diaryFactories';
import {
  openTab,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';

const TODAY = '2027-03-10';
const YESTERDAY = '2027-03-09';

beforeEach(() => jest.setSystemTime(new Date(`${TODAY}T23:30:00`)));

async function renderLog(...scenarios) {
  const app = await renderApp({ scenarios });
  await openTab('Log');
  return { ...app, readDay: date => app.readStores().diary.getDay(date) };
}

async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

const advanceMinutes = count =>
  act(() => jest.advanceTimersByTime(count * 60_000));

describe('the viewed day', () => {
  test('follows today across midnight', async () => {
    await renderLog();

    await advanceMinutes(31);

    expect(
      screen.getByRole('radio', { name: /^Thursday 11 March/ }),
    ).toBeChecked();
  });

  test('stays on a selected past day across midnight', async () => {
    await renderLog();
    await pressControl('radio', /^Tuesday 9 March/);

    await advanceMinutes(31);

    expect(
      screen.getByRole('heading', { name: 'Tue 9 Mar' }),
    ).toBeOnTheScreen();
  });

  test('returns to today when the tab is pressed', async () => {
    await renderLog();
    await pressControl('radio', /^Tuesday 9 March/);

    await openTab('Log');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  test('returns to today on every press of the reminder', async () => {
    const { dependencies } = await renderLog();

    for (const dayName of ['Tuesday', 'Monday']) {
      await pressControl('radio', new RegExp(`^${dayName}`));
      await act(() => dependencies.reminders.pressReminder());
      await advanceMinutes(1);

      expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    }
  });

  test('cannot be a future day', async () => {
    await renderLog();

    await pressButton('Choose a day');

    expect(
      screen.getByRole('radio', { name: /^Thursday 11 March/ }),
    ).toBeDisabled();
  });
});

describe('entries', () => {
  test('a second press on a recent product removes the entry that it added', async () => {
    const { readDay } = await renderLog('log-today');
    const originalEntries = readDay(TODAY).entries;
    await pressButton('Add to log');

    await pressControl('checkbox', /^Steel-cut oats/);
    await pressControl('checkbox', /^Steel-cut oats/);

    expect(readDay(TODAY).entries).toEqual(originalEntries);
  });

  test('a recent product that fails to save is not marked as added', async () => {
    const { dependencies } = await renderLog('log-today');
    await pressButton('Add to log');
    failWrites(dependencies.storage, 'day:');

    await pressControl('checkbox', /^Steel-cut oats/);

    expect(
      screen.getByRole('checkbox', { name: /^Steel-cut oats/ }),
    ).not.toBeChecked();
    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  });

  test('a screen reader can delete an entry', async () => {
    const { readDay } = await renderLog('log-today');

    await fireEvent(
      screen.getByRole('button', { name: /^Steel-cut oats/ }),
      'accessibilityAction',
      { nativeEvent: { actionName: 'delete' } },
    );

    expect(readDay(TODAY).entries).toHaveLength(2);
  });

  test('"Repeat yesterday" adds only the skincare that is missing', async () => {
    const { readDay } = await renderLog('log-past-week', 'log-today');
    const getSkincareIds = date =>
      readDay(date)
        .entries.filter(entry => entry.kind === 'applied')
        .map(entry => entry.productId);

    await pressButton('Repeat yesterday');

    expect(getSkincareIds(TODAY)).toEqual(getSkincareIds(YESTERDAY));
    expect(screen.queryByText('Repeat yesterday')).toBeNull();
  });

  test('Undo takes back "Repeat yesterday"', async () => {
    const { readDay } = await renderLog('log-past-week');
    await pressButton('Repeat yesterday');

    await pressButton('Undo');

    expect(readDay(TODAY).entries).toEqual([]);
  });
});

describe('an unnamed label', () => {
  const LABEL_ROW_NAME =
    /^Scanned label, .*\sGlycerin, Cocos Nucifera Oil, Squalane/;

  test('shows its first ingredients among the recent products', async () => {
    await renderLog('label-product');

    await pressButton(/^Add skincare/);

    expect(
      screen.getByRole('checkbox', { name: LABEL_ROW_NAME }),
    ).toBeOnTheScreen();
  });

  test('shows its first ingredients in its entry', async () => {
    await renderLog('label-product');
    await pressButton(/^Add skincare/);
    await pressControl('checkbox', /^Scanned label/);

    await pressButton(/^Done/);

    expect(
      screen.getByRole('button', { name: LABEL_ROW_NAME }),
    ).toBeOnTheScreen();
  });
});

describe('Skin Check', () => {
  test('a note alone leaves the severity missing', async () => {
    const { readDay } = await renderLog();

    await fireEvent.changeText(screen.getByLabelText('Note'), 'Itchy');

    expect(readDay(TODAY).skinCheck).toMatchObject({
      severity: null,
      note: 'Itchy',
    });
  });

  test('releasing the untouched slider saves 0', async () => {
    const { readDay } = await renderLog();

    await fireEvent(
      screen.getByTestId('severity-slider', { includeHiddenElements: true }),
      'slidingComplete',
      0,
    );

    expect(readDay(TODAY).skinCheck.severity).toBe(0);
  });

  test('a screen reader can select 0', async () => {
    const { readDay } = await renderLog();

    await pressControl('radio', '0, Clear. No active spots');

    expect(readDay(TODAY).skinCheck.severity).toBe(0);
  });

  test('Reset makes the severity missing again', async () => {
    const { readDay } = await renderLog('log-today');

    await pressButton('Reset severity');

    expect(readDay(TODAY).skinCheck.severity).toBeNull();
  });

  test('a past day is saved to that day', async () => {
    const { readDay } = await renderLog();
    await pressControl('radio', /^Tuesday 9 March/);

    await pressControl('radio', /^3, Moderate/);

    expect(readDay(YESTERDAY).skinCheck.severity).toBe(3);
    expect(readDay(TODAY).skinCheck.severity).toBeNull();
  });

  test('the cycle day counts on from the last one noted', async () => {
    const { readDay } = await renderLog('log-past-week');
    await pressControl('checkbox', 'Cycle day');

    await pressButton('Save');

    expect(readDay(TODAY).skinCheck.cycleDay).toBe(24);
  });

  test('closing the tags sheet keeps a typed tag', async () => {
    const { readDay } = await renderLog();
    await pressButton('More tags');
    await fireEvent.changeText(screen.getByLabelText('Your own tag'), 'Sauna');

    await pressButton('Close');

    expect(readDay(TODAY).skinCheck.tags).toEqual(['Sauna']);
  });

  test('a note that failed to save survives a change of day and saves on retry', async () => {
    const { dependencies, readDay } = await renderLog();
    const restoreWrites = failWrites(dependencies.storage, 'day:');
    await fireEvent.changeText(screen.getByLabelText('Note'), 'Itchy');
    await pressControl('radio', /^Tuesday 9 March/);
    await pressControl('radio', /^Wednesday 10 March/);
    restoreWrites();

    await pressButton(/Try again$/);

    expect(readDay(TODAY).skinCheck.note).toBe('Itchy');
  });
});
