import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppError } from '../../domain/errors';
import { useAction } from '../../hooks/useAction';
import { useRecord, useRecords } from '../../hooks/useLocalQuery';
import type { UnsyncedRecord } from '../../repositories/unsyncedWorkRepository';
import { useWorkspace } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';
import { showUpgradePromptFor } from '../../store/upgradePromptStore';
import { saveAsNewEntry } from '../../usecases/unsyncedWork';
import { OptionSheet, type SheetAction } from '../ui';
import { getUnsyncedEntryContent } from './describeUnsyncedRecord';
import { ReviewSheet } from './ReviewSheet';

/** The review sheet, with the exits that lead into the open workspace. */
export function WorkspaceReviewSheet({
  unsynced,
  onClose,
}: {
  unsynced: UnsyncedRecord;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const context = useWorkspace();
  const navigation = useNavigation();
  const [isChoosingLogbook, setIsChoosingLogbook] = useState(false);
  const { data: entry } = useRecord('entry', unsynced.entityId);
  const logbooks = (useRecords('logbook').data ?? []).filter(
    logbook => !logbook.archived && logbook.syncState !== 'held',
  );
  const { kind, error } = unsynced.problem ?? {};
  const isEntryChange = getUnsyncedEntryContent(unsynced) !== null && unsynced.operation !== null;

  const saveAsNew = useAction(async (logbookId: string) => {
    onClose();
    const entryId = await saveAsNewEntry(context, unsynced, logbookId);
    showToast({
      message: t('sync.review.savedAsNew'),
      action: {
        label: t('sync.review.open'),
        onPress: () => navigation.navigate('EntryDetail', { entryId }),
      },
    });
  });

  const actions: (SheetAction | false)[] = [
    Boolean(error?.code.endsWith('_limit_reached')) && {
      label: t('sync.review.seePlans'),
      icon: 'sparkles-outline',
      onPress: () => {
        onClose();
        showUpgradePromptFor(error && new AppError(error.code, error.message));
      },
    },
    kind === 'invalid' &&
      !!entry && {
        label: t('sync.review.correct'),
        icon: 'create-outline',
        onPress: () => {
          onClose();
          navigation.navigate('EntryEditor', { logbookId: entry.logbook_id, entryId: entry.id });
        },
      },
    isEntryChange &&
      context.can('create_entries') &&
      logbooks.length > 0 && {
        label: t('sync.review.saveAsNew'),
        icon: 'duplicate-outline',
        onPress: () => setIsChoosingLogbook(true),
      },
  ];

  return (
    <ReviewSheet unsynced={unsynced} workspaceActions={actions} onClose={onClose}>
      {isChoosingLogbook && (
        <OptionSheet
          title={t('sync.review.chooseLogbook')}
          options={logbooks
            .map(logbook => ({ value: logbook.id, label: logbook.name }))
            .sort((first, second) => first.label.localeCompare(second.label))}
          selectedValues={[]}
          onSelect={saveAsNew.run}
          onClose={() => setIsChoosingLogbook(false)}
        />
      )}
    </ReviewSheet>
  );
}
