import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../api/types';
import {
  canReadLogbook,
  hasSameLogbooks,
  isLastAdmin,
  type AccessGrant,
} from '../../domain/members/grants';
import { useAction } from '../../hooks/useAction';
import { useRecordMap } from '../../hooks/useLocalQuery';
import { useMemberActions } from '../../hooks/useMemberActions';
import { useMembers } from '../../hooks/useMembers';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { useOpenTasks } from '../../hooks/useTasks';
import { getFirstName } from '../../i18n/format';
import { useWorkspace } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';
import { Button, ErrorNotice, Notice, OfflineNotice, Sheet } from '../ui';
import { AccessFields } from './AccessFields';
import { RemoveMemberSheet } from './RemoveMemberSheet';

/** Returns the sentences that say what saving `grant` does to `member`. */
function useEffectDescriptions(member: Member, grant: AccessGrant): string[] {
  const { t } = useTranslation();
  const logbooks = [...useRecordMap('logbook').values()];
  const { data: openTasks = [] } = useOpenTasks();
  const name = getFirstName(member.display_name);

  function listNames(readers: Pick<Member, 'logbook_ids'>, others: Pick<Member, 'logbook_ids'>) {
    return logbooks
      .filter(({ id }) => canReadLogbook(readers, id) && !canReadLogbook(others, id))
      .map(logbook => logbook.name)
      .join(', ');
  }
  const gainedNames = listNames(grant, member);
  const lostNames = listNames(member, grant);
  const lostTaskCount = openTasks.filter(
    task =>
      task.assignee_id === member.id &&
      (grant.role === 'viewer' || !canReadLogbook(grant, task.logbook_id)),
  ).length;

  return [
    grant.role !== member.role && t(`members.effects.${grant.role}`, { name }),
    gainedNames !== '' && t('members.effects.gainsLogbooks', { name, logbooks: gainedNames }),
    lostNames !== '' && t('members.effects.losesLogbooks', { name, logbooks: lostNames }),
    lostTaskCount > 0 && t('members.effects.losesTasks', { count: lostTaskCount }),
  ].filter(sentence => sentence !== false);
}

interface MemberAccessSheetProps {
  /** Any member but the owner. */
  member: Member;
  onClose: () => void;
}

/** Changes a member's role and logbooks, or leads to their removal. */
export function MemberAccessSheet({ member, onClose }: MemberAccessSheetProps) {
  const { t } = useTranslation();
  const { userId } = useWorkspace();
  const { members } = useMembers();
  const { updateMember } = useMemberActions();
  const logbooksById = useRecordMap('logbook');
  const isOnline = useIsOnline();
  const [isRemoving, setIsRemoving] = useState(false);
  const [editedGrant, setEditedGrant] = useState<AccessGrant | null>(null);

  const currentGrant: AccessGrant = {
    role: member.role as AccessGrant['role'],
    // A deleted logbook can remain in the list, and the server would refuse it.
    logbook_ids: member.logbook_ids?.filter(id => logbooksById.has(id)) ?? null,
  };
  const grant = editedGrant ?? currentGrant;
  const effects = useEffectDescriptions(member, grant);
  const isSelf = member.id === userId;
  const isLocked = isSelf && isLastAdmin(userId, members);
  const isChanged =
    grant.role !== member.role || !hasSameLogbooks(grant.logbook_ids, currentGrant.logbook_ids);
  const isValid = grant.logbook_ids?.length !== 0;

  const save = useAction(
    async () => {
      await updateMember(member.id, grant);
      onClose();
      showToast({ message: t('members.accessSaved', { name: member.display_name }) });
    },
    { showsErrorInline: true },
  );

  return (
    <Sheet
      title={member.display_name}
      subtitle={member.email}
      onClose={onClose}
      footer={
        <>
          {!isSelf && (
            <Button
              variant="dangerLink"
              icon="person-remove-outline"
              label={t('common.remove')}
              disabled={!isOnline}
              onPress={() => setIsRemoving(true)}
            />
          )}
          <Button
            fill
            label={t('members.saveAccess')}
            isBusy={save.isBusy}
            disabled={!isOnline || !isChanged || !isValid}
            onPress={save.run}
          />
        </>
      }
    >
      {!isOnline && <OfflineNotice message={t('members.offline')} />}
      {isLocked && <Notice tone="neutral" message={t('errors.last_admin')} />}
      <AccessFields value={grant} onChange={setEditedGrant} disabled={isLocked || !isOnline} />
      {isValid && effects.length > 0 && <Notice tone="warning" message={effects.join(' ')} />}
      <ErrorNotice error={save.error} />
      {isRemoving && (
        <RemoveMemberSheet
          member={member}
          onRemoved={onClose}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Sheet>
  );
}
