import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking } from 'react-native';

import { App } from '../../src/App';
import { useFeedbackStore } from '../../src/store/feedbackStore';
import { useSettingsStore } from '../../src/store/settingsStore';
import { createPhone } from './phone';

export * from './records';
export { ErrorResponse } from './fakeServer';

beforeEach(async () => {
  useSettingsStore.setState(useSettingsStore.getInitialState());
  useFeedbackStore.setState(useFeedbackStore.getInitialState());
  await AsyncStorage.clear();
});

function trackListeners(addEventListener) {
  const listeners = new Set();
  addEventListener.mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return value => act(async () => [...listeners].forEach(listener => listener(value)));
}

/**
 * Renders the whole app on the phone of `createPhone`, whose options it takes, and opens `path` as
 * a deep link. Pass `phone` to render on one that the test has prepared.
 *
 *   const app = await renderApp({ role: 'viewer', path: `/logbooks/${LOGBOOK_ID}` });
 *   fireEvent.press(await screen.findByRole('button', { name: 'Report' }));
 */
export async function renderApp({ path = '/', phone = undefined, ...options } = {}) {
  const preparedPhone = phone ?? (await createPhone(options));
  const { platform, session, device } = preparedPhone;
  const emitAppState = trackListeners(AppState.addEventListener);
  const emitUrl = trackListeners(Linking.addEventListener);
  Linking.getInitialURL.mockResolvedValue(`jornada:/${path}`);
  AppState.currentState = 'active';

  render(<App platform={platform} session={session} />);
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0));

  return {
    ...preparedPhone,
    setOnline: isConnected => act(async () => device.setNetworkState({ isConnected })),
    tapNotification: notificationPath => act(async () => device.tapNotification(notificationPath)),
    openUrl: url => emitUrl({ url }),
    setAppState(appState) {
      AppState.currentState = appState;
      return emitAppState(appState);
    },
    /** iOS has no such button, so call this only where `Platform.OS` is `android`. */
    pressAndroidBack: () => act(async () => DeviceEventEmitter.emit('hardwareBackPress')),
  };
}
