import { useTranslation } from 'react-i18next';

import { useUpdateProfile } from '../../components/settings/useUpdateProfile';
import {
  ChoiceRow,
  Header,
  ListGroup,
  Notice,
  OfflineNotice,
  Screen,
  ScrollContent,
  Section,
} from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { useAccount } from '../../store/contexts';
import { useSettingsStore } from '../../store/settingsStore';

function PermissionNotice() {
  const { t } = useTranslation();
  const { openSettings } = useAccount().platform;
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === 'undetermined') {
    return (
      <Notice
        icon="notifications-outline"
        message={t('settings.notifications.undetermined')}
        action={{ label: t('settings.notifications.allow'), onPress: requestPermission }}
      />
    );
  }
  return (
    permission === 'denied' && (
      <Notice
        tone="warning"
        icon="notifications-off-outline"
        message={t('settings.notifications.denied')}
        action={
          openSettings
            ? { label: t('settings.notifications.openSettings'), onPress: openSettings }
            : undefined
        }
      />
    )
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { user } = useAccount();
  const isOnline = useIsOnline();
  const { showsTaskReminders, showsInboxNotifications } = useSettingsStore();
  const updateProfile = useUpdateProfile();
  const toggleEmails = useAction(() =>
    updateProfile({ receives_email_notifications: !user.receives_email_notifications }),
  );
  return (
    <Screen header={<Header title={t('settings.notifications.title')} />}>
      <ScrollContent>
        <PermissionNotice />
        <Section title={t('settings.sections.device')}>
          <ListGroup>
            <ChoiceRow
              control="switch"
              title={t('settings.notifications.reminders')}
              subtitle={t('settings.notifications.remindersHint')}
              isChecked={showsTaskReminders}
              onPress={() => useSettingsStore.setState({ showsTaskReminders: !showsTaskReminders })}
            />
            <ChoiceRow
              control="switch"
              title={t('settings.notifications.inbox')}
              subtitle={t('settings.notifications.inboxHint')}
              isChecked={showsInboxNotifications}
              onPress={() =>
                useSettingsStore.setState({ showsInboxNotifications: !showsInboxNotifications })
              }
            />
          </ListGroup>
        </Section>
        <Section title={t('settings.notifications.emailSection')}>
          <ListGroup>
            <ChoiceRow
              control="switch"
              title={t('settings.notifications.email')}
              subtitle={t('settings.notifications.emailHint', { email: user.email })}
              isChecked={user.receives_email_notifications}
              disabled={!isOnline || toggleEmails.isBusy}
              onPress={toggleEmails.run}
            />
          </ListGroup>
          {!isOnline && <OfflineNotice message={t('settings.notifications.emailOffline')} />}
        </Section>
      </ScrollContent>
    </Screen>
  );
}
