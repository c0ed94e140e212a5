/** Arranges server state through the API, so that a test spends its steps on the flow that it tests. */
import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

export async function requestJson(method, path, body?, accessToken?) {
  const response = await fetch(process.env.E2E_API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  expect(response.ok, `${method} ${path}: ${text}`).toBe(true);
  return text ? JSON.parse(text) : undefined;
}

export function createEmail() {
  return `person-${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the emails to `address`, newest first, each as `{ subject, plain, html }`. */
export function listEmails(address) {
  return requestJson('GET', `/dev/mailbox/${address}`);
}

export function buildContent(overrides = {}) {
  return {
    occurred: { at: new Date().toISOString(), utc_offset_minutes: 60 },
    title: 'Footing excavated',
    text: '',
    details: { kind: 'general' },
    money: null,
    supplier: '',
    responsible_id: null,
    progress: null,
    tags: [],
    attachments: [],
    ...overrides,
  };
}

export function buildEdits(entry, newValues) {
  return Object.fromEntries(
    Object.entries(newValues).map(([name, value]) => [
      name,
      { base_value: entry.content[name], new_value: value },
    ]),
  );
}

export class ApiUser {
  /** The workspace that the methods act on. */
  workspace = null;

  constructor(readonly session) {}

  static async signIn(displayName = 'Sam Ortiz', email = createEmail()) {
    return new ApiUser(
      await requestJson('POST', '/dev/sessions', { email, display_name: displayName }),
    );
  }

  static async createOwner({ displayName = 'Ana Ruiz', plan = 'pro' } = {}) {
    const owner = await ApiUser.signIn(displayName);
    const settings = {
      name: 'Ribera Works',
      logo: null,
      currency: 'EUR',
      time_zone: 'Europe/Madrid',
    };
    owner.workspace = await owner.request('POST', '/workspaces', { id: randomUUID(), ...settings });
    if (plan === 'pro') {
      await requestJson('POST', `/dev/workspaces/${owner.workspace.id}/pro-plan`);
    }
    return owner;
  }

  /** Signs in to the demo workspace, which tests share and so must not change. */
  static async signInToDemo(email = 'ana@example.com') {
    const user = await ApiUser.signIn('', email);
    [user.workspace] = await user.request('GET', '/workspaces');
    return user;
  }

  get id() {
    return this.session.user.id;
  }

  get email() {
    return this.session.user.email;
  }

  request(method, path, body?) {
    return requestJson(method, path, body, this.session.access_token);
  }

  async addMember(role, displayName = 'Luis Mora', logbookIds = null) {
    const member = await ApiUser.signIn(displayName);
    member.workspace = this.workspace;
    await requestJson('POST', `/dev/workspaces/${this.workspace.id}/members`, {
      user_id: member.id,
      role,
      logbook_ids: logbookIds,
    });
    return member;
  }

  /** Returns the change's result, whatever its status. */
  async pushChange(entityType, operation, fields = {}, entityId = randomUUID()) {
    const change = {
      change_id: randomUUID(),
      entity_type: entityType,
      entity_id: entityId,
      operation,
      base_version: 0,
      client_created_at: new Date().toISOString(),
      fields,
    };
    const { results } = await this.request('POST', '/sync/push', {
      workspace_id: this.workspace.id,
      changes: [change],
    });
    return results[0];
  }

  /** Pushes one change that must succeed, and returns its server copy. */
  async applyChange(...change) {
    const { error, record } = await this.pushChange(...change);
    expect(error).toBeNull();
    return record;
  }

  async pullRecords(entityType) {
    return (await this.request('GET', `/sync/pull?workspace_id=${this.workspace.id}&since=0`))
      .records[entityType];
  }

  createLogbook(name = 'North Bridge site', type = 'general') {
    return this.applyChange('logbook', 'create_logbook', { name, icon: 'construction', type });
  }

  createEntry(logbook, content = {}) {
    return this.applyChange('entry', 'create_entry', {
      logbook_id: logbook.id,
      content: buildContent(content),
    });
  }

  /** Edits the server copy `entry`. */
  updateEntry(entry, newValues) {
    return this.applyChange('entry', 'update_entry', buildEdits(entry, newValues), entry.id);
  }
}
