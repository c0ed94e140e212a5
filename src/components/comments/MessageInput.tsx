import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { MAX_COMMENT_LENGTH } from '../../domain/limits';
import { radius, sizes, useColors } from '../../theme';
import { Icon, Row, Stack, TextField, Touchable, type TextFieldProps } from '../ui';

interface MessageInputProps extends TextFieldProps {
  value: string;
  sendLabel: string;
  onSend: () => void;
  isSending?: boolean;
  /** Keeps the text editable, and only prevents sending. */
  isSendDisabled?: boolean;
}

/** A growing text box with a send button, for comments and for the support chat. */
export function MessageInput({
  sendLabel,
  onSend,
  isSending,
  isSendDisabled,
  error,
  ...field
}: MessageInputProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const length = field.value.trim().length;
  const isTooLong = length > MAX_COMMENT_LENGTH;
  return (
    <Row align="flex-end">
      <Stack fill>
        <TextField
          {...field}
          hidesLabel
          multiline
          scrollEnabled
          error={isTooLong ? t('common.tooLong', { limit: MAX_COMMENT_LENGTH }) : error}
          style={styles.input}
        />
      </Stack>
      <Touchable
        aria-label={sendLabel}
        aria-busy={isSending}
        disabled={isSendDisabled || isSending || length === 0 || isTooLong}
        onPress={() => onSend()}
        style={[styles.send, { backgroundColor: colors.primary }]}
      >
        {isSending ? (
          <ActivityIndicator aria-hidden color={colors.onPrimary} />
        ) : (
          <Icon name="arrow-up" size={22} color="onPrimary" />
        )}
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 144 },
  send: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
