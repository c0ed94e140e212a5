import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryImport } from '../../api/types';
import { ImportCard } from '../../components/transfer/ImportCard';
import { ImportReview } from '../../components/transfer/ImportReview';
import { Introduction } from '../../components/transfer/Introduction';
import {
  Button,
  ErrorNotice,
  Header,
  Notice,
  OfflineNotice,
  Screen,
  ScrollContent,
  Section,
  Stack,
  UnavailableScreen,
} from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useImportRequests, useImports } from '../../hooks/useImports';
import { useRecord } from '../../hooks/useLocalQuery';
import { useIsOnline } from '../../hooks/useSyncStatus';
import type { ScreenProps } from '../../navigation/routes';
import type { PickedFile } from '../../platform/types';
import { useWorkspace } from '../../store/contexts';

export function ImportEntriesScreen({ route }: ScreenProps<'ImportEntries'>) {
  const { logbookId } = route.params;
  const { t } = useTranslation();
  const { can, platform } = useWorkspace();
  const isOnline = useIsOnline();
  const { data: logbook } = useRecord('logbook', logbookId);
  const imports = useImports(logbookId);
  const { uploadFile } = useImportRequests(logbookId);
  const [draft, setDraft] = useState<EntryImport | null>(null);
  const upload = useAction(
    async ([file]: PickedFile[]) => setDraft(file ? await uploadFile(file) : null),
    { showsErrorInline: true },
  );
  const choice = useAction(async () =>
    upload.run(await platform.documents.pickFiles({ allowsMultiple: false })),
  );

  if (!can('transfer_data') || logbook === null) {
    const reason = can('transfer_data') ? 'notFound' : 'notAllowed';
    return <UnavailableScreen title={t('imports.title')} reason={reason} />;
  }
  if (draft) {
    return <ImportReview draft={draft} logbookId={logbookId} onClose={() => setDraft(null)} />;
  }
  const hasImports = (imports.data?.length ?? 0) > 0;
  return (
    <platform.FileDropTarget isEnabled={isOnline && !upload.isBusy} onFiles={upload.run}>
      <Screen
        header={<Header title={t('imports.title')} subtitle={logbook?.name} />}
        footer={
          <Button
            fill
            icon="document-attach-outline"
            variant={hasImports ? 'secondary' : 'primary'}
            label={hasImports ? t('imports.chooseAnother') : t('imports.choose')}
            disabled={!isOnline}
            isBusy={upload.isBusy}
            onPress={choice.run}
          />
        }
      >
        <ScrollContent>
          {!isOnline && <OfflineNotice message={t('imports.offline')} />}
          {upload.isBusy && <Notice icon="cloud-upload-outline" message={t('imports.reading')} />}
          <ErrorNotice error={upload.error} />
          {isOnline && imports.isError && (
            <Notice
              tone="warning"
              message={t('imports.listFailed')}
              action={{ label: t('common.retry'), onPress: () => void imports.refetch() }}
            />
          )}
          {hasImports ? (
            <Section title={t('imports.recent')}>
              <Stack>
                {imports.data?.map(item => (
                  <ImportCard key={item.id} item={item} logbookId={logbookId} />
                ))}
              </Stack>
            </Section>
          ) : (
            <Introduction
              icon="grid-outline"
              title={t('imports.introduction.title')}
              message={t('imports.introduction.message')}
              points={[
                {
                  icon: 'git-compare-outline',
                  title: t('imports.introduction.columns'),
                  subtitle: t('imports.introduction.columnsHint'),
                },
                {
                  icon: 'copy-outline',
                  title: t('imports.introduction.duplicates'),
                  subtitle: t('imports.introduction.duplicatesHint'),
                },
                {
                  icon: 'arrow-undo-outline',
                  title: t('imports.introduction.undo'),
                  subtitle: t('imports.introduction.undoHint'),
                },
              ]}
            />
          )}
        </ScrollContent>
      </Screen>
    </platform.FileDropTarget>
  );
}
