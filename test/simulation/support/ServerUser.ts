import { randomUUID } from 'node:crypto';

import { ApiClient } from '../../../src/api/client';
import { ENTITY_TYPES } from '../../../src/repositories/definitions';

/** A user's faultless connection to the server, which arranges and inspects its state. */
export class ServerUser {
  constructor(apiUrl, session, workspaceId = null) {
    this.apiUrl = apiUrl;
    this.session = session;
    this.id = session.user.id;
    this.workspaceId = workspaceId;
    this.tokens = {
      getAccessToken: () => session.access_token,
      refreshAccessToken: async () => {
        const body = { refresh_token: session.refresh_token };
        const refreshed = await new ApiClient(apiUrl).request('post', '/auth/refresh', { body });
        session.access_token = refreshed.access_token;
      },
    };
    this.api = new ApiClient(apiUrl, this.tokens);
  }

  static async signIn(apiUrl, workspaceId = null, email = `${randomUUID()}@example.com`) {
    const body = { email, display_name: 'Test user' };
    const session = await new ApiClient(apiUrl).request('post', '/dev/sessions', { body });
    return new ServerUser(apiUrl, session, workspaceId);
  }

  static async createOwner({ apiUrl = process.env.SIMULATION_API_URL, plan = 'pro' } = {}) {
    const owner = await ServerUser.signIn(apiUrl, randomUUID());
    const settings = { name: 'Ribera Works', logo: null, currency: 'EUR', time_zone: 'UTC' };
    await owner.api.request('post', '/workspaces', {
      body: { id: owner.workspaceId, ...settings },
    });
    if (plan === 'pro') {
      await owner.grantProPlan();
    }
    return owner;
  }

  grantProPlan() {
    return this.api.request('post', `/dev/workspaces/${this.workspaceId}/pro-plan`, {});
  }

  async addMember(role, logbookIds = null) {
    const member = await ServerUser.signIn(this.apiUrl, this.workspaceId);
    const body = { user_id: member.id, role, logbook_ids: logbookIds };
    await this.api.request('post', `/dev/workspaces/${this.workspaceId}/members`, { body });
    return member;
  }

  setAccess(member, role, logbookIds = null) {
    const body = { role, logbook_ids: logbookIds };
    return this.api.request('put', `/workspaces/${this.workspaceId}/members/${member.id}`, {
      body,
    });
  }

  removeMember(member) {
    return this.api.request('delete', `/workspaces/${this.workspaceId}/members/${member.id}`, {});
  }

  async readmitMember(member, role, logbookIds = null) {
    const body = { emails: [member.session.user.email], role, logbook_ids: logbookIds };
    const [{ id }] = await this.api.request('post', `/workspaces/${this.workspaceId}/invitations`, {
      body,
    });
    await member.api.request('post', `/invitations/${id}/accept`, {});
  }

  /** Returns every record that the user may read, by entity type. */
  async loadView() {
    const view = Object.fromEntries(ENTITY_TYPES.map(entityType => [entityType, []]));
    let page = { has_more: true, next_since: '0' };
    while (page.has_more) {
      const query = { workspace_id: this.workspaceId, since: page.next_since };
      page = await this.api.request('get', '/sync/pull', { query });
      ENTITY_TYPES.forEach(entityType => view[entityType].push(...page.records[entityType]));
    }
    return view;
  }

  async listEntries() {
    return (await this.loadView()).entry;
  }

  listVersions(entryId) {
    return this.api.request(
      'get',
      `/workspaces/${this.workspaceId}/entries/${entryId}/versions`,
      {},
    );
  }

  async downloadMedia(mediaId) {
    const { data } = await this.api.send({
      url: `/media/${mediaId}`,
      params: { workspace_id: this.workspaceId },
      responseType: 'arraybuffer',
    });
    return new Uint8Array(data);
  }
}
