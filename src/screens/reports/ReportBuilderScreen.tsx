import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DesignSection } from '../../components/reports/DesignSection';
import { FormatPicker } from '../../components/reports/FormatPicker';
import { FormWithAside } from '../../components/reports/FormWithAside';
import { RecentReports } from '../../components/reports/RecentReports';
import { ReportPreview } from '../../components/reports/ReportPreview';
import { ReportSheet } from '../../components/reports/ReportSheet';
import { ScopeSection } from '../../components/reports/ScopeSection';
import { Button, ErrorState, Header, OfflineNotice, Screen, Section } from '../../components/ui';
import type { ReportOptions } from '../../domain/reports/reports';
import {
  useRecentReports,
  useReportGeneration,
  useReportOptions,
  useReportTemplates,
} from '../../hooks/useReports';
import { useMatchCount } from '../../hooks/useSearch';
import { useIsOnline } from '../../hooks/useSyncStatus';
import type { ScreenProps } from '../../navigation/routes';

/** The sheet follows the request that is being made, or a recent report. */
type SheetTarget = { reportId: string } | 'request';

export function ReportBuilderScreen({ route, navigation }: ScreenProps<'ReportBuilder'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const filter = route.params?.filter ?? {};
  const [options, setOptions] = useReportOptions();
  const { templates, error, refetch } = useReportTemplates();
  const entryCount = useMatchCount(filter);
  const recentReports = useRecentReports();
  const generation = useReportGeneration();
  const [sheetTarget, setSheetTarget] = useState<SheetTarget | null>(null);

  const header = <Header title={t('reports.title')} />;
  if (!options || !templates) {
    return (
      <Screen header={header}>{error && <ErrorState error={error} onRetry={refetch} />}</Screen>
    );
  }

  const { format, includesComments } = options;
  const template = templates.find(({ id }) => id === options.templateId);
  const orientation = options.orientation ?? template?.orientation ?? 'portrait';
  const hasDesign = format !== 'images_zip';
  const changeOptions = (changes: Partial<ReportOptions>) => setOptions({ ...options, ...changes });
  const shownReportId = sheetTarget === 'request' ? generation.data?.id : sheetTarget?.reportId;
  const shownReport = recentReports.data?.find(({ id }) => id === shownReportId);
  const isRequestShown = sheetTarget === 'request' && !generation.isSuccess;

  function generateReport() {
    setSheetTarget('request');
    // While a request waits for the sync, the button only reopens its sheet.
    if (!generation.isPending) {
      generation.mutate({
        filter,
        format,
        orientation,
        template_id: hasDesign ? template?.id : null,
        includes_comments: includesComments,
      });
    }
  }

  const footer = (
    <Button
      fill
      icon="document-text-outline"
      label={t('reports.generate')}
      disabled={!isOnline || entryCount === 0}
      onPress={generateReport}
    />
  );
  const aside = (
    <>
      {hasDesign && (
        <Section title={t('reports.preview.title')}>
          <ReportPreview
            filter={filter}
            format={format}
            template={template}
            orientation={orientation}
          />
        </Section>
      )}
      <RecentReports query={recentReports} onOpen={reportId => setSheetTarget({ reportId })} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <FormWithAside aside={aside}>
        {!isOnline && <OfflineNotice message={t('reports.offline')} />}
        <ScopeSection
          filter={filter}
          format={format}
          entryCount={entryCount}
          onChange={newFilter => navigation.setParams({ filter: newFilter })}
        />
        <Section title={t('reports.format')}>
          <FormatPicker
            format={format}
            onChange={newFormat => changeOptions({ format: newFormat })}
          />
        </Section>
        {hasDesign && (
          <DesignSection
            templates={templates}
            template={template}
            orientation={orientation}
            includesComments={includesComments}
            onChange={changeOptions}
          />
        )}
      </FormWithAside>
      {(shownReport || isRequestShown) && (
        <ReportSheet
          report={shownReport}
          requestError={generation.error}
          onClose={() => setSheetTarget(null)}
        />
      )}
    </Screen>
  );
}
