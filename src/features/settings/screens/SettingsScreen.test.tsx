import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createProductDraft } from '../../../../dev/testing/factories';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';

function seedLogEntry({ products, diary }) {
  diary.addEntry(
    products.createProduct(createProductDraft({ name: 'Smoothie' })),
    new Date(),
  );
}

function seedReminder({ settings }) {
  settings.save({ reminderTime: '21:00' });
}

async function renderSettings(options) {
  const app = await renderApp(options);
  await openTab('Settings');
  return { ...app, ...app.dependencies };
}

async function setReminderEnabled(isEnabled) {
  await fireEvent(screen.getByRole('switch'), 'valueChange', isEnabled);
  await advanceTime(10);
}

async function deleteAllData() {
  await pressButton('Delete all my data');
  await pressButton('Delete everything');
  await advanceTime(10);
}

test('opens the store to manage the subscription', async () => {
  const { systemLinks } = await renderSettings();

  await pressButton('Manage');

  expect(systemLinks.openSubscriptions).toHaveBeenCalled();
});

describe('reminder', () => {
  test('is scheduled at the selected time', async () => {
    const { reminders } = await renderSettings();
    await setReminderEnabled(true);

    await fireEvent.changeText(screen.getByLabelText('Reminder time'), '07:05');

    await waitFor(() =>
      expect(reminders.getScheduledReminder()).toMatchObject({
        hour: 7,
        minute: 5,
      }),
    );
  });

  test('does not mention acne', async () => {
    const { reminders } = await renderSettings();

    await setReminderEnabled(true);

    const { title, body } = reminders.getScheduledReminder();
    expect(`${title} ${body}`).not.toMatch(/acne|skin|breakout|spot/i);
  });

  test('is cancelled when switched off', async () => {
    const { reminders } = await renderSettings({ seed: seedReminder });

    await setReminderEnabled(false);

    expect(reminders.getScheduledReminder()).toBeNull();
  });

  test('stays off when permission is denied', async () => {
    await renderSettings({ conditions: { areNotificationsAllowed: false } });

    await setReminderEnabled(true);

    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('links to the system settings when permission is denied', async () => {
    const { systemLinks } = await renderSettings({
      conditions: { areNotificationsAllowed: false },
    });
    await setReminderEnabled(true);

    await pressButton(/Notifications are off/);

    expect(systemLinks.openAppSettings).toHaveBeenCalled();
  });

  test('opens the Log when tapped', async () => {
    const { reminders } = await renderSettings();
    await pressButton('Privacy');

    await act(() => reminders.pressReminder());

    expect(
      await screen.findByRole('tab', { name: 'Log', selected: true }),
    ).toBeVisible();
  });
});

describe('export', () => {
  test('shares the log as a CSV file', async () => {
    const { fileSharing } = await renderSettings({ seed: seedLogEntry });

    await pressButton('Export log as CSV');

    await waitFor(() =>
      expect(fileSharing.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({
          mimeType: 'text/csv',
          content: expect.stringContaining('Smoothie'),
        }),
      ),
    );
  });

  test('reports a failure of the share sheet', async () => {
    const { fileSharing } = await renderSettings({ seed: seedLogEntry });
    fileSharing.shareFile.mockRejectedValue(
      new Error('No space left on device'),
    );

    await pressButton('Export log as CSV');

    expect(
      await screen.findByText(/Couldn’t export your log/),
    ).toBeOnTheScreen();
  });
});

describe('deleting all data', () => {
  test('deletes nothing when cancelled', async () => {
    const { readStores } = await renderSettings({ seed: seedLogEntry });

    await pressButton('Delete all my data');
    await pressButton('Cancel');

    expect(readStores().diary.days.getIds()).toHaveLength(1);
  });

  test('erases the diary and the products', async () => {
    const { readStores } = await renderSettings({ seed: seedLogEntry });

    await deleteAllData();

    const { diary, products } = readStores();
    expect([
      ...diary.days.getIds(),
      ...diary.recipes.getIds(),
      ...products.records.getIds(),
    ]).toEqual([]);
  });

  test('cancels the reminder', async () => {
    const { reminders } = await renderSettings({ seed: seedReminder });

    await deleteAllData();

    expect(reminders.getScheduledReminder()).toBeNull();
  });

  test('keeps the subscription', async () => {
    await renderSettings({ scenarios: ['billing-unavailable'] });

    await deleteAllData();

    expect(await screen.findByText('Trial, ends in 3 days')).toBeVisible();
  });
});
