import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createNotificationAdapter } from './notificationAdapter';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

// The library's own checks, which run before each native call.
const validateNotification =
  require('@notifee/react-native/dist/validators/validateNotification').default;
const validateTrigger = require('@notifee/react-native/dist/validators/validateTrigger').default;

const HOUR_MS = 3_600_000;
const NOTIFICATION = { id: 'a', title: 'Luis', body: 'Check the pump', path: '/tasks/a' };
const TAP = { type: EventType.PRESS, detail: { notification: { data: { path: '/tasks/a' } } } };
const describeOnAndroid = Platform.OS === 'android' ? describe : () => undefined;

function buildReminder(hourOffset) {
  return { ...NOTIFICATION, id: String(hourOffset), fireAt: Date.now() + hourOffset * HOUR_MS };
}

beforeEach(async () => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  await AsyncStorage.clear();
});

it('shows a valid notification on a named channel', async () => {
  await createNotificationAdapter().showNotification(NOTIFICATION);
  const [notification] = notifee.displayNotification.mock.lastCall;
  expect(validateNotification(notification)).toMatchObject({ data: { path: '/tasks/a' } });
  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: notification.android.channelId, name: 'Team activity' }),
  );
});

it('keeps angle brackets as text, where Android would read HTML', async () => {
  await createNotificationAdapter().showNotification({ ...NOTIFICATION, body: 'pipe <PVC>' });
  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
    Platform.select({ android: 'pipe &lt;PVC>', ios: 'pipe <PVC>' }),
  );
});

it('schedules the 50 soonest reminders that are still to come', async () => {
  const reminders = Array.from({ length: 70 }, (_, index) => buildReminder(60 - index));
  await createNotificationAdapter().replaceReminders(reminders);
  const scheduledIds = notifee.createTriggerNotification.mock.calls.map(([{ id }]) => Number(id));
  expect(scheduledIds).toEqual(Array.from({ length: 50 }, (_, index) => index + 1));
});

it('passes a trigger that the library accepts', async () => {
  const reminder = buildReminder(1);
  await createNotificationAdapter().replaceReminders([reminder]);
  const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(validateTrigger(trigger).timestamp).toBe(reminder.fireAt);
});

it('cancels the earlier reminders when none remains', async () => {
  await createNotificationAdapter().replaceReminders([]);
  expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith();
});

it('delivers once a tap that came before the navigator subscribed', async () => {
  const adapter = createNotificationAdapter();
  const listener = jest.fn();
  await notifee.onBackgroundEvent.mock.lastCall[0](TAP);

  adapter.subscribeToTaps(listener)();
  adapter.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['/tasks/a']]);
});

it('ignores a dismissed notification', async () => {
  const listener = jest.fn();
  createNotificationAdapter().subscribeToTaps(listener);
  await notifee.onForegroundEvent.mock.lastCall[0]({ ...TAP, type: EventType.DISMISSED });
  expect(listener).not.toHaveBeenCalled();
});

it('reports a refused permission as denied', async () => {
  const adapter = createNotificationAdapter();
  const settings = { authorizationStatus: AuthorizationStatus.DENIED };
  notifee.requestPermission.mockResolvedValue(settings);
  notifee.getNotificationSettings.mockResolvedValue(settings);
  expect(await adapter.requestPermission()).toBe(false);
  expect(await adapter.getPermission()).toBe('denied');
});

it('reports the permission as undetermined before asking, when Android says denied', async () => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[Platform.OS === 'ios' ? 'NOT_DETERMINED' : 'DENIED'],
  });
  expect(await createNotificationAdapter().getPermission()).toBe('undetermined');
});

describeOnAndroid('a cold start', () => {
  it('delivers the tap that launched the app', async () => {
    const listener = jest.fn();
    notifee.getInitialNotification.mockResolvedValue(TAP.detail);
    createNotificationAdapter().subscribeToTaps(listener);
    await waitFor(() => expect(listener.mock.calls).toEqual([['/tasks/a']]));
  });
});
