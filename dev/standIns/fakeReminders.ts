import type { DailyReminder, Reminders } from '../../src/platform/reminders';
import type { DeviceConditionsStore } from './deviceConditions';

export interface FakeReminders extends Reminders {
  getScheduledReminder(): DailyReminder | null;
  pressReminder(): void;
}

export function createFakeReminders(
  conditions: DeviceConditionsStore,
): FakeReminders {
  const pressListeners = new Set<() => void>();
  let scheduledReminder: DailyReminder | null = null;
  const hasPermission = async () =>
    conditions.getState().areNotificationsAllowed;
  return {
    hasPermission,
    requestPermission: hasPermission,
    async schedule(reminder) {
      scheduledReminder = reminder;
    },
    async cancel() {
      scheduledReminder = null;
    },
    subscribeToPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    getScheduledReminder: () => scheduledReminder,
    pressReminder: () => pressListeners.forEach(listener => listener()),
  };
}
