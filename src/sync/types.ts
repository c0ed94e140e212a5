import type { StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../api/client';
import type { MediaReference, Workspace } from '../api/types';
import type { Database } from '../database/Database';
import type { AppError } from '../domain/errors';
import type { FileStore, NetworkMonitor, PickedFile } from '../platform/types';
import type { MediaVariant } from '../repositories/localFileRepository';

export interface SyncDependencies {
  userId: string;
  database: Database;
  files: FileStore;
  api: ApiClient;
  network: NetworkMonitor;
  computeSha256(bytes: Uint8Array): Promise<string>;
  uploadsOnWifiOnly(): boolean;
  /** Defaults to the global class, which Node 20 lacks. */
  WebSocket?: typeof WebSocket;
}

export interface SyncStatus {
  /** False without a network, and while the server does not answer. */
  isOnline: boolean;
  isSyncing: boolean;
  lastSyncedAt: string | null;
  /** Why the last sync failed, or null if it succeeded. */
  error: unknown;
  /** The plan limit that held a change or an upload, until the app has shown its prompt. */
  limitError: AppError | null;
  /** True while files wait because the network is metered and uploads need Wi-Fi. */
  isWaitingForWifi: boolean;
  /** Set during a workspace's first download. */
  firstDownload: { workspaceId: string; entryCount: number; totalEntryCount: number } | null;
}

export interface RealtimeEvent {
  name:
    | 'entry.changed'
    | 'task.assigned'
    | 'member.invited'
    | 'report.done'
    | 'workspace.changed'
    | 'access.changed'
    | 'support.replied';
  workspace_id: string | null;
  record_ids: string[];
}

/** Syncs all workspaces of one user. */
export interface SyncEngine {
  status: StoreApi<SyncStatus>;
  /** Starts syncing by itself: now, after each save, on reconnect and on each WebSocket event. */
  start(): void;
  /** Resolves when no sync uses the database any more. */
  stop(): Promise<void>;
  /** Refreshes the workspace list, pushes, pulls and uploads. A failure goes to `status`. */
  syncNow(): Promise<void>;
  /** Stores a workspace that an API call returned, and queues its logo if this device holds it. */
  addWorkspace(workspace: Workspace): Promise<void>;
  /** True while a change in any state, a draft, or a file that the server has not confirmed, remains. */
  hasUnsyncedWork(): Promise<boolean>;
  subscribeToEvents(listener: (event: RealtimeEvent) => void): () => void;
}

export type { MediaVariant };

/** The user's media files on this device. */
export interface MediaLibrary {
  /** Copies a picked file into the app's own directory. Rejects an empty or oversized one. */
  importFile(file: PickedFile): Promise<MediaReference>;
  importBytes(bytes: Uint8Array, mime: string): Promise<MediaReference>;
  /** Returns a local URI, after downloading the file if the device lacks it. */
  getUri(workspaceId: string, mediaId: string, variant: MediaVariant): Promise<string>;
  readBytes(workspaceId: string, mediaId: string): Promise<Uint8Array>;
  /** Downloads every original of a logbook, for offline use. */
  downloadLogbook(
    workspaceId: string,
    logbookId: string,
    onProgress: (fraction: number) => void,
  ): Promise<void>;
  /** `evictableBytes` counts the originals that the server has confirmed. */
  getStorageUsage(): Promise<{ totalBytes: number; evictableBytes: number }>;
  evictConfirmedFiles(): Promise<void>;
}
