/** Turns new inbox items into local notifications, with the app open or during a background sync. */
import { t } from 'i18next';
import moment from 'moment';

import type { Workspace } from '../api/types';
import type { Database } from '../database/Database';
import { describeInboxItem } from '../i18n/activityTexts';
import type { NotificationAdapter } from '../platform/notifications';
import { getCurrentWorkspaceId } from '../repositories/currentWorkspaceRepository';
import { getValue, setValue } from '../repositories/keyValueRepository';
import { listInboxItems, type InboxItem } from '../repositories/notificationRepository';
import { listRecords } from '../repositories/recordRepository';
import { listWorkspaces } from '../repositories/workspaceRepository';
import { useSettingsStore } from '../store/settingsStore';

/** After days offline, or on a new device, only the latest few are announced. */
const MAX_NOTIFICATION_COUNT = 4;
const MAX_AGE_DAYS = 3;
const MAX_BODY_LENGTH = 300;

/** Returns the unread items that no earlier call returned, newest first. */
function claimNewItems(database: Database, workspaceId: string): Promise<InboxItem[]> {
  const key = `announcedInboxTimestamp:${workspaceId}`;
  return database.write(async transaction => {
    const announcedTimestamp = (await getValue<number>(transaction, key)) ?? 0;
    const items = (await listInboxItems(transaction, workspaceId)).filter(
      item => !item.is_read && item.changed_at > announcedTimestamp,
    );
    if (items.length > 0) {
      setValue(transaction, key, Math.max(...items.map(item => item.changed_at)));
    }
    return items;
  });
}

async function announceWorkspaceItems(
  database: Database,
  notifications: NotificationAdapter,
  workspace: Workspace,
): Promise<void> {
  const items = (await claimNewItems(database, workspace.id))
    .filter(item => moment().diff(item.created_at, 'days') < MAX_AGE_DAYS)
    .slice(0, MAX_NOTIFICATION_COUNT);
  if (items.length === 0 || !useSettingsStore.getState().showsInboxNotifications) {
    return;
  }
  const members = await listRecords(database, workspace.id, 'member');
  const isCurrent = workspace.id === (await getCurrentWorkspaceId(database));
  const getName = (userId: string) =>
    members.find(member => member.id === userId)?.display_name ?? t('common.formerMember');

  for (const item of items.reverse()) {
    const { headline, subject, excerpt, path } = describeInboxItem(item, getName);
    await notifications.showNotification({
      id: item.id,
      title: isCurrent ? headline : `${workspace.name} · ${headline}`,
      body: [subject, excerpt].filter(Boolean).join('\n').slice(0, MAX_BODY_LENGTH),
      // A path opens inside the current workspace, so another one's item leads to the picker.
      path: isCurrent ? (path ?? '/inbox') : '/workspaces',
    });
  }
}

/** Shows each new inbox item of every workspace once. */
export async function announceInboxItems(
  database: Database,
  notifications: NotificationAdapter,
): Promise<void> {
  for (const workspace of await listWorkspaces(database)) {
    await announceWorkspaceItems(database, notifications, workspace);
  }
}
