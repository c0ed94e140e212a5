import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { t } from 'i18next';
import { Platform } from 'react-native';

import { lightColors } from '../../theme/colors';
import type { LocalNotification, NotificationAdapter, Reminder } from '../notifications';

/** Android keeps 50 scheduled notifications of an app, and iOS 64. */
const MAX_REMINDER_COUNT = 50;
/** Notifee rejects a time that has passed when the call reaches it. */
const MIN_REMINDER_DELAY_MS = 2000;
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

type ChannelId = 'inbox' | 'reminders';

/** Creating an existing channel renames it, so its name follows the app's language. */
function createChannel(id: ChannelId): Promise<string> {
  return notifee.createChannel({
    id,
    name: t(`device.channels.${id}`),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

/** Android renders a notification's title and body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

function toNotification(
  { id, title, body, path }: LocalNotification,
  channelId: ChannelId,
): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { path },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: lightColors.primary,
      // Without this action a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

async function scheduleReminders(reminders: Reminder[]): Promise<void> {
  await notifee.cancelTriggerNotifications();
  await createChannel('reminders');
  const upcoming = reminders
    .filter(reminder => reminder.fireAt > Date.now())
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_REMINDER_COUNT);
  for (const reminder of upcoming) {
    await notifee.createTriggerNotification(toNotification(reminder, 'reminders'), {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(reminder.fireAt, Date.now() + MIN_REMINDER_DELAY_MS),
      // An inexact alarm fires in Doze mode and needs no special permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  }
}

/** Listens from the start of the app, and keeps a tap until the navigator subscribes. */
function listenToTaps(): NotificationAdapter['subscribeToTaps'] {
  const listeners = new Set<(path: string) => void>();
  let pendingPath: string | null = null;
  let hasSeenTap = false;

  function deliverTap(notification: Notification | undefined): void {
    const path = notification?.data?.path;
    if (typeof path === 'string') {
      hasSeenTap = true;
      pendingPath = listeners.size === 0 ? path : null;
      listeners.forEach(listener => listener(path));
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      deliverTap(detail.notification);
    }
  }

  /** iOS reports a launching tap as an event. Android may report it only here. */
  async function deliverLaunchingTap(): Promise<void> {
    const initial = Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
    if (!hasSeenTap) {
      deliverTap(initial?.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    if (pendingPath) {
      listener(pendingPath);
      pendingPath = null;
    }
    void deliverLaunchingTap();
    return () => listeners.delete(listener);
  };
}

export function createNotificationAdapter(): NotificationAdapter {
  const reminderMutex = new Mutex();
  return {
    async getPermission() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      if (authorizationStatus > AuthorizationStatus.DENIED) {
        return 'granted';
      }
      // Android reports DENIED also before it has asked.
      const hasAsked =
        Platform.OS === 'android'
          ? (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null
          : authorizationStatus === AuthorizationStatus.DENIED;
      return hasAsked ? 'denied' : 'undetermined';
    },
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return authorizationStatus > AuthorizationStatus.DENIED;
    },
    async showNotification(notification) {
      await createChannel('inbox');
      await notifee.displayNotification(toNotification(notification, 'inbox'));
    },
    replaceReminders: reminders => reminderMutex.runExclusive(() => scheduleReminders(reminders)),
    subscribeToTaps: listenToTaps(),
  };
}
