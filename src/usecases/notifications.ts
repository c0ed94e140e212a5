import { commitChanges } from '../sync/commitChanges';
import type { ChangeContext } from './context';

export async function markNotificationsRead(
  context: ChangeContext,
  notificationIds: string[],
): Promise<void> {
  if (notificationIds.length > 0) {
    await commitChanges(
      context,
      notificationIds.map(id => ({
        entity_type: 'notification',
        entity_id: id,
        operation: 'read_notification',
        fields: {},
      })),
    );
  }
}
