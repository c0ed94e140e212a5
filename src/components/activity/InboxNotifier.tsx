import { useEffect } from 'react';

import { announceInboxItems } from '../../services/inboxNotifications';
import { useAccount } from '../../store/contexts';

/** Shows a local notification for each new inbox item. */
export function InboxNotifier() {
  const { database, platform } = useAccount();
  useEffect(() => {
    function announce() {
      announceInboxItems(database, platform.notifications).catch(
        platform.crashReporter.recordError,
      );
    }
    announce();
    return database.subscribe(tables => tables.has('notifications') && announce());
  }, [database, platform]);
  return null;
}
