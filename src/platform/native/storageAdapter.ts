import { Directory, Paths } from 'expo-file-system';

import type { StorageAdapter } from '../types';
import { deleteIfPresent, openFileStore } from './fileStore';
import { deleteSqliteDatabase, openSqliteConnection } from './sqliteConnection';

function getDatabaseName(userId: string): string {
  return `jornada-${userId}.db`;
}

/** `AppDelegate.swift` excludes the `media` directory from backups. */
function getMediaDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'media', userId);
}

export const storageAdapter: StorageAdapter = {
  openDatabase: userId => openSqliteConnection(getDatabaseName(userId)),
  openFiles: async userId => openFileStore(getMediaDirectory(userId)),
  async deleteUserData(userId) {
    await deleteSqliteDatabase(getDatabaseName(userId));
    deleteIfPresent(getMediaDirectory(userId));
  },
};
