import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { isReportPending, type Report } from '../../domain/reports/reports';
import { describeError } from '../../i18n/describeError';
import { formatTimeAgo } from '../../i18n/format';
import { ListGroup, ListRow, Notice, Pill, Section, SkeletonList, Text } from '../ui';
import { FormatIcon } from './FormatPicker';

function ReportRow({ report, onPress }: { report: Report; onPress: () => void }) {
  const { t } = useTranslation();
  const facts = [
    t(`reports.formats.${report.format}.name`),
    report.logbook_name ?? t('common.entryCount', { count: report.entry_count }),
    formatTimeAgo(report.created_at),
  ];
  let badge;
  if (isReportPending(report)) {
    badge = <Pill tone="info" icon="time-outline" label={`${report.progress_percent}%`} />;
  } else if (report.status === 'failed') {
    badge = <Pill tone="danger" icon="alert-circle" label={t('reports.status.failedBadge')} />;
  }
  return (
    <ListRow
      leading={<FormatIcon format={report.format} />}
      title={report.title}
      subtitle={facts.join(' · ')}
      trailing={badge}
      onPress={onPress}
    />
  );
}

interface RecentReportsProps {
  query: UseQueryResult<Report[]>;
  onOpen: (reportId: string) => void;
}

export function RecentReports({ query, onOpen }: RecentReportsProps) {
  const { t } = useTranslation();
  const { data: reports = [], error, isLoading, refetch } = query;
  return (
    <Section title={t('reports.recent.title')}>
      {isLoading && <SkeletonList rowCount={1} />}
      {error && (
        <Notice
          tone="neutral"
          message={describeError(error)}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
      {reports.length > 0 && (
        <ListGroup>
          {reports.map(report => (
            <ReportRow key={report.id} report={report} onPress={() => onOpen(report.id)} />
          ))}
        </ListGroup>
      )}
      {reports.length === 0 && !isLoading && !error && (
        <Text variant="secondary" color="muted">
          {t('reports.recent.empty')}
        </Text>
      )}
    </Section>
  );
}
