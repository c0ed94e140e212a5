import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { Schemas } from '../../api/types';
import { GroupedRow } from '../../components/entries/GroupedRow';
import { SupportConversation } from '../../components/support/SupportConversation';
import {
  Avatar,
  EmptyState,
  ErrorState,
  Header,
  ListRow,
  Pill,
  Screen,
  SkeletonList,
  SplitView,
  Stack,
  Text,
  UnavailableScreen,
  useContentStyle,
} from '../../components/ui';
import { useSupportConversation, useSupportInbox } from '../../hooks/useSupport';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { formatTimeAgo } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { useAccount } from '../../store/contexts';
import { useIsWide } from '../../theme';

const MAX_PREVIEW_LENGTH = 60;

interface ConversationRowProps {
  conversation: Schemas['SupportConversationSummary'];
  onPress: () => void;
}

function ConversationRow({ conversation, onPress }: ConversationRowProps) {
  const { t } = useTranslation();
  const { customer, last_message: message } = conversation;
  const text = message.training ? t('support.training.request') : message.text.replace(/\s+/g, ' ');
  return (
    <ListRow
      leading={<Avatar person={customer} />}
      title={customer.display_name || customer.email}
      subtitle={text.length > MAX_PREVIEW_LENGTH ? `${text.slice(0, MAX_PREVIEW_LENGTH)}…` : text}
      trailing={
        <Stack gap="xs" align="flex-end">
          <Text variant="caption" color="muted">
            {formatTimeAgo(message.created_at)}
          </Text>
          {message.is_reply ? (
            <Pill tone="success" label={t('support.inbox.answered')} />
          ) : (
            <Pill tone="warning" label={t('support.inbox.waiting')} />
          )}
        </Stack>
      }
      onPress={onPress}
    />
  );
}

function ConversationList({ onSelect }: { onSelect: (customerId: string) => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, error, refetch } = useSupportInbox();
  const conversations = data ?? [];
  const waitingCount = conversations.filter(({ last_message }) => !last_message.is_reply).length;

  function renderFallback() {
    if (!isOnline) {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('support.inbox.offlineTitle')}
          message={t('support.offline')}
        />
      );
    }
    if (!data) {
      return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />;
    }
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title={t('support.inbox.empty.title')}
        message={t('support.inbox.empty.message')}
      />
    );
  }

  return (
    <Screen
      header={
        <Header
          title={t('support.inbox.title')}
          subtitle={data && t('support.inbox.waitingCount', { count: waitingCount })}
        />
      }
    >
      <FlatList
        data={conversations}
        keyExtractor={({ customer }) => customer.id}
        contentContainerStyle={useContentStyle()}
        ListEmptyComponent={renderFallback()}
        refreshing={false}
        onRefresh={refetch}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === conversations.length - 1}>
            <ConversationRow conversation={item} onPress={() => onSelect(item.customer.id)} />
          </GroupedRow>
        )}
      />
    </Screen>
  );
}

function StaffConversation({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const customer = useSupportConversation(customerId).data?.customer;
  return (
    <SupportConversation
      customerId={customerId}
      header={
        <Header
          leading={isWide ? 'none' : 'back'}
          title={customer?.display_name || t('support.title')}
          subtitle={
            customer && `${customer.email} · ${t(`support.inbox.languages.${customer.language}`)}`
          }
        />
      }
    />
  );
}

/** Where the accounts that the operator marked as support staff answer. */
export function SupportInboxScreen({ navigation, route }: ScreenProps<'SupportInbox'>) {
  const customerId = route.params?.customerId;
  const { t } = useTranslation();
  const { user } = useAccount();
  const isWide = useIsWide();

  if (!user.is_support_staff) {
    return <UnavailableScreen title={t('support.inbox.title')} reason="notAllowed" />;
  }
  const conversation = customerId && <StaffConversation key={customerId} customerId={customerId} />;
  if (!isWide) {
    return (
      conversation || (
        <ConversationList onSelect={id => navigation.push('SupportInbox', { customerId: id })} />
      )
    );
  }
  return (
    <SplitView
      list={<ConversationList onSelect={id => navigation.setParams({ customerId: id })} />}
      detail={
        conversation || (
          <EmptyState
            icon="chatbubble-outline"
            title={t('support.inbox.choose.title')}
            message={t('support.inbox.choose.message')}
          />
        )
      }
    />
  );
}
