import { ApiClient, type TokenSource } from '../api/client';
import { Database } from '../database/Database';
import { migrateDatabase } from '../database/migrations';
import type { Platform } from '../platform/types';
import { useSettingsStore } from '../store/settingsStore';
import { createSync } from '../sync/createSync';
import type { MediaLibrary, SyncEngine } from '../sync/types';

/** The open database and services of the signed-in user. */
export interface Account {
  userId: string;
  database: Database;
  api: ApiClient;
  sync: SyncEngine;
  media: MediaLibrary;
}

export async function openAccount(
  platform: Platform,
  userId: string,
  tokens: TokenSource,
): Promise<Account> {
  const files = await platform.storage.openFiles(userId);
  const connection = await platform.storage.openDatabase(userId);
  try {
    await migrateDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
  const database = new Database(connection);
  const api = new ApiClient(platform.config.apiUrl, tokens);
  const { sync, media } = createSync({
    userId,
    database,
    files,
    api,
    network: platform.network,
    computeSha256: platform.computeSha256,
    uploadsOnWifiOnly: () => useSettingsStore.getState().uploadsOnWifiOnly,
  });
  return { userId, database, api, sync, media };
}

export async function closeAccount(account: Account): Promise<void> {
  await account.sync.stop();
  await account.database.close();
}
