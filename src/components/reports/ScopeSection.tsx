import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryFilter } from '../../domain/entries/filter';
import type { ReportFormat } from '../../domain/reports/reports';
import { useRecord } from '../../hooks/useLocalQuery';
import { useBlockedMatchCount, usePhotoSummary } from '../../hooks/useReports';
import { DateRangeSheet, describeDateRange } from '../entries/DateRangeSheet';
import { LogbookSheet } from '../search/LogbookSheet';
import { DetailFilterChips } from '../search/SearchFilterChips';
import { Chip, ListGroup, ListRow, Notice, Row, Section, Text } from '../ui';

interface ScopeSectionProps {
  filter: EntryFilter;
  format: ReportFormat;
  /** Undefined while it is being counted. */
  entryCount: number | undefined;
  onChange: (filter: EntryFilter) => void;
}

/** Chooses the report's entries, and says how many there are and what the report will lack. */
export function ScopeSection({ filter, format, entryCount, onChange }: ScopeSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'logbook' | 'dates' | null>(null);
  const { data: logbook } = useRecord('logbook', filter.logbook_id);
  const photos = usePhotoSummary(filter, format);
  const blockedCount = useBlockedMatchCount(filter);
  const closeSheet = () => setOpenSheet(null);

  const counts = entryCount !== undefined && (
    <Text role="status" variant="captionStrong" color="secondary" isNumeric>
      {t('common.entryCount', { count: entryCount })}
      {photos && entryCount > 0 && ` · ${t('reports.photoCount', { count: photos.photo_count })}`}
    </Text>
  );
  return (
    <Section title={t('reports.scope.title')} accessory={counts}>
      <ListGroup>
        <ListRow
          icon="book-outline"
          title={t('search.filters.logbook')}
          value={filter.logbook_id ? logbook?.name : t('search.filters.allLogbooks')}
          onPress={() => setOpenSheet('logbook')}
        />
        <ListRow
          icon="calendar-outline"
          title={t('entries.filters.dates')}
          value={describeDateRange(filter) ?? t('reports.scope.allDates')}
          onPress={() => setOpenSheet('dates')}
        />
      </ListGroup>
      <Row wrap>
        {filter.text ? (
          <Chip
            isSelected
            icon="close"
            label={t('reports.scope.words', { text: filter.text })}
            onPress={() => onChange({ ...filter, text: undefined })}
          />
        ) : null}
        <DetailFilterChips filter={filter} onChange={onChange} />
      </Row>
      {entryCount === 0 && <Notice tone="warning" message={t('errors.report_empty')} />}
      {photos && photos.missing_photo_count > 0 && (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          message={t('reports.scope.missingPhotos', { count: photos.missing_photo_count })}
        />
      )}
      {blockedCount > 0 && (
        <Notice
          tone="warning"
          message={t('reports.scope.blockedEntries', { count: blockedCount })}
          action={{
            label: t('reports.scope.review'),
            onPress: () => navigation.navigate('SyncStatus'),
          }}
        />
      )}
      {openSheet === 'logbook' && (
        <LogbookSheet
          logbookId={filter.logbook_id}
          onChange={logbook_id => onChange({ ...filter, logbook_id })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'dates' && (
        <DateRangeSheet
          range={filter}
          onChange={range => onChange({ ...filter, ...range })}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
