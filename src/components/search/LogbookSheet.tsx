import { useTranslation } from 'react-i18next';

import { useRecords } from '../../hooks/useLocalQuery';
import { getLogbookIconName } from '../logbooks/LogbookIcon';
import { OptionSheet } from '../ui';

interface LogbookSheetProps {
  /** Undefined for all logbooks. */
  logbookId: string | undefined;
  onChange: (logbookId: string | undefined) => void;
  onClose: () => void;
}

export function LogbookSheet({ logbookId, onChange, onClose }: LogbookSheetProps) {
  const { t } = useTranslation();
  const { data: logbooks = [] } = useRecords('logbook');
  const options = logbooks
    .map(logbook => ({ value: logbook.id, label: logbook.name, icon: getLogbookIconName(logbook) }))
    .sort((first, second) => first.label.localeCompare(second.label));
  return (
    <OptionSheet
      title={t('search.filters.logbook')}
      options={[
        { value: null, label: t('search.filters.allLogbooks'), icon: 'library-outline' },
        ...options,
      ]}
      selectedValues={[logbookId ?? null]}
      onSelect={value => onChange(value ?? undefined)}
      onClose={onClose}
    />
  );
}
