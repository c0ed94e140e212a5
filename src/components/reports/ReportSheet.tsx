import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { includesPhotos, type Report } from '../../domain/reports/reports';
import { useReportRetry, useReportSharing } from '../../hooks/useReports';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { describeErrorCode } from '../../i18n/describeError';
import { formatBytes, formatDate } from '../../i18n/format';
import {
  Button,
  ErrorNotice,
  ListGroup,
  ListRow,
  Notice,
  OfflineNotice,
  ProgressBar,
  Sheet,
  Stack,
  Text,
} from '../ui';
import { FormatIcon } from './FormatPicker';

/** Shows that something has begun before the server reports any progress. */
const MIN_PROGRESS_FRACTION = 0.04;

function Progress({ label, percent = 0 }: { label: string; percent?: number }) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <Text role="status" variant="secondaryStrong" isNumeric>
        {label}
      </Text>
      <ProgressBar label={label} fraction={Math.max(percent / 100, MIN_PROGRESS_FRACTION)} />
      <Text variant="caption" color="muted">
        {t('reports.status.canLeave')}
      </Text>
    </Stack>
  );
}

function ReadyReport({ report }: { report: Report }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sharing = useReportSharing(report);
  const isBrowser = Platform.OS === 'web';
  return (
    <>
      {report.missing_photo_count > 0 && (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          message={t('reports.scope.missingPhotos', { count: report.missing_photo_count })}
        />
      )}
      <ErrorNotice error={sharing.error} />
      <Stack gap="sm">
        {sharing.isBusy && (
          <ProgressBar label={t('reports.status.download')} fraction={sharing.fraction} />
        )}
        <Button
          icon={isBrowser ? 'download-outline' : 'share-outline'}
          label={isBrowser ? t('reports.status.download') : t('common.share')}
          disabled={!isOnline}
          isBusy={sharing.isBusy}
          onPress={sharing.run}
        />
        <Text variant="caption" color="muted" align="center">
          {t('reports.status.keptUntil', { date: formatDate(report.expires_at) })}
        </Text>
      </Stack>
    </>
  );
}

function FailedReport({ report }: { report: Report }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retry = useReportRetry(report);
  const message =
    report.error === 'report_empty' || report.error === 'report_without_photos'
      ? describeErrorCode(report.error)
      : t('reports.status.failed');
  return (
    <>
      {retry.error ? (
        <ErrorNotice error={retry.error} />
      ) : (
        <Notice tone="danger" message={message} />
      )}
      <Button
        icon="refresh"
        label={t('common.retry')}
        disabled={!isOnline}
        isBusy={retry.isBusy}
        onPress={retry.run}
      />
    </>
  );
}

function ReportStatus({ report }: { report: Report }) {
  const { t } = useTranslation();
  const percent = report.progress_percent;
  switch (report.status) {
    case 'queued':
      return <Progress label={t('reports.status.queued')} />;
    case 'running':
      return <Progress label={t('reports.status.running', { percent })} percent={percent} />;
    case 'done':
      return <ReadyReport report={report} />;
    case 'failed':
      return <FailedReport report={report} />;
  }
}

function ReportSummary({ report }: { report: Report }) {
  const { t } = useTranslation();
  const facts = [
    t('common.entryCount', { count: report.entry_count }),
    includesPhotos(report.format) && t('reports.photoCount', { count: report.photo_count }),
    report.file_bytes !== null && formatBytes(report.file_bytes),
  ];
  return (
    <ListGroup>
      <ListRow
        leading={<FormatIcon format={report.format} />}
        title={[report.title, report.logbook_name].filter(Boolean).join(' · ')}
        subtitle={facts.filter(Boolean).join(' · ')}
      />
    </ListGroup>
  );
}

interface ReportSheetProps {
  /** Undefined until the server has accepted the request. */
  report: Report | undefined;
  /** Why the request failed. */
  requestError: Error | null;
  onClose: () => void;
}

/** Follows one report from its request to its file. */
export function ReportSheet({ report, requestError, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const status = report?.status ?? (requestError ? 'failed' : 'queued');
  const titles = {
    queued: t('reports.status.preparingTitle'),
    running: t('reports.status.preparingTitle'),
    done: t('reports.status.doneTitle'),
    failed: t('reports.status.failedTitle'),
  };
  return (
    <Sheet title={titles[status]} onClose={onClose}>
      {report && <ReportSummary report={report} />}
      {report && !isOnline && <OfflineNotice message={t('reports.offline')} />}
      {report && <ReportStatus report={report} />}
      {!report && !requestError && <Progress label={t('reports.status.syncing')} />}
      {!report && requestError && (
        <>
          <ErrorNotice error={requestError} />
          <Button variant="secondary" label={t('common.back')} onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
