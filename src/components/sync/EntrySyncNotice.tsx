import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useMembers } from '../../hooks/useMembers';
import { getFirstName } from '../../i18n/format';
import { listOpenConflicts } from '../../repositories/conflictRepository';
import { getUnsyncedEntry, UNSYNCED_WORK_TABLES } from '../../repositories/unsyncedWorkRepository';
import { useWorkspace } from '../../store/contexts';
import { Notice } from '../ui';
import { describeProblem } from './describeUnsyncedRecord';
import { WorkspaceReviewSheet } from './WorkspaceReviewSheet';

/** Returns who else edited an entry in conflict. It may be the user, on another device. */
export function useConflictReason(): (otherEditorId: string) => string {
  const { t } = useTranslation();
  const { userId } = useWorkspace();
  const { getPerson } = useMembers();
  return otherEditorId =>
    otherEditorId === userId
      ? t('sync.conflict.ownDevice')
      : t('sync.conflict.otherEditor', {
          name: getFirstName(getPerson(otherEditorId).display_name),
        });
}

/** Says why an entry is held, rejected, in conflict or has a failed upload, with the way out. */
export function EntrySyncNotice({ entryId }: { entryId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useWorkspace();
  const getConflictReason = useConflictReason();
  const [isReviewing, setIsReviewing] = useState(false);
  const { data } = useLocalQuery(
    ['entrySync', entryId],
    UNSYNCED_WORK_TABLES,
    async (database, workspaceId) => ({
      unsynced: await getUnsyncedEntry(database, userId, workspaceId, entryId),
      conflicts: await listOpenConflicts(database, workspaceId, entryId),
    }),
  );
  const conflict = data?.conflicts.at(-1);
  const problem = data?.unsynced.problem && describeProblem(data.unsynced.problem);

  return (
    <>
      {conflict && (
        <Notice
          tone="warning"
          icon="git-compare-outline"
          title={getConflictReason(conflict.other_editor_id)}
          message={t('sync.conflict.message')}
          action={{
            label: t('sync.conflict.chooseWhatToKeep'),
            onPress: () => navigation.navigate('ConflictPicker', { entryId }),
          }}
        />
      )}
      {problem && (
        <Notice
          tone={problem.tone}
          icon={problem.icon}
          title={problem.title}
          message={problem.reason}
          action={{ label: t('sync.review.action'), onPress: () => setIsReviewing(true) }}
        />
      )}
      {problem && isReviewing && (
        <WorkspaceReviewSheet unsynced={data.unsynced} onClose={() => setIsReviewing(false)} />
      )}
    </>
  );
}
