import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listChangedFields, type HistoryItem } from '../../domain/entries/history';
import { useMembers } from '../../hooks/useMembers';
import { getEntryTitle } from '../../i18n/entryTexts';
import { formatDayAndTime } from '../../i18n/format';
import { createStyles, spacing } from '../../theme';
import { Avatar, Button, Card, Pill, Row, Stack, Text } from '../ui';
import { TextDifference } from './TextDifference';
import { useFieldText } from './useFieldText';

interface VersionCardProps {
  item: HistoryItem;
  isCurrent: boolean;
  isLast: boolean;
  onView: () => void;
  /** Absent where the user may not restore this version. */
  onRestore?: () => void;
}

export function VersionCard({
  item: { version, previous },
  isCurrent,
  isLast,
  onView,
  onRestore,
}: VersionCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getFieldText = useFieldText();
  const editor = useMembers().getPerson(version.editor_id);
  const reason = version.unapplied_reason;
  const name = reason
    ? t(`history.unapplied.${reason}.title`)
    : t('history.version', { number: version.version });
  const restoreLabel = reason ? t('history.apply') : t('history.restore');

  return (
    <Row gap="md" align="stretch">
      <Stack gap="xs" align="center" style={styles.rail}>
        <Avatar person={editor} size={32} />
        {!isLast && <View style={styles.line} />}
      </Stack>
      <Card stripe={reason ? 'warning' : undefined} style={styles.card}>
        <Stack gap="xxs">
          <Row justify="space-between" wrap>
            <Text role="heading" aria-level={2} variant="bodyStrong">
              {name}
            </Text>
            {isCurrent && <Pill tone="success" icon="checkmark" label={t('history.current')} />}
            {reason && <Pill tone="warning" label={t('history.notApplied')} />}
          </Row>
          <Text variant="caption" color="muted">
            {t(`history.actions.${reason ? 'edit' : version.action}`, {
              name: editor.display_name,
            })}{' '}
            · {formatDayAndTime(version.client_created_at)}
          </Text>
        </Stack>
        {reason && (
          <Text variant="secondary" color="secondary">
            {t(`history.unapplied.${reason}.message`)}
          </Text>
        )}
        {previous ? (
          listChangedFields(previous.content, version.content).map(field => (
            <Stack key={field} gap="xxs">
              <Text variant="sectionLabel" color="muted">
                {t(`history.fields.${field}`)}
              </Text>
              <TextDifference
                mode="edit"
                before={getFieldText(previous.content, field)}
                after={getFieldText(version.content, field)}
              />
            </Stack>
          ))
        ) : (
          <Text variant="secondary">{getEntryTitle(version.content)}</Text>
        )}
        <Row wrap style={styles.actions}>
          <Button
            variant="link"
            size="compact"
            label={t('history.view')}
            accessibilityLabel={`${t('history.view')}: ${name}`}
            onPress={onView}
          />
          {onRestore && (
            <Button
              variant="link"
              size="compact"
              icon="arrow-undo-outline"
              label={restoreLabel}
              accessibilityLabel={`${restoreLabel}: ${name}`}
              onPress={onRestore}
            />
          )}
        </Row>
      </Card>
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  rail: { paddingTop: spacing.md, marginBottom: -spacing.sm },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  card: { flex: 1, marginBottom: spacing.md },
  actions: { margin: -spacing.sm },
}));
