import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import type { Member } from '../../api/types';
import { completeMention, suggestMentions } from '../../domain/comments/mentions';
import { useAction } from '../../hooks/useAction';
import { useWorkspace } from '../../store/contexts';
import { useMessageDraft } from '../../store/messageDraftStore';
import { shadows, spacing } from '../../theme';
import { addComment, type CommentTarget } from '../../usecases/comments';
import { Avatar, ListGroup, ListRow } from '../ui';
import { MessageInput } from './MessageInput';

const MAX_SUGGESTION_COUNT = 4;

interface CommentComposerProps {
  target: CommentTarget;
  /** The other people who can read the target. */
  readers: Member[];
}

export function CommentComposer({ target, readers }: CommentComposerProps) {
  const { t } = useTranslation();
  const context = useWorkspace();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useMessageDraft(target.target_id);
  // Counted from the end, because typing leaves that distance unchanged.
  const [cursorDistanceFromEnd, setCursorDistanceFromEnd] = useState(0);
  const cursorIndex = Math.max(text.length - cursorDistanceFromEnd, 0);
  const suggestions = suggestMentions(text, cursorIndex, readers).slice(0, MAX_SUGGESTION_COUNT);

  const send = useAction(async () => {
    await addComment(context, target, text, readers);
    setText('');
    setCursorDistanceFromEnd(0);
  });

  function insertMention(member: Member) {
    setText(completeMention(text, cursorIndex, member));
    inputRef.current?.focus();
  }

  return (
    <View>
      <MessageInput
        ref={inputRef}
        label={t('comments.write')}
        placeholder={readers.length > 0 ? t('comments.writeOrMention') : t('comments.write')}
        value={text}
        onChangeText={setText}
        onSelectionChange={({ nativeEvent }) =>
          setCursorDistanceFromEnd(Math.max(text.length - nativeEvent.selection.end, 0))
        }
        sendLabel={t('comments.send')}
        onSend={send.run}
        isSending={send.isBusy}
      />
      {suggestions.length > 0 && (
        <ListGroup style={styles.suggestions}>
          {suggestions.map(member => (
            <ListRow
              key={member.id}
              leading={<Avatar person={member} size={28} />}
              title={member.display_name}
              value={t(`common.roles.${member.role}`)}
              trailing={null}
              onPress={() => insertMention(member)}
            />
          ))}
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Above the box, where the keyboard cannot cover it.
  suggestions: {
    position: 'absolute',
    bottom: '100%',
    left: 0,
    right: 0,
    marginBottom: spacing.sm,
    boxShadow: shadows.overlay,
  },
});
