import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useSettingsStore } from '../../store/settingsStore';
import { Notice } from '../ui';

/** Leads to the system's permission question, which is asked only after this tap. */
export function ReminderOffer() {
  const { t } = useTranslation();
  const isEnabled = useSettingsStore(settings => settings.showsTaskReminders);
  const { permission, requestPermission } = useNotificationPermission();
  return (
    isEnabled &&
    permission === 'undetermined' && (
      <Notice
        icon="alarm-outline"
        title={t('tasks.reminders.offerTitle')}
        message={t('tasks.reminders.offerMessage')}
        action={{ label: t('tasks.reminders.turnOn'), onPress: requestPermission }}
      />
    )
  );
}
