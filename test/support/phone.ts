import { cleanup } from '@testing-library/react-native';

import { Database } from '../../src/database/Database';
import { migrateDatabase } from '../../src/database/migrations';
import { setCurrentWorkspaceId } from '../../src/repositories/currentWorkspaceRepository';
import { ENTITY_TYPES } from '../../src/repositories/definitions';
import { storeCursor } from '../../src/repositories/pullRepository';
import { getRecord } from '../../src/repositories/recordRepository';
import { storeWorkspace } from '../../src/repositories/workspaceRepository';
import { closeAccount } from '../../src/services/account';
import { SessionService } from '../../src/services/SessionService';
import { useSettingsStore } from '../../src/store/settingsStore';
import { createFakePlatform } from './fakePlatform';
import { installFakeServer } from './fakeServer';
import { buildLogbook, buildMember, buildUser, buildWorkspace, storeRecords } from './records';

const sessions = [];

afterEach(async () => {
  cleanup();
  for (const session of sessions.splice(0)) {
    const { account } = session.state.getState();
    if (account) {
      await closeAccount(account);
    }
  }
});

/** A pull page that holds `records`. */
export function buildPullPage(workspace, records = {}) {
  return {
    workspace,
    records: { ...Object.fromEntries(ENTITY_TYPES.map(type => [type, []])), ...records },
    tombstones: [],
    next_since: '1',
    has_more: false,
    total_entry_count: null,
  };
}

/** The routes of a server that has nothing new, and accepts each change as the device predicted it. */
function createSyncRoutes(database, user, workspace) {
  async function acceptChange({ change_id, entity_type, entity_id }) {
    const visible = await getRecord(database, workspace.id, entity_type, entity_id);
    const { syncState: _syncState, ...fields } = visible ?? {};
    const record = visible && { ...fields, changed_at: visible.changed_at + 1 };
    return { change_id, status: 200, error: null, record };
  }
  return {
    'GET /me': user,
    'GET /workspaces': [workspace],
    'GET /invitations': [],
    'GET /sync/pull': buildPullPage(workspace),
    'POST /sync/push': async ({ body }) => ({
      results: await Promise.all(body.changes.map(acceptChange)),
    }),
  };
}

async function seedDatabase(database, user, workspace, records) {
  const { id, email, display_name } = user;
  const ownMember = buildMember({ id, email, display_name, role: workspace.role });
  await database.write(transaction => {
    storeWorkspace(transaction, workspace);
    const accessVersion = workspace.access_version;
    storeCursor(transaction, workspace.id, { since: '1', accessVersion, fullPull: null });
  });
  await setCurrentWorkspaceId(database, workspace.id);
  await storeRecords(
    database,
    { member: [ownMember, buildMember()], logbook: [buildLogbook()], ...records },
    workspace.id,
  );
}

/**
 * Returns a phone on which Ana Torres has a cached session and a workspace with Luis Vega and the
 * logbook "North site". Nothing is rendered.
 *
 * `records` adds or replaces record types, as in `{ entry: [buildEntry()] }`. `user`, `workspace`
 * and `settings` take the fields that differ. `routes` are those of `installFakeServer`.
 */
export async function createPhone({
  role = 'owner',
  user: userFields = {},
  workspace: workspaceFields = {},
  records = {},
  settings = {},
  routes = {},
  isOnline = false,
  isSignedIn = true,
} = {}) {
  const { platform, device } = createFakePlatform();
  const user = buildUser(userFields);
  const workspace = buildWorkspace({ role, ...workspaceFields });
  const connection = await platform.storage.openDatabase(user.id);
  await migrateDatabase(connection);
  const database = new Database(connection);
  const server = installFakeServer(
    { ...createSyncRoutes(database, user, workspace), ...routes },
    () => device.getNetworkState().isConnected,
  );
  device.setNetworkState({ isConnected: isOnline });
  useSettingsStore.setState(settings);
  await seedDatabase(database, user, workspace, records);
  if (isSignedIn) {
    const tokens = { access_token: 'access-token', refresh_token: 'refresh-token' };
    await platform.secureStore.setItem('session', JSON.stringify({ ...tokens, user }));
  }
  const session = new SessionService(platform);
  sessions.push(session);

  return {
    platform,
    device,
    server,
    session,
    user,
    workspace,
    /** Returns the running account as a usecase's context. Screens see its database's writes. */
    async getContext() {
      await session.restoreSession();
      return { ...session.state.getState().account, platform, user, workspace };
    },
  };
}
