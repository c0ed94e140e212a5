import { createHash } from 'node:crypto';

import axios, { AxiosError } from 'axios';
import WebSocket from 'ws';

import { ApiClient } from '../../../src/api/client';
import { Database } from '../../../src/database/Database';
import { migrateDatabase } from '../../../src/database/migrations';
import { getRecord, listRecords } from '../../../src/repositories/recordRepository';
import {
  countUnsyncedRecords,
  listProblemRecords,
} from '../../../src/repositories/unsyncedWorkRepository';
import { getWorkspace } from '../../../src/repositories/workspaceRepository';
import { createSync } from '../../../src/sync/createSync';
import { createFileStore } from '../../support/fileStore';
import { openSqliteConnection } from '../../support/sqliteConnection';

export const sendOverHttp = axios.getAdapter('http');

/** What an operation of a killed process rejects with. */
export class CrashError extends Error {}

export function createNetworkError(config) {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

export async function computeSha256(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** The real sync engine on real SQLite. The database and the files survive `restart`. */
export class TestDevice {
  connection = openSqliteConnection();
  files = createFileStore();
  networkState = { isConnected: true, isMetered: false };
  networkListeners = new Set();
  uploadsOnWifiOnly = false;
  /** Every request goes through this axios adapter. Replace it to inject a fault. */
  sendRequest = sendOverHttp;
  /** Every commit goes through this function. Replace it to inject a fault. */
  commit = statements => this.connection.executeBatch(statements);

  constructor(user) {
    this.user = user;
    this.userId = user.id;
    this.workspaceId = user.workspaceId;
    this.restart();
  }

  /** Returns a device that has synced once. */
  static async open(user) {
    const device = new TestDevice(user);
    await migrateDatabase(device.connection);
    await device.syncSuccessfully();
    return device;
  }

  /** Kills the app's process at this instant, so that it can neither commit nor send, and starts another. */
  restart() {
    const process = {};
    this.process = process;
    const whileAlive = operation => async argument => {
      if (this.process !== process) {
        throw new CrashError();
      }
      return operation(argument);
    };
    const adapter = whileAlive(config => this.sendRequest(config));
    this.database = new Database({
      ...this.connection,
      executeBatch: whileAlive(statements => this.commit(statements)),
    });
    const { sync, media } = createSync({
      userId: this.userId,
      database: this.database,
      files: this.files,
      api: new ApiClient(this.user.apiUrl, this.user.tokens, { adapter }),
      network: { subscribe: listener => this.subscribeToNetwork(listener) },
      computeSha256,
      uploadsOnWifiOnly: () => this.uploadsOnWifiOnly,
      WebSocket,
    });
    this.sync = sync;
    this.media = media;
  }

  subscribeToNetwork(listener) {
    this.networkListeners.add(listener);
    listener(this.networkState);
    return () => this.networkListeners.delete(listener);
  }

  setNetworkState(state) {
    this.networkState = { ...this.networkState, ...state };
    this.networkListeners.forEach(listener => listener(this.networkState));
  }

  async syncSuccessfully() {
    await this.sync.syncNow();
    const { error } = this.sync.status.getState();
    if (error) {
      throw error;
    }
  }

  /** Returns what a usecase needs. Its `workspace` is null after a removal. */
  async getContext() {
    const { userId, database, media } = this;
    return { userId, database, media, workspace: await getWorkspace(database, this.workspaceId) };
  }

  getRecord(entityType, id) {
    return getRecord(this.database, this.workspaceId, entityType, id);
  }

  listRecords(entityType) {
    return listRecords(this.database, this.workspaceId, entityType);
  }

  countUnsyncedRecords() {
    return countUnsyncedRecords(this.database);
  }

  listProblems() {
    return listProblemRecords(this.database, this.userId, 1000);
  }
}
