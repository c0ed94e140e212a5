/** What the app needs from the device. Each entry point hands in its implementation. */
import type { ComponentType, ReactNode } from 'react';

import type { SqlConnection } from '../database/connection';
import type { AudioAdapter } from './audio';
import type { Billing } from './billing';
import type { NotificationAdapter } from './notifications';

export interface AppConfig {
  apiUrl: string;
  /** Where shared links lead. */
  webUrl: string;
  privacyUrl?: string;
  termsUrl?: string;
}

/** Holds the session's tokens. A failed write rejects. */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** A temporary file from a picker, the camera or the recorder. */
export interface PickedFile {
  uri: string;
  name: string;
  mime: string;
  bytes: number;
}

export interface PreparedImage extends PickedFile {
  width: number;
  height: number;
}

/** One user's durable media directory. A write is atomic, and durable when it resolves. */
export interface FileStore {
  importFile(name: string, sourceUri: string): Promise<void>;
  writeBytes(name: string, bytes: Uint8Array): Promise<void>;
  /** Reads the whole file, or `range` of it. Rejects if the file is missing. */
  readBytes(name: string, range?: { offset: number; length: number }): Promise<Uint8Array>;
  /** Returns null if the file is missing. */
  getSize(name: string): Promise<number | null>;
  /** Returns a URI for an image, a player or the share sheet, or null if the file is missing. */
  getUri(name: string): Promise<string | null>;
  deleteFile(name: string): Promise<void>;
  listFiles(): Promise<{ name: string; bytes: number }[]>;
}

/** One SQLite database and one media directory for each user. */
export interface StorageAdapter {
  openDatabase(userId: string): Promise<SqlConnection>;
  openFiles(userId: string): Promise<FileStore>;
  /** The user's database must be closed. */
  deleteUserData(userId: string): Promise<void>;
}

export interface NetworkState {
  isConnected: boolean;
  /** True on mobile data. */
  isMetered: boolean;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on every change. Returns the unsubscriber. */
  subscribe(listener: (state: NetworkState) => void): () => void;
}

/** A cancelled picker gives no file. A denied camera rejects with `camera_denied`. */
export interface PhotoAdapter {
  takePhoto(): Promise<PickedFile | null>;
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
  /** Returns an upright copy of at most `maxEdge` pixels, or rejects with `image_unreadable`. */
  prepareImage(
    file: PickedFile,
    options: { maxEdge: number; format: 'jpeg' | 'png' },
  ): Promise<PreparedImage>;
}

export interface FileContent {
  name: string;
  mime: string;
  bytes: Uint8Array;
}

export interface Download {
  url: string;
  headers: Record<string, string>;
  name: string;
  mime: string;
  onProgress: (receivedBytes: number) => void;
}

export interface DocumentAdapter {
  pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
  readFile(file: PickedFile): Promise<Uint8Array>;
  /** Like `shareFile`, for a file that may not fit in memory. */
  shareDownload(download: Download): Promise<void>;
  /** Offers the file to other apps under `name`. A browser downloads it. */
  shareFile(file: FileContent): Promise<void>;
  /** Shows the file in the system's viewer, or shares it where there is none. */
  openFile(file: FileContent): Promise<void>;
  /** Returns `copied` where the text went to the clipboard, for want of a share sheet. */
  shareText(text: string): Promise<'shared' | 'copied'>;
}

export interface CrashReporter {
  /** Reports the error's type and stack, and never its message, which can hold entry content. */
  recordError(error: Error): void;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | null;
  onChange: (value: string) => void;
}

export interface FileDropTargetProps {
  /** Receives files that are dropped or pasted while `isEnabled`. */
  onFiles: (files: PickedFile[]) => void;
  isEnabled: boolean;
  children: ReactNode;
}

export interface Platform {
  config: AppConfig;
  /** Names this device in the list of signed-in devices. */
  deviceName: string;
  /** A BCP 47 tag, such as `es-MX`. */
  deviceLocale: string;
  secureStore: SecureStore;
  storage: StorageAdapter;
  network: NetworkMonitor;
  photos: PhotoAdapter;
  documents: DocumentAdapter;
  audio: AudioAdapter;
  notifications: NotificationAdapter;
  /** Null where the build has no app store adapter. */
  billing: Billing | null;
  crashReporter: CrashReporter;
  /** Returns the lowercase hexadecimal digest. */
  computeSha256(bytes: Uint8Array): Promise<string>;
  /** Resolves when a module that imports Skia may be loaded. */
  loadSkia(): Promise<void>;
  /** Opens the app's permission settings. Null in a browser, which has no such link. */
  openSettings: (() => Promise<void>) | null;
  /** Wraps the whole app, inside its theme. */
  Shell?: ComponentType<{ children: ReactNode }>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  FileDropTarget: ComponentType<FileDropTargetProps>;
}
