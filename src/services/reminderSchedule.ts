import type { Reminders } from '../platform/reminders';
import type { Stores } from '../store/createStores';
import { subscribeToForeground } from './subscribeToForeground';

// The reminder shows on the lock screen, so it does not mention acne or skin.
const REMINDER_TEXT = {
  title: 'Your daily check-in',
  body: 'Take a moment to note how today went.',
};

/** `time` is HH:mm, or null to cancel the reminder. */
export function scheduleReminder(
  reminders: Reminders,
  time: string | null,
): Promise<void> {
  if (time === null) {
    return reminders.cancel();
  }
  return reminders.schedule({
    ...REMINDER_TEXT,
    hour: Number(time.slice(0, 2)),
    minute: Number(time.slice(3)),
  });
}

/**
 * Reschedules the reminder at launch and on foreground, so that it follows the
 * time zone. Returns a function that stops this.
 */
export function startReminderSync(
  reminders: Reminders,
  settings: Stores['settings'],
): () => void {
  function reschedule(): void {
    // After a failure the previous schedule remains until the next foreground.
    scheduleReminder(reminders, settings.getState().reminderTime).catch(
      () => {},
    );
  }
  reschedule();
  return subscribeToForeground(reschedule);
}
