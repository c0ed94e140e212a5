import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useSettingsStore } from '../../store/settingsStore';
import { spacing } from '../../theme';
import { Notice } from '../ui';

/** Offers notifications until the user has answered the system's question. */
export function NotificationPermissionNotice() {
  const { t } = useTranslation();
  const isEnabled = useSettingsStore(settings => settings.showsInboxNotifications);
  const { permission, requestPermission } = useNotificationPermission();
  const request = useAction(requestPermission);

  if (!isEnabled || permission !== 'undetermined') {
    return null;
  }
  return (
    <View style={styles.notice}>
      <Notice
        icon="notifications-outline"
        message={t('activity.permission.message')}
        action={{ label: t('activity.permission.action'), onPress: request.run }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.lg } });
