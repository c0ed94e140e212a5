import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useAction } from '../../hooks/useAction';
import {
  useRefreshSupport,
  useUnreadSupportReplies,
  type SupportMessage,
} from '../../hooks/useSupport';
import { useRealtimeEvent } from '../../hooks/useSyncStatus';
import { getValue, setValue } from '../../repositories/keyValueRepository';
import { useAccount } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';
import { useSettingsStore } from '../../store/settingsStore';

const ANNOUNCED_REPLY_KEY = 'announcedSupportReplyId';

/** Tells the user about each reply from support: in a toast, or from the background in a notification. */
export function SupportNotifier() {
  const { t } = useTranslation();
  const { database, platform } = useAccount();
  const navigation = use(NavigationContainerRefContext);
  const reply = useUnreadSupportReplies().at(-1);
  const refreshSupport = useRefreshSupport();
  useRealtimeEvent('support.replied', refreshSupport);
  // The WebSocket is closed while the app is suspended, so an event can be missed.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        void refreshSupport();
      }
    });
    return () => subscription.remove();
  }, [refreshSupport]);

  const announce = useAction(async ({ id, text }: SupportMessage) => {
    if ((await getValue(database, ANNOUNCED_REPLY_KEY)) === id) {
      return;
    }
    await database.write(transaction => setValue(transaction, ANNOUNCED_REPLY_KEY, id));
    const title = t('support.replied');
    if (AppState.currentState === 'background') {
      if (useSettingsStore.getState().showsInboxNotifications) {
        await platform.notifications.showNotification({ id, title, body: text, path: '/support' });
      }
    } else if (navigation?.getCurrentRoute()?.name !== 'SupportChat') {
      showToast({
        message: title,
        action: { label: t('support.read'), onPress: () => navigation?.navigate('SupportChat') },
      });
    }
  });
  const announceReply = useEffectEvent(() => reply && announce.run(reply));
  useEffect(() => {
    announceReply();
  }, [reply?.id]);
  return null;
}
