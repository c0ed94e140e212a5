import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { EntryImport } from '../../api/types';
import { useAction } from '../../hooks/useAction';
import { isImportBusy, useImportRequests } from '../../hooks/useImports';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { describeErrorCode } from '../../i18n/describeError';
import { formatDayAndTime } from '../../i18n/format';
import { requestConfirmation } from '../../store/feedbackStore';
import { Button, Row, Text } from '../ui';
import { JobCard } from './JobCard';

const APPEARANCES = {
  draft: { icon: 'document-text-outline', tone: 'neutral' },
  running: { icon: 'download-outline', tone: 'info' },
  done: { icon: 'checkmark-circle-outline', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  undoing: { icon: 'arrow-undo-outline', tone: 'info' },
  undone: { icon: 'arrow-undo-outline', tone: 'neutral' },
} as const;

function useImportTexts(item: EntryImport): { title: string; notes: (string | false)[] } {
  const { t } = useTranslation();
  const keptCount = item.imported_count - item.undone_count;
  switch (item.status) {
    case 'draft':
    case 'running':
      return { title: t('imports.running'), notes: [t('imports.mayLeave')] };
    case 'undoing':
      return { title: t('imports.undoing'), notes: [t('imports.mayLeave')] };
    case 'done':
      return {
        title: t('imports.done', { count: item.imported_count }),
        notes: [
          item.duplicate_count > 0 && t('imports.duplicates', { count: item.duplicate_count }),
          item.error_count > 0 && t('imports.skipped', { count: item.error_count }),
        ],
      };
    case 'failed':
      return {
        title: t('imports.failed'),
        notes: [
          describeErrorCode(item.error ?? 'internal_error'),
          keptCount > 0 && t('imports.partlyImported', { count: keptCount }),
        ],
      };
    case 'undone':
      return {
        title: t('imports.undone'),
        notes: [
          t('imports.removed', { count: item.undone_count }),
          keptCount > 0 && t('imports.kept', { count: keptCount }),
        ],
      };
  }
}

export function ImportCard({ item, logbookId }: { item: EntryImport; logbookId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { undoImport } = useImportRequests(logbookId);
  const { title, notes } = useImportTexts(item);
  const note = notes.filter(Boolean).join(' ');
  const hasEntries = !isImportBusy(item) && item.status !== 'undone' && item.imported_count > 0;

  const undo = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('imports.undo.title'),
      message: t('imports.undo.message', { name: item.file_name }),
      confirmLabel: t('imports.undo.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await undoImport(item.id);
    }
  });

  return (
    <JobCard
      {...APPEARANCES[item.status]}
      title={title}
      caption={`${item.file_name} · ${formatDayAndTime(item.created_at)}`}
      percent={isImportBusy(item) ? item.progress_percent : undefined}
    >
      {note !== '' && (
        <Text variant="secondary" color="secondary">
          {note}
        </Text>
      )}
      {hasEntries && (
        <Row>
          <Button
            fill
            size="compact"
            variant="secondary"
            label={t('common.undo')}
            disabled={!isOnline}
            isBusy={undo.isBusy}
            onPress={undo.run}
          />
          <Button
            fill
            size="compact"
            label={t('imports.viewEntries')}
            onPress={() => navigation.dispatch(StackActions.popTo('EntryList', { logbookId }))}
          />
        </Row>
      )}
    </JobCard>
  );
}
