/** Builders of comments and notifications as the server sends them, written by the teammate just now. */
import { randomUUID } from 'node:crypto';

import { LOGBOOK_ID, TEAMMATE_ID } from './records';

export function buildComment(entry, fields = {}) {
  return {
    id: randomUUID(),
    changed_at: 1,
    logbook_id: entry.logbook_id,
    target_type: 'entry',
    target_id: entry.id,
    author_id: TEAMMATE_ID,
    text: 'Pump is booked.',
    mentioned_user_ids: [],
    created_at: new Date().toISOString(),
    ...fields,
  };
}

export function buildNotification(fields = {}) {
  return {
    id: randomUUID(),
    changed_at: 1,
    kind: 'mentioned',
    actor_id: TEAMMATE_ID,
    logbook_id: LOGBOOK_ID,
    entry_id: null,
    task_id: null,
    comment_id: null,
    subject: 'Slab poured',
    is_read: false,
    created_at: new Date().toISOString(),
    ...fields,
  };
}
