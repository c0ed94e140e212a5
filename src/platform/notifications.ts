export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The app path that a tap opens, such as `/tasks/<id>`. */
  path: string;
}

export interface Reminder extends LocalNotification {
  /** Milliseconds since the epoch. */
  fireAt: number;
}

export interface NotificationAdapter {
  getPermission(): Promise<'granted' | 'denied' | 'undetermined'>;
  /** Returns whether notifications are allowed afterwards. */
  requestPermission(): Promise<boolean>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Makes `reminders` the only scheduled notifications. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Calls `listener` with the path of each tapped notification, also one that launched the app. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
