import { createHash } from 'node:crypto';
import { TextInput } from 'react-native';

import { createFakeAudio } from './fakeAudio';
import { createFileStore } from './fileStore';
import { openSqliteConnection } from './sqliteConnection';

/** Skia runs on CanvasKit here, so its offscreen surfaces give real pixels. */
async function loadSkia() {
  globalThis.CanvasKit ??= await require('canvaskit-wasm/bin/full/canvaskit')();
}

function createListenerSet() {
  const listeners = new Set();
  return {
    add(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: value => listeners.forEach(listener => listener(value)),
  };
}

/** Keeps each user's database and files in memory, also across a close, as a disk would. */
function createStorage(temporaryFiles) {
  const users = new Map();
  function getUserData(userId) {
    if (!users.has(userId)) {
      users.set(userId, {
        connection: { ...openSqliteConnection(), close: async () => undefined },
        files: createFileStore(temporaryFiles),
      });
    }
    return users.get(userId);
  }
  return {
    openDatabase: async userId => getUserData(userId).connection,
    openFiles: async userId => getUserData(userId).files,
    deleteUserData: jest.fn(async userId => void users.delete(userId)),
  };
}

/**
 * A `Platform` whose adapters are `jest.fn`s with the usual outcome. It starts offline.
 * `device` holds the controls that are no part of the interface.
 */
export function createFakePlatform() {
  const temporaryFiles = new Map();
  const secrets = new Map();
  const networkListeners = createListenerSet();
  const tapListeners = createListenerSet();
  let networkState = { isConnected: false, isMetered: false };

  const device = {
    getNetworkState: () => networkState,
    setNetworkState(state) {
      networkState = { ...networkState, ...state };
      networkListeners.emit(networkState);
    },
    tapNotification: tapListeners.emit,
    /** Returns a `PickedFile` that `FileStore.importFile` can copy. */
    createPickedFile(name = 'photo.jpg', mime = 'image/jpeg', content = `content of ${name}`) {
      const uri = `file:///cache/${temporaryFiles.size}/${name}`;
      const bytes = new Uint8Array(Buffer.from(content));
      temporaryFiles.set(uri, bytes);
      return { uri, name, mime, bytes: bytes.length };
    },
  };

  const platform = {
    config: { apiUrl: 'https://api.jornada.test', webUrl: 'https://jornada.test' },
    deviceName: 'Test phone',
    deviceLocale: 'en-US',
    secureStore: {
      getItem: async key => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      removeItem: async key => void secrets.delete(key),
    },
    storage: createStorage(temporaryFiles),
    network: {
      subscribe(listener) {
        listener(networkState);
        return networkListeners.add(listener);
      },
    },
    photos: {
      takePhoto: jest.fn(async () => device.createPickedFile()),
      pickPhotos: jest.fn(async () => [device.createPickedFile()]),
      prepareImage: jest.fn(async file => ({ ...file, width: 2048, height: 1536 })),
    },
    documents: {
      pickFiles: jest.fn(async () => [device.createPickedFile('plan.pdf', 'application/pdf')]),
      readFile: async file => temporaryFiles.get(file.uri),
      shareDownload: jest.fn(async () => undefined),
      openFile: jest.fn(async () => undefined),
      shareFile: jest.fn(async () => undefined),
      shareText: jest.fn(async () => 'shared'),
    },
    audio: createFakeAudio(device),
    notifications: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => true),
      showNotification: jest.fn(async () => undefined),
      replaceReminders: jest.fn(async () => undefined),
      subscribeToTaps: tapListeners.add,
    },
    billing: null,
    crashReporter: { recordError: jest.fn() },
    computeSha256: async bytes => createHash('sha256').update(bytes).digest('hex'),
    loadSkia,
    openSettings: jest.fn(async () => undefined),
    DateTimeInput: ({ label, value, onChange }) => (
      <TextInput aria-label={label} value={value ?? ''} onChangeText={onChange} />
    ),
    FileDropTarget: ({ children }) => children,
  };
  return { platform, device };
}
