import type { MediaLibrary, SyncDependencies, SyncEngine } from './types';

export function createSync(_dependencies: SyncDependencies): {
  sync: SyncEngine;
  media: MediaLibrary;
} {
  throw new Error('createSync is not implemented.');
}
