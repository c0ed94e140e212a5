import type { StorageAdapter } from '../types';
import { createFileStore } from './fileStore';
import { openWorkerConnection } from './workerConnection';

export const storageAdapter: StorageAdapter = {
  openDatabase(userId) {
    // Persistent storage is never evicted. The browser may ask the user, so nothing waits for it.
    void navigator.storage.persist();
    return openWorkerConnection(`database-${userId}`);
  },
  async openFiles(userId) {
    const root = await navigator.storage.getDirectory();
    return createFileStore(await root.getDirectoryHandle(`media-${userId}`, { create: true }));
  },
  async deleteUserData(userId) {
    const root = await navigator.storage.getDirectory();
    await root.removeEntry(`database-${userId}`, { recursive: true });
    await root.removeEntry(`media-${userId}`, { recursive: true });
  },
};
