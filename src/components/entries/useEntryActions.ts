import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Entry } from '../../api/types';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useLocalQuery';
import { useIsEntryChangeable } from '../../hooks/useEntries';
import { useMembers } from '../../hooks/useMembers';
import { describeError } from '../../i18n/describeError';
import { formatEntryAsText } from '../../i18n/entryTexts';
import { useWorkspace } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';
import { deleteEntry, undeleteEntry } from '../../usecases/entries';
import type { SheetAction } from '../ui';

/** What the user can do with `entry`. An action that their role does not allow is null. */
export function useEntryActions(entry: Entry, onDeleted?: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useWorkspace();
  const { getPerson } = useMembers();
  const { data: logbook } = useRecord('logbook', entry.logbook_id);
  const { id: entryId, logbook_id: logbookId } = entry;
  const isDeleted = entry.deleted_at !== null;
  const isChangeable = useIsEntryChangeable(entry);

  const sharing = useAction(async () => {
    const { config, documents } = context.platform;
    const text = formatEntryAsText(entry.content, {
      logbookName: logbook?.name ?? '',
      authorName: getPerson(entry.author_id).display_name,
      url: `${config.webUrl}/entries/${entryId}`,
    });
    if ((await documents.shareText(text)) === 'copied') {
      showToast({ message: t('entries.detail.copied') });
    }
  });

  // It runs after this screen has closed, so it cannot be a `useAction`.
  function undoDeletion() {
    undeleteEntry(context, entryId).catch(error => showToast({ message: describeError(error) }));
  }

  const deletion = useAction(async () => {
    await deleteEntry(context, entryId);
    onDeleted?.();
    showToast({
      message: t('entries.detail.deleted'),
      action: { label: t('common.undo'), onPress: undoDeletion },
    });
  });

  const menuActions: (SheetAction | false)[] = [
    { label: t('entries.detail.share'), icon: 'share-outline', onPress: sharing.run },
    context.can('create_entries') &&
      !logbook?.archived && {
        label: t('entries.detail.duplicate'),
        icon: 'copy-outline',
        onPress: () => navigation.navigate('EntryEditor', { logbookId, duplicateOfId: entryId }),
      },
    isChangeable && {
      label: t('entries.detail.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: deletion.run,
    },
  ];

  return {
    menuActions,
    share: () => sharing.run(),
    openHistory: () => navigation.navigate('EntryHistory', { entryId }),
    openEditor: isChangeable
      ? () => navigation.navigate('EntryEditor', { logbookId, entryId })
      : null,
    openSignaturePad:
      !isDeleted && context.can('sign')
        ? () => navigation.navigate('SignEntry', { entryId })
        : null,
  };
}
