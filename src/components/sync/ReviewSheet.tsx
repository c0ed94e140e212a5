import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import type { UnsyncedRecord } from '../../repositories/unsyncedWorkRepository';
import { useAccount } from '../../store/contexts';
import { requestConfirmation, showToast } from '../../store/feedbackStore';
import { discardChanges, discardUploads, retryRecord } from '../../usecases/unsyncedWork';
import { ListGroup, ListRow, Notice, Sheet, type SheetAction } from '../ui';
import {
  describeOperation,
  describeProblem,
  getRecordTitle,
  listRecordTexts,
} from './describeUnsyncedRecord';
import { SavedContent } from './SavedContent';

interface ReviewSheetProps {
  unsynced: UnsyncedRecord;
  /** The exits that need an open workspace. */
  workspaceActions?: (SheetAction | false)[];
  /** A second sheet. */
  children?: ReactNode;
  onClose: () => void;
}

/** Says why a record has not synced, shows what the user saved, and offers the ways out. */
export function ReviewSheet({
  unsynced,
  workspaceActions = [],
  children,
  onClose,
}: ReviewSheetProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const problem = unsynced.problem && describeProblem(unsynced.problem);
  const concernsUploads =
    unsynced.problem?.kind.startsWith('upload') ?? unsynced.operation === null;
  const subject = concernsUploads ? 'uploads' : 'changes';
  const texts = listRecordTexts(unsynced);
  const title = getRecordTitle(unsynced);
  const operation = describeOperation(unsynced);

  const retry = useAction(async () => {
    onClose();
    await retryRecord(account, unsynced);
  });
  const share = useAction(async () => {
    if ((await account.platform.documents.shareText(texts.join('\n\n'))) === 'copied') {
      onClose();
      showToast({ message: t('sync.review.copied') });
    }
  });
  const discard = useAction(async () => {
    onClose();
    const isConfirmed = await requestConfirmation({
      title: t(`sync.discard.${subject}.title`),
      message: t(`sync.discard.${subject}.message`),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await (subject === 'uploads' ? discardUploads : discardChanges)(account, unsynced);
    }
  });

  const actions: (SheetAction | false)[] = [
    ...workspaceActions,
    { label: t('common.retry'), icon: 'refresh-outline', onPress: retry.run },
    texts.length > 0 && {
      label: t('sync.review.shareText'),
      icon: 'share-outline',
      onPress: share.run,
    },
    {
      label: t(`sync.discard.${subject}.action`),
      icon: 'trash-outline',
      onPress: discard.run,
      isDestructive: true,
    },
  ];

  return (
    <Sheet title={title} subtitle={operation === title ? undefined : operation} onClose={onClose}>
      {problem && (
        <Notice
          tone={problem.tone}
          icon={problem.icon}
          title={problem.title}
          message={problem.reason}
        />
      )}
      <SavedContent unsynced={unsynced} />
      <ListGroup>
        {actions
          .filter(action => action !== false)
          .map(({ label, description, ...row }) => (
            <ListRow {...row} key={label} title={label} subtitle={description} trailing={null} />
          ))}
      </ListGroup>
      {children}
    </Sheet>
  );
}
