import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUnreadNotificationIds } from '../../hooks/useInbox';
import { useMembers } from '../../hooks/useMembers';
import { createStyles, radius, spacing } from '../../theme';
import { IconButton, Text } from '../ui';

const MAX_SHOWN_COUNT = 9;

/** The bell with its unread count. A solo user does not see it. */
export function InboxButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { isSolo } = useMembers();
  const count = useUnreadNotificationIds().length;

  if (isSolo && count === 0) {
    return null;
  }
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={count > 0 ? t('activity.inboxWithCount', { count }) : t('activity.inboxTitle')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="badge" color="onPrimary" allowFontScaling={false} isNumeric>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  badge: {
    position: 'absolute',
    top: spacing.xxs,
    right: 0,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.full,
    backgroundColor: colors.dangerFill,
    pointerEvents: 'none',
  },
}));
