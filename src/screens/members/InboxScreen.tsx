import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/activity/ActionRow';
import { DayList } from '../../components/activity/DayList';
import { NotificationPermissionNotice } from '../../components/activity/NotificationPermissionNotice';
import { OfflineStrip } from '../../components/sync/OfflineStrip';
import {
  Button,
  EmptyState,
  ErrorState,
  Header,
  IconButton,
  Screen,
  SkeletonList,
  type IconName,
} from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useInboxItems, useUnreadNotificationIds } from '../../hooks/useInbox';
import { useMembers } from '../../hooks/useMembers';
import { describeInboxItem } from '../../i18n/activityTexts';
import type { ScreenProps } from '../../navigation/routes';
import type { InboxItem } from '../../repositories/notificationRepository';
import { useWorkspace } from '../../store/contexts';
import { useIsWide } from '../../theme';
import { markNotificationsRead } from '../../usecases/notifications';

/** An icon on a phone, and a labelled button on the wide layout. */
function HeaderAction(props: { icon: IconName; label: string; onPress: () => void }) {
  return useIsWide() ? (
    <Button {...props} variant="secondary" size="compact" />
  ) : (
    <IconButton {...props} />
  );
}

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>) {
  const { t } = useTranslation();
  const context = useWorkspace();
  const linkTo = useLinkTo();
  const { getPerson } = useMembers();
  const { data: items, error, refetch } = useInboxItems();
  const unreadIds = useUnreadNotificationIds();
  const markRead = useAction((ids: string[]) => markNotificationsRead(context, ids));

  function renderRow(item: InboxItem) {
    const description = describeInboxItem(item, id => getPerson(id).display_name);
    function openItem() {
      if (!item.is_read) {
        markRead.run([item.id]);
      }
      if (description.path) {
        linkTo(description.path);
      }
    }
    return (
      <ActionRow
        actor={getPerson(item.actor_id)}
        description={description}
        at={item.created_at}
        logbookId={item.logbook_id}
        isUnread={!item.is_read}
        onPress={description.path || !item.is_read ? openItem : undefined}
      />
    );
  }

  function renderFallback() {
    if (error) {
      return <ErrorState error={error} onRetry={refetch} />;
    }
    if (!items) {
      return <SkeletonList />;
    }
    return (
      <EmptyState
        icon="notifications-outline"
        title={t('activity.inboxEmpty.title')}
        message={t('activity.inboxEmpty.message')}
      >
        <Button
          variant="secondary"
          label={t('activity.inboxEmpty.action')}
          onPress={() => navigation.navigate('Activity')}
        />
      </EmptyState>
    );
  }

  return (
    <Screen
      header={
        <Header
          title={t('activity.inboxTitle')}
          subtitle={
            unreadIds.length > 0
              ? t('activity.unreadCount', { count: unreadIds.length })
              : context.workspace.name
          }
        >
          {unreadIds.length > 0 && (
            <HeaderAction
              icon="checkmark-done"
              label={t('activity.markAllRead')}
              onPress={() => markRead.run(unreadIds)}
            />
          )}
          <HeaderAction
            icon="pulse-outline"
            label={t('activity.title')}
            onPress={() => navigation.navigate('Activity')}
          />
        </Header>
      }
    >
      <OfflineStrip />
      <DayList
        items={items ?? []}
        getTime={item => item.created_at}
        renderRow={renderRow}
        header={<NotificationPermissionNotice />}
        fallback={renderFallback()}
      />
    </Screen>
  );
}
