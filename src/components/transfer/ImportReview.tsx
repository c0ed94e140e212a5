import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryImport, ImportOptions, ImportPreview } from '../../api/types';
import { useAction } from '../../hooks/useAction';
import { useImportPreview, useImportRequests } from '../../hooks/useImports';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { formatCount } from '../../i18n/format';
import {
  Button,
  ErrorState,
  Header,
  Notice,
  OfflineNotice,
  Row,
  Screen,
  ScrollContent,
  SkeletonList,
  StatTile,
} from '../ui';
import { ColumnMapping, getColumnName, SheetChoice } from './ColumnMapping';
import { ImportErrors } from './ImportErrors';
import { ImportQuestions } from './ImportQuestions';
import { PreviewRows } from './PreviewRows';

function PreviewSummary({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const skippedNames = preview.columns.flatMap(({ field, example }, index) =>
    field === null && example !== '' ? getColumnName(preview.columns, index) : [],
  );
  const { new_count, duplicate_count, error_count } = preview;
  if (!preview.columns.some(column => column.field === 'date')) {
    return <Notice tone="warning" message={t('imports.needsDate')} />;
  }
  if (!preview.is_ready) {
    return <Notice icon="help-circle-outline" message={t('imports.needsAnswer')} />;
  }
  return (
    <>
      <Row align="stretch">
        <StatTile color="success" value={formatCount(new_count)} label={t('imports.counts.new')} />
        <StatTile
          color="strongBorder"
          value={formatCount(duplicate_count)}
          label={t('imports.counts.duplicates')}
        />
        <StatTile
          color={error_count > 0 ? 'danger' : 'strongBorder'}
          value={formatCount(error_count)}
          label={t('imports.counts.errors')}
        />
      </Row>
      {new_count > 0 && skippedNames.length > 0 && (
        <Notice
          tone="neutral"
          message={t('imports.skippedColumns', { names: skippedNames.join(', ') })}
        />
      )}
      {new_count === 0 && error_count === 0 && (
        <Notice message={duplicate_count > 0 ? t('imports.nothingNew') : t('imports.noRows')} />
      )}
    </>
  );
}

interface ImportReviewProps {
  draft: EntryImport;
  logbookId: string;
  onClose: () => void;
}

/** Shows how an uploaded file will be read, takes corrections, and starts the import. */
export function ImportReview({ draft, logbookId, onClose }: ImportReviewProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [options, setOptions] = useState<ImportOptions>({});
  const { data: preview, error, isFetching, refetch } = useImportPreview(draft.id, options);
  const { startImport } = useImportRequests(logbookId);
  const start = useAction(async () => {
    await startImport(draft.id, options);
    onClose();
  });
  const newCount = preview?.new_count ?? 0;

  // Going back leads to the choice of a file.
  usePreventRemove(true, onClose);

  function changeOptions(changes: ImportOptions) {
    setOptions(current => ({ ...current, ...changes }));
  }

  return (
    <Screen
      header={
        <Header title={t('imports.review')} subtitle={draft.file_name} onLeadingPress={onClose} />
      }
      footer={
        <Button
          fill
          label={newCount > 0 ? t('imports.start', { count: newCount }) : t('imports.startEmpty')}
          disabled={!isOnline || newCount === 0 || error !== null}
          isBusy={isFetching || start.isBusy}
          onPress={start.run}
        />
      }
    >
      <ScrollContent>
        {!isOnline && <OfflineNotice message={t('imports.offline')} />}
        {error && isOnline && <ErrorState error={error} onRetry={() => void refetch()} />}
        {!preview && isFetching && <SkeletonList />}
        {preview && (
          <>
            <SheetChoice preview={preview} onChange={index => setOptions({ sheet_index: index })} />
            <PreviewSummary preview={preview} />
            <ImportQuestions preview={preview} options={options} onChange={changeOptions} />
            <PreviewRows preview={preview} />
            <ImportErrors preview={preview} />
            <ColumnMapping
              columns={preview.columns}
              fields={options.fields ?? preview.columns.map(column => column.field)}
              onChange={fields => changeOptions({ fields })}
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
