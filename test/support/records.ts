/** Builders of records as the server sends them. Each takes the fields that differ. */
import { randomUUID } from 'node:crypto';

import { RECORD_DEFINITIONS } from '../../src/repositories/definitions';

export const USER_ID = '00000000-0000-4000-8000-000000000001';
export const TEAMMATE_ID = '00000000-0000-4000-8000-000000000002';
export const WORKSPACE_ID = '00000000-0000-4000-8000-0000000000a1';
export const LOGBOOK_ID = '00000000-0000-4000-8000-0000000000b1';
export const CREATED_AT = '2027-01-08T09:30:00.000Z';

export function buildUser(fields = {}) {
  return {
    id: USER_ID,
    email: 'ana@example.com',
    display_name: 'Ana Torres',
    language: 'en',
    receives_email_notifications: true,
    is_support_staff: false,
    ...fields,
  };
}

export function buildWorkspace(fields = {}) {
  return {
    id: WORKSPACE_ID,
    name: 'Torres Builders',
    logo: null,
    currency: 'EUR',
    time_zone: 'UTC',
    plan: 'pro',
    trial_ends_at: null,
    pro_ends_at: null,
    usage: { logbook_count: 1, member_count: 1, media_bytes: 0 },
    role: 'owner',
    logbook_ids: null,
    access_version: 1,
    ...fields,
  };
}

export function buildMember(fields = {}) {
  return {
    id: TEAMMATE_ID,
    changed_at: 1,
    email: 'luis@example.com',
    display_name: 'Luis Vega',
    role: 'member',
    status: 'active',
    logbook_ids: null,
    ...fields,
  };
}

export function buildLogbook(fields = {}) {
  return {
    id: LOGBOOK_ID,
    changed_at: 1,
    name: 'North site',
    icon: 'construct',
    type: 'general',
    archived: false,
    created_at: CREATED_AT,
    ...fields,
  };
}

export function buildEntryContent(fields = {}) {
  return {
    occurred: { at: CREATED_AT, utc_offset_minutes: 0 },
    title: 'Slab poured',
    text: '',
    details: { kind: 'general' },
    money: null,
    supplier: '',
    responsible_id: null,
    progress: null,
    tags: [],
    attachments: [],
    ...fields,
  };
}

export function buildEntry({ content = {}, ...fields } = {}) {
  return {
    id: randomUUID(),
    changed_at: 1,
    logbook_id: LOGBOOK_ID,
    author_id: USER_ID,
    entry_number: 1,
    version: 1,
    version_id: randomUUID(),
    editor_id: USER_ID,
    edited_at: CREATED_AT,
    deleted_at: null,
    is_locked: false,
    content: buildEntryContent(content),
    ...fields,
  };
}

/** Stores `records`, such as `{ entry: [buildEntry()] }`, as if they had been pulled. */
export function storeRecords(database, records, workspaceId = WORKSPACE_ID) {
  return database.write(transaction => {
    for (const [entityType, list] of Object.entries(records)) {
      const { table, getColumns } = RECORD_DEFINITIONS[entityType];
      const rows = list.map(({ syncState = 'synced', ...record }) => ({
        id: record.id,
        workspace_id: workspaceId,
        changed_at: record.changed_at,
        sync_state: syncState,
        ...getColumns?.(record),
        data: JSON.stringify(record),
      }));
      transaction.replaceRows(table, rows);
    }
  });
}
