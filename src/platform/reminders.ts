export interface DailyReminder {
  hour: number;
  minute: number;
  title: string;
  body: string;
}

export interface Reminders {
  /** Prompts when the permission is undetermined; resolves true if granted. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Replaces the scheduled reminder. The time is local to the device. */
  schedule(reminder: DailyReminder): Promise<void>;
  cancel(): Promise<void>;
  /**
   * Calls `listener` when the user taps the reminder, including the tap that
   * launched the app. Returns a function that unsubscribes.
   */
  subscribeToPress(listener: () => void): () => void;
}
