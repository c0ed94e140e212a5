import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { v4 as createId } from 'uuid';

import { removeUnstorableCharacters } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useRefetchAfterSync } from '../../hooks/useRefetchAfterSync';
import { useRefreshSupport, useSupportConversation } from '../../hooks/useSupport';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { useAccount } from '../../store/contexts';
import { useMessageDraft } from '../../store/messageDraftStore';
import { spacing } from '../../theme';
import { MessageInput } from '../comments/MessageInput';
import {
  EmptyState,
  ErrorNotice,
  ErrorState,
  OfflineNotice,
  Screen,
  SkeletonList,
  Stack,
  Text,
  useContentStyle,
} from '../ui';
import { SupportBubble } from './SupportBubble';

function SupportComposer({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const { api } = useAccount();
  const isOnline = useIsOnline();
  const refreshSupport = useRefreshSupport();
  const [text, setText] = useMessageDraft(customerId);
  // Sending the same text again after a lost response reuses its ID, so it is stored once.
  const attempt = useRef<{ id: string; text: string } | null>(null);

  const send = useAction(
    async () => {
      const trimmedText = removeUnstorableCharacters(text).trim();
      if (attempt.current?.text !== trimmedText) {
        attempt.current = { id: createId(), text: trimmedText };
      }
      await api.request('post', '/support/conversations/{customer_id}/messages', {
        path: { customer_id: customerId },
        body: attempt.current,
      });
      attempt.current = null;
      setText('');
      await refreshSupport();
    },
    { showsErrorInline: true },
  );

  return (
    <Stack gap="sm" fill>
      {isOnline ? (
        <ErrorNotice error={send.error} />
      ) : (
        <OfflineNotice message={t('support.offline')} />
      )}
      <MessageInput
        label={t('support.message')}
        placeholder={t('support.message')}
        value={text}
        onChangeText={setText}
        sendLabel={t('support.send')}
        onSend={send.run}
        isSending={send.isBusy}
        isSendDisabled={!isOnline}
      />
    </Stack>
  );
}

/** Tells the server that the reader has seen the messages up to `lastUnreadId`. */
function useReadReceipt(customerId: string, lastUnreadId: string | undefined): void {
  const { api } = useAccount();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const refreshSupport = useRefreshSupport();
  // A failure is not shown: the messages stay unread, and the next visit tries again.
  const markRead = useAction(
    () =>
      api
        .request('post', '/support/conversations/{customer_id}/read', {
          path: { customer_id: customerId },
        })
        .then(refreshSupport),
    { showsErrorInline: true },
  );
  const sendReceipt = useEffectEvent(() => markRead.run());
  useEffect(() => {
    if (lastUnreadId && isFocused && isOnline) {
      sendReceipt();
    }
  }, [lastUnreadId, isFocused, isOnline]);
}

/** The conversation of `customerId`, for that user or for the support staff. */
export function SupportConversation({
  customerId,
  header,
}: {
  customerId: string;
  header: ReactNode;
}) {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const isOnline = useIsOnline();
  const scrollRef = useRef<ScrollView>(null);
  const query = useSupportConversation(customerId);
  const { data, error, refetch } = query;
  useRefetchAfterSync(query);
  const messages = data?.messages ?? [];
  const isStaff = customerId !== userId;
  const unreadMessages = messages.filter(
    message => message.is_reply !== isStaff && !message.is_read,
  );
  useReadReceipt(customerId, unreadMessages.at(-1)?.id);

  function renderFallback() {
    if (!data && isOnline) {
      return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList rowCount={2} />;
    }
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title={t('support.empty.title')}
        message={t('support.empty.message')}
      />
    );
  }

  function scrollToEnd() {
    scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <Screen header={header} footer={<SupportComposer customerId={customerId} />}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[useContentStyle(), styles.messages]}
        onContentSizeChange={scrollToEnd}
        onLayout={scrollToEnd}
      >
        {messages.length === 0 && renderFallback()}
        {messages.map(message => (
          <SupportBubble
            key={message.id}
            message={message}
            isOutgoing={message.is_reply === isStaff}
          />
        ))}
        {!isStaff && messages.at(-1)?.is_reply === false && (
          <Text variant="caption" color="muted" align="center">
            {t('support.awaitingReply')}
          </Text>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ messages: { gap: spacing.md } });
