import type { StoreApi } from 'zustand/vanilla';

import type { SyncDependencies, SyncStatus } from './types';

/** What each step of a sync needs. */
export interface SyncContext extends SyncDependencies {
  status: StoreApi<SyncStatus>;
  /** Aborts the step's requests when the engine stops. */
  signal: AbortSignal;
}
