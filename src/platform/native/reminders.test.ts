import notifee, {
  AuthorizationStatus,
  EventType,
  type InitialNotification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createReminders } from './reminders';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const mockNotifee = jest.mocked(notifee);
const detail = { notification: { id: 'daily-reminder' } };

function emitBackgroundEvent(type: EventType) {
  return mockNotifee.onBackgroundEvent.mock.lastCall?.[0]({ type, detail });
}

afterEach(() => jest.useRealTimers());

describe('schedule', () => {
  it.each([
    [
      'today when the time is still to come',
      new Date(2026, 4, 1, 20, 59),
      new Date(2026, 4, 1, 21, 0),
    ],
    [
      'tomorrow when the time is now',
      new Date(2026, 4, 1, 21, 0),
      new Date(2026, 4, 2, 21, 0),
    ],
    [
      'next month on the last evening of a month',
      new Date(2026, 4, 31, 22, 0),
      new Date(2026, 5, 1, 21, 0),
    ],
  ])('starts %s', async (_title, now, expected) => {
    jest.useFakeTimers({ now });

    await createReminders().schedule({
      hour: 21,
      minute: 0,
      title: 'Title',
      body: 'Body',
    });

    expect(
      mockNotifee.createTriggerNotification.mock.lastCall?.[1],
    ).toMatchObject({ timestamp: expected.getTime() });
  });
});

describe('hasPermission', () => {
  it.each([
    [AuthorizationStatus.NOT_DETERMINED, false],
    [AuthorizationStatus.DENIED, false],
    [AuthorizationStatus.AUTHORIZED, true],
    [AuthorizationStatus.PROVISIONAL, true],
  ])(
    'maps authorizationStatus %d to %s',
    async (authorizationStatus, expected) => {
      mockNotifee.getNotificationSettings.mockResolvedValueOnce({
        authorizationStatus,
      } as NotificationSettings);
      await expect(createReminders().hasPermission()).resolves.toBe(expected);
    },
  );
});

describe('subscribeToPress', () => {
  it('reports a press while the app is in the background', async () => {
    const listener = jest.fn();
    createReminders().subscribeToPress(listener);
    await emitBackgroundEvent(EventType.PRESS);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores a dismissal', async () => {
    const listener = jest.fn();
    createReminders().subscribeToPress(listener);
    await emitBackgroundEvent(EventType.DISMISSED);
    expect(listener).not.toHaveBeenCalled();
  });

  it('delivers a press that precedes the subscription once', async () => {
    const listener = jest.fn();
    const reminders = createReminders();
    await emitBackgroundEvent(EventType.PRESS);

    const unsubscribe = reminders.subscribeToPress(listener);
    unsubscribe();
    reminders.subscribeToPress(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports the press that launched the Android app', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const initialNotification = Promise.resolve(detail as InitialNotification);
    mockNotifee.getInitialNotification.mockReturnValueOnce(initialNotification);
    const listener = jest.fn();

    createReminders().subscribeToPress(listener);
    await initialNotification;
    platform.restore();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
