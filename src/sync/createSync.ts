import { DeviceMediaLibrary } from './DeviceMediaLibrary';
import { DeviceSyncEngine } from './DeviceSyncEngine';
import type { MediaLibrary, SyncDependencies, SyncEngine } from './types';

export function createSync(dependencies: SyncDependencies): {
  sync: SyncEngine;
  media: MediaLibrary;
} {
  const media = new DeviceMediaLibrary(dependencies);
  return { sync: new DeviceSyncEngine(dependencies, media), media };
}
