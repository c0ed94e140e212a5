import type { LocalNotification, NotificationAdapter } from '../notifications';

const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** A browser has no scheduler, so reminders fire only while the app is open. */
export function createNotificationAdapter(): NotificationAdapter {
  // Safari on iOS has no Notification outside an installed app.
  const isSupported = 'Notification' in window;
  const tapListeners = new Set<(path: string) => void>();
  let reminderTimers: number[] = [];

  async function showNotification({ id, title, body, path }: LocalNotification): Promise<void> {
    if (isSupported && Notification.permission === 'granted') {
      new Notification(title, { body, tag: id, icon: '/icon.svg' }).onclick = () => {
        window.focus();
        tapListeners.forEach(listener => listener(path));
      };
    }
  }

  return {
    showNotification,
    async getPermission() {
      const permission = isSupported ? Notification.permission : 'denied';
      return permission === 'default' ? 'undetermined' : permission;
    },
    requestPermission: async () =>
      isSupported && (await Notification.requestPermission()) === 'granted',
    async replaceReminders(reminders) {
      reminderTimers.forEach(clearTimeout);
      reminderTimers = reminders
        .filter(reminder => reminder.fireAt - Date.now() < MAX_TIMER_DELAY_MS)
        .map(reminder =>
          window.setTimeout(() => showNotification(reminder), reminder.fireAt - Date.now()),
        );
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
