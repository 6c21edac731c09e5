import notifee, {
  AlarmType,
  AuthorizationStatus,
  type Event,
  EventType,
  type NotificationSettings,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { Platform } from 'react-native';
import { lightColors } from '../../theme/palette';
import type { DailyReminder, Reminders } from '../reminders';

const REMINDER_ID = 'daily-reminder';

/**
 * Call once, outside React: notifee needs its background handler when Android
 * starts the JavaScript runtime without a screen.
 */
export function createReminders(): Reminders {
  const listeners = new Set<() => void>();
  let hasUndeliveredPress = false;

  function deliverPress() {
    hasUndeliveredPress = listeners.size === 0;
    listeners.forEach(listener => listener());
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS && detail.notification?.id === REMINDER_ID) {
      deliverPress();
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the press that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then(initial => {
      if (initial?.notification.id === REMINDER_ID) {
        deliverPress();
      }
    });
  }

  return {
    requestPermission: () => notifee.requestPermission().then(isAuthorized),
    hasPermission: () => notifee.getNotificationSettings().then(isAuthorized),
    schedule: scheduleReminder,
    cancel: () => notifee.cancelNotification(REMINDER_ID),
    subscribeToPress(listener) {
      listeners.add(listener);
      if (hasUndeliveredPress) {
        deliverPress();
      }
      return () => listeners.delete(listener);
    },
  };
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function scheduleReminder({
  hour,
  minute,
  title,
  body,
}: DailyReminder): Promise<void> {
  const channelId = await notifee.createChannel({
    id: REMINDER_ID,
    name: 'Daily reminder',
  });
  await notifee.createTriggerNotification(
    {
      id: REMINDER_ID,
      title,
      body,
      android: {
        channelId,
        color: lightColors.accent,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: getNextOccurrence(hour, minute).getTime(),
      repeatFrequency: RepeatFrequency.DAILY,
      // An inexact alarm needs no special access on Android.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

function getNextOccurrence(hours: number, minutes: number): Date {
  const now = new Date();
  const time = { hours, minutes, seconds: 0, milliseconds: 0 };
  const occurrenceToday = set(now, time);
  return occurrenceToday > now ? occurrenceToday : set(addDays(now, 1), time);
}
