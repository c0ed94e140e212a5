/** Arranges teams, comments and support conversations through the API. */
import { randomUUID } from 'node:crypto';

import { ApiUser, requestJson } from './api';
import { buildTaskFields } from './tasks';

function getMemberPath(user: ApiUser) {
  return `/workspaces/${user.workspace.id}/members/${user.id}`;
}

export function setAccess(admin: ApiUser, user: ApiUser, role: string, logbookIds = null) {
  return admin.request('PUT', getMemberPath(user), { role, logbook_ids: logbookIds });
}

export async function inviteAddress(admin: ApiUser, email, role = 'member', logbookIds = null) {
  const [invitation] = await admin.request(
    'POST',
    `/workspaces/${admin.workspace.id}/invitations`,
    { emails: [email], role, logbook_ids: logbookIds },
  );
  return invitation;
}

export function addComment(author: ApiUser, entry, text: string, mentionedUsers: ApiUser[] = []) {
  return author.applyChange('comment', 'create_comment', {
    logbook_id: entry.logbook_id,
    target_type: 'entry',
    target_id: entry.id,
    text,
    mentioned_user_ids: mentionedUsers.map(user => user.id),
  });
}

export function assignTask(admin: ApiUser, logbook, assignee: ApiUser, title: string) {
  return admin.applyChange('task', 'create_task', buildTaskFields(logbook, assignee, { title }));
}

export async function createSupportStaff(displayName = 'Marta Gil') {
  const staff = await ApiUser.createOwner({ displayName });
  await requestJson('POST', `/dev/users/${staff.id}/support-staff`);
  staff.session.user.is_support_staff = true;
  return staff;
}

export function sendSupportMessage(author: ApiUser, customer: ApiUser, text: string) {
  return author.request('POST', `/support/conversations/${customer.id}/messages`, {
    id: randomUUID(),
    text,
  });
}
