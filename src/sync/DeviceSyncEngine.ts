import { createStore } from 'zustand/vanilla';

import type { Workspace } from '../api/types';
import { hasErrorCode } from '../domain/errors';
import type { NetworkState } from '../platform/types';
import { UNSENT_WORK_TOPIC } from '../repositories/outboxRepository';
import { hasUnsyncedRows } from '../repositories/unsyncedWorkRepository';
import { deleteUpload, listUploadsOfRecord, queueUpload } from '../repositories/uploadRepository';
import { storeWorkspace } from '../repositories/workspaceRepository';
import { CoalescingTask } from './CoalescingTask';
import type { SyncContext } from './context';
import type { DeviceMediaLibrary } from './DeviceMediaLibrary';
import { RealtimeConnection } from './RealtimeConnection';
import { syncRecords, type PullScope } from './syncRecords';
import { getRetryDelay } from './timing';
import type { RealtimeEvent, SyncDependencies, SyncEngine, SyncStatus } from './types';
import { uploadReadyFiles } from './uploaders/uploadQueue';

// Covers a WebSocket that a proxy blocks or that has died without closing.
const POLL_INTERVAL_MS = 60_000;
// A save's own push and its echo on the WebSocket share one pull, after those of the other devices.
const PULL_DELAY_AFTER_SAVE_MS = 100;

type Phase = 'records' | 'uploads';

/** Decides when to sync. Records, uploads and the media cache each run one at a time, and never wait for each other. */
export class DeviceSyncEngine implements SyncEngine {
  readonly status = createStore<SyncStatus>(() => ({
    isOnline: true,
    isSyncing: false,
    lastSyncedAt: null,
    error: null,
    limitError: null,
    isWaitingForWifi: false,
    firstDownload: null,
  }));

  private readonly recordTask = new CoalescingTask(() => this.runRecordPhase());
  private readonly uploadTask = new CoalescingTask(() => this.runUploadPhase());
  private readonly cacheTask = new CoalescingTask(() => this.refreshMediaCache());
  private readonly eventListeners = new Set<(event: RealtimeEvent) => void>();
  private readonly realtime: RealtimeConnection;
  private readonly errors: Record<Phase, unknown> = { records: null, uploads: null };
  private abortController = new AbortController();
  private unsubscribers: (() => void)[] = [];
  private syncTimer: ReturnType<typeof setTimeout> | undefined;
  private pullDelayTimer: ReturnType<typeof setTimeout> | undefined;
  private pullScope: PullScope = new Set();
  private failureCount = 0;
  private isStarted = false;
  private isConnected = true;
  private hasMediaChanged = true;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly media: DeviceMediaLibrary,
  ) {
    this.realtime = new RealtimeConnection(dependencies, {
      onReady: () => this.requestSync('all'),
      onEvent: event => this.handleEvent(event),
    });
  }

  start(): void {
    if (this.isStarted) {
      return;
    }
    const { database, network } = this.dependencies;
    this.isStarted = true;
    this.abortController = new AbortController();
    this.unsubscribers = [
      database.subscribe(topics => this.handleCommit(topics)),
      network.subscribe(state => this.handleNetworkState(state)),
    ];
  }

  async stop(): Promise<void> {
    this.isStarted = false;
    this.unsubscribers.splice(0).forEach(unsubscribe => unsubscribe());
    this.realtime.close();
    this.abortController.abort();
    clearTimeout(this.syncTimer);
    clearTimeout(this.pullDelayTimer);
    this.pullDelayTimer = undefined;
    await Promise.all(
      [this.recordTask, this.uploadTask, this.cacheTask].map(task => task.waitUntilIdle()),
    );
  }

  async syncNow(): Promise<void> {
    this.pullScope = 'all';
    await this.runSync();
  }

  async addWorkspace(workspace: Workspace): Promise<void> {
    const { id, logo } = workspace;
    await this.dependencies.database.write(async transaction => {
      storeWorkspace(transaction, workspace);
      (await listUploadsOfRecord(transaction, id))
        .filter(upload => upload.mediaId !== logo?.id)
        .forEach(replacedLogo => deleteUpload(transaction, replacedLogo.mediaId));
      if (logo) {
        queueUpload(
          transaction,
          { workspaceId: id, entityType: 'workspace', entityId: id },
          null,
          logo,
        );
      }
    });
    this.requestSync([id]);
  }

  hasUnsyncedWork(): Promise<boolean> {
    return hasUnsyncedRows(this.dependencies.database);
  }

  subscribeToEvents(listener: (event: RealtimeEvent) => void): () => void {
    this.eventListeners.add(listener);
    return () => this.eventListeners.delete(listener);
  }

  private handleCommit(topics: ReadonlySet<string>): void {
    this.hasMediaChanged ||= topics.has('media');
    if (topics.has(UNSENT_WORK_TOPIC)) {
      this.pullDelayTimer ??= setTimeout(() => {
        this.pullDelayTimer = undefined;
        this.requestSync([]);
      }, PULL_DELAY_AFTER_SAVE_MS);
      this.requestSync([]);
    }
  }

  private handleNetworkState({ isConnected }: NetworkState): void {
    this.isConnected = isConnected;
    if (isConnected) {
      this.failureCount = 0;
      this.realtime.open();
      this.requestSync('all');
    } else {
      this.realtime.close();
      this.status.setState({ isOnline: false });
    }
  }

  private handleEvent(event: RealtimeEvent): void {
    const { name, workspace_id: workspaceId } = event;
    this.requestSync(name === 'access.changed' || workspaceId === null ? 'all' : [workspaceId]);
    this.eventListeners.forEach(listener => listener(event));
  }

  private extendPullScope(workspaceIds: string[] | 'all'): void {
    this.pullScope =
      workspaceIds === 'all' || this.pullScope === 'all'
        ? 'all'
        : new Set([...this.pullScope, ...workspaceIds]);
  }

  private takePullScope(pushedIds: string[]): PullScope {
    // After a failure, any workspace may have changes that were not pulled.
    this.extendPullScope(this.errors.records ? 'all' : pushedIds);
    const scope = this.pullScope;
    if (scope !== 'all' && this.pullDelayTimer !== undefined) {
      return new Set();
    }
    this.pullScope = new Set();
    return scope;
  }

  private requestSync(workspaceIds: string[] | 'all'): void {
    this.extendPullScope(workspaceIds);
    if (this.isStarted && this.isConnected) {
      void this.runSync();
    }
  }

  private async runSync(): Promise<void> {
    await this.recordTask.run();
    if (!hasErrorCode(this.errors.records, 'network_unreachable')) {
      await this.uploadTask.run();
    }
    // A completed upload changes its media record on the server.
    if (!this.errors.records && (this.pullScope === 'all' || this.pullScope.size > 0)) {
      await this.recordTask.run();
    }
    if (this.isStarted) {
      this.scheduleNextSync();
      void this.cacheTask.run();
    }
  }

  private scheduleNextSync(): void {
    this.failureCount = this.status.getState().error ? this.failureCount + 1 : 0;
    clearTimeout(this.syncTimer);
    this.syncTimer = setTimeout(
      () => this.requestSync('all'),
      this.failureCount > 0 ? getRetryDelay(this.failureCount) : POLL_INTERVAL_MS,
    );
  }

  private async runPhase(
    phase: Phase,
    work: (context: SyncContext) => Promise<void>,
  ): Promise<void> {
    const { signal } = this.abortController;
    if (signal.aborted) {
      return;
    }
    try {
      await work({ ...this.dependencies, status: this.status, signal });
      this.errors[phase] = null;
    } catch (error) {
      this.errors[phase] = signal.aborted ? null : error;
    }
    this.status.setState({ error: this.errors.records ?? this.errors.uploads });
  }

  private async runRecordPhase(): Promise<void> {
    this.status.setState({ isSyncing: true });
    await this.runPhase('records', async context => {
      await syncRecords(context, pushedIds => this.takePullScope(pushedIds));
      this.status.setState({ lastSyncedAt: new Date().toISOString() });
    });
    const isOnline = this.isConnected && !hasErrorCode(this.errors.records, 'network_unreachable');
    this.status.setState({ isSyncing: false, isOnline });
  }

  private runUploadPhase(): Promise<void> {
    return this.runPhase('uploads', context =>
      uploadReadyFiles(context, upload => this.extendPullScope([upload.workspaceId])),
    );
  }

  private async refreshMediaCache(): Promise<void> {
    if (!this.hasMediaChanged || !this.isStarted || this.errors.records) {
      return;
    }
    this.hasMediaChanged = false;
    // A failure only leaves the work for the next sync.
    await this.media.refreshCache(this.abortController.signal).catch(() => {
      this.hasMediaChanged = true;
    });
  }
}
