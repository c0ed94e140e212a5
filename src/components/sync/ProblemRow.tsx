import { useTranslation } from 'react-i18next';

import type { UnsyncedRecord } from '../../repositories/unsyncedWorkRepository';
import { IconTile, ListRow } from '../ui';
import { describeProblem, getRecordIcon, getRecordTitle } from './describeUnsyncedRecord';

export function ProblemRow({
  unsynced,
  onPress,
}: {
  unsynced: UnsyncedRecord;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const problem = unsynced.problem && describeProblem(unsynced.problem);
  return (
    <ListRow
      leading={<IconTile name={problem?.icon ?? getRecordIcon(unsynced)} tone={problem?.tone} />}
      title={getRecordTitle(unsynced)}
      subtitle={problem?.reason}
      actionLabel={t('sync.review.action')}
      onPress={onPress}
    />
  );
}
