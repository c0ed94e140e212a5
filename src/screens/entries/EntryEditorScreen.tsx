import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EntryForm } from '../../components/entries/editor/EntryForm';
import { UnloadedScreen } from '../../components/entries/UnloadedScreen';
import { UnavailableScreen } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { getDecimalSeparator } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { useWorkspace } from '../../store/contexts';
import { requestConfirmation } from '../../store/feedbackStore';
import { useIsWide } from '../../theme';
import { discardDraft, openDraft } from '../../usecases/drafts';
import { canChangeEntry } from '../../usecases/entries';

export function EntryEditorScreen({ route, navigation }: ScreenProps<'EntryEditor'>) {
  const { t } = useTranslation();
  const context = useWorkspace();
  const isWide = useIsWide();
  const { opensCamera, ...target } = route.params;
  const title = target.entryId ? t('entries.editor.editTitle') : t('entries.editor.newTitle');

  // It names no tables, so no write to the database runs it again.
  const query = useQuery({
    queryKey: ['openedDraft', route.key, target],
    queryFn: () => openDraft(context, target, getDecimalSeparator()),
    staleTime: Infinity,
    gcTime: 0,
  });

  const discarding = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('common.discardChanges.title'),
      message: t('common.discardChanges.message'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardDraft(context, target);
      await query.refetch();
    }
  });

  function leaveEditor(savedEntryId: string) {
    if (target.entryId) {
      navigation.goBack();
    } else {
      navigation.popTo('EntryList', {
        logbookId: target.logbookId,
        entryId: isWide ? savedEntryId : undefined,
      });
    }
  }

  const opened = query.data;
  if (!opened) {
    return <UnloadedScreen title={title} query={query} />;
  }
  const isAllowed =
    target.entryId && opened.source
      ? canChangeEntry(context, opened.source)
      : context.can('create_entries') && !opened.logbook?.archived;
  // A recovered draft always opens, so that its text can be copied and the draft discarded.
  if (!isAllowed && !opened.isRecovered) {
    return <UnavailableScreen title={title} reason="notAllowed" />;
  }
  return (
    <EntryForm
      key={query.dataUpdatedAt}
      opened={opened}
      opensCamera={opensCamera}
      onCameraOpened={() => navigation.setParams({ opensCamera: undefined })}
      onDiscardRecovered={discarding.run}
      onSaved={leaveEditor}
    />
  );
}
