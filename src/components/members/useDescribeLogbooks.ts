import { useTranslation } from 'react-i18next';

import { useRecordMap } from '../../hooks/useLocalQuery';

const MAX_NAMED_LOGBOOK_COUNT = 2;

/** Returns a function that names a collaborator's logbooks: `Only North site`. */
export function useDescribeLogbooks(): (logbookIds: string[]) => string {
  const { t } = useTranslation();
  const logbooksById = useRecordMap('logbook');
  return logbookIds => {
    const names = logbookIds.flatMap(id => logbooksById.get(id)?.name ?? []).sort();
    if (names.length === 0) {
      return t('members.noLogbooks');
    }
    return names.length > MAX_NAMED_LOGBOOK_COUNT
      ? t('members.onlyLogbookCount', { total: names.length })
      : t('members.onlyLogbooks', { names: names.join(', ') });
  };
}
