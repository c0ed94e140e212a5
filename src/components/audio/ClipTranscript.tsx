import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { AudioAttachment, Media } from '../../api/types';
import { MAX_TEXT_LENGTH } from '../../domain/limits';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useLocalQuery';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { useWorkspace } from '../../store/contexts';
import { spacing, useColors } from '../../theme';
import { Button, Icon, Row, Stack, Text, TextPromptSheet } from '../ui';

const MAX_UNCOLLAPSED_LENGTH = 600;
const COLLAPSED_LINE_COUNT = 5;
const FAILURE_CAUSES = ['language_unsupported', 'audio_unreadable', 'audio_too_long'] as const;

interface ClipTranscriptProps {
  clip: AudioAttachment;
  onChange?: (clip: AudioAttachment) => void;
}

/** The corrected transcript, or else the automatic one or its state. */
export function ClipTranscript({ clip, onChange }: ClipTranscriptProps) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { data: media } = useRecord('media', clip.id);
  const isCorrected = clip.corrected_transcript !== null;
  const text = clip.corrected_transcript ?? media?.transcript ?? '';

  function saveCorrection(correction: string | null) {
    setIsEditing(false);
    if (correction !== text) {
      onChange?.({ ...clip, corrected_transcript: correction });
    }
  }

  if (media === undefined) {
    return null;
  }
  return (
    <Stack gap="xs">
      {text ? <TranscriptText text={text} /> : null}
      <Row justify="space-between" gap="xs" wrap>
        {isCorrected ? (
          <StatusText message={t('audio.transcript.corrected')} />
        ) : (
          <TranscriptState media={media} />
        )}
        {onChange && (
          <Button
            variant="link"
            size="compact"
            icon="create-outline"
            label={text ? t('common.edit') : t('audio.transcript.type')}
            accessibilityLabel={text ? t('audio.transcript.edit') : t('audio.transcript.typeLabel')}
            onPress={() => setIsEditing(true)}
            style={styles.editButton}
          />
        )}
      </Row>
      {isEditing && (
        <TextPromptSheet
          multiline
          title={t('audio.transcript.edit')}
          label={t('audio.transcript.label')}
          initialText={text}
          maxLength={MAX_TEXT_LENGTH}
          submitLabel={t('audio.transcript.save')}
          onSubmit={saveCorrection}
          onClose={() => setIsEditing(false)}
        >
          {isCorrected && (
            <Button
              variant="link"
              size="compact"
              label={t('audio.transcript.useAutomatic')}
              onPress={() => saveCorrection(null)}
            />
          )}
        </TextPromptSheet>
      )}
    </Stack>
  );
}

/** Ten minutes of speech would fill several screens, so a long text starts collapsed. */
function TranscriptText({ text }: { text: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > MAX_UNCOLLAPSED_LENGTH;
  return (
    <>
      <Text
        selectable
        variant="secondary"
        color="secondary"
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </Text>
      {isLong && (
        <Button
          variant="link"
          size="compact"
          label={isExpanded ? t('audio.transcript.showLess') : t('audio.transcript.showAll')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.leadingButton}
        />
      )}
    </>
  );
}

function StatusText({ message }: { message: string }) {
  return (
    <Text variant="caption" color="muted" style={styles.status}>
      {message}
    </Text>
  );
}

function TranscriptState({ media }: { media: Media | null }) {
  const { t } = useTranslation();
  const colors = useColors();
  switch (media?.transcript_state) {
    case 'queued':
      return (
        <Row fill>
          <ActivityIndicator aria-hidden size="small" color={colors.muted} />
          <StatusText message={t('audio.transcript.queued')} />
        </Row>
      );
    case 'done':
      return (
        <StatusText
          message={
            media.transcript ? t('audio.transcript.automatic') : t('audio.transcript.noSpeech')
          }
        />
      );
    case 'failed':
      return <TranscriptFailure media={media} />;
    default:
      return <StatusText message={t('audio.transcript.afterUpload')} />;
  }
}

function TranscriptFailure({ media }: { media: Media }) {
  const { t } = useTranslation();
  const { api, can, sync, workspace } = useWorkspace();
  const isOnline = useIsOnline();
  const cause = FAILURE_CAUSES.find(known => known === media.transcript_error) ?? 'engine_failed';
  const retry = useAction(async () => {
    await api.request('post', '/media/{media_id}/transcribe', {
      path: { media_id: media.id },
      query: { workspace_id: workspace.id },
    });
    await sync.syncNow();
  });
  return (
    <Stack gap="none" style={styles.failure}>
      {can('create_entries') ? (
        <Button
          variant="link"
          size="compact"
          icon="refresh"
          label={t('audio.transcript.retry')}
          isBusy={retry.isBusy}
          disabled={!isOnline}
          onPress={retry.run}
          style={styles.leadingButton}
        />
      ) : (
        <Row gap="xs">
          <Icon name="alert-circle-outline" size={16} color="muted" />
          <Text variant="secondaryStrong">{t('audio.transcript.unavailable')}</Text>
        </Row>
      )}
      <Text variant="caption" color="muted">
        {t(`audio.transcript.causes.${cause}`)}
        {isOnline ? '' : ` ${t('audio.transcript.retryOffline')}`}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1 },
  failure: { width: '100%' },
  editButton: { marginVertical: -10, marginHorizontal: -spacing.sm },
  leadingButton: { alignSelf: 'flex-start', marginTop: -spacing.sm, marginLeft: -spacing.sm },
});
