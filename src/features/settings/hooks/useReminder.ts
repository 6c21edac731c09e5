import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { showToast } from '../../../components/ToastHost';
import { useServices } from '../../../hooks/useServices';
import { scheduleReminder } from '../../../services/reminderSchedule';
import { subscribeToForeground } from '../../../services/subscribeToForeground';
import { trySave } from '../../../services/trySave';

interface Reminder {
  /** HH:mm, or null when the reminder is off. */
  time: string | null;
  isPermissionDenied: boolean;
  setTime(time: string | null): Promise<void>;
}

export function useReminder(): Reminder {
  const {
    platform: { reminders },
    stores: { settings },
  } = useServices();
  const time = useStore(settings, state => state.reminderTime);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  // The user can grant or revoke the permission in the system settings.
  useEffect(() => {
    async function refreshPermission(): Promise<void> {
      const hasPermission = await reminders.hasPermission();
      setIsPermissionDenied(
        wasDenied =>
          !hasPermission &&
          (wasDenied || settings.getState().reminderTime !== null),
      );
    }
    void refreshPermission();
    return subscribeToForeground(refreshPermission);
  }, [reminders, settings]);

  async function setTime(newTime: string | null): Promise<void> {
    try {
      const isDenied =
        newTime !== null && !(await reminders.requestPermission());
      setIsPermissionDenied(isDenied);
      if (!isDenied) {
        // Saved first: closing the permission prompt reschedules from the store.
        settings.save({ reminderTime: newTime });
        await scheduleReminder(reminders, newTime);
      }
    } catch {
      trySave(() => settings.save({ reminderTime: time }));
      showToast('Couldn’t change the reminder. Please try again.');
    }
  }

  return { time, isPermissionDenied, setTime };
}
