import { useTranslation } from 'react-i18next';

import { useRecord } from '../../hooks/useLocalQuery';
import { getEntryName } from '../../i18n/entryTexts';
import type { Local } from '../../repositories/recordRepository';
import { Button, EmptyState, ErrorState, Row, Screen, ScrollContent, Text } from '../ui';
import { EntryDetailBody } from './EntryDetailBody';
import { MenuButton } from './MenuButton';
import { useEntryActions } from './useEntryActions';

function Toolbar({ entry, onDeleted }: { entry: Local<'entry'>; onDeleted?: () => void }) {
  const { t } = useTranslation();
  const { menuActions, openHistory, openEditor, openSignaturePad } = useEntryActions(
    entry,
    onDeleted,
  );
  return (
    <Row wrap justify="space-between">
      <Text variant="caption" color="muted">
        {t('entries.detail.nameAndVersion', { name: getEntryName(entry), version: entry.version })}
      </Text>
      <Row wrap>
        <Button
          size="compact"
          variant="secondary"
          icon="time-outline"
          label={t('entries.detail.history')}
          onPress={openHistory}
        />
        {openEditor && (
          <Button
            size="compact"
            variant="secondary"
            icon="create-outline"
            label={t('common.edit')}
            onPress={openEditor}
          />
        )}
        {openSignaturePad && (
          <Button size="compact" label={t('entries.detail.sign')} onPress={openSignaturePad} />
        )}
        <MenuButton
          title={getEntryName(entry)}
          label={t('entries.detail.menu')}
          actions={menuActions}
        />
      </Row>
    </Row>
  );
}

interface EntryDetailPaneProps {
  /** Undefined while nothing is selected. */
  entryId: string | undefined;
  onDeleted?: () => void;
}

/** The `detail` of a `SplitView` of entries. */
export function EntryDetailPane({ entryId, onDeleted }: EntryDetailPaneProps) {
  const { t } = useTranslation();
  const { data: entry, error, refetch } = useRecord('entry', entryId);
  return (
    <Screen background="surface">
      <ScrollContent key={entryId}>
        {error && <ErrorState error={error} onRetry={refetch} />}
        {!entryId && (
          <EmptyState
            title={t('entries.detail.noSelection.title')}
            message={t('entries.detail.noSelection.message')}
          />
        )}
        {entryId && entry === null && (
          <EmptyState
            icon="help-outline"
            title={t('common.notFound.title')}
            message={t('common.notFound.message')}
          />
        )}
        {entry && (
          <>
            <Toolbar entry={entry} onDeleted={onDeleted} />
            <EntryDetailBody entry={entry} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
