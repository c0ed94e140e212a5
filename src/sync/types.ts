import type { StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../api/client';
import type { MediaReference, Workspace } from '../api/types';
import type { Database } from '../database/Database';
import type { FileStore, NetworkMonitor, PickedFile } from '../platform/types';

export interface SyncDependencies {
  userId: string;
  database: Database;
  files: FileStore;
  api: ApiClient;
  network: NetworkMonitor;
  computeSha256(bytes: Uint8Array): Promise<string>;
  uploadsOnWifiOnly(): boolean;
}

export interface SyncStatus {
  /** False without a network, and while the server does not answer. */
  isOnline: boolean;
  isSyncing: boolean;
  lastSyncedAt: string | null;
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
  /** Refreshes the workspace list, pushes, pulls and uploads. Being offline does not reject. */
  syncNow(): Promise<void>;
  /** Stores a workspace that an API call returned, and queues its logo if this device holds it. */
  addWorkspace(workspace: Workspace): Promise<void>;
  /** True while a change in any state, or a file that the server has not confirmed, remains. */
  hasUnsyncedWork(): Promise<boolean>;
  subscribeToEvents(listener: (event: RealtimeEvent) => void): () => void;
}

export type MediaVariant = 'original' | 'thumbnail';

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
  /** `evictableBytes` counts the files that the server has confirmed. */
  getStorageUsage(): Promise<{ totalBytes: number; evictableBytes: number }>;
  evictConfirmedFiles(): Promise<void>;
}
