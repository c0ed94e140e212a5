import axios from 'axios';

import { getWorkspace } from '../../../src/repositories/workspaceRepository';
import { listRecords } from '../../../src/repositories/recordRepository';
import { SessionService } from '../../../src/services/SessionService';
import { createFileStore } from '../../support/fileStore';
import { openSqliteConnection } from '../../support/sqliteConnection';
import { addEntry, createWorkspace, waitUntil } from '../support/scenario';
import { ServerUser } from '../support/ServerUser';
import { computeSha256, createNetworkError, sendOverHttp } from '../support/TestDevice';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

let owner, logbookId, session, secrets, isRefreshReachable;

function createPlatform() {
  const connections = new Map();
  return {
    config: { apiUrl: owner.apiUrl },
    secureStore: {
      getItem: async key => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      removeItem: async key => void secrets.delete(key),
    },
    storage: {
      async openDatabase(userId) {
        connections.set(userId, connections.get(userId) ?? openSqliteConnection());
        return { ...connections.get(userId), close: async () => undefined };
      },
      openFiles: async () => createFileStore(),
      deleteUserData: async userId => void connections.delete(userId),
    },
    notifications: { replaceReminders: async () => undefined },
    computeSha256,
  };
}

/** Starts a new session of `user` on the shared device, and returns its account. */
async function signIn(user, overrides = {}) {
  const signedIn = await ServerUser.signIn(user.apiUrl, null, user.session.user.email);
  secrets.set('session', JSON.stringify({ ...signedIn.session, ...overrides }));
  await session.restoreSession();
  return session.state.getState().account;
}

async function queueEntry(account) {
  await account.sync.syncNow();
  const workspace = await getWorkspace(account.database, owner.workspaceId);
  await addEntry({ getContext: () => ({ ...account, workspace }) }, logbookId);
}

beforeEach(async () => {
  isRefreshReachable = true;
  axios.defaults.adapter = config =>
    config.url === '/auth/refresh' && !isRefreshReachable
      ? Promise.reject(createNetworkError(config))
      : sendOverHttp(config);
  ({ owner, logbookId } = await createWorkspace());
  secrets = new Map();
  session = new SessionService(createPlatform());
});

describe('an entry that is queued when its author signs out', () => {
  let author, hadUnsyncedWork;

  beforeEach(async () => {
    author = await owner.addMember('member');
    const account = await signIn(author);
    await queueEntry(account);
    hadUnsyncedWork = await account.sync.hasUnsyncedWork();
    await session.signOut({ deletesLocalData: !hadUnsyncedWork });
  });

  it('gives the sign-out a reason to warn', () => {
    expect(hadUnsyncedWork).toBe(true);
  });

  it('is neither seen nor uploaded by the next user', async () => {
    const account = await signIn(owner);

    await account.sync.syncNow();

    expect(await listRecords(account.database, owner.workspaceId, 'entry')).toEqual([]);
    expect(await owner.listEntries()).toEqual([]);
  });

  it('syncs when its author returns', async () => {
    const account = await signIn(author);

    await account.sync.syncNow();

    expect(await owner.listEntries()).toMatchObject([{ author_id: author.id }]);
  });
});

it('stays signed in when a token refresh times out, and syncs after the next one', async () => {
  const account = await signIn(owner, { access_token: 'expired' });
  isRefreshReachable = false;

  await account.sync.syncNow();
  expect(account.sync.status.getState().isOnline).toBe(false);
  isRefreshReachable = true;
  await account.sync.syncNow();

  expect(session.state.getState().phase).toBe('signedIn');
  expect(account.sync.status.getState().error).toBeNull();
});

it('signs out when the server refuses a refresh, and keeps the unsynced work', async () => {
  await queueEntry(await signIn(owner));
  await session.signOut({ deletesLocalData: false });
  const revokedAccount = await signIn(owner, { access_token: 'expired', refresh_token: 'revoked' });

  await revokedAccount.sync.syncNow();
  await waitUntil(() => session.state.getState().phase === 'signedOut');

  expect(await (await signIn(owner)).sync.hasUnsyncedWork()).toBe(true);
});
