import type { RecordDefinition } from './RecordDefinition';

export const notificationDefinition: RecordDefinition<'notification'> = {
  table: 'notifications',
  getColumns: notification => ({
    comment_id: notification.comment_id,
    is_read: Number(notification.is_read),
    created_at: notification.created_at,
  }),
  applyChange: notification => notification && { ...notification, is_read: true },
};
